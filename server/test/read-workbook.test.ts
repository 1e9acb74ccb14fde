import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { readTable } from '../src/catalog-import/table/read-table';
import { SERVER_DIRECTORY } from '../src/config/server-directory';
import { useTemporaryFiles } from './support/temporary-files';

const COLUMNS = { required: ['name', 'description'], optional: [] };

const writeFile = useTemporaryFiles();
const getFixturePath = (fileName: string) => join(SERVER_DIRECTORY, 'test/fixtures', fileName);

/** In the fixture, each row's `name` states the kind of its `description` cell. */
async function readFixtureRow(name: string) {
  const { rows } = await readTable(getFixturePath('libreoffice-cells.xlsx'), COLUMNS);
  return rows.find((row) => row.getText('name') === name)!;
}

describe('an xlsx workbook', () => {
  it.each([
    ['formula text', 'Two floors'],
    ['formula empty', ''],
    ['formula zero', '0'],
    ['formula date', '2027-01-16'],
    ['date', '2027-01-16'],
    ['korean date', '2027-01-16'],
    ['date and time', '2027-01-16 18:30:00'],
    ['time', '10:00:00'],
    ['number', '37.579612'],
    ['padded number', '0212345678'],
    ['link', 'https://example.com/a'],
    ['labeled link', 'Poster'],
    ['rich text', 'Two floors'],
    ['merged second', 'Shared'],
  ])('reads the "%s" cell as "%s"', async (name, expected) => {
    const row = await readFixtureRow(name);

    expect(row.getText('description')).toBe(expected);
  });

  it.each([
    ['formula error', 2, '#N/A'],
    ['formula error in a date format', 3, '#DIV/0!'],
  ])('reports the "%s" cell', async (name, rowNumber, value) => {
    const row = await readFixtureRow(name);

    expect(row.errors).toMatchObject([{ rowNumber, column: 'description', value }]);
  });

  it('is refused when a formula has no saved result', async () => {
    await expect(
      readTable(getFixturePath('uncalculated-formulas.xlsx'), COLUMNS),
    ).rejects.toHaveProperty('cause.message', expect.stringContaining('has no saved result'));
  });

  it('is refused when it is a renamed CSV file', async () => {
    const path = writeFile('name,description\nAnnex,Two floors', 'input.xlsx');

    await expect(readTable(path, COLUMNS)).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining('not an intact xlsx workbook'),
    );
  });
});
