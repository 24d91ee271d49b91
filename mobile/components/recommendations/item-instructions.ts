import type { TreatmentItem } from '@plotside/contract';
import { getFixedT } from 'i18next';
import type { IconName } from '@/components/ui/Icon';

interface Instruction {
  icon: IconName;
  text: string;
}

const t = getFixedT(null, ['recommendations', 'treatments']);

/** Lists the item's notes and those of its intervals that are above 0. */
export function listItemInstructions({
  notes,
  harvestIntervalDays,
  reentryIntervalHours,
}: TreatmentItem): Instruction[] {
  const instructions: Instruction[] = [];
  if (notes) instructions.push({ icon: 'note-text-outline', text: notes });
  if (harvestIntervalDays) {
    const duration = t('treatments:days', { count: harvestIntervalDays });
    instructions.push({
      icon: 'basket-off-outline',
      text: t('card.harvestInterval', { duration }),
    });
  }
  if (reentryIntervalHours) {
    const duration = t('treatments:hours', { count: reentryIntervalHours });
    instructions.push({
      icon: 'hand-back-left-outline',
      text: t('card.reentryInterval', { duration }),
    });
  }
  return instructions;
}
