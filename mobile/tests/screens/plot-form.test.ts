import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCoordinate, splitCoordinatePair } from '@/components/plots/coordinates';
import {
  formatPinInput,
  getPlotFormValues,
  parsePin,
  plotFormSchema,
} from '@/components/plots/plot-form';
import { translateIssue } from '@/i18n/validation';

const REQUIRED_VALUES = {
  ...getPlotFormValues(undefined, 'en'),
  name: 'North field',
  crop: 'Maize',
};

test.each([
  ['36.821', 'lng', 36.821],
  ['36,821', 'lng', 36.821],
  [' −1,286° ', 'lat', -1.286],
  ['- 12.5', 'lat', -12.5],
  ['1.286 s', 'lat', -1.286],
  ['77.03°O', 'lng', -77.03],
  ['32,5 L', 'lng', 32.5],
  ['0', 'lat', 0],
  ['-1.286 S', 'lat', NaN],
  ['36.8 E', 'lat', NaN],
  [`1°17'11"S`, 'lat', NaN],
  ['1e1', 'lng', NaN],
  ['-', 'lng', NaN],
])('the coordinate %j as %s is %d', (text, axis, expected) => {
  expect(parseCoordinate(text, axis)).toBe(expected);
});

test.each([
  ['-1.286, 36.821', { lat: '-1.286', lng: '36.821' }],
  ['-12.04,-77.03', { lat: '-12.04', lng: '-77.03' }],
  ['-12,04; -77,03', { lat: '-12,04', lng: '-77,03' }],
  ['1.286° S 36.821° E', { lat: '1.286° S', lng: '36.821° E' }],
  ['36,821', null],
  ['36, 82', null],
  ['- 12.5', null],
])('the pasted text %j splits into %j', (text, expected) => {
  expect(splitCoordinatePair(text)).toEqual(expected);
});

test('a pin is unchanged by a pass through the form', () => {
  const generateDegrees = (maximum) =>
    fc.integer({ min: -maximum * 1e6, max: maximum * 1e6 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(generateDegrees(90), generateDegrees(180), (lat, lng) => {
      expect(parsePin(formatPinInput({ lat, lng }))).toEqual({ lat, lng });
    }),
    { seed: 1 },
  );
});

test('an untouched edit form saves the same values', () => {
  const plot = {
    name: 'North field',
    crop: 'Maize',
    variety: null,
    areaHa: 1.125,
    lat: 0,
    lng: 36.821,
  };
  expect(plotFormSchema.parse(getPlotFormValues(plot, 'es'))).toEqual(plot);
});

test.each([
  [{ lat: '91', lng: '0' }, 'lat', 'Must be 90 or less'],
  [{ lat: '0', lng: '-181' }, 'lng', 'Must be -180 or more'],
  [{ lat: 'north', lng: '0' }, 'lat', 'Enter one number, such as 2.5'],
  [{ lat: '0' }, 'lng', 'Fill in this field'],
  [{ lng: '0' }, 'lat', 'Fill in this field'],
  [{ areaHa: '0' }, 'areaHa', 'Must be above 0'],
  [{ name: 'x'.repeat(41) }, 'name', 'Use 40 characters or fewer'],
])('%j is refused at %s', (values, fieldName, expected) => {
  const [issue] = plotFormSchema.safeParse({ ...REQUIRED_VALUES, ...values }, { reportInput: true })
    .error.issues;
  expect([issue.path, translateIssue(issue)]).toEqual([[fieldName], expected]);
});
