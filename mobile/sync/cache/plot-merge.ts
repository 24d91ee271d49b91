import type { Message, Plot, PlotDetails } from '@plotside/contract';
import type { CachedPlot } from '@/database/plots';

export function getLastSequence(plot: Pick<Plot, 'lastMessage'>): number {
  return plot.lastMessage?.sequence ?? 0;
}

/** Sorts the most recently active plot first. Instants in UTC sort as text. */
export function compareByActivity(first: Plot, second: Plot): number {
  return (
    Number(first.lastActivityAt < second.lastActivityAt) -
    Number(first.lastActivityAt > second.lastActivityAt)
  );
}

/** The state of a new plot, whose feed is empty. */
export function createCachedPlot(details: PlotDetails): CachedPlot {
  return {
    ...details,
    revision: 0,
    lastMessage: null,
    lastActivityAt: details.createdAt,
    unreadCount: 0,
    readSequence: 0,
    counterpartReadSequence: 0,
    syncedRevision: 0,
    backfillSequence: 1,
    serverReadSequence: 0,
    unreadSnapshot: { count: 0, lastSequence: 0 },
  };
}

/** Records that `message` exists. It moves no cursor. */
export function mergeMessage(plot: CachedPlot, message: Message): CachedPlot {
  const last = plot.lastMessage;
  const isLatest =
    !last || (message.sequence - last.sequence || message.revision - last.revision) > 0;
  return {
    ...plot,
    revision: Math.max(plot.revision, message.revision),
    ...(isLatest && { lastMessage: message, lastActivityAt: message.createdAt }),
  };
}

/** Records that the server has the user's read cursor at `sequence`. */
export function mergeReadSequence(plot: CachedPlot, sequence: number): CachedPlot {
  return {
    ...plot,
    readSequence: Math.max(plot.readSequence, sequence),
    serverReadSequence: Math.max(plot.serverReadSequence, sequence),
  };
}

export function mergeCounterpartReadSequence(plot: CachedPlot, sequence: number): CachedPlot {
  return { ...plot, counterpartReadSequence: Math.max(plot.counterpartReadSequence, sequence) };
}

function mergeDetails(cached: CachedPlot | undefined, details: PlotDetails): CachedPlot {
  if (!cached) return createCachedPlot(details);
  return details.version >= cached.version ? { ...cached, ...details } : cached;
}

/** Merges what the server reports. Nothing moves backward, whatever the order of arrival. */
export function mergePlot(
  cached: CachedPlot | undefined,
  incoming: Plot | PlotDetails,
): CachedPlot {
  if (!('revision' in incoming)) return mergeDetails(cached, incoming);
  const {
    revision,
    lastMessage,
    lastActivityAt,
    unreadCount,
    readSequence,
    counterpartReadSequence,
    ...details
  } = incoming;
  let plot = mergeDetails(cached, details);
  plot = mergeReadSequence(plot, readSequence);
  plot = mergeCounterpartReadSequence(plot, counterpartReadSequence);
  if (lastMessage) plot = mergeMessage(plot, lastMessage);
  const needsFirstPage = !cached && revision > 0;
  return {
    ...plot,
    revision: Math.max(plot.revision, revision),
    unreadSnapshot: { count: unreadCount, lastSequence: getLastSequence(incoming) },
    ...(needsFirstPage && { syncedRevision: null, backfillSequence: null }),
  };
}
