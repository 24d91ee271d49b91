import type { Recommendation } from '@plotside/contract';
import { createSelector } from '@reduxjs/toolkit';
import { selectUnsentMessages } from '@/store/feed';
import { selectPlot } from '@/store/plots';
import {
  selectRecommendationMessage,
  selectRecommendationMessages,
  selectTreatments,
  type RecommendationMessage,
} from '@/store/recommendations';
import type { RootState } from '@/store/root-reducer';
import { selectIsAdvisor } from '@/store/session';
import { applyCorrectedIntervals } from './safety-intervals';

/** The queued or failed withdrawal or correction of a recommendation. */
export function selectUnsentWithdrawal(state: RootState, plotId: string, recommendationId: string) {
  return selectUnsentMessages(state, plotId)
    .filter(
      ({ event, recommendation }) =>
        recommendation?.replacedRecommendationId === recommendationId ||
        (event?.type === 'recommendationWithdrawn' && event.recommendationId === recommendationId),
    )
    .at(-1);
}

/** The last message in a recommendation's chain of corrections. */
export function selectLatestCorrection(
  state: RootState,
  plotId: string,
  recommendationId: string,
): RecommendationMessage | undefined {
  const correction = selectRecommendationMessages(state, plotId).find(
    ({ recommendation, localStatus }) =>
      recommendation.replacedRecommendationId === recommendationId && localStatus !== 'failed',
  );
  return (
    correction &&
    (selectLatestCorrection(state, plotId, correction.recommendation.id) ?? correction)
  );
}

/** Every item that is on the crop: withdrawn ones, and those whose completion failed to send, too. */
export const selectAppliedItems = createSelector(
  [selectTreatments, selectUnsentMessages],
  (treatments, unsentMessages) => {
    const unsentDates = new Map(
      unsentMessages.flatMap(({ event }) =>
        event?.type === 'treatmentCompleted'
          ? [[event.treatmentId, event.completedAt] as const]
          : [],
      ),
    );
    return treatments.flatMap(({ item }) => {
      const completedAt = item.completedAt ?? unsentDates.get(item.id);
      return completedAt ? { ...applyCorrectedIntervals(item, treatments), completedAt } : [];
    });
  },
);

/** `isOriginalApplied`, including the completions that have not reached the server. */
export function selectIsOriginalApplied(
  state: RootState,
  { plotId, replacedRecommendationId: originalId, isOriginalApplied }: Recommendation,
): boolean {
  if (isOriginalApplied || !originalId) return isOriginalApplied;
  const original = selectRecommendationMessage(state, plotId, originalId)?.recommendation;
  return (
    selectAppliedItems(state, plotId).some((item) => item.recommendationId === originalId) ||
    (!!original && selectIsOriginalApplied(state, original))
  );
}

/** Whether the user may write, correct and withdraw the plot's recommendations. */
export function selectCanAdvise(state: RootState, plotId: string): boolean {
  if (!selectIsAdvisor(state)) return false;
  const plot = selectPlot(state, plotId);
  return !!plot?.farmer && plot.syncStatus === 'synced';
}
