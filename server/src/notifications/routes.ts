import type { RouteHandlers } from '../http/route-handlers';
import { PushService } from './push-service';

export const notificationHandlers = {
  registerDevice: (context, { actor, body }) => new PushService(context).register(actor, body),
} satisfies Partial<RouteHandlers>;
