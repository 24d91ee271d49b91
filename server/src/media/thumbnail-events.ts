import { buffer } from 'node:stream/consumers';
import type { ServerContext } from '../context';
import type { MessageRecord } from '../messages/repository';
import type { Audience } from '../realtime/realtime';
import { getStorageName } from './file-names';

/**
 * Sends a new photo message's thumbnails to the other side, which saves it a connection and a
 * request on a slow link. A client that misses one downloads it, so this never rejects.
 */
export async function publishThumbnails(
  { mediaStorage, realtime, logger }: ServerContext,
  audience: Audience,
  message: MessageRecord,
): Promise<void> {
  const recipientId = message.senderKind === 'farmer' ? audience.advisorId : audience.farmerId;
  if (!recipientId) return;
  try {
    for (const { key } of message.media ?? []) {
      const stream = await mediaStorage.readFile(getStorageName(key, 'thumbnail'));
      if (!stream) continue;
      const content = await buffer(stream);
      realtime.publishThumbnail(recipientId, { messageId: message.id, key, content });
    }
  } catch (error) {
    logger.warn({ err: error, messageId: message.id }, 'Thumbnails were not published');
  }
}
