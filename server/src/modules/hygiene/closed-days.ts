import { and, eq, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { DomainError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import type { Store } from '../organization/tables.js';
import { selectClosure } from './closure-sql.js';
import type { Closure } from './schemas.js';
import { getAccessibleStore } from './store-access.js';
import { hygieneChecks, hygieneClosedDays } from './tables.js';

/** The closure of each of `dates`, by date. An open day's is null. */
export async function loadClosures(db: Database, store: Store, dates: string[]) {
  const closure = selectClosure(
    { id: sql`${store.id}`, timeZone: sql`${store.timeZone}` },
    sql`day.date`,
  );
  const rows = await db
    .select({ date: sql<string>`day.date::text`, closure })
    .from(sql`unnest(${sql.param(dates)}::date[]) as day (date)`);
  return new Map<string, Closure | null>(rows.map((row) => [row.date, row.closure]));
}

export async function markDay(
  context: ActorContext,
  storeId: string,
  date: string,
  isMarkedClosed: boolean,
): Promise<void> {
  const { db, actor } = context;
  requireRole(actor, 'manager', 'admin');
  await getAccessibleStore(context, storeId);
  const matchDay = (table: typeof hygieneChecks | typeof hygieneClosedDays) =>
    and(eq(table.storeId, storeId), eq(table.date, date));

  if (!isMarkedClosed) {
    await db.delete(hygieneClosedDays).where(matchDay(hygieneClosedDays));
    return;
  }
  if ((await db.$count(hygieneChecks, matchDay(hygieneChecks))) > 0) {
    throw new DomainError(
      'conflict',
      'hygiene_day_has_check',
      `A day with a check cannot be marked as closed, received date=${date}`,
    );
  }
  await db
    .insert(hygieneClosedDays)
    .values({ companyId: actor.companyId, storeId, date })
    .onConflictDoNothing();
}
