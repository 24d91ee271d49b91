import { useState } from 'react';
import type { PlotSummary } from '@/store/plots';
import type { UnreadRange } from './feed-rows';

/** This many messages can arrive together in front of the reader without a divider. */
const MAXIMUM_UNMARKED_COUNT = 2;

/**
 * Positions the unread divider. It stays while its messages are read, and moves only when the
 * reader has caught up and then misses new ones: several at once, or any while `isWatching` is false.
 */
export function useUnreadRange(
  { unreadCount, readSequence }: PlotSummary,
  firstUnreadSequence: number | null,
  isWatching: boolean,
) {
  const [range, setRange] = useState<UnreadRange | null>(
    firstUnreadSequence !== null && unreadCount > 0
      ? { sequence: firstUnreadSequence, count: unreadCount }
      : null,
  );
  const [isRangeGrowing, setIsRangeGrowing] = useState(range !== null);
  const [previousCount, setPreviousCount] = useState(unreadCount);

  if (unreadCount !== previousCount) {
    const addedCount = unreadCount - previousCount;
    setPreviousCount(unreadCount);
    if (unreadCount === 0) {
      setIsRangeGrowing(false);
    } else if (addedCount > 0 && range && isRangeGrowing) {
      setRange({ ...range, count: range.count + addedCount });
    } else if (addedCount > (isWatching ? MAXIMUM_UNMARKED_COUNT : 0)) {
      setRange({ sequence: readSequence + 1, count: unreadCount });
      setIsRangeGrowing(true);
    }
  }
  return { unreadRange: range, clearUnreadRange: () => setRange(null) };
}
