import { parseCrontab } from 'graphile-worker';
import { describe, expect, it } from 'vitest';

import { CRONTAB } from '../src/jobs/job-runner';
import { PURGE_EXPIRED_TASK } from '../src/jobs/task-names';
import { UsersService } from '../src/users/users.service';
import { createFollower, waitUntilQueueIsEmpty } from './support/followers';
import { advanceCodeClock, requestCode } from './support/sign-in';
import { type Account, createEmail, useTestApplication } from './support/test-application';

const api = useTestApplication();

async function advanceIdleDays({ user }: Account, dayCount: number): Promise<void> {
  await api.database.query(
    'UPDATE session SET expires_at = expires_at - make_interval(days => $2) WHERE user_id = $1',
    [user.id, dayCount],
  );
}

async function hasPushToken({ token }: Account): Promise<boolean> {
  return (await api.request('get', '/me', token).expect(200)).body.hasPushToken;
}

describe('access', () => {
  it('refuses an unknown token', async () => {
    await api.request('get', '/me', 'unknown').expect(401);
  });

  it('applies the editor flag to an existing session', async () => {
    const { token, user } = await api.signIn();
    await api.get(UsersService).grantEditor(user.email);
    await api.request('get', '/editor/halls', token).expect(200);
  });

  it('keeps the editor flag at the next sign-in', async () => {
    const { user } = await api.signIn({ isEditor: true });
    expect((await api.signIn({ email: user.email })).user.isEditor).toBe(true);
  });

  it('does not let a user set the editor flag', async () => {
    const { token } = await api.signIn();
    await api.request('patch', '/me', token).send({ isEditor: true }).expect(400);
  });
});

describe('sessions', () => {
  it('revokes the token at sign-out', async () => {
    const { token } = await api.signIn();
    await api.request('delete', '/auth/session', token).expect(204);
    await api.request('get', '/me', token).expect(401);
  });

  it('expires after 90 idle days', async () => {
    const account = await api.signIn();
    await advanceIdleDays(account, 91);
    await api.request('get', '/me', account.token).expect(401);
  });

  it('restarts the idle period on use', async () => {
    const account = await api.signIn();
    await advanceIdleDays(account, 89);
    await api.request('get', '/me', account.token).expect(200);
    await advanceIdleDays(account, 89);
    await api.request('get', '/me', account.token).expect(200);
  });
});

describe('push tokens', () => {
  it('moves to the account that registered it last', async () => {
    const previousOwner = await createFollower(api);
    const { token } = await api.signIn();
    await api
      .request('patch', '/me', token)
      .send({ pushToken: previousOwner.pushToken })
      .expect(200);
    expect(await hasPushToken(previousOwner)).toBe(false);
  });

  it('is cleared when its session ends', async () => {
    const { token, user } = await createFollower(api);
    await api.request('delete', '/auth/session', token).expect(204);
    expect(await hasPushToken(await api.signIn({ email: user.email }))).toBe(false);
  });

  it('is cleared when its session expires', async () => {
    const account = await createFollower(api);
    await advanceIdleDays(account, 91);
    expect(await hasPushToken(await api.signIn({ email: account.user.email }))).toBe(false);
  });

  it('stays when another session ends', async () => {
    const account = await createFollower(api);
    const otherSession = await api.signIn({ email: account.user.email });
    await api.request('delete', '/auth/session', otherSession.token).expect(204);
    expect(await hasPushToken(account)).toBe(true);
  });

  it('is cleared by null', async () => {
    const account = await createFollower(api);
    await api.request('patch', '/me', account.token).send({ pushToken: null }).expect(200);
    expect(await hasPushToken(account)).toBe(false);
  });
});

describe('the scheduled purge', () => {
  function findCodeRows(email: string) {
    return api.database.query('SELECT 1 FROM sign_in_code WHERE email = $1', [email]);
  }

  async function runPurgeJob(): Promise<void> {
    await api.database.query('SELECT graphile_worker.add_job($1)', [PURGE_EXPIRED_TASK]);
    await waitUntilQueueIsEmpty(api);
  }

  it('is in the crontab', () => {
    expect(parseCrontab(CRONTAB).map(({ task }) => task)).toContain(PURGE_EXPIRED_TASK);
  });

  it('deletes only expired sessions', async () => {
    const [expired, active] = [await api.signIn(), await api.signIn()];
    await advanceIdleDays(expired, 91);

    await runPurgeJob();

    const rows = await api.database.query(
      'SELECT user_id AS "userId" FROM session WHERE user_id = ANY ($1)',
      [[expired.user.id, active.user.id]],
    );
    expect(rows).toEqual([{ userId: active.user.id }]);
  });

  it.each([
    ['keeps an expired code while its daily counters apply', '23 hours', 1],
    ['deletes a code after a day', '25 hours', 0],
  ])('%s', async (_title, age, expectedRowCount) => {
    const email = createEmail();
    await requestCode(api, email);
    await advanceCodeClock(api, email, age);

    await runPurgeJob();

    expect(await findCodeRows(email)).toHaveLength(expectedRowCount);
  });
});
