// Hermes has no `Intl.DisplayNames`, so the app ships the Unicode CLDR names that Node provides.
// Run `npx tsx dev/src/generate-country-names.ts` after adding a language or updating libphonenumber-js.
import { writeFileSync } from 'node:fs';
import { languages } from '@plotside/contract';
import { getCountries } from 'libphonenumber-js/min';

for (const language of languages) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  const names = Object.fromEntries(getCountries().map((code) => [code, displayNames.of(code)]));
  const fileUrl = new URL(`../../mobile/i18n/countries/${language}.json`, import.meta.url);
  writeFileSync(fileUrl, `${JSON.stringify(names, null, 2)}\n`);
}
