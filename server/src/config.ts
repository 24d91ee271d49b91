import path from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import type { ServerSettings } from './dependencies';
import { DEFAULT_MODEL_DIRECTORY } from './vision/model-download';

export type Config = ReturnType<typeof readConfig>;

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

function createIntegerSchema(maximum: number) {
  const isValid = (text: string) => /^\d+$/.test(text) && Number(text) <= maximum;
  return z.string().refine(isValid, `must be digits only, at most ${maximum}`).transform(Number);
}

/** `fetch` refuses a URL with credentials, and quotes all of it in the error. */
const httpUrlSchema = z
  .string()
  .refine(
    (url) => URL.canParse(url) && /^https?:\/\/[^@/?]+([/?]|$)/.test(url),
    'must be an http:// or https:// URL without user:password@',
  );

export const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  MEDIA_DIRECTORY: z.string(),
  MODEL_DIRECTORY: z.string().default(DEFAULT_MODEL_DIRECTORY),
  HOST: z
    .union([z.hostname(), z.ipv6()], 'must be a host name or an IP address')
    .default('127.0.0.1'),
  PORT: createIntegerSchema(65_535).default(3000),
  CLUSTER_MODE: z.stringbool('must be true or false').default(false),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ).default(['127.0.0.1', '::1']),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  SMTP_URL: z
    .string()
    .refine(
      (url) => /^smtps?:\/\/./.test(url) && URL.canParse(url),
      'must be an smtp:// or smtps:// URL',
    )
    .optional(),
  SMTP_FROM: z.email('must be an e-mail address').optional(),
  SMS_URL_TEMPLATE: httpUrlSchema
    .includes('{to}', 'must contain {to}')
    .includes('{text}', 'must contain {text}')
    .optional(),
  SMS_COUNTRIES: createListSchema(
    z
      .string()
      .toUpperCase()
      .refine(isSupportedCountry, 'must list two-letter country codes, as in KE,TZ'),
  ),
  SMS_DAILY_LIMIT: createIntegerSchema(1_000_000).default(500),
  PUSH_GATEWAY_URL: httpUrlSchema,
  PUSH_GATEWAY_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
    .optional(),
  IOS_BUNDLE_ID: z.string().default('org.plotside.app'),
});

function listMissingCompanions(values: Record<string, string>): string[] {
  return [
    !values.SMTP_URL && !values.SMS_URL_TEMPLATE && 'SMTP_URL or SMS_URL_TEMPLATE is required',
    values.SMTP_URL && !values.SMTP_FROM && 'SMTP_FROM is required with SMTP_URL',
    // Anyone can request a code, so an open list would invite premium-rate SMS fraud.
    values.SMS_URL_TEMPLATE &&
      !/\w/.test(values.SMS_COUNTRIES ?? '') &&
      'SMS_COUNTRIES is required with SMS_URL_TEMPLATE',
  ].filter((problem) => typeof problem === 'string');
}

/** A blank variable counts as unset. The error names every faulty variable, and never a value. */
function parseEnvironment(environment: NodeJS.ProcessEnv) {
  const values = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value = '']) => [name, value.trim()] as const)
      .filter(([, value]) => value),
  );
  const { data, error } = environmentSchema.safeParse(values, { error: () => 'is required' });
  const problems = [
    ...(error?.issues ?? []).map((issue) => `${String(issue.path[0])} ${issue.message}`),
    ...listMissingCompanions(values),
  ];
  if (data && problems.length === 0) return data;
  throw new Error(['Invalid settings (see docs/deployment.md):', ...problems].join('\n  '));
}

export function readConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(environment);
  const { SMTP_URL, SMTP_FROM } = variables;
  const settings: ServerSettings = {
    databaseUrl: variables.DATABASE_URL,
    isClusterMode: variables.CLUSTER_MODE,
    trustedProxies: variables.TRUSTED_PROXIES,
    allowedOrigins: [],
    smsCountries: variables.SMS_COUNTRIES,
    smsDailyLimit: variables.SMS_DAILY_LIMIT,
  };
  return {
    settings,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    modelDirectory: path.resolve(variables.MODEL_DIRECTORY),
    smtp: SMTP_URL && SMTP_FROM ? { url: SMTP_URL, fromAddress: SMTP_FROM } : undefined,
    smsUrlTemplate: variables.SMS_URL_TEMPLATE,
    pushGateway: {
      url: variables.PUSH_GATEWAY_URL,
      token: variables.PUSH_GATEWAY_TOKEN,
      iosBundleId: variables.IOS_BUNDLE_ID,
    },
  };
}
