import { expect, it } from 'vitest';

import { loadConfig } from '../src/config/config';
import { TEST_ENVIRONMENT } from './support/test-application';

it('trusts no origin and no proxy by default', () => {
  expect(loadConfig(TEST_ENVIRONMENT)).toMatchObject({ corsOrigins: [], trustProxy: [] });
});

it.each(Object.keys(TEST_ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...TEST_ENVIRONMENT, [name]: undefined })).toThrow(
    `${name} is required`,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/hallway'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Hallway'],
  ['AUTH_CODE_SECRET', 'short'],
  ['QUERY_TIMEOUT_MS', '15s'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', 'example.com'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['PUSH_WEBHOOK_URL', 'relay'],
  ['LOG_LEVEL', 'loud'],
])('names %s when its value is %s', (name, value) => {
  expect(() => loadConfig({ ...TEST_ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});
