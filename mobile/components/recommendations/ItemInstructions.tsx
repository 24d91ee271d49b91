import type { TreatmentItem } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

function InstructionLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color="secondary" />
      </View>
      <Text size="label" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** An item's notes and waiting times, for a farmer who applies it without opening its screen. */
export function ItemInstructions({ item }: { item: TreatmentItem }) {
  const { t } = useTranslation(['recommendations', 'treatments']);
  const { notes, harvestIntervalDays, reentryIntervalHours } = item;
  if (!notes && !harvestIntervalDays && !reentryIntervalHours) return null;
  return (
    <View className="mr-1.5 mt-2 gap-1 border-t border-divider pt-2">
      {!!notes && <InstructionLine icon="note-text-outline" text={notes} />}
      {!!harvestIntervalDays && (
        <InstructionLine
          icon="basket-off-outline"
          text={t('card.harvestInterval', {
            duration: t('treatments:days', { count: harvestIntervalDays }),
          })}
        />
      )}
      {!!reentryIntervalHours && (
        <InstructionLine
          icon="hand-back-left-outline"
          text={t('card.reentryInterval', {
            duration: t('treatments:hours', { count: reentryIntervalHours }),
          })}
        />
      )}
    </View>
  );
}
