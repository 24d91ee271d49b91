import type { RouteHandlers } from '../http/route-handlers';
import { listMessages } from './service';

export const messageHandlers = {
  listMessages: ({ database }, { actor, params, query }) =>
    listMessages(database, actor, params.id, query),
} satisfies Partial<RouteHandlers>;
