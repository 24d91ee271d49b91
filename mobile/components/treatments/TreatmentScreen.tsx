import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { getPlotName } from '@/components/plots/plot-text';
import { RecommendationNotices } from '@/components/recommendations/RecommendationNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormHeader } from '@/components/ui/FormHeader';
import { Header } from '@/components/ui/Header';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectDraft, updateDraft } from '@/store/drafts';
import { selectPlot, type PlotSummary } from '@/store/plots';
import { selectTreatment, selectUnsentCompletion, type Treatment } from '@/store/recommendations';
import { selectIsAdvisor } from '@/store/session';
import { CompletionSheet } from './CompletionSheet';
import { isTreatmentOpen } from './treatment-status';
import { TreatmentDetails } from './TreatmentDetails';
import { UnsentNotice } from './UnsentNotice';
import { useCompletionForm } from './useCompletionForm';
import { useHasLoadedRecommendations } from './useHasLoadedRecommendations';
import { useSafetyWarnings } from './useSafetyWarnings';
import { WithdrawalNotice } from './WithdrawalNotice';

function TreatmentContent({ plot, treatment }: { plot: PlotSummary; treatment: Treatment }) {
  const { t } = useTranslation('treatments');
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { item, recommendation } = treatment;
  const isAdvisor = useAppSelector(selectIsAdvisor);
  const unsentCompletion = useAppSelector((state) =>
    selectUnsentCompletion(state, plot.id, item.id),
  );
  const safetyWarnings = useSafetyWarnings(plot.id);
  const form = useCompletionForm(plot.id, item.id, goBack);
  const [isCompleting, setIsCompleting] = useState(false);
  const canComplete = !isAdvisor && isTreatmentOpen(treatment);
  const unsavedNote = item.status === 'planned' && !unsentCompletion && form.note;
  const draftText = useAppSelector((state) => selectDraft(state, plot.id).text);

  function quoteTreatment() {
    // A typed note would be lost with this screen, so it moves to the composer.
    const text = [draftText, unsavedNote].filter(Boolean).join('\n');
    void dispatch(
      updateDraft({ plotId: plot.id, text, replyToTreatmentId: item.id, replyToMessageId: null }),
    );
    goBack();
  }

  const footer = (
    <>
      {canComplete && (
        <Button icon="check" label={t('completion.submit')} onPress={() => setIsCompleting(true)} />
      )}
      {plot.farmer && (
        <Button
          variant="secondary"
          label={t(isAdvisor ? 'detail.comment' : 'detail.ask')}
          onPress={quoteTreatment}
        />
      )}
    </>
  );
  return (
    <Screen>
      <FormHeader title={t('title')} subtitle={getPlotName(plot)} isDirty={!!unsavedNote} />
      <OfflineBanner isQueueing={canComplete} />
      <ScrollContent footer={footer}>
        {!!recommendation.withdrawnAt && <WithdrawalNotice recommendation={recommendation} />}
        <RecommendationNotices recommendation={recommendation} />
        {unsentCompletion && <UnsentNotice message={unsentCompletion} />}
        {item.status === 'completed' &&
          safetyWarnings.map((warning) => <Notice key={warning.icon} tone="brand" {...warning} />)}
        <TreatmentDetails treatment={treatment} />
      </ScrollContent>
      {canComplete && isCompleting && (
        <CompletionSheet item={item} form={form} onClose={() => setIsCompleting(false)} />
      )}
    </Screen>
  );
}

export function TreatmentScreen({ route }: ScreenProps<'Treatment'>) {
  const { t } = useTranslation('treatments');
  const { plotId, treatmentId } = route.params;
  const hasLoaded = useHasLoadedRecommendations(plotId);
  const plot = useAppSelector((state) => selectPlot(state, plotId));
  const treatment = useAppSelector((state) => selectTreatment(state, plotId, treatmentId));
  if (plot && treatment) return <TreatmentContent plot={plot} treatment={treatment} />;
  return (
    <Screen>
      <Header title={t('title')} subtitle={plot && getPlotName(plot)} />
      <OfflineBanner />
      {plot && !hasLoaded ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('detail.missingTitle')}
          description={t('detail.missingDescription')}
        />
      )}
    </Screen>
  );
}
