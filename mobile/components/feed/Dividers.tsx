import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { TextColor } from '@/components/ui/theme';
import { useToday } from '@/hooks/useClock';
import { formatDay } from '@/i18n/dates';

function LineDivider({ label, color }: { label: string; color: TextColor }) {
  return (
    <View className="flex-row items-center gap-2.5 px-3 py-2">
      <View className="h-px flex-1 bg-divider" />
      <Text
        role="heading"
        size="label"
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}

/** A centered pill, for dates and system messages. */
export function FeedChip({ label }: { label: string }) {
  return (
    <View className="self-center rounded-card bg-neutral-surface px-3 py-0.5">
      <Text size="label" color="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function SeasonDivider({ season }: { season: string }) {
  const { t } = useTranslation('feed');
  return <LineDivider label={t('divider.season', { season })} color="secondary" />;
}

export function UnreadDivider({ count }: { count: number }) {
  const { t } = useTranslation('feed');
  return <LineDivider label={t('divider.unread', { count })} color="link" />;
}

export function DayDivider({ date }: { date: string }) {
  const today = useToday();
  return (
    <View className="px-3 py-1">
      <FeedChip label={formatDay(date, today)} />
    </View>
  );
}
