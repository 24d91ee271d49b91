import { z } from 'zod';
import { limits } from '../limits';
import { contactSchema, inviteCodeSchema } from './invites';
import { clientIdSchema, languageSchema } from './primitives';
import { userSchema } from './users';

export const authOptionsSchema = z.object({
  channels: z.array(z.enum(['sms', 'email'])),
  /** ISO 3166-1 alpha-2 codes that can receive SMS. Empty means every country. */
  smsCountries: z.array(z.string()),
});

export const requestOtpRequestSchema = z.object({
  contact: contactSchema,
  inviteCode: inviteCodeSchema.nullish(),
  language: languageSchema.optional(),
});

export const verifyOtpRequestSchema = z.object({
  /** A random value with which this client alone can repeat the request after a lost response. */
  clientId: clientIdSchema.optional(),
  contact: contactSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${limits.otpLength}}$`)),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type AuthOptions = z.infer<typeof authOptionsSchema>;
export type Session = z.infer<typeof sessionSchema>;
