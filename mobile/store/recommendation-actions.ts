import {
  ApiError,
  completeTreatmentRequestSchema,
  postRecommendationRequestSchema,
  withdrawRecommendationRequestSchema,
  type CompleteTreatmentRequest,
  type Recommendation,
} from '@plotside/contract';
import type { Transaction } from '@/database/connection';
import { listRecommendationMessages } from '@/database/messages';
import type { RecommendationInput } from '@/database/outbox';
import { storeDraftChanges } from '@/sync/cache/drafts';
import { storeSettings } from '@/sync/cache/settings';
import type { SessionContext } from '@/sync/context';
import { writeWithStorageRecovery } from '@/sync/cache/storage-recovery';
import { createEntry, discardEntries, storeEntries } from '@/sync/outbox/entries';
import { replaceRecommendationForm, type RecommendationForm } from './drafts';
import { selectIsUndelivered, selectUnsentCompletion } from './recommendations';
import { createSessionThunk } from './thunk';
import { overlayEntries } from './views/recommendation-overlay';

interface NewRecommendation extends RecommendationInput {
  plotId: string;
  /** The `replacedRecommendationId` under which the form's draft is stored, if that differs. */
  formKey?: string;
}

type Completion = Omit<CompleteTreatmentRequest, 'clientId'> & {
  plotId: string;
  treatmentId: string;
};
type Withdrawal = { plotId: string; recommendationId: string; reason: string };

/** Finds a cached recommendation with the queued entries applied, so that a double tap is seen. */
async function getRecommendation(
  context: SessionContext,
  sql: Transaction,
  plotId: string,
  isMatch: (recommendation: Recommendation) => boolean,
): Promise<Recommendation> {
  const messages = await listRecommendationMessages(sql, plotId);
  const message = messages.find(({ recommendation }) => recommendation && isMatch(recommendation));
  const recommendation =
    message && overlayEntries(message, context.getState().outbox[plotId]).recommendation;
  if (!recommendation) throw new ApiError('notFound', `Plot ${plotId} has no such recommendation`);
  return recommendation;
}

/** Queues a recommendation, or a correction if `replacedRecommendationId` is set; clears its form draft. */
export const postRecommendation = createSessionThunk(
  'recommendations/post',
  ({ plotId, formKey, ...fields }: NewRecommendation, context) =>
    writeWithStorageRecovery(context, async (sql) => {
      const input = postRecommendationRequestSchema.omit({ clientId: true }).parse(fields);
      await storeEntries(context, sql, [
        createEntry(context, plotId, { type: 'postRecommendation', input }),
      ]);

      const state = context.getState();
      const replacedRecommendationId = formKey ?? input.replacedRecommendationId;
      await storeDraftChanges(
        context,
        sql,
        plotId,
        replaceRecommendationForm(state, { plotId, replacedRecommendationId, form: null }),
      );
      const products = [
        ...new Set([...input.items.map(({ product }) => product), ...state.settings.products]),
      ];
      await storeSettings(context, sql, { products });
    }),
);

/**
 * Replaces an unsent recommendation with its form draft, in one transaction. Resolves to `false`,
 * and changes nothing, if a delivery has started: the farmer could get both versions as valid plans.
 */
export const moveRecommendationToDraft = createSessionThunk(
  'recommendations/moveToDraft',
  ({ messageId, ...draft }: RecommendationForm & { messageId: string }, context) =>
    context.database.write(async (sql) => {
      const state = context.getState();
      if (!selectIsUndelivered(state, draft.plotId, messageId)) return false;
      const changes = replaceRecommendationForm(state, draft);
      await storeDraftChanges(context, sql, draft.plotId, changes);
      await discardEntries(context, sql, [messageId]);
      return true;
    }),
);

/** Queues the withdrawal of a sent recommendation. It does nothing if that is already withdrawn. */
export const withdrawRecommendation = createSessionThunk(
  'recommendations/withdraw',
  ({ plotId, recommendationId, reason }: Withdrawal, context) =>
    writeWithStorageRecovery(context, async (sql) => {
      const recommendation = await getRecommendation(
        context,
        sql,
        plotId,
        ({ id }) => id === recommendationId,
      );
      if (recommendation.withdrawnAt) return;
      const entry = createEntry(context, plotId, {
        type: 'withdrawRecommendation',
        event: {
          type: 'recommendationWithdrawn',
          recommendationId,
          recommendationMessageId: recommendation.messageId,
          products: recommendation.items.map(({ product }) => product),
          reason: withdrawRecommendationRequestSchema.shape.reason.parse(reason),
          isCorrection: false,
        },
      });
      await storeEntries(context, sql, [entry]);
    }),
);

/** Queues a completion, in place of a failed one. It does nothing if the item is already completed. */
export const completeTreatment = createSessionThunk(
  'recommendations/completeTreatment',
  ({ plotId, treatmentId, ...fields }: Completion, context) =>
    writeWithStorageRecovery(context, async (sql) => {
      const { completedAt, completedNote = null } = completeTreatmentRequestSchema
        .omit({ clientId: true })
        .parse(fields);
      const { items, withdrawnAt } = await getRecommendation(
        context,
        sql,
        plotId,
        (recommendation) => recommendation.items.some(({ id }) => id === treatmentId),
      );
      const item = items.find(({ id }) => id === treatmentId);
      if (item?.status !== 'planned') return;
      const failedCompletion = selectUnsentCompletion(context.getState(), plotId, treatmentId);
      if (failedCompletion) await discardEntries(context, sql, [failedCompletion.id]);

      const { product, dose, unit } = item;
      const entry = createEntry(context, plotId, {
        type: 'completeTreatment',
        event: {
          type: 'treatmentCompleted',
          treatmentId,
          product,
          dose,
          unit,
          completedAt,
          completedNote,
          isWithdrawn: withdrawnAt !== null,
        },
      });
      await storeEntries(context, sql, [entry]);
    }),
);
