import type { CachedPlot } from '@/database/plots';
import { getErrorCode } from '@/services/api-errors';
import { compareByActivity } from '../cache/plot-merge';
import { removePlots } from '../cache/plot-removal';
import type { SessionContext } from '../context';
import { RetryingJob } from './retrying-job';

export interface PlotTask {
  concurrency: number;
  isDue: (plot: CachedPlot) => boolean;
  /** Does one step of the work. It is repeated while `isDue` holds. */
  processPlot: (plot: CachedPlot) => Promise<void>;
}

/** Open feeds come first, then plots that wait for a reply, unread ones and recently active ones. */
function listDuePlots({ getState }: SessionContext, isDue: PlotTask['isDue']): CachedPlot[] {
  const { plots, feeds, connection } = getState();
  if (!connection.isReconciled) return [];
  const getPriority = (plot: CachedPlot) =>
    (plot.id in feeds ? 4 : 0) + (plot.awaitingReplySince ? 2 : 0) + (plot.unreadCount > 0 ? 1 : 0);
  return Object.values(plots)
    .filter(isDue)
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) || compareByActivity(first, second),
    );
}

/** Creates a job that processes every due plot. A plot that fails does not hold up the others. */
export function createPlotJob(context: SessionContext, task: PlotTask): RetryingJob {
  const processPlot = (plot: CachedPlot) =>
    task.processPlot(plot).catch((error: unknown) => {
      if (getErrorCode(error) !== 'notFound') throw error;
      return context.database.write((sql) => removePlots(context, sql, [plot.id]));
    });

  return new RetryingJob(context, async () => {
    const errorsByPlot = new Map<string, unknown>();
    for (;;) {
      const duePlots = listDuePlots(
        context,
        (plot) => !errorsByPlot.has(plot.id) && task.isDue(plot),
      );
      if (duePlots.length === 0) break;
      await Promise.all(
        duePlots
          .slice(0, task.concurrency)
          .map((plot) => processPlot(plot).catch((error) => errorsByPlot.set(plot.id, error))),
      );
    }
    if (errorsByPlot.size > 0) throw [...errorsByPlot.values()][0];
  });
}
