/** Leaves out the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

export const APP_SCHEME = 'plotside';

const INVITE_LINK_PREFIX = `${APP_SCHEME}://invite/`;

export function buildInviteLink(code: string): string {
  return INVITE_LINK_PREFIX + code;
}

/** Accepts a code or an invite link, ignoring case, spaces and dashes. */
export function normalizeInviteCode(input: string): string {
  return input
    .toUpperCase()
    .replace(INVITE_LINK_PREFIX.toUpperCase(), '')
    .replace(/[\s\u2010-\u2015-]/g, '');
}
