import { formatDecimal, limits, parseDecimal, type ValidationRule } from '@plotside/contract';
import { getFixedT } from 'i18next';
import type { z } from 'zod';
import { getLanguage } from '.';

const t = getFixedT(null, 'validation');

function translateRule(rule: ValidationRule | undefined, input: unknown): string {
  const parsed = parseDecimal(String(input));
  if (rule === 'ambiguousNumber' && parsed.status === 'ambiguous') {
    const [decimal, integer] = parsed.candidates.map((value) =>
      formatDecimal(value, getLanguage()),
    );
    return t(rule, { decimal, integer });
  }
  return t(rule ?? 'invalid', { maximum: limits.decimalPlaces });
}

/** Returns the message for a failed check. A key with the suffix `_<field name>` takes precedence. */
export function translateIssue(issue: z.core.$ZodIssue): string {
  const context = String(issue.path.at(-1));
  if (issue.input == null || issue.input === '') return t('required', { context });
  switch (issue.code) {
    case 'too_small':
      return issue.inclusive
        ? t('minimum', { minimum: issue.minimum })
        : t('exclusiveMinimum', { context, minimum: issue.minimum });
    case 'too_big':
      return t(issue.origin === 'string' ? 'maximumLength' : 'maximum', { maximum: issue.maximum });
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'integer' : 'invalid');
    case 'custom':
      return translateRule(issue.params?.rule as ValidationRule | undefined, issue.input);
    default:
      return t('invalid');
  }
}
