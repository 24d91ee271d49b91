import type { Language } from '@plotside/contract';
import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/es';
import 'moment/locale/pt-br';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';
import nativeNames from './language-names.json';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Each language under its own name. */
export const languageNames: Record<Language, string> = nativeNames;

const momentLocales: Record<Language, string> = { en: 'en', es: 'es', pt: 'pt-br' };

void i18next.use(initReactI18next).init({
  resources: { en, es, pt },
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text as text; HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});

/** Switches texts and dates. */
export function applyLanguage(language: Language): void {
  moment.locale(momentLocales[language]);
  void i18next.changeLanguage(language);
}

export function getLanguage(): Language {
  return i18next.language as Language;
}

// Importing a moment locale also selects it.
applyLanguage('en');
