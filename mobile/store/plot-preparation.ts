import { listRecommendationMessages } from '@/database/messages';
import { updateCachedPlot } from '@/sync/cache/plots';
import type { SessionContext } from '@/sync/context';
import { recommendationsLoaded } from './slices/lookups';

/** Readies a plot that a screen shows: loads its recommendations and starts its backfill, once. */
export async function preparePlot(context: SessionContext, plotId: string): Promise<void> {
  const { database, dispatch, getState, reportError } = context;
  await database.read(async (sql) => {
    if (plotId in getState().lookups.recommendations) return;
    dispatch(
      recommendationsLoaded({ plotId, messages: await listRecommendationMessages(sql, plotId) }),
    );
  });
  if (getState().plots[plotId]?.wasOpened !== false) return;
  // A full device can still show what is cached.
  await database
    .write((sql) =>
      updateCachedPlot(context, sql, plotId, (plot) => ({ ...plot, wasOpened: true })),
    )
    .catch(reportError);
}
