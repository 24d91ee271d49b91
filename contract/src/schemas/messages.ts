import { z } from 'zod';
import { limits } from '../limits';
import { cropCheckSchema, mediaSchema, waveformSchema } from './media';
import {
  calendarDateSchema,
  clientIdSchema,
  counterSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from './primitives';
import { doseUnitSchema, recommendationSchema } from './recommendations';

/** What a `system` or `treatmentUpdate` message records. Each reader renders it in their language. */
export const feedEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('plotClosed') }),
  z.object({ type: z.literal('plotReopened') }),
  z.object({
    type: z.literal('recommendationWithdrawn'),
    recommendationId: idSchema,
    recommendationMessageId: idSchema,
    products: z.array(z.string()),
    reason: z.string().nullable(),
    isCorrection: z.boolean(),
  }),
  z.object({
    type: z.literal('treatmentCompleted'),
    treatmentId: idSchema,
    product: z.string(),
    dose: z.number(),
    unit: doseUnitSchema,
    completedAt: calendarDateSchema,
    completedNote: z.string().nullable(),
    /** Whether the recommendation was already withdrawn when the completion arrived. */
    isWithdrawn: z.boolean(),
  }),
]);

export const aiCandidateSchema = z.object({ condition: z.string(), confidence: z.number() });

export const messageSchema = z.object({
  id: idSchema,
  /** `null` for a message that the server generated. */
  clientId: z.string().nullable(),
  plotId: idSchema,
  /** The position in the feed: 1, 2, 3 and so on. It never changes. */
  sequence: counterSchema,
  /** The plot's revision at this message's last change. */
  revision: counterSchema,
  senderId: idSchema,
  /** `null` once the sender's account is deleted. */
  senderName: z.string().nullable(),
  senderKind: z.enum(['farmer', 'technician', 'panel']),
  kind: z.enum(['text', 'photo', 'voice', 'recommendation', 'treatmentUpdate', 'system']),
  text: z.string().nullable(),
  mediaKeys: z.array(idSchema),
  media: z.array(mediaSchema),
  durationSec: z.number().nullable(),
  cropCheck: cropCheckSchema.nullable(),
  replyToMessageId: idSchema.nullable(),
  replyToTreatmentId: idSchema.nullable(),
  recommendation: recommendationSchema.nullable(),
  event: feedEventSchema.nullable(),
  /** A tombstone: the content was removed with the sender's account. */
  isRedacted: z.boolean(),
  season: z.string(),
  composedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** Advisors only. The most probable condition; absent when the model is unsure. */
  aiHint: z.string().optional(),
  /** Advisors only. Best first; absent until computed, empty for a crop that is not covered. */
  aiCandidates: z.array(aiCandidateSchema).optional(),
});

const sendMessageBaseSchema = z.object({
  clientId: clientIdSchema,
  plotId: idSchema,
  text: createOptionalTextSchema(limits.textLength),
  /** The client's result. The server's stored result takes precedence. */
  cropCheck: cropCheckSchema.nullish(),
  composedAt: instantSchema.regex(/^(19|20|21)/).nullish(),
  replyToMessageId: idSchema.nullish(),
  replyToTreatmentId: idSchema.nullish(),
});

export const sendMessageRequestSchema = z.discriminatedUnion('kind', [
  sendMessageBaseSchema.extend({
    kind: z.literal('text'),
    text: createRequiredTextSchema(limits.textLength),
    mediaKeys: z.array(idSchema).max(0).default([]),
  }),
  sendMessageBaseSchema.extend({
    kind: z.literal('photo'),
    mediaKeys: z
      .array(idSchema)
      .min(1)
      .max(limits.photosPerMessage)
      .refine((keys) => new Set(keys).size === keys.length, 'Expected distinct media keys'),
  }),
  sendMessageBaseSchema.extend({
    kind: z.literal('voice'),
    mediaKeys: z.array(idSchema).length(1),
    durationSec: z
      .number()
      .min(limits.voiceMinimumSec)
      .max(limits.voiceMaximumSec + limits.voiceOverrunSec)
      .nullish(),
    waveform: waveformSchema.nullish(),
  }),
]);

const queryCounterSchema = z.string().regex(/^\d+$/).transform(Number).pipe(counterSchema);

export const messagePageQuerySchema = z
  .object({
    /** A revision: returns the messages changed after it, in ascending revision. */
    since: queryCounterSchema.optional(),
    /** A sequence: returns the messages just before it, in ascending sequence. */
    before: queryCounterSchema.optional(),
    limit: queryCounterSchema
      .pipe(z.number().min(1).max(limits.pageSize))
      .default(limits.defaultPageSize),
  })
  .refine(({ since, before }) => since === undefined || before === undefined, {
    error: 'Expected at most one of since and before',
  });

export const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  /** The next `since`. */
  revision: counterSchema,
  hasMore: z.boolean(),
});

export const messageAckSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  message: messageSchema,
});

export type Message = z.infer<typeof messageSchema>;
export type MessageKind = Message['kind'];
export type FeedEvent = z.infer<typeof feedEventSchema>;
export type AiCandidate = z.infer<typeof aiCandidateSchema>;
export type SendMessageRequest = z.input<typeof sendMessageRequestSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessageAck = z.infer<typeof messageAckSchema>;
