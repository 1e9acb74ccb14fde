import { randomUUID } from 'node:crypto';

import {
  addDays,
  MAX_ADDRESS_LENGTH,
  MAX_ARTISTS_PER_EXHIBITION,
  MAX_CLOSED_DATES,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_SPECIAL_HOURS,
  MAX_URL_LENGTH,
} from '@hallway/core';
import { beforeAll, expect, it } from 'vitest';

import { createExhibitionInput, createHallInput, SATURDAY } from './support/factories';
import { useTestApplication } from './support/test-application';

const FOUR_BYTE_CHARACTER = '😀';

const api = useTestApplication();
let token: string;

beforeAll(async () => {
  ({ token } = await api.signIn({ isEditor: true }));
});

const createIds = (count: number) => Array.from({ length: count }, () => randomUUID());

const createDates = (count: number) =>
  Array.from({ length: count }, (_value, index) => addDays(SATURDAY, index));

const createSpecialHours = (count: number) =>
  createDates(count).map((date) => ({ date, hours: ['10:00', '24:00'] }));

it('accepts a hall with every text and list at its limit', async () => {
  const urlPrefix = 'https://example.com/';
  const input = {
    ...createHallInput(),
    name: FOUR_BYTE_CHARACTER.repeat(MAX_NAME_LENGTH),
    region: FOUR_BYTE_CHARACTER.repeat(MAX_NAME_LENGTH),
    address: FOUR_BYTE_CHARACTER.repeat(MAX_ADDRESS_LENGTH),
    description: FOUR_BYTE_CHARACTER.repeat(MAX_DESCRIPTION_LENGTH),
    phone: FOUR_BYTE_CHARACTER.repeat(MAX_PHONE_LENGTH),
    websiteUrl: urlPrefix + FOUR_BYTE_CHARACTER.repeat(MAX_URL_LENGTH - urlPrefix.length),
    closedDates: createDates(MAX_CLOSED_DATES),
    specialHours: createSpecialHours(MAX_SPECIAL_HOURS),
  };

  const { body } = await api.request('post', '/halls', token).send(input).expect(201);

  expect(body).toMatchObject(input);
});

it.each([
  ['closedDates', 'Add at most 1,000 closed dates', createDates(MAX_CLOSED_DATES + 1)],
  ['specialHours', 'Add at most 400 special dates', createSpecialHours(MAX_SPECIAL_HOURS + 1)],
  ['description', 'Use at most 5,000 characters', 'x'.repeat(MAX_DESCRIPTION_LENGTH + 1)],
  ['lastAdmissionMinutes', 'Enter a whole number from 0 to 240', 241],
])('states the limit of the hall field %s', async (field, expectedMessage, value) => {
  const input = { ...createHallInput(), [field]: value };
  const { body } = await api.request('post', '/halls', token).send(input).expect(400);
  expect(body.fieldErrors).toEqual({ [field]: expectedMessage });
});

it.each([
  ['artistIds', 'Add at most 200 artists', createIds(MAX_ARTISTS_PER_EXHIBITION + 1)],
  ['extraClosedDates', 'Add at most 1,000 closed dates', createDates(MAX_CLOSED_DATES + 1)],
])('states the limit of the exhibition field %s', async (field, expectedMessage, value) => {
  const input = { ...(await createExhibitionInput(api)), [field]: value };
  const { body } = await api.request('post', '/exhibitions', token).send(input).expect(400);
  expect(body.fieldErrors).toEqual({ [field]: expectedMessage });
});
