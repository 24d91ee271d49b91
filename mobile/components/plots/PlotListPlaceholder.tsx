import type { ComponentProps } from 'react';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useAppSelector } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { selectHasLoadedPlots, selectPlotListError } from '@/store/plots';
import { usePlotRefresh } from './usePlotRefresh';

/** Fills a list without plots. The empty state shows only once the server has confirmed it. */
export function PlotListPlaceholder(emptyState: ComponentProps<typeof EmptyState>) {
  const hasLoaded = useAppSelector(selectHasLoadedPlots);
  const error = useAppSelector(selectPlotListError);
  const { refreshing, onRefresh } = usePlotRefresh();
  if (hasLoaded) return <EmptyState {...emptyState} />;
  if (error && !refreshing)
    return <ErrorState message={translateError(error)} onRetry={onRefresh} />;
  return <ListSkeleton />;
}
