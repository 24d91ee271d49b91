import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatDecimalInput, languages, parseDecimal } from '../src';

describe('parseDecimal', () => {
  test.each([
    ['2,5', 2.5],
    [' 2.5 ', 2.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['2.', 2],
    ['1500', 1500],
    ['1234,567', 1234.567],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['−1', -1],
  ])('reads %j as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ status: 'valid', value });
  });

  test.each([
    ['1.000', [1, 1000]],
    ['1,500', [1.5, 1500]],
    ['12 500', [12.5, 12500]],
    ['025', [0.25, 25]],
    ['005', [0.05, 5]],
  ])('returns both readings of %j', (text, candidates) => {
    expect(parseDecimal(text)).toEqual({ status: 'ambiguous', candidates });
  });

  test.each([
    '2-3',
    '1e3',
    '2 5',
    '1/2',
    '1.2.3',
    '1,5,',
    '.',
    '0x10',
    '2 L',
    '2.0000000000000001',
  ])('refuses %j', (text) => {
    expect(parseDecimal(text)).toEqual({ status: 'invalid' });
  });

  test('reads back every formatted input value', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 999_999 }),
      fc.integer({ min: 0, max: 6 }),
      fc.constantFrom(...languages),
      (digits, decimalPlaces, language) => {
        const value = Number(`${digits}e-${decimalPlaces}`);
        expect(parseDecimal(formatDecimalInput(value, language))).toEqual({
          status: 'valid',
          value,
        });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
