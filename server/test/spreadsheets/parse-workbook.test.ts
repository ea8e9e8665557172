import type { Worker } from 'node:worker_threads';
import { expect, it, onTestFinished } from 'vitest';
import { parseWorkbook } from '../../src/spreadsheets/parse-workbook.js';
import { writeWorkbook } from '../../src/spreadsheets/write-workbook.js';

const workbook = await writeWorkbook([{ name: 'People', columns: [{ header: 'Name' }], rows: [] }]);

it('runs one parser thread at a time', async () => {
  const events: string[] = [];
  function recordWorker(worker: Worker) {
    events.push('start');
    worker.once('exit', () => events.push('exit'));
  }
  process.on('worker', recordWorker);
  onTestFinished(() => void process.off('worker', recordWorker));

  await Promise.all([parseWorkbook(workbook), parseWorkbook(workbook)]);

  expect(events).toEqual(['start', 'exit', 'start', 'exit']);
});

it('parses a workbook after the previous one failed', async () => {
  await expect(parseWorkbook(Buffer.concat([workbook, Buffer.from('<html>')]))).rejects.toThrow();

  expect(await parseWorkbook(workbook)).toEqual([{ sheet: 'People', data: [['Name']] }]);
});
