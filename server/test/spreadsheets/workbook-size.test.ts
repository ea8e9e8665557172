import { constants, deflateRawSync } from 'node:zlib';
import { expect, it } from 'vitest';
import {
  MAX_DECOMPRESSED_BYTES,
  MAX_ENTRY_COUNT,
} from '../../src/spreadsheets/check-workbook-size.js';
import { readTable } from '../../src/spreadsheets/read-table.js';
import { MAX_TABLE_ROWS } from '../../src/spreadsheets/table.js';
import { writeWorkbook } from '../../src/spreadsheets/write-workbook.js';

const MEGABYTE = 1024 ** 2;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const columns = { email: { headers: ['E-mail'], isRequired: true } };

interface ZipEntry {
  path?: string;
  actualMegabytes: number;
  /** Null puts the sizes after the content, as a streaming writer does. */
  declaredMegabytes: number | null;
}

/** A fully flushed DEFLATE block is independent of its neighbors, so repeating one needs no large buffer. */
const megabyteBlock = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
  finishFlush: constants.Z_FULL_FLUSH,
});

function compressSpaces(megabyteCount: number): Buffer {
  return Buffer.concat([...Array<Buffer>(megabyteCount).fill(megabyteBlock), deflateRawSync('')]);
}

function buildZipEntry({ path = SHEET_PATH, actualMegabytes, declaredMegabytes }: ZipEntry) {
  const content = compressSpaces(actualMegabytes);
  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  header.writeUInt16LE(8, 8); // Compression method: DEFLATE.
  header.writeUInt16LE(path.length, 26);
  if (declaredMegabytes === null) {
    header.writeUInt16LE(0x08, 6); // Flag: a data descriptor follows.
    const descriptor = Buffer.from('PK\x07\x08'.padEnd(16, '\0'));
    return Buffer.concat([header, Buffer.from(path), content, descriptor]);
  }
  header.writeUInt32LE(content.length, 18);
  header.writeUInt32LE(declaredMegabytes * MEGABYTE, 22);
  return Buffer.concat([header, Buffer.from(path), content]);
}

function buildArchive(entries: ZipEntry[]): Buffer {
  const endOfCentralDirectory = Buffer.from('PK\x05\x06'.padEnd(22, '\0'));
  return Buffer.concat([...entries.map(buildZipEntry), endOfCentralDirectory]);
}

const getPeakMemoryBytes = () => process.resourceUsage().maxRSS * 1024;

it.each<[string, ZipEntry[]]>([
  ['declares its 3 GB', [{ actualMegabytes: 3000, declaredMegabytes: 3000 }]],
  ['declares 1 MB and holds 3 GB', [{ actualMegabytes: 3000, declaredMegabytes: 1 }]],
  ['declares 3 GB and holds 1 MB', [{ actualMegabytes: 1, declaredMegabytes: 3000 }]],
  ['declares no size and holds 3 GB', [{ actualMegabytes: 3000, declaredMegabytes: null }]],
  [
    'holds 3 GB in the entry that identifies its type',
    [{ path: '[Content_Types].xml', actualMegabytes: 3000, declaredMegabytes: 1 }],
  ],
  [
    'holds 3 GB in 100 entries',
    Array.from({ length: 100 }, (_, index) => ({
      path: `xl/worksheets/sheet${index}.xml`,
      actualMegabytes: 30,
      declaredMegabytes: null,
    })),
  ],
])('refuses a workbook that %s, without keeping its content', async (_, entries) => {
  const archive = buildArchive(entries);
  const initialPeakBytes = getPeakMemoryBytes();

  await expect(readTable(archive, columns)).rejects.toMatchObject({ code: 'table_too_large' });

  expect(getPeakMemoryBytes() - initialPeakBytes).toBeLessThan(2 * MAX_DECOMPRESSED_BYTES);
});

it('refuses a workbook with too many entries', async () => {
  const emptyEntry = { actualMegabytes: 0, declaredMegabytes: 0 };
  const archive = buildArchive(Array<ZipEntry>(MAX_ENTRY_COUNT + 1).fill(emptyEntry));

  await expect(readTable(archive, columns)).rejects.toMatchObject({ code: 'table_too_large' });
});

it('reads a workbook of 20,000 rows and 20 columns', async () => {
  const headers = ['E-mail', ...Array.from({ length: 19 }, (_, index) => `Extra ${index}`)];
  const rows = Array.from({ length: MAX_TABLE_ROWS }, (_, index) =>
    headers.map((header) => `${header} ${index % 100}`),
  );
  const workbook = await writeWorkbook([
    { name: 'People', columns: headers.map((header) => ({ header })), rows },
  ]);

  expect(await readTable(workbook, columns)).toHaveLength(MAX_TABLE_ROWS);
});
