import { ApiError } from '@plotside/contract';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { consumeRateLimit } from '../database/rate-limit';
import type { ByteRange } from '../dependencies';
import type { RouteHandlers } from '../http/route-handlers';
import { createNotFoundError } from '../plots/visibility';
import { getStorageName } from './file-names';
import { receiveUpload } from './multipart';
import { THUMBNAIL_CONTENT_TYPE } from './photo';
import { selectVisibleMedia } from './repository';
import { storeUpload } from './service';

const UNSATISFIABLE_RANGE = -1;

/** A malformed header and a request for several ranges get the whole file, as RFC 9110 allows. */
function getRequestedRange(reply: FastifyReply, byteCount: number): ByteRange | undefined {
  const header = reply.request.headers.range;
  if (!header?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(byteCount, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${byteCount}`);
    throw new ApiError('rangeNotSatisfiable', `Range is outside the file's ${byteCount} bytes`);
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export const mediaHandlers = {
  async uploadMedia(context, { actor, request }) {
    await consumeRateLimit(context.database, 'uploadsPerUser', actor.id);
    return receiveUpload(request, actor.id, async (upload) => ({
      key: await storeUpload(context, actor, upload),
    }));
  },

  async downloadMedia({ database, mediaStorage }, { actor, params, query, reply }) {
    const media = await selectVisibleMedia(database, actor, params.key)
      .select(['contentType', 'byteCount', 'thumbnailByteCount'])
      .executeTakeFirstOrThrow(createNotFoundError);
    const byteCount = query.variant ? media.thumbnailByteCount : media.byteCount;
    if (byteCount === null) throw new ApiError('notFound', 'A voice note has no thumbnail');
    const range = getRequestedRange(reply, byteCount);
    const stream = await mediaStorage.readFile(getStorageName(params.key, query.variant), range);
    if (!stream) throw createNotFoundError();
    if (range) {
      reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`);
    }
    reply.headers({
      'content-type': query.variant ? THUMBNAIL_CONTENT_TYPE : media.contentType,
      'content-length': range ? range.end - range.start + 1 : byteCount,
      'accept-ranges': 'bytes',
      'cache-control': 'private, max-age=31536000, immutable',
      vary: 'Authorization, Origin',
    });
    return stream;
  },
} satisfies Partial<RouteHandlers>;
