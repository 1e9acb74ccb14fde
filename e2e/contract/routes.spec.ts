import { planRoute } from '@hallway/core';
import { expect } from '@playwright/test';
import { uuidv7 } from 'uuidv7';
import * as v from 'valibot';

import type { Exhibition, Route } from '../../src/api/types';
import { routeSchema } from '../../src/store/persistence/recordSchemas';
import { getPlanRequest, getRouteSchedule } from '../../src/store/userData/routes';
import type { Catalog } from '../support/catalog';
import type { TestCity } from '../support/testCity';
import { describeContract, getItems, test } from './contractTest';

/** Two stops, the farther one first, so that the given order is not the best one. */
async function createDay(catalog: Catalog, city: TestCity) {
  const exhibitions: Exhibition[] = [];
  for (const northMeters of [900, 300]) {
    const coordinates = city.getCoordinates({ northMeters });
    const hall = await catalog.createHall(coordinates);
    const exhibition = await catalog.createExhibition({ hallId: hall.id });
    exhibitions.push({ ...exhibition, hall: { ...hall, ...coordinates } });
  }
  const options = {
    date: city.getNextDate(6),
    startTime: '10:00',
    startPoint: { ...city.center, label: 'Hotel' },
    visitMinutes: 45,
    stopOptions: exhibitions.slice(1).map(({ id }) => ({ exhibitionId: id, visitMinutes: 90 })),
    finishTime: '17:00',
    breakOptions: { durationMinutes: 30, earliestStartTime: '11:00', latestStartTime: '12:00' },
  };
  const planRequest = getPlanRequest(options, exhibitions);
  return {
    exhibitions,
    options,
    planRequest,
    input: { ...planRequest, id: uuidv7(), name: 'Saturday' },
  };
}

describeContract('routes', () => {
  test('the server plans the same route as the device', async ({ visitor, catalog, city }) => {
    const { exhibitions, options, planRequest } = await createDay(catalog, city);

    expect(await visitor.post('/routes/plan', planRequest)).toEqual(
      planRoute(options, exhibitions),
    );
  });

  test('a created route equals the one that the device queued', async ({
    visitor,
    catalog,
    city,
  }) => {
    const { exhibitions, options, input } = await createDay(catalog, city);

    const route = v.parse(routeSchema, await visitor.post('/routes', input));

    expect(route).toMatchObject({ id: input.id, ...getRouteSchedule(options, exhibitions) });
  });

  test('a repeated creation returns the stored route', async ({ visitor, catalog, city }) => {
    const { input } = await createDay(catalog, city);
    const route = await visitor.post<Route>('/routes', input);

    const repeatedRoute = await visitor.post('/routes', { ...input, name: 'Other' });

    expect([repeatedRoute, await getItems(visitor, '/routes')]).toEqual([route, [route]]);
  });

  test('a stop that does not fit is kept without a time', async ({ visitor, catalog, city }) => {
    const { input } = await createDay(catalog, city);

    const route = await visitor.post('/routes', { ...input, date: '2099-01-17' });

    expect(route).toMatchObject({ exhibitionIds: input.exhibitionIds, stops: [] });
  });

  test('a name of 41 characters is refused', async ({ visitor, catalog, city }) => {
    const { input } = await createDay(catalog, city);

    const request = visitor.post('/routes', { ...input, name: 'x'.repeat(41) });

    await expect(request).rejects.toMatchObject({
      status: 400,
      fieldErrors: { name: expect.any(String) },
    });
  });

  test('a rename keeps the stops', async ({ visitor, catalog, city }) => {
    const { input } = await createDay(catalog, city);
    const { stops } = await visitor.post<Route>('/routes', input);

    await visitor.patch(`/routes/${input.id}`, { name: 'Sunday' });

    expect(await visitor.get(`/routes/${input.id}`)).toMatchObject({ name: 'Sunday', stops });
  });

  test('another user’s route is a 404', async ({ visitor, signIn, catalog, city }) => {
    const { input } = await createDay(catalog, city);
    await visitor.post('/routes', input);

    const request = (await signIn()).get(`/routes/${input.id}`);

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('a repeated deletion succeeds', async ({ visitor, catalog, city }) => {
    const { input } = await createDay(catalog, city);
    await visitor.post('/routes', input);
    await visitor.delete(`/routes/${input.id}`);

    await visitor.delete(`/routes/${input.id}`);

    expect(await getItems(visitor, '/routes')).toEqual([]);
  });
});
