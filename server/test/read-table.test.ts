import { encode } from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { readTable } from '../src/catalog-import/table/read-table';
import { useTemporaryFiles } from './support/temporary-files';

const COLUMNS = { required: ['name', 'start_date'], optional: ['description'] };
const NAME = '서울특별시 종로구 똠방 갤러리';
const CLEAN_CSV = `name,start_date\n${NAME},2027-01-16\n`;

const writeFile = useTemporaryFiles();
const readContent = (content: string | Buffer, encoding?: string) =>
  readTable(writeFile(content), COLUMNS, encoding);

describe('readTable', () => {
  it.each<[string, string | Buffer]>([
    ['UTF-8', CLEAN_CSV],
    ['UTF-8 with a BOM', encode(CLEAN_CSV, 'utf-8', { addBOM: true })],
    ['UTF-16', encode(CLEAN_CSV, 'utf-16le', { addBOM: true })],
    ['big-endian UTF-16', encode(CLEAN_CSV, 'utf-16be', { addBOM: true })],
    ['CP949', encode(CLEAN_CSV, 'cp949')],
    ['decomposed Hangul', CLEAN_CSV.normalize('NFD')],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['another header case and order', `Start Date,NAME\n2027-01-16,${NAME}`],
    ['a title above the header', `Halls, 2027\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['empty rows', `name,start_date\n\n,\n${NAME},2027-01-16\n,\n`],
    ['a repeated header', `${CLEAN_CSV}name,start_date\n`],
  ])('reads a file with %s', async (_, content) => {
    const { rows } = await readContent(content);

    expect(rows.map((row) => [row.getText('name'), row.getText('start_date')])).toEqual([
      [NAME, '2027-01-16'],
    ]);
  });

  it.each([
    ['cp949', '이불'],
    ['cp932', '森美術館'],
    ['cp1252', 'St John’s'],
    ['cp1252', 'Kunstraum Süd'],
  ])('reads a one-row %s file that holds %s', async (encoding, name) => {
    const { rows } = await readContent(encode(`name,start_date\n${name},2027-01-16`, encoding));

    expect(rows[0]!.getText('name')).toBe(name);
  });

  it('reads a UTF-8 character that follows 300 kB of ASCII', async () => {
    const { rows } = await readContent(`name,start_date\n${'a'.repeat(300_000)},x\nSüd,y`);

    expect(rows[1]!.getText('name')).toBe('Süd');
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await readContent('Title\n\nname,start_date\n"Two\nlines",x\n\nLast,y');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('lists the columns that it ignores', async () => {
    const { ignoredLabels } = await readContent('name,start_date,Notes\nA,x,y');

    expect(ignoredLabels).toEqual(['Notes']);
  });

  it('reports a row with more cells than the header', async () => {
    const { rows } = await readContent('name,start_date\nSmith, Jones,2027-01-16');

    expect(rows[0]!.errors).toMatchObject([{ rowNumber: 2, column: '3', value: '2027-01-16' }]);
  });

  it.each(['utf-8', 'cp1252'])('reports a CP949 cell that was decoded as %s', async (encoding) => {
    const { rows } = await readContent(encode('name,start_date\n종로,x', 'cp949'), encoding);

    expect(rows[0]!.errors[0]!.cause).toContain('Garbled characters');
  });

  it('reports a formula error that a spreadsheet exported', async () => {
    const { rows } = await readContent('name,start_date\n#REF!,x');

    expect(rows[0]!.errors[0]!.cause).toContain('Formula error');
  });

  it('does not take a title that repeats a column name for the header', async () => {
    const { rows } = await readContent('Name,Name,Name\nname,start_date\nAnnex,x');

    expect(rows.map((row) => row.getText('name'))).toEqual(['Annex']);
  });

  it.each([
    ['an empty file', '', 'No header row found'],
    ['a header without rows', 'name,start_date\n', 'no rows below its header'],
    ['a missing column', 'name,description\nA,x', 'row 1 lacks the columns: start_date'],
    ['a repeated column', 'name,start_date,Name\nA,x,B', 'has the column name twice'],
  ])('refuses %s', async (_, content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['an unclosed quote', 'name,start_date\n"A,x\nB,y', 'Quote Not Closed'],
    ['over 20 MB', Buffer.alloc(20_000_001), 'limit of 20 MB'],
  ])('names the cause for a file with %s', async (_, content, expectedCause) => {
    await expect(readContent(content)).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining(expectedCause),
    );
  });
});
