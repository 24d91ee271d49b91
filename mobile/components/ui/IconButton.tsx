import { View } from 'react-native';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'filled' | 'plain' | 'primary';
  color?: TextColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  isDisabled,
}: IconButtonProps) {
  const Surface = variant === 'primary' ? Gradient : View;
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => void onPress()}>
      <Surface
        className={`size-touch items-center justify-center rounded-full ${variant === 'filled' ? 'bg-field' : ''} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
      >
        <Icon name={icon} size={24} color={variant === 'primary' ? 'white' : color} />
      </Surface>
    </Touchable>
  );
}
