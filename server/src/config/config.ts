import { isIP } from 'node:net';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const MIN_SECRET_LENGTH = 32;
const MAX_QUERY_TIMEOUT_MS = 600_000;

/** Injection token of {@link Config}. */
export const CONFIG = Symbol('CONFIG');

export interface Config {
  databaseUrl: string;
  queryTimeoutMs: number;
  smtpUrl: string;
  mailFrom: string;
  authCodeSecret: string;
  port: number;
  corsOrigins: string[];
  /** Express's `trust proxy`: a hop count, or addresses and subnets. */
  trustProxy: number | string[];
  rateLimitPerMinute: number;
  authRateLimitPerMinute: number;
  pushWebhookUrl: string | null;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

/** Messages name the variable and omit its value, which can be a credential. */
export class ConfigError extends Error {}

export function loadConfig(environment: Environment): Config {
  return {
    databaseUrl: readDatabaseUrl(environment),
    queryTimeoutMs: readInteger(environment, 'QUERY_TIMEOUT_MS', {
      defaultValue: 15_000,
      max: MAX_QUERY_TIMEOUT_MS,
    }),
    smtpUrl: readUrl(environment, 'SMTP_URL', ['smtp', 'smtps']),
    mailFrom: readMailFrom(environment),
    authCodeSecret: readSecret(environment, 'AUTH_CODE_SECRET'),
    port: readInteger(environment, 'PORT', { defaultValue: 3000, min: 0, max: 65_535 }),
    corsOrigins: readCorsOrigins(environment),
    trustProxy: readTrustProxy(environment),
    rateLimitPerMinute: readInteger(environment, 'RATE_LIMIT_PER_MINUTE', { defaultValue: 600 }),
    authRateLimitPerMinute: readInteger(environment, 'AUTH_RATE_LIMIT_PER_MINUTE', {
      defaultValue: 30,
    }),
    pushWebhookUrl: environment.PUSH_WEBHOOK_URL
      ? readUrl(environment, 'PUSH_WEBHOOK_URL', ['http', 'https'])
      : null,
    logLevel: readLogLevel(environment),
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return readUrl(environment, 'DATABASE_URL', ['postgres', 'postgresql']);
}

function readRequired(environment: Environment, name: string): string {
  const value = environment[name]?.trim();
  if (!value) throw new ConfigError(`${name} is required`);
  return value;
}

function readUrl(environment: Environment, name: string, schemes: string[]): string {
  const value = readRequired(environment, name);
  if (!URL.canParse(value) || !schemes.some((scheme) => value.startsWith(`${scheme}://`))) {
    throw new ConfigError(`${name} must be a URL with the scheme ${schemes.join(' or ')}`);
  }
  return value;
}

function readMailFrom(environment: Environment): string {
  const value = readRequired(environment, 'MAIL_FROM');
  if (!/\S@\S/.test(value)) throw new ConfigError('MAIL_FROM must contain an email address');
  return value;
}

function readSecret(environment: Environment, name: string): string {
  const value = readRequired(environment, name);
  if (value.length < MIN_SECRET_LENGTH) {
    throw new ConfigError(`${name} must have at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
}

function readInteger(
  environment: Environment,
  name: string,
  range: { defaultValue: number; min?: number; max?: number },
): number {
  const { defaultValue, min = 1, max = Number.MAX_SAFE_INTEGER } = range;
  const value = Number(environment[name] || defaultValue);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new ConfigError(`${name} must be an integer from ${min} to ${max}`);
  }
  return value;
}

function readList(environment: Environment, name: string): string[] {
  return (environment[name] ?? '').split(/[\s,]+/).filter(Boolean);
}

function readCorsOrigins(environment: Environment): string[] {
  const origins = readList(environment, 'CORS_ORIGINS');
  if (origins.some((origin) => !URL.canParse(origin) || new URL(origin).origin !== origin)) {
    throw new ConfigError('CORS_ORIGINS must list origins such as https://example.com');
  }
  return origins;
}

function readTrustProxy(environment: Environment): number | string[] {
  if (/^\d+$/.test(environment.TRUST_PROXY ?? '')) return Number(environment.TRUST_PROXY);
  const entries = readList(environment, 'TRUST_PROXY');
  const isValidEntry = (entry: string) =>
    ['loopback', 'linklocal', 'uniquelocal'].includes(entry) ||
    isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0;
  if (!entries.every(isValidEntry)) {
    throw new ConfigError('TRUST_PROXY must be a hop count or list addresses and subnets');
  }
  return entries;
}

function readLogLevel(environment: Environment): string {
  const value = environment.LOG_LEVEL || 'info';
  if (!LOG_LEVELS.includes(value)) {
    throw new ConfigError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}`);
  }
  return value;
}
