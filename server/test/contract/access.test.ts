import { beforeEach, describe, expect, it } from 'vitest';

import { AccountService } from '../../src/account/account.service';
import { type Account, useTestApplication } from '../support/test-application';
import { createValidInput, ENDPOINTS, getRoutes, sendInput } from './endpoints';
import { createFixture, type Fixture } from './fixture';
import { getOperations } from './openapi-document';

const api = useTestApplication();
let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture(api);
});

function callRoute(route: string, account?: Account) {
  return sendInput(api, route, createValidInput(route, fixture), account?.token);
}

async function getOwnerData() {
  const accountExport = await api.get(AccountService).exportAccount(fixture.owner.user.id);
  return { ...accountExport, exportedAt: null };
}

it('has an entry in ENDPOINTS for every route of the running server', async () => {
  const { body: document } = await api.request('get', '/docs-json').expect(200);
  expect(Object.keys(ENDPOINTS).sort()).toEqual(Object.keys(getOperations(document)).sort());
});

describe('a guest', () => {
  it.each(getRoutes('public'))('can call %s', async (route) => {
    expect(await callRoute(route)).toMatchObject({ ok: true });
  });

  it.each(getRoutes('user', 'owner', 'editor'))('gets a 401 from %s', async (route) => {
    await callRoute(route).expect(401);
  });
});

describe('a visitor', () => {
  it.each(getRoutes('user', 'owner'))('can call %s', async (route) => {
    expect(await callRoute(route, fixture.owner)).toMatchObject({ ok: true });
  });

  it.each(getRoutes('editor'))('gets a 403 from %s', async (route) => {
    await callRoute(route, fixture.owner).expect(403);
  });
});

describe('an editor', () => {
  it.each(getRoutes('editor'))('can call %s', async (route) => {
    const editor = await api.signIn({ isEditor: true });
    expect(await callRoute(route, editor)).toMatchObject({ ok: true });
  });
});

describe('another user, even an editor,', () => {
  const userRoutes = getRoutes('user', 'owner');
  const isGetRoute = (route: string) => route.startsWith('GET');
  let otherUser: Account;

  beforeEach(async () => {
    otherUser = await api.signIn({ isEditor: true });
  });

  it.each(getRoutes('owner'))('gets a 404 from %s', async (route) => {
    await callRoute(route, otherUser).expect(404);
  });

  it.each(userRoutes.filter(isGetRoute))(
    "reads none of the owner's data with %s",
    async (route) => {
      const { owner, artist, exhibition } = fixture;

      const { text } = await callRoute(route, otherUser);

      const ownerValues = [owner.user.id, owner.pushToken, artist.id, exhibition.id];
      expect(ownerValues.filter((value) => text.includes(value))).toEqual([]);
    },
  );

  it.each(userRoutes.filter((route) => !isGetRoute(route)))(
    "changes none of the owner's data with %s",
    async (route) => {
      const expectedData = await getOwnerData();
      await callRoute(route, otherUser);
      expect(await getOwnerData()).toEqual(expectedData);
    },
  );
});
