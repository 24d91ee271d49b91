import type { Recommendation } from '@plotside/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatArea, getCropName, getPlotName, joinDetails } from '@/components/plots/plot-text';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch } from '@/hooks/useStore';
import { getLanguage } from '@/i18n';
import type { PlotSummary } from '@/store/plots';
import { refreshProducts } from '@/store/preferences';
import { CorrectionNotices } from './CorrectionNotices';
import { DiagnosisField } from './DiagnosisField';
import { PlanFields } from './PlanFields';
import { PlanWarningDialog } from './PlanWarningDialog';
import { createFormValues } from './recommendation-form';
import { usePlanSubmission } from './usePlanSubmission';
import { useRecommendationDraft } from './useRecommendationDraft';

interface RecommendationFormProps {
  plot: PlotSummary;
  /** The recommendation to correct. */
  original?: Recommendation;
}

export function RecommendationForm({ plot, original }: RecommendationFormProps) {
  const { t } = useTranslation('recommendations');
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { form, hasDraft, deleteDraft } = useRecommendationDraft(plot.id, original?.id, () =>
    createFormValues(
      original ?? { diagnosis: '', treatedAreaHa: plot.areaHa, items: [] },
      getLanguage(),
    ),
  );
  const { errors, isSubmitted } = form.formState;
  useEffect(() => void dispatch(refreshProducts()), [dispatch]);

  const submission = usePlanSubmission(form, plot, original);
  const deletion = useAsyncAction(() => deleteDraft().then(goBack));
  // Queueing the correction itself marks the original as withdrawn.
  const isCorrection = !!original && (!original.withdrawnAt || submission.isPending);

  const footer = (
    <>
      <ErrorNotice
        message={
          isSubmitted && Object.keys(errors).length > 0
            ? t('form.invalid')
            : submission.errorMessage
        }
      />
      <Button
        label={t(isCorrection ? 'form.submitCorrection' : 'form.submit')}
        isPending={submission.isPending}
        onPress={submission.submit}
      />
    </>
  );
  return (
    <Screen>
      <Header
        title={t(isCorrection ? 'form.correctionTitle' : 'title')}
        subtitle={joinDetails(getPlotName(plot), formatArea(plot.areaHa), getCropName(plot))}
        action={
          hasDraft && (
            <IconButton
              icon="trash-can-outline"
              label={t('discard.action')}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      />
      <OfflineBanner isQueueing />
      <ScrollContent footer={footer}>
        {original && <CorrectionNotices original={original} isReplaceable={isCorrection} />}
        {isCorrection && (
          <FormTextField
            control={form.control}
            name="withdrawalReason"
            label={t('correction.reason')}
          />
        )}
        <DiagnosisField form={form} plotId={plot.id} />
        <PlanFields form={form} plotAreaHa={plot.areaHa} />
      </ScrollContent>
      <PlanWarningDialog
        warnings={submission.warnings}
        onConfirm={submission.confirm}
        onClose={submission.dismissWarnings}
      />
      <Dialog
        icon="trash-can-outline"
        title={t('discard.title')}
        description={t('discard.description')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        action={{ label: t('discard.action'), variant: 'destructive', onPress: deletion.run }}
      >
        <ErrorNotice message={deletion.errorMessage} />
      </Dialog>
    </Screen>
  );
}
