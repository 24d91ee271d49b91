import {
  ApiError,
  apiRoutes,
  errorResponseSchema,
  formatRoutePath,
  type RouteDefinition,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@plotside/contract';
import axios, { type AxiosResponse } from 'axios';
import { createApiError, getErrorCode, LocalError } from './api-errors';
import { runWithStallTimeout } from './api-timeout';
import type { Cancellation } from './cancellation';
import type { DownloadOptions } from './platform-services';

export interface ApiClientOptions {
  baseUrl: string;
  /** The longest time without progress. */
  timeoutMs: number;
  /** Cancels every request. */
  cancellation: Cancellation;
  token?: string;
  onUnauthorized?: () => void;
  /** Receives each response's `Date` header and the time that its request took. */
  onServerTime: (serverTimeMs: number, elapsedMs: number) => void;
}

export interface UploadOptions {
  cancellation: Cancellation;
  /** Receives the fraction of the body that the operating system has accepted. */
  onProgress: (fraction: number) => void;
  /** Extends the timeout after the last progress event, while the socket's buffer drains. */
  drainTimeoutMs: number;
}

interface RequestOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  etag?: string | null;
  timeoutMs?: number;
  upload?: UploadOptions;
}

/** A response that breaks the contract comes from a proxy or a captive portal, so it is retried. */
function createForeignResponseError({ status }: AxiosResponse): ApiError {
  const code = status === 413 ? 'payloadTooLarge' : 'serviceUnavailable';
  return new ApiError(code, `The response with status ${status} does not match the contract`);
}

function parseResponse<Name extends RouteName>(name: Name, response: AxiosResponse<unknown>) {
  const route: RouteDefinition = apiRoutes[name];
  const parsed = route.response?.safeParse(response.data);
  if (!(parsed?.success ?? response.status === 204)) throw createForeignResponseError(response);
  return parsed?.data as RouteResponse<Name>;
}

/** Calls the routes of the contract. Every method rejects with an `ApiError` or a `LocalError`. */
export class ApiClient {
  private readonly headers: Record<string, string>;

  constructor(private readonly options: ApiClientOptions) {
    this.headers = options.token ? { Authorization: `Bearer ${options.token}` } : {};
  }

  extendOptions(overrides: Partial<ApiClientOptions>): ApiClient {
    return new ApiClient({ ...this.options, ...overrides });
  }

  async callRoute<Name extends RouteName>(
    name: Name,
    request?: RouteRequest<Name>,
    timeoutMs?: number,
  ): Promise<RouteResponse<Name>> {
    return parseResponse(
      name,
      await this.sendRequest(name, { ...(request as RequestOptions), timeoutMs }),
    );
  }

  /** Resolves to `null` when the resource still has `etag`. */
  async fetchIfChanged<Name extends RouteName>(name: Name, etag: string | null) {
    const response = await this.sendRequest(name, { etag });
    if (response.status === 304) return null;
    const newEtag: unknown = response.headers.etag;
    return {
      body: parseResponse(name, response),
      etag: typeof newEtag === 'string' ? newEtag : null,
    };
  }

  /** Resolves to the media key. */
  async uploadMedia(body: FormData, upload: UploadOptions): Promise<string> {
    return parseResponse('uploadMedia', await this.sendRequest('uploadMedia', { body, upload }))
      .key;
  }

  /** Has `saveFile` download a file, and resolves to its size in bytes. */
  downloadMedia(
    key: string,
    isThumbnail: boolean,
    saveFile: (url: string, options: DownloadOptions) => Promise<number>,
  ): Promise<number> {
    const { baseUrl, timeoutMs } = this.options;
    const url =
      baseUrl +
      formatRoutePath('downloadMedia', { key }) +
      (isThumbnail ? '?variant=thumbnail' : '');
    return runWithStallTimeout(timeoutMs, [this.options.cancellation], (signal, restartTimer) =>
      saveFile(url, { headers: this.headers, signal, onProgress: () => restartTimer() }).catch(
        (error: unknown) => {
          if (getErrorCode(error) === 'deviceStorageFull') throw error;
          throw new LocalError('offline', `The download of ${key} failed: ${String(error)}`);
        },
      ),
    );
  }

  private async sendRequest(name: RouteName, request: RequestOptions) {
    const { params, query, body, etag, upload, timeoutMs = this.options.timeoutMs } = request;
    const startTime = performance.now();
    const cancellations = [this.options.cancellation, upload?.cancellation];
    const response = await runWithStallTimeout(timeoutMs, cancellations, (signal, restartTimer) =>
      axios
        .request<unknown>({
          method: apiRoutes[name].method,
          url: this.options.baseUrl + formatRoutePath(name, params),
          params: query,
          data: body,
          headers: {
            ...this.headers,
            Accept: 'application/json',
            ...(etag && { 'If-None-Match': etag }),
            // `false` stops axios from declaring a form body on a request that has none.
            ...(body === undefined && { 'Content-Type': false }),
          },
          signal,
          maxRedirects: 0,
          validateStatus: null,
          onDownloadProgress: () => restartTimer(),
          onUploadProgress:
            upload &&
            (({ progress = 0 }) => {
              restartTimer(progress >= 1 ? upload.drainTimeoutMs : 0);
              upload.onProgress(progress);
            }),
        })
        .catch((error: unknown) => {
          throw new LocalError('offline', `The request ${name} failed: ${String(error)}`);
        }),
    );

    if (response.status >= 400) {
      const refusal = errorResponseSchema.safeParse(response.data).data;
      if (refusal?.error.code === 'unauthorized') this.options.onUnauthorized?.();
      throw refusal ? createApiError(refusal) : createForeignResponseError(response);
    }
    const serverTimeMs = Date.parse(String(response.headers.date));
    if (serverTimeMs) this.options.onServerTime(serverTimeMs, performance.now() - startTime);
    return response;
  }
}
