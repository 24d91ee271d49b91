import type { AdvisorKind, Device, InviteRole, Language, Role } from '@plotside/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  cooperatives: {
    id: Generated<string>;
    name: string;
    createdAt: Generated<Date>;
  };
  users: {
    id: Generated<string>;
    role: Role;
    name: Generated<string>;
    /** `null` once the account is deleted. */
    contact: string | null;
    language: Generated<Language>;
    timeZone: Generated<string>;
    cooperativeId: string | null;
    isPanelExpert: Generated<boolean>;
    notifyMessages: Generated<boolean>;
    notifyTreatments: Generated<boolean>;
    notifyPlotClosed: Generated<boolean>;
    createdAt: Generated<Date>;
    deletedAt: Date | null;
  };
  assignments: {
    farmerId: string;
    advisorKind: AdvisorKind;
    /** `null` for the panel, and for a cooperative's farmer who waits for an advisor. */
    technicianId: string | null;
    /** Derived: `technicianId`, or "panel". */
    advisorId: Generated<string | null>;
    since: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    createdAt: Generated<Date>;
  };
  devices: Device & {
    userId: string;
    sessionId: string;
  };
  invites: {
    id: Generated<string>;
    code: string;
    role: InviteRole;
    contact: string;
    language: Language;
    cooperativeId: string | null;
    technicianId: string | null;
    /** `null` for an invite from the operator. */
    inviterId: string | null;
    status: Generated<'pending' | 'accepted' | 'expired'>;
    expiresAt: Date;
    createdAt: Generated<Date>;
  };
  oneTimeCodes: {
    id: Generated<string>;
    contact: string;
    codeHash: Buffer;
    /** The invite to accept when this code is verified. */
    inviteCode: string | null;
    language: Language;
    /** Wrong guesses; equal on every unexpired code of a contact. */
    attemptCount: number;
    /** The `clientId` of the request that used the code, which only that request may repeat. */
    consumerClientId: string | null;
    expiresAt: Date;
  };
  notificationCursors: {
    plotId: string;
    userId: string;
    /** The last message that a notification job has handled for this user. */
    sequence: number;
    /** In the future while a job is calling the push gateway. */
    lockedUntil: Date;
  };
  rateLimits: {
    key: string;
    consumed: number;
    expiresAt: Date;
  };
}
