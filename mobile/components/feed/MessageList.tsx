import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useStore';
import { loadNewerMessages, loadOlderMessages, markPlotRead, type Feed } from '@/store/feed';
import type { PlotSummary } from '@/store/plots';
import { DayDivider, SeasonDivider, UnreadDivider } from './Dividers';
import type { FeedRow } from './feed-rows';
import { FloatingDate } from './FloatingDate';
import { MessageRow } from './MessageRow';
import { useAutoScroll } from './useAutoScroll';
import type { ScrollTarget } from './useScrollTarget';
import { useVisibleRows } from './useVisibleRows';

/** The next page is read while this many screens of messages remain. */
const PAGING_THRESHOLD = 1;
const CONTENT_POSITION = { startRenderingFromBottom: true };
/** FlashList opens at the top of the last row, which may be taller than the list. Scroll views clamp. */
const PAST_THE_END = { viewOffset: 100_000 };

/**
 * FlashList keeps its estimated initial offset until the first scroll event, and derives the visible
 * rows from it. The padding makes even a short feed overflow, so that this event occurs.
 */
const CONTENT_STYLE = { paddingBottom: 4 };

interface MessageListProps {
  plot: PlotSummary;
  feed: Feed;
  rows: FeedRow[];
  target: ScrollTarget;
  /** Whether the reader can see the list. */
  isActive: boolean;
  isAtEnd: boolean;
  onAtEndChange: (isAtEnd: boolean) => void;
}

const getRowKey = (row: FeedRow) => row.key;
const getRowType = (row: FeedRow) => (row.type === 'message' ? row.message.kind : row.type);

function renderRow({ item: row }: ListRenderItemInfo<FeedRow>) {
  switch (row.type) {
    case 'season':
      return <SeasonDivider season={row.season} />;
    case 'day':
      return <DayDivider date={row.date} />;
    case 'unread':
      return <UnreadDivider count={row.count} />;
    case 'message':
      return <MessageRow row={row} />;
  }
}

/** `undefined` stands for the end of the list. */
function findTargetIndex(rows: FeedRow[], target: ScrollTarget): number | undefined {
  if (target.type === 'latest') return undefined;
  const index = rows.findIndex((row) =>
    target.type === 'message' ? row.key === target.key : row.type === 'unread',
  );
  return index < 0 ? undefined : index;
}

/** One window of a feed, as a recycling list. */
export function MessageList({
  plot,
  feed,
  rows,
  target,
  isActive,
  isAtEnd,
  onAtEndChange,
}: MessageListProps) {
  const { t } = useTranslation('feed');
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const initialTarget = useRef(target);
  const targetIndex = findTargetIndex(rows, target);
  const { undatedRow, reachedSequence, viewabilityProps } = useVisibleRows();
  const { scrollProps, scrollToEnd, scrollToRow } = useAutoScroll({
    listRef,
    rows,
    hasNewer: feed.hasNewer,
    readSequence: plot.readSequence,
    isActive,
    isInitiallyAtEnd: targetIndex === undefined,
    onAtEndChange,
  });

  const scrollToTarget = useEffectEvent(() => {
    if (targetIndex === undefined) scrollToEnd();
    else void scrollToRow(targetIndex);
  });
  useEffect(() => {
    if (target !== initialTarget.current) scrollToTarget();
  }, [target]);

  // The cursor stops at a message that is not cached, so it advances again when `isIncomplete` changes.
  useEffect(() => {
    if (isActive) void dispatch(markPlotRead({ plotId: plot.id, sequence: reachedSequence }));
  }, [dispatch, plot.id, reachedSequence, isActive, feed.isIncomplete]);

  return (
    <>
      <FlashList
        ref={listRef}
        role="list"
        aria-label={t('messages')}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={targetIndex}
        initialScrollIndexParams={targetIndex === undefined ? PAST_THE_END : undefined}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onStartReached={feed.hasOlder ? () => void dispatch(loadOlderMessages(plot.id)) : null}
        onEndReached={feed.hasNewer ? () => void dispatch(loadNewerMessages(plot.id)) : null}
        {...scrollProps}
        {...viewabilityProps}
      />
      {!isAtEnd && undatedRow?.type === 'message' && (
        <FloatingDate createdAt={undatedRow.message.createdAt} />
      )}
    </>
  );
}
