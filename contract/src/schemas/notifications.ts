import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from './primitives';

export const deviceSchema = z.object({
  pushToken: createRequiredTextSchema(512),
  platform: z.enum(['android', 'ios']),
});

/** The data that a push carries beside its title and body. */
export const pushDataSchema = z.object({
  event: z.enum([
    'plotClosed',
    'newMessage',
    'newRecommendation',
    'recommendationWithdrawn',
    'treatmentCompleted',
  ]),
  plotId: idSchema,
});

export type Device = z.infer<typeof deviceSchema>;
export type PushData = z.infer<typeof pushDataSchema>;
