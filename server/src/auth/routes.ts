import { limits, rateLimits } from '@plotside/contract';
import { consumeQuota, consumeRateLimit } from '../database/rate-limit';
import { getClientAddress } from '../http/client-address';
import type { RouteHandlers } from '../http/route-handlers';
import { requestOtp, verifyOtp } from './service';

/** Every attempt of every code that one address may request. It bounds the hashing work. */
const VERIFICATIONS_PER_ADDRESS = {
  ...rateLimits.authPerAddress,
  maximum: rateLimits.authPerAddress.maximum * limits.otpAttempts,
};

export const authHandlers = {
  getAuthOptions: ({ otpSender, settings }) =>
    Promise.resolve({ channels: [...otpSender.channels], smsCountries: settings.smsCountries }),

  async requestOtp(context, { request, body }) {
    await consumeRateLimit(context.database, 'authPerAddress', getClientAddress(request));
    await requestOtp(context, body);
  },

  async verifyOtp(context, { request, body }) {
    const address = getClientAddress(request);
    await consumeQuota(
      context.database,
      'verificationsPerAddress',
      VERIFICATIONS_PER_ADDRESS,
      address,
    );
    return verifyOtp(context, body);
  },

  async signOut({ database, realtime }, { actor }) {
    await database.deleteFrom('sessions').where('id', '=', actor.sessionId).execute();
    realtime.disconnectSession(actor.sessionId);
  },
} satisfies Partial<RouteHandlers>;
