import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Stands beside the value, or under it when both do not fit. */
  note?: string;
}

/** A labelled value inside a `Card`, under a divider. */
export function DetailRow({ icon, label, value, note }: DetailRowProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, note].filter(Boolean).join(', ')}
      className="mt-3 flex-row items-center gap-3 border-t border-divider pt-3"
    >
      <Icon name={icon} color="secondary" />
      <View className="flex-1">
        <Text size="label" color="secondary">
          {label}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold" className="max-w-full">
            {value}
          </Text>
          {!!note && (
            <Text size="label" color="secondary" className="max-w-full">
              {note}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
