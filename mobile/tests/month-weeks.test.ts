import { expect, test } from 'vitest';
import { applyLanguage } from '@/i18n';
import { listMonthWeeks } from '@/i18n/dates';

test.each([
  ['en', 6],
  ['es', 5],
  ['pt', 6],
])('in %s, Saturday 1 August 2026 has column index %i', (language, columnIndex) => {
  applyLanguage(language);
  const weeks = listMonthWeeks(2026, 7);
  expect(weeks[0].indexOf('2026-08-01')).toBe(columnIndex);
  expect(weeks[5]).toContain('2026-08-31');
});

test('a month has six full rows that hold its own days only', () => {
  const weeks = listMonthWeeks(2028, 1);
  const dates = weeks.flat().filter(Boolean);
  expect(weeks.map(({ length }) => length)).toEqual([7, 7, 7, 7, 7, 7]);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([29, '2028-02-01', '2028-02-29']);
});
