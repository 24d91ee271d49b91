import type { ScreenProps } from '@/app/routes';
import { RecommendationForm } from './RecommendationForm';
import { RecommendationUnavailable } from './RecommendationUnavailable';
import { useAdvisedPlot } from './useAdvisedPlot';

export function WriteRecommendationScreen({ route }: ScreenProps<'WriteRecommendation'>) {
  const { plotId, replacedRecommendationId } = route.params;
  const { plot, recommendation, isLoading } = useAdvisedPlot(plotId, replacedRecommendationId);
  return plot && (recommendation || !replacedRecommendationId) ? (
    <RecommendationForm plot={plot} original={recommendation} />
  ) : (
    <RecommendationUnavailable isLoading={isLoading} />
  );
}
