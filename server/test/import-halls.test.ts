import { join } from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { SERVER_DIRECTORY } from '../src/config/server-directory';
import { useCatalogImport } from './support/catalog-import';
import { useTemporaryFiles } from './support/temporary-files';
import { useTestApplication } from './support/test-application';

const HEADER = 'name,region,address,mon,tue,wed,thu,fri,sat,sun,lat,lng';
const WEEK = 'closed,10-18,10-18,10-18,10-18,10-18,closed';
const ANNEX_ROW = `Annex,Mitte,Auguststraße 1,${WEEK},52.52,13.39`;

const api = useTestApplication();
const importFile = useCatalogImport(api);
const writeFile = useTemporaryFiles();

const writeRows = (...rows: string[]) => writeFile([HEADER, ...rows].join('\n'));
const listHalls = () => api.database.query('SELECT * FROM hall ORDER BY name');

beforeEach(() => api.database.query('TRUNCATE hall CASCADE'));

describe('importing halls', () => {
  it('creates the halls of the sample', async () => {
    await importFile('halls', join(SERVER_DIRECTORY, 'samples/halls.csv'));

    expect(await listHalls()).toContainEqual(
      expect.objectContaining({
        name: '갤러리 물결',
        lat: 37.5806,
        time_zone: 'Asia/Seoul',
        weekly_hours: expect.objectContaining({ 0: ['11:00', '17:00'], 1: null }) as unknown,
        closed_dates: ['2027-02-06', '2027-02-07', '2027-02-08', '2027-03-01'],
      }),
    );
  });

  it('reads semicolons with decimal commas', async () => {
    const content = `${HEADER}\n${ANNEX_ROW}`.replaceAll(',', ';').replaceAll('.', ',');

    await importFile('halls', writeFile(content));

    expect(await listHalls()).toMatchObject([{ lat: 52.52, lng: 13.39 }]);
  });

  it('leaves a hall untouched when its row is unchanged', async () => {
    await importFile('halls', writeRows(ANNEX_ROW));
    const hallsBefore = await listHalls();

    await importFile('halls', writeRows(ANNEX_ROW));

    expect(await listHalls()).toEqual(hallsBefore);
  });

  it('updates the hall with the same name and address', async () => {
    await importFile('halls', writeRows(ANNEX_ROW));

    await importFile('halls', writeRows(`ANNEX,Berlin,Auguststraße  1,${WEEK},52.52,13.39`));

    expect(await listHalls()).toMatchObject([{ name: 'ANNEX', region: 'Berlin' }]);
  });

  it('creates a second hall for the same name at another address', async () => {
    await importFile('halls', writeRows(ANNEX_ROW));

    await importFile('halls', writeRows(ANNEX_ROW.replace('Auguststraße', 'Linienstraße')));

    expect(await listHalls()).toHaveLength(2);
  });

  it('keeps the stored pin when the coordinates are empty', async () => {
    await importFile('halls', writeRows(ANNEX_ROW));

    await importFile('halls', writeRows(`Annex,Berlin,Auguststraße 1,${WEEK},,`));

    expect(await listHalls()).toMatchObject([{ region: 'Berlin', lat: 52.52, lng: 13.39 }]);
  });

  it('keeps a field whose column the file lacks', async () => {
    await importFile('halls', writeFile(`${HEADER},description\n${ANNEX_ROW},Two floors`));

    await importFile('halls', writeRows(ANNEX_ROW.replace('Mitte', 'Berlin')));

    expect(await listHalls()).toMatchObject([{ region: 'Berlin', description: 'Two floors' }]);
  });

  it('lists every bad cell with its row, column and value', async () => {
    const path = writeRows(
      `,Mitte,Linienstraße 2,${WEEK},95,13.39`,
      `Depot,Mitte,Linienstraße 3,${WEEK.replace('closed', 'late')},52.52,13.39`,
    );

    await expect(importFile('halls', path)).rejects.toMatchObject({
      rowErrors: [
        { rowNumber: 2, column: 'name', value: '' },
        { rowNumber: 2, column: 'lat', value: '95' },
        { rowNumber: 3, column: 'mon', value: 'late' },
      ],
    });
  });

  it('refuses two rows for one hall', async () => {
    await expect(importFile('halls', writeRows(ANNEX_ROW, ANNEX_ROW))).rejects.toThrow(
      'Row 3, column name, value "Annex": Row 2 has the same name, address.',
    );
  });

  it('writes nothing when one row is bad', async () => {
    await expect(importFile('halls', writeRows(ANNEX_ROW, 'Depot'))).rejects.toThrow();

    expect(await listHalls()).toEqual([]);
  });

  it('counts rows but writes nothing in a dry run', async () => {
    const { rowCounts } = await importFile('halls', writeRows(ANNEX_ROW), { isDryRun: true });

    expect(rowCounts.created).toBe(1);
    expect(await listHalls()).toEqual([]);
  });
});
