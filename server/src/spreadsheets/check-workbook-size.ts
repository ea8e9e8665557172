import { Parse, type Entry } from 'unzipper-esm';
import { createDamagedWorkbookError, createTableError } from './table.js';

/** 20,000 rows of 40 columns decompress to about 35 MB. */
export const MAX_DECOMPRESSED_BYTES = 64 * 1024 ** 2;
/** Each entry takes about a millisecond, even an empty one. */
export const MAX_ENTRY_COUNT = 1000;

/** The package's types omit the size that an entry's header declares. */
type ZipEntry = Entry & { vars: { uncompressedSize: number } };

/**
 * Decompresses the archive without keeping its content, and stops at the first limit. It uses the same ZIP
 * reader as the workbook parser, so both see the same entries. The parser allocates the declared size and inflates
 * the actual content, and a header can misstate either, so both totals are limited.
 */
export function checkWorkbookSize(bytes: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    const archive = Parse();
    let entryCount = 0;
    let declaredByteCount = 0;
    let actualByteCount = 0;

    function enforceLimits(entry: ZipEntry) {
      const byteCount = Math.max(declaredByteCount, actualByteCount);
      if (byteCount <= MAX_DECOMPRESSED_BYTES && entryCount <= MAX_ENTRY_COUNT) return;
      const limits = `maxDecompressedBytes=${MAX_DECOMPRESSED_BYTES} or maxEntryCount=${MAX_ENTRY_COUNT}`;
      reject(createTableError('table_too_large', `Workbook exceeds ${limits}`));
      entry.destroy();
    }

    archive.on('entry', (entry: ZipEntry) => {
      entryCount += 1;
      declaredByteCount += entry.vars.uncompressedSize;
      enforceLimits(entry);
      entry.on('data', (chunk: Buffer) => {
        actualByteCount += chunk.length;
        enforceLimits(entry);
      });
    });
    archive.on('error', () => reject(createDamagedWorkbookError()));
    archive.on('end', resolve);
    archive.resume().end(bytes);
  });
}
