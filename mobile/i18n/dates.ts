import { t } from 'i18next';
import moment, { type MomentInput } from 'moment';

const DAYS_PER_WEEK = 7;
/** Every month is laid out in this many rows, so that a calendar keeps its height. */
const WEEKS_PER_MONTH = 6;

/** The `YYYY-MM-DD` date of an instant in the device's time zone. */
export function toLocalDate(instant: MomentInput): string {
  return moment(instant).format('YYYY-MM-DD');
}

/** The days from one `YYYY-MM-DD` date to another; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** "10 June 2026", or "10 June" in the year of `today`. The date never shifts with the time zone. */
export function formatCalendarDate(date: string, today?: string): string {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  return moment
    .utc(date)
    .format(t(isCurrentYear ? 'dateFormats.dayMonth' : 'dateFormats.dayMonthYear'));
}

/** "June 2026". `monthIndex` starts at 0. */
export function formatMonth(year: number, monthIndex: number): string {
  return moment.utc([year, monthIndex]).format(t('dateFormats.monthYear'));
}

/** A month's `YYYY-MM-DD` dates in the language's weeks, with `null` for other months' days. */
export function listMonthWeeks(year: number, monthIndex: number): (string | null)[][] {
  const firstDay = moment.utc([year, monthIndex]).startOf('week');
  return Array.from({ length: WEEKS_PER_MONTH }, (_, weeks) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, days) => {
      const day = firstDay.clone().add({ weeks, days });
      return day.month() === monthIndex ? day.format('YYYY-MM-DD') : null;
    }),
  );
}

/** "09:41". */
export function formatTime(instant: string): string {
  return moment(instant).format('HH:mm');
}

/** "Today", "Yesterday", or the date. */
export function formatDay(date: string, today: string): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return t('today');
  return ageInDays === 1 ? t('yesterday') : formatCalendarDate(date, today);
}

/** A list row's short timestamp: "09:41", "Yesterday", "Monday", "2 Jun" or "2 Jun 2025". */
export function formatActivityTime(instant: string, today: string): string {
  const date = toLocalDate(instant);
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays <= 0) return formatTime(instant);
  if (ageInDays === 1) return t('yesterday');
  if (ageInDays < DAYS_PER_WEEK) return moment(instant).format('dddd');
  return moment(instant).format(date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
}

/** "0:24". */
export function formatDuration(durationSec: number): string {
  return moment.utc(Math.floor(durationSec) * 1000).format('m:ss');
}
