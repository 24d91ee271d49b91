import type { TreatmentItem } from '@plotside/contract';
import moment from 'moment';
import type { Treatment } from '@/store/recommendations';
import { isSameProduct } from './treatment-status';

type Application = Pick<
  TreatmentItem,
  'completedAt' | 'harvestIntervalDays' | 'reentryIntervalHours'
>;

export interface ReentryInterval {
  completedAt: string;
  hours: number;
}

/** Lists the items of every recommendation in the chain of corrections of `recommendationId`. */
function listCorrectionItems(
  treatments: readonly Treatment[],
  recommendationId: string,
): TreatmentItem[] {
  const correction = treatments.find(
    ({ recommendation, message }) =>
      recommendation.replacedRecommendationId === recommendationId &&
      message.localStatus === 'sent',
  )?.recommendation;
  return correction ? [...correction.items, ...listCorrectionItems(treatments, correction.id)] : [];
}

/**
 * Returns `item` with the longest intervals that it or a correction of it gives for its product.
 * A correction never shortens an interval, since the original dose is what was applied.
 */
export function applyCorrectedIntervals(
  item: TreatmentItem,
  treatments: readonly Treatment[],
): TreatmentItem {
  const versions = [item, ...listCorrectionItems(treatments, item.recommendationId)].filter(
    (version) => isSameProduct(version, item),
  );
  const findLongest = (field: 'harvestIntervalDays' | 'reentryIntervalHours') =>
    Math.max(...versions.map((version) => version[field] ?? 0)) || item[field];
  return {
    ...item,
    harvestIntervalDays: findLongest('harvestIntervalDays'),
    reentryIntervalHours: findLongest('reentryIntervalHours'),
  };
}

/**
 * Returns the latest date on which a harvest interval of `items` ends, or `null` if none is running.
 * `null` does not mean that harvest is safe: an interval may not have been given.
 */
export function findHarvestDate(items: readonly Application[], today: string): string | null {
  const endDates = items.flatMap(({ completedAt, harvestIntervalDays }) =>
    completedAt && harvestIntervalDays
      ? moment.utc(completedAt).add(harvestIntervalDays, 'days').format('YYYY-MM-DD')
      : [],
  );
  return (
    endDates
      .filter((date) => date > today)
      .sort()
      .at(-1) ?? null
  );
}

/** The time of an application is not recorded, so the interval counts from the end of its day. */
function getLatestEndMs({ completedAt, hours }: ReentryInterval): number {
  return moment.utc(completedAt).add(1, 'day').add(hours, 'hours').valueOf();
}

/** Returns the re-entry interval that ends last, among those that may still be running `today`. */
export function findReentryInterval(
  items: readonly Application[],
  today: string,
): ReentryInterval | null {
  const intervals = items
    .flatMap(({ completedAt, reentryIntervalHours: hours }) =>
      completedAt && hours ? { completedAt, hours } : [],
    )
    .filter((interval) => getLatestEndMs(interval) > moment.utc(today).valueOf())
    .sort((first, second) => getLatestEndMs(first) - getLatestEndMs(second));
  return intervals.at(-1) ?? null;
}
