import { randomUUID } from 'node:crypto';
import { doseUnits, languages } from '@plotside/contract';
import { startTestServer } from '@plotside/dev/testing/test-server';
import fc from 'fast-check';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { listProductSuggestions } from '@/components/recommendations/product-suggestions';
import {
  createFormValues,
  EMPTY_ITEM,
  recommendationFormSchema,
} from '@/components/recommendations/recommendation-form';
import { formatDose } from '@/components/treatments/treatment-text';
import { applyLanguage } from '@/i18n';
import { translateIssue } from '@/i18n/validation';
import { createItem, decimalTextArbitrary, PROPERTY_OPTIONS } from './fixtures';

beforeEach(() => applyLanguage('en'));

function parseForm(...items) {
  const values = {
    diagnosis: 'Leaf blight',
    withdrawalReason: '',
    treatedAreaHa: '',
    items: items.map((fields) => ({
      ...EMPTY_ITEM,
      product: 'Copper fungicide',
      dose: '2',
      unit: 'L/ha',
      ...fields,
    })),
  };
  return recommendationFormSchema.safeParse(values, { reportInput: true });
}

function listErrors(fields) {
  return parseForm(fields).error?.issues.map((issue) => [issue.path.at(-1), translateIssue(issue)]);
}

describe('typing a treatment', () => {
  test.each([
    ['2,5', 2.5],
    [' 2.5 ', 2.5],
    [',5', 0.5],
    ['0,125', 0.125],
  ])('reads the dose %j as %d', (dose, expected) => {
    expect(parseForm({ dose }).data.items[0].dose).toBe(expected);
  });

  test.each([
    ['dose', '1.000', 'Do you mean 1 or 1000?'],
    ['dose', '05', 'Do you mean 0.5 or 5?'],
    ['dose', '2-3', 'Enter one number, such as 2.5'],
    ['dose', '1e3', 'Enter one number, such as 2.5'],
    ['dose', '−1', 'Dose must be above 0'],
    ['dose', '0', 'Dose must be above 0'],
    ['dose', ' ', 'Enter the dose'],
    ['dose', '0.0000001', 'Use 6 decimal places or fewer'],
    ['unit', null, 'Choose a unit'],
    ['product', '  ', 'Enter the product'],
    ['waterVolumeLPerHa', '0', 'Must be above 0'],
    ['waterVolumeLPerHa', '1,000', 'Do you mean 1 or 1000?'],
    ['harvestIntervalDays', '1,5', 'Enter a whole number'],
    ['reentryIntervalHours', '721', 'Must be 720 or less'],
  ])('refuses %s %j', (name, value, expected) => {
    expect(listErrors({ [name]: value })).toEqual([[name, expected]]);
  });

  test('reports an inverted window together with the errors of other fields', () => {
    expect(listErrors({ dose: '', timingStart: '2026-06-15', timingEnd: '2026-06-10' })).toEqual([
      ['dose', 'Enter the dose'],
      ['timingEnd', 'The end cannot be before the start'],
    ]);
  });

  test('ignores the leading zero of an interval', () => {
    expect(parseForm({ harvestIntervalDays: '07' }).data.items[0].harvestIntervalDays).toBe(7);
  });

  test('distinguishes a blank interval from 0', () => {
    expect(parseForm({ harvestIntervalDays: '0' }).data.items[0]).toMatchObject({
      harvestIntervalDays: 0,
      reentryIntervalHours: null,
      waterVolumeLPerHa: null,
    });
  });
});

test('a typed dose is stored by the server and shown with the same digits', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { technician, farmer, plot } = await server.createConversation();
  const entryArbitrary = fc.record({
    text: decimalTextArbitrary,
    mark: fc.constantFrom('.', ','),
    unit: fc.constantFrom(...doseUnits),
  });
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { minLength: 10, maxLength: 10 }),
    fc.constantFrom(...languages),
    async (entries, language) => {
      // A fourth decimal place is what choosing the decimal reading of "1.125" enters.
      const items = entries.map(({ text, mark, unit }) => ({
        unit,
        dose: text.replace(/\.\d{3}$/, '$&0').replace('.', mark),
      }));
      const params = { id: plot.id };
      await technician.callRoute('postRecommendation', {
        params,
        body: { clientId: randomUUID(), ...parseForm(...items).data },
      });
      const { messages } = await farmer.callRoute('listMessages', { params, query: { limit: 1 } });
      applyLanguage(language);
      expect(messages[0].recommendation.items.map(formatDose)).toEqual(
        entries.map(
          ({ text, unit }) => `${text.replace('.', language === 'en' ? '.' : ',')}\u00A0${unit}`,
        ),
      );
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});

test('a prefilled correction submits the values of its original', () => {
  const numberArbitrary = decimalTextArbitrary.map(Number);
  const fieldsArbitrary = fc.record({
    dose: numberArbitrary,
    unit: fc.constantFrom(...doseUnits),
    waterVolumeLPerHa: fc.option(numberArbitrary),
    harvestIntervalDays: fc.option(fc.nat(365)),
    reentryIntervalHours: fc.option(fc.nat(720)),
  });
  const property = fc.property(
    fieldsArbitrary,
    fc.option(numberArbitrary),
    fc.constantFrom(...languages),
    (fields, treatedAreaHa, language) => {
      const values = createFormValues(
        { diagnosis: 'Rust', treatedAreaHa, items: [createItem(fields)] },
        language,
      );
      expect(recommendationFormSchema.parse(values)).toMatchObject({
        treatedAreaHa,
        items: [fields],
      });
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['', ['Copper fungicide', 'Óleo de nim', 'Sulfur']],
  [' FUNG', ['Copper fungicide', 'Fungal mix']],
  ['oleo', ['Óleo de nim']],
  ['Sulfur', []],
  ['pper', []],
])('suggests earlier products for %j', (text, expected) => {
  expect(
    listProductSuggestions(['Copper fungicide', 'Óleo de nim', 'Sulfur', 'Fungal mix'], text),
  ).toEqual(expected);
});
