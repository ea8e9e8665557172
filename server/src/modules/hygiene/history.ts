import { and, between, count, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getLastDateOfMonth, getMonth, listDatesOfMonth } from '../../dates.js';
import { requireRole } from '../auth/actor.js';
import { users } from '../users/tables.js';
import { selectAuthor } from './authors.js';
import { loadClosures } from './closed-days.js';
import { DEFAULT_CUTOFF_TIME, getHygieneDate } from './hygiene-date.js';
import type { Day } from './schemas.js';
import { getAccessibleStore } from './store-access.js';
import { hygieneChecks, hygieneFlags } from './tables.js';
import { findTemplate } from './templates.js';

export function matchStoreMonth(
  table: typeof hygieneChecks | typeof hygieneFlags,
  storeId: string,
  month: string,
) {
  return and(
    eq(table.storeId, storeId),
    between(table.date, `${month}-01`, getLastDateOfMonth(month)),
  );
}

function listCheckSummaries({ db }: ActorContext, storeId: string, month: string) {
  return db
    .select({
      id: hygieneChecks.id,
      date: hygieneChecks.date,
      author: selectAuthor(hygieneChecks),
      isLate: hygieneChecks.isLate,
      flagCount: count(hygieneFlags.id),
      resolvedCount: count(hygieneFlags.resolvedAt),
    })
    .from(hygieneChecks)
    .innerJoin(users, eq(users.id, hygieneChecks.userId))
    .leftJoin(hygieneFlags, eq(hygieneFlags.checkId, hygieneChecks.id))
    .where(matchStoreMonth(hygieneChecks, storeId, month))
    .groupBy(hygieneChecks.id, users.id);
}

function getCheckStatus(flagCount: number, resolvedCount: number): Day['status'] {
  if (flagCount === 0) return 'done';
  return resolvedCount < flagCount ? 'flagged' : 'resolved';
}

/** The status of each day of a month. The default month is that of the current hygiene day. */
export async function getHistory(context: ActorContext, storeId: string, requestedMonth?: string) {
  const { db, actor, now } = context;
  requireRole(actor, 'manager', 'admin');
  const store = await getAccessibleStore(context, storeId);
  const firstTemplate = await findTemplate(db, storeId, 1);
  const cutoffTime = (await findTemplate(db, storeId))?.cutoffTime ?? DEFAULT_CUTOFF_TIME;
  const getDate = (instant: Date) => getHygieneDate(instant, store.timeZone, cutoffTime);

  const today = getDate(now);
  const month = requestedMonth ?? getMonth(today);
  const setupDate = getDate(firstTemplate?.createdAt ?? now);
  const endDate = getDate(store.archivedAt ?? now);
  const summaries = await listCheckSummaries(context, storeId, month);
  const dates = listDatesOfMonth(month);
  const closures = await loadClosures(db, store, dates);

  function getStatusWithoutCheck(date: string): Day['status'] {
    if (closures.get(date)) return 'closed';
    if (date === today && firstTemplate && !store.archivedAt) return 'open';
    // The first template may have been saved after closing time, so its own day is never missed.
    return date > setupDate && date < endDate ? 'missed' : 'none';
  }

  const days = dates.map((date): Day => {
    const summary = summaries.find((other) => other.date === date);
    if (!summary) {
      const closure = closures.get(date) ?? null;
      return { date, status: getStatusWithoutCheck(date), closure, check: null };
    }
    const { resolvedCount, ...check } = summary;
    return { date, status: getCheckStatus(check.flagCount, resolvedCount), closure: null, check };
  });
  return {
    storeName: store.name,
    timeZone: store.timeZone,
    month,
    firstMonth: getMonth(setupDate),
    today,
    days,
  };
}
