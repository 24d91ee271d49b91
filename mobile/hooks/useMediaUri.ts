import { useCallback, useEffect, useState } from 'react';
import { selectIsOffline } from '@/store/connection';
import type { ClientError } from '@/store/errors';
import { loadMedia, selectMediaUri, type MediaRequest } from '@/store/media';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * Resolves a sent or unsent message's file to a local URI. A failed download is repeated when the
 * connection returns. The result always belongs to `key`, also in a recycled row.
 */
export function useMediaUri({ messageId, key, variant }: MediaRequest, isEnabled = true) {
  const dispatch = useAppDispatch();
  const uri = useAppSelector((state) => selectMediaUri(state, key, variant));
  const isWaitingForConnection = useAppSelector((state) => !uri && selectIsOffline(state));
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{ attemptId: string; error: ClientError }>();
  const attemptId = [key, variant, !uri, isWaitingForConnection, retryCount].join();

  useEffect(() => {
    if (!isEnabled) return;
    dispatch(loadMedia({ messageId, key, variant }))
      .unwrap()
      .catch((error: ClientError) => setFailure({ attemptId, error }));
    return () => setFailure(undefined);
  }, [dispatch, messageId, key, variant, isEnabled, attemptId]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const error = !uri && failure?.attemptId === attemptId ? failure.error : null;
  return { uri, error, retry };
}
