import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { ApiError, limits } from '@plotside/contract';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { toApiError } from './errors';

const JSON_BODY_LIMIT_BYTES = 256 * 1024;
const PREFLIGHT_CACHE_SEC = 7200;

/** The server sends no HTML, and further headers would slow every request on a weak link. */
const DEFAULT_HEADERS = { 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' };

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error, request.log);
  if (apiError.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.code(apiError.status).send(apiError.toResponse());
}

export async function createHttpServer({
  settings,
  logger,
}: ServerDependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const http = fastify({
    loggerInstance,
    trustProxy: settings.trustedProxies,
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    frameworkErrors: sendError,
    // Fastify's own 503 has a body that is not an `ErrorResponse`.
    return503OnClosing: false,
  });
  await http.register(cors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date', 'etag'],
    maxAge: PREFLIGHT_CACHE_SEC,
  });
  await http.register(compress, { encodings: ['gzip'], globalDecompression: false });
  http.addHook('onRequest', ({ raw: { headers } }, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    // Many HTTP clients declare a content type on a request without a body, which Fastify refuses.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
      delete headers['content-type'];
    }
    done();
  });
  http.addHook('preClose', (done) => {
    // A connection that is busy now would otherwise delay the close by a whole keep-alive period.
    http.server.keepAliveTimeout = 1;
    // A client that has lost its signal never ends its request.
    setTimeout(() => http.server.closeAllConnections(), limits.requestTimeoutMs).unref();
    done();
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });
  return http;
}
