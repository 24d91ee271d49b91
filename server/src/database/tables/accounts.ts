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
  rateLimits: {
    key: string;
    consumed: number;
    expiresAt: Date;
  };
}
