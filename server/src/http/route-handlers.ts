import type { Readable } from 'node:stream';
import {
  apiRoutes,
  type ParsedRouteRequest,
  type RouteDefinition,
  type RouteName,
  type RouteResponse,
} from '@plotside/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticateToken, type Actor } from '../auth/sessions';
import type { ServerContext } from '../context';

type RouteCall<Name extends RouteName> = ParsedRouteRequest<Name> & {
  request: FastifyRequest;
  reply: FastifyReply;
  actor: (typeof apiRoutes)[Name] extends { isPublic: true } ? undefined : Actor;
};

type ResponseBody<Name extends RouteName> = (typeof apiRoutes)[Name] extends {
  fileTransfer: 'download';
}
  ? Readable
  : RouteResponse<Name>;

/**
 * One handler per route of the contract. It returns the body, or `undefined` with a 304. It never
 * returns `reply`, a thenable that stays pending if the client disconnects.
 */
export type RouteHandlers = {
  [Name in RouteName]: (
    context: ServerContext,
    call: RouteCall<Name>,
  ) => Promise<ResponseBody<Name> | undefined>;
};

type UntypedHandler = (context: ServerContext, call: unknown) => Promise<unknown>;

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Serves each handler behind the authentication and validation that its route declares. */
export function registerRoutes(
  http: FastifyInstance,
  context: ServerContext,
  handlers: RouteHandlers,
): void {
  for (const [name, handler] of Object.entries(handlers) as [RouteName, UntypedHandler][]) {
    const route: RouteDefinition = apiRoutes[name];
    const handleRequest = async (request: FastifyRequest, reply: FastifyReply) => {
      const actor = route.isPublic
        ? undefined
        : await authenticateToken(context.database, getBearerToken(request));
      const result = await handler(context, {
        request,
        reply,
        actor,
        params: route.params?.parse(request.params),
        query: route.query?.parse(request.query),
        body: route.body?.parse(request.body),
      });
      if (!route.response && !route.fileTransfer) reply.code(204);
      return result;
    };
    http.route({
      method: route.method,
      url: route.path,
      handler: (request, reply) => context.runningHandlers.add(() => handleRequest(request, reply)),
    });
  }
}
