import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { getLastSequence, type FeedRow } from './feed-rows';

/** A row counts once about a line of it has stayed on screen; it may be taller than the list. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 200 };

/**
 * `reachedSequence` is the highest sequence that has been on screen. `undatedRow` is the topmost
 * row, unless a day divider is on screen.
 */
export function useVisibleRows() {
  const [undatedRow, setUndatedRow] = useState<FeedRow>();
  const [reachedSequence, setReachedSequence] = useState(0);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FeedRow>[] }) => {
      // FlashList reports by index after `minimumViewTime`, when the row may have been deleted.
      const rows = viewableItems.map(({ item }) => item).filter(Boolean);
      setUndatedRow(rows.some(({ type }) => type === 'day') ? undefined : rows[0]);
      setReachedSequence((sequence) => Math.max(sequence, getLastSequence(rows)));
    },
    [],
  );

  return {
    undatedRow,
    reachedSequence,
    viewabilityProps: { viewabilityConfig, onViewableItemsChanged },
  };
}
