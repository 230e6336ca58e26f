import { memo, type ReactElement } from 'react';
import { colors } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  color?: string;
}

export const IconButton = memo(function IconButton({
  label,
  icon,
  color,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest}>
      <Icon name={icon} color={rest.disabled ? colors.disabled : color} />
    </Touchable>
  );
});
