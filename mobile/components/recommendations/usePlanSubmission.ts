import type { Recommendation } from '@plotside/contract';
import { useState } from 'react';
import { listPlannedItems } from '@/components/treatments/treatment-status';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { PlotSummary } from '@/store/plots';
import { postRecommendation } from '@/store/recommendation-actions';
import { selectTreatments } from '@/store/recommendations';
import { listPlanWarnings, type PlanWarning } from './plan-warnings';
import type { RecommendationFormState } from './recommendation-form';

/** Validates and queues `form`. A plan that has `warnings` is queued only by `confirm`. */
export function usePlanSubmission(
  form: RecommendationFormState,
  plot: PlotSummary,
  original: Recommendation | undefined,
) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const today = useToday();
  const treatments = useAppSelector((state) => selectTreatments(state, plot.id));
  const [warnings, setWarnings] = useState<PlanWarning[]>([]);

  const { run, ...status } = useAsyncAction((isConfirmed: boolean) =>
    form.handleSubmit(async ({ withdrawalReason, ...plan }) => {
      const plannedItems = listPlannedItems(
        treatments.filter(({ recommendation }) => recommendation.id !== original?.id),
        today,
      );
      const unconfirmedWarnings = isConfirmed
        ? []
        : listPlanWarnings(plan, { plotAreaHa: plot.areaHa, plannedItems, today });
      setWarnings(unconfirmedWarnings);
      if (unconfirmedWarnings.length > 0) return;

      const correction =
        original && !original.withdrawnAt
          ? { replacedRecommendationId: original.id, withdrawalReason }
          : {};
      await dispatch(
        postRecommendation({ plotId: plot.id, formKey: original?.id, ...plan, ...correction }),
      ).unwrap();
      goBack();
    })(),
  );

  return {
    ...status,
    warnings,
    submit: () => run(false),
    confirm: () => run(true),
    dismissWarnings: () => setWarnings([]),
  };
}
