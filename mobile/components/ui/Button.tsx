import { ActivityIndicator, View } from 'react-native';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors } from './theme';
import { Touchable } from './Touchable';

const variants = {
  primary: { surfaceClass: '', color: 'white' },
  secondary: { surfaceClass: 'border border-outline bg-white', color: 'primary' },
  destructive: { surfaceClass: 'bg-error', color: 'white' },
  link: { surfaceClass: '', color: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  /** A returned promise is not awaited; pass `isPending` while it runs. */
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** A smaller label and padding, for buttons that share a row. */
  isCompact?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isPending,
  isDisabled,
  maxFontSizeMultiplier,
  className,
}: ButtonProps) {
  const { surfaceClass, color } = variants[variant];
  const Surface = variant === 'primary' ? Gradient : View;
  const sizeClass = isCompact ? 'min-h-touch px-3.5' : 'min-h-control px-5';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending || isDisabled}
      onPress={() => void onPress()}
      className={className}
    >
      <Surface
        className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${sizeClass} ${surfaceClass} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
      >
        {isPending ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <Text
          size={isCompact ? 'label' : 'body'}
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="shrink text-center"
        >
          {label}
        </Text>
      </Surface>
    </Touchable>
  );
}
