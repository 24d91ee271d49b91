import {
  errorResponseSchema,
  type ClientToServerEvents,
  type ErrorResponse,
  type Message,
  type MessageAck,
  type SendMessageRequest,
  type ServerToClientEvents,
} from '@plotside/contract';
import { io, type Socket } from 'socket.io-client';
import { createApiError, LocalError } from './api-errors';

export type ChatSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/**
 * Creates a disconnected socket. The caller reconnects it, because Socket.IO does not after a
 * handshake error or a disconnect by the server.
 */
export function createChatSocket(url: string, token: string, connectTimeoutMs: number): ChatSocket {
  return io(url, {
    auth: { token },
    transports: ['websocket'],
    timeout: connectTimeoutMs,
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
}

export function isTokenRefusal(connectError: Error & { data?: unknown }): boolean {
  return errorResponseSchema.safeParse(connectError.data).data?.error.code === 'unauthorized';
}

/** Resolves to the stored message. */
export async function emitMessage(
  socket: ChatSocket,
  request: SendMessageRequest,
  ackTimeoutMs: number,
): Promise<Message> {
  // A disconnected socket would buffer the event and send it outside the outbox's order.
  if (!socket.connected) throw new LocalError('offline', 'The socket is disconnected');
  const response = (await socket
    .timeout(ackTimeoutMs)
    .emitWithAck('message:send', request)
    .catch(() => {
      throw new LocalError(
        socket.connected ? 'timeout' : 'offline',
        `No ack for clientId ${request.clientId}`,
      );
    })) as MessageAck | ErrorResponse;
  if ('error' in response) throw createApiError(response);
  return response.message;
}
