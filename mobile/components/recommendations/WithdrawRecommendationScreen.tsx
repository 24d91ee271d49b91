import { withdrawRecommendationRequestSchema } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { getPlotName } from '@/components/plots/plot-text';
import { formatTreatmentSummary } from '@/components/treatments/treatment-text';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FormHeader } from '@/components/ui/FormHeader';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useGoBack } from '@/hooks/useGoBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch } from '@/hooks/useStore';
import { formatCalendarDate } from '@/i18n/dates';
import { withdrawRecommendation } from '@/store/recommendation-actions';
import { RecommendationUnavailable } from './RecommendationUnavailable';
import { useAdvisedPlot } from './useAdvisedPlot';

const withdrawalFormSchema = withdrawRecommendationRequestSchema.pick({ reason: true });

export function WithdrawRecommendationScreen({ route }: ScreenProps<'WithdrawRecommendation'>) {
  const { t } = useTranslation(['recommendations', 'treatments']);
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const today = useToday();
  const { plotId, recommendationId } = route.params;
  const { plot, recommendation, isLoading } = useAdvisedPlot(plotId, recommendationId);
  const { control, handleSubmit, formState } = useSchemaForm(withdrawalFormSchema, { reason: '' });
  const withdrawal = useAsyncAction(
    handleSubmit(async ({ reason }) => {
      await dispatch(withdrawRecommendation({ plotId, recommendationId, reason })).unwrap();
      goBack();
    }),
  );
  if (!plot || !recommendation) return <RecommendationUnavailable isLoading={isLoading} />;

  const footer = (
    <>
      <ErrorNotice message={withdrawal.errorMessage} />
      <Button
        variant="destructive"
        label={t('withdraw.title')}
        isPending={withdrawal.isPending}
        onPress={withdrawal.run}
      />
    </>
  );
  return (
    <Screen>
      <FormHeader
        title={t('card.withdraw')}
        subtitle={getPlotName(plot)}
        isDirty={formState.isDirty}
      />
      <OfflineBanner isQueueing />
      <ScrollContent footer={footer}>
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('withdraw.warning')}
          description={t('withdraw.description')}
        />
        <Card>
          <Text>{recommendation.diagnosis}</Text>
          {recommendation.items.map((item) => (
            <DetailRow
              key={item.id}
              icon={item.completedAt ? 'check-circle-outline' : 'beaker-outline'}
              label={item.product}
              value={formatTreatmentSummary(item, today)}
              note={
                item.completedAt
                  ? t('treatments:appliedOn', { date: formatCalendarDate(item.completedAt, today) })
                  : undefined
              }
            />
          ))}
        </Card>
        <FormTextField
          control={control}
          name="reason"
          label={t('withdraw.reason')}
          hint={t('withdraw.reasonHint')}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
