import { useEffect, useEffectEvent } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { closeFeed, openFeed, selectFeed } from '@/store/feed';

/** Keeps a window of the plot's feed open while the component is mounted. */
export function useFeed(plotId: string, initialMessageId: string | undefined) {
  const dispatch = useAppDispatch();
  const feed = useAppSelector((state) => selectFeed(state, plotId));
  const { run, errorMessage } = useAsyncAction(() =>
    dispatch(openFeed({ plotId, messageId: initialMessageId })).unwrap(),
  );

  const openWindow = useEffectEvent(run);
  useEffect(() => {
    void openWindow();
    return () => void dispatch(closeFeed(plotId));
  }, [dispatch, plotId]);

  return { feed, errorMessage, retry: run };
}
