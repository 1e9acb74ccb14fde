import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';

import {
  createHallInput,
  createPlanRequest,
  createWeeklyHours,
  MONDAY,
  SATURDAY,
  SEOUL,
} from '../support/factories';
import { toArtistTarget } from '../support/followers';
import { createEmail, type HttpMethod, type TestApplication } from '../support/test-application';
import { DISTRICT_INPUT, type Fixture, VISITED_AT } from './fixture';

export type InputLocation = 'path' | 'query' | 'body';
export type Input = Partial<Record<InputLocation, object>>;

/** `owner` is `user`, on a record that is a 404 for every other user. */
export type Access = 'public' | 'user' | 'owner' | 'editor';

type Endpoint = [access: Access, createValidInput?: (fixture: Fixture) => Input];

const getHallPathInput = ({ hall }: Fixture) => ({ path: { id: hall.id } });
const getArtistPathInput = ({ artist }: Fixture) => ({ path: { id: artist.id } });
const getDistrictPathInput = ({ district }: Fixture) => ({ path: { id: district.id } });
const getExhibitionPathInput = ({ exhibition }: Fixture) => ({ path: { id: exhibition.id } });
const getRoutePathInput = ({ route }: Fixture) => ({ path: { id: route.id } });

const ARTIST_BODY = { name: 'Test Artist' };
const HALL_BODY = createHallInput({
  closedDates: [SATURDAY],
  specialHours: [{ date: MONDAY, hours: ['10:00', '14:00'] }],
});

const createExhibitionBody = ({ hall, artist }: Fixture) => ({
  title: 'Test Exhibition',
  hallId: hall.id,
  artistIds: [artist.id],
  startDate: SATURDAY,
  endDate: MONDAY,
  hoursOverride: createWeeklyHours(),
  extraClosedDates: [MONDAY],
});

const createPlanBody = ({ exhibition }: Fixture) =>
  createPlanRequest([exhibition.id], {
    stopOptions: [{ exhibitionId: exhibition.id }],
    breakOptions: { durationMinutes: 60, earliestStartTime: '12:00', latestStartTime: '14:00' },
  });

/** Every route, with who may call it and a valid input that has every nested object and list. */
export const ENDPOINTS: Record<string, Endpoint> = {
  'GET /health': ['public'],
  'POST /auth/code': ['public', () => ({ body: { email: createEmail() } })],
  'POST /auth/verify': ['public', ({ signInCode }) => ({ body: signInCode })],
  'GET /exhibitions/nearby': ['public', () => ({ query: SEOUL })],
  'GET /exhibitions': ['public', () => ({ query: { bounds: '126,37,128,38' } })],
  'GET /exhibitions/{id}': ['public', getExhibitionPathInput],
  'GET /halls/{id}': ['public', getHallPathInput],
  'GET /artists/{id}': ['public', getArtistPathInput],
  'GET /districts': ['public'],
  'GET /search': ['public', () => ({ query: { q: 'test' } })],

  'DELETE /auth/session': ['user'],
  'GET /me': ['user'],
  'PATCH /me': ['user', () => ({ body: { displayName: 'Mina', pushToken: null } })],
  'DELETE /me': ['user'],
  'GET /me/export': ['user'],
  'GET /saved': ['user'],
  'PUT /saved/{id}': ['user', getExhibitionPathInput],
  'DELETE /saved/{id}': ['user', getExhibitionPathInput],
  'PUT /saved/{id}/visit': [
    'user',
    (fixture) => ({ ...getExhibitionPathInput(fixture), body: { visitedAt: VISITED_AT } }),
  ],
  'DELETE /saved/{id}/visit': ['user', getExhibitionPathInput],
  'GET /follows': ['user'],
  'PUT /follows': ['user', ({ artist }) => ({ body: toArtistTarget(artist) })],
  'DELETE /follows': ['user', ({ artist }) => ({ query: toArtistTarget(artist) })],
  'PUT /follows/seen': ['user', ({ artist }) => ({ body: toArtistTarget(artist) })],
  'GET /feed': ['user'],
  'PUT /feed/visit': ['user'],
  'PUT /feed/{exhibitionId}/read': [
    'user',
    ({ exhibition }) => ({ path: { exhibitionId: exhibition.id } }),
  ],
  'POST /routes/plan': ['user', (fixture) => ({ body: createPlanBody(fixture) })],
  'GET /routes': ['user'],
  'POST /routes': [
    'user',
    (fixture) => ({ body: { ...createPlanBody(fixture), id: randomUUID(), name: 'Saturday' } }),
  ],

  'GET /routes/{id}': ['owner', getRoutePathInput],
  'PATCH /routes/{id}': [
    'owner',
    (fixture) => ({ ...getRoutePathInput(fixture), body: createPlanBody(fixture) }),
  ],
  'DELETE /routes/{id}': ['owner', getRoutePathInput],

  'POST /halls': ['editor', () => ({ body: HALL_BODY })],
  'PATCH /halls/{id}': ['editor', (fixture) => ({ ...getHallPathInput(fixture), body: HALL_BODY })],
  'GET /editor/halls': ['editor'],
  'GET /editor/halls/{id}': ['editor', getHallPathInput],
  'POST /artists': ['editor', () => ({ body: ARTIST_BODY })],
  'PATCH /artists/{id}': [
    'editor',
    (fixture) => ({ ...getArtistPathInput(fixture), body: ARTIST_BODY }),
  ],
  'GET /editor/artists': ['editor'],
  'GET /editor/artists/{id}': ['editor', getArtistPathInput],
  'POST /districts': ['editor', () => ({ body: DISTRICT_INPUT })],
  'PATCH /districts/{id}': [
    'editor',
    (fixture) => ({ ...getDistrictPathInput(fixture), body: DISTRICT_INPUT }),
  ],
  'GET /editor/districts': ['editor'],
  'GET /editor/districts/{id}': ['editor', getDistrictPathInput],
  'POST /exhibitions': ['editor', (fixture) => ({ body: createExhibitionBody(fixture) })],
  'PATCH /exhibitions/{id}': [
    'editor',
    (fixture) => ({ ...getExhibitionPathInput(fixture), body: createExhibitionBody(fixture) }),
  ],
  'GET /editor/exhibitions': ['editor'],
  'GET /editor/exhibitions/{id}': ['editor', getExhibitionPathInput],
  'GET /editor/follower-count': ['editor'],
  'GET /geocode': ['editor', () => ({ query: { address: '30 Samcheong-ro, Seoul' } })],
};

export function getRoutes(...accessLevels: Access[]): string[] {
  return Object.keys(ENDPOINTS).filter((route) => accessLevels.includes(ENDPOINTS[route][0]));
}

export function createValidInput(route: string, fixture: Fixture): Input {
  const [, createInput] = ENDPOINTS[route];
  return createInput?.(fixture) ?? {};
}

export function sendInput(api: TestApplication, route: string, input: Input, token?: string): Test {
  const [method, pathTemplate] = route.split(' ');
  const path = Object.entries(input.path ?? {}).reduce(
    (text, [name, value]) => text.replace(`{${name}}`, encodeURIComponent(String(value))),
    pathTemplate,
  );
  return api
    .request(method.toLowerCase() as HttpMethod, path, token)
    .query(input.query ?? {})
    .send(input.body);
}
