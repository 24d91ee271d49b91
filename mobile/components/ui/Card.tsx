import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, className = '', children }: CardProps) {
  const props = {
    className: `rounded-card border border-divider bg-white p-3.5 ${className}`,
    style: shadows.card,
    children,
  };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}
