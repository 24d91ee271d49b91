import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textColorClasses, type TextColor } from './theme';

const sizeClasses = {
  caption: 'text-caption',
  label: 'text-label',
  body: 'text-body',
  title: 'text-title',
  heading: 'text-heading',
  display: 'text-display',
} as const;

const weightClasses = {
  regular: 'font-inter',
  semibold: 'font-inter-semibold',
  bold: 'font-inter-bold',
} as const;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof sizeClasses;
  weight?: keyof typeof weightClasses;
  color?: TextColor;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'primary',
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      className={`${sizeClasses[size]} ${weightClasses[weight]} ${textColorClasses[color]} ${className}`}
      // On a phone, `Text` drops `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
    />
  );
}
