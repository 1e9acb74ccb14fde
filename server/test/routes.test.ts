import { MAX_ROUTES_PER_USER } from '@hallway/core';
import { beforeEach, describe, expect, it } from 'vitest';

import type { Route } from '../src/routes/dto/route.dto';
import type { CreateRoute, PlanRequest } from '../src/routes/dto/route-input.dto';
import {
  createExhibition,
  createExhibitionAt,
  createPlanRequest,
  createRouteInput,
  createWeeklyHours,
  createWithdrawnExhibition,
  moveNorth,
  SATURDAY,
  SEOUL,
  updateExhibition,
} from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();
let token: string;
let nearId: string;
let farId: string;

beforeEach(async () => {
  ({ token } = await api.signIn());
  nearId = (await createExhibitionAt(api, moveNorth(SEOUL, 300), { title: 'Near' })).id;
  farId = (await createExhibitionAt(api, moveNorth(SEOUL, 3_300), { title: 'Far' })).id;
});

function planRoute(exhibitionIds: string[], overrides: Partial<PlanRequest> = {}) {
  return api
    .request('post', '/routes/plan', token)
    .send(createPlanRequest(exhibitionIds, overrides));
}

async function saveRoute(
  exhibitionIds: string[],
  overrides: Partial<CreateRoute> = {},
): Promise<Route> {
  const input = createRouteInput(exhibitionIds, overrides);
  return (await api.request('post', '/routes', token).send(input).expect(201)).body;
}

async function patchRoute(id: string, changes: object): Promise<Route> {
  return (await api.request('patch', `/routes/${id}`, token).send(changes).expect(200)).body;
}

async function listRoutes(): Promise<Route[]> {
  return (await api.request('get', '/routes', token).expect(200)).body.items;
}

describe('POST /routes/plan', () => {
  it('returns the best order with estimated legs', async () => {
    const { body } = await planRoute([farId, nearId]).expect(200);
    expect(body).toMatchObject({
      stops: [
        { exhibitionId: nearId, legMeters: 390, isTooFar: false },
        { exhibitionId: farId, legMeters: 3_900, isTooFar: true },
      ],
      isEstimated: true,
    });
  });

  it('includes the wait for a late opening in the total', async () => {
    const { id } = await createExhibition(api, {
      hoursOverride: createWeeklyHours(['11:00', '18:00']),
    });
    const { body } = await planRoute([id]).expect(200);
    expect(body).toMatchObject({
      stops: [{ arrive: '11:00', waitMinutes: 60 }],
      totalMinutes: 105,
    });
  });

  it('applies the options of a stop', async () => {
    const stopOptions = [{ exhibitionId: nearId, entryTime: '14:00', visitMinutes: 90 }];
    const { body } = await planRoute([nearId], { stopOptions }).expect(200);
    expect(body.stops).toMatchObject([{ arrive: '14:00', departureTime: '15:30' }]);
  });

  it('lists a withdrawn exhibition as unscheduled', async () => {
    const { id } = await createWithdrawnExhibition(api);
    const { body } = await planRoute([id]).expect(200);
    expect(body.unscheduledStops).toEqual([{ exhibitionId: id, reason: 'No longer listed' }]);
  });

  it('returns 404 for a draft', async () => {
    await planRoute([(await createExhibition(api, { published: false })).id]).expect(404);
  });

  it('names the halls that are in different time zones', async () => {
    const { id } = await createExhibitionAt(api, { name: 'Chelsea Annex', lat: 40.75, lng: -74 });
    const { body } = await planRoute([nearId, id]).expect(400);
    expect(body.fieldErrors.exhibitionIds).toContain('Chelsea Annex');
  });

  it('refuses a finish time before the start time', async () => {
    const { body } = await planRoute([nearId], { finishTime: '09:00' }).expect(400);
    expect(body.fieldErrors).toHaveProperty('finishTime');
  });
});

