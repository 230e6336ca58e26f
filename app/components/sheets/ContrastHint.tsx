import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, tones } from '../../style/theme';
import { Touchable } from '../common/Touchable';

const HINT = 'Hard to read';

/** Small enough to stand beside the chips, so that the swatches do not jump when it comes and goes. */
export function ContrastHint({ onFix }: { onFix: () => void }): ReactElement {
  useAnnouncement(HINT);
  return (
    <Touchable aria-live="polite" onPress={onFix} style={styles.hint}>
      <Text style={styles.words}>{HINT}</Text>
      <Text style={[styles.words, styles.fix]}>Fix it</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: sizes.margin,
    borderRadius: sizes.radius,
    backgroundColor: tones.warning.background,
  },
  words: { fontSize: 14, color: tones.warning.text },
  fix: { fontWeight: '700', textDecorationLine: 'underline' },
});
