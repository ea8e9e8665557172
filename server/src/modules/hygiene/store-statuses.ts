import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { requireRole } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { selectClosure, selectHygieneDate } from './closure-sql.js';
import { DEFAULT_CUTOFF_TIME } from './hygiene-date.js';
import { hygieneChecks, hygieneFlags, hygieneTemplates } from './tables.js';

/** Today's state of the stores that the actor manages, without the archived ones. */
export async function listStoreStatuses({ db, actor, now }: ActorContext) {
  requireRole(actor, 'manager', 'admin');
  const template = db
    .select({
      itemCount: sql<number | null>`jsonb_array_length(${hygieneTemplates.items})`.as('item_count'),
      cutoffTime: hygieneTemplates.cutoffTime,
    })
    .from(hygieneTemplates)
    .where(eq(hygieneTemplates.storeId, stores.id))
    .orderBy(desc(hygieneTemplates.version))
    .limit(1)
    .as('template');
  const lastCheck = db
    .select({ date: hygieneChecks.date })
    .from(hygieneChecks)
    .where(eq(hygieneChecks.storeId, stores.id))
    .orderBy(desc(hygieneChecks.date))
    .limit(1)
    .as('last_check');
  const today = selectHygieneDate(
    sql`${now.toISOString()}::timestamptz`,
    stores.timeZone,
    sql`coalesce(${template.cutoffTime}, ${DEFAULT_CUTOFF_TIME})`,
  );

  const rows = await db
    .select({
      storeId: stores.id,
      storeName: stores.name,
      date: sql<string>`${today}::text`,
      itemCount: template.itemCount,
      closure: selectClosure(stores, today),
      lastCheckDate: lastCheck.date,
      unresolvedFlagCount: db.$count(
        hygieneFlags,
        and(
          eq(hygieneFlags.companyId, actor.companyId),
          eq(hygieneFlags.storeId, stores.id),
          isNull(hygieneFlags.resolvedAt),
        ),
      ),
    })
    .from(stores)
    .leftJoinLateral(template, sql`true`)
    .leftJoinLateral(lastCheck, sql`true`)
    .where(
      and(
        eq(stores.companyId, actor.companyId),
        isNull(stores.archivedAt),
        actor.role === 'admin' ? undefined : sql`${stores.id} = ${actor.storeId}`,
      ),
    )
    .orderBy(stores.order, stores.name);

  return rows.map(({ closure, lastCheckDate, itemCount, ...store }) => {
    const isSubmitted = lastCheckDate !== null && lastCheckDate >= store.date;
    const isClosed = closure !== null && !isSubmitted;
    return { ...store, itemCount: itemCount ?? 0, isSubmitted, isClosed };
  });
}