describe('saved routes', () => {
  it('keeps the given order', async () => {
    const { id } = await saveRoute([farId, nearId]);
    const { body } = await api.request('get', `/routes/${id}`, token).expect(200);
    expect(body).toMatchObject({
      stops: [{ title: 'Far' }, { title: 'Near' }],
      exhibitions: [{ id: farId }, { id: nearId }],
    });
  });

  it('returns the day options as they were sent', async () => {
    const options = {
      date: SATURDAY,
      startTime: '10:05',
      finishTime: '17:00',
      stopOptions: [{ exhibitionId: nearId, isMustSee: true }],
      breakOptions: { durationMinutes: 60, earliestStartTime: '12:00', latestStartTime: '14:00' },
    };
    expect(await saveRoute([nearId], options)).toMatchObject(options);
  });

  it('lists each route with its own exhibitions, newest first', async () => {
    await saveRoute([nearId, farId]);
    await saveRoute([farId]);
    expect(await listRoutes()).toMatchObject([
      { exhibitions: [{ id: farId }] },
      { exhibitions: [{ id: nearId }, { id: farId }] },
    ]);
  });

  it('keeps a stop that does not fit in exhibitionIds only', async () => {
    await updateExhibition(api, farId, { extraClosedDates: [SATURDAY] });
    expect(await saveRoute([nearId, farId])).toMatchObject({
      exhibitionIds: [nearId, farId],
      stops: [{ exhibitionId: nearId }],
    });
  });

  it('stores one route when a request is repeated', async () => {
    const { id } = await saveRoute([nearId]);
    await saveRoute([nearId], { id });
    expect(await listRoutes()).toHaveLength(1);
  });

  it('reports a stop that was withdrawn after saving', async () => {
    await saveRoute([nearId]);
    await updateExhibition(api, nearId, { published: false });
    expect((await listRoutes())[0].exhibitions[0].availability.status).toBe('unlisted');
  });

  it('keeps the saved itinerary on a rename', async () => {
    const { id, stops } = await saveRoute([nearId]);
    await updateExhibition(api, nearId, { published: false });
    expect(await patchRoute(id, { name: 'Sunday' })).toMatchObject({ name: 'Sunday', stops });
  });

  it('recomputes the itinerary when the start time changes', async () => {
    const { id } = await saveRoute([nearId]);
    expect((await patchRoute(id, { startTime: '13:00' })).stops[0].arrive).toBe('13:06');
  });

  it('drops the options of a removed stop', async () => {
    const stopOptions = [{ exhibitionId: farId, isMustSee: true }];
    const { id } = await saveRoute([nearId, farId], { stopOptions });
    expect((await patchRoute(id, { exhibitionIds: [nearId] })).stopOptions).toEqual([]);
  });

  it('accepts a repeated deletion', async () => {
    const { id } = await saveRoute([nearId]);
    await api.request('delete', `/routes/${id}`, token).expect(204);
    await api.request('delete', `/routes/${id}`, token).expect(204);
    expect(await listRoutes()).toEqual([]);
  });

  it.each(['get', 'patch', 'delete'] as const)(
    "returns 404 for %s of another user's route",
    async (method) => {
      const { id } = await saveRoute([nearId]);
      const otherAccount = await api.signIn();
      await api.request(method, `/routes/${id}`, otherAccount.token).send({}).expect(404);
    },
  );

  it("does not overwrite another user's route that has the same ID", async () => {
    const { id } = await saveRoute([nearId]);
    const otherAccount = await api.signIn();
    await api
      .request('post', '/routes', otherAccount.token)
      .send(createRouteInput([farId], { id }))
      .expect(404);
  });

  it('refuses a route beyond the limit', async () => {
    const { id } = await saveRoute([nearId]);
    await api.database.query(
      `INSERT INTO route
       SELECT duplicate.* FROM route, generate_series(2, $2) number,
         jsonb_populate_record(route, jsonb_build_object('id', md5(number::text))) duplicate
       WHERE route.id = $1`,
      [id, MAX_ROUTES_PER_USER],
    );
    await api
      .request('post', '/routes', token)
      .send(createRouteInput([nearId]))
      .expect(409);
  });
});
