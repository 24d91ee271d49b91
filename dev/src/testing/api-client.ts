import { randomUUID } from 'node:crypto';
import {
  ApiError,
  apiRoutes,
  errorResponseSchema,
  formatRoutePath,
  mediaReferenceSchema,
  type ClientToServerEvents,
  type Message,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type SendMessageRequest,
  type ServerToClientEvents,
} from '@plotside/contract';
import { io, type Socket } from 'socket.io-client';

export type ApiSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

export interface RawRequest {
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  body?: unknown;
  headers?: Record<string, string>;
}

type WithOptionalClientId<Request> = Request extends unknown
  ? Omit<Request, 'clientId'> & { clientId?: string }
  : never;

function toApiError(response: unknown): ApiError {
  const { code, message, retryAfterSeconds } = errorResponseSchema.parse(response).error;
  return new ApiError(code, message, retryAfterSeconds);
}

async function readResponse(response: Response): Promise<unknown> {
  if (!response.ok) throw toApiError(await response.json());
  return response.status === 204 ? undefined : response.json();
}

/** Calls the wire API as one user, without the app's cache, queue or retries. */
export class ApiClient {
  private connection: Promise<ApiSocket> | undefined;

  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Sends an unvalidated request and returns the response whatever its status. */
  sendRequest(
    name: RouteName,
    { params, query, body, headers }: RawRequest = {},
  ): Promise<Response> {
    const url = new URL(formatRoutePath(name, params), this.baseUrl);
    for (const [key, value] of Object.entries(query ?? {}))
      url.searchParams.set(key, String(value));
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url, {
      method: apiRoutes[name].method,
      body: body instanceof FormData ? body : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  /** Returns the response body, or throws `ApiError`. */
  async callRoute<Name extends RouteName>(
    name: Name,
    request?: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>> {
    return (await readResponse(await this.sendRequest(name, request))) as RouteResponse<Name>;
  }

  /** Returns the media key. */
  async uploadFile(content: Uint8Array, fileName: string): Promise<string> {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(content)]), fileName);
    return mediaReferenceSchema.parse(
      await readResponse(await this.sendRequest('uploadMedia', { body })),
    ).key;
  }

  /** Returns this client's socket, and connects it first unless it is connected. */
  connectSocket(): Promise<ApiSocket> {
    return (this.connection ??= new Promise((resolve, reject) => {
      const socket: ApiSocket = io(this.baseUrl, {
        auth: { token: this.token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      const clearConnection = () => (this.connection = undefined);
      socket.on('connect', () => resolve(socket)).on('connect_error', reject);
      socket.on('disconnect', clearConnection).on('connect_error', clearConnection);
    }));
  }

  async disconnectSocket(): Promise<void> {
    (await this.connection)?.disconnect();
  }

  /** Returns the stored message, or throws `ApiError`. */
  async sendMessage(request: WithOptionalClientId<SendMessageRequest>): Promise<Message> {
    const socket = await this.connectSocket();
    const response = await socket.emitWithAck('message:send', {
      clientId: randomUUID(),
      ...request,
    });
    if ('error' in response) throw toApiError(response);
    return response.message;
  }

  sendText(plotId: string, text: string): Promise<Message> {
    return this.sendMessage({ plotId, kind: 'text', text });
  }

  createPlot(fields: Partial<RouteRequest<'createPlot'>['body']> = {}) {
    return this.callRoute('createPlot', {
      body: { name: 'North field', crop: 'Maize', ...fields },
    });
  }
}
