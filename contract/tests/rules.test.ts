import { expect, test } from 'vitest';
import {
  combineCropChecks,
  createRequiredTextSchema,
  findCropId,
  getPhotoCropCheck,
  getSeason,
  normalizeContact,
  normalizeInviteCode,
  suggestCrops,
} from '../src';

test.each([
  ['0712 345 678', '+254712345678'],
  ['\u202A+254 712-345-678\u202C', '+254712345678'],
  [' Name@Example.com ', 'name@example.com'],
  ['0712', undefined],
  ['name@', undefined],
])('normalizeContact converts %j to %j', (input, expected) => {
  expect(normalizeContact(input, 'KE')?.address).toBe(expected);
});

test.each(['acde 3467', 'ACDE-3467', ' plotside://invite/acde3467'])(
  'normalizeInviteCode accepts %j',
  (input) => {
    expect(normalizeInviteCode(input)).toBe('ACDE3467');
  },
);

test.each([
  [' MAIZ ', 'en', 'maize'],
  ['cana de acucar', 'es', 'sugarcane'],
  ['batata', 'pt', 'potato'],
  ['batata', 'es', null],
  ['Moringa', 'en', null],
])('findCropId maps %j in %s to %s', (text, language, expected) => {
  expect(findCropId(text, language)).toBe(expected);
});

test("suggestCrops lists names in the reader's language first", () => {
  expect(suggestCrops('mil', 'en').map((crop) => crop.id)).toEqual(['millet', 'maize']);
});

test('a photo is notCrop from a confidence of 0.7', () => {
  expect(getPhotoCropCheck({ isCrop: false, confidence: 0.69 })).toBe('crop');
  expect(getPhotoCropCheck({ isCrop: false, confidence: 0.7 })).toBe('notCrop');
  expect(getPhotoCropCheck({ isCrop: true, confidence: 0.99 })).toBe('crop');
});

test('notCrop takes precedence over unchecked, and unchecked over crop', () => {
  expect(combineCropChecks(['crop', 'unchecked', 'notCrop'])).toBe('notCrop');
  expect(combineCropChecks(['crop', 'unchecked'])).toBe('unchecked');
  expect(combineCropChecks(['crop', 'crop'])).toBe('crop');
});

test('the season follows the time zone', () => {
  const instant = new Date('2025-12-31T22:00:00Z');
  expect(getSeason(instant, 'Africa/Nairobi')).toBe('2026');
  expect(getSeason(instant, 'America/Lima')).toBe('2025');
});

test('text keeps emoji and loses only what PostgreSQL cannot store', () => {
  expect(createRequiredTextSchema(20).parse(' 🌽 a\0b \uD83C ')).toBe('🌽 ab \uFFFD');
});
