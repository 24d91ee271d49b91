import { beforeEach, expect, test } from 'vitest';
import { listPlanWarnings } from '@/components/recommendations/plan-warnings';
import { listPlannedItems } from '@/components/treatments/treatment-status';
import { applyLanguage } from '@/i18n';
import { createItem, createTreatment, replaceNoBreakSpaces } from './fixtures';

const today = '2026-06-08';
const WINDOW = { timingStart: '2026-06-10', timingEnd: '2026-06-15' };

beforeEach(() => applyLanguage('en'));

function listReasons({ treatedAreaHa = 0.75, plotAreaHa = 0.75, ...fields }, existingFields = []) {
  const plannedItems = listPlannedItems(existingFields.map(createTreatment), today);
  return listPlanWarnings(
    { treatedAreaHa, items: [createItem(fields)] },
    { plotAreaHa, plannedItems, today },
  ).flatMap(({ reasons }) => reasons.map(replaceNoBreakSpaces));
}

test.each([
  { ...WINDOW, waterVolumeLPerHa: 200 },
  { dose: 10, unit: 'g/L' },
  { timingStart: '2026-06-01', timingEnd: today },
  { treatedAreaHa: 0.25 },
  { treatedAreaHa: 75, plotAreaHa: null },
])('the plan %j has no warning', (fields) => {
  expect(listReasons(fields)).toEqual([]);
});

test.each([
  [{ dose: 250 }, 'If you mean 250 mL/ha, enter 0.25.'],
  [{ dose: 1125, unit: 'kg/ha' }, 'If you mean 1125 g/ha, enter 1.1250.'],
  [{ dose: 30, unit: 'mL/L' }, 'for each litre of water, not for a tank'],
  [{ waterVolumeLPerHa: 20 }, '20 L/ha is very little water'],
  [{ treatedAreaHa: 75 }, 'The plot has only 0.75 ha.'],
  [{ timingStart: '2026-06-02', timingEnd: '2026-06-07' }, 'already passed: 2–7 June'],
])('the plan %j has the warning %j', (fields, expected) => {
  expect(listReasons(fields)).toEqual([expect.stringContaining(expected)]);
});

test.each([
  [{ product: 'COPPER  fungicide' }, 1],
  [{ timingStart: '2026-06-15' }, 1],
  [{ localStatus: 'queued' }, 1],
  [{ timingStart: '2026-06-16' }, 0],
  [{ timingEnd: '2026-06-09' }, 0],
  [{ product: 'Sulfur' }, 0],
  [{ completedAt: '2026-06-02' }, 0],
  [{ withdrawnAt: '2026-06-02T12:00:00Z' }, 0],
  [{ createdAt: '2025-06-01T12:00:00Z' }, 0],
])('an existing treatment %j gives %d warnings of a double application', (existing, expected) => {
  expect(listReasons(WINDOW, [existing])).toHaveLength(expected);
});
