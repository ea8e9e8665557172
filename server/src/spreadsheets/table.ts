import { createFieldError, type DomainError } from '../errors.js';

export const MAX_TABLE_BYTES = 10 * 1024 * 1024;
export const MAX_TABLE_ROWS = 20_000;
/** How many non-blank rows from the top are searched for the header. */
export const HEADER_SEARCH_ROWS = 50;

export interface TableColumn {
  /** Accepted headers, compared without case, spacing or punctuation. An earlier one takes precedence. */
  headers: readonly string[];
  isRequired?: boolean;
}

export type TableColumns<Key extends string> = Record<Key, TableColumn>;

export interface TableRow<Key extends string> {
  /** The row's number as a spreadsheet shows it, from 1. */
  rowNumber: number;
  /** Trimmed text. An empty cell and an absent column are both `''`. */
  cells: Record<Key, string>;
}

/** A non-blank row of a sheet or of delimited text, before its columns are identified. */
export interface RawRow {
  rowNumber: number;
  values: string[];
}

export function hasValues(values: string[]): boolean {
  return values.some((value) => value.trim() !== '');
}

export function createTableError(
  code: string,
  message: string,
  details?: Record<string, unknown>,
): DomainError {
  return createFieldError('file', code, message, details);
}

export function createTooManyRowsError(): DomainError {
  return createTableError('table_too_many_rows', `Table exceeds maxRows=${MAX_TABLE_ROWS}`, {
    maxRows: MAX_TABLE_ROWS,
  });
}

export function createDamagedWorkbookError(): DomainError {
  return createTableError('table_damaged', 'File is not a readable XLSX workbook');
}
