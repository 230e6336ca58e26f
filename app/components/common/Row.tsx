import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, sizes, typography } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  color?: string;
  onPress?: () => void;
  /** A control at the row's end. */
  children?: ReactNode;
}

export function Row({ icon, title, subtitle, color, onPress, children }: RowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={color ?? colors.route} />
      <View style={styles.words}>
        <Text style={[typography.body, color !== undefined && { color }]}>{title}</Text>
        {subtitle && <Text style={typography.detail}>{subtitle}</Text>}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.padding,
    minHeight: 56,
    paddingHorizontal: sizes.padding,
    paddingVertical: sizes.margin,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  words: { flex: 1 },
});
