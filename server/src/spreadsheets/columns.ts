import {
  createTableError,
  createTooManyRowsError,
  HEADER_SEARCH_ROWS,
  MAX_TABLE_ROWS,
  type RawRow,
  type TableColumn,
  type TableColumns,
  type TableRow,
} from './table.js';

interface HeaderMatch {
  row: RawRow | undefined;
  /** Grows with the number of recognized columns. A required column outweighs all optional ones. */
  score: number;
  missingColumns: TableColumn[];
}

function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the indexes of the cells that hold the first of `column.headers` found in `headers`. */
function findColumnIndexes(headers: string[], column: TableColumn): number[] {
  const header = column.headers.map(normalizeHeader).find((name) => headers.includes(name));
  return headers.flatMap((name, index) => (name === header ? [index] : []));
}

function matchHeader(row: RawRow | undefined, columns: TableColumn[]): HeaderMatch {
  const headers = row?.values.map(normalizeHeader) ?? [];
  const foundColumns = columns.filter((column) => findColumnIndexes(headers, column).length > 0);
  return {
    row,
    score: foundColumns.reduce((sum, column) => sum + (column.isRequired ? columns.length : 1), 0),
    missingColumns: columns.filter((column) => column.isRequired && !foundColumns.includes(column)),
  };
}

/** Returns the earliest row that names the most columns, which skips any title above the header. */
export function findHeader(rows: RawRow[], columns: TableColumns<string>): HeaderMatch {
  const columnList = Object.values(columns);
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => matchHeader(row, columnList))
    .reduce(
      (best, match) => (match.score > best.score ? match : best),
      matchHeader(undefined, columnList),
    );
}

function getHeaderRow(rows: RawRow[], columns: TableColumns<string>): RawRow {
  if (rows.length === 0) throw createTableError('table_empty', 'Table has no rows');
  const { row, missingColumns } = findHeader(rows, columns);
  if (row && missingColumns.length === 0) return row;
  const header = (missingColumns[0] ?? Object.values(columns)[0])?.headers[0];
  throw createTableError('table_column_missing', `No header row has column=${header}`, { header });
}

function getColumnIndex(headerRow: RawRow, column: TableColumn): number | undefined {
  const indexes = findColumnIndexes(headerRow.values.map(normalizeHeader), column);
  if (indexes.length > 1) {
    const details = { header: column.headers[0], rowNumber: headerRow.rowNumber };
    throw createTableError(
      'table_column_repeated',
      `Header repeats column=${details.header}, rowNumber=${details.rowNumber}`,
      details,
    );
  }
  return indexes[0];
}

/** Finds the header among `rows` and returns the rows below it, with their cells by column key. */
export function mapRowsToColumns<Key extends string>(
  rows: RawRow[],
  columns: TableColumns<Key>,
): TableRow<Key>[] {
  const headerRow = getHeaderRow(rows, columns);
  const columnIndexes = Object.entries<TableColumn>(columns).map(
    ([key, column]) => [key, getColumnIndex(headerRow, column)] as const,
  );
  const headerText = headerRow.values.join();
  const dataRows = rows.filter(
    (row) => row.rowNumber > headerRow.rowNumber && row.values.join() !== headerText,
  );
  if (dataRows.length === 0) throw createTableError('table_empty', 'Table has no data rows');
  if (dataRows.length > MAX_TABLE_ROWS) throw createTooManyRowsError();

  return dataRows.map(({ rowNumber, values }) => {
    // An unquoted delimiter inside a cell shifts every later cell into the wrong column.
    if (values.slice(headerRow.values.length).some((value) => value.trim() !== '')) {
      throw createTableError(
        'table_row_too_long',
        `Row has more cells than the header, rowNumber=${rowNumber}`,
        { rowNumber },
      );
    }
    const entries = columnIndexes.map(([key, index]) => {
      const value = index === undefined ? '' : (values[index] ?? '');
      return [key, value.replaceAll('\r\n', '\n').normalize('NFC').trim()];
    });
    return { rowNumber, cells: Object.fromEntries(entries) as Record<Key, string> };
  });
}
