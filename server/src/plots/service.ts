import { randomUUID } from 'node:crypto';
import {
  ApiError,
  findCropId,
  limits,
  type ParsedRouteRequest,
  type Plot,
} from '@plotside/contract';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { appendMessage } from '../messages/append';
import { changePlot } from './changes';
import { advanceReadCursor, selectPlots } from './repository';
import { getPlot } from './summaries';
import {
  canViewPlot,
  createNotFoundError,
  lockActor,
  lockVisiblePlot,
  requireSide,
  selectVisiblePlot,
} from './visibility';

type NewPlot = ParsedRouteRequest<'createPlot'>['body'];

/** Does nothing when a plot with that id exists already. */
async function insertPlot(transaction: Database, actor: Actor, fields: NewPlot): Promise<void> {
  const { language } = await lockActor(transaction, actor);
  // This lock orders the insert against a reassignment and against the farmer's other inserts.
  const { advisorId } = await transaction
    .selectFrom('assignments')
    .select('advisorId')
    .where('farmerId', '=', actor.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const inserted = await transaction
    .insertInto('plots')
    .values({ ...fields, farmerId: actor.id, advisorId, cropId: findCropId(fields.crop, language) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return;
  const { plotCount } = await transaction
    .selectFrom('plots')
    .select(({ fn }) => fn.countAll<number>().as('plotCount'))
    .where('farmerId', '=', actor.id)
    .executeTakeFirstOrThrow();
  if (plotCount > limits.plotsPerFarmer) {
    throw new ApiError('plotLimitReached', `A farmer has at most ${limits.plotsPerFarmer} plots`);
  }
}

export async function createPlot(
  { database, realtime }: ServerContext,
  actor: Actor,
  { id = randomUUID(), ...fields }: NewPlot,
): Promise<Plot> {
  requireSide(actor, 'farmer');
  await database
    .transaction()
    .execute((transaction) => insertPlot(transaction, actor, { id, ...fields }));
  const plot = await selectPlots(database)
    .where('plots.id', '=', id)
    .where(canViewPlot(actor))
    .executeTakeFirstOrThrow(createNotFoundError);
  realtime.publishPlot(plot);
  return getPlot(database, actor, id);
}

export function updatePlot(
  context: ServerContext,
  actor: Actor,
  plotId: string,
  fields: ParsedRouteRequest<'updatePlot'>['body'],
): Promise<Plot> {
  return changePlot(context, { actor, side: 'farmer', plotId }, async (transaction, plot) => {
    const { crop = plot.crop } = fields;
    const cropId =
      crop === plot.crop
        ? plot.cropId
        : findCropId(crop, (await lockActor(transaction, actor)).language);
    await transaction
      .updateTable('plots')
      .set({ ...fields, cropId, version: plot.version + 1 })
      .where('id', '=', plotId)
      .execute();
    return getPlot(transaction, actor, plotId);
  });
}

export async function deletePlot(
  { database, realtime }: ServerContext,
  actor: Actor,
  plotId: string,
): Promise<void> {
  const deletedPlot = await database.transaction().execute(async (transaction) => {
    const plot = await lockVisiblePlot(transaction, actor, plotId);
    requireSide(actor, 'farmer');
    if (plot.lastSequence > 0) {
      throw new ApiError('plotHasMessages', 'A plot with messages can only be archived');
    }
    await transaction.deleteFrom('plots').where('id', '=', plotId).execute();
    return plot;
  });
  realtime.publishEvent(deletedPlot, 'plot:removed', { plotId });
}

/** Closing a closed plot changes nothing, so a retry is safe. */
export function closePlot(
  context: ServerContext,
  actor: Actor,
  plotId: string,
  lastSeenSequence = Infinity,
): Promise<Plot> {
  return changePlot(context, { actor, side: 'advisor', plotId }, async (transaction, plot) => {
    if (plot.closedAt) return getPlot(transaction, actor, plotId);
    if (plot.lastReportSequence > lastSeenSequence) {
      throw new ApiError(
        'unseenReport',
        `The report at sequence ${plot.lastReportSequence} is after lastSeenSequence ${lastSeenSequence}`,
      );
    }
    const event = { type: 'plotClosed' } as const;
    await appendMessage(transaction, { plotId, senderId: actor.id, kind: 'system', event });
    return getPlot(transaction, actor, plotId);
  });
}

export function reopenPlot(context: ServerContext, actor: Actor, plotId: string): Promise<Plot> {
  return changePlot(context, { actor, side: 'advisor', plotId }, async (transaction, plot) => {
    if (plot.closedAt) {
      const event = { type: 'plotReopened' } as const;
      await appendMessage(transaction, { plotId, senderId: actor.id, kind: 'system', event });
    }
    return getPlot(transaction, actor, plotId);
  });
}

export async function markPlotRead(
  { database, realtime }: ServerContext,
  actor: Actor,
  plotId: string,
  sequence: number,
): Promise<void> {
  const plot = await selectVisiblePlot(database, actor, plotId).executeTakeFirstOrThrow(
    createNotFoundError,
  );
  // A cursor beyond the feed's end would mark future messages as read.
  const cursor = { plotId, userId: actor.id, sequence: Math.min(sequence, plot.lastSequence) };
  if (cursor.sequence > 0 && (await advanceReadCursor(database, cursor))) {
    realtime.publishEvent(plot, 'plot:read', cursor);
  }
}
