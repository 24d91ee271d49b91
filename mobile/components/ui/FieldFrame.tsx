import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** Returns the border and fill of a field's control. */
export function getControlClass(hasError: boolean, isFocused = false): string {
  const restingClass = isFocused ? 'border-primary bg-white' : 'border-field bg-field';
  return `min-h-control border px-4 py-3 ${hasError ? 'border-error bg-white' : restingClass}`;
}

/** Puts a label above a control, and its error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldFrameProps & { children: ReactNode }) {
  useErrorAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text size="label" weight="semibold" className="px-1">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" size="label" color="error" className="px-1">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text size="label" color="secondary" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
