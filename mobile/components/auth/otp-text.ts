import { limits } from '@plotside/contract';

const CODE_PATTERN = new RegExp(`(\\d{${limits.otpLength}})(?!\\d)`);

/** Returns the digits typed so far, or the code inside a pasted message. */
export function extractOtp(text: string): string {
  const pastedCode = CODE_PATTERN.exec(text.replace(/[\s-]/g, ''))?.[1];
  const isExtraKeystroke = /^\d+$/.test(text) && text.length === limits.otpLength + 1;
  return pastedCode && !isExtraKeystroke
    ? pastedCode
    : text.replace(/\D/g, '').slice(0, limits.otpLength);
}
