import { ApiError, type Contact } from '@plotside/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import pTimeout from 'p-timeout';
import type { ServerContext } from '../context';
import { consumeQuota, refundQuota } from '../database/rate-limit';
import type { CodeMessage } from '../dependencies';

/** Leaves a slow link 4 s of the app's `requestTimeoutMs` to carry the refusal. */
const DELIVERY_TIMEOUT_MS = 6000;
const SMS_QUOTA = { name: 'smsPerDay', subject: 'server', windowSec: 86_400 };
/** Invites stop at this share of the daily SMS total, so that people can still sign in. */
const INVITE_SMS_SHARE = 0.5;

/** Throws unless the operator's settings allow a message to `contact`. */
export function assertDeliverable(
  { settings, otpSender }: Pick<ServerContext, 'settings' | 'otpSender'>,
  { channel, address }: Contact,
): void {
  if (!otpSender.channels.includes(channel)) {
    throw new ApiError('channelUnavailable', `The ${channel} channel is not configured`);
  }
  if (channel !== 'sms' || settings.smsCountries.length === 0) return;
  if (!settings.smsCountries.includes(parsePhoneNumberFromString(address)?.country ?? '')) {
    throw new ApiError('countryNotAllowed', "The phone number's country is not in SMS_COUNTRIES");
  }
}

/** Sends `message` within the daily SMS total, or throws `rateLimited` or `deliveryFailed`. */
export async function deliverCode(
  { database, settings, otpSender, logger }: ServerContext,
  message: CodeMessage,
): Promise<void> {
  const { channel } = message.contact;
  const { name, subject, windowSec } = SMS_QUOTA;
  if (channel === 'sms') {
    const share = message.purpose === 'invite' ? INVITE_SMS_SHARE : 1;
    const limit = { maximum: Math.ceil(settings.smsDailyLimit * share), windowSec };
    await consumeQuota(database, name, limit, subject).catch((error: unknown) => {
      if (error instanceof ApiError) logger.warn('An SMS was refused by SMS_DAILY_LIMIT');
      throw error;
    });
  }
  try {
    await pTimeout(otpSender.sendCode(message), { milliseconds: DELIVERY_TIMEOUT_MS });
  } catch (error) {
    logger.warn({ err: error, channel }, 'Code delivery failed');
    // A gateway that timed out may still send, and bill, the message.
    const isTimeout = error instanceof Error && error.name === 'TimeoutError';
    if (channel === 'sms' && !isTimeout) await refundQuota(database, name, subject);
    throw new ApiError('deliveryFailed', `The ${channel} gateway did not accept the message`);
  }
}
