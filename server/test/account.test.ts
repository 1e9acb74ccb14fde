import { describe, expect, it } from 'vitest';

import { createArtist, createExhibition, createRouteInput } from './support/factories';
import { createFollower, type Follower, toArtistTarget } from './support/followers';
import { requestCode } from './support/sign-in';
import { useTestApplication } from './support/test-application';

// Pushes fail, so that a job is still queued when the account is deleted.
const api = useTestApplication({
  pushSender: { sendPush: () => Promise.reject(new Error('The relay is down')) },
});

async function createAccountWithData(): Promise<Follower> {
  const artist = await createArtist(api);
  const follower = await createFollower(api, toArtistTarget(artist));
  const { id } = await createExhibition(api, { artistIds: [artist.id] });
  await api.request('put', `/saved/${id}`, follower.token).expect(204);
  await api
    .request('post', '/routes', follower.token)
    .send(createRouteInput([id]))
    .expect(201);
  await requestCode(api, follower.user.email);
  return follower;
}

/** Searches every column of every table, the job queue's included. */
async function findTablesThatMention({ user, pushToken }: Follower): Promise<string[]> {
  const tables = await api.database.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const statements = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} t WHERE t::text LIKE ANY ($1)`,
  );
  const patterns = [user.id, user.email, pushToken].map((value) => `%${value}%`);
  const rows = await api.database.query<{ name: string }>(statements.join(' UNION '), [patterns]);
  return rows.map(({ name }) => name);
}

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const { token } = await createFollower(api);
    const { body } = await api
      .request('patch', '/me', token)
      .send({ displayName: ' Jiwoo ' })
      .expect(200);
    expect(body).toMatchObject({ displayName: 'Jiwoo', notifyNew: true, hasPushToken: true });
  });
});

describe('GET /me/export', () => {
  it('holds every kind of record of the user', async () => {
    const { token, user, pushToken } = await createAccountWithData();

    const { body } = await api.request('get', '/me/export', token).expect(200);

    expect(body).toMatchObject({
      user: { email: user.email },
      pushToken,
      saved: [{ visitedAt: null }],
      follows: [{ targetType: 'artist' }],
      routes: [{ name: 'Saturday' }],
      feed: [{ read: false }],
    });
  });

  it('names a saved exhibition by ID and title only', async () => {
    const { token } = await createAccountWithData();

    const { body } = await api.request('get', '/me/export', token).expect(200);

    expect(Object.keys(body.saved[0]).sort()).toEqual([
      'exhibitionId',
      'savedAt',
      'title',
      'visitedAt',
    ]);
  });
});

describe('DELETE /me', () => {
  it('leaves no row with the ID, email or push token', async () => {
    const account = await createAccountWithData();
    await api.request('delete', '/me', account.token).expect(204);
    expect(await findTablesThatMention(account)).toEqual([]);
  });

  it('keeps the rows of another user', async () => {
    const [account, otherAccount] = [await createAccountWithData(), await createAccountWithData()];
    await api.request('delete', '/me', account.token).expect(204);
    expect(await findTablesThatMention(otherAccount)).toHaveLength(8);
  });

  it('revokes every session', async () => {
    const account = await api.signIn();
    const otherSession = await api.signIn({ email: account.user.email });
    await api.request('delete', '/me', account.token).expect(204);
    await api.request('get', '/me', otherSession.token).expect(401);
  });

  it('gives the next sign-in an empty account', async () => {
    const account = await createAccountWithData();
    await api.request('delete', '/me', account.token).expect(204);

    const { token } = await api.signIn({ email: account.user.email });

    const { body } = await api.request('get', '/me/export', token).expect(200);
    expect(body).toMatchObject({ saved: [], follows: [], routes: [], feed: [] });
  });
});
