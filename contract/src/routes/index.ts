import type { z } from 'zod';
import { accountRoutes } from './account-routes';
import { plotRoutes } from './plot-routes';

export type { RouteDefinition } from './definition';

/** Every HTTP route. The server, the API client and the OpenAPI document are built from it. */
export const apiRoutes = { ...accountRoutes, ...plotRoutes };

type ApiRoutes = typeof apiRoutes;
type RequestPart = 'params' | 'query' | 'body';

export type RouteName = keyof ApiRoutes;

/** The parts of a request as a client passes them. Query values keep their parsed types. */
export type RouteRequest<Name extends RouteName> = {
  -readonly [Part in keyof ApiRoutes[Name] & RequestPart]: Part extends 'query'
    ? Partial<z.output<ApiRoutes[Name][Part]>>
    : z.input<ApiRoutes[Name][Part]>;
};

/** The parts of a request after validation. */
export type ParsedRouteRequest<Name extends RouteName> = {
  -readonly [Part in keyof ApiRoutes[Name] & RequestPart]: z.output<ApiRoutes[Name][Part]>;
};

export type RouteResponse<Name extends RouteName> = ApiRoutes[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;

/** Returns the route's path with each `:name` replaced by the percent-encoded value in `params`. */
export function formatRoutePath(name: RouteName, params: Record<string, string> = {}): string {
  return apiRoutes[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
}
