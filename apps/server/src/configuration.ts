import { z } from 'zod';
import { DATABASE_URL_PATTERN } from './database/database.ts';
import { StartupError } from './startupError.ts';

export const DEFAULT_APP_URL = 'conversationcoach://';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

function isStrongSecret(secret: string): boolean {
  const isRepetition = /^(.+)\1+$/.test(secret);
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS &&
    !isRepetition
  );
}

function isPercentEncoded(text: string): boolean {
  try {
    decodeURIComponent(text);
    return true;
  } catch {
    return false;
  }
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const countSchema = z.coerce.number().int().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(DATABASE_URL_PATTERN, 'Expected a postgres:// URL'),
  AUTH_SECRET: z
    .string()
    .refine(
      isStrongSecret,
      `Expected ${MIN_SECRET_LENGTH} or more random characters, as from "openssl rand -base64 32"`,
    ),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'Expected an https:// URL', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'Expected a URL without a path'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'Expected an smtp:// or smtps:// URL' })
    .refine(isPercentEncoded, 'Expected percent-encoded credentials'),
  MAIL_FROM: z.email('Expected an email address'),
  SUPPORT_EMAIL: z.email('Expected an email address').optional(),
  APP_URL: z
    .string()
    .regex(/^[a-z][a-z\d+.-]*:\/\/(.*\/)?$/, 'Expected a URL prefix that ends with "/"')
    .default(DEFAULT_APP_URL),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or CIDR range'),
  ),
  CORS_ORIGINS: createListSchema(z.url()),
  REQUESTS_PER_IP_PER_MINUTE: countSchema.default(600),
  SIGN_IN_EMAILS_PER_IP_PER_HOUR: countSchema.default(30),
});

/** The settings of `createServer`. */
export interface ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  authSecret: string;
  publicUrl: string;
  /** The prefix of the links that open the app. */
  appUrl: string;
  supportEmail: string;
  logLevel: string;
  trustedProxies: string[];
  corsOrigins: (string | RegExp)[];
  requestsPerIpPerMinute: number;
  signInEmailsPerIpPerHour: number;
}

interface Configuration {
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  settings: ServerSettings;
}

/** An empty variable counts as unset. Error messages name variables and never quote their values. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name}: ${environment[name] ? message : 'Required, but not set'}`;
    });
    throw new StartupError(['Invalid configuration:', ...problems].join('\n'));
  }
  return result.data;
}

export function loadConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    settings: {
      databaseUrl: variables.DATABASE_URL,
      databasePoolSize: variables.DATABASE_POOL_SIZE,
      authSecret: variables.AUTH_SECRET,
      publicUrl: variables.PUBLIC_URL,
      appUrl: variables.APP_URL,
      supportEmail: variables.SUPPORT_EMAIL ?? variables.MAIL_FROM,
      logLevel: variables.LOG_LEVEL,
      trustedProxies: variables.TRUSTED_PROXIES,
      corsOrigins: variables.CORS_ORIGINS,
      requestsPerIpPerMinute: variables.REQUESTS_PER_IP_PER_MINUTE,
      signInEmailsPerIpPerHour: variables.SIGN_IN_EMAILS_PER_IP_PER_HOUR,
    },
  };
}
