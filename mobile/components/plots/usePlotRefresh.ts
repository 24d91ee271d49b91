import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { refreshPlots } from '@/store/plots';

/** Returns the pull-to-refresh props of a list of plots. */
export function usePlotRefresh() {
  const dispatch = useAppDispatch();
  const { run, isPending } = useAsyncAction(() => dispatch(refreshPlots()).unwrap(), useToast());
  return { refreshing: isPending, onRefresh: () => void run() };
}
