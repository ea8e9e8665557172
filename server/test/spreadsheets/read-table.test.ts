import fc from 'fast-check';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readTable } from '../../src/spreadsheets/read-table.js';
import { MAX_TABLE_ROWS } from '../../src/spreadsheets/table.js';
import { writeWorkbook } from '../../src/spreadsheets/write-workbook.js';

const columns = {
  email: { headers: ['E-mail', 'Work e-mail'], isRequired: true },
  name: { headers: ['Name'] },
};
const expectedCells = [
  { email: 'a@example.com', name: '髙橋 花子' },
  { email: 'b@example.com', name: 'Dubois, Zoë' },
];

async function readCells(content: string | Buffer) {
  return (await readTable(Buffer.from(content), columns)).map((row) => row.cells);
}

function buildWorkbook(rows: string[][], name = 'People') {
  return { name, columns: [{ header: 'E-mail' }, { header: 'Name' }], rows };
}

const csv = 'E-mail,Name\na@example.com,髙橋 花子\nb@example.com,"Dubois, Zoë"\n';

it.each([
  ['commas', csv],
  ['semicolons', 'E-mail;Name\na@example.com;髙橋 花子\nb@example.com;Dubois, Zoë'],
  ['tabs', 'E-mail\tName\na@example.com\t髙橋 花子\nb@example.com\tDubois, Zoë'],
  [
    'quoted semicolons',
    '"E-mail";"Name"\n"a@example.com";"髙橋 花子"\n"b@example.com";"Dubois, Zoë"',
  ],
  ['a byte order mark', `\uFEFF${csv}`],
  ['CRLF', csv.replaceAll('\n', '\r\n')],
  ['mixed line ends', csv.replace('\n', '\r\n')],
  ['another header spelling', csv.replace('E-mail,Name', ' WORK_EMAIL , name ')],
  [
    'another column order',
    'Name,Phone,E-mail\n髙橋 花子,1,a@example.com\n"Dubois, Zoë",2,b@example.com',
  ],
  ['blank rows', csv.replaceAll('\n', '\n\n,\n')],
  ['a title above the header', `Staff list; March, 2027\n\n${csv}`],
  ['a repeated header', csv.replace('\nb@', '\nE-mail,Name\nb@')],
  ['decomposed accents', csv.normalize('NFD')],
])('reads text with %s', async (_, text) => {
  expect(await readCells(text)).toEqual(expectedCells);
});

it('reads a workbook whose table is on its second sheet, below a title', async () => {
  const table = expectedCells.map(({ email, name }) => [null, name, email]);
  const workbook = await writeXlsxFile([
    { sheet: 'Cover', data: [['Staff list']] },
    { sheet: 'People', data: [['March'], [], [null, 'Name', 'E-mail'], ...table] },
  ]).toBuffer();

  expect(await readCells(workbook)).toEqual(expectedCells);
});

it('reads a workbook with a phone number in a cell that is formatted as a date', async () => {
  const workbook = await writeXlsxFile([
    ['E-mail', 'Phone'],
    ['a@example.com', { value: 9012345678, type: Number, format: 'yyyy-mm-dd' }],
  ]).toBuffer();

  expect(await readCells(workbook)).toEqual([{ email: 'a@example.com', name: '' }]);
});

it('numbers rows as a spreadsheet does', async () => {
  const text = 'Title\n\nE-mail,Name\na@example.com,"Two\nlines"\n,\nb@example.com,B';

  const rows = await readTable(Buffer.from(text), columns);

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

it.each([
  ['table_not_utf8', { rowNumber: 2 }, Buffer.from('E-mail,Name\nb@example.com,Zoë', 'latin1')],
  ['table_not_utf8', { rowNumber: 1 }, Buffer.from(csv, 'utf16le')],
  ['table_not_utf8', { rowNumber: 1 }, Buffer.from(`\uFEFF${csv}`, 'utf16le')],
  ['table_quote_invalid', { rowNumber: 3 }, 'E-mail,Name\n\na@example.com,"Ann\nb@example.com,B'],
  ['table_row_too_long', { rowNumber: 2 }, 'E-mail,Name\nb@example.com,Dubois, Zoë'],
  ['table_column_missing', { header: 'E-mail' }, 'Name,Phone\nAnn,1'],
  ['table_column_repeated', { header: 'Name' }, 'E-mail,Name,name\na@example.com,A,B'],
  ['table_empty', undefined, ''],
  ['table_empty', undefined, 'E-mail,Name\n'],
  ['table_unsupported', undefined, '%PDF-1.7\n'],
  [
    'table_too_many_rows',
    { maxRows: MAX_TABLE_ROWS },
    `E-mail\n${'a\n'.repeat(MAX_TABLE_ROWS + 1)}`,
  ],
])('refuses with %s and %o', async (code, details, content) => {
  await expect(readCells(content)).rejects.toMatchObject({ code, extras: { details } });
});

it('refuses a truncated workbook', async () => {
  const workbook = await writeWorkbook([buildWorkbook([['a@example.com', 'A']])]);

  await expect(readCells(workbook.subarray(0, 700))).rejects.toMatchObject({
    code: 'table_damaged',
  });
});

it('refuses a workbook with bytes after its end', async () => {
  const workbook = await writeWorkbook([buildWorkbook([['a@example.com', 'A']])]);

  await expect(readCells(Buffer.concat([workbook, Buffer.from('<html>')]))).rejects.toMatchObject({
    code: 'table_damaged',
  });
});

it('refuses a workbook with a stray value in a far cell, without exhausting memory', async () => {
  const emptyRows = Array.from({ length: 20_000 }, () => []);
  const farRow = [...Array.from({ length: 16_000 }, () => null), 'stray'];
  const workbook = await writeXlsxFile([['E-mail'], ...emptyRows, farRow]).toBuffer();

  await expect(readCells(workbook)).rejects.toMatchObject({ code: 'table_too_large' });
});

it('refuses a workbook with two sheets that match equally', async () => {
  const rows = [['a@example.com', 'A']];
  const workbook = await writeWorkbook([
    buildWorkbook(rows, 'North'),
    buildWorkbook(rows, 'South'),
  ]);

  await expect(readCells(workbook)).rejects.toMatchObject({ code: 'table_sheet_ambiguous' });
});

it('reads back any text that it wrote, formulas included', async () => {
  const texts = fc.sample(fc.string({ unit: 'grapheme' }), { seed: 5, numRuns: 300 });
  const names = [...texts, '=1+1', '+81', '-2', '@home', '007', '<b>&amp;', '_x000D_'].map((name) =>
    name.normalize('NFC').trim(),
  );

  const workbook = await writeWorkbook([
    buildWorkbook(names.map((name) => ['a@example.com', name])),
  ]);

  expect((await readCells(workbook)).map((cells) => cells.name)).toEqual(names);
});
