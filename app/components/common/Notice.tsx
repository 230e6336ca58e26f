import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, tones, type Tone } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface NoticeProps {
  tone: Tone;
  text: string;
  detail?: string;
  icon?: IconName;
  /** With an action, the whole notice is its button. */
  action?: { label: string; onPress: () => void };
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, text, detail, icon, action, maxFontScale, style }: NoticeProps): ReactElement {
  const { background, text: color } = tones[tone];
  useAnnouncement(text);
  const line = (words: string, look: object): ReactElement => (
    <Text maxFontSizeMultiplier={maxFontScale} style={[look, { color }]}>
      {words}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={sizes.inlineIcon} color={color} />}
      <View style={styles.words}>
        {line(text, styles.text)}
        {detail && line(detail, styles.detail)}
      </View>
      {action && line(action.label, styles.action)}
    </>
  );
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: background }, style]}>
      {action ? (
        <Touchable onPress={action.onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: sizes.radius },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    minHeight: sizes.touch,
    paddingHorizontal: sizes.margin,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  text: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 12 },
  action: { fontSize: 14, fontWeight: '700', textDecorationLine: 'underline' },
});
