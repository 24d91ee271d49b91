import { listRecommendationMessages } from '@/database/messages';
import type { SessionContext } from '@/sync/context';
import { recommendationsLoaded } from './slices/lookups';

/** Readies a plot that a screen shows: loads its recommendations, which also starts its backfill. */
export function preparePlot(
  { database, dispatch, getState }: SessionContext,
  plotId: string,
): Promise<void> {
  return database.read(async (sql) => {
    if (plotId in getState().lookups.recommendations) return;
    const messages = await listRecommendationMessages(sql, plotId);
    dispatch(recommendationsLoaded({ plotId, messages }));
  });
}
