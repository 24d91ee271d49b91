import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Sends `value` as JSON with an ETag, or 304 if the request's If-None-Match has that tag. */
export function sendConditionalJson(reply: FastifyReply, value: unknown): FastifyReply {
  const body = JSON.stringify(value);
  const entityTag = `"${createHash('sha1').update(body).digest('base64url')}"`;
  // Weak, because the same value may be sent with different content encodings.
  reply.header('etag', `W/${entityTag}`);
  return reply.request.headers['if-none-match']?.includes(entityTag)
    ? reply.code(304).send()
    : reply.type('application/json').send(body);
}
