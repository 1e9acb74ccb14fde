import { describe, expect, it } from 'vitest';

import { SEOUL } from './support/factories';
import { requestCode, verifyCode } from './support/sign-in';
import { createEmail, startSecondInstance, useTestApplication } from './support/test-application';

const ALLOWED_ORIGIN = 'https://preview.hallway.test';
const api = useTestApplication({ config: { corsOrigins: [ALLOWED_ORIGIN] } });

it('reports that the database is reachable', async () => {
  await api.request('get', '/health').expect(200, { status: 'ok' });
});

it('serves Swagger UI', async () => {
  await api.request('get', '/docs').expect(200).expect('Content-Type', /html/);
});

it('sets security headers', async () => {
  await api.request('get', '/health').expect('X-Content-Type-Options', 'nosniff');
});

it('forbids caching of a response', async () => {
  const { token } = await api.signIn();
  await api.request('get', '/me', token).expect('Cache-Control', 'no-store');
});

it.each([
  ['allows a configured origin', ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['does not allow another origin', 'https://other.test', undefined],
])('%s', async (_title, origin, expectedHeader) => {
  const { headers } = await api.request('get', '/health').set('Origin', origin);
  expect(headers['access-control-allow-origin']).toBe(expectedHeader);
});

it('logs requests without emails, codes, tokens or coordinates', async () => {
  const email = createEmail();
  const code = await requestCode(api, email);
  const { body } = await verifyCode(api, email, code).expect(200);

  await api.request('get', '/exhibitions/nearby', body.token).query(SEOUL).expect(200);

  await expect.poll(() => api.logLines.join()).toContain('/exhibitions/nearby');
  for (const value of [email, `"${code}"`, body.token, SEOUL.lat, SEOUL.lng]) {
    expect(api.logLines.join()).not.toContain(String(value));
  }
});

describe('rate limits', () => {
  it('counts the requests of a client across routes', async () => {
    const instance = await startSecondInstance(api, { config: { rateLimitPerMinute: 1 } });
    await instance.request('get', '/health').expect(200);
    await instance.request('get', '/districts').expect(429);
  });

  it('applies the lower limit to /auth only', async () => {
    const instance = await startSecondInstance(api, { config: { authRateLimitPerMinute: 1 } });
    await requestCode(instance, createEmail());
    await instance.request('post', '/auth/code').send({ email: createEmail() }).expect(429);
    await instance.request('get', '/health').expect(200);
  });

  it.each([
    ['ignores X-Forwarded-For by default', [], 429],
    ['tells clients apart behind a trusted proxy', 1, 200],
  ])('%s', async (_title, trustProxy, expectedStatus) => {
    const instance = await startSecondInstance(api, {
      config: { rateLimitPerMinute: 1, trustProxy },
    });
    await instance.request('get', '/health').set('X-Forwarded-For', '192.0.2.1').expect(200);
    await instance
      .request('get', '/health')
      .set('X-Forwarded-For', '192.0.2.2')
      .expect(expectedStatus);
  });
});
