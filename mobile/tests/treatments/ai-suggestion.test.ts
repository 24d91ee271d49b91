import { expect, test } from 'vitest';
import {
  findLatestHint,
  formatCondition,
  formatConfidence,
} from '@/components/recommendations/ai-suggestion';
import { applyLanguage } from '@/i18n';

test.each([
  ['en', 'anthracnose', 'Anthracnose'],
  ['es', 'anthracnose', 'Antracnosis'],
  ['pt', 'anthracnose', 'Antracnose'],
  ['es', 'coffee_berry_disease', 'Coffee berry disease'],
  ['en', 'constructor', 'Constructor'],
  ['en', 'fusarium_sp.:wilt', 'Fusarium sp.:wilt'],
])('in %s, the condition %s reads %j', (language, id, expected) => {
  applyLanguage(language);
  expect(formatCondition(id)).toBe(expected);
});

test('a confidence never reads as certain or impossible', () => {
  expect([0.0004, 0.78, 0.999].map(formatConfidence)).toEqual(['<1%', '78%', '>99%']);
});

test('the form suggests only the hint of the latest analyzed report, while it is recent', () => {
  const unsure = {
    aiCandidates: [{ condition: 'rust', confidence: 0.4 }],
    createdAt: '2026-06-01T12:00:00Z',
  };
  const sure = { ...unsure, aiHint: 'rust' };
  const text = { createdAt: unsure.createdAt };
  expect(findLatestHint([unsure, sure, text], '2026-06-02')).toBe('rust');
  expect(findLatestHint([sure, unsure], '2026-06-02')).toBeUndefined();
  expect(findLatestHint([sure], '2026-08-01')).toBeUndefined();
});
