import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from './useAsyncAction';

/** Returns a list's pull-to-refresh props. A failed refresh shows its reason in a toast. */
export function usePullToRefresh(startRequest: () => { unwrap(): Promise<unknown> }) {
  const { run, isPending } = useAsyncAction(() => startRequest().unwrap(), useToast());
  return { refreshing: isPending, onRefresh: () => void run() };
}
