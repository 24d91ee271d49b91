import { z } from 'zod';
import { limits } from '../limits';

/** Identifies a failed custom check in `issue.params.rule`, so that the app can translate it. */
export type ValidationRule =
  'tooManyDecimals' | 'endBeforeStart' | 'ambiguousNumber' | 'invalidNumber';

export const idSchema = z.guid().toLowerCase();

/** The idempotency key of a write. It is unique per sender. */
export const clientIdSchema = z.string().regex(/^[ -~]{1,100}$/);

export const instantSchema = z.iso.datetime();

/** A date without a time zone. Years outside 1900-2199 are refused. */
export const calendarDateSchema = z.iso.date().regex(/^(19|20|21)/);

/** A sequence, revision, version or count; it fits a PostgreSQL `integer`. */
export const counterSchema = z.int32().nonnegative();

export const languages = ['en', 'es', 'pt'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** Removes NUL and replaces unpaired surrogates, neither of which PostgreSQL can store. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

function createTextSchema(maximumLength: number) {
  return z.string().overwrite(sanitizeText).trim().max(maximumLength);
}

export function createRequiredTextSchema(maximumLength: number) {
  return createTextSchema(maximumLength).min(1);
}

/** Blank text becomes `null`; an omitted field stays `undefined`. */
export function createOptionalTextSchema(maximumLength: number) {
  return createTextSchema(maximumLength)
    .transform((text) => text || null)
    .nullish();
}

/** A number above 0 that is stored and shown without rounding. */
export function createPositiveDecimalSchema(maximum: number) {
  return z
    .number()
    .positive()
    .max(maximum)
    .refine((value) => Number(value.toFixed(limits.decimalPlaces)) === value, {
      error: `Expected at most ${limits.decimalPlaces} decimal places`,
      params: { rule: 'tooManyDecimals' satisfies ValidationRule },
    });
}

export const idParamsSchema = z.object({ id: idSchema });
