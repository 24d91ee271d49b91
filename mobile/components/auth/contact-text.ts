import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Groups a phone number's digits, as in "+254 712 345678". An e-mail address is unchanged. */
export function formatContact(address: string): string {
  return parsePhoneNumberFromString(address, { extract: false })?.formatInternational() ?? address;
}

export function getContactText({ phone, email }: { phone: string | null; email: string | null }) {
  return formatContact(phone ?? email ?? '');
}

/** Whether `query` is part of the E.164 number `phone`, in any grouping and with or without a leading 0. */
export function matchesPhone(phone: string | null | undefined, query: string): boolean {
  return (
    /^[\d\s()+.-]+$/.test(query) && !!phone?.includes(query.replace(/\D/g, '').replace(/^0+/, ''))
  );
}
