import { z } from 'zod';
import { cropCheckResultSchema, mediaQuerySchema, mediaReferenceSchema } from '../schemas/media';
import { messagePageQuerySchema, messagePageSchema, messageSchema } from '../schemas/messages';
import {
  closePlotRequestSchema,
  createPlotRequestSchema,
  plotListSchema,
  plotSchema,
  updatePlotRequestSchema,
} from '../schemas/plots';
import { counterSchema, idParamsSchema } from '../schemas/primitives';
import {
  completeTreatmentRequestSchema,
  postRecommendationRequestSchema,
  treatmentItemSchema,
  withdrawRecommendationRequestSchema,
} from '../schemas/recommendations';
import type { RouteDefinition } from './definition';

export const plotRoutes = {
  listPlots: {
    method: 'GET',
    path: '/plots',
    summary: 'List every visible plot, archived ones included; supports If-None-Match',
    response: plotListSchema,
  },
  createPlot: {
    method: 'POST',
    path: '/plots',
    summary: 'Create a plot; idempotent on id',
    body: createPlotRequestSchema,
    response: plotSchema,
  },
  updatePlot: {
    method: 'PATCH',
    path: '/plots/:id',
    summary: 'Edit, archive or restore a plot',
    params: idParamsSchema,
    body: updatePlotRequestSchema,
    response: plotSchema,
  },
  deletePlot: {
    method: 'DELETE',
    path: '/plots/:id',
    summary: 'Delete a plot that has no messages',
    params: idParamsSchema,
  },
  closePlot: {
    method: 'POST',
    path: '/plots/:id/close',
    summary: 'Close a plot and notify the farmer',
    params: idParamsSchema,
    body: closePlotRequestSchema,
    response: plotSchema,
  },
  reopenPlot: {
    method: 'POST',
    path: '/plots/:id/reopen',
    summary: 'Reopen a plot',
    params: idParamsSchema,
    response: plotSchema,
  },
  markPlotRead: {
    method: 'POST',
    path: '/plots/:id/read',
    summary: 'Advance the read cursor',
    params: idParamsSchema,
    body: z.object({ sequence: counterSchema }),
  },
  listMessages: {
    method: 'GET',
    path: '/plots/:id/messages',
    summary: 'Read a page of the feed; the newest page without a cursor',
    params: idParamsSchema,
    query: messagePageQuerySchema,
    response: messagePageSchema,
  },
  postRecommendation: {
    method: 'POST',
    path: '/plots/:id/recommendations',
    summary: 'Post a recommendation or a correction',
    params: idParamsSchema,
    body: postRecommendationRequestSchema,
    response: messageSchema,
  },
  withdrawRecommendation: {
    method: 'POST',
    path: '/recommendations/:id/withdraw',
    summary: "Withdraw a recommendation; returns the recommendation's message",
    params: idParamsSchema,
    body: withdrawRecommendationRequestSchema,
    response: messageSchema,
  },
  completeTreatment: {
    method: 'POST',
    path: '/treatments/:id/complete',
    summary: 'Mark a treatment completed',
    params: idParamsSchema,
    body: completeTreatmentRequestSchema,
    response: treatmentItemSchema,
  },
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List the products that this advisor has recommended, latest first',
    response: z.object({ products: z.array(z.string()) }),
  },
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo or a voice note',
    fileTransfer: 'upload',
    response: mediaReferenceSchema,
  },
  downloadMedia: {
    method: 'GET',
    path: '/media/:key',
    summary: 'Download a file; supports Range',
    params: mediaReferenceSchema,
    query: mediaQuerySchema,
    fileTransfer: 'download',
  },
  checkCrop: {
    method: 'POST',
    path: '/media/crop-check',
    summary: 'Check whether a photo shows a crop',
    body: mediaReferenceSchema,
    response: cropCheckResultSchema,
  },
} as const satisfies Record<string, RouteDefinition>;
