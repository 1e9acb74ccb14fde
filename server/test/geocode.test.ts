import { join } from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { SERVER_DIRECTORY } from '../src/config/server-directory';
import { GazetteerService } from '../src/gazetteer/gazetteer.service';
import { loadBundledGazetteer } from '../src/gazetteer/loading/load-bundled-gazetteer';
import { OpenAddressesImporter } from '../src/gazetteer/loading/open-addresses.importer';
import { createHall } from './support/factories';
import { useTemporaryFiles } from './support/temporary-files';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();
const writeFile = useTemporaryFiles();

const geocodeAddress = (address: string) => api.get(GazetteerService).geocodeAddress(address);
const importAddresses = (path: string) => api.get(OpenAddressesImporter).importFile(path);

beforeEach(() => api.database.query('TRUNCATE hall, gazetteer_address CASCADE'));

describe('GET /geocode', () => {
  it('returns coordinates, time zone and precision to an editor', async () => {
    const { token } = await api.signIn({ isEditor: true });

    const response = await api.request('get', '/geocode', token).query({ address: '삼청로 30' });

    expect(response.body).toEqual({
      items: [
        {
          label: 'Samcheong-ro, Jongno-gu, Seoul',
          lat: 37.581,
          lng: 126.981,
          timeZone: 'Asia/Seoul',
          precision: 'street',
        },
      ],
    });
  });

  it('refuses a visitor', async () => {
    const { token } = await api.signIn();

    await api.request('get', '/geocode?address=Paris', token).expect(403);
  });

  it('refuses an empty address', async () => {
    const { token } = await api.signIn({ isEditor: true });

    await api.request('get', '/geocode?address=', token).expect(400);
  });
});

describe('the bundled gazetteer', () => {
  it.each([
    ['서울특별시 종로구 북촌로5나길 90(삼청동)', 'street', 'Bukchon-ro, Jongno-gu, Seoul'],
    ['30 Samcheong-ro, Jongno-gu, Seoul 03062', 'street', 'Samcheong-ro, Jongno-gu, Seoul'],
    ['서울 중구 세종대로 99', 'street', 'Sejong-daero, Jung-gu, Seoul'],
    ['서울 강서구 남부순환로 10', 'district', 'Gangseo-gu, Seoul'],
    ['부산광역시 중구 중앙대로 2', 'city', 'Busan, South Korea'],
    [
      '555 W 24th St, New York, NY',
      'street',
      'West 24th Street, Chelsea, Manhattan, New York City',
    ],
    ['555 W 124th St, New York, NY', 'city', 'New York City, United States'],
    ['1 Elm St, Buffalo, New York', 'city', 'Buffalo, New York, United States'],
    ['22 Cork St, London W1S 3NG, UK', 'street', 'Cork Street, Mayfair, London'],
    ['22 Cork St, London, Ontario', 'city', 'London, Ontario, Canada'],
    ['12, rue de Rome, 75008 Paris', 'city', 'Paris, France'],
    ['Augustrasse 69 Berlin', 'street', 'Auguststraße, Mitte, Berlin'],
    ['東京都港区六本木6-10-1', 'district', 'Roppongi, Minato, Tokyo'],
    ['Via Brera, 28, 20121 Milano MI, Italy', 'city', 'Milan, Italy'],
    ['Museumstraat 1, 1071 XX Amsterdam', 'city', 'Amsterdam, Netherlands'],
  ])('resolves %s to the %s %s', async (address, precision, label) => {
    expect(await geocodeAddress(address)).toMatchObject([{ label, precision }]);
  });

  it.each([
    ['an unknown town', '12 Victoria Street, Nowhereville'],
    ['a street named after a city', '12 Rue de Rome'],
    ['a city in the wrong country', 'Berlin, Peru'],
    ['a region that is also a town elsewhere', 'Nowhereville, Texas'],
    ['a name shared across countries', '1 Mill Road, Cambridge'],
    ['a district name in an unknown city', '없는시 중구 세종대로 1'],
    ['punctuation alone', '?!'],
  ])('returns nothing for %s', async (_, address) => {
    expect(await geocodeAddress(address)).toEqual([]);
  });

  it('is not loaded again while its files are unchanged', async () => {
    const getTransactionId = () => api.database.queryOne('SELECT xmin FROM gazetteer_version');
    const expected = await getTransactionId();

    await loadBundledGazetteer(api.databaseUrl);

    expect(await getTransactionId()).toEqual(expected);
  });
});

