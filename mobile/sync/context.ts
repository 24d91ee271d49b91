import { limits } from '@plotside/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { Database } from '@/database/connection';
import type { ApiClient } from '@/services/api-client';
import type { Cancellation } from '@/services/cancellation';
import type { PlatformServices, PushClient } from '@/services/platform-services';
import type { RootState } from '@/store/root-reducer';

export const DEFAULT_SYNC_OPTIONS = {
  /** The longest wait for an ack, or for progress of a request. */
  requestTimeoutMs: limits.requestTimeoutMs as number,
  cropCheckTimeoutMs: limits.cropCheckTimeoutMs as number,
  /** Covers the TCP, TLS, WebSocket and Socket.IO handshakes. */
  connectTimeoutMs: 20_000,
  /** Fits a few photos on a weak link. Android allows a background task 10 minutes, iOS several. */
  flushTimeoutMs: 180_000,
  /** Bounds the delay of an event that was lost because a server process died before publishing. */
  refreshIntervalMs: 300_000,
  retryBackoff: { initialMs: 2000, maximumMs: 60_000, jitter: 0 },
  /** The jitter spreads out the devices that a server restart disconnects together. */
  reconnectBackoff: { initialMs: 1000, maximumMs: 30_000, jitter: 0.5 },
  /** The rate at which a socket's buffer is assumed to drain after an upload's last progress event. */
  minimumUploadBytesPerSec: 8000,
  mediaCacheBytes: 200 * 1024 * 1024,
};

export type SyncOptions = typeof DEFAULT_SYNC_OPTIONS;

/** What the client's modules share, signed in or not. */
export interface ClientContext {
  apiUrl: string;
  api: ApiClient;
  database: Database;
  platform: Pick<PlatformServices, 'secureStore' | 'files' | 'backgroundTask'> & {
    push: Pick<PushClient, 'dismissNotifications'>;
  };
  options: SyncOptions;
  /** Requested when the client stops. `api` and `database` then refuse every call. */
  cancellation: Cancellation;
  dispatch: (action: UnknownAction) => void;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
  generateId: () => string;
  getTimeZone: () => string;
  /** The device's clock, in milliseconds since 1970. */
  getDeviceTime: () => number;
  /** Logs `error` unless it is an ordinary failure, such as a lost connection. */
  reportError: (error: unknown) => void;
}

/** The context of one sign-in. It is cancelled at sign-out, so a late response writes nothing. */
export interface SessionContext extends ClientContext {
  userId: string;
}
