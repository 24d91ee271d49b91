import { normalizeSearchText, type TreatmentItem } from '@plotside/contract';
import { countDaysBetween, toLocalDate } from '@/i18n/dates';
import type { Treatment } from '@/store/recommendations';

export type TimingWindow = Partial<Pick<TreatmentItem, 'timingStart' | 'timingEnd'>>;
export type TimingStatus = 'planned' | 'due' | 'overdue';
export type TreatmentStatus =
  TimingStatus | 'completed' | 'withdrawn' | 'completedWithdrawn' | 'unsent';

/** The number of days for which the strip repeats a withdrawal. */
const WITHDRAWAL_WARNING_DAYS = 7;
const STALE_AFTER_DAYS = 30;
/** Sorts after every calendar date. */
const NO_DATE = '9999';

/** Both ends of the window are inclusive. An item without dates is never due or overdue. */
export function getTimingStatus(
  { timingStart, timingEnd }: TimingWindow,
  today: string,
): TimingStatus {
  if (timingEnd && today > timingEnd) return 'overdue';
  if (timingStart) return today < timingStart ? 'planned' : 'due';
  return timingEnd ? 'due' : 'planned';
}

export function getTreatmentStatus(
  { item, recommendation, message }: Treatment,
  today: string,
): TreatmentStatus {
  if (message.localStatus !== 'sent') return 'unsent';
  const isCompleted = item.status === 'completed';
  if (recommendation.withdrawnAt) return isCompleted ? 'completedWithdrawn' : 'withdrawn';
  return isCompleted ? 'completed' : getTimingStatus(item, today);
}

/** Whether the farmer has the treatment and is still expected to apply it. */
export function isTreatmentOpen({ item, recommendation, message }: Treatment): boolean {
  return message.localStatus === 'sent' && item.status === 'planned' && !recommendation.withdrawnAt;
}

/** Ignores case, accents and spacing. */
export function isSameProduct(first: { product: string }, second: { product: string }): boolean {
  return normalizeSearchText(first.product) === normalizeSearchText(second.product);
}

export function isBeforeWindow({ timingStart }: TimingWindow, date: string): boolean {
  return !!timingStart && date < timingStart;
}

function getSortKey(item: TimingWindow, today: string): string {
  if (getTimingStatus(item, today) !== 'planned') return `0${item.timingEnd ?? NO_DATE}`;
  return `1${item.timingStart ?? NO_DATE}`;
}

/** Whether the item's last date, or else its recommendation, is more than `STALE_AFTER_DAYS` old. */
function isStale({ item, recommendation }: Treatment, today: string): boolean {
  const lastDate = item.timingEnd ?? item.timingStart ?? toLocalDate(recommendation.createdAt);
  return countDaysBetween(lastDate, today) > STALE_AFTER_DAYS;
}

/**
 * Lists the open treatments, next first: overdue and due ones by end date, upcoming ones by start
 * date, then undated ones. Stale ones come last, so that they do not hide the current plan.
 */
export function listOpenTreatments(treatments: readonly Treatment[], today: string): Treatment[] {
  const openTreatments = treatments.filter(isTreatmentOpen);
  return [
    ...openTreatments
      .filter((treatment) => !isStale(treatment, today))
      .sort((first, second) =>
        getSortKey(first.item, today).localeCompare(getSortKey(second.item, today)),
      ),
    ...openTreatments.filter((treatment) => isStale(treatment, today)).reverse(),
  ];
}

/** Lists the items that are still to be applied, including queued ones and excluding stale ones. */
export function listPlannedItems(treatments: readonly Treatment[], today: string): TreatmentItem[] {
  return treatments
    .filter((treatment) => treatment.message.localStatus !== 'failed' && !isStale(treatment, today))
    .filter(({ item, recommendation }) => item.status === 'planned' && !recommendation.withdrawnAt)
    .map(({ item }) => item);
}

/**
 * Lists the recently withdrawn items that were not applied. A product that is open or was
 * recommended again is left out. `treatments` is in feed order.
 */
export function listRecentWithdrawals(
  treatments: readonly Treatment[],
  today: string,
): Treatment[] {
  return treatments.filter(({ item, recommendation: { withdrawnAt } }, index) => {
    if (!withdrawnAt || item.status === 'completed') return false;
    if (countDaysBetween(toLocalDate(withdrawnAt), today) >= WITHDRAWAL_WARNING_DAYS) return false;
    return !treatments.some(
      (other, otherIndex) =>
        !other.recommendation.withdrawnAt &&
        (otherIndex > index || isTreatmentOpen(other)) &&
        isSameProduct(other.item, item),
    );
  });
}

export function listAppliedProducts(items: readonly TreatmentItem[]): string[] {
  return items.filter(({ status }) => status === 'completed').map(({ product }) => product);
}
