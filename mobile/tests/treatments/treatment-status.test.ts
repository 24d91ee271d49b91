import { describe, expect, test } from 'vitest';
import {
  getTreatmentStatus,
  listOpenTreatments,
  listRecentWithdrawals,
} from '@/components/treatments/treatment-status';
import { createTreatment } from './fixtures';

const WINDOW = { timingStart: '2026-06-10', timingEnd: '2026-06-15' };
/** Noon in the time zone of the test run. */
const withdrawnAt = new Date(2026, 5, 9, 12).toISOString();

const listProducts = (treatments) => treatments.map(({ item }) => item.product);

test.each([
  [WINDOW, '2026-06-09', 'planned'],
  [WINDOW, '2026-06-10', 'due'],
  [WINDOW, '2026-06-15', 'due'],
  [WINDOW, '2026-06-16', 'overdue'],
  [{ timingStart: '2026-06-10' }, '2027-01-01', 'due'],
  [{ timingEnd: '2026-06-15' }, '2026-06-01', 'due'],
  [{}, '2030-01-01', 'planned'],
  [{ ...WINDOW, completedAt: '2026-06-12' }, '2026-07-01', 'completed'],
  [{ ...WINDOW, withdrawnAt }, '2026-06-12', 'withdrawn'],
  [{ withdrawnAt, completedAt: '2026-06-12' }, '2026-06-12', 'completedWithdrawn'],
  [{ ...WINDOW, localStatus: 'queued' }, '2026-06-12', 'unsent'],
  [{ ...WINDOW, localStatus: 'failed' }, '2026-06-12', 'unsent'],
])('%j on %s is %s', (fields, today, expected) => {
  expect(getTreatmentStatus(createTreatment(fields), today)).toBe(expected);
});

describe('open treatments', () => {
  test('are ordered by urgency, without completed, withdrawn or unsent ones', () => {
    const treatments = [
      { product: 'July', timingStart: '2026-07-01' },
      { product: 'Late June', timingStart: '2026-06-20' },
      { product: 'Undated' },
      { product: 'Due', ...WINDOW },
      { product: 'Overdue', timingEnd: '2026-06-05' },
      { product: 'Completed', completedAt: '2026-06-02' },
      { product: 'Withdrawn', withdrawnAt },
      { product: 'Unsent', localStatus: 'queued' },
    ].map(createTreatment);
    expect(listProducts(listOpenTreatments(treatments, '2026-06-12'))).toEqual([
      'Overdue',
      'Due',
      'Late June',
      'July',
      'Undated',
    ]);
  });

  test.each([{ timingEnd: '2025-06-15' }, { timingStart: '2025-06-10' }, {}])(
    'put the current plan before an item %j left open a year ago',
    (window) => {
      const treatments = [
        { product: 'Abandoned', ...window, createdAt: '2025-06-01T12:00:00Z' },
        { product: 'Current', ...WINDOW },
      ].map(createTreatment);
      expect(listProducts(listOpenTreatments(treatments, '2026-06-02'))).toEqual([
        'Current',
        'Abandoned',
      ]);
    },
  );
});

describe('recent withdrawals', () => {
  test('are listed for seven days', () => {
    const treatments = [createTreatment({ withdrawnAt })];
    expect(listRecentWithdrawals(treatments, '2026-06-15')).toEqual(treatments);
    expect(listRecentWithdrawals(treatments, '2026-06-16')).toEqual([]);
  });

  test('omit applied items and products that the correction keeps', () => {
    const treatments = [
      { product: 'Sulfur', completedAt: '2026-05-01' },
      { product: 'Sulfur', withdrawnAt },
      { product: 'Neem oil', withdrawnAt, completedAt: '2026-06-08' },
      { product: 'Copper fungicide', withdrawnAt },
      { product: 'copper fungicide' },
    ].map(createTreatment);
    expect(listProducts(listRecentWithdrawals(treatments, '2026-06-10'))).toEqual(['Sulfur']);
  });
});
