import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '@/components/plots/plot-text';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { FeedMessage } from '@/store/feed';
import { selectPlot } from '@/store/plots';
import type { RootState } from '@/store/root-reducer';
import { formatMessageTime } from './message-text';
import { useOptionsAccessibility } from './useOptionsAccessibility';
import { useSenderLabel } from './useSenderLabel';

const deliveryIcons = {
  waiting: { name: 'clock-outline', color: 'secondary' },
  sent: { name: 'check', color: 'secondary' },
  seen: { name: 'check-all', color: 'brand-end' },
  failed: { name: 'alert-circle', color: 'error' },
} as const;

function selectDeliveryStatus(
  state: RootState,
  { plotId, localStatus, sequence }: FeedMessage,
): keyof typeof deliveryIcons {
  if (localStatus === 'failed') return 'failed';
  if (localStatus !== 'sent') return 'waiting';
  return sequence <= (selectPlot(state, plotId)?.counterpartReadSequence ?? 0) ? 'seen' : 'sent';
}

function DeliveryMark({ message }: { message: FeedMessage }) {
  const { t } = useTranslation('feed');
  const status = useAppSelector((state) => selectDeliveryStatus(state, message));
  return <Icon {...deliveryIcons[status]} size={16} label={t(`delivery.${status}`)} />;
}

interface MessageFooterProps {
  message: FeedMessage;
  isOwn: boolean;
  hasSender?: boolean;
}

/** A message's time and, on the user's own, its delivery mark. */
export function MessageFooter({ message, isOwn, hasSender }: MessageFooterProps) {
  const accessibilityProps = useOptionsAccessibility(message.id);
  const senderLabel = useSenderLabel(message);
  return (
    <View
      className="max-w-full shrink flex-row items-center justify-end gap-1"
      {...accessibilityProps}
    >
      <Text size="caption" color="secondary" className="shrink text-right">
        {joinDetails(hasSender && senderLabel, formatMessageTime(message))}
      </Text>
      {isOwn && <DeliveryMark message={message} />}
    </View>
  );
}
