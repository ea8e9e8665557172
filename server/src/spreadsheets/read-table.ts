import { fileTypeFromBuffer } from 'file-type';
import { mapRowsToColumns } from './columns.js';
import { decodeText, readDelimitedRows } from './delimited-text.js';
import { readWorkbookRows } from './read-workbook.js';
import {
  createDamagedWorkbookError,
  createTableError,
  type TableColumns,
  type TableRow,
} from './table.js';

/** Some writers order a workbook's entries so that it is detected as a plain ZIP archive. */
const WORKBOOK_TYPES = ['xlsx', 'xlsm', 'zip'];
/** Formats that people mistake for an importable table. `cfb` is XLS and password-protected XLSX. */
const UNSUPPORTED_TYPES = ['cfb', 'ods', 'docx', 'pdf', 'png', 'jpg', 'heic'];

/** Reads an XLSX workbook, or UTF-8 text separated by commas, semicolons or tabs. */
export async function readTable<Key extends string>(
  bytes: Buffer,
  columns: TableColumns<Key>,
): Promise<TableRow<Key>[]> {
  const fileType = await fileTypeFromBuffer(bytes).then(
    (type) => type?.ext ?? 'text',
    () => {
      throw createDamagedWorkbookError();
    },
  );
  if (UNSUPPORTED_TYPES.includes(fileType)) {
    throw createTableError('table_unsupported', `Expected CSV or XLSX, received type=${fileType}`);
  }
  const rows = WORKBOOK_TYPES.includes(fileType)
    ? await readWorkbookRows(bytes, columns)
    : readDelimitedRows(decodeText(bytes), columns);
  return mapRowsToColumns(rows, columns);
}
