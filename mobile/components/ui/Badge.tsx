import { View } from 'react-native';
import { Text } from './Text';
import { tones, type Tone } from './theme';

const MAXIMUM_COUNT = 99;

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { surfaceClass, color } = tones[tone];
  return (
    <View className={`max-w-full rounded-card px-2.5 py-0.5 ${surfaceClass}`}>
      <Text size="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** `label` tells screen readers what is counted. */
export function CountBadge({ count, label }: { count: number; label: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="min-w-6 items-center rounded-full bg-brand-end px-1.5 py-1"
    >
      <Text size="caption" weight="bold" color="white">
        {count > MAXIMUM_COUNT ? `${MAXIMUM_COUNT}+` : count}
      </Text>
    </View>
  );
}
