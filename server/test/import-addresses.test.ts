import { join } from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { SERVER_DIRECTORY } from '../src/config/server-directory';
import { GazetteerService } from '../src/gazetteer/gazetteer.service';
import { OpenAddressesImporter } from '../src/gazetteer/loading/open-addresses.importer';
import { useTemporaryFiles } from './support/temporary-files';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();
const writeFile = useTemporaryFiles();

const geocodeAddress = (address: string) => api.get(GazetteerService).geocodeAddress(address);
const importAddresses = (path: string) => api.get(OpenAddressesImporter).importFile(path);

beforeEach(() => api.database.query('TRUNCATE gazetteer_address'));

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

  it.each(['69.0', '69 1/2'])('reads the house number %s as 69', async (houseNumber) => {
    await importAddresses(writeFile(`${HEADER}\n13.39,52.52,${houseNumber},Auguststraße`));

    expect(await listAddresses()).toMatchObject([{ house_number: '69' }]);
  });

  it.each([
    ['a house number', '13.39,52.52,,Auguststraße'],
    ['coordinates', ',,69,Auguststraße'],
  ])('skips a row without %s', async (_, row) => {
    const summary = await importAddresses(writeFile(`${HEADER}\n${row}`));

    expect(summary).toEqual({ importedCount: 0, skippedCount: 1 });
  });

  it('names the line of an impossible coordinate', async () => {
    const path = writeFile(`${HEADER}\n37.57,126.98,30,삼청로\n126.98,37.57,32,삼청로\n`);

    await expect(importAddresses(path)).rejects.toThrow('Line 2: expected decimal degrees');
  });

  it('is refused when it is empty', async () => {
    await expect(importAddresses(writeFile(''))).rejects.toThrow('The file has no rows');
  });

  it('names a path that does not exist', async () => {
    await expect(importAddresses('missing.csv')).rejects.toThrow('missing.csv');
  });

  it('names the columns that its header lacks', async () => {
    await expect(importAddresses(writeFile('LON,LAT\n1,2'))).rejects.toThrow('NUMBER, STREET');
  });
});
