import { and, desc, eq, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { selectIsoInstant } from '../../db/json-sql.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createNotFoundError, createUnknownReferenceError } from '../../errors.js';
import { buildPage, parseCursor, type Page } from '../../http/pagination.js';
import { idSchema, monthSchema } from '../../http/schemas.js';
import { canManageStore, requireRole } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { selectMonthStatus, type InstantParameter } from './month-status.js';
import type { ShiftMonth, ShiftMonthQuery } from './schemas.js';
import { shiftMonths } from './tables.js';

function selectMonthBasics(now: InstantParameter) {
  return {
    id: shiftMonths.id,
    storeId: shiftMonths.storeId,
    storeName: stores.name,
    timeZone: stores.timeZone,
    month: shiftMonths.month,
    prefDeadline: shiftMonths.prefDeadline,
    status: selectMonthStatus(now),
  };
}

/** The fields of `ShiftMonth`. The query must join `stores`. */
export function selectMonthFields(now: InstantParameter) {
  const members = sql`users where store_id = ${shiftMonths.storeId} and status = 'active'`;
  const preferences = sql`shift_preferences where shift_month_id = ${shiftMonths.id}`;
  const monthShifts = sql`shifts where shift_month_id = ${shiftMonths.id}`;
  const isUnconfirmed = sql`${shiftMonths.confirmedAt} is null`;
  return {
    ...selectMonthBasics(now),
    remindedAt: selectIsoInstant<string | null>(shiftMonths.remindedAt),
    memberCount: sql<number>`(select count(*)::int from ${members})`,
    submittedCount: sql<number>`(select count(*)::int from ${members} and id in (select user_id from ${preferences}))`,
    shiftCount: sql<number>`(select count(*)::int from ${monthShifts})`,
    allowedActions: sql<ShiftMonth['allowedActions']>`array_remove(array[
      case ${selectMonthStatus(now)} when 'collecting' then 'remind' when 'drafting' then 'confirm' end,
      case when ${isUnconfirmed} then 'moveDeadline' end,
      case when ${isUnconfirmed} and not exists (select from ${preferences})
        and not exists (select from ${monthShifts}) then 'delete' end
    ], null)`,
  };
}

export type MonthBasics = Pick<ShiftMonth, keyof ReturnType<typeof selectMonthBasics>>;

/** `lock` serializes the writes to one month, so that none slips past its confirmation or deadline. */
export type MonthAccess = 'read' | 'lock';

/** Finds a month of the actor's company, whatever the actor's role and store. */
export async function findMonth(
  { db, actor, now }: ActorContext,
  id: string,
  access: MonthAccess,
): Promise<MonthBasics | undefined> {
  const query = db
    .select(selectMonthBasics(now))
    .from(shiftMonths)
    .innerJoin(stores, eq(stores.id, shiftMonths.storeId))
    .where(matchCompanyRow(shiftMonths, actor, id));
  const [month] = await (access === 'lock'
    ? query.for('no key update', { of: shiftMonths })
    : query);
  return month;
}

async function findManagedMonth(context: ActorContext, id: string, access: MonthAccess) {
  requireRole(context.actor, 'manager', 'admin');
  const month = await findMonth(context, id, access);
  return month && canManageStore(context.actor, month.storeId) ? month : undefined;
}

/** Loads a month that is named in a path and that the actor manages. */
export async function getManagedMonth(context: ActorContext, id: string, access: MonthAccess) {
  const month = await findManagedMonth(context, id, access);
  if (!month) throw createNotFoundError('shift month', id);
  return month;
}

/** Loads a month that is named as `shiftMonthId` and that the actor manages. */
export async function getReferencedMonth(context: ActorContext, id: string, access: MonthAccess) {
  const month = await findManagedMonth(context, id, access);
  if (!month) throw createUnknownReferenceError('shiftMonthId', id);
  return month;
}

function selectManagedMonths({ db, actor, now }: ActorContext) {
  requireRole(actor, 'manager', 'admin');
  return db
    .select(selectMonthFields(now))
    .from(shiftMonths)
    .innerJoin(
      stores,
      and(
        eq(stores.id, shiftMonths.storeId),
        eq(stores.companyId, actor.companyId),
        actor.role === 'admin' ? undefined : sql`${stores.id} = ${actor.storeId}`,
      ),
    );
}

export async function getShiftMonth(context: ActorContext, id: string): Promise<ShiftMonth> {
  const [month] = await selectManagedMonths(context).where(eq(shiftMonths.id, id));
  if (!month) throw createNotFoundError('shift month', id);
  return month;
}

/** Lists the months that the actor manages, latest first. */
export async function listShiftMonths(
  context: ActorContext,
  { storeId, cursor, limit }: ShiftMonthQuery,
): Promise<Page<ShiftMonth>> {
  const sortKey = parseCursor(cursor, z.tuple([monthSchema, idSchema]));
  const rows = await selectManagedMonths(context)
    .where(
      and(
        storeId ? eq(shiftMonths.storeId, storeId) : undefined,
        sortKey &&
          or(
            lt(shiftMonths.month, sortKey[0]),
            and(eq(shiftMonths.month, sortKey[0]), lt(shiftMonths.id, sortKey[1])),
          ),
      ),
    )
    .orderBy(desc(shiftMonths.month), desc(shiftMonths.id))
    .limit(limit + 1);
  return buildPage(rows, limit, ({ month, id }) => [month, id]);
}
