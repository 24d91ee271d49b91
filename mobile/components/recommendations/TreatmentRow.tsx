import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDose, formatTimingWindow } from '@/components/treatments/treatment-text';
import { TreatmentStatusBadge } from '@/components/treatments/TreatmentStatusBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import type { Treatment } from '@/store/recommendations';
import { ItemInstructions } from './ItemInstructions';

interface TreatmentRowProps {
  treatment: Treatment;
  onLongPress?: () => void;
}

/** One item of a recommendation card. An unsent item has no permanent id, so it does not open. */
export function TreatmentRow({ treatment, onLongPress }: TreatmentRowProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { item, recommendation, message } = treatment;
  const isSent = message.localStatus === 'sent';
  const textProps = recommendation.withdrawnAt
    ? ({ color: 'secondary', className: 'max-w-full line-through' } as const)
    : { className: 'max-w-full' };
  return (
    <Touchable
      disabled={!isSent}
      onPress={() =>
        navigation.navigate('Treatment', { plotId: item.plotId, treatmentId: item.id })
      }
      onLongPress={onLongPress}
      className="min-h-touch rounded-xl bg-feed py-2.5 pl-3 pr-1.5"
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text weight="semibold" {...textProps}>
              {item.product}
            </Text>
            <View className="flex-row flex-wrap gap-x-3">
              <Text size="label" weight="semibold" {...textProps}>
                {formatDose(item)}
              </Text>
              <Text size="label" color="secondary" {...textProps}>
                {formatTimingWindow(item, today)}
              </Text>
            </View>
          </View>
          <TreatmentStatusBadge treatment={treatment} />
        </View>
        {isSent && <Icon name="chevron-right" size={20} color="secondary" />}
      </View>
      {!recommendation.withdrawnAt && <ItemInstructions item={item} />}
    </Touchable>
  );
}
