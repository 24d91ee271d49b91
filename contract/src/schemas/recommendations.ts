import { z } from 'zod';
import { limits } from '../limits';
import {
  calendarDateSchema,
  clientIdSchema,
  createOptionalTextSchema,
  createPositiveDecimalSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  type ValidationRule,
} from './primitives';

export const doseUnits = ['L/ha', 'kg/ha', 'mL/L', 'g/L'] as const;
export const doseUnitSchema = z.enum(doseUnits);
export const areaHaSchema = createPositiveDecimalSchema(limits.areaHa);

/** `when` makes it run even if other fields are invalid, so that a form shows all errors at once. */
export const timingWindowCheck = z.refine<{
  timingStart?: string | null;
  timingEnd?: string | null;
}>(
  ({ timingStart, timingEnd }) =>
    typeof timingStart !== 'string' || typeof timingEnd !== 'string' || timingStart <= timingEnd,
  {
    path: ['timingEnd'],
    error: 'Expected timingEnd to be on or after timingStart',
    params: { rule: 'endBeforeStart' satisfies ValidationRule },
    when: ({ value }) => typeof value === 'object' && value !== null,
  },
);

export const treatmentItemInputSchema = z
  .object({
    product: createRequiredTextSchema(limits.productLength),
    dose: createPositiveDecimalSchema(limits.dose),
    unit: doseUnitSchema,
    timingStart: calendarDateSchema.nullish(),
    timingEnd: calendarDateSchema.nullish(),
    notes: createOptionalTextSchema(limits.noteLength),
    waterVolumeLPerHa: createPositiveDecimalSchema(limits.waterVolumeLPerHa).nullish(),
    harvestIntervalDays: z.int().min(0).max(limits.harvestIntervalDays).nullish(),
    reentryIntervalHours: z.int().min(0).max(limits.reentryIntervalHours).nullish(),
  })
  .check(timingWindowCheck);

export const postRecommendationRequestSchema = z.object({
  clientId: clientIdSchema,
  diagnosis: createRequiredTextSchema(limits.textLength),
  items: z.array(treatmentItemInputSchema).max(limits.treatmentItems),
  treatedAreaHa: areaHaSchema.nullish(),
  /** Makes this a correction: that recommendation is withdrawn in the same transaction. */
  replacedRecommendationId: idSchema.nullish(),
  /** Stored on the replaced recommendation. */
  withdrawalReason: createOptionalTextSchema(limits.noteLength),
});

export const withdrawRecommendationRequestSchema = z.object({
  clientId: clientIdSchema,
  reason: createRequiredTextSchema(limits.noteLength),
});

export const completeTreatmentRequestSchema = z.object({
  clientId: clientIdSchema,
  completedAt: calendarDateSchema,
  completedNote: createOptionalTextSchema(limits.noteLength),
});

export const treatmentItemSchema = z.object({
  id: idSchema,
  recommendationId: idSchema,
  plotId: idSchema,
  product: z.string(),
  dose: z.number(),
  unit: doseUnitSchema,
  timingStart: calendarDateSchema.nullable(),
  timingEnd: calendarDateSchema.nullable(),
  notes: z.string().nullable(),
  waterVolumeLPerHa: z.number().nullable(),
  harvestIntervalDays: z.int().nullable(),
  reentryIntervalHours: z.int().nullable(),
  status: z.enum(['planned', 'completed']),
  completedAt: calendarDateSchema.nullable(),
  completedNote: z.string().nullable(),
});

export const recommendationSchema = z.object({
  id: idSchema,
  plotId: idSchema,
  messageId: idSchema,
  authorId: idSchema,
  diagnosis: z.string(),
  treatedAreaHa: z.number().nullable(),
  items: z.array(treatmentItemSchema),
  withdrawnAt: instantSchema.nullable(),
  withdrawalReason: z.string().nullable(),
  replacedRecommendationId: idSchema.nullable(),
  /** Whether the farmer applied an item of any recommendation that this one corrects. */
  isOriginalApplied: z.boolean(),
  createdAt: instantSchema,
});

export type DoseUnit = z.infer<typeof doseUnitSchema>;
export type TreatmentItemInput = z.input<typeof treatmentItemInputSchema>;
export type PostRecommendationRequest = z.input<typeof postRecommendationRequestSchema>;
export type WithdrawRecommendationRequest = z.input<typeof withdrawRecommendationRequestSchema>;
export type CompleteTreatmentRequest = z.input<typeof completeTreatmentRequestSchema>;
export type TreatmentItem = z.infer<typeof treatmentItemSchema>;
export type Recommendation = z.infer<typeof recommendationSchema>;
