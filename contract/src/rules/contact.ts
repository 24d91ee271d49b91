import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { z } from 'zod';

export interface Contact {
  channel: 'sms' | 'email';
  /** An E.164 phone number or a lower-case e-mail address. */
  address: string;
}

const emailSchema = z.email();

/**
 * Returns the canonical form of a typed contact, or `null` if it is invalid.
 * A phone number without a calling code needs `defaultCountry`.
 */
export function normalizeContact(input: string, defaultCountry?: CountryCode): Contact | null {
  // Text copied from a contacts app is wrapped in invisible direction marks.
  const text = input.replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '').trim();
  if (text.includes('@')) {
    const address = text.toLowerCase();
    return emailSchema.safeParse(address).success ? { channel: 'email', address } : null;
  }
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phoneNumber?.isValid() ? { channel: 'sms', address: phoneNumber.number } : null;
}
