import {
  ApiError,
  normalizeSearchText,
  type Message,
  type WithdrawRecommendationRequest,
} from '@plotside/contract';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { RecommendationRow } from '../database/tables/plots';
import { appendNewMessage, findRepeatedMessage } from '../messages/idempotency';
import { getMessageRecord, reviseMessages } from '../messages/repository';
import { serializeMessage } from '../messages/serializer';
import { changePlot } from '../plots/changes';
import { createNotFoundError, requireSide } from '../plots/visibility';
import {
  getRecommendation,
  insertRecommendation,
  listRecentProducts,
  listTreatmentItems,
  type RecommendationRequest,
} from './repository';

interface Withdrawal {
  senderId: string;
  clientId?: string;
  reason: string | null;
  isCorrection: boolean;
}

/**
 * Withdraws `recommendation` and posts the system message. Returns whether the farmer has applied
 * it or a recommendation that it corrects.
 */
async function recordWithdrawal(
  transaction: Database,
  recommendation: RecommendationRow,
  { senderId, clientId, reason, isCorrection }: Withdrawal,
): Promise<boolean> {
  const { id, plotId, messageId } = recommendation;
  if (recommendation.withdrawnAt) {
    throw new ApiError('alreadyWithdrawn', `Recommendation ${id} is already withdrawn`);
  }
  const items = await listTreatmentItems(transaction, id);
  await reviseMessages(transaction, plotId, [messageId]);
  const { createdAt } = await appendNewMessage(transaction, {
    plotId,
    senderId,
    clientId,
    kind: 'system',
    event: {
      type: 'recommendationWithdrawn',
      recommendationId: id,
      recommendationMessageId: messageId,
      products: items.map(({ product }) => product),
      reason,
      isCorrection,
    },
  });
  await transaction
    .updateTable('recommendations')
    .set({ withdrawnAt: createdAt, withdrawalReason: reason })
    .where('id', '=', id)
    .execute();
  return recommendation.isOriginalApplied || items.some(({ completedAt }) => completedAt);
}

export function postRecommendation(
  context: ServerContext,
  actor: Actor,
  plotId: string,
  { clientId, items, withdrawalReason = null, ...fields }: RecommendationRequest,
): Promise<Message> {
  const senderId = actor.id;
  const replacedId = fields.replacedRecommendationId ?? null;
  return changePlot(context, { actor, side: 'advisor', plotId }, async (transaction) => {
    const repeated = await findRepeatedMessage(
      transaction,
      { senderId, clientId },
      ({ recommendation }) =>
        recommendation?.plotId === plotId && recommendation.replacedRecommendationId === replacedId,
    );
    if (repeated) return serializeMessage(repeated, 'advisor');

    const isCorrection = replacedId !== null;
    let isOriginalApplied = false;
    if (isCorrection) {
      const original = await getRecommendation(transaction, replacedId);
      if (original.plotId !== plotId) throw createNotFoundError();
      const withdrawal = { senderId, reason: withdrawalReason, isCorrection };
      isOriginalApplied = await recordWithdrawal(transaction, original, withdrawal);
    }
    const { id: messageId, createdAt } = await appendNewMessage(transaction, {
      plotId,
      senderId,
      clientId,
      kind: 'recommendation',
      isCorrection,
    });
    await insertRecommendation(
      transaction,
      { ...fields, plotId, messageId, authorId: senderId, isOriginalApplied, createdAt },
      items,
    );
    return serializeMessage(await getMessageRecord(transaction, messageId), 'advisor');
  });
}

/** Returns the recommendation's own message. */
export async function withdrawRecommendation(
  context: ServerContext,
  actor: Actor,
  recommendationId: string,
  { clientId, reason }: WithdrawRecommendationRequest,
): Promise<Message> {
  const { plotId, messageId } = await getRecommendation(context.database, recommendationId);
  const withdrawal = { senderId: actor.id, clientId, reason, isCorrection: false };
  return changePlot(context, { actor, side: 'advisor', plotId }, async (transaction) => {
    const repeated = await findRepeatedMessage(
      transaction,
      withdrawal,
      ({ event }) =>
        event?.type === 'recommendationWithdrawn' && event.recommendationId === recommendationId,
    );
    if (!repeated) {
      const recommendation = await getRecommendation(transaction, recommendationId);
      await recordWithdrawal(transaction, recommendation, withdrawal);
    }
    return serializeMessage(await getMessageRecord(transaction, messageId), 'advisor');
  });
}

/** Lists each product once, in its latest spelling. */
export async function listProducts(database: Database, actor: Actor): Promise<string[]> {
  requireSide(actor, 'advisor');
  const products = new Map<string, string>();
  for (const product of new Set(await listRecentProducts(database, actor.id))) {
    const searchText = normalizeSearchText(product);
    if (!products.has(searchText)) products.set(searchText, product);
  }
  return [...products.values()];
}
