import { z } from 'zod';
import { limits } from '../limits';
import { isTimeZone } from '../rules/calendar';
import { invitePreviewSchema } from './invites';
import { createRequiredTextSchema, idSchema, instantSchema, languageSchema } from './primitives';

export const roleSchema = z.enum(['farmer', 'technician', 'admin']);
export const advisorKindSchema = z.enum(['technician', 'panel']);

export const notificationSettingsSchema = z.object({
  /** Replies for a farmer, reports for an advisor. */
  messages: z.boolean(),
  /** Recommendations for a farmer, completions for an advisor. */
  treatments: z.boolean(),
  plotClosed: z.boolean(),
});

export const userSchema = z.object({
  id: idSchema,
  role: roleSchema,
  /** Empty until profile setup. */
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
  timeZone: z.string(),
  farmerType: z.enum(['cooperative', 'independent']).nullable(),
  cooperativeId: idSchema.nullable(),
  cooperativeName: z.string().nullable(),
  isPanelExpert: z.boolean(),
  /** Who answers a farmer. `null` for advisors. */
  advisor: z
    .object({
      kind: advisorKindSchema,
      /** The technician's id. `null` for the panel, and while no technician is assigned. */
      id: idSchema.nullable(),
      name: z.string().nullable(),
      isAvailable: z.boolean(),
    })
    .nullable(),
  /** An invite to this user's contact that the account can still accept. */
  pendingInvite: invitePreviewSchema.extend({ code: z.string() }).nullable(),
  notificationSettings: notificationSettingsSchema,
  createdAt: instantSchema,
});

export const userNameSchema = createRequiredTextSchema(limits.userNameLength);

export const updateProfileRequestSchema = z
  .object({
    name: userNameSchema,
    language: languageSchema,
    timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone name'),
    notificationSettings: notificationSettingsSchema.partial(),
  })
  .partial();

export const memberSchema = userSchema
  .pick({ id: true, role: true, name: true, phone: true, email: true })
  .extend({
    /** `null` for advisors, and for a farmer who waits for one. */
    advisorId: idSchema.nullable(),
  });

export type Role = z.infer<typeof roleSchema>;
export type AdvisorKind = z.infer<typeof advisorKindSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export type User = z.infer<typeof userSchema>;
export type UpdateProfileRequest = z.input<typeof updateProfileRequestSchema>;
export type Member = z.infer<typeof memberSchema>;
