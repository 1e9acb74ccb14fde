import { ConfigError } from '../src/config/config';

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/hallway_dev',
  MAIL_FROM: 'Hallway <hello@hallway.test>',
  AUTH_CODE_SECRET: 'development-only-sign-in-code-secret',
  CORS_ORIGINS: 'http://localhost:5173,http://127.0.0.1:5173',
  RATE_LIMIT_PER_MINUTE: '100000',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000',
  LOG_LEVEL: 'warn',
  INBOX_PORT: '3001',
  SEED: 'demo',
};

export const devEnvironment = { ...DEFAULTS, ...process.env };

/** `demo` seeds the catalog and both test logins; `editor` seeds only the editor's account. */
export type SeedMode = 'demo' | 'editor';

export function readSeedMode({ SEED }: { SEED: string }): SeedMode {
  if (SEED !== 'demo' && SEED !== 'editor') throw new ConfigError('SEED must be demo or editor');
  return SEED;
}

export function readInboxPort({ INBOX_PORT }: { INBOX_PORT: string }): number {
  if (!/^\d+$/.test(INBOX_PORT) || Number(INBOX_PORT) > 65_535) {
    throw new ConfigError('INBOX_PORT must be an integer from 0 to 65535');
  }
  return Number(INBOX_PORT);
}
