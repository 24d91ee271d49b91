import type { Recommendation } from '@plotside/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  selectCanAdvise,
  selectLatestCorrection,
} from '@/components/treatments/treatment-selectors';
import { formatMeasurement } from '@/components/treatments/treatment-text';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FIXED_TEXT_MAXIMUM_SCALE, shadows } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import type { FeedMessage } from '@/store/feed';
import { selectPlot } from '@/store/plots';
import { selectIsUndelivered } from '@/store/recommendations';
import { EditUnsentButton } from './EditUnsentButton';
import { RecommendationActions } from './RecommendationActions';
import { RecommendationNotices } from './RecommendationNotices';
import { TreatmentRow } from './TreatmentRow';

interface RecommendationCardProps {
  message: FeedMessage;
  /** The sender, the time and the delivery marks. */
  footer: ReactNode;
  onLongPress?: () => void;
}

function CardHeader({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation(['recommendations', 'treatments']);
  const { id, plotId, withdrawnAt, replacedRecommendationId } = recommendation;
  const isCorrected = useAppSelector(
    (state) => !!withdrawnAt && !!selectLatestCorrection(state, plotId, id),
  );
  const Surface = withdrawnAt ? View : Gradient;
  const title = withdrawnAt
    ? t(isCorrected ? 'treatments:withdrawal.corrected' : 'treatments:withdrawal.withdrawn')
    : t(replacedRecommendationId ? 'card.correction' : 'title');
  return (
    <Surface className="flex-row items-center gap-2 bg-primary px-3.5 py-2">
      <Icon name={withdrawnAt ? 'cancel' : 'clipboard-text-outline'} size={18} color="white" />
      <Text
        size="label"
        weight="semibold"
        color="white"
        maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
    </Surface>
  );
}

/** Shown only when the plan is not for the plot's whole area. */
function TreatedArea({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation('recommendations');
  const { plotId, treatedAreaHa, items, withdrawnAt } = recommendation;
  const plotAreaHa = useAppSelector((state) => selectPlot(state, plotId)?.areaHa);
  if (withdrawnAt || items.length === 0 || !treatedAreaHa || treatedAreaHa === plotAreaHa)
    return null;
  return (
    <Text size="label" weight="semibold">
      {t('card.area', { area: formatMeasurement(treatedAreaHa, 'ha') })}
    </Text>
  );
}

/** A recommendation in the feed. It fills the width of its parent. */
export function RecommendationCard({ message, footer, onLongPress }: RecommendationCardProps) {
  const { t } = useTranslation(['recommendations', 'treatments']);
  const canAdvise = useAppSelector((state) => selectCanAdvise(state, message.plotId));
  const isUndelivered = useAppSelector((state) =>
    selectIsUndelivered(state, message.plotId, message.id),
  );
  const { recommendation } = message;
  if (!recommendation) return null;
  const { diagnosis, items, withdrawnAt, withdrawalReason } = recommendation;
  const isSent = message.localStatus === 'sent';
  return (
    // Not a control itself: screen readers must reach the buttons inside it.
    <Touchable
      role="article"
      accessible={false}
      focusable={false}
      activeOpacity={1}
      onLongPress={onLongPress}
      className="w-full overflow-hidden rounded-card border border-divider bg-white"
      style={shadows.card}
    >
      <CardHeader recommendation={recommendation} />
      <View className="gap-2 px-3 pb-2 pt-2.5">
        {!!withdrawalReason && (
          <Text weight="semibold" color="error">
            {t('treatments:withdrawal.reason', { reason: withdrawalReason })}
          </Text>
        )}
        <RecommendationNotices recommendation={recommendation} />
        <Text
          color={withdrawnAt ? 'secondary' : 'primary'}
          className={withdrawnAt ? 'line-through' : ''}
        >
          {diagnosis}
        </Text>
        <TreatedArea recommendation={recommendation} />
        {items.map((item, index) => (
          <TreatmentRow
            key={index}
            treatment={{ item, recommendation, message: { ...message, recommendation } }}
            onLongPress={onLongPress}
          />
        ))}
        {!isSent && (
          <Text size="label" weight="semibold" color="warning">
            {t(isUndelivered ? 'card.unsent' : 'card.unconfirmed')}
          </Text>
        )}
        {canAdvise && isSent && <RecommendationActions recommendation={recommendation} />}
        {canAdvise && isUndelivered && (
          // The key discards the dialog's state when the list recycles this card.
          <EditUnsentButton key={message.key} recommendation={recommendation} />
        )}
        {footer}
      </View>
    </Touchable>
  );
}
