import { getPlotListDigest } from '@plotside/contract';
import { applyEntityTag } from '../http/conditional-response';
import type { RouteHandlers } from '../http/route-handlers';
import { closePlot, createPlot, deletePlot, markPlotRead, reopenPlot, updatePlot } from './service';
import { listPlots } from './summaries';

export const plotHandlers = {
  async listPlots({ database }, { actor, reply }) {
    const list = await listPlots(database, actor);
    return applyEntityTag(reply, list, getPlotListDigest(list));
  },
  createPlot: (context, { actor, body }) => createPlot(context, actor, body),
  updatePlot: (context, { actor, params, body }) => updatePlot(context, actor, params.id, body),
  deletePlot: (context, { actor, params }) => deletePlot(context, actor, params.id),
  closePlot: (context, { actor, params, body }) =>
    closePlot(context, actor, params.id, body?.lastSeenSequence),
  reopenPlot: (context, { actor, params }) => reopenPlot(context, actor, params.id),
  markPlotRead: (context, { actor, params, body }) =>
    markPlotRead(context, actor, params.id, body.sequence),
} satisfies Partial<RouteHandlers>;
