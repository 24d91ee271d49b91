import type { OtpSender } from '../dependencies';
import { GATEWAY_TIMEOUT_MS, requestGateway } from './gateway-request';

/** The values of Kannel's `coding` parameter. */
const codings = { sevenBit: '0', ucs2: '2' };

/** The printable ASCII characters of the GSM 03.38 alphabet: all but the backtick. */
const SEVEN_BIT_PATTERN = /^[ -_a-~]*$/;

/** Sends each SMS as a GET of `urlTemplate`, with `{to}`, `{text}` and `{coding}` filled in. */
export function createSmsSender(urlTemplate: string, timeoutMs = GATEWAY_TIMEOUT_MS): OtpSender {
  return {
    channels: ['sms'],
    async sendCode({ contact, text }) {
      const url = urlTemplate
        .replaceAll('{to}', encodeURIComponent(contact.address))
        .replaceAll('{coding}', SEVEN_BIT_PATTERN.test(text) ? codings.sevenBit : codings.ucs2)
        .replaceAll('{text}', encodeURIComponent(text));
      await requestGateway('SMS', url, timeoutMs);
    },
  };
}
