import writeXlsxFile from 'write-excel-file/node';

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const DEFAULT_COLUMN_WIDTH = 18;
const MAX_SHEET_NAME_LENGTH = 31;

export interface WorkbookColumn {
  header: string;
  /** In characters. */
  width?: number;
  /** An Excel number format for the column's numbers, such as `0.00`. */
  format?: string;
}

export type WorkbookValue = string | number | null | undefined;

export interface WorkbookSheet {
  name: string;
  columns: readonly WorkbookColumn[];
  rows: WorkbookValue[][];
}

/** A string is always a text cell, so a spreadsheet never evaluates one that starts with `=`. */
function buildCell(value: WorkbookValue, column: WorkbookColumn | undefined) {
  if (typeof value === 'number') return { value, type: Number, format: column?.format };
  return value ? { value, type: String, format: '@' } : null;
}

/** Writes an XLSX workbook whose sheets each have a bold, frozen header row. */
export function writeWorkbook(sheets: WorkbookSheet[]): Promise<Buffer> {
  return writeXlsxFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name.replace(/[[\]:*?/\\']/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH),
      columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
      stickyRowsCount: 1,
      data: [
        columns.map(({ header }) => ({ value: header, fontWeight: 'bold' as const })),
        ...rows.map((row) => row.map((value, index) => buildCell(value, columns[index]))),
      ],
    })),
  ).toBuffer();
}
