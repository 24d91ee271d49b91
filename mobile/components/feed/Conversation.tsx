import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection';
import { selectUnsentMessages, type Feed } from '@/store/feed';
import type { PlotSummary } from '@/store/plots';
import { selectUser } from '@/store/session';
import { buildFeedRows } from './feed-rows';
import { EmptyFeed, FeedSkeleton, LoadingBadge } from './FeedPlaceholders';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageActionsProvider } from './MessageActions';
import { MessageList } from './MessageList';
import { useScrollTarget } from './useScrollTarget';
import { useUnreadRange } from './useUnreadRange';

interface ConversationProps {
  plot: PlotSummary;
  feed: Feed;
  /** Whether the reader can see the messages. */
  isActive: boolean;
  isWritable: boolean;
}

/** Calls `onQueued` when the user queues a message of any kind, from any screen. */
function useQueuedMessageEffect(plotId: string, onQueued: () => unknown) {
  const messages = useAppSelector((state) => selectUnsentMessages(state, plotId));
  const previousMessages = useRef(messages);
  useEffect(() => {
    const previousKeys = new Set(previousMessages.current.map(({ key }) => key));
    previousMessages.current = messages;
    if (messages.some(({ key }) => !previousKeys.has(key))) onQueued();
  }, [messages, onQueued]);
}

/** The messages of an open feed, with the controls that float over them. */
export function Conversation({ plot, feed, isActive, isWritable }: ConversationProps) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation<ScreenProps<'Feed'>['navigation']>();
  const { messageId } = useRoute<ScreenProps<'Feed'>['route']>().params;
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const isOffline = useAppSelector(selectIsOffline);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const { messages, hasOlder, hasNewer, isIncomplete } = feed;
  const { target, highlightedKey, showMessage, showLatest } = useScrollTarget(
    plot.id,
    messages.find(({ id }) => id === messageId)?.key,
  );
  const { unreadRange, clearUnreadRange } = useUnreadRange(
    plot,
    feed.firstUnreadSequence,
    isActive && isAtEnd,
  );
  const rows = useMemo(
    () => buildFeedRows(messages, { userId, hasOlder, unreadRange, highlightedKey }),
    [messages, userId, hasOlder, unreadRange, highlightedKey],
  );

  useQueuedMessageEffect(plot.id, () => {
    clearUnreadRange();
    void showLatest();
  });
  useEffect(() => {
    if (!messageId) return;
    void showMessage(messageId);
    // Cleared, so that the same message can be requested again and going back does not jump.
    navigation.setParams({ messageId: undefined });
  }, [messageId, navigation, showMessage]);

  // Pages arrive newest first. Showing a later one would mark the missing messages as read.
  const isAwaitingFirstUnread =
    target.type === 'firstUnread' &&
    !isOffline &&
    plot.readSequence < (feed.firstUnreadSequence ?? 0) &&
    (messages[0]?.sequence ?? 0) > (feed.firstUnreadSequence ?? Infinity);

  function renderContent() {
    if (rows.length === 0)
      return <EmptyFeed isIncomplete={isIncomplete && plot.lastSequence > 0} />;
    if (isAwaitingFirstUnread) return <FeedSkeleton />;
    return (
      <>
        {isIncomplete && isOffline && (
          <Banner tone="neutral" icon="cloud-download-outline" text={t('banner.incomplete')} />
        )}
        <MessageList
          key={target.windowId}
          plot={plot}
          feed={feed}
          rows={rows}
          target={target}
          isActive={isActive}
          isAtEnd={isAtEnd}
          onAtEndChange={setIsAtEnd}
        />
        {isIncomplete && !isOffline && <LoadingBadge />}
      </>
    );
  }

  return (
    <MessageActionsProvider plotId={plot.id} isWritable={isWritable} showMessage={showMessage}>
      <View className="flex-1">
        {renderContent()}
        {(hasNewer || !isAtEnd) && (
          <JumpToLatestButton unreadCount={plot.unreadCount} onPress={showLatest} />
        )}
      </View>
    </MessageActionsProvider>
  );
}
