import { useTranslation } from 'react-i18next';
import { getMessagePreview } from '@/components/feed/message-preview';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { PlotSummary } from '@/store/plots';
import { selectUser } from '@/store/session';

/** A plot's latest activity in one line. A failed message takes its place. */
export function PlotPreview({
  plot: { lastMessage, hasFailed, hasUnsent },
}: {
  plot: PlotSummary;
}) {
  const { t } = useTranslation('plots');
  const userId = useAppSelector((state) => selectUser(state)?.id);
  if (hasFailed) {
    return (
      <>
        <Icon name="alert-circle" size={16} color="error" />
        <Text size="label" weight="semibold" color="error" numberOfLines={1} className="flex-1">
          {t('card.failed')}
        </Text>
      </>
    );
  }
  const { icon, text } = lastMessage
    ? getMessagePreview(lastMessage)
    : { icon: null, text: t('card.noMessages') };
  const isOwnReply =
    lastMessage?.senderId === userId && lastMessage?.senderKind !== 'farmer' && !lastMessage?.event;
  return (
    <>
      {hasUnsent && (
        <Icon name="clock-outline" size={16} color="secondary" label={t('card.unsent')} />
      )}
      {icon && <Icon name={icon} size={16} color="secondary" />}
      <Text size="label" color="secondary" numberOfLines={1} className="flex-1">
        {isOwnReply ? t('card.ownMessage', { text }) : text}
      </Text>
    </>
  );
}
