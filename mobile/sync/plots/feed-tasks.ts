import { ApiError, limits } from '@plotside/contract';
import type { CachedPlot } from '@/database/plots';
import { saveMessages } from '../cache/messages';
import type { SessionContext } from '../context';
import type { PlotTask } from '../scheduling/plot-job';

export function isFeedStale({ syncedRevision, revision }: CachedPlot): boolean {
  return syncedRevision === null || syncedRevision < revision;
}

/** Fetches every change after the plot's cursor, or the newest page if it has none. */
export async function fetchFeedChanges(context: SessionContext, plotId: string): Promise<void> {
  for (;;) {
    const plot = context.getState().plots[plotId];
    if (!plot) return;
    const since = plot.syncedRevision;
    const query = since === null ? {} : { since, limit: limits.pageSize };
    const page = await context.api.callRoute('listMessages', { params: { id: plotId }, query });
    const isLastPage = since === null || !page.hasMore;
    if (isLastPage && page.revision < plot.revision) {
      // The server was restored. The next plot list resets the cache.
      throw new ApiError(
        'serviceUnavailable',
        `Plot ${plotId} is behind revision ${plot.revision}`,
      );
    }
    await saveMessages(context, plotId, {
      source: since === null ? 'newestPage' : 'sincePage',
      ...page,
    });
    // An obsolete page is not stored, so its changes are requested again from the current cursor.
    const syncedRevision = context.getState().plots[plotId]?.syncedRevision ?? -1;
    if (isLastPage && syncedRevision >= page.revision) return;
  }
}

export function createCatchUpTask(context: SessionContext): PlotTask {
  return {
    concurrency: 4,
    isDue: isFeedStale,
    processPlot: ({ id }) => fetchFeedChanges(context, id),
  };
}

/** Fetches older pages: of all of a farmer's plots, and of those that an advisor has opened. */
export function createBackfillTask(context: SessionContext): PlotTask {
  // Every screen of a plot loads its recommendations, which stay loaded until the app ends.
  const wasOpened = (plotId: string) => plotId in context.getState().lookups.recommendations;
  return {
    concurrency: 1,
    isDue: (plot) =>
      (plot.backfillSequence ?? 1) > 1 && (plot.farmerId === context.userId || wasOpened(plot.id)),
    async processPlot({ id, backfillSequence }) {
      const query = { before: backfillSequence ?? 1, limit: limits.pageSize };
      const page = await context.api.callRoute('listMessages', { params: { id }, query });
      await saveMessages(context, id, { source: 'beforePage', ...page });
    },
  };
}
