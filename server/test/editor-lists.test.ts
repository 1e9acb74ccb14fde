import { beforeEach, describe, expect, it } from 'vitest';

import { PAGE_SIZE } from '../src/common/paging';
import { DistrictsService } from '../src/districts/districts.service';
import {
  createArtist,
  createExhibition,
  createHall,
  getIds,
  PAST_DATES,
} from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();

beforeEach(() => api.database.query('TRUNCATE hall, artist, district CASCADE'));

async function getPage(path: string, query: object = {}) {
  const { token } = await api.signIn({ isEditor: true });
  return (await api.request('get', `/editor/${path}`, token).query(query).expect(200)).body;
}

function createDistrict(label: string) {
  const input = { label, city: 'Seoul', centerLat: 37.58, centerLng: 126.98, zoom: 15 };
  return api.get(DistrictsService).createDistrict(input);
}

describe.each([
  {
    path: 'halls',
    createRecord: (name: string) => createHall(api, { name, lat: null, lng: null }),
  },
  { path: 'artists', createRecord: (name: string) => createArtist(api, { name }) },
  { path: 'districts', createRecord: createDistrict },
  {
    path: 'exhibitions',
    createRecord: (title: string) => createExhibition(api, { title, published: false }),
  },
])('GET /editor/$path', ({ path, createRecord }) => {
  it('returns each record once across pages, also when names are equal', async () => {
    const ids: string[] = [];
    while (ids.length <= PAGE_SIZE) ids.push((await createRecord('Untitled')).id);

    const firstPage = await getPage(path);
    const lastPage = await getPage(path, { cursor: firstPage.nextCursor });

    expect(getIds([...firstPage.items, ...lastPage.items]).sort()).toEqual(ids.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('filters by text', async () => {
    const { id } = await createRecord('Café Noir');
    await createRecord('Untitled');
    expect(getIds((await getPage(path, { q: 'cafe' })).items)).toEqual([id]);
  });
});

it.each(['draft', 'published', 'ended'])('filters exhibitions by the status %s', async (status) => {
  await createExhibition(api, { title: 'draft', published: false });
  await createExhibition(api, { title: 'published' });
  await createExhibition(api, { title: 'ended', ...PAST_DATES });
  expect((await getPage('exhibitions', { status })).items).toMatchObject([{ title: status }]);
});
