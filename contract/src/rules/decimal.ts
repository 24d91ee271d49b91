import { z } from 'zod';
import type { Language, ValidationRule } from '../schemas/primitives';

export type ParsedDecimal =
  | { status: 'valid'; value: number }
  | { status: 'empty' }
  | { status: 'invalid' }
  /** The text has a reading with a decimal mark (first candidate) and one without (second). */
  | { status: 'ambiguous'; candidates: [number, number] };

const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[., ]\d{3}$/;
/** What remains of "0,25" when a keypad ignores the comma. */
const LEADING_ZERO_PATTERN = /^-?0+[1-9]\d*$/;
const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Thousands groups followed by a different decimal mark, as in "1.234,5". */
const GROUPED_PATTERN = /^-?[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?!\1)[.,]\d+$/;
/** A double keeps 15 significant digits; a longer number would be rounded silently. */
const MAXIMUM_SIGNIFICANT_DIGITS = 15;

function countSignificantDigits(text: string): number {
  return text.replace(/\D/g, '').replace(/^0+|0+$/g, '').length;
}

/** Reads a typed number. A comma and a point are both decimal marks, in every language. */
export function parseDecimal(input: string): ParsedDecimal {
  const text = input.trim().replace(/\s/g, ' ').replace(/^[−–]/, '-');
  if (text === '') return { status: 'empty' };
  if (AMBIGUOUS_PATTERN.test(text)) {
    const readAs = (separator: string) => Number(text.replace(/[., ]/, separator));
    return { status: 'ambiguous', candidates: [readAs('.'), readAs('')] };
  }
  if (LEADING_ZERO_PATTERN.test(text)) {
    return { status: 'ambiguous', candidates: [Number(text.replace('0', '0.')), Number(text)] };
  }
  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  const plainText = groupSeparator ? text.replaceAll(groupSeparator, '') : text;
  return PLAIN_PATTERN.test(plainText) && countSignificantDigits(text) <= MAXIMUM_SIGNIFICANT_DIGITS
    ? { status: 'valid', value: Number(plainText.replace(',', '.')) }
    : { status: 'invalid' };
}

/** Writes every digit of `value` with the language's decimal mark and no thousands separator. */
export function formatDecimal(value: number | string, language: Language): string {
  return language === 'en' ? String(value) : String(value).replace('.', ',');
}

/** Formats `value` for an input field, so that `parseDecimal` reads it back: 1.125 is "1.1250". */
export function formatDecimalInput(value: number, language: Language): string {
  const text = formatDecimal(value, language);
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}

/** Converts a field's text to a number, or to `null` when blank. Pipe it into the value's schema. */
export const decimalTextSchema = z.string().transform((text, context): number | null => {
  const parsed = parseDecimal(text);
  if (parsed.status === 'valid') return parsed.value;
  if (parsed.status === 'empty') return null;
  const rule: ValidationRule = parsed.status === 'ambiguous' ? 'ambiguousNumber' : 'invalidNumber';
  context.addIssue({ code: 'custom', message: `The number is ${parsed.status}`, params: { rule } });
  return z.NEVER;
});
