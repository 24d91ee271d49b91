import type { Plot, PlotList } from '@plotside/contract';
import type { Actor } from '../auth/sessions';
import type { Database } from '../database/connection';
import { listMessageRecords } from '../messages/repository';
import { serializeMessage } from '../messages/serializer';
import { getDatabaseEpoch, selectPlotSummaries } from './repository';
import { serializePlotDetails } from './serializer';
import { createNotFoundError, getSide } from './visibility';

async function loadPlots(database: Database, actor: Actor, plotId?: string): Promise<Plot[]> {
  const query = selectPlotSummaries(database, actor);
  const plots = await (plotId ? query.where('plots.id', '=', plotId) : query).execute();
  const messages = await listMessageRecords(
    database,
    plots.flatMap((plot) => plot.lastMessageId ?? []),
  );
  const lastMessages = new Map(messages.map((message) => [message.plotId, message]));
  return plots.map((plot) => {
    const lastMessage = lastMessages.get(plot.id);
    return {
      ...serializePlotDetails(plot),
      revision: plot.revision,
      lastMessage: lastMessage ? serializeMessage(lastMessage, getSide(actor)) : null,
      lastActivityAt: (lastMessage ?? plot).createdAt.toISOString(),
      unreadCount: plot.unreadCount,
      readSequence: plot.readSequence,
      counterpartReadSequence: plot.counterpartReadSequence,
    };
  });
}

export async function listPlots(database: Database, actor: Actor): Promise<PlotList> {
  const [plots, epoch] = await Promise.all([
    loadPlots(database, actor),
    getDatabaseEpoch(database),
  ]);
  return { plots, epoch };
}

export async function getPlot(database: Database, actor: Actor, plotId: string): Promise<Plot> {
  const [plot] = await loadPlots(database, actor, plotId);
  if (!plot) throw createNotFoundError();
  return plot;
}
