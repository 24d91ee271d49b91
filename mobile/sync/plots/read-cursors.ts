import { findLastContiguousSequence } from '@/database/messages';
import { mergeReadSequence } from '../cache/plot-merge';
import { updateCachedPlot } from '../cache/plots';
import type { SessionContext } from '../context';
import type { PlotTask } from '../scheduling/plot-job';

/** Moves the local read cursor up to `sequence`, but not past a message that is still missing. */
export function advanceReadCursor(context: SessionContext, plotId: string, sequence: number) {
  return context.database.write((sql) =>
    updateCachedPlot(context, sql, plotId, async (plot) => {
      if (plot.backfillSequence === null || sequence <= plot.readSequence) return plot;
      const afterSequence = Math.max(plot.readSequence, plot.backfillSequence - 1);
      const lastSequence = await findLastContiguousSequence(sql, plotId, afterSequence);
      return { ...plot, readSequence: Math.min(sequence, lastSequence) };
    }),
  );
}

/** Sends the read cursors that are ahead of the server's. */
export function createReadCursorTask(context: SessionContext): PlotTask {
  return {
    concurrency: 4,
    isDue: ({ readSequence, serverReadSequence }) => readSequence > serverReadSequence,
    async processPlot({ id, readSequence: sequence }) {
      await context.api.callRoute('markPlotRead', { params: { id }, body: { sequence } });
      await context.database.write((sql) =>
        updateCachedPlot(context, sql, id, (plot) => mergeReadSequence(plot, sequence)),
      );
    },
  };
}
