import type { Coordinates } from '@/services/platform-services';

type Axis = keyof Coordinates;

/** About 11 cm. */
const DECIMAL_PLACES = 6;

/** The initials in English, Spanish and Portuguese: O is "oeste" and L is "leste". */
const hemisphereSigns: Record<Axis, Record<string, number>> = {
  lat: { N: 1, S: -1 },
  lng: { E: 1, L: 1, W: -1, O: -1 },
};

const COORDINATE_PATTERN = /^([+−–-]?)\s*(\d+[.,]?\d*|[.,]\d+)\s*[°º]?\s*([A-Z]?)$/;
const PAIR_SEPARATOR_PATTERN = /,\s+|;|,(?=-?\d+\.)|\s+(?=-?\d)/;

/**
 * Reads decimal degrees, or returns `NaN`. A coordinate is below 1,000, so a point or a comma is
 * always the decimal mark. Either a sign or a hemisphere letter may be given.
 */
export function parseCoordinate(text: string, axis: Axis): number {
  const [, sign, digits, hemisphere] = COORDINATE_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  if (!digits || (sign && hemisphere)) return NaN;
  const degrees = Number(digits.replace(',', '.'));
  if (hemisphere) return degrees * (hemisphereSigns[axis][hemisphere] ?? NaN);
  return sign && sign !== '+' ? -degrees : degrees;
}

/** Splits "-1.286, 36.821", as map apps copy it. Returns `null` for any other text. */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  const [lat = '', lng = '', ...rest] = text.trim().split(PAIR_SEPARATOR_PATTERN).filter(Boolean);
  // "36, 82" is more likely one number with a stray space.
  const hasDecimals = [lat, lng].every((part) => /[.,]\d/.test(part));
  const isValid = !isNaN(parseCoordinate(lat, 'lat') + parseCoordinate(lng, 'lng'));
  return rest.length === 0 && hasDecimals && isValid ? { lat, lng } : null;
}

/** Uses a decimal point in every language, as map apps do. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(DECIMAL_PLACES)));
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;
}
