import readXlsxFile, { type Row } from 'read-excel-file/node';
import { findHeader } from './columns.js';
import { createTableError, hasValues, type RawRow, type TableColumns } from './table.js';

/** Spreadsheets show 15 significant digits; the rest is floating-point error. */
const SIGNIFICANT_DIGITS = 15;

function formatCell(value: Row[number]): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return String(value ?? '');
}

async function readSheets(bytes: Buffer) {
  try {
    return (await readXlsxFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((cells, index) => ({ rowNumber: index + 1, values: cells.map(formatCell) }))
        .filter((row) => hasValues(row.values)),
    }));
  } catch {
    throw createTableError('table_damaged', 'File is not a readable XLSX workbook');
  }
}

/** Returns the rows of the sheet whose header names the most columns. */
export async function readWorkbookRows(
  bytes: Buffer,
  columns: TableColumns<string>,
): Promise<RawRow[]> {
  const sheets = (await readSheets(bytes))
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, columns) }))
    .sort((a, b) => b.header.score - a.header.score);
  const [best, runnerUp] = sheets;
  if (best?.header.missingColumns.length === 0 && runnerUp?.header.score === best.header.score) {
    throw createTableError('table_sheet_ambiguous', 'Several sheets have the expected columns', {
      firstSheet: best.name,
      secondSheet: runnerUp.name,
    });
  }
  return best?.rows ?? [];
}
