import { randomUUID } from 'node:crypto';

import { MAX_SAVED_PER_USER } from '@hallway/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { createExhibition, createWithdrawnExhibition, MONDAY } from './support/factories';
import { type Account, useTestApplication } from './support/test-application';

const api = useTestApplication();
const VISITED_AT = '2027-01-16T03:00:00.000Z';
let account: Account;

beforeEach(async () => {
  account = await api.signIn();
});

function saveExhibition(id: string) {
  return api.request('put', `/saved/${id}`, account.token);
}

function markVisited(id: string) {
  return api.request('put', `/saved/${id}/visit`, account.token).send({ visitedAt: VISITED_AT });
}

async function getSaved(date?: string) {
  return (await api.request('get', '/saved', account.token).query({ date }).expect(200)).body.items;
}

describe('saving', () => {
  it('keeps one record when a save is repeated', async () => {
    const { id } = await createExhibition(api);
    await saveExhibition(id).expect(204);
    await saveExhibition(id).expect(204);
    expect(await getSaved()).toMatchObject([{ exhibitionId: id, exhibition: { id } }]);
  });

  it('gives availability on the requested date', async () => {
    await saveExhibition((await createExhibition(api, { extraClosedDates: [MONDAY] })).id);
    expect((await getSaved(MONDAY))[0].exhibition.availability.status).toBe('closed');
  });

  it('accepts a withdrawn exhibition, as unlisted', async () => {
    await saveExhibition((await createWithdrawnExhibition(api)).id).expect(204);
    expect((await getSaved())[0].exhibition.availability.status).toBe('unlisted');
  });

  it('returns 404 for a draft', async () => {
    await saveExhibition((await createExhibition(api, { published: false })).id).expect(404);
  });

  it('does not list the saves of another user', async () => {
    await saveExhibition((await createExhibition(api)).id).expect(204);
    account = await api.signIn();
    expect(await getSaved()).toEqual([]);
  });

  it('removes a saved exhibition', async () => {
    const { id } = await createExhibition(api);
    await saveExhibition(id);
    await api.request('delete', `/saved/${id}`, account.token).expect(204);
    expect(await getSaved()).toEqual([]);
  });

  it('accepts the removal of an exhibition that is not saved', async () => {
    await api.request('delete', `/saved/${randomUUID()}`, account.token).expect(204);
  });

  it('accepts only one of two parallel saves at the limit', async () => {
    const exhibitions = [await createExhibition(api), await createExhibition(api)];
    await api.database.query(
      `WITH filler AS (
         INSERT INTO exhibition (title, hall_id, start_date, end_date, search_text)
         SELECT 'Filler', $2, current_date, current_date, '' FROM generate_series(2, $3)
         RETURNING id
       )
       INSERT INTO saved_exhibition (user_id, exhibition_id) SELECT $1, id FROM filler`,
      [account.user.id, exhibitions[0].hallId, MAX_SAVED_PER_USER],
    );

    const responses = await Promise.all(exhibitions.map(({ id }) => saveExhibition(id)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe('visits', () => {
  it('saves an exhibition that is marked as visited', async () => {
    await markVisited((await createExhibition(api)).id).expect(204);
    expect(await getSaved()).toMatchObject([{ visitedAt: VISITED_AT }]);
  });

  it('keeps the visit when the exhibition is saved again', async () => {
    const { id } = await createExhibition(api);
    await markVisited(id);
    await saveExhibition(id).expect(204);
    expect(await getSaved()).toMatchObject([{ visitedAt: VISITED_AT }]);
  });

  it('keeps the exhibition saved when the visit is unmarked', async () => {
    const { id } = await createExhibition(api);
    await markVisited(id);
    await api.request('delete', `/saved/${id}/visit`, account.token).expect(204);
    expect(await getSaved()).toMatchObject([{ visitedAt: null }]);
  });
});
