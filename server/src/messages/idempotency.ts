import type { Database } from '../database/connection';
import {
  appendMessage,
  createClientIdConflictError,
  type AppendedMessage,
  type AppendRequest,
} from './append';
import { selectMessages, type MessageRecord } from './repository';

/**
 * Finds the message of an earlier attempt, for a request that must know this before it appends.
 * Throws `clientIdConflict` if the `clientId` belongs to a message that fails `isSameRequest`.
 */
export async function findRepeatedMessage(
  transaction: Database,
  { senderId, clientId }: { senderId: string; clientId: string },
  isSameRequest: (message: MessageRecord) => boolean,
): Promise<MessageRecord | undefined> {
  const message = await selectMessages(transaction)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (message && !isSameRequest(message)) throw createClientIdConflictError();
  return message;
}

/** Appends a message for which `findRepeatedMessage` found no earlier attempt. */
export async function appendNewMessage(
  transaction: Database,
  request: AppendRequest,
): Promise<AppendedMessage> {
  const result = await appendMessage(transaction, request);
  if (result.outcome === 'duplicate') throw createClientIdConflictError();
  return result;
}
