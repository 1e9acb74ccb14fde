import { beforeEach, describe, expect, it } from 'vitest';

import {
  MAX_ATTEMPTS_PER_CODE,
  MAX_DAILY_FAILURES,
  MAX_DAILY_SENDS,
} from '../src/auth/sign-in-codes.service';
import { advanceCodeClock, getWrongCode, requestCode, verifyCode } from './support/sign-in';
import { createEmail, startSecondInstance, useTestApplication } from './support/test-application';

const api = useTestApplication();
let email: string;

beforeEach(() => {
  email = createEmail();
});

function sendCode() {
  return api.request('post', '/auth/code').send({ email });
}

/** Requests a code, exhausts its attempts with wrong codes, and returns it. */
async function exhaustCode(): Promise<string> {
  const code = await requestCode(api, email);
  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_CODE; attempt++) {
    await verifyCode(api, email, getWrongCode(code)).expect(400);
  }
  return code;
}

async function exhaustDailyFailures(): Promise<void> {
  for (let failures = 0; failures < MAX_DAILY_FAILURES; failures += MAX_ATTEMPTS_PER_CODE) {
    await exhaustCode();
    await advanceCodeClock(api, email, '31 seconds');
  }
}

describe('POST /auth/code', () => {
  it('refuses a second code within 30 seconds', async () => {
    await requestCode(api, email);
    await sendCode().expect(429);
  });

  it('sends one code for parallel requests', async () => {
    await Promise.all(Array.from({ length: 8 }, sendCode));
    expect(api.mails.filter((mail) => mail.to === email)).toHaveLength(1);
  });

  it('refuses a code beyond the daily limit', async () => {
    for (let sendCount = 0; sendCount < MAX_DAILY_SENDS; sendCount++) {
      await requestCode(api, email);
      await advanceCodeClock(api, email, '31 seconds');
    }
    await sendCode().expect(429);
  });

  it('does not store the code itself', async () => {
    const code = await requestCode(api, email);
    const { codeHash } = await api.database.queryOne<{ codeHash: Buffer }>(
      'SELECT code_hash AS "codeHash" FROM sign_in_code WHERE email = $1',
      [email],
    );
    expect(codeHash.includes(code)).toBe(false);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token for a new account', async () => {
    const { body } = await verifyCode(api, email, await requestCode(api, email)).expect(200);
    const response = await api.request('get', '/me', body.token).expect(200);
    expect(response.body).toMatchObject({ email, isEditor: false, notifyNew: true });
  });

  it('ignores the case and surrounding spaces of the address', async () => {
    const { user } = await api.signIn({ email });
    const code = await requestCode(api, ` ${email.toUpperCase()} `);
    const { body } = await verifyCode(api, email, code).expect(200);
    expect(body.user.id).toBe(user.id);
  });

  it('returns a 400 that names the field for a wrong code', async () => {
    const code = await requestCode(api, email);
    const { body } = await verifyCode(api, email, getWrongCode(code)).expect(400);
    expect(body.fieldErrors).toHaveProperty('code');
  });

  it('returns the same response whether or not the address has an account', async () => {
    const { user } = await api.signIn();
    const knownResponse = await verifyCode(api, user.email, '123456');
    const unknownResponse = await verifyCode(api, email, '123456');
    expect(knownResponse.body).toEqual(unknownResponse.body);
  });

  it('accepts a code once, even in parallel', async () => {
    const code = await requestCode(api, email);
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(api, email, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode(api, email);
    await advanceCodeClock(api, email, '601 seconds');
    await verifyCode(api, email, code).expect(400);
  });

  it('refuses the right code after 5 wrong ones', async () => {
    await verifyCode(api, email, await exhaustCode()).expect(400);
  });

  it('accepts a new code after 5 wrong ones', async () => {
    await exhaustCode();
    await advanceCodeClock(api, email, '31 seconds');
    await verifyCode(api, email, await requestCode(api, email)).expect(200);
  });

  it('refuses a new code after the daily failure limit', async () => {
    await exhaustDailyFailures();
    await verifyCode(api, email, await requestCode(api, email)).expect(400);
  });

  it('resets the daily failure limit after a day', async () => {
    await exhaustDailyFailures();
    await advanceCodeClock(api, email, '1 day');
    await verifyCode(api, email, await requestCode(api, email)).expect(200);
  });

  it('checks only 5 of many parallel guesses across two instances', async () => {
    const instances = [api, await startSecondInstance(api)];
    const wrongCode = getWrongCode(await requestCode(api, email));

    const responses = await Promise.all(
      Array.from({ length: 16 }, (_value, index) =>
        verifyCode(instances[index % 2], email, wrongCode),
      ),
    );

    const checkedGuesses = responses.filter(({ body }) => body.message.includes('isn’t right'));
    expect(checkedGuesses).toHaveLength(MAX_ATTEMPTS_PER_CODE);
  });
});
