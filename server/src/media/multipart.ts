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

async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { socket } = request.raw;
  const previousTimeoutMs = socket.timeout ?? 0;
  socket.setTimeout(STALL_TIMEOUT_MS);
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw new Error('it has no file in the field "file"');
    // A part of type application/octet-stream is a file even without a name.
    const fileName = (part.filename ?? '').replaceAll('\0', '').slice(0, FILE_NAME_LENGTH);
    return { content: await part.toBuffer(), fileName };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createTooLargeError();
    }
    throw new ApiError('invalidRequest', `The multipart body is invalid: ${String(error)}`);
  } finally {
    socket.setTimeout(previousTimeoutMs);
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
