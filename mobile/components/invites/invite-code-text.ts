import { buildInviteLink, limits, normalizeInviteCode } from '@plotside/contract';

const LINK_PATTERN = new RegExp(buildInviteLink('[\\w-]+'), 'i');

/** Reads a typed code, or the link inside a pasted invitation. */
export function extractInviteCode(text: string): string {
  return normalizeInviteCode(LINK_PATTERN.exec(text)?.[0] ?? text);
}

/** Splits a code in two groups, for reading aloud: "4KQ7 MPXC". */
export function formatInviteCode(code: string): string {
  const groupLength = limits.inviteCodeLength / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
