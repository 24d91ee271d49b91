import type { Language } from '@plotside/contract';
import { createInstance } from 'i18next';
import { en, type Translations } from './en';
import { es } from './es';
import { pt } from './pt';

export const resources: Record<Language, { translation: Translations }> = {
  en: { translation: en },
  es: { translation: es },
  pt: { translation: pt },
};

const i18n = createInstance();
// Every output is plain text, so HTML escaping would corrupt names.
void i18n.init({ resources, initAsync: false, interpolation: { escapeValue: false } });

export function translateText(
  language: Language,
  key: keyof Translations,
  values: Record<string, string | number> = {},
): string {
  return i18n.t(key, { lng: language, replace: values });
}
