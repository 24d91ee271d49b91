import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

/** The shortest text of a number between 0.000001 and 99999.999999, with a decimal point. */
export const decimalTextArbitrary = fc
  .tuple(fc.oneof(fc.nat(9), fc.nat(999), fc.nat(99_999)), fc.stringMatching(/^(\d{0,5}[1-9])?$/))
  .map(([integer, fraction]) => (fraction ? `${integer}.${fraction}` : String(integer || 1)));

export function replaceNoBreakSpaces(text) {
  return text?.replaceAll('\u00A0', ' ');
}

export function createItem(fields = {}) {
  return {
    id: 'item',
    product: 'Copper fungicide',
    dose: 2,
    unit: 'L/ha',
    timingStart: null,
    timingEnd: null,
    notes: null,
    waterVolumeLPerHa: null,
    harvestIntervalDays: null,
    reentryIntervalHours: null,
    status: fields.completedAt ? 'completed' : 'planned',
    completedAt: null,
    completedNote: null,
    ...fields,
  };
}

export function createTreatment({
  withdrawnAt = null,
  createdAt = '2026-06-01T12:00:00Z',
  localStatus = 'sent',
  ...fields
} = {}) {
  return {
    item: createItem(fields),
    recommendation: { withdrawnAt, createdAt },
    message: { localStatus },
  };
}
