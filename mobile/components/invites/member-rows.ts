import { normalizeSearchText, type Member } from '@plotside/contract';
import { matchesPhone } from '@/components/auth/contact-text';

const SECTIONS = ['unassigned', 'advisors', 'farmers'] as const;

function getSection({ role, advisorId }: Member): (typeof SECTIONS)[number] {
  if (role !== 'farmer') return 'advisors';
  return advisorId ? 'farmers' : 'unassigned';
}

/** Lists the members that match every word of `query`, or its number, each section after its name. */
export function buildMemberRows(members: Member[], query: string) {
  const words = normalizeSearchText(query).split(' ');
  const matches = members.filter(({ name, phone, email }) => {
    const text = normalizeSearchText(`${name} ${email ?? ''}`);
    return words.every((word) => text.includes(word)) || matchesPhone(phone, query);
  });
  return SECTIONS.flatMap((section) => {
    const sectionMembers = matches.filter((member) => getSection(member) === section);
    return sectionMembers.length > 0 ? [section, ...sectionMembers] : [];
  });
}
