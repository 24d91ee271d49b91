import {
  ApiError,
  sendMessageRequestSchema,
  type ErrorResponse,
  type MessageAck,
} from '@plotside/contract';
import { authenticateToken } from '../auth/sessions';
import type { ServerContext } from '../context';
import { toApiError } from '../http/errors';
import { sendMessage } from '../messages/service';
import { listActorRooms } from './rooms';
import type { ClientSocket, SocketServer } from './socket-server';

type Acknowledge = (response: MessageAck | ErrorResponse) => void;

/** Bounds the memory that one socket can occupy with unanswered sends. */
const MAXIMUM_PENDING_SENDS = 1000;

/** Bounds the memory of a client that does not read. It reconnects and fetches what it missed. */
export const MAXIMUM_BUFFERED_PACKETS = 5000;

function limitWriteBuffer({ conn: connection }: ClientSocket): void {
  let bufferedCount = 0;
  connection.on('flush', () => (bufferedCount = 0));
  connection.on('packetCreate', () => {
    bufferedCount += 1;
    if (bufferedCount > MAXIMUM_BUFFERED_PACKETS) connection.close(true);
  });
}

function handleSends(context: ServerContext, socket: ClientSocket): void {
  // A socket's messages are appended one at a time, so that they keep their order.
  let previousSend: Promise<unknown> | undefined;
  let pendingCount = 0;

  async function enqueueSend(payload: unknown): Promise<MessageAck> {
    if (pendingCount >= MAXIMUM_PENDING_SENDS) {
      throw new ApiError('rateLimited', `${MAXIMUM_PENDING_SENDS} sends await their ack`, 1);
    }
    const request = { ...sendMessageRequestSchema.parse(payload), senderId: socket.data.actor.id };
    const startSend = () => {
      // The session may be revoked, or the server stopping. A client repeats what has no ack.
      if (socket.disconnected) throw new ApiError('serviceUnavailable', 'The socket is closed');
      return sendMessage(context, request, socket.id);
    };
    const currentSend = previousSend?.then(startSend, startSend) ?? startSend();
    previousSend = currentSend;
    pendingCount += 1;
    try {
      return await currentSend;
    } finally {
      pendingCount -= 1;
      if (pendingCount === 0) previousSend = undefined;
    }
  }

  socket.on('message:send', (...values) => {
    const acknowledge = values.find((value): value is Acknowledge => typeof value === 'function');
    void context.runningHandlers
      .add(() => enqueueSend(values[0]), { throwOnTimeout: true })
      .catch((error) => toApiError(error, context.logger).toResponse())
      .then(acknowledge);
  });
}

export function registerSocketHandlers(io: SocketServer, context: ServerContext): void {
  const authenticateSocket = (socket: ClientSocket) =>
    context.runningHandlers.add(
      () => authenticateToken(context.database, socket.handshake.auth.token),
      { throwOnTimeout: true },
    );

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      (actor) => {
        socket.data.actor = actor;
        next();
      },
      (error) => {
        const apiError = toApiError(error, context.logger);
        next(Object.assign(new Error(apiError.code), { data: apiError.toResponse() }));
      },
    );
  });

  io.on('connection', (socket) => {
    void socket.join(listActorRooms(socket.data.actor));
    limitWriteBuffer(socket);
    handleSends(context, socket);
    // A revocation during the handshake found this socket in no room, so the token is checked again.
    authenticateSocket(socket).catch(() => socket.conn.close());
  });
}
