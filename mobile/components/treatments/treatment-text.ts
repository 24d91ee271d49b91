import { formatDecimal, type TreatmentItem } from '@plotside/contract';
import { getFixedT } from 'i18next';
import { getLanguage } from '@/i18n';
import { countDaysBetween, formatCalendarDate } from '@/i18n/dates';
import type { TimingWindow } from './treatment-status';

type Dose = Pick<TreatmentItem, 'dose' | 'unit'>;

const t = getFixedT(null, 'treatments');

/** "1.5 ha": every digit of `value`, joined to `unit` by a no-break space. */
export function formatMeasurement(value: number | string, unit: string): string {
  return `${formatDecimal(value, getLanguage())}\u00A0${unit}`;
}

/** "2 L/ha". */
export function formatDose({ dose, unit }: Dose): string {
  return formatMeasurement(dose, unit);
}

function formatDateRange(start: string, end: string, today: string): string {
  if (start.slice(0, 4) !== end.slice(0, 4)) {
    return `${formatCalendarDate(start)} – ${formatCalendarDate(end)}`;
  }
  const endText = formatCalendarDate(end, today);
  if (start === end) return endText;
  return start.slice(0, 7) === end.slice(0, 7)
    ? `${Number(start.slice(8))}–${endText}`
    : `${formatCalendarDate(start, end)} – ${endText}`;
}

/**
 * "10–15 June", "28 June – 3 July", "from 10 June", "by 15 June" or "no date set". The year is
 * omitted only when the whole window lies in the year of `today`.
 */
export function formatTimingWindow(
  { timingStart, timingEnd }: TimingWindow,
  today: string,
): string {
  if (timingStart && timingEnd) return formatDateRange(timingStart, timingEnd, today);
  if (timingStart) return t('window.from', { date: formatCalendarDate(timingStart, today) });
  if (timingEnd) return t('window.until', { date: formatCalendarDate(timingEnd, today) });
  return t('window.none');
}

/** "in 2 days", "last day today" or "3 days late"; `undefined` on any other day of the window. */
export function formatRelativeTiming(
  { timingStart, timingEnd }: TimingWindow,
  today: string,
): string | undefined {
  if (timingStart && today < timingStart) {
    const days = countDaysBetween(today, timingStart);
    return days === 1 ? t('timing.tomorrow') : t('timing.upcoming', { days });
  }
  if (!timingEnd || today < timingEnd) return undefined;
  const count = countDaysBetween(timingEnd, today);
  return count === 0 ? t('timing.lastDay') : t('timing.late', { count });
}

/** "2 L/ha · 10–15 June". It must not be truncated. */
export function formatTreatmentSummary(item: Dose & TimingWindow, today: string): string {
  return `${formatDose(item)} · ${formatTimingWindow(item, today)}`;
}

/** Joins distinct product names with semicolons, since a name such as "2,4-D" has a comma. */
export function formatProductList(products: readonly string[]): string {
  return [...new Set(products)].join('; ');
}
