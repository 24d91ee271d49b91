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
  plot: { id, farmerId, lastMessage, hasFailed, hasUnsent, unreadCount },
}: {
  plot: PlotSummary;
}) {
  const { t } = useTranslation(['plots', 'common']);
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
  const advisorReply = lastMessage?.senderKind !== 'farmer' && !lastMessage?.event && lastMessage;
  const line =
    advisorReply && userId !== farmerId
      ? t(advisorReply.senderId === userId ? 'card.ownMessage' : 'card.colleagueMessage', {
          name: advisorReply.senderName ?? t('common:deletedUser'),
          text,
        })
      : text;
  return (
    <>
      {hasUnsent && (
        <Icon name="clock-outline" size={16} color="secondary" label={t('card.unsent')} />
      )}
      {icon && <Icon name={icon} size={16} color="secondary" />}
      <Text size="label" color="secondary" numberOfLines={1} className="flex-1">
        {line}
      </Text>
    </>
  );
}
