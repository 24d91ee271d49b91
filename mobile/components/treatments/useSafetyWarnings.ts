import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { formatCalendarDate } from '@/i18n/dates';
import { findHarvestDate, findReentryInterval } from './safety-intervals';
import { selectAppliedItems } from './treatment-selectors';

interface SafetyWarning {
  icon: IconName;
  title: string;
}

/** The running harvest and re-entry intervals. They cover the whole plot, never a single item. */
export function useSafetyWarnings(plotId: string): SafetyWarning[] {
  const { t } = useTranslation('treatments');
  const today = useToday();
  const items = useAppSelector((state) => selectAppliedItems(state, plotId));
  const harvestDate = findHarvestDate(items, today);
  const reentry = findReentryInterval(items, today);
  const warnings: SafetyWarning[] = [];
  if (harvestDate) {
    warnings.push({
      icon: 'basket-off-outline',
      title: t('doNotHarvest', { date: formatCalendarDate(harvestDate, today) }),
    });
  }
  if (reentry) {
    warnings.push({
      icon: 'hand-back-left-outline',
      title: t('doNotEnter', {
        duration: t('hours', { count: reentry.hours }),
        date: formatCalendarDate(reentry.completedAt, today),
      }),
    });
  }
  return warnings;
}
