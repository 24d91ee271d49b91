import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { getLastSequence, type FeedRow } from './feed-rows';

/** A row counts once about a line of it has stayed on screen; it may be taller than the list. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 200 };

/** Tracks the topmost row on screen, and the highest sequence that has been on screen. */
export function useVisibleRows() {
  const [topRow, setTopRow] = useState<FeedRow>();
  const [reachedSequence, setReachedSequence] = useState(0);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FeedRow>[] }) => {
      // FlashList reports by index after `minimumViewTime`, when the row may have been deleted.
      const rows = viewableItems.map(({ item }) => item).filter(Boolean);
      setTopRow(rows[0]);
      setReachedSequence((sequence) => Math.max(sequence, getLastSequence(rows)));
    },
    [],
  );

  return {
    topRow,
    reachedSequence,
    viewabilityProps: { viewabilityConfig, onViewableItemsChanged },
  };
}
