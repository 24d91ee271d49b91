import { z } from 'zod';
import { limits } from '../limits';
import { messageSchema } from './messages';
import {
  counterSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from './primitives';
import { areaHaSchema } from './recommendations';

export const plotStatusSchema = z.enum(['open', 'closed']);

/** The fields that are the same for every viewer. A change to any of them increments `version`. */
export const plotDetailsSchema = z.object({
  id: idSchema,
  version: counterSchema,
  farmerId: idSchema,
  /** `null` once the farmer's account is deleted; the plot is then read-only. */
  farmer: z
    .object({ name: z.string(), phone: z.string().nullable(), email: z.string().nullable() })
    .nullable(),
  /** Empty once the farmer's account is deleted. */
  name: z.string(),
  crop: z.string(),
  /** The entry of the crop list that `crop` names, if any. */
  cropId: z.string().nullable(),
  variety: z.string().nullable(),
  areaHa: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status: plotStatusSchema,
  archived: z.boolean(),
  closedAt: instantSchema.nullable(),
  /** The time of the oldest unanswered report. */
  awaitingReplySince: instantSchema.nullable(),
  /** The sequence of the latest withdrawal or correction; 0 when there is none. */
  correctionSequence: counterSchema,
  createdAt: instantSchema,
});

/** A plot with the state of its feed for one viewer. */
export const plotSchema = plotDetailsSchema.extend({
  revision: counterSchema,
  lastMessage: messageSchema.nullable(),
  lastActivityAt: instantSchema,
  unreadCount: counterSchema,
  readSequence: counterSchema,
  /** How far the other side has read: the farmer for an advisor, any advisor for the farmer. */
  counterpartReadSequence: counterSchema,
});

export const plotListSchema = z.object({
  plots: z.array(plotSchema),
  /** Changes when the database is restored from a backup, which invalidates every cursor. */
  epoch: z.string(),
});

export const plotInputSchema = z.object({
  name: createRequiredTextSchema(limits.plotNameLength),
  crop: createRequiredTextSchema(limits.cropNameLength),
  variety: createOptionalTextSchema(limits.varietyLength),
  areaHa: areaHaSchema.nullish(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
});

export type PlotInput = z.input<typeof plotInputSchema>;

/** `lat` and `lng` must both be numbers, both be `null` or both be omitted. */
function hasConsistentPin({ lat, lng }: Pick<PlotInput, 'lat' | 'lng'>): boolean {
  return typeof lat === typeof lng;
}

const PIN_ERROR = 'Expected lat and lng to be given together';

export const createPlotRequestSchema = plotInputSchema
  .extend({ id: idSchema.optional() })
  .refine(hasConsistentPin, PIN_ERROR);

export const updatePlotRequestSchema = plotInputSchema
  .extend({ archived: z.boolean() })
  .partial()
  .refine(hasConsistentPin, PIN_ERROR);

export const closePlotRequestSchema = z
  .object({ lastSeenSequence: counterSchema.optional() })
  .nullish();

export type PlotDetails = z.infer<typeof plotDetailsSchema>;
export type Plot = z.infer<typeof plotSchema>;
export type PlotList = z.infer<typeof plotListSchema>;
export type UpdatePlotRequest = z.input<typeof updatePlotRequestSchema>;
