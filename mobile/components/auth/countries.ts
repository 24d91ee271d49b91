import { normalizeSearchText, type Language } from '@plotside/contract';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';
import en from '@/i18n/countries/en.json';
import es from '@/i18n/countries/es.json';
import pt from '@/i18n/countries/pt.json';

const countryNames: Record<Language, Record<CountryCode, string>> = { en, es, pt };

/** "Kenya (+254)". */
export function formatCountry(country: CountryCode, language: Language): string {
  return `${countryNames[language][country]} (+${getCountryCallingCode(country)})`;
}

/** An empty `smsCountries` allows every country. */
export function listAllowedCountries(smsCountries: readonly string[]): CountryCode[] {
  return getCountries().filter((code) => smsCountries.length === 0 || smsCountries.includes(code));
}

/** Filters by name or calling code, and sorts by name in `language`. */
export function searchCountries(countries: CountryCode[], query: string, language: Language) {
  const searchText = normalizeSearchText(query);
  return countries
    .map((code) => ({ code, sortKey: normalizeSearchText(formatCountry(code, language)) }))
    .filter(({ sortKey }) => sortKey.includes(searchText))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ code }) => code);
}
