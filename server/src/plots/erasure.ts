import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { PlotRow } from '../database/tables/plots';
import { deleteMedia } from '../media/jobs';
import { reviseMessages } from '../messages/repository';
import { collectPlotChange, publishPlotChange, type PlotChange } from './changes';
import { selectFarmerPlotsForUpdate } from './repository';

export interface Erasure {
  changes: PlotChange[];
  deletedPlots: PlotRow[];
}

/** Leaves a closed, read-only plot with the advisors' messages and the farmer's tombstones. */
async function eraseFarmerFromPlot(transaction: Database, plot: PlotRow): Promise<void> {
  await transaction
    .updateTable('plots')
    .set({
      name: '',
      crop: plot.cropId ?? '',
      variety: null,
      lat: null,
      lng: null,
      closedAt: plot.closedAt ?? new Date(),
      awaitingReplySince: null,
      correctionSequence: 0,
      isReadOnly: true,
      version: plot.version + 1,
    })
    .where('id', '=', plot.id)
    .execute();
  const tombstones = await transaction
    .updateTable('messages')
    .set({
      isRedacted: true,
      text: null,
      durationSec: null,
      waveform: null,
      event: null,
      aiHint: null,
      aiCandidates: null,
      replyToMessageId: null,
      replyToTreatmentId: null,
      composedAt: null,
    })
    .where('plotId', '=', plot.id)
    .where('senderId', '=', plot.farmerId)
    .returning('id')
    .execute();
  const cardsWithNotes = await transaction
    .updateTable('treatmentItems')
    .from('recommendations')
    .set({ completedNote: null })
    .whereRef('recommendations.id', '=', 'recommendationId')
    .where('treatmentItems.plotId', '=', plot.id)
    .where('completedNote', 'is not', null)
    .returning('messageId as id')
    .execute();
  const messageIds = [...tombstones, ...cardsWithNotes].map(({ id }) => id);
  await reviseMessages(transaction, plot.id, messageIds);
}

/** Keeps the advisor's text, captions included. Every message is revised, since it shows their name. */
async function eraseAdvisorFromPlot(
  transaction: Database,
  plot: PlotRow,
  advisorId: string,
): Promise<void> {
  const hasMedia = sql<boolean>`kind in ('photo', 'voice')`;
  const messages = await transaction
    .updateTable('messages')
    .set({
      kind: sql`case when ${hasMedia} and text is not null then 'text' else kind end`,
      isRedacted: sql`${hasMedia} and text is null`,
      durationSec: null,
      waveform: null,
    })
    .where('plotId', '=', plot.id)
    .where('senderId', '=', advisorId)
    .returning('id')
    .execute();
  const messageIds = messages.map(({ id }) => id);
  await reviseMessages(transaction, plot.id, messageIds);
}

function selectAuthoredPlotsForUpdate(transaction: Database, senderId: string) {
  const plotIds = transaction
    .selectFrom('messages')
    .select('plotId')
    .where('senderId', '=', senderId);
  return transaction.selectFrom('plots').where('id', 'in', plotIds).orderBy('id').forNoKeyUpdate();
}

/**
 * Erases a user's plots, messages and media. Call it in the transaction that has marked the account
 * as deleted, and pass the result to `publishErasure` after the commit.
 */
export async function eraseUserContent(transaction: Database, userId: string): Promise<Erasure> {
  // This lock waits for the user's running writes and blocks later ones.
  const { role } = await transaction
    .selectFrom('users')
    .select('role')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const selectPlots = role === 'farmer' ? selectFarmerPlotsForUpdate : selectAuthoredPlotsForUpdate;
  const plots = await selectPlots(transaction, userId).selectAll().execute();
  await deleteMedia(transaction, sql`uploader_id = ${userId}`);

  const erasure: Erasure = { changes: [], deletedPlots: [] };
  for (const plot of plots) {
    if (plot.lastSequence === 0) {
      await transaction.deleteFrom('plots').where('id', '=', plot.id).execute();
      erasure.deletedPlots.push(plot);
      continue;
    }
    if (role === 'farmer') await eraseFarmerFromPlot(transaction, plot);
    else await eraseAdvisorFromPlot(transaction, plot, userId);
    erasure.changes.push(await collectPlotChange(transaction, plot));
  }
  return erasure;
}

export function publishErasure(context: ServerContext, { changes, deletedPlots }: Erasure): void {
  for (const change of changes) publishPlotChange(context, change);
  for (const plot of deletedPlots) {
    context.realtime.publishEvent(plot, 'plot:removed', { plotId: plot.id });
  }
}
