import { join } from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { SERVER_DIRECTORY } from '../src/config/server-directory';
import { FollowsService } from '../src/follows/follows.service';
import { useCatalogImport } from './support/catalog-import';
import { createArtist, createHall } from './support/factories';
import { useTemporaryFiles } from './support/temporary-files';
import { useTestApplication } from './support/test-application';

const DEFAULT_CELLS = {
  title: 'Tide',
  hall: 'Annex',
  artists: 'Ada Roe',
  start_date: '2027-01-16',
  end_date: '2099-12-31',
  published: 'yes',
};

const api = useTestApplication();
const importFile = useCatalogImport(api);
const writeFile = useTemporaryFiles();

function importRow(overrides: Record<string, string> = {}, isDryRun = false) {
  const cells = { ...DEFAULT_CELLS, ...overrides };
  const content = `${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`;
  return importFile('exhibitions', writeFile(content), { isDryRun });
}

const getSamplePath = (fileName: string) => join(SERVER_DIRECTORY, 'samples', fileName);
const listExhibitions = () => api.database.query('SELECT * FROM exhibition ORDER BY start_date');
const listFeedItems = () => api.database.query('SELECT * FROM feed_item');

async function listCreditedNames(): Promise<string[]> {
  const artists = await api.database.query<{ name: string }>(
    'SELECT name FROM exhibition_artist JOIN artist ON id = artist_id ORDER BY position',
  );
  return artists.map((artist) => artist.name);
}

async function createArtistWithFollower(artistName: string) {
  const { user } = await api.signIn();
  const artist = await createArtist(api, { name: artistName });
  await api
    .get(FollowsService)
    .followTarget(user.id, { targetType: 'artist', targetId: artist.id });
  return user;
}

beforeEach(async () => {
  await api.database.query('TRUNCATE hall, artist CASCADE');
  await createHall(api, { name: 'Annex', address: 'Auguststraße 1' });
});

describe('importing exhibitions', () => {
  it.each(['exhibitions.csv', 'exhibitions.xlsx'])(
    'creates those of the sample %s',
    async (name) => {
      await importFile('halls', getSamplePath('halls.csv'));

      await importFile('exhibitions', getSamplePath(name));

      expect(await listExhibitions()).toMatchObject([
        { title: '물의 기억', start_date: '2027-01-16', end_date: '2027-03-28', published: true },
        { title: 'Load Bearing', start_date: '2027-02-04', published: true },
        { title: 'Nachtblau', start_date: '2027-04-30', published: false },
      ]);
    },
  );

  it('updates the exhibition with the same title, hall and start date', async () => {
    await importRow();

    await importRow({ start_date: '16 Jan 2027', end_date: '2099-06-30' });

    expect(await listExhibitions()).toMatchObject([{ end_date: '2099-06-30' }]);
  });

  it('counts a repeated row as unchanged', async () => {
    await importRow();

    const { rowCounts } = await importRow();

    expect(rowCounts).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
  });

  it('keeps an exhibition published when the cell is empty', async () => {
    await importRow();

    await importRow({ published: '', end_date: '2099-06-30' });

    expect(await listExhibitions()).toMatchObject([{ published: true }]);
  });

  it('notifies the followers of an artist', async () => {
    const follower = await createArtistWithFollower('Ada Roe');

    await importRow();

    expect(await listFeedItems()).toMatchObject([{ user_id: follower.id, reason: 'artist' }]);
  });

  it('notifies nobody in a dry run', async () => {
    await createArtistWithFollower('Ada Roe');

    await importRow({}, true);

    expect(await listFeedItems()).toEqual([]);
  });

  it('creates only the artists that are new', async () => {
    await createArtist(api, { name: 'Ada Roe' });

    const { createdArtistNames } = await importRow({ artists: 'ada roe; Ben Oh' });

    expect(createdArtistNames).toEqual(['Ben Oh']);
  });

  it('creates a new artist once when several rows name it', async () => {
    const rows = ['Tide', 'Ebb'].map((title) => `${title},Annex,Ben Oh,2027-01-16,2027-03-01`);
    const path = writeFile(['title,hall,artists,start_date,end_date', ...rows].join('\n'));

    await importFile('exhibitions', path);

    expect(await api.database.query('SELECT name FROM artist')).toEqual([{ name: 'Ben Oh' }]);
  });

  it('splits stored artists at a comma', async () => {
    await createArtist(api, { name: 'Ada Roe' });
    await createArtist(api, { name: 'Ben Oh' });

    await importRow({ artists: 'Ben Oh, Ada Roe' });

    expect(await listCreditedNames()).toEqual(['Ben Oh', 'Ada Roe']);
  });

  it('keeps the comma of a name that ends with a semicolon', async () => {
    await importRow({ artists: 'Roe, Ada;' });

    expect(await listCreditedNames()).toEqual(['Roe, Ada']);
  });

  it.each([
    ['an unknown hall', 'hall', 'Depot', 'No hall has this name'],
    ['no artist', 'artists', '', 'Add at least one artist'],
    ['a comma between new names', 'artists', 'Roe, Ada', 'Ambiguous comma'],
    ['an ambiguous date', 'start_date', '03/04/2027', 'Ambiguous date'],
    ['an end before the start', 'end_date', '2027-01-15', 'End date must be on or after'],
    ['an insecure poster', 'poster_url', 'http://example.com/a.jpg', 'Enter a link'],
    ['an unknown flag', 'published', 'maybe', 'Expected yes or no'],
  ])('refuses %s', async (_, column, value, cause) => {
    await expect(importRow({ [column]: value })).rejects.toThrow(
      `Row 2, column ${column}, value "${value}": ${cause}`,
    );
  });

  it('refuses to publish in a hall without coordinates', async () => {
    await createHall(api, { name: 'Depot', lat: null, lng: null });

    await expect(importRow({ hall: 'Depot' })).rejects.toThrow('The hall needs coordinates');
  });

  it('asks for an address when two halls share the name', async () => {
    await createHall(api, { name: 'Annex', address: 'Linienstraße 2' });

    await expect(importRow()).rejects.toThrow('Set hall_address to');
  });

  it('selects one of two halls by its address', async () => {
    const hall = await createHall(api, { name: 'Annex', address: 'Linienstraße 2' });

    await importRow({ hall_address: 'Linienstraße 2' });

    expect(await listExhibitions()).toMatchObject([{ hall_id: hall.id }]);
  });
});
