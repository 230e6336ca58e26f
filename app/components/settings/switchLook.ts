import type { SwitchProps } from 'react-native';
import { colors } from '../../style/theme';

export const switchLook: SwitchProps = { trackColor: { false: colors.disabled, true: colors.success } };
