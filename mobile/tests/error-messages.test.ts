import { expect, test } from 'vitest';
import '@/i18n';
import { translateError } from '@/i18n/errors';

test.each([
  [{ code: 'inviteInvalid' }, 'Invite not valid, ask your technician'],
  [{ code: 'rateLimited', retryAfterSeconds: 61 }, 'Too many tries. Wait 2 min and try again.'],
  [new Error('database or disk is full'), 'Your phone is full. Free some space and try again.'],
  [{ code: 'codeOfALaterRelease' }, 'Something went wrong. Try again.'],
])('translateError maps %o to its message', (error, expected) => {
  expect(translateError(error)).toBe(expected);
});
