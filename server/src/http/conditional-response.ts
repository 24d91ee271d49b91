import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Sets `digest` as the ETag and returns `value`, or sets 304 if If-None-Match has that tag. */
export function applyEntityTag<Value extends object>(
  reply: FastifyReply,
  value: Value,
  digest = createHash('sha1').update(JSON.stringify(value)).digest('base64url'),
): Value | undefined {
  const entityTag = `"${digest}"`;
  // Weak, because the same value may be sent with different content encodings.
  reply.header('etag', `W/${entityTag}`);
  if (!reply.request.headers['if-none-match']?.includes(entityTag)) return value;
  reply.code(304);
  return undefined;
}
