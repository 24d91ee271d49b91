import { languages } from '@plotside/contract';
import { expect, test } from 'vitest';
import { en } from '../../src/i18n/en';
import { resources, translateText } from '../../src/i18n/translate';

const UCS2_SMS_LENGTH = 70;

const listPlaceholders = (translations) =>
  Object.fromEntries(
    Object.entries(translations).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort() ?? []]),
  );

test.each(languages.filter((language) => language !== 'en'))(
  '%s translates every key, with the same placeholders',
  (language) => {
    const { translation } = resources[language];
    expect(listPlaceholders(translation)).toEqual(listPlaceholders(en));
    expect(
      Object.keys(en).filter((key) => !translation[key] || translation[key] === en[key]),
    ).toEqual([]);
  },
);

test.each(languages)('a one-time code in %s fits one SMS and starts with the code', (language) => {
  const text = translateText(language, 'otpText', { code: '012345', minutes: 10 });
  expect(text).toMatch(/^012345 /);
  expect(text.length).toBeLessThanOrEqual(UCS2_SMS_LENGTH);
});
