import type { Member } from '@plotside/contract';
import { getFixedT } from 'i18next';
import { getContactText } from '@/components/auth/contact-text';
import { joinDetails } from '@/components/plots/plot-text';

const t = getFixedT(null, 'invites');

/** A member has no name until profile setup. */
export function getMemberName(member: Member): string {
  return member.name || getContactText(member);
}

/** "Technician · 12 farmers" for an advisor, and "Technician: Demo Technician" for a farmer. */
export function describeMember(member: Member, members: Member[]): string {
  if (member.role !== 'farmer') {
    const count = members.filter(({ advisorId }) => advisorId === member.id).length;
    return joinDetails(t(`role.${member.role}`), t('members.farmerCount', { count }));
  }
  const advisor = members.find(({ id }) => id === member.advisorId);
  return advisor
    ? t('members.assignedTo', { name: getMemberName(advisor) })
    : t('members.unassigned');
}

/** Lists the members who can be given farmers, as options of an `OptionSheet`. */
export function listAdvisorOptions(members: Member[]) {
  return members
    .filter(({ role }) => role !== 'farmer')
    .map((advisor) => ({
      value: advisor.id,
      label: getMemberName(advisor),
      description: describeMember(advisor, members),
    }));
}
