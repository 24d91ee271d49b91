import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof typeof colors;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'primary', label }: IconProps) {
  const accessibilityProps = label
    ? ({ role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons name={name} size={size} color={colors[color]} {...accessibilityProps} />
  );
}
