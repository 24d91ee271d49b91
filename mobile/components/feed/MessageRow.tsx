import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiSuggestionCard } from '@/components/recommendations/AiSuggestionCard';
import { RecommendationCard } from '@/components/recommendations/RecommendationCard';
import { TreatmentEventCard } from '@/components/treatments/TreatmentEventCard';
import { useAppSelector } from '@/hooks/useStore';
import type { FeedMessage } from '@/store/feed';
import { selectIsAdvisor } from '@/store/session';
import { FeedChip } from './Dividers';
import { FailureActions } from './FailureActions';
import type { MessageRowData } from './feed-rows';
import { LongPressArea } from './LongPressArea';
import { useMessageActions } from './MessageActions';
import { MessageBubble, TombstoneBubble } from './MessageBubble';
import { MessageFooter } from './MessageFooter';
import { SwipeToReply } from './SwipeToReply';

interface StatusChangeChipProps {
  type: 'plotClosed' | 'plotReopened';
  message: FeedMessage;
  isOwn: boolean;
}

function StatusChangeChip({ type, message, isOwn }: StatusChangeChipProps) {
  const { t } = useTranslation(['feed', 'common']);
  const isAdvisor = useAppSelector(selectIsAdvisor);
  if (isOwn) return <FeedChip label={t(`${type}.self`)} />;
  if (isAdvisor)
    return (
      <FeedChip
        label={t(`${type}.named`, { name: message.senderName ?? t('common:deletedUser') })}
      />
    );
  return (
    <FeedChip label={t(`${type}.${message.senderKind === 'panel' ? 'panel' : 'technician'}`)} />
  );
}

function MessageContent({ row }: { row: MessageRowData }) {
  const { message, isOwn } = row;
  const { openOptions } = useMessageActions();
  const eventType = message.event?.type;
  if (message.isRedacted) return <TombstoneBubble message={message} />;
  if (eventType === 'plotClosed' || eventType === 'plotReopened')
    return <StatusChangeChip type={eventType} message={message} isOwn={isOwn} />;
  if (eventType)
    return (
      <LongPressArea messageId={message.id} className="max-w-full gap-0.5 self-center">
        <TreatmentEventCard message={message} />
        <View className="px-3">
          <MessageFooter message={message} isOwn={isOwn} />
        </View>
      </LongPressArea>
    );
  if (message.recommendation)
    return (
      <View className={`w-[88%] max-w-96 ${isOwn ? 'self-end' : 'self-start'}`}>
        <RecommendationCard
          message={message}
          footer={<MessageFooter message={message} isOwn={isOwn} hasSender={!isOwn} />}
          onLongPress={() => openOptions(message.id)}
        />
      </View>
    );
  return <MessageBubble row={row} />;
}

export function MessageRow({ row }: { row: MessageRowData }) {
  const { message, isHighlighted } = row;
  const { canReply, startReply } = useMessageActions();
  return (
    <View
      role="listitem"
      aria-selected={isHighlighted || undefined}
      className={`px-3 py-1 ${isHighlighted ? 'bg-artwork-start/20' : 'bg-transparent'}`}
    >
      <SwipeToReply isEnabled={canReply(message)} onReply={() => startReply(message.id)}>
        <MessageContent row={row} />
      </SwipeToReply>
      {message.localStatus === 'failed' && <FailureActions message={message} />}
      {!!message.aiCandidates?.length && (
        <View className="mt-2 w-[80%] max-w-80">
          <AiSuggestionCard message={message} />
        </View>
      )}
    </View>
  );
}
