import type { ServerEventName, ServerEventPayload } from '@plotside/contract';
import type { BroadcastOperator, DefaultEventsMap } from 'socket.io';
import type { Database } from '../database/connection';
import type { MessageRecord } from '../messages/repository';
import { serializeMessage } from '../messages/serializer';
import { selectPlots, type PlotRecord } from '../plots/repository';
import { serializePlotDetails } from '../plots/serializer';
import { getRecipientRoom, getSessionRoom } from './rooms';
import type { SocketServer } from './socket-server';

/** The recipients of a plot's events: the columns on which `can_view_plot` decides. */
export interface Audience {
  farmerId: string;
  advisorId: string | null;
}

type MessageEventName = 'message:new' | 'message:updated';

/** Never empty: Socket.IO would send an event without rooms to every socket. */
function listAudienceRooms({ farmerId, advisorId }: Audience): string[] {
  return (advisorId ? [farmerId, advisorId] : [farmerId]).map(getRecipientRoom);
}

/** Reaches the sockets of every server process. Call its methods after the commit. */
export class Realtime {
  constructor(
    private readonly io: SocketServer,
    private readonly database: Database,
  ) {}

  publishEvent<Name extends Exclude<ServerEventName, MessageEventName>>(
    audience: Audience,
    event: Name,
    payload: ServerEventPayload<Name>,
  ): void {
    // Socket.IO's types cannot relate a generic event name to its payload; this signature does.
    const sockets: BroadcastOperator<DefaultEventsMap, unknown> = this.io.to(
      listAudienceRooms(audience),
    );
    sockets.emit<string>(event, payload);
  }

  publishMessage(
    audience: Audience,
    event: MessageEventName,
    record: MessageRecord,
    excludedSocketId?: string,
  ): void {
    const sockets = this.io.except(excludedSocketId ?? []);
    if (record.aiCandidates && audience.advisorId) {
      const { farmerId, advisorId } = audience;
      sockets.to(getRecipientRoom(advisorId)).emit(event, serializeMessage(record, 'advisor'));
      sockets.to(getRecipientRoom(farmerId)).emit(event, serializeMessage(record, 'farmer'));
    } else {
      sockets.to(listAudienceRooms(audience)).emit(event, serializeMessage(record, 'farmer'));
    }
  }

  publishThumbnail(recipientId: string, thumbnail: ServerEventPayload<'media:thumbnail'>): void {
    this.io.to(getRecipientRoom(recipientId)).emit('media:thumbnail', thumbnail);
  }

  publishPlot(plot: PlotRecord, { isStatusChanged = false } = {}): void {
    const details = serializePlotDetails(plot);
    this.publishEvent(plot, 'plot:updated', details);
    if (isStatusChanged) {
      this.publishEvent(plot, 'plot:status', { plotId: plot.id, status: details.status });
    }
  }

  /** Publishes a farmer's plots after `incrementPlotVersions`. */
  publishFarmerPlots(farmerId: string): Promise<void> {
    return this.publishAdvisorChange(farmerId, null);
  }

  /** Moves a farmer's plots from the former advisor's devices to the current advisor's. */
  async publishAdvisorChange(farmerId: string, formerAdvisorId: string | null): Promise<void> {
    const plots = await selectPlots(this.database).where('farmerId', '=', farmerId).execute();
    for (const plot of plots) {
      if (formerAdvisorId && formerAdvisorId !== plot.advisorId) {
        this.io.to(getRecipientRoom(formerAdvisorId)).emit('plot:removed', { plotId: plot.id });
      }
      this.publishPlot(plot);
    }
  }

  disconnectSession(sessionId: string): void {
    this.disconnectRoom(getSessionRoom(sessionId));
  }

  disconnectUser(userId: string): void {
    this.disconnectRoom(getRecipientRoom(userId));
  }

  private disconnectRoom(room: string): void {
    this.io.in(room).disconnectSockets(true);
  }
}
