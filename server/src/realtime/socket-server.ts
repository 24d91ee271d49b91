import type { Duplex } from 'node:stream';
import type { ClientToServerEvents, ServerToClientEvents } from '@plotside/contract';
import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Actor } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { attachClusterAdapter } from './cluster-adapter';

/** A client may send any arguments, whatever the contract's types say. */
type UnvalidatedEvents = Record<keyof ClientToServerEvents, (...values: unknown[]) => void>;

interface SocketData {
  actor: Actor;
}

export type SocketServer = Server<
  UnvalidatedEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type ClientSocket = Socket<
  UnvalidatedEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

/** Far above the largest valid message, so that an overlong text gets an error ack. */
export const MAXIMUM_PACKET_BYTES = 256 * 1024;

function closeSocketsOnShutdown(http: FastifyInstance, io: SocketServer): void {
  const connections = new Set<Duplex>();
  function removeConnection(this: Duplex) {
    connections.delete(this);
  }
  http.server.on('upgrade', (_request, connection) => {
    connections.add(connection.on('close', removeConnection));
  });
  http.addHook('preClose', (done) => {
    // Clients reconnect after a closed transport, but not after a Socket.IO disconnect packet.
    io.engine.close();
    // ws would wait 30 s for the close frame of a phone that has lost its signal.
    for (const connection of connections) connection.destroy();
    done();
  });
}

/** Attaches Socket.IO to `http`, and closes it with `http`. */
export async function createSocketServer(
  http: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<SocketServer> {
  const io: SocketServer = new Server(http.server, {
    serveClient: false,
    maxHttpBufferSize: MAXIMUM_PACKET_BYTES,
    cors: { origin: dependencies.settings.allowedOrigins },
  });
  closeSocketsOnShutdown(http, io);
  if (dependencies.settings.isClusterMode) {
    http.addHook('onClose', await attachClusterAdapter(io, dependencies));
  }
  return io;
}
