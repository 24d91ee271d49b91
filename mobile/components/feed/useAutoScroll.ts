import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { findFirstUnreadIndex, getLastSequence, type FeedRow } from './feed-rows';

/** Within this distance of the end, the reader is at the latest message. */
const END_THRESHOLD_PX = 48;
/** The space above a row that was scrolled to. */
const TARGET_MARGIN_PX = 64;

interface AutoScrollOptions {
  listRef: RefObject<FlashListRef<FeedRow> | null>;
  rows: readonly FeedRow[];
  hasNewer: boolean;
  readSequence: number;
  isActive: boolean;
  isInitiallyAtEnd: boolean;
  onAtEndChange: (isAtEnd: boolean) => void;
}

/**
 * Keeps a reader who is at the end there, when messages arrive and when the keyboard, the composer
 * or a banner shrinks the list. It never scrolls past the top of an unread message. FlashList's
 * `autoscrollToBottomThreshold` does neither: a keyboard is taller than any usable threshold.
 */
export function useAutoScroll({
  listRef,
  rows,
  hasNewer,
  readSequence,
  isActive,
  isInitiallyAtEnd,
  onAtEndChange,
}: AutoScrollOptions) {
  const metrics = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 }).current;
  const isFollowing = useRef(isInitiallyAtEnd);
  /** FlashList measures the rows on the way before it moves, while the reader is still at the end. */
  const isJumping = useRef(false);
  /** Messages up to this sequence were skipped on request, so they do not stop the scroll. */
  const skippedSequence = useRef(isInitiallyAtEnd ? getLastSequence(rows) : 0);

  function setFollowing(shouldFollow: boolean) {
    isFollowing.current = shouldFollow && !isJumping.current;
    onAtEndChange(shouldFollow);
  }

  const getEndOffset = () => Math.max(0, metrics.contentHeight - metrics.viewportHeight);
  const isAtEnd = () => !hasNewer && getEndOffset() - metrics.offset <= END_THRESHOLD_PX;

  function handleResize() {
    const list = listRef.current;
    // A hidden screen reports a size of 0.
    if (!list || metrics.viewportHeight === 0 || metrics.contentHeight === 0) return;
    if (!isFollowing.current || hasNewer) return setFollowing(isAtEnd());
    const unreadIndex = findFirstUnreadIndex(rows, Math.max(readSequence, skippedSequence.current));
    const unreadOffset = list.getLayout(unreadIndex)?.y ?? Infinity;
    if (unreadOffset < getEndOffset()) setFollowing(false);
    list.scrollToOffset({ offset: Math.min(unreadOffset, getEndOffset()), animated: false });
  }

  // A screen without the focus is detached from the window, where a scroll may have had no effect.
  const restorePosition = useEffectEvent(handleResize);
  useEffect(() => {
    if (isActive) restorePosition();
  }, [isActive]);

  return {
    scrollToRow: async (index: number) => {
      isFollowing.current = false;
      isJumping.current = true;
      await listRef.current?.scrollToIndex({ index, viewOffset: -TARGET_MARGIN_PX });
      isJumping.current = false;
      setFollowing(isFollowing.current || isAtEnd());
    },
    scrollToEnd: () => {
      isJumping.current = false;
      skippedSequence.current = getLastSequence(rows);
      setFollowing(true);
      listRef.current?.scrollToEnd({ animated: false });
    },
    scrollProps: {
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        metrics.viewportHeight = nativeEvent.layout.height;
        handleResize();
      },
      onContentSizeChange(_width: number, height: number) {
        metrics.contentHeight = height;
        handleResize();
      },
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        const isScrollingUp = nativeEvent.contentOffset.y < metrics.offset;
        metrics.offset = nativeEvent.contentOffset.y;
        metrics.contentHeight = nativeEvent.contentSize.height;
        metrics.viewportHeight = nativeEvent.layoutMeasurement.height;
        // Growing content also moves the end away; only the reader's own scroll stops the following.
        if (isAtEnd() || isScrollingUp) setFollowing(isAtEnd());
      },
    },
  };
}
