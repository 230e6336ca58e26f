import type { SwitchProps } from 'react-native';
import { colors } from '../../style/theme';

/** A browser's switch is otherwise teal, and too small for a thumb. */
export const switchLook: SwitchProps & { activeThumbColor: string } = {
  trackColor: { false: colors.disabled, true: colors.success },
  activeThumbColor: colors.surface,
  style: { height: 28 },
};
