import type { RouteHandlers } from '../http/route-handlers';
import { checkCrop } from './service';

export const visionHandlers = {
  checkCrop: (context, { actor, body }) => checkCrop(context, actor, body.key),
} satisfies Partial<RouteHandlers>;
