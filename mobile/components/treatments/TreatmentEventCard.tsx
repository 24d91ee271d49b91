import type { FeedEvent } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { tones, type Tone } from '@/components/ui/theme';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { formatCalendarDate } from '@/i18n/dates';
import type { FeedMessage } from '@/store/feed';
import { selectRecommendationMessage, selectTreatment } from '@/store/recommendations';
import { isBeforeWindow, listAppliedProducts } from './treatment-status';
import { formatDose, formatProductList } from './treatment-text';
import { getUnsentHeading } from './UnsentNotice';

interface EventProps<Type extends FeedEvent['type']> {
  message: FeedMessage;
  event: Extract<FeedEvent, { type: Type }>;
}

interface EventFrameProps {
  message: FeedMessage;
  /** The heading once `message` is sent. */
  heading: { tone: Tone; icon: IconName; title: string };
  lines: (string | false | null | undefined)[];
}

function EventFrame({ message, heading, lines }: EventFrameProps) {
  const { tone, icon, title } =
    message.localStatus === 'sent' ? heading : getUnsentHeading(message);
  const { surfaceClass, color } = tones[tone];
  return (
    <View
      accessible
      className={`max-w-full flex-row items-center gap-2.5 self-center rounded-card px-4 py-2.5 ${surfaceClass}`}
    >
      <Icon name={icon} size={26} color={color} />
      <View className="shrink">
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} size="label" color={color}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

function CompletionEvent({ message, event }: EventProps<'treatmentCompleted'>) {
  const { t } = useTranslation('treatments');
  const today = useToday();
  const treatment = useAppSelector((state) =>
    selectTreatment(state, message.plotId, event.treatmentId),
  );
  const isWithdrawn = event.isWithdrawn || !!treatment?.recommendation.withdrawnAt;
  const dateText = t('appliedOn', { date: formatCalendarDate(event.completedAt, today) });
  return (
    <EventFrame
      message={message}
      heading={{
        tone: isWithdrawn ? 'warning' : 'success',
        icon: isWithdrawn ? 'alert' : 'check-circle',
        title: t('event.completed'),
      }}
      lines={[
        `${event.product} · ${formatDose(event)} · ${dateText}`,
        isWithdrawn && t('status.completedWithdrawn'),
        treatment && isBeforeWindow(treatment.item, event.completedAt) && t('completion.early'),
        event.completedNote && `“${event.completedNote}”`,
      ]}
    />
  );
}

function WithdrawalEvent({ message, event }: EventProps<'recommendationWithdrawn'>) {
  const { t } = useTranslation('treatments');
  const items = useAppSelector(
    (state) =>
      selectRecommendationMessage(state, message.plotId, event.recommendationId)?.recommendation
        .items,
  );
  const appliedProducts = listAppliedProducts(items ?? []);
  const otherProducts = event.products.filter((product) => !appliedProducts.includes(product));
  return (
    <EventFrame
      message={message}
      heading={{
        tone: 'error',
        icon: event.isCorrection ? 'swap-horizontal-circle' : 'cancel',
        title: t(event.isCorrection ? 'event.corrected' : 'event.withdrawn'),
      }}
      lines={[
        event.isCorrection
          ? t('event.useCorrection')
          : otherProducts.length > 0 &&
            t('event.doNotApply', { products: formatProductList(otherProducts) }),
        appliedProducts.length > 0 &&
          t('event.alreadyApplied', { products: formatProductList(appliedProducts) }),
        event.reason && t('withdrawal.reason', { reason: event.reason }),
      ]}
    />
  );
}

/** The feed's card for a completion, a withdrawal or a correction. */
export function TreatmentEventCard({ message }: { message: FeedMessage }) {
  const { event } = message;
  if (event?.type === 'treatmentCompleted')
    return <CompletionEvent message={message} event={event} />;
  if (event?.type === 'recommendationWithdrawn')
    return <WithdrawalEvent message={message} event={event} />;
  return null;
}
