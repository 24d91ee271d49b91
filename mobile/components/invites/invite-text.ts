import type { InvitePreview } from '@plotside/contract';
import { getFixedT } from 'i18next';

const t = getFixedT(null, 'invites');

/** "Demo Technician invites you to Demo Cooperative". */
export function describeInvite({ inviterName, cooperativeName }: InvitePreview): string {
  if (!cooperativeName) return t('offer.toPanel');
  return inviterName
    ? t('offer.fromInviter', { inviterName, cooperativeName })
    : t('offer.fromCooperative', { cooperativeName });
}
