import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { selectCanAdvise } from '@/components/treatments/treatment-selectors';
import { useHasLoadedRecommendations } from '@/components/treatments/useHasLoadedRecommendations';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlot } from '@/store/plots';
import { selectRecommendationMessage } from '@/store/recommendations';
import { RecommendationForm } from './RecommendationForm';

export function WriteRecommendationScreen({ route }: ScreenProps<'WriteRecommendation'>) {
  const { t } = useTranslation('recommendations');
  const { plotId, replacedRecommendationId: originalId } = route.params;
  const hasLoaded = useHasLoadedRecommendations(plotId);
  const plot = useAppSelector((state) =>
    selectCanAdvise(state, plotId) ? selectPlot(state, plotId) : undefined,
  );
  const original = useAppSelector((state) =>
    originalId ? selectRecommendationMessage(state, plotId, originalId)?.recommendation : undefined,
  );
  if (plot && (original || !originalId))
    return <RecommendationForm plot={plot} original={original} />;
  return (
    <Screen>
      <Header title={t('title')} />
      {plot && !hasLoaded ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('form.unavailableTitle')}
          description={t('form.unavailableDescription')}
        />
      )}
    </Screen>
  );
}
