import { expect, test } from 'vitest';
import { applyCorrectedIntervals } from '@/components/treatments/safety-intervals';
import { createItem } from './fixtures';

const APPLIED_FIELDS = { completedAt: '2026-06-10', harvestIntervalDays: 14 };

/** One recommendation per entry, each of which corrects the one before it. */
function createCorrectionChain(entries) {
  return entries.map(({ localStatus = 'sent', ...fields }, index) => {
    const item = createItem({ ...fields, recommendationId: index });
    return {
      item,
      recommendation: { id: index, replacedRecommendationId: index - 1, items: [item] },
      message: { localStatus },
    };
  });
}

test.each([
  [[], 14, null],
  [[{ harvestIntervalDays: 30, reentryIntervalHours: 48 }], 30, 48],
  [[{}, { product: 'copper FUNGICIDE', harvestIntervalDays: 21 }], 21, null],
  [[{ harvestIntervalDays: 7 }], 14, null],
  [[{ product: 'Sulfur', harvestIntervalDays: 30 }], 14, null],
  [[{ harvestIntervalDays: 30, localStatus: 'failed' }], 14, null],
])(
  'after the corrections %j, an applied item has intervals of %j days and %j hours',
  (corrections, harvestIntervalDays, reentryIntervalHours) => {
    const treatments = createCorrectionChain([APPLIED_FIELDS, ...corrections]);
    expect(applyCorrectedIntervals(treatments[0].item, treatments)).toMatchObject({
      harvestIntervalDays,
      reentryIntervalHours,
    });
  },
);
