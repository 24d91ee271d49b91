import { doseUnits, languages, parseDecimal } from '@plotside/contract';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { listAmountRows, listMissingAmountTexts } from '@/components/treatments/amount-text';
import { calculateAmounts } from '@/components/treatments/amounts';
import { applyLanguage } from '@/i18n';
import { decimalTextArbitrary, PROPERTY_OPTIONS, replaceNoBreakSpaces } from './fixtures';

beforeEach(() => applyLanguage('en'));

function createInputs(dose, unit, waterVolumeLPerHa, tankSizeL, areaHa) {
  return {
    item: { dose, unit, waterVolumeLPerHa },
    treatedAreaHa: areaHa,
    plotAreaHa: areaHa,
    tankSizeL,
  };
}

/** Maps each row's label to one of its fields. */
function readRows(inputs, field = 'value') {
  const { totalRows, tankRows } = listAmountRows(inputs);
  return Object.fromEntries(
    [...totalRows, ...tankRows].map((row) => [row.label, row[field]].map(replaceNoBreakSpaces)),
  );
}

describe('amounts to mix', () => {
  test.each([
    [2, 'L/ha', 200, 20, 0.5, '200 mL in 20 L of water', '1 L, in 5 tanks'],
    [1.5, 'kg/ha', 300, 15, 0.25, '75 g in 15 L of water', '375 g, in 5 tanks'],
    [3, 'g/L', 400, 20, 0.1, '60 g in 20 L of water', '120 g, in 2 tanks'],
    [2.5, 'mL/L', null, 16, 1, '40 mL in 16 L of water', undefined],
    [2, 'L/ha', null, 20, 0.25, undefined, '500 mL'],
    [2, 'L/ha', null, 20, null, undefined, undefined],
    [0.1, 'L/ha', null, null, 3, undefined, '0.3 L'],
    [0.1, 'L/ha', null, null, 0.05, undefined, '5 mL'],
    [0.01, 'kg/ha', null, null, 3, undefined, '30 g'],
    [0.25, 'kg/ha', null, null, 1.5, undefined, '375 g'],
    [0.75, 'L/ha', null, null, 1.5, undefined, '1125 mL'],
    [0.075, 'g/L', null, 15, null, 'about 1.13 g in 15 L of water', undefined],
    [250, 'kg/ha', null, null, 10, undefined, '2500 kg'],
    [2, 'L/ha', 200, null, 1.5, undefined, '3 L'],
    [2, 'L/ha', 300, 16, null, 'about 107 mL in 16 L of water', undefined],
    [0.000001, 'kg/ha', 300, 16, null, 'about 0.0000533 g in 16 L of water', undefined],
    [5, 'g/L', 200, 20, 0.1, '100 g in 20 L of water', '100 g, in 1 tank'],
  ])(
    '%d %s with water %j, tank %j and area %j',
    (dose, unit, water, tank, area, perTank, total) => {
      const rows = readRows(createInputs(dose, unit, water, tank, area));
      expect([rows['Per full tank'], rows['For this plot']]).toEqual([perTank, total]);
    },
  );

  test('gives a partly filled last tank its own amount, and shows the arithmetic', () => {
    const inputs = createInputs(2, 'L/ha', 200, 16, 0.5);
    expect(readRows(inputs)).toEqual({
      'For this plot': '1 L, in 6 full tanks and part of another',
      'Water in total': '100 L',
      'Per full tank': '160 mL in 16 L of water',
      'Last tank, partly filled': '40 mL in 4 L of water',
    });
    expect(Object.values(readRows(inputs, 'note'))).toEqual([
      '2 L/ha × 0.5 ha',
      '200 L/ha × 0.5 ha',
      '2 L/ha × 16 L ÷ 200 L/ha',
      '2 L/ha × 4 L ÷ 200 L/ha',
    ]);
  });

  test('omits the full tank when the area needs less than one', () => {
    expect(readRows(createInputs(2, 'L/ha', 200, 20, 0.025))).toEqual({
      'For this plot': '50 mL',
      'Water in total': '5 L',
      'One tank, partly filled': '50 mL in 5 L of water',
    });
  });

  test("uses the recommendation's area and names it when the plot's differs", () => {
    const inputs = { ...createInputs(2, 'L/ha', null, null, 0.5), plotAreaHa: 4 };
    expect(readRows(inputs)).toEqual({ 'For the 0.5 ha to treat': '1 L' });
  });

  test.each([
    ['L/ha', null, null, /^No area.*No water volume.*per tank\.$/],
    ['L/ha', 200, null, /^No area[^.]*\.$/],
    ['g/L', null, 1, /^No water volume[^.]*total for the plot\.$/],
    ['g/L', 200, 1, /^$/],
  ])('names the missing values for %s with water %j and area %j', (unit, water, area, expected) => {
    expect(listMissingAmountTexts(createInputs(2, unit, water, 20, area)).join(' ')).toMatch(
      expected,
    );
  });
});

