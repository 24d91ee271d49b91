import { createHash } from 'node:crypto';
import type { RouteHandlers } from '../http/route-handlers';
import { closePlot, createPlot, deletePlot, markPlotRead, reopenPlot, updatePlot } from './service';
import { listPlots } from './summaries';

export const plotHandlers = {
  async listPlots({ database }, { actor, request, reply }) {
    const body = JSON.stringify(await listPlots(database, actor));
    const entityTag = `"${createHash('sha1').update(body).digest('base64url')}"`;
    // Weak, because the same list may be sent with different content encodings.
    reply.headers({ etag: `W/${entityTag}`, 'cache-control': 'private, no-store' });
    return request.headers['if-none-match']?.includes(entityTag)
      ? reply.code(304).send()
      : reply.type('application/json').send(body);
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
