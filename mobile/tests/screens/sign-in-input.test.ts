import { languages } from '@plotside/contract';
import { expect, test } from 'vitest';
import { formatCountry, listAllowedCountries, searchCountries } from '@/components/auth/countries';
import { extractOtp } from '@/components/auth/otp-text';
import { extractInviteCode } from '@/components/invites/invite-code-text';

test.each([
  ['12a', '12'],
  ['123 456', '123456'],
  ['1234567', '123456'],
  ['99123456', '123456'],
  ['012345 is your Plotside code. It lasts 10 minutes.', '012345'],
])('the one-time code in %j is %j', (text, expected) => {
  expect(extractOtp(text)).toBe(expected);
});

test.each([
  ' 4kq7-mpxc ',
  'plotside://invite/4KQ7MPXC',
  'Join me on Plotside. Enter the code 4KQ7MPXC in the app, or open plotside://invite/4KQ7MPXC.',
])('%j holds the invite code', (text) => {
  expect(extractInviteCode(text)).toBe('4KQ7MPXC');
});

test.each(languages)('every country with a calling code has a name in %s', (language) => {
  const labels = listAllowedCountries([]).map((country) => formatCountry(country, language));
  expect(labels.length).toBeGreaterThan(200);
  expect(labels.filter((label) => label.startsWith('undefined'))).toEqual([]);
});

test.each([
  ['quenia', 'pt', ['KE']],
  [' PERU', 'es', ['PE']],
  ['+254', 'en', ['KE']],
])('the search %j in %s finds %j', (query, language, expected) => {
  expect(searchCountries(listAllowedCountries([]), query, language)).toEqual(expected);
});