describe('for any valid input', () => {
  const SCALE = 30;

  /** The reference arithmetic uses integers: `text` times 10 to the power of `SCALE`. */
  function toScaledInteger(text) {
    const [integer, fraction = ''] = text.split('.');
    return BigInt(integer + fraction.padEnd(SCALE, '0'));
  }

  /** Checks `quantity`, in mL or g, against the product of `factors` divided by `divisor`. */
  function expectQuantity(quantity, factors, divisor = '1') {
    const one = toScaledInteger('1');
    const multiply = (texts) =>
      texts.reduce((product, text) => (product * toScaledInteger(text)) / one, one);
    const expected = multiply(factors);
    const actual = multiply([
      quantity.value,
      ['L', 'kg'].includes(quantity.unit) ? '1000' : '1',
      divisor,
    ]);
    const error = actual > expected ? actual - expected : expected - actual;
    expect(quantity.value).toMatch(/^\d+(\.\d*[1-9])?$/);
    expect(actual).toBeGreaterThan(0n);
    expect(quantity.isExact).toBe(error === 0n);
    expect(error * 200n).toBeLessThanOrEqual(expected);
  }

  const inputArbitrary = fc.record({
    dose: decimalTextArbitrary,
    unit: fc.constantFrom(...doseUnits),
    water: decimalTextArbitrary,
    tank: decimalTextArbitrary,
    area: decimalTextArbitrary,
  });

  test('an amount is exact, or is marked approximate and is within 0.5%, and is never 0', () => {
    const property = fc.property(inputArbitrary, ({ dose, unit, water, tank, area }) => {
      const amounts = calculateAmounts(
        { dose: Number(dose), unit, waterVolumeLPerHa: Number(water) },
        Number(area),
        Number(tank),
      );
      const isPerHectare = unit === 'L/ha' || unit === 'kg/ha';
      const expectMixture = (mixture, volume) => {
        expectQuantity(mixture.water, [volume, '1000']);
        if (isPerHectare) expectQuantity(mixture.product, [dose, '1000', volume], water);
        else expectQuantity(mixture.product, [dose, volume]);
      };
      expectQuantity(amounts.totalProduct, [dose, area, isPerHectare ? '1000' : water]);

      const totalWater = (toScaledInteger(water) * toScaledInteger(area)) / toScaledInteger('1');
      const remainder = String(totalWater % toScaledInteger(tank)).padStart(SCALE + 1, '0');
      expect(amounts.fullTankCount).toBe(Number(totalWater / toScaledInteger(tank)));
      if (amounts.fullTankCount === 0) expect(amounts.fullTank).toBeNull();
      else expectMixture(amounts.fullTank, tank);
      if (BigInt(remainder) === 0n) expect(amounts.partialTank).toBeNull();
      else
        expectMixture(
          amounts.partialTank,
          `${remainder.slice(0, -SCALE)}.${remainder.slice(-SCALE)}`,
        );
    });
    const [minimum, maximum] = ['0.000001', '99999.999999'];
    const examples = doseUnits.flatMap((unit) => [
      [{ unit, dose: minimum, water: minimum, tank: minimum, area: minimum }],
      [{ unit, dose: minimum, water: maximum, tank: minimum, area: minimum }],
      [{ unit, dose: maximum, water: maximum, tank: maximum, area: maximum }],
    ]);
    fc.assert(property, { ...PROPERTY_OPTIONS, examples });
  });

  test('nothing converts between hectares and litres without a water volume', () => {
    const property = fc.property(inputArbitrary, ({ dose, unit, tank, area }) => {
      const amounts = calculateAmounts(
        { dose: Number(dose), unit, waterVolumeLPerHa: null },
        Number(area),
        Number(tank),
      );
      const presentFields = Object.keys(amounts).filter((field) => amounts[field] !== null);
      expect(presentFields).toEqual([unit.endsWith('/L') ? 'fullTank' : 'totalProduct']);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a total has one reading in every language', () => {
    const property = fc.property(
      inputArbitrary,
      fc.constantFrom(...languages),
      ({ dose, area }, language) => {
        applyLanguage(language);
        const [value] = Object.values(
          readRows(createInputs(Number(dose), 'L/ha', null, null, Number(area))),
        );
        const text = value.split(' ').at(-2);
        expect(parseDecimal(text).status).toBe('valid');
        expect(text).not.toContain(language === 'en' ? ',' : '.');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
