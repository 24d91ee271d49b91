import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMessagePreview } from '@/components/feed/message-preview';
import { useSenderLabel } from '@/components/feed/useSenderLabel';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { joinDetails } from '@/components/plots/plot-text';
import { formatProductList, formatTreatmentSummary } from '@/components/treatments/treatment-text';
import { TreatmentStatusBadge } from '@/components/treatments/TreatmentStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { formatCalendarDate, toLocalDate } from '@/i18n/dates';
import type { FeedMessage } from '@/store/feed';
import type { Treatment } from '@/store/recommendations';

interface HistoryCardProps {
  icon: IconName;
  /** Takes the icon's place. */
  thumbnail?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

function HistoryCard({ icon, thumbnail, onPress, children }: HistoryCardProps) {
  return (
    <Card className="mx-4 mb-3 flex-row items-center gap-3" onPress={onPress}>
      <View className="size-touch items-center justify-center overflow-hidden rounded-xl bg-brand-surface">
        {thumbnail || <Icon name={icon} size={24} color="link" />}
      </View>
      <View className="flex-1 gap-0.5">{children}</View>
    </Card>
  );
}

/** A report or a recommendation. */
export function MessageHistoryCard({
  message,
  onPress,
}: {
  message: FeedMessage;
  onPress: () => void;
}) {
  const { t } = useTranslation('history');
  const senderLabel = useSenderLabel(message);
  const { recommendation, localStatus } = message;
  const { icon, text } = getMessagePreview(message);
  const products = formatProductList(recommendation?.items.map(({ product }) => product) ?? []);
  const isWithdrawn = !!recommendation?.withdrawnAt;
  const textClass = isWithdrawn ? 'line-through' : '';
  return (
    <HistoryCard
      icon={icon ?? 'message-text-outline'}
      thumbnail={
        message.kind === 'photo' && !message.isRedacted && <PhotoThumbnail message={message} />
      }
      onPress={onPress}
    >
      <Text weight="semibold" numberOfLines={2} className={textClass}>
        {text}
      </Text>
      {!!products && (
        <Text size="label" className={textClass}>
          {products}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text size="label" color="secondary" className="max-w-full">
          {joinDetails(
            formatCalendarDate(toLocalDate(message.createdAt)),
            recommendation && senderLabel,
          )}
        </Text>
        {isWithdrawn && <Badge tone="dark" label={t('withdrawn')} />}
        {localStatus !== 'sent' && (
          <Badge tone={localStatus === 'failed' ? 'error' : 'neutral'} label={t('unsent')} />
        )}
      </View>
    </HistoryCard>
  );
}

export function TreatmentHistoryCard({
  treatment,
  onPress,
}: {
  treatment: Treatment;
  onPress: () => void;
}) {
  const { t } = useTranslation('history');
  const today = useToday();
  const { item, recommendation } = treatment;
  const textClass = recommendation.withdrawnAt ? 'line-through' : '';
  const date = formatCalendarDate(item.completedAt ?? toLocalDate(treatment.message.createdAt));
  return (
    <HistoryCard icon="spray" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text weight="semibold" className={`max-w-full ${textClass}`}>
          {item.product}
        </Text>
        <TreatmentStatusBadge treatment={treatment} />
      </View>
      <Text size="label" className={textClass}>
        {formatTreatmentSummary(item, today)}
      </Text>
      <Text size="label" color="secondary">
        {t(item.completedAt ? 'appliedOn' : 'recommendedOn', { date })}
      </Text>
    </HistoryCard>
  );
}
