import type { RouteHandlers } from '../http/route-handlers';
import { completeTreatment } from './completion';
import { listProducts, postRecommendation, withdrawRecommendation } from './service';

export const recommendationHandlers = {
  postRecommendation: (context, { actor, params, body }) =>
    postRecommendation(context, actor, params.id, body),
  withdrawRecommendation: (context, { actor, params, body }) =>
    withdrawRecommendation(context, actor, params.id, body),
  completeTreatment: (context, { actor, params, body }) =>
    completeTreatment(context, actor, params.id, body),
  listProducts: async ({ database }, { actor }) => ({
    products: await listProducts(database, actor),
  }),
} satisfies Partial<RouteHandlers>;
