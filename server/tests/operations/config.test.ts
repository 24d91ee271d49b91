import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { environmentSchema, readConfig } from '../../src/config';
import { createOtpSender } from '../../src/providers/otp-sender';
import { MINIMAL_ENVIRONMENT, ROOT_DIRECTORY } from './support';

const SMS_ENVIRONMENT = {
  SMS_URL_TEMPLATE: 'http://127.0.0.1:0/send?user=a@b&to={to}&text={text}',
  SMS_COUNTRIES: 'ke, TZ',
};

const readWith = (variables) =>
  readConfig({ ...MINIMAL_ENVIRONMENT, ...SMS_ENVIRONMENT, ...variables });

test('the defaults are one process on loopback, behind a proxy on the same host', () => {
  expect(readWith({ PORT: ' ', CLUSTER_MODE: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    settings: {
      isClusterMode: false,
      trustedProxies: ['127.0.0.1', '::1'],
      allowedOrigins: [],
      smsCountries: ['KE', 'TZ'],
    },
  });
});

test('either channel can be left out', () => {
  expect(createOtpSender(readWith({})).channels).toEqual(['sms', 'email']);
  expect(createOtpSender(readWith({ SMTP_URL: '' })).channels).toEqual(['sms']);
  expect(createOtpSender(readWith({ SMS_URL_TEMPLATE: '' })).channels).toEqual(['email']);
});

test('every missing setting is named at once', () => {
  expect(() => readConfig({})).toThrow(
    /DATABASE_URL is required\s+MEDIA_DIRECTORY is required\s+PUSH_GATEWAY_URL is required\s+SMTP_URL or SMS_URL_TEMPLATE is required$/,
  );
  expect(() => readWith({ SMTP_FROM: '', SMS_COUNTRIES: ',' })).toThrow(
    /SMTP_FROM is required.*\s+SMS_COUNTRIES is required/,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@host'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://host'],
  ['CLUSTER_MODE', 'maybe'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, nginx'],
  ['LOG_LEVEL', 'loud'],
  ['SMTP_URL', 'user:secret@host'],
  ['SMTP_FROM', 'codes'],
  ['SMS_URL_TEMPLATE', 'http://host/?password=secret&to={to}'],
  ['SMS_URL_TEMPLATE', 'http://user:secret@host/?to={to}&text={text}'],
  ['SMS_COUNTRIES', 'Kenya'],
  ['SMS_DAILY_LIMIT', '1,000'],
  ['SMS_DAILY_LIMIT', '1.000'],
  ['PUSH_GATEWAY_URL', 'gorush:8088'],
  ['PUSH_GATEWAY_TOKEN', 'secret\nline'],
])('%s=%j is refused by name, without its value', (name, value) => {
  expect(() => readWith({ [name]: value })).toThrow(`${name} must `);
  expect(() => readWith({ [name]: value })).not.toThrow('secret');
});

test('the deployment guide lists exactly the settings that exist', () => {
  const guide = readFileSync(`${ROOT_DIRECTORY}/docs/deployment.md`, 'utf8');
  const documentedNames = [...guide.matchAll(/^\| `([A-Z_]+)`/gm)].map(([, name]) => name);
  expect(documentedNames.sort()).toEqual(Object.keys(environmentSchema.shape).sort());
});
