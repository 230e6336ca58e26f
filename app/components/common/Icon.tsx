import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, sizes } from '../../style/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. Its box is there before the font is. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = colors.text,
}: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
});
