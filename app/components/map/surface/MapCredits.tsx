import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The phone's map draws its own logo and legal link along the bottom. This keeps them uncovered. */
export function MapCredits(): ReactElement {
  return <View style={styles.room} />;
}

const styles = StyleSheet.create({ room: { height: 34, pointerEvents: 'none' } });
