import { createHash, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { ApiError, limits, type ParsedRouteRequest, type Session } from '@plotside/contract';
import type { ServerContext } from '../context';
import { consumeRateLimit, refundQuota } from '../database/rate-limit';
import { translateText } from '../i18n/translate';
import { applyInvite } from '../invites/acceptance';
import { getPendingInvite } from '../invites/repository';
import { publishReassignments } from '../users/assignments';
import { getProfile } from '../users/profile';
import { findAccountByContact, insertIndependentFarmer } from '../users/repository';
import { assertDeliverable, deliverCode } from './code-delivery';
import { lockContact, parseContact } from './contacts';
import { consumeCode, insertCode } from './repository';
import { createSession } from './sessions';

const CODE_HASH_BYTES = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Six digits are too few for a fast hash: a copy of the table would reveal them at once. */
function hashCode(code: string, address: string): Promise<Buffer> {
  return deriveKey(code, address, CODE_HASH_BYTES);
}

/** Never reads `users`, so neither the result nor its timing shows whether the account exists. */
export async function requestOtp(
  context: ServerContext,
  request: ParsedRouteRequest<'requestOtp'>['body'],
): Promise<void> {
  const { database } = context;
  const contact = parseContact(request.contact);
  const inviteCode = request.inviteCode ?? null;
  const invite =
    inviteCode === null ? null : await getPendingInvite(database, inviteCode, contact.address);
  assertDeliverable(context, contact);
  // The counter outlives a deleted account, so its key holds a digest.
  const contactDigest = createHash('sha256').update(contact.address).digest('base64url');
  await consumeRateLimit(database, 'otpPerContact', contactDigest);

  const language = request.language ?? invite?.language ?? 'en';
  const code = String(randomInt(10 ** limits.otpLength)).padStart(limits.otpLength, '0');
  const codeHash = await hashCode(code, contact.address);
  try {
    await deliverCode(context, {
      purpose: 'otp',
      contact,
      code,
      subject: translateText(language, 'otpSubject'),
      text: translateText(language, 'otpText', { code, minutes: limits.otpLifetimeMinutes }),
    });
  } catch (error) {
    await refundQuota(database, 'otpPerContact', contactDigest);
    throw error;
  }
  // Stored after delivery, so that a refunded request never leaves a code to guess.
  await database.transaction().execute(async (transaction) => {
    await lockContact(transaction, contact.address);
    await insertCode(transaction, { contact: contact.address, codeHash, inviteCode, language });
  });
}

/** Signs in, creating the account if necessary and accepting the invite given with the request. */
export async function verifyOtp(
  context: ServerContext,
  request: ParsedRouteRequest<'verifyOtp'>['body'],
): Promise<Session> {
  const { address } = parseContact(request.contact);
  const codeHash = await hashCode(request.code, address);
  const result = await context.database.transaction().execute(async (transaction) => {
    await lockContact(transaction, address);
    const code = await consumeCode(transaction, address, codeHash, request.clientId);
    // Throwing here would roll back the counted attempt.
    if (!code) return null;
    const { id } =
      (await findAccountByContact(transaction, address)) ??
      (await insertIndependentFarmer(transaction, address, code.language));
    const reassignments = code.inviteCode
      ? await applyInvite(transaction, { id, contact: address }, code.inviteCode)
      : [];
    const token = await createSession(transaction, id);
    return { reassignments, session: { token, user: await getProfile(transaction, id) } };
  });
  if (!result) throw new ApiError('invalidOtp', 'code is wrong, expired or out of attempts');
  await publishReassignments(context, result.reassignments);
  return result.session;
}
