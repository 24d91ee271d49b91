import multipart from '@fastify/multipart';
import { ApiError, limits } from '@plotside/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export interface Upload {
  content: Buffer;
  fileName: string;
}

/** The file, part headers, boundaries and ignored fields. */
const MAXIMUM_BODY_BYTES = limits.uploadBytes + 64 * 1024;
const MAXIMUM_RESERVED_BYTES_PER_USER = 64 * 1024 * 1024;
const MAXIMUM_RESERVED_BYTES = 256 * 1024 * 1024;
const RETRY_AFTER_SEC = 5;
const STALL_TIMEOUT_MS = 60_000;
const FILE_NAME_LENGTH = 200;

/** The declared sizes of the uploads that this process is receiving or processing. */
const reservations = new Set<{ userId: string; byteCount: number }>();

export async function registerMultipartParser(http: FastifyInstance): Promise<void> {
  await http.register(multipart, {
    limits: { fileSize: limits.uploadBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
}

/** Returns the function that releases the reservation. */
function reserveMemory(userId: string, byteCount: number): () => void {
  let totalBytes = byteCount;
  let userBytes = byteCount;
  for (const reservation of reservations) {
    totalBytes += reservation.byteCount;
    if (reservation.userId === userId) userBytes += reservation.byteCount;
  }
  if (totalBytes > MAXIMUM_RESERVED_BYTES || userBytes > MAXIMUM_RESERVED_BYTES_PER_USER) {
    throw new ApiError('rateLimited', 'Too many uploads are in progress', RETRY_AFTER_SEC);
  }
  const reservation = { userId, byteCount };
  reservations.add(reservation);
  return () => reservations.delete(reservation);
}

function createTooLargeError(): ApiError {
  return new ApiError('payloadTooLarge', `The file exceeds ${limits.uploadBytes} bytes`);
}

async function readFilePart(request: FastifyRequest): Promise<Upload> {
  // The parser would wait forever for a request that was aborted before it started listening.
  if (request.raw.destroyed) throw new Error('the request was aborted');
  const part = await request.file();
  if (part?.fieldname !== 'file') throw new Error('it has no file in the field "file"');
  // By itself, the parser reports the size limit only after it has read the whole body.
  if (part.file.truncated) throw createTooLargeError();
  part.file.once('limit', () => part.file.destroy(createTooLargeError()));
  // A part of type application/octet-stream is a file even without a name.
  const fileName = (part.filename ?? '').replaceAll('\0', '').slice(0, FILE_NAME_LENGTH);
  return { content: await part.toBuffer(), fileName };
}

async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { socket } = request.raw;
  const previousTimeoutMs = socket.timeout ?? 0;
  socket.setTimeout(STALL_TIMEOUT_MS);
  try {
    return await readFilePart(request);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalidRequest', `The multipart body is invalid: ${String(error)}`);
  } finally {
    socket.setTimeout(previousTimeoutMs);
    // Discards the rest, for clients that read the response only after sending everything.
    request.raw.unpipe().resume();
  }
}

/** Reads the multipart field `file`, and counts it against the memory limit until `store` ends. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  userId: string,
  store: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupportedMediaType', 'Expected Content-Type multipart/form-data');
  }
  const bodyBytes = Number(request.headers['content-length'] ?? MAXIMUM_BODY_BYTES);
  if (bodyBytes > MAXIMUM_BODY_BYTES) throw createTooLargeError();
  const releaseMemory = reserveMemory(userId, bodyBytes);
  try {
    return await store(await readUpload(request));
  } finally {
    releaseMemory();
  }
}
