import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../style/theme';

export function Loading(): ReactElement {
  return (
    <View style={styles.screen}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.route} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
