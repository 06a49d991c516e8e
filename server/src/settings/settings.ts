import { z } from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

/** The checked environment. Inject it by this class. */
export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly host: string;
  abstract readonly port: number;
  /** Without a closing slash. */
  abstract readonly publicUrl: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  abstract readonly supportPhone: string;
  abstract readonly supportSms: string;
  abstract readonly supportEmail: string;
  /** The addresses and ranges whose `X-Forwarded-For` is believed. */
  abstract readonly trustedProxies: string[];
  abstract readonly logLevel: (typeof LOG_LEVELS)[number];
}

export type DatabaseSettings = Pick<
  Settings,
  'databaseUrl' | 'databasePoolSize'
>;

type Environment = Record<string, string | undefined>;

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });

const count = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const matching = (pattern: RegExp, error: string): z.ZodString =>
  z.string({ error }).regex(pattern, error);

const phoneNumber = matching(
  /^\+?[\d ().-]{3,}$/,
  'must be a number like +32 2 555 01 00',
);

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  "must list the proxies' addresses or ranges, like loopback,10.0.0.0/8",
);

const databaseVariables = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user@host/noonwatt'),
  DATABASE_POOL_SIZE: count(5, 500).default(20),
});

const serverVariables = databaseVariables.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: count(0, 65_535).default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://energy.example.com'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: matching(
    /\S@\S/,
    'must be a sender like Noonwatt <hello@example.com>',
  ),
  SUPPORT_PHONE: phoneNumber,
  SUPPORT_SMS: phoneNumber,
  SUPPORT_EMAIL: matching(z.regexes.html5Email, 'must be an e-mail address'),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(each => each.trim()))
    .pipe(z.array(proxy))
    .default([]),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

function check<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const filledIn = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `${String(path[0])} ${message}`,
  );
  throw new Error(['Check these settings:', ...faults].join('\n  '));
}

export function readDatabaseSettings(
  environment: Environment,
): DatabaseSettings {
  const variables = check(databaseVariables, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
  };
}

/** Throws an error that names every variable at fault. */
export function readSettings(environment: Environment): Settings {
  const variables = check(serverVariables, environment);
  return {
    ...readDatabaseSettings(environment),
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportPhone: variables.SUPPORT_PHONE,
    supportSms: variables.SUPPORT_SMS,
    supportEmail: variables.SUPPORT_EMAIL,
    trustedProxies: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
}
