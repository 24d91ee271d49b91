import {
  ApiError,
  getCalendarDate,
  type ParsedRouteRequest,
  type TreatmentItem,
} from '@plotside/contract';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { appendNewMessage, findRepeatedMessage } from '../messages/idempotency';
import { reviseMessages } from '../messages/repository';
import { changePlot } from '../plots/changes';
import { lockActor } from '../plots/visibility';
import { getRecommendation, getTreatmentItem, markOriginalApplied } from './repository';

type CompletionRequest = ParsedRouteRequest<'completeTreatment'>['body'];

/** The time zone of an account whose device has not reported one. */
const DEFAULT_TIME_ZONE = 'UTC';
/** UTC+14, where each date begins first. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** The farmer's "today" or, while their time zone is unknown, the latest date on Earth. */
export function getLatestCompletionDate(now: Date, timeZone: string): string {
  return getCalendarDate(now, timeZone === DEFAULT_TIME_ZONE ? EARLIEST_TIME_ZONE : timeZone);
}

async function recordCompletion(
  transaction: Database,
  actor: Actor,
  item: TreatmentItem,
  { clientId, completedAt, completedNote = null }: CompletionRequest,
): Promise<TreatmentItem> {
  const { id, plotId, product, dose, unit } = item;
  if (item.completedAt) {
    throw new ApiError('alreadyCompleted', `Treatment ${id} was completed on ${item.completedAt}`);
  }
  const { timeZone } = await lockActor(transaction, actor);
  const latestDate = getLatestCompletionDate(new Date(), timeZone);
  if (completedAt > latestDate) {
    throw new ApiError('completionInFuture', `completedAt ${completedAt} is after ${latestDate}`);
  }
  const completion = { completedAt, completedNote };
  await transaction.updateTable('treatmentItems').set(completion).where('id', '=', id).execute();

  const recommendation = await getRecommendation(transaction, item.recommendationId);
  const correctionMessageIds = await markOriginalApplied(transaction, recommendation.id);
  await reviseMessages(transaction, plotId, [recommendation.messageId, ...correctionMessageIds]);
  await appendNewMessage(transaction, {
    plotId,
    senderId: actor.id,
    clientId,
    kind: 'treatmentUpdate',
    event: {
      type: 'treatmentCompleted',
      treatmentId: id,
      product,
      dose,
      unit,
      ...completion,
      isWithdrawn: recommendation.withdrawnAt !== null,
    },
  });
  return { ...item, ...completion, status: 'completed' };
}

/** The first completion wins. A withdrawn item is accepted: it may have been applied offline. */
export async function completeTreatment(
  context: ServerContext,
  actor: Actor,
  treatmentId: string,
  request: CompletionRequest,
): Promise<TreatmentItem> {
  const { plotId } = await getTreatmentItem(context.database, treatmentId);
  const { item, audience } = await changePlot(
    context,
    { actor, side: 'farmer', plotId },
    async (transaction, plot) => {
      const item = await getTreatmentItem(transaction, treatmentId);
      const repeated = await findRepeatedMessage(
        transaction,
        { senderId: actor.id, clientId: request.clientId },
        ({ event }) => event?.type === 'treatmentCompleted' && event.treatmentId === treatmentId,
      );
      if (repeated) return { item };
      return { item: await recordCompletion(transaction, actor, item, request), audience: plot };
    },
  );
  if (audience) context.realtime.publishEvent(audience, 'treatment:completed', item);
  return item;
}
