import type { Coordinates } from '@hallway/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_BOUNDS_RESULTS } from '../src/discovery/discovery.service';
import { DistrictsService } from '../src/districts/districts.service';
import {
  createArtist,
  createExhibition,
  createExhibitionAt,
  createHall,
  createWeeklyHours,
  createWithdrawnExhibition,
  FUTURE_DATES,
  getIds,
  getLocalDate,
  MONDAY,
  moveNorth,
  PAST_DATES,
  SATURDAY,
  SEOUL,
} from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();
const CLOSED_ON_MONDAY = { weeklyHours: { ...createWeeklyHours(), 1: null } };

beforeEach(() => api.database.query('TRUNCATE hall, district CASCADE'));

async function getNearby(query: Coordinates & { date?: string }) {
  return (await api.request('get', '/exhibitions/nearby').query(query).expect(200)).body.items;
}

async function getInBounds(bounds: string, date = SATURDAY) {
  return (await api.request('get', '/exhibitions').query({ bounds, date }).expect(200)).body;
}

async function createExhibitions(hallId: string, count: number): Promise<void> {
  const artistIds = [(await createArtist(api)).id];
  await api.database.runInTransaction(async () => {
    for (let index = 0; index < count; index++) await createExhibition(api, { hallId, artistIds });
  });
}

describe('GET /exhibitions/nearby', () => {
  it('includes an exhibition 499 m away, with its distance', async () => {
    const { id } = await createExhibitionAt(api, moveNorth(SEOUL, 499));
    expect(await getNearby(SEOUL)).toMatchObject([{ id, distanceMeters: 499 }]);
  });

  it('excludes an exhibition 501 m away', async () => {
    await createExhibitionAt(api, moveNorth(SEOUL, 501));
    expect(await getNearby(SEOUL)).toEqual([]);
  });

  it('excludes a corner of the bounding box', async () => {
    await createExhibitionAt(api, { lat: SEOUL.lat + 0.004, lng: SEOUL.lng + 0.005 });
    expect(await getNearby(SEOUL)).toEqual([]);
  });

  it('lists the nearest first', async () => {
    const far = await createExhibitionAt(api, moveNorth(SEOUL, 400));
    const near = await createExhibitionAt(api, moveNorth(SEOUL, -100));
    expect(getIds(await getNearby(SEOUL))).toEqual([near.id, far.id]);
  });

  it('excludes an exhibition that is closed on the date', async () => {
    await createExhibitionAt(api, CLOSED_ON_MONDAY);
    expect(await getNearby({ ...SEOUL, date: MONDAY })).toEqual([]);
  });

  it.each([
    ['a draft', () => createExhibition(api, { published: false })],
    ['a withdrawn exhibition', () => createWithdrawnExhibition(api)],
    ['an ended exhibition', () => createExhibition(api, PAST_DATES)],
    ['an upcoming exhibition', () => createExhibition(api, FUTURE_DATES)],
  ])('excludes %s', async (_description, arrange) => {
    await arrange();
    expect(await getNearby(SEOUL)).toEqual([]);
  });

  // These zones are 25 hours apart, so at any hour one of them differs from the server's date.
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'uses the local date of a hall in %s',
    async (timeZone) => {
      const localDate = getLocalDate(timeZone);
      const dates = { startDate: localDate, endDate: localDate };
      const { id } = await createExhibitionAt(api, { timeZone }, dates);
      expect(getIds(await getNearby(SEOUL))).toEqual([id]);
    },
  );

  it('finds a hall across the antimeridian', async () => {
    const { id } = await createExhibitionAt(api, { lat: -16.8, lng: -179.999 });
    expect(getIds(await getNearby({ lat: -16.8, lng: 179.999 }))).toEqual([id]);
  });
});

describe('GET /exhibitions?bounds', () => {
  it('returns only the exhibitions inside the bounds', async () => {
    const inside = await createExhibitionAt(api, SEOUL);
    await createExhibitionAt(api, { lat: 35.18, lng: 129.08 });
    expect(await getInBounds('126,37,128,38')).toMatchObject({
      items: [{ id: inside.id }],
      isTruncated: false,
    });
  });

  it('covers both sides of the antimeridian when west is greater than east', async () => {
    const western = await createExhibitionAt(api, { lat: -17, lng: 179.5 });
    const eastern = await createExhibitionAt(api, { lat: -17, lng: -179 });
    await createExhibitionAt(api, { lat: -17, lng: 0 });
    expect(getIds((await getInBounds('178,-20,-178,-10')).items)).toEqual([western.id, eastern.id]);
  });

  it('caps the items and reports the truncation', async () => {
    await createExhibitions((await createHall(api)).id, MAX_BOUNDS_RESULTS + 1);
    const { items, isTruncated } = await getInBounds('-180,-90,180,90');
    expect([items.length, isTruncated]).toEqual([MAX_BOUNDS_RESULTS, true]);
  });

  it('reports no truncation at exactly the cap', async () => {
    await createExhibitions((await createHall(api)).id, MAX_BOUNDS_RESULTS);
    expect((await getInBounds('-180,-90,180,90')).isTruncated).toBe(false);
  });

  it('does not count closed exhibitions toward the cap', async () => {
    const closedHall = await createHall(api, { ...CLOSED_ON_MONDAY, lat: 37.5, lng: 127 });
    await createExhibitions(closedHall.id, 2 * MAX_BOUNDS_RESULTS);
    const open = await createExhibitionAt(api, { lat: 37.9, lng: 127.9 });
    expect(await getInBounds('126,37,128,38', MONDAY)).toMatchObject({
      items: [{ id: open.id }],
      isTruncated: false,
    });
  });
});

describe('GET /districts', () => {
  function createDistrict(label: string, { lat, lng }: Coordinates) {
    const input = { label, city: 'Seoul', centerLat: lat, centerLng: lng, zoom: 15 };
    return api.get(DistrictsService).createDistrict(input);
  }

  it('counts the exhibitions within each radius', async () => {
    await createDistrict('Samcheong', SEOUL);
    await createDistrict('Dobong', moveNorth(SEOUL, 10_000));
    await createExhibitionAt(api, moveNorth(SEOUL, 990));
    await createExhibitionAt(api, moveNorth(SEOUL, 1_010));

    const { body } = await api.request('get', '/districts').expect(200);

    expect(body.items).toMatchObject([
      { label: 'Samcheong', exhibitionCount: 1 },
      { label: 'Dobong', exhibitionCount: 0 },
    ]);
  });

  it('does not count an exhibition that is closed on the date', async () => {
    await createDistrict('Samcheong', SEOUL);
    await createExhibitionAt(api, CLOSED_ON_MONDAY);

    const { body } = await api.request('get', `/districts?date=${MONDAY}`).expect(200);

    expect(body.items).toMatchObject([{ exhibitionCount: 0 }]);
  });
});
