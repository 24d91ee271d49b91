import type { Message, User } from '@plotside/contract';
import { t } from 'i18next';

/**
 * Names a message's sender for `reader`. A farmer reads "Your technician" only for the current one;
 * a former technician appears by name.
 */
export function getSenderLabel(
  { senderId, senderName, senderKind }: Pick<Message, 'senderId' | 'senderName' | 'senderKind'>,
  reader: Pick<User, 'id' | 'advisor'> | null,
): string {
  if (senderId === reader?.id) return t('sender.you', { ns: 'feed' });
  if (senderName === null) return t('deletedUser');
  if (senderKind === 'panel') return t('sender.panel', { ns: 'feed', name: senderName });
  const isCurrentTechnician = senderId === reader?.advisor?.id;
  return isCurrentTechnician ? t('sender.technician', { ns: 'feed' }) : senderName;
}
