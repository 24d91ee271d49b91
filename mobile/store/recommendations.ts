import { errorStatuses, type Recommendation, type TreatmentItem } from '@plotside/contract';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectUnsentMessages, type FeedMessage } from './feed';
import { preparePlot } from './plot-preparation';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';
import { overlayEntries } from './views/recommendation-overlay';

export interface RecommendationMessage extends FeedMessage {
  recommendation: Recommendation;
}

export interface Treatment {
  item: TreatmentItem;
  recommendation: Recommendation;
  /** The recommendation's message, which has the season and the author's name. */
  message: RecommendationMessage;
}

function hasRecommendation(message: FeedMessage): message is RecommendationMessage {
  return message.recommendation !== null;
}

export const listTreatments = weakMapMemoize((message: RecommendationMessage): Treatment[] =>
  message.recommendation.items.map((item) => ({
    item,
    recommendation: message.recommendation,
    message,
  })),
);

/** Fills the selectors below for a plot, and keeps them current. `openFeed` does so too. */
export const loadRecommendations = createSessionThunk(
  'recommendations/load',
  (plotId: string, context) => preparePlot(context, plotId),
);

export const selectHasLoadedRecommendations = (state: RootState, plotId: string) =>
  plotId in state.lookups.recommendations;

/** Oldest first, unsent ones last, with queued completions, withdrawals and corrections applied. */
export const selectRecommendationMessages = createSelector(
  [
    (state: RootState, plotId: string) => state.lookups.recommendations[plotId],
    (state: RootState, plotId: string) => state.outbox[plotId],
    selectUnsentMessages,
  ],
  (messages, entries, unsentMessages) =>
    [
      ...(messages ?? []).map((message) => overlayEntries(message, entries)),
      ...unsentMessages,
    ].filter(hasRecommendation),
);

export const selectRecommendationMessage = (
  state: RootState,
  plotId: string,
  recommendationId: string,
) =>
  selectRecommendationMessages(state, plotId).find(
    ({ recommendation }) => recommendation.id === recommendationId,
  );

/** The items of `selectRecommendationMessages`, in the same order. */
export const selectTreatments = createSelector([selectRecommendationMessages], (messages) =>
  messages.flatMap((message) => listTreatments(message)),
);

export const selectTreatment = (state: RootState, plotId: string, treatmentId: string) =>
  selectTreatments(state, plotId).find(({ item }) => item.id === treatmentId);

/** The unsent or failed `treatmentUpdate` message of a treatment's completion. */
export const selectUnsentCompletion = (state: RootState, plotId: string, treatmentId: string) =>
  selectUnsentMessages(state, plotId).find(
    ({ event }) => event?.type === 'treatmentCompleted' && event.treatmentId === treatmentId,
  );

export function selectRecommendationEntry(state: RootState, plotId: string, messageId: string) {
  const entry = state.outbox[plotId]?.find(({ id }) => id === messageId);
  return entry?.type === 'postRecommendation' ? entry : undefined;
}

/** Whether the server certainly lacks a recommendation: no request was made, or it answered 4xx. */
export function selectIsUndelivered(state: RootState, plotId: string, messageId: string): boolean {
  const entry = selectRecommendationEntry(state, plotId, messageId);
  if (!entry) return false;
  const isRefused = Object.entries(errorStatuses).some(
    ([code, status]) => code === entry.failureCode && status < 500,
  );
  return isRefused || !entry.wasAttempted;
}
