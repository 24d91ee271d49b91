import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { jumpToLatest, jumpToMessage, selectFeed } from '@/store/feed';

const HIGHLIGHT_DURATION_MS = 2500;

/** Each new object is a request to scroll. */
export type ScrollTarget = (
  { type: 'firstUnread' | 'latest' } | { type: 'message'; key: string }
) & {
  /** Increments when the target replaced the feed's window, whose rows the list then measures anew. */
  windowId: number;
};

/** Moves the feed's window to a message or to its end, and tells the list where to scroll. */
export function useScrollTarget(plotId: string, initialMessageKey: string | undefined) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [target, setTarget] = useState<ScrollTarget>(
    initialMessageKey
      ? { type: 'message', key: initialMessageKey, windowId: 0 }
      : { type: 'firstUnread', windowId: 0 },
  );
  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget>();

  useEffect(() => {
    if (target.type !== 'message') return;
    const timer = setTimeout(() => setExpiredTarget(target), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target]);

  const showMessage = useCallback(
    async (messageId: string) => {
      const messages = selectFeed(store.getState(), plotId)?.messages;
      const result = await dispatch(jumpToMessage({ plotId, messageId }));
      // Only cached messages are offered as targets; one that was just deleted leaves the list in place.
      if (!jumpToMessage.fulfilled.match(result)) return;
      const key = result.payload;
      const wasInWindow = messages?.some((message) => message.key === key);
      setTarget(({ windowId }) => ({
        type: 'message',
        key,
        windowId: wasInWindow ? windowId : windowId + 1,
      }));
    },
    [dispatch, store, plotId],
  );

  const showLatest = useCallback(async () => {
    const hadNewer = selectFeed(store.getState(), plotId)?.hasNewer;
    if (hadNewer) await dispatch(jumpToLatest(plotId));
    setTarget(({ windowId }) => ({ type: 'latest', windowId: hadNewer ? windowId + 1 : windowId }));
  }, [dispatch, store, plotId]);

  const highlightedKey = target.type === 'message' && target !== expiredTarget ? target.key : null;
  return { target, highlightedKey, showMessage, showLatest };
}
