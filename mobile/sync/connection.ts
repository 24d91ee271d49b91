import type { Message, SendMessageRequest } from '@plotside/contract';
import { getErrorCode } from '@/services/api-errors';
import {
  createChatSocket,
  emitMessage,
  isTokenRefusal,
  type ChatSocket,
} from '@/services/socket-client';
import { socketStatusChanged } from '@/store/slices/connection';
import type { SessionContext } from './context';
import { BackoffTimer } from './scheduling/backoff';
import { observeState } from './scheduling/state-observers';

/** Keeps the session's socket connected for as long as the device has a network. */
export class Connection {
  readonly socket: ChatSocket;
  private readonly backoff: BackoffTimer;
  /** Set during a handshake. Socket.IO's own timeout ends before the server checks the token. */
  private handshakeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SessionContext,
    token: string,
    onUnauthorized: () => void,
  ) {
    const { apiUrl, options, dispatch, cancellation } = context;
    this.backoff = new BackoffTimer(options.reconnectBackoff);
    this.socket = createChatSocket(apiUrl, token, options.connectTimeoutMs)
      .on('connect', () => {
        this.clearHandshakeTimer();
        this.backoff.reset();
        dispatch(socketStatusChanged('connected'));
      })
      .on('disconnect', () => this.scheduleReconnect('connecting'))
      .on('connect_error', (error) =>
        isTokenRefusal(error) ? onUnauthorized() : this.abandonHandshake(),
      );
    cancellation.addListener(() => this.closeSocket());
    observeState(
      context,
      (state) => state.connection.hasNetwork,
      (hasNetwork) => (hasNetwork ? this.connectNow() : this.closeSocket()),
    );
  }

  /** Skips the backoff. Does nothing while the socket is connected or connecting. */
  connectNow(): void {
    this.backoff.reset();
    this.openSocket();
  }

  async sendMessage(request: SendMessageRequest): Promise<Message> {
    try {
      return await emitMessage(this.socket, request, this.context.options.requestTimeoutMs);
    } catch (error) {
      // A connection that discards traffic reports itself connected until a heartbeat is missed.
      if (getErrorCode(error) === 'timeout') this.socket.disconnect();
      throw error;
    }
  }

  private openSocket(): void {
    const { getState, options, cancellation } = this.context;
    if (cancellation.isRequested || !getState().connection.hasNetwork) return;
    if (this.socket.connected || this.handshakeTimer !== undefined) return;
    this.handshakeTimer = setTimeout(() => this.abandonHandshake(), options.connectTimeoutMs);
    this.socket.connect();
  }

  private closeSocket(): void {
    this.clearHandshakeTimer();
    this.socket.disconnect();
    this.backoff.reset();
  }

  private abandonHandshake(): void {
    this.socket.disconnect();
    this.scheduleReconnect('unreachable');
  }

  private scheduleReconnect(status: 'connecting' | 'unreachable'): void {
    this.clearHandshakeTimer();
    this.context.dispatch(socketStatusChanged(status));
    if (!this.backoff.isPending) this.backoff.scheduleRetry(() => this.openSocket());
  }

  private clearHandshakeTimer(): void {
    clearTimeout(this.handshakeTimer);
    this.handshakeTimer = undefined;
  }
}
