import { describe, expect, it } from 'vitest';

import {
  createArtist,
  createExhibition,
  createExhibitionAt,
  createHall,
  createWeeklyHours,
  createWithdrawnExhibition,
  FUTURE_DATES,
  getIds,
  MONDAY,
  PAST_DATES,
} from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();

describe('GET /exhibitions/:id', () => {
  it('returns the hall, and the artists in their order', async () => {
    const hall = await createHall(api, { closedDates: [MONDAY] });
    const artists = [
      await createArtist(api, { name: 'Zo' }),
      await createArtist(api, { name: 'An' }),
    ];
    const { id } = await createExhibition(api, { hallId: hall.id, artistIds: getIds(artists) });

    const { body } = await api.request('get', `/exhibitions/${id}`).expect(200);

    expect(body).toMatchObject({ hall, artists: [{ name: 'Zo' }, { name: 'An' }] });
  });

  it('applies special hours on a day that is usually closed', async () => {
    const { id } = await createExhibitionAt(api, {
      weeklyHours: createWeeklyHours(null),
      specialHours: [{ date: MONDAY, hours: ['12:00', '24:00'] }],
    });
    const { body } = await api.request('get', `/exhibitions/${id}?date=${MONDAY}`).expect(200);
    expect(body.availability).toEqual({ status: 'open', hours: ['12:00', '24:00'] });
  });

  it('returns a withdrawn exhibition as unlisted', async () => {
    const { id } = await createWithdrawnExhibition(api);
    const { body } = await api.request('get', `/exhibitions/${id}`).expect(200);
    expect(body.availability.status).toBe('unlisted');
  });

  it.each([
    ['hides a draft from a visitor', false, 404],
    ['lets an editor preview a draft', true, 200],
  ])('%s', async (_title, isEditor, expectedStatus) => {
    const { id } = await createExhibition(api, { published: false });
    const { token } = await api.signIn({ isEditor });
    await api.request('get', `/exhibitions/${id}`, token).expect(expectedStatus);
  });

  it('treats a caller with an invalid token as a guest', async () => {
    const { id } = await createExhibition(api);
    await api.request('get', `/exhibitions/${id}`, 'invalid').expect(200);
  });
});

describe('hall and artist detail', () => {
  it.each(['halls', 'artists'])(
    'lists only current and upcoming exhibitions under /%s',
    async (path) => {
      const [hall, artist] = [await createHall(api), await createArtist(api)];
      const owners = { hallId: hall.id, artistIds: [artist.id] };
      const upcoming = await createExhibition(api, { ...owners, ...FUTURE_DATES });
      const current = await createExhibition(api, owners);
      await createExhibition(api, { ...owners, ...PAST_DATES });
      await createExhibition(api, { ...owners, published: false });

      const { body } = await api.request(
        'get',
        `/${path}/${path === 'halls' ? hall.id : artist.id}`,
      );

      expect(getIds(body.exhibitions)).toEqual([current.id, upcoming.id]);
    },
  );

  it('hides a hall without coordinates', async () => {
    const { id } = await createHall(api, { lat: null, lng: null });
    await api.request('get', `/halls/${id}`).expect(404);
  });
});
