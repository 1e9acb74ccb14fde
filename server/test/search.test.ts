import { addDays } from '@hallway/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { ArtistsService } from '../src/artists/artists.service';
import { ExhibitionEditingService } from '../src/exhibitions/exhibition-editing.service';
import { HallsService } from '../src/halls/halls.service';
import { JobRunner } from '../src/jobs/job-runner';
import type { SearchResult } from '../src/search/dto/search.dto';
import {
  createArtist,
  createExhibition,
  createExhibitionAt,
  createHall,
  createWithdrawnExhibition,
  FUTURE_DATES,
  getIds,
  getLocalDate,
  PAST_DATES,
} from './support/factories';
import { acquireLock, waitUntilQueryIsBlocked } from './support/locks';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();

beforeEach(() => api.database.query('TRUNCATE hall, artist CASCADE'));

async function searchCatalog(q: string): Promise<SearchResult> {
  return (await api.request('get', '/search').query({ q }).expect(200)).body;
}

async function searchExhibitionIds(q: string): Promise<string[]> {
  return getIds((await searchCatalog(q)).exhibitions);
}

it.each([
  ['in another case', 'Low Tide', 'LOW tide'],
  ['without its accents', 'Cézanne à Łódź', 'cezanne lodz'],
  ['with accents that it lacks', 'Cezanne', 'Cézanne'],
  ['by the middle of a word', 'Photography', 'graph'],
  ['by the first two letters of a word', 'Low Quays', 'qu'],
  ['by words in another order', 'Low Tide', 'tide low'],
  ['without its apostrophe', 'O’Keeffe', 'okeeffe'],
  ['by one Hangul syllable', '달빛 정원', '빛'],
  ['by two Hangul syllables inside a word', '한국현대미술', '현대'],
  ['by Hangul that is spaced differently', '달빛 정원', '달빛정원'],
  ['by decomposed Hangul', '달빛 정원', '정원'.normalize('NFD')],
])('finds a title %s', async (_description, title, query) => {
  const { id } = await createExhibition(api, { title });
  await createExhibition(api, { title: 'Unrelated 전시' });
  expect(await searchExhibitionIds(query)).toEqual([id]);
});

it('requires every word to match', async () => {
  await createExhibition(api, { title: 'Low Tide' });
  expect(await searchExhibitionIds('low moon')).toEqual([]);
});

it.each(['', '%', '___', '\\'])('finds nothing for %j', async (query) => {
  await createExhibition(api);
  expect(await searchCatalog(query)).toEqual({ exhibitions: [], artists: [], halls: [] });
});

it("finds an artist and their exhibition by the artist's name", async () => {
  const artist = await createArtist(api, { name: 'Mina Seo' });
  const { id } = await createExhibition(api, { artistIds: [artist.id] });
  expect(await searchCatalog('mina')).toMatchObject({ exhibitions: [{ id }], artists: [artist] });
});

it("finds a hall and its exhibition by the hall's name", async () => {
  const { id, hall } = await createExhibitionAt(api, { name: 'Gallery Dam' });
  expect(await searchCatalog('dam')).toMatchObject({ exhibitions: [{ id }], halls: [hall] });
});

it('finds an exhibition by the new name of its artist', async () => {
  const { id, artistIds } = await createExhibition(api);
  await api.get(ArtistsService).updateArtist(artistIds[0], { name: 'Mina Seo' });
  expect(await searchExhibitionIds('mina')).toEqual([id]);
});

it('finds an exhibition that was created while its artist was being renamed', async () => {
  const artist = await createArtist(api);
  const commitRename = await acquireLock(
    api.databaseUrl,
    `UPDATE artist SET name = 'Mina Seo' WHERE id = '${artist.id}'`,
  );
  const creation = createExhibition(api, { artistIds: [artist.id] });
  await waitUntilQueryIsBlocked(api.databaseUrl);

  await commitRename();

  const { id } = await creation;
  expect(await searchExhibitionIds('mina')).toEqual([id]);
});

it('finds an exhibition by the new name of its hall', async () => {
  const { id, hallId } = await createExhibition(api);
  await api.get(HallsService).updateHall(hallId, { name: 'Gallery Dam' });
  expect(await searchExhibitionIds('dam')).toEqual([id]);
});

it('ranks a match in the title above one in the name of the hall', async () => {
  const byHall = await createExhibitionAt(api, { name: 'Tide House' });
  const byTitle = await createExhibition(api, { title: 'Low Tide' });
  expect(await searchExhibitionIds('tide')).toEqual([byTitle.id, byHall.id]);
});

it.each([
  ['a draft', () => createExhibition(api, { published: false })],
  ['a withdrawn exhibition', () => createWithdrawnExhibition(api)],
  ['an ended exhibition', () => createExhibition(api, PAST_DATES)],
])('excludes %s', async (_description, arrange) => {
  const { title } = await arrange();
  expect(await searchExhibitionIds(title)).toEqual([]);
});

it('excludes a hall without coordinates', async () => {
  const { name } = await createHall(api, { lat: null, lng: null });
  expect((await searchCatalog(name)).halls).toEqual([]);
});

// These zones are 25 hours apart, so at any hour one of them differs from the server's date.
describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in %s', (timeZone) => {
  function createExhibitionEndingIn(dayCount: number) {
    const endDate = addDays(getLocalDate(timeZone), dayCount);
    return createExhibitionAt(api, { timeZone }, { startDate: PAST_DATES.startDate, endDate });
  }

  it('finds an exhibition on its last day', async () => {
    const { id, title } = await createExhibitionEndingIn(0);
    expect(await searchExhibitionIds(title)).toEqual([id]);
  });

  it('excludes an exhibition that ended yesterday', async () => {
    const { title } = await createExhibitionEndingIn(-1);
    expect(await searchExhibitionIds(title)).toEqual([]);
  });

  it('does not purge an exhibition on its last day', async () => {
    const { id, title } = await createExhibitionEndingIn(0);
    await api.get(JobRunner).purgeExpiredRecords();
    expect(await searchExhibitionIds(title)).toEqual([id]);
  });
});

it('finds an ended exhibition after it is extended', async () => {
  const { id, title } = await createExhibition(api, PAST_DATES);
  await api.get(ExhibitionEditingService).updateExhibition(id, { endDate: FUTURE_DATES.endDate });
  expect(await searchExhibitionIds(title)).toEqual([id]);
});

it('purges an exhibition from the search index after it ends', async () => {
  await createExhibition(api);
  await api.database.query('UPDATE searchable_exhibition SET end_date = $1', [PAST_DATES.endDate]);
  await api.get(JobRunner).purgeExpiredRecords();
  expect(await api.database.query('SELECT id FROM searchable_exhibition')).toEqual([]);
});

it('lists the artists of an exhibition by their new names, in the credited order', async () => {
  const artists = [await createArtist(api), await createArtist(api, { name: 'Jun Park' })];
  await createExhibition(api, { artistIds: getIds(artists) });
  await api.get(ArtistsService).updateArtist(artists[0].id, { name: 'Mina Seo' });
  const { exhibitions } = await searchCatalog('mina');
  expect(exhibitions).toMatchObject([{ artists: [{ name: 'Mina Seo' }, { name: 'Jun Park' }] }]);
});
