import { useTranslation } from 'react-i18next';
import { getMessagePreview } from '@/components/feed/message-preview';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectDraft } from '@/store/drafts';
import { selectDraftPhotos } from '@/store/photos';
import type { PlotSummary } from '@/store/plots';
import type { RootState } from '@/store/root-reducer';
import { selectUser } from '@/store/session';
import { selectVoiceDraft } from '@/store/voice';

function selectDraftKind(state: RootState, plotId: string) {
  if (selectVoiceDraft(state, plotId)) return 'voice';
  if (selectDraftPhotos(state, plotId).length > 0) return 'photo';
  return selectDraft(state, plotId).text.trim() ? 'text' : null;
}

/** A plot's latest activity in one line. A failed message or a draft takes its place. */
export function PlotPreview({
  plot: { id, lastMessage, hasFailed, hasUnsent, unreadCount },
}: {
  plot: PlotSummary;
}) {
  const { t } = useTranslation('plots');
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const draftKind = useAppSelector((state) => selectDraftKind(state, id));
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
  if (draftKind && unreadCount === 0 && !hasUnsent) {
    return (
      <>
        <Icon name="pencil-outline" size={16} color="link" />
        <Text size="label" weight="semibold" color="link" numberOfLines={1} className="flex-1">
          {t(`card.draft.${draftKind}`)}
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
