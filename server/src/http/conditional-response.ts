import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/**
 * Sends `value` as JSON with `digest` as its ETag, or 304 if the request's If-None-Match has that
 * tag.
 */
export function sendConditionalJson(
  reply: FastifyReply,
  value: object,
  digest = createHash('sha1').update(JSON.stringify(value)).digest('base64url'),
): FastifyReply {
  const entityTag = `"${digest}"`;
  // Weak, because the same value may be sent with different content encodings.
  reply.header('etag', `W/${entityTag}`);
  return reply.request.headers['if-none-match']?.includes(entityTag)
    ? reply.code(304).send()
    : reply.send(value);
}
