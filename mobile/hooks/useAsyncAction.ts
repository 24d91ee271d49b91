import { useRef, useState } from 'react';
import { translateError } from '@/i18n/errors';

/**
 * Tracks a button's asynchronous action. `run` ignores calls while one is pending and never
 * rejects: a failure becomes `errorMessage`, in the user's language.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (message: string) => void,
) {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      const message = translateError(error);
      setErrorMessage(message);
      onError?.(message);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage };
}
