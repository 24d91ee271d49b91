import { listReports, listSeasons } from '@/database/messages';
import { isFeedStale } from '@/sync/plots/feed-tasks';
import { preparePlot } from './plot-preparation';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';
import { toSentMessage } from './views/feed-message';

interface HistoryQuery {
  plotId: string;
  /** `null` matches every season. */
  season: string | null;
  reportLimit: number;
}

/** Whether the plot's whole feed is cached. */
export function selectIsHistoryComplete(state: RootState, plotId: string): boolean {
  const plot = state.plots[plotId];
  return !plot || (plot.backfillSequence === 1 && !isFeedStale(plot));
}

/** Changes whenever the plot's cached messages do. */
export function selectHistoryVersion(state: RootState, plotId: string): string {
  const plot = state.plots[plotId];
  return [plot?.revision, plot?.syncedRevision, plot?.backfillSequence].join();
}

/** Reads the plot's seasons and one season's reports from the cache, both latest first. */
export const queryHistory = createSessionThunk(
  'history/query',
  async ({ plotId, season, reportLimit }: HistoryQuery, context) => {
    await preparePlot(context, plotId);
    return context.database.read(async (sql) => ({
      seasons: await listSeasons(sql, plotId),
      reports: (await listReports(sql, plotId, season, reportLimit)).map((report) =>
        toSentMessage(report),
      ),
    }));
  },
);
