import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import * as v from 'valibot';

import { userSchema } from '../../src/store/persistence/recordSchemas';
import { createUniqueEmail } from '../support/accounts';
import { describeContract, test } from './contractTest';

describeContract('accounts', () => {
  test('the health check is public', async ({ guest }) => {
    expect(await guest.get('/health')).toEqual({ status: 'ok' });
  });

  test('a wrong code is a 400 that names the field', async ({ guest }) => {
    const request = guest.post('/auth/verify', { email: createUniqueEmail(), code: '000000' });

    await expect(request).rejects.toMatchObject({
      status: 400,
      fieldErrors: { code: expect.any(String) },
    });
  });

  test('a guest gets a 401 from a user route', async ({ guest }) => {
    await expect(guest.get('/saved')).rejects.toMatchObject({ status: 401 });
  });

  test('a visitor gets a 403 from an editor route', async ({ visitor }) => {
    await expect(visitor.get('/editor/halls')).rejects.toMatchObject({ status: 403 });
  });

  test('a new user has notifications on and no push token', async ({ visitor }) => {
    const user = v.parse(userSchema, await visitor.get('/me'));

    expect(user).toMatchObject({
      isEditor: false,
      notifyNew: true,
      hasPushToken: false,
      lastHomeVisitAt: null,
    });
  });

  test('updating the profile returns the user', async ({ visitor }) => {
    const user = await visitor.patch('/me', { displayName: 'Mira', notifyNew: false });

    expect(user).toMatchObject({ displayName: 'Mira', notifyNew: false });
  });

  test('a push token belongs to the account that registered it last', async ({
    visitor,
    signIn,
  }) => {
    const pushToken = randomUUID();
    await visitor.patch('/me', { pushToken });

    await (await signIn()).patch('/me', { pushToken });

    expect(await visitor.get('/me')).toMatchObject({ hasPushToken: false });
  });

  test('the export has the user and every list', async ({ visitor }) => {
    expect(await visitor.get('/me/export')).toEqual({
      exportedAt: expect.any(String),
      user: await visitor.get('/me'),
      pushToken: null,
      saved: [],
      follows: [],
      routes: [],
      feed: [],
    });
  });

  for (const path of ['/auth/session', '/me']) {
    test(`DELETE ${path} revokes the token`, async ({ visitor }) => {
      await visitor.delete(path);

      await expect(visitor.get('/me')).rejects.toMatchObject({ status: 401 });
    });
  }
});
