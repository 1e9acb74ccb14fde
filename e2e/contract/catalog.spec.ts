import { addDays, getBoundsAround } from '@hallway/core';
import { expect } from '@playwright/test';
import * as v from 'valibot';

import type { DistrictWithCount, SearchResults } from '../../src/api/types';
import {
  artistDetailSchema,
  exhibitionSchema,
  hallDetailSchema,
} from '../../src/store/persistence/recordSchemas';
import { describeContract, getItems, test } from './contractTest';

describeContract('catalog', () => {
  test('an exhibition has its hall, artists and availability', async ({ guest, catalog }) => {
    const hall = await catalog.createHall();
    const artist = await catalog.createArtist();
    const { id } = await catalog.createExhibition({ hallId: hall.id, artistIds: [artist.id] });

    const exhibition = await guest.get(`/exhibitions/${id}`);

    expect(exhibition).toEqual({
      ...v.parse(exhibitionSchema, exhibition),
      hall,
      artists: [{ id: artist.id, name: artist.name }],
      availability: { status: 'open', hours: ['10:00', '18:00'] },
    });
  });

  test('availability is computed for the given date', async ({ guest, catalog }) => {
    const { id, endDate } = await catalog.createExhibition();

    const exhibition = await guest.get(`/exhibitions/${id}?date=${addDays(endDate, 1)}`);

    expect(exhibition).toMatchObject({ availability: { status: 'ended', hours: null } });
  });

  test('a draft is a 404', async ({ guest, catalog }) => {
    const { id } = await catalog.createExhibition({ published: false });

    await expect(guest.get(`/exhibitions/${id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('a withdrawn exhibition is readable as unlisted', async ({ guest, editor, catalog }) => {
    const { id } = await catalog.createExhibition();

    await editor.patch(`/exhibitions/${id}`, { published: false });

    expect(await guest.get(`/exhibitions/${id}`)).toMatchObject({
      availability: { status: 'unlisted' },
    });
  });

  test('nearby lists those within 500 m, nearest first', async ({ guest, catalog, city }) => {
    for (const northMeters of [499, 501, 300]) {
      const hall = await catalog.createHall(city.getCoordinates({ northMeters }));
      await catalog.createExhibition({ hallId: hall.id });
    }

    const items = await getItems(
      guest,
      `/exhibitions/nearby?lat=${city.center.lat}&lng=${city.center.lng}`,
    );

    expect(items).toMatchObject([{ distanceMeters: 300 }, { distanceMeters: 499 }]);
  });

  test('bounds list only those open that day', async ({ guest, catalog, city }) => {
    const { id } = await catalog.createExhibition();
    await catalog.createExhibition({ extraClosedDates: [city.today] });
    const { west, south, east, north } = getBoundsAround(city.center, 100);

    const result = await guest.get(`/exhibitions?bounds=${west},${south},${east},${north}`);

    expect(result).toMatchObject({ items: [{ id }], isTruncated: false });
  });

  test('a hall excludes its ended exhibitions', async ({ guest, catalog, city }) => {
    const { id, hallId } = await catalog.createExhibition();
    await catalog.createExhibition({ hallId, endDate: addDays(city.today, -1) });

    const hall = v.parse(hallDetailSchema, await guest.get(`/halls/${hallId}`));

    expect(hall.exhibitions).toMatchObject([{ id }]);
  });

  test('an artist lists upcoming exhibitions', async ({ guest, catalog, city }) => {
    const { id, artistIds } = await catalog.createExhibition({ startDate: addDays(city.today, 7) });

    const artist = v.parse(artistDetailSchema, await guest.get(`/artists/${artistIds[0]}`));

    expect(artist.exhibitions).toMatchObject([{ id }]);
  });

  test('a district counts its open exhibitions', async ({ guest, catalog }) => {
    const district = await catalog.createDistrict();
    await catalog.createExhibition();

    const districts = await getItems<DistrictWithCount>(guest, '/districts');

    expect(districts).toContainEqual({ ...district, exhibitionCount: 1 });
  });

  test('search finds an artist and their exhibitions by name', async ({ guest, catalog }) => {
    const artist = await catalog.createArtist();
    const { id } = await catalog.createExhibition({ artistIds: [artist.id] });

    const results = await guest.get<SearchResults>(`/search?q=${artist.name.toUpperCase()}`);

    expect(results).toMatchObject({ exhibitions: [{ id }], artists: [artist], halls: [] });
  });
});
