import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { addDays } from '../../dates.js';
import { createNotFoundError } from '../../errors.js';
import { canManageStore } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { selectAuthor } from './authors.js';
import { loadClosures } from './closed-days.js';
import { loadFlags } from './flag-queries.js';
import { DEFAULT_CUTOFF_TIME, getHygieneDate } from './hygiene-date.js';
import { getAccessibleStore } from './store-access.js';
import { hygieneChecks, hygieneFlags, hygieneTemplates } from './tables.js';
import { buildTemplateView, findTemplate } from './templates.js';

const RECENT_DAY_COUNT = 31;

/** Loads the company's checks that match `condition`, oldest first, each with the items it was filled in against. */
export function loadChecks({ db, actor }: ActorContext, condition: SQL | undefined) {
  const { id, storeId, date, userId, results, isLate, submittedAt } = hygieneChecks;
  return db
    .select({
      id,
      storeId,
      storeName: stores.name,
      timeZone: stores.timeZone,
      date,
      userId,
      author: selectAuthor(hygieneChecks),
      templateVersion: hygieneTemplates.version,
      items: hygieneTemplates.items,
      results,
      isLate,
      submittedAt,
    })
    .from(hygieneChecks)
    .innerJoin(stores, eq(stores.id, storeId))
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(hygieneTemplates, eq(hygieneTemplates.id, hygieneChecks.templateId))
    .where(and(eq(hygieneChecks.companyId, actor.companyId), condition))
    .orderBy(date);
}

export type LoadedCheck = Awaited<ReturnType<typeof loadChecks>>[number];

export async function loadCheck(context: ActorContext, id: string): Promise<LoadedCheck> {
  const [check] = await loadChecks(context, eq(hygieneChecks.id, id));
  if (!check) throw createNotFoundError('Hygiene check', id);
  return check;
}

/** Unresolved flags come first, and each group follows the order of the items. */
export async function attachFlags(context: ActorContext, check: LoadedCheck) {
  const flags = await loadFlags(context, eq(hygieneFlags.checkId, check.id));
  const getItemIndex = (itemId: string) => check.items.findIndex((item) => item.id === itemId);
  flags.sort(
    (a, b) =>
      Number(a.resolvedAt !== null) - Number(b.resolvedAt !== null) ||
      getItemIndex(a.item.id) - getItemIndex(b.item.id),
  );
  return { ...check, flags };
}

export type CheckView = Awaited<ReturnType<typeof attachFlags>>;

/** Staff read their store's check of the current hygiene day. Earlier ones are for its managers and admins. */
export async function canReadCheck(
  { db, actor, now }: ActorContext,
  check: LoadedCheck,
): Promise<boolean> {
  if (canManageStore(actor, check.storeId)) return true;
  if (actor.storeId !== check.storeId) return false;
  const cutoffTime = (await findTemplate(db, check.storeId))?.cutoffTime ?? DEFAULT_CUTOFF_TIME;
  return check.date === getHygieneDate(now, check.timeZone, cutoffTime);
}

export async function getCheck(context: ActorContext, id: string) {
  const check = await loadCheck(context, id);
  if (!(await canReadCheck(context, check))) throw createNotFoundError('Hygiene check', id);
  return attachFlags(context, check);
}

export async function getToday(context: ActorContext, storeId: string) {
  const { db, now } = context;
  const store = await getAccessibleStore(context, storeId);
  const template = buildTemplateView(store, await findTemplate(db, storeId));
  const date = getHygieneDate(now, store.timeZone, template.cutoffTime);

  const recentChecks = await db
    .select({ id: hygieneChecks.id, date: hygieneChecks.date, author: selectAuthor(hygieneChecks) })
    .from(hygieneChecks)
    .innerJoin(users, eq(users.id, hygieneChecks.userId))
    .where(
      and(
        eq(hygieneChecks.storeId, storeId),
        gt(hygieneChecks.date, addDays(date, -RECENT_DAY_COUNT)),
      ),
    )
    .orderBy(desc(hygieneChecks.date));
  const checkId = recentChecks.find((recentCheck) => recentCheck.date === date)?.id;
  const check = checkId ? await attachFlags(context, await loadCheck(context, checkId)) : null;
  const isClosed = Boolean((await loadClosures(db, store, [date])).get(date));

  return { asOf: now, date, timeZone: store.timeZone, template, isClosed, check, recentChecks };
}
