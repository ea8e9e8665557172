import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Sheet } from 'read-excel-file/node';
import { checkWorkbookSize } from './check-workbook-size.js';
import { createDamagedWorkbookError, createTableError } from './table.js';

const MAX_HEAP_MEGABYTES = 256;

const parserPath = createRequire(import.meta.url).resolve('read-excel-file/node');

/** Plain JavaScript, because a worker thread gets no TypeScript loader in development and tests. */
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const readXlsxFile = require(workerData.parserPath);
  readXlsxFile(Buffer.from(workerData.bytes)).then((sheets) => parentPort.postMessage(sheets));
`;

/**
 * Parses in a thread with its own heap limit. The parser pads a sheet to a full rectangle, so one stray value
 * in a far cell of a tiny file would otherwise exhaust the memory of the whole process.
 */
async function parseInWorker(bytes: Buffer): Promise<Sheet[]> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { parserPath, bytes },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  // With bytes after the archive's end, the parser never settles and the thread exits without a message.
  const exitController = new AbortController();
  worker.once('exit', () => exitController.abort());
  try {
    const [sheets] = await once(worker, 'message', { signal: exitController.signal });
    return sheets;
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? createTableError(
          'table_too_large',
          `Workbook exceeds maxHeapMegabytes=${MAX_HEAP_MEGABYTES}`,
        )
      : createDamagedWorkbookError();
  } finally {
    await worker.terminate();
  }
}

/** Settles when the last queued parse has ended, and holds neither its sheets nor its error. */
let queueTail: Promise<void> = Promise.resolve();

/** Parses one workbook at a time per process, because a large one takes about 300 MB. */
export async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  // Decompressed entries are buffers, which the heap limit does not cover.
  await checkWorkbookSize(bytes);
  const sheets = queueTail.then(() => parseInWorker(bytes));
  queueTail = sheets.then(
    () => undefined,
    () => undefined,
  );
  return sheets;
}
