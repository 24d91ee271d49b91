import type { RouteName, RouteRequest } from '@plotside/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toClientError, type ClientError } from '@/services/api-errors';
import type { ClientServices } from './thunk';

/** A route's name with its `params`, `query` and `body`. */
export type RouteQuery = { [Name in RouteName]: { route: Name } & RouteRequest<Name> }[RouteName];

const queryRoute: BaseQueryFn<RouteQuery, unknown, ClientError> = async (
  { route, ...request },
  { extra },
) => {
  const { sessions } = extra as ClientServices;
  try {
    const data = await sessions.runWithEngine(({ context }) =>
      context.api.callRoute(route, request),
    );
    return { data: data ?? null };
  } catch (error) {
    return { error: toClientError(error) };
  }
};

/** For server data that needs a connection and is not kept in SQLite. */
export const baseApi = createApi({
  baseQuery: queryRoute,
  tagTypes: ['Invites', 'Members'],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
