import { selectCanAdvise } from '@/components/treatments/treatment-selectors';
import { useHasLoadedRecommendations } from '@/components/treatments/useHasLoadedRecommendations';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlot } from '@/store/plots';
import { selectRecommendationMessage } from '@/store/recommendations';

/** A plot, `undefined` unless the user may advise on it, and one of its recommendations. */
export function useAdvisedPlot(plotId: string, recommendationId: string | undefined) {
  const hasLoaded = useHasLoadedRecommendations(plotId);
  const plot = useAppSelector((state) =>
    selectCanAdvise(state, plotId) ? selectPlot(state, plotId) : undefined,
  );
  const recommendation = useAppSelector((state) =>
    recommendationId
      ? selectRecommendationMessage(state, plotId, recommendationId)?.recommendation
      : undefined,
  );
  return { plot, recommendation, isLoading: !!plot && !hasLoaded };
}
