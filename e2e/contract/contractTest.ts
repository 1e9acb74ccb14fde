import { test as baseTest } from '@playwright/test';

import { createMemoryApi } from '../../dev/memory-api/memoryApi';
import { API_PATH } from '../../dev/preview/proxyPaths.mts';
import { type ApiRequest, createApiClient } from '../../src/api/client';
import type { Session } from '../../src/api/types';
import { createUniqueEmail, loadSeededAccount } from '../support/accounts';
import type { ApiClient } from '../support/apiClient';
import { Catalog } from '../support/catalog';
import { waitForSignInCode } from '../support/inbox';
import { PREVIEW_URL } from '../support/settings';
import { createTestCity, type TestCity } from '../support/testCity';

type ServerKind = 'memory' | 'real';

interface Server {
  baseUrl: string;
  editorToken: string;
  getSignInCode: (email: string) => Promise<string> | string;
}

interface Fixtures {
  serverKind: ServerKind;
  server: Server;
  city: TestCity;
  catalog: Catalog;
  guest: ApiClient;
  visitor: ApiClient;
  editor: ApiClient;
  signIn: () => Promise<ApiClient>;
}

/** Wraps the app's own client, so a refusal rejects with the `ApiError` that the app would see. */
function createClient(server: Server, token: string | null): ApiClient {
  const { sendRequest } = createApiClient(server.baseUrl);
  const createSender =
    (method: ApiRequest['method']) =>
    <Result>(url: string, body?: object) => {
      const [path = '', queryString] = url.split('?');
      const params = Object.fromEntries(new URLSearchParams(queryString));
      return sendRequest<Result>({ method, path, params, body }, token);
    };
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

export const test = baseTest.extend<Fixtures>({
  serverKind: ['real', { option: true }],
  server: async ({ serverKind }, provide) => {
    if (serverKind === 'real') {
      const { session } = await loadSeededAccount('editor');
      const baseUrl = `${PREVIEW_URL}${API_PATH}`;
      await provide({ baseUrl, editorToken: session.token, getSignInCode: waitForSignInCode });
      return;
    }
    const api = createMemoryApi();
    await provide({ ...api, editorToken: api.createSession({ isEditor: true }).token });
    api.close();
  },
  city: ({}, provide) => provide(createTestCity()),
  catalog: ({ editor, city }, provide) => provide(new Catalog(editor, city)),
  guest: ({ server }, provide) => provide(createClient(server, null)),
  editor: ({ server }, provide) => provide(createClient(server, server.editorToken)),
  visitor: async ({ signIn }, provide) => provide(await signIn()),
  signIn: ({ server, guest }, provide) =>
    provide(async () => {
      const email = createUniqueEmail();
      await guest.post('/auth/code', { email });
      const code = await server.getSignInCode(email);
      const { token } = await guest.post<Session>('/auth/verify', { email, code });
      return createClient(server, token);
    }),
});

/** Declares the same tests against the in-memory server and against the real one. */
export function describeContract(title: string, declareTests: () => void): void {
  for (const serverKind of ['memory', 'real'] as const) {
    test.describe(`${title} (${serverKind} server)`, () => {
      test.use({ serverKind });
      declareTests();
    });
  }
}

export async function getItems<Item>(client: ApiClient, url: string): Promise<Item[]> {
  return (await client.get<{ items: Item[] }>(url)).items;
}
