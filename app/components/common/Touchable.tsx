import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '../../services/haptics';
import { sizes } from '../../style/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** A tick on a control, a stronger one on a commit. */
  feel?: keyof typeof haptics;
}

/** The base of every control: a button role, a thumb's size, a pressed look and a haptic tick. */
export function Touchable({ onPress, style, feel = 'tick', ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => {
        haptics[feel]();
        onPress();
      }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: sizes.touch, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
