import type { Plot, PlotDetails } from '@plotside/contract';
import type { Transaction } from '@/database/connection';
import { countMessagesBySender } from '@/database/messages';
import { plotsTable, type CachedPlot } from '@/database/plots';
import { plotsStored } from '@/store/slices/plots';
import type { SessionContext } from '../context';
import { getLastSequence, mergePlot } from './plot-merge';

/**
 * Sequences have no gaps, so the messages after a cursor are counted without being cached, less
 * the user's own. Own messages that are not cached make that too high; the server's last count
 * covers them, but not the reads that it has yet to receive. Both are upper bounds.
 */
async function countUnread({ userId }: SessionContext, sql: Transaction, plot: CachedPlot) {
  const countIncomingAfter = async (sequence: number) => {
    const messageCount = Math.max(0, getLastSequence(plot) - sequence);
    return (
      messageCount && messageCount - (await countMessagesBySender(sql, plot.id, userId, sequence))
    );
  };
  const { count, lastSequence } = plot.unreadSnapshot;
  const serverBound = count + (await countIncomingAfter(lastSequence));
  return serverBound && Math.min(serverBound, await countIncomingAfter(plot.readSequence));
}

async function writePlots(context: SessionContext, sql: Transaction, plots: CachedPlot[]) {
  if (plots.length === 0) return;
  const countedPlots: CachedPlot[] = [];
  for (const plot of plots) {
    countedPlots.push({ ...plot, unreadCount: await countUnread(context, sql, plot) });
  }
  await plotsTable.upsertRows(sql, countedPlots);
  sql.afterCommit(() => context.dispatch(plotsStored(countedPlots)));
}

function hasChanged(cached: CachedPlot | undefined, plot: CachedPlot): boolean {
  return JSON.stringify(cached) !== JSON.stringify(plot);
}

/** The write path of every plot that the server reports, in a list, a response or an event. */
export async function storePlots(
  context: SessionContext,
  sql: Transaction,
  incomingPlots: readonly (Plot | PlotDetails)[],
): Promise<void> {
  const cachedPlots = await plotsTable.listByIds(
    sql,
    incomingPlots.map(({ id }) => id),
  );
  const cachedById = new Map(cachedPlots.map((plot) => [plot.id, plot]));
  const changedPlots = incomingPlots
    .map((incoming) => mergePlot(cachedById.get(incoming.id), incoming))
    .filter((plot) => hasChanged(cachedById.get(plot.id), plot));
  await writePlots(context, sql, changedPlots);
}

/** Applies `update` to a plot if it is cached. */
export async function updateCachedPlot(
  context: SessionContext,
  sql: Transaction,
  plotId: string,
  update: (plot: CachedPlot) => CachedPlot | Promise<CachedPlot>,
): Promise<void> {
  const cached = await plotsTable.findById(sql, plotId);
  if (!cached) return;
  const plot = await update(cached);
  if (hasChanged(cached, plot)) await writePlots(context, sql, [plot]);
}
