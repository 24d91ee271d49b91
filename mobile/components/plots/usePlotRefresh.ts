import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppDispatch } from '@/hooks/useStore';
import { refreshPlots } from '@/store/plots';

export function usePlotRefresh() {
  const dispatch = useAppDispatch();
  return usePullToRefresh(() => dispatch(refreshPlots()));
}
