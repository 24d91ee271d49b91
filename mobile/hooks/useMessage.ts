import { useEffect } from 'react';
import type { FeedMessage } from '@/store/feed';
import { loadMessage, selectMessage } from '@/store/quotes';
import { useAppDispatch, useAppSelector } from './useStore';

/** Returns any message of a plot, inside the feed's window or not; `undefined` until it is cached. */
export function useMessage(
  plotId: string,
  messageId: string | null | undefined,
): FeedMessage | undefined {
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) =>
    messageId ? selectMessage(state, plotId, messageId) : undefined,
  );
  const isMissing = message === undefined;

  useEffect(() => {
    if (messageId && isMissing) void dispatch(loadMessage({ plotId, messageId }));
  }, [dispatch, plotId, messageId, isMissing]);

  return message;
}
