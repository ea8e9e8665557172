import { TZDate } from '@date-fns/tz';
import type { ActorContext } from '../../context.js';
import {
  writeWorkbook,
  type WorkbookSheet,
  type WorkbookValue,
} from '../../spreadsheets/write-workbook.js';
import { formatAuthor } from './authors.js';
import { loadChecks, type LoadedCheck } from './check-queries.js';
import { loadFlags, type FlagView } from './flag-queries.js';
import { getHistory, matchStoreMonth } from './history.js';
import type { Day } from './schemas.js';
import { hygieneChecks, hygieneFlags, type HygieneItem } from './tables.js';

const statusLabels = {
  done: 'All OK',
  flagged: 'NG, unresolved',
  resolved: 'NG, resolved',
  missed: 'Missed',
  open: 'Not submitted yet',
  closed: 'Closed',
  none: '',
};
const actionLabels = {
  reported: 'Reported NG',
  noted: 'Follow-up',
  resolved: 'Resolved',
  reopened: 'Reopened',
};

const storeColumn = { header: 'Store', width: 20 };
const dateColumn = { header: 'Date', width: 12 };
const itemColumn = { header: 'Item', width: 48 };
const readingColumn = { header: 'Reading', width: 10, format: '0.0' };
const noteColumn = { header: 'Note', width: 70 };

interface MonthRecords {
  storeName: string;
  timeZone: string;
  days: Day[];
  checks: LoadedCheck[];
  flags: FlagView[];
}

function formatLocalInstant(instant: Date, timeZone: string): string {
  return new TZDate(instant, timeZone).toISOString().slice(0, 16).replace('T', ' ');
}

function formatLimit({ temperature }: HygieneItem): WorkbookValue {
  if (!temperature) return null;
  const { bound, limit, unit } = temperature;
  return `${bound === 'max' ? 'At most' : 'At least'} ${limit} °${unit}`;
}

function buildDaySheet({ storeName, timeZone, days, checks }: MonthRecords): WorkbookSheet {
  return {
    name: 'Days',
    columns: [
      storeColumn,
      dateColumn,
      { header: 'Status' },
      { header: 'Submitted by', width: 30 },
      { header: 'Submitted at' },
      { header: 'Late', width: 8 },
      { header: 'NG items', width: 10 },
    ],
    rows: days
      .filter(({ status }) => status !== 'none')
      .map(({ date, status, check: summary }) => {
        const check = checks.find(({ id }) => id === summary?.id);
        return [
          storeName,
          date,
          statusLabels[status],
          check && formatAuthor(check.author),
          check && formatLocalInstant(check.submittedAt, timeZone),
          check?.isLate ? 'Late' : null,
          summary?.flagCount,
        ];
      }),
  };
}

function buildResultSheet({ checks }: MonthRecords): WorkbookSheet {
  return {
    name: 'Results',
    columns: [
      dateColumn,
      itemColumn,
      { header: 'Result', width: 8 },
      readingColumn,
      { header: 'Limit' },
      noteColumn,
    ],
    rows: checks.flatMap(({ date, items, results }) =>
      items.map((item) => {
        const { ok, reading, note } = results[item.id] ?? {};
        return [date, item.label, ok ? 'OK' : 'NG', reading, formatLimit(item), note];
      }),
    ),
  };
}

function buildFollowUpSheet({ timeZone, flags }: MonthRecords): WorkbookSheet {
  return {
    name: 'Follow-ups',
    columns: [
      dateColumn,
      itemColumn,
      { header: 'Action' },
      { header: 'By', width: 30 },
      { header: 'At' },
      readingColumn,
      noteColumn,
    ],
    rows: flags
      .toReversed()
      .flatMap(({ date, item, followUps }) =>
        followUps.map(({ action, author, createdAt, reading, note }) => [
          date,
          item.label,
          actionLabels[action],
          formatAuthor(author),
          formatLocalInstant(createdAt, timeZone),
          reading,
          note,
        ]),
      ),
  };
}

/** A store's month as an inspector asks for it: each day, each result, and what was done about each NG. */
export async function exportMonth(context: ActorContext, storeId: string, requestedMonth?: string) {
  const history = await getHistory(context, storeId, requestedMonth);
  const { storeName, month } = history;
  const records = {
    ...history,
    checks: await loadChecks(context, matchStoreMonth(hygieneChecks, storeId, month)),
    flags: await loadFlags(context, matchStoreMonth(hygieneFlags, storeId, month)),
  };
  const sheets = [buildDaySheet(records), buildResultSheet(records), buildFollowUpSheet(records)];
  return { workbook: await writeWorkbook(sheets), fileName: `Hygiene ${storeName} ${month}.xlsx` };
}
