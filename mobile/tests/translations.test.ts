import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { en } from '@/i18n/en';
import { es } from '@/i18n/es';
import { pt } from '@/i18n/pt';

/** Maps each dotted key to the sorted placeholder names of its text. */
function listPlaceholders(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    return [[prefix + key, value.trim() ? [...new Set(value.match(/{{.+?}}/g))].sort() : 'blank']];
  });
}

function readPermissionTexts(language) {
  return JSON.parse(
    readFileSync(new URL(`../i18n/permissions/${language}.json`, import.meta.url), 'utf8'),
  );
}

describe.each(Object.entries({ es, pt }))('%s', (language, resources) => {
  test('has every English key, with the same placeholders', () => {
    expect(Object.fromEntries(listPlaceholders(resources))).toEqual(
      Object.fromEntries(listPlaceholders(en)),
    );
  });

  test('has every permission text', () => {
    expect(listPlaceholders(readPermissionTexts(language))).toEqual(
      listPlaceholders(readPermissionTexts('en')),
    );
  });
});
