import type { TreatmentItem } from '@plotside/contract';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { listItemInstructions } from './item-instructions';

/** An item's notes and waiting times, for a farmer who applies it without opening its screen. */
export function ItemInstructions({ item }: { item: TreatmentItem }) {
  const instructions = listItemInstructions(item);
  if (instructions.length === 0) return null;
  return (
    <View className="mr-1.5 mt-2 gap-1 border-t border-divider pt-2">
      {instructions.map(({ icon, text }) => (
        <View key={icon} className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon name={icon} size={16} color="secondary" />
          </View>
          <Text size="label" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
