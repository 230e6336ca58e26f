import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { colors, sizes, typography } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  filled: { fill: colors.action, edge: colors.action, ink: colors.surface },
  outlined: { fill: colors.surface, edge: colors.border, ink: colors.action },
  danger: { fill: colors.surface, edge: colors.border, ink: colors.dangerText },
  disabled: { fill: colors.divider, edge: colors.divider, ink: colors.secondary },
};
export type ButtonLook = Exclude<keyof typeof LOOKS, 'disabled'>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: ButtonLook;
  icon?: IconName;
  isBusy?: boolean;
  maxFontScale?: number;
}

export function Button({
  label,
  look = 'outlined',
  icon,
  isBusy,
  maxFontScale,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { fill, edge, ink } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      feel={look === 'outlined' ? 'tick' : 'commit'}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }, style]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={sizes.inlineIcon} color={ink} />
      )}
      <Text maxFontSizeMultiplier={maxFontScale} style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.button,
    paddingHorizontal: sizes.margin,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  label: { ...typography.strong, flexShrink: 1, textAlign: 'center' },
});
