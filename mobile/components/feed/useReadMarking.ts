import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { markPlotRead } from '@/store/feed';
import type { FeedRow } from './feed-rows';

/** A row is reached once about a line of it has stayed on screen; it may be taller than the list. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 200 };

/** Marks the messages up to the last visible one as read, while `isActive`. Returns the list's props. */
export function useReadMarking(plotId: string, isActive: boolean, isIncomplete: boolean) {
  const dispatch = useAppDispatch();
  const [sequence, setSequence] = useState(0);

  // The cursor stops at a message that is not cached, so it is advanced again when `isIncomplete` changes.
  useEffect(() => {
    if (isActive && sequence > 0) void dispatch(markPlotRead({ plotId, sequence }));
  }, [dispatch, plotId, sequence, isActive, isIncomplete]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FeedRow>[] }) => {
      const sequences = viewableItems.map(({ item }) =>
        item.type === 'message' ? item.message.sequence : 0,
      );
      setSequence((previous) => Math.max(previous, ...sequences));
    },
    [],
  );

  return { viewabilityConfig, onViewableItemsChanged };
}
