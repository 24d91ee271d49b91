import { randomUUID } from 'node:crypto';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import { consumeRateLimit, refundQuota } from '../database/rate-limit';
import { lockActor } from '../plots/visibility';
import { getStorageName } from './file-names';
import { deleteMediaFiles } from './jobs';
import { detectMediaType } from './media-type';
import type { Upload } from './multipart';
import { processPhoto } from './photo';

async function processUpload(content: Buffer) {
  const mediaType = await detectMediaType(content);
  return mediaType.kind === 'photo'
    ? { ...mediaType, ...(await processPhoto(content)) }
    : { ...mediaType, content, thumbnail: undefined, classifierInput: undefined };
}

/** Returns the media key once the files are durable. */
export async function storeUpload(
  { database, mediaStorage }: ServerContext,
  actor: Actor,
  upload: Upload,
): Promise<string> {
  await consumeRateLimit(database, 'uploadBytesPerUser', actor.id, upload.content.length);
  const { content, thumbnail, classifierInput, ...fields } = await processUpload(upload.content);
  const key = randomUUID();
  // The row precedes the files, so that a crash leaves no file that the purge jobs cannot find.
  await database
    .insertInto('media')
    .values({
      ...fields,
      key,
      uploaderId: actor.id,
      fileName: upload.fileName,
      byteCount: content.length,
      thumbnailByteCount: thumbnail?.length,
    })
    .execute();
  try {
    await mediaStorage.writeFile(getStorageName(key), content);
    if (thumbnail) await mediaStorage.writeFile(getStorageName(key, 'thumbnail'), thumbnail);
    if (classifierInput) {
      await mediaStorage.writeFile(getStorageName(key, 'classifier-input'), classifierInput);
    }
    // Throws if the account was deleted meanwhile, in which case its purge may have run already.
    await lockActor(database, actor);
    return key;
  } catch (error) {
    await deleteMediaFiles(mediaStorage, key);
    await database.deleteFrom('media').where('key', '=', key).execute();
    // A phone repeats the upload until the disk has space, and must have its quota left by then.
    await refundQuota(database, 'uploadBytesPerUser', actor.id, upload.content.length);
    throw error;
  }
}
