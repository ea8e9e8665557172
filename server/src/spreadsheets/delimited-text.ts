import { CsvError, parse, type Options } from 'csv-parse/sync';
import { findHeader } from './columns.js';
import {
  createTableError,
  createTooManyRowsError,
  hasValues,
  HEADER_SEARCH_ROWS,
  MAX_TABLE_ROWS,
  type RawRow,
  type TableColumns,
} from './table.js';

const DELIMITERS = [',', ';', '\t'];

function parseRows(
  text: string,
  options: Pick<Options, 'delimiter' | 'to' | 'skip_records_with_error'>,
) {
  const rows: RawRow[] = [];
  parse(text, {
    ...options,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
    on_record(values, { records, empty_lines }) {
      if (hasValues(values)) rows.push({ rowNumber: records + empty_lines, values });
      if (rows.length > MAX_TABLE_ROWS + HEADER_SEARCH_ROWS) throw createTooManyRowsError();
      return null;
    },
  });
  return rows;
}

/** csv-parse's `delimiter_auto` fails on non-ASCII text, so the header decides the delimiter. */
function chooseDelimiter(text: string, columns: TableColumns<string>): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parseRows(text, {
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
    const { score, row } = findHeader(rows, columns);
    return { delimiter, score, cellCount: row?.values.length ?? 0 };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.score - best.score || candidate.cellCount - best.cellCount) > 0 ? candidate : best,
  ).delimiter;
}

export function readDelimitedRows(text: string, columns: TableColumns<string>): RawRow[] {
  try {
    return parseRows(text, { delimiter: chooseDelimiter(text, columns) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    throw createTableError('table_quote_invalid', `Unbalanced quote, rowNumber=${rowNumber}`, {
      rowNumber,
    });
  }
}

export function decodeText(bytes: Buffer): string {
  const text = new TextDecoder().decode(bytes);
  // The decoder turns invalid bytes into U+FFFD. NUL is valid UTF-8, but only UTF-16 files hold it.
  const invalidIndex = text.search(/[\uFFFD\0]/);
  if (invalidIndex === -1) return text;
  const rowNumber = text.slice(0, invalidIndex).split(/\r\n|\r|\n/).length;
  throw createTableError('table_not_utf8', `Text is not valid UTF-8, rowNumber=${rowNumber}`, {
    rowNumber,
  });
}
