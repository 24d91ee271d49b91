import type { TreatmentItem } from '@plotside/contract';
import moment from 'moment';

type Application = Pick<
  TreatmentItem,
  'completedAt' | 'harvestIntervalDays' | 'reentryIntervalHours'
>;

export interface ReentryInterval {
  completedAt: string;
  hours: number;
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
