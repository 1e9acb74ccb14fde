import { randomUUID } from 'node:crypto';

import { beforeAll, expect, it } from 'vitest';

import { createHallInput, createRouteInput, SEOUL } from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();
const ID = randomUUID();
let token: string;

beforeAll(async () => {
  ({ token } = await api.signIn({ isEditor: true }));
});

function postRawBody(text: string) {
  return api.request('post', '/artists', token).type('json').send(text);
}

it.each([
  ['name', undefined],
  ['name', null],
  ['name', '   '],
  ['name', 7],
  ['name', ['Hall']],
  ['name', 'Hall\0'],
  ['name', 'Hall\ud800'],
  ['name', 'x'.repeat(201)],
  ['lat', '37.5'],
  ['lat', 91],
  ['description', null],
  ['lastAdmissionMinutes', 1.5],
  ['lastAdmissionMinutes', 1e30],
  ['closedDates', ['2027-02-30']],
  ['closedDates', '2027-02-01'],
  ['weeklyHours', { 0: null }],
  ['weeklyHours', [null, null, null, null, null, null, null]],
  ['specialHours', [[]]],
  ['specialHours', [null]],
  ['unknownField', true],
])('names the hall field %s for the value %j', async (field, value) => {
  const input = { ...createHallInput(), [field]: value };
  const { body } = await api.request('post', '/halls', token).send(input).expect(400);
  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

it.each([
  ['name', { name: 'x'.repeat(41) }],
  ['id', { id: '1' }],
  ['date', { date: '0000-01-01' }],
  ['startTime', { startTime: '24:00' }],
  ['startPoint', { startPoint: [] }],
  ['startPoint.lat', { startPoint: { ...SEOUL, lat: null, label: '' } }],
  ['exhibitionIds', { exhibitionIds: [] }],
  ['exhibitionIds', { exhibitionIds: [ID, ID.toUpperCase()] }],
  ['exhibitionIds', { exhibitionIds: Array.from({ length: 11 }, () => randomUUID()) }],
  ['stopOptions', { stopOptions: null }],
  ['stopOptions.0.visitMinutes', { stopOptions: [{ exhibitionId: ID, visitMinutes: 181 }] }],
  ['breakOptions', { breakOptions: 'lunch' }],
])('names the route field %s, case %#', async (field, overrides) => {
  const input = { ...createRouteInput([ID]), ...overrides };
  const { body } = await api.request('post', '/routes', token).send(input).expect(400);
  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

it.each([
  ['name', { name: null }],
  ['weeklyHours', { weeklyHours: null }],
  ['expectedUpdatedAt', { expectedUpdatedAt: '2027-02-30T10:00:00Z' }],
])('names the field %s of a PATCH', async (field, changes) => {
  const { body } = await api.request('patch', `/halls/${ID}`, token).send(changes).expect(400);
  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

it.each([
  ['id', '/exhibitions/123'],
  ['date', '/districts?date=2027-13-01'],
  ['lat', '/exhibitions/nearby?lat=NaN&lng=0'],
  ['lat', '/exhibitions/nearby?lat=&lng=0'],
  ['lng', '/exhibitions/nearby?lat=0&lng=1&lng=2'],
  ['bounds', '/exhibitions'],
  ['bounds', '/exhibitions?bounds=1,2,3'],
  ['bounds', '/exhibitions?bounds=0,10,1,5'],
  ['q', '/search?q=a%00'],
  ['cursor', '/editor/halls?cursor=next'],
  ['status', '/editor/exhibitions?status=deleted'],
  ['artistIds', '/editor/follower-count?artistIds=a,b'],
])('names the parameter %s of %s', async (field, path) => {
  const { body } = await api.request('get', path, token).expect(400);
  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

it('returns 400 for a path with a malformed escape', async () => {
  await api.request('get', '/exhibitions/%E0%A4%A').expect(400);
});

it.each(['{"name":', '[]', 'null', '"text"'])('names the body when it is %s', async (text) => {
  const { body } = await postRawBody(text).expect(400);
  expect(body.fieldErrors).toHaveProperty('body');
});

it('names a field that is nested too deeply', async () => {
  const nestedList = '['.repeat(20_000) + ']'.repeat(20_000);
  const { body } = await postRawBody(`{"name":${nestedList}}`).expect(400);
  expect(body.fieldErrors).toHaveProperty('name');
});

it('returns 413 for an oversized body', async () => {
  await postRawBody(JSON.stringify({ name: 'x'.repeat(200_000) })).expect(413);
});
