import { writeWithStorageRecovery } from '@/sync/cache/storage-recovery';
import { addDraftReplyTarget, enqueueMessage, type OutgoingMessage } from '@/sync/outbox/messages';
import { createSessionThunk } from './thunk';

/**
 * Queues a text, and resolves once it is stored on the device. Omitted reply ids come from the
 * plot's draft. The draft's reply target is cleared, and so is its text if that is what was sent.
 */
export const sendText = createSessionThunk(
  'messages/sendText',
  (request: OutgoingMessage & { text: string }, context) => {
    const message = addDraftReplyTarget(context, request);
    return writeWithStorageRecovery(context, (sql) => enqueueMessage(context, sql, message));
  },
);
