import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import {
  createArtist,
  createExhibition,
  createExhibitionInput,
  createHall,
  createHallInput,
  createWeeklyHours,
  createWithdrawnExhibition,
  getIds,
  MONDAY,
  SEOUL,
} from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();
const NO_COORDINATES = { lat: null, lng: null };
const NEW_YORK = { lat: 40.75, lng: -74 };
const DISTRICT_INPUT = {
  label: 'Samcheong',
  city: 'Seoul',
  centerLat: 37.58,
  centerLng: 126.98,
  zoom: 15,
};
let token: string;

beforeAll(async () => {
  ({ token } = await api.signIn({ isEditor: true }));
});

function postRecord(path: string, input: object) {
  return api.request('post', path, token).send(input);
}

function patchRecord(path: string, changes: object) {
  return api.request('patch', path, token).send(changes);
}

describe('halls', () => {
  it('fills in defaults, with the time zone of the coordinates', async () => {
    const { body } = await postRecord('/halls', createHallInput()).expect(201);
    expect(body).toMatchObject({
      timeZone: 'Asia/Seoul',
      closedDates: [],
      specialHours: [],
      lastAdmissionMinutes: 0,
      description: '',
      phone: null,
    });
  });

  it.each([
    [
      'a closing time that is not after the opening time',
      { weeklyHours: createWeeklyHours(['10:00', '10:00']) },
      'weeklyHours',
    ],
    [
      'special hours that close before they open',
      { specialHours: [{ date: MONDAY, hours: ['18:00', '10:00'] }] },
      'specialHours',
    ],
    ['a latitude without a longitude', { lng: null }, 'lng'],
    ['an unknown time zone', { timeZone: 'Asia/Samcheong' }, 'timeZone'],
    ['a website that is not http or https', { websiteUrl: 'ftp://example.com' }, 'websiteUrl'],
  ])('refuses %s', async (_description, overrides, field) => {
    const { body } = await postRecord('/halls', { ...createHallInput(), ...overrides }).expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('clears a field with null and keeps the absent ones', async () => {
    const hall = await createHall(api, { phone: '02-123-4567', closedDates: [MONDAY] });
    const { body } = await patchRecord(`/halls/${hall.id}`, { phone: null }).expect(200);
    expect(body).toEqual({ ...hall, phone: null, updatedAt: expect.any(String) });
  });

  it('derives the time zone when the hall gets coordinates', async () => {
    const { id } = await createHall(api, NO_COORDINATES);
    const { body } = await patchRecord(`/halls/${id}`, NEW_YORK).expect(200);
    expect(body.timeZone).toBe('America/New_York');
  });

  it('keeps a chosen time zone when the hall moves', async () => {
    const { id } = await createHall(api, { ...SEOUL, timeZone: 'Asia/Tokyo' });
    const { body } = await patchRecord(`/halls/${id}`, NEW_YORK).expect(200);
    expect(body.timeZone).toBe('Asia/Tokyo');
  });

  it('keeps the coordinates of a hall whose exhibition was ever published', async () => {
    const { hallId } = await createWithdrawnExhibition(api);
    await patchRecord(`/halls/${hallId}`, NO_COORDINATES).expect(400);
  });
});

describe('exhibitions', () => {
  it('stores the optional fields', async () => {
    const optionalFields = {
      description: 'Ink on paper.',
      admissionText: '₩5,000',
      posterUrl: 'https://example.com/poster.jpg',
      bookingUrl: 'http://example.com/book',
      isReservationRequired: true,
      hoursOverride: createWeeklyHours(['11:00', '19:00']),
      extraClosedDates: [MONDAY],
    };
    const input = await createExhibitionInput(api, optionalFields);
    expect((await postRecord('/exhibitions', input).expect(201)).body).toMatchObject(input);
  });

  it.each([
    [
      'an end date before the start date',
      { startDate: '2030-06-02', endDate: '2030-06-01' },
      'endDate',
    ],
    ['an empty list of artists', { artistIds: [] }, 'artistIds'],
    ['an unknown artist', { artistIds: [randomUUID()] }, 'artistIds'],
    ['an unknown hall', { hallId: randomUUID() }, 'hallId'],
    [
      'hours that close before they open',
      { hoursOverride: createWeeklyHours(['18:00', '10:00']) },
      'hoursOverride',
    ],
    ['a poster that is not https', { posterUrl: 'http://example.com/poster.jpg' }, 'posterUrl'],
    ['a booking link that is not http or https', { bookingUrl: 'tel:021234567' }, 'bookingUrl'],
  ])('refuses %s', async (_description, overrides, field) => {
    const input = await createExhibitionInput(api, overrides);
    const { body } = await postRecord('/exhibitions', input).expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('refuses to publish in a hall without coordinates', async () => {
    const hall = await createHall(api, NO_COORDINATES);
    const { id } = await createExhibition(api, { hallId: hall.id, published: false });
    const { body } = await patchRecord(`/exhibitions/${id}`, { published: true }).expect(400);
    expect(body.fieldErrors.hallId).toContain('coordinates');
  });

  it('refuses to move a withdrawn exhibition to a hall without coordinates', async () => {
    const hall = await createHall(api, NO_COORDINATES);
    const { id } = await createWithdrawnExhibition(api);
    await patchRecord(`/exhibitions/${id}`, { hallId: hall.id }).expect(400);
  });

  it('writes nothing when a change conflicts with a stored field', async () => {
    const exhibition = await createExhibition(api, { startDate: '2030-06-01' });

    await patchRecord(`/exhibitions/${exhibition.id}`, {
      title: 'New',
      endDate: '2030-05-01',
    }).expect(400);

    const { body } = await api.request('get', `/editor/exhibitions/${exhibition.id}`, token);
    expect(body).toEqual(exhibition);
  });

  it('replaces and reorders the artists', async () => {
    const [removed, kept, added] = getIds(
      await Promise.all([1, 2, 3].map(() => createArtist(api))),
    );
    const { id } = await createExhibition(api, { artistIds: [kept, removed] });
    const { body } = await patchRecord(`/exhibitions/${id}`, { artistIds: [added, kept] }).expect(
      200,
    );
    expect(body.artistIds).toEqual([added, kept]);
  });

  it('keeps the time of the first publication', async () => {
    const { id, publishedAt } = await createWithdrawnExhibition(api);
    const { body } = await patchRecord(`/exhibitions/${id}`, { published: true }).expect(200);
    expect(body.publishedAt).toBe(publishedAt);
  });
});

describe.each([
  { path: '/halls', createInput: async () => createHallInput(), changes: { name: 'New' } },
  { path: '/artists', createInput: async () => ({ name: 'Old' }), changes: { name: 'New' } },
  { path: '/districts', createInput: async () => DISTRICT_INPUT, changes: { label: 'New' } },
  {
    path: '/exhibitions',
    createInput: () => createExhibitionInput(api),
    changes: { title: 'New' },
  },
])('PATCH $path/:id', ({ path, createInput, changes }) => {
  it('stores the change', async () => {
    const { body: record } = await postRecord(path, await createInput()).expect(201);
    await patchRecord(`${path}/${record.id}`, changes).expect(200);
    const { body } = await api.request('get', `/editor${path}/${record.id}`, token).expect(200);
    expect(body).toMatchObject(changes);
  });

  it('accepts only one of two edits that are based on the same version', async () => {
    const { body: record } = await postRecord(path, await createInput()).expect(201);
    const edit = { ...changes, expectedUpdatedAt: record.updatedAt };
    const responses = await Promise.all(
      [1, 2].map(() => patchRecord(`${path}/${record.id}`, edit)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 404 for an unknown ID', async () => {
    await patchRecord(`${path}/${randomUUID()}`, changes).expect(404);
  });
});
