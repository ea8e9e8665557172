import type { Row } from 'read-excel-file/node';
import { findHeader } from './columns.js';
import { parseWorkbook } from './parse-workbook.js';
import { createTableError, hasValues, type RawRow, type TableColumns } from './table.js';

/** Spreadsheets show 15 significant digits; the rest is floating-point error. */
const SIGNIFICANT_DIGITS = 15;

/** Spreadsheets show "###" for a number that is formatted as a date and is out of range. */
function formatDateCell(date: Date): string {
  return Number.isNaN(date.getTime()) ? '###' : date.toISOString().slice(0, 10);
}

function formatCell(value: Row[number]): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return String(value ?? '');
}

function listRawRows(data: Row[]): RawRow[] {
  return data.flatMap((cells, index) => {
    const values = cells.map(formatCell);
    return hasValues(values) ? [{ rowNumber: index + 1, values }] : [];
  });
}

/** Returns the rows of the sheet whose header names the most columns. */
export async function readWorkbookRows(
  bytes: Buffer,
  columns: TableColumns<string>,
): Promise<RawRow[]> {
  const sheets = (await parseWorkbook(bytes))
    .map(({ sheet, data }) => ({ name: sheet, rows: listRawRows(data) }))
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, columns) }))
    .sort((a, b) => b.header.score - a.header.score);
  const [best, secondBest] = sheets;
  if (best?.header.missingColumns.length === 0 && secondBest?.header.score === best.header.score) {
    throw createTableError('table_sheet_ambiguous', 'Several sheets have the expected columns', {
      firstSheet: best.name,
      secondSheet: secondBest.name,
    });
  }
  return best?.rows ?? [];
}
