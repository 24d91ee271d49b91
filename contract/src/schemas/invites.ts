import { z } from 'zod';
import { limits } from '../limits';
import { normalizeInviteCode } from '../rules/invite-code';
import { createRequiredTextSchema, idSchema, instantSchema, languageSchema } from './primitives';

/** An e-mail address or an international phone number, as typed; see `normalizeContact`. */
export const contactSchema = createRequiredTextSchema(limits.contactLength);

/** Accepts any short text, so that a mistyped code is a 410 like an unknown one. */
export const inviteCodeSchema = createRequiredTextSchema(200).overwrite(normalizeInviteCode);

/** An `expert` invite creates a technician on the expert panel. */
export const inviteRoleSchema = z.enum(['farmer', 'technician', 'admin', 'expert']);

export const inviteSchema = z.object({
  code: z.string(),
  role: inviteRoleSchema,
  cooperativeId: idSchema.nullable(),
  /** The advisor to whom an invited farmer is assigned. */
  technicianId: idSchema.nullable(),
  contact: z.string(),
  language: languageSchema,
  status: z.enum(['pending', 'accepted', 'expired']),
  expiresAt: instantSchema,
});

export const invitePreviewSchema = z.object({
  /** `null` when the operator sent the invite. */
  inviterName: z.string().nullable(),
  cooperativeName: z.string().nullable(),
  role: inviteRoleSchema,
  maskedContact: z.string(),
});

export const inviteCodeRequestSchema = z.object({ code: inviteCodeSchema });

export const createInviteRequestSchema = z.object({
  contact: contactSchema,
  role: inviteRoleSchema.default('farmer'),
  technicianId: idSchema.nullish(),
  /** The language of the invitation. The default is the inviter's. */
  language: languageSchema.optional(),
});

export type InviteRole = z.infer<typeof inviteRoleSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
