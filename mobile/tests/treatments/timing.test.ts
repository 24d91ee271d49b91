import { languages } from '@plotside/contract';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { findHarvestDate, findReentryInterval } from '@/components/treatments/safety-intervals';
import { formatRelativeTiming, formatTimingWindow } from '@/components/treatments/treatment-text';
import { applyLanguage } from '@/i18n';
import { createItem } from './fixtures';

const TIME_ZONES = ['Africa/Nairobi', 'America/Lima', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'];

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
    applyLanguage('en');
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ['2026-06-10', '2026-06-15', '10–15 June | 10–15 de junio | 10–15 de junho'],
    ['2026-06-01', '2026-06-01', '1 June | 1 de junio | 1 de junho'],
    [
      '2026-06-28',
      '2026-07-03',
      '28 June – 3 July | 28 de junio – 3 de julio | 28 de junho – 3 de julho',
    ],
    ['2025-06-01', '2025-06-09', '1–9 June 2025 | 1–9 de junio de 2025 | 1–9 de junho de 2025'],
    [
      '2026-12-28',
      '2027-01-03',
      '28 December 2026 – 3 January 2027 | 28 de diciembre de 2026 – 3 de enero de 2027 | 28 de dezembro de 2026 – 3 de janeiro de 2027',
    ],
    ['2026-06-10', null, 'from 10 June | desde el 10 de junio | a partir de 10 de junho'],
    [null, '2026-06-15', 'by 15 June | a más tardar el 15 de junio | até 15 de junho'],
    [null, null, 'no date set | sin fecha | sem data'],
  ])('formats the window from %s to %s', (timingStart, timingEnd, expected) => {
    const texts = languages.map((language) => {
      applyLanguage(language);
      return formatTimingWindow({ timingStart, timingEnd }, '2026-06-08');
    });
    expect(texts.join(' | ')).toBe(expected);
  });

  test.each([
    ['2026-06-08', 'in 2 days'],
    ['2026-06-09', 'tomorrow'],
    ['2026-06-10', undefined],
    ['2026-06-15', 'last day today'],
    ['2026-06-16', '1 day late'],
  ])('relates 10–15 June to %s', (today, expected) => {
    expect(
      formatRelativeTiming({ timingStart: '2026-06-10', timingEnd: '2026-06-15' }, today),
    ).toBe(expected);
  });

  test('the harvest date is the latest over the applied items, until it is reached', () => {
    const items = [
      createItem({ completedAt: '2026-12-20', harvestIntervalDays: 21 }),
      createItem({ completedAt: '2026-12-28', harvestIntervalDays: 3 }),
      createItem({ completedAt: '2026-12-28' }),
      createItem({ harvestIntervalDays: 90 }),
    ];
    expect(
      ['2026-12-28', '2027-01-09', '2027-01-10'].map((today) => findHarvestDate(items, today)),
    ).toEqual(['2027-01-10', '2027-01-10', null]);
  });

  test.each([
    [4, '2026-06-11', true],
    [24, '2026-06-11', true],
    [24, '2026-06-12', false],
    [25, '2026-06-12', true],
    [0, '2026-06-10', false],
    [null, '2026-06-10', false],
  ])(
    'a re-entry interval of %j hours from 10 June may be running on %s: %s',
    (reentryIntervalHours, today, expected) => {
      const items = [createItem({ completedAt: '2026-06-10', reentryIntervalHours })];
      expect(findReentryInterval(items, today) !== null).toBe(expected);
    },
  );

  test('the re-entry interval that ends last is reported', () => {
    const items = [
      createItem({ completedAt: '2026-06-09', reentryIntervalHours: 72 }),
      createItem({ completedAt: '2026-06-10', reentryIntervalHours: 12 }),
    ];
    expect(findReentryInterval(items, '2026-06-10')).toEqual({
      completedAt: '2026-06-09',
      hours: 72,
    });
  });
});
