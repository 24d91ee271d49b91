import { z } from 'zod';
import { limits } from '../limits';
import { idSchema } from './primitives';

export const cropCheckSchema = z.enum(['crop', 'notCrop', 'unchecked']);

export const cropCheckResultSchema = z.object({
  isCrop: z.boolean(),
  /** The probability that `isCrop` is right. */
  confidence: z.number().min(0).max(1),
});

/** Loudness over the length of a voice note, each sample from 0 to 1. */
export const waveformSchema = z.array(z.number().min(0).max(1)).max(limits.waveformSamples);

export const mediaReferenceSchema = z.object({ key: idSchema });

export const mediaSchema = mediaReferenceSchema.extend({
  width: z.int().nullable(),
  height: z.int().nullable(),
  /** A photo's ThumbHash in base64. */
  placeholder: z.string().nullable(),
  waveform: waveformSchema.nullable(),
  cropCheck: cropCheckSchema.nullable(),
});

export const mediaQuerySchema = z.object({ variant: z.literal('thumbnail').optional() });

export type CropCheck = z.infer<typeof cropCheckSchema>;
export type CropCheckResult = z.infer<typeof cropCheckResultSchema>;
export type Media = z.infer<typeof mediaSchema>;
