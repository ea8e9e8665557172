import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { requireRole } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { DEFAULT_CUTOFF_TIME, getHygieneDate } from './hygiene-date.js';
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

  const rows = await db
    .select({
      storeId: stores.id,
      storeName: stores.name,
      timeZone: stores.timeZone,
      itemCount: template.itemCount,
      cutoffTime: template.cutoffTime,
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

  return rows.map(({ timeZone, cutoffTime, lastCheckDate, itemCount, ...store }) => {
    const date = getHygieneDate(now, timeZone, cutoffTime ?? DEFAULT_CUTOFF_TIME);
    const isSubmitted = lastCheckDate !== null && lastCheckDate >= date;
    return { ...store, date, itemCount: itemCount ?? 0, isSubmitted };
  });
}