describe('a placed hall', () => {
  const HALL = { address: '14 Vyner Street, London E2 9DG', lat: 51.534, lng: -0.056 };

  it.each([
    ['its address in another spelling', '14 Vyner St, London, UK', 'address'],
    ['another number on its street', '140 Vyner Street, London', 'street'],
  ])('locates %s', async (_, address, precision) => {
    await createHall(api, HALL);

    expect(await geocodeAddress(address)).toMatchObject([{ lat: HALL.lat, precision }]);
  });

  it.each([
    ['another street', '14 Viner Road, London'],
    ['its street in another city', '14 Vyner Street, London, Ontario'],
  ])('does not locate %s', async (_, address) => {
    await createHall(api, HALL);

    expect(await geocodeAddress(address)).toMatchObject([{ precision: 'city' }]);
  });

  it('does not stand in for its district', async () => {
    await createHall(api, { address: '서울 종로구 삼청로 30' });

    expect(await geocodeAddress('서울 종로구')).toMatchObject([{ precision: 'district' }]);
  });
});

describe('an OpenAddresses file', () => {
  const SAMPLE_PATH = join(SERVER_DIRECTORY, 'samples/open-addresses.csv');
  const HEADER = 'LON,LAT,NUMBER,STREET';
  const listAddresses = () => api.database.query('SELECT * FROM gazetteer_address');

  it.each([
    ['555 West 24th Street, New York, NY 10011', 40.749368],
    ['Auguststr. 69, Berlin', 52.526804],
    ['서울 종로구 삼청로30', 37.578634],
  ])('locates the house number of %s', async (address, lat) => {
    await importAddresses(SAMPLE_PATH);

    expect(await geocodeAddress(address)).toMatchObject([{ lat, precision: 'address' }]);
  });

  it('locates a missing number at the nearest one', async () => {
    await importAddresses(SAMPLE_PATH);

    expect(await geocodeAddress('525 W 24th St, New York')).toMatchObject([
      { lat: 40.749021, precision: 'street' },
    ]);
  });

  it('does not locate its address in another city', async () => {
    await importAddresses(SAMPLE_PATH);

    expect(await geocodeAddress('555 W 24th St, Chicago')).toMatchObject([{ precision: 'city' }]);
  });

  it('updates addresses on a second import', async () => {
    await importAddresses(writeFile(`${HEADER}\n13.3941,52.5261,69,Auguststraße`));

    await importAddresses(writeFile(`${HEADER}\n13.3942,52.5262,69,Auguststraße`));

    expect(await listAddresses()).toMatchObject([{ lat: 52.5262 }]);
  });

  it('skips a row without a house number', async () => {
    const summary = await importAddresses(writeFile(`${HEADER}\n13.39,52.52,,Auguststraße`));

    expect(summary).toEqual({ importedCount: 0, skippedCount: 1 });
  });

  it('names the line of an impossible coordinate', async () => {
    const path = writeFile(`${HEADER}\n37.57,126.98,30,삼청로`);

    await expect(importAddresses(path)).rejects.toThrow('Line 2: expected decimal degrees');
  });

  it('names the columns that its header lacks', async () => {
    await expect(importAddresses(writeFile('LON,LAT\n1,2'))).rejects.toThrow('NUMBER, STREET');
  });
});
