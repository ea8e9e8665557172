import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { formatMonth, getLastDateOfMonth } from '../../dates.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { getOnlyRow } from '../../db/queries.js';
import { createFieldError, createUnknownReferenceError, DomainError } from '../../errors.js';
import { canManageStore, requireRole } from '../auth/actor.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { getReferencedUnit } from '../organization/unit-queries.js';
import { users } from '../users/tables.js';
import { getManagedMonth, getShiftMonth, type MonthBasics } from './month-queries.js';
import { requestPreferences } from './preference-requests.js';
import { selectBoardDays } from './rule-sql.js';
import type { ConfirmedMonth } from './schedule-schemas.js';
import type { OpenShiftMonthInput, ShiftMonth } from './schemas.js';
import { shiftMonths, shifts, shiftSetups } from './tables.js';

function requireDeadlineByMonthEnd(month: string, prefDeadline: string): void {
  if (prefDeadline <= getLastDateOfMonth(month)) return;
  throw createFieldError(
    'prefDeadline',
    'shift_deadline_after_month',
    `prefDeadline must not be after month=${month}, received prefDeadline=${prefDeadline}`,
  );
}

/** Locks the month, then refuses an action that its state does not allow. */
async function lockMonthFor(
  context: ActorContext,
  id: string,
  action: ShiftMonth['allowedActions'][number],
): Promise<ShiftMonth> {
  await getManagedMonth(context, id, 'lock');
  const month = await getShiftMonth(context, id);
  if (month.allowedActions.includes(action)) return month;
  const isInUse = action === 'delete' && month.status !== 'confirmed';
  throw new DomainError(
    'conflict',
    isInUse ? 'shift_month_in_use' : `shift_month_${month.status}`,
    `The shift month does not allow action=${action}, status=${month.status}`,
  );
}

export async function openShiftMonth(
  context: ActorContext,
  input: OpenShiftMonthInput,
): Promise<ShiftMonth> {
  const { db, actor, now } = context;
  requireRole(actor, 'manager', 'admin');
  if (!canManageStore(actor, input.storeId)) {
    throw createUnknownReferenceError('storeId', input.storeId);
  }
  await getReferencedUnit(context, 'store', input.storeId);
  requireDeadlineByMonthEnd(input.month, input.prefDeadline);

  const insert = db
    .insert(shiftMonths)
    .values({ ...input, companyId: actor.companyId, createdAt: now })
    .returning({ id: shiftMonths.id });
  const message = `The store already has month=${input.month}`;
  const { id } = getOnlyRow(
    await mapConstraintErrors(insert, {
      shift_months_store_month_unique: new DomainError('conflict', 'shift_month_exists', message, {
        fieldErrors: { month: message },
      }),
    }),
  );

  const month = await getShiftMonth(context, id);
  if (month.status === 'collecting') await requestPreferences(context, [id], 'opened', actor.id);
  return month;
}

export async function moveDeadline(
  context: ActorContext,
  id: string,
  prefDeadline: string,
): Promise<ShiftMonth> {
  const before = await lockMonthFor(context, id, 'moveDeadline');
  requireDeadlineByMonthEnd(before.month, prefDeadline);
  if (prefDeadline === before.prefDeadline) return before;

  await context.db
    .update(shiftMonths)
    .set({ prefDeadline, autoRemindedAt: null })
    .where(eq(shiftMonths.id, id));
  const month = await getShiftMonth(context, id);
  if (month.status === 'collecting') {
    await requestPreferences(context, [id], 'moved', context.actor.id);
  }
  return month;
}

export async function remindUnsubmitted(context: ActorContext, id: string): Promise<number> {
  const { db, actor, now } = context;
  await lockMonthFor(context, id, 'remind');
  await db.update(shiftMonths).set({ remindedAt: now }).where(eq(shiftMonths.id, id));
  return requestPreferences(context, [id], 'reminder', actor.id);
}

export async function deleteShiftMonth(context: ActorContext, id: string): Promise<void> {
  await lockMonthFor(context, id, 'delete');
  await context.db.delete(shiftMonths).where(eq(shiftMonths.id, id));
}

export async function confirmShiftMonth(
  context: ActorContext,
  id: string,
): Promise<ConfirmedMonth> {
  const month = await lockMonthFor(context, id, 'confirm');
  await context.db
    .update(shiftMonths)
    .set({ confirmedAt: context.now })
    .where(eq(shiftMonths.id, id));
  await notifyOfConfirmation(context, month);
  return {
    ...(await getShiftMonth(context, id)),
    understaffedSlotCount: await countUnderstaffedSlots(context, id),
  };
}

async function notifyOfConfirmation(context: ActorContext, month: MonthBasics): Promise<void> {
  const { db, actor } = context;
  const scheduledUserIds = sql`array(select distinct user_id from shifts where shift_month_id = ${month.id})`;
  const recipients = await db
    .select({ userId: users.id, shiftCount: sql<number>`count(${shifts.id})::int` })
    .from(users)
    .leftJoin(shifts, and(eq(shifts.userId, users.id), eq(shifts.shiftMonthId, month.id)))
    .where(
      and(
        eq(users.companyId, actor.companyId),
        ne(users.id, actor.id),
        or(eq(users.storeId, month.storeId), sql`${users.id} = any(${scheduledUserIds})`),
      ),
    )
    .groupBy(users.id);

  await sendNotifications(
    context,
    recipients.map(({ userId, shiftCount }) => ({
      userId,
      title: `Shifts for ${formatMonth(month.month)} are confirmed`,
      body: `You have ${shiftCount || 'no'} ${shiftCount === 1 ? 'shift' : 'shifts'} at ${month.storeName}.`,
      subjectType: 'my_shifts',
      subjectId: month.id,
    })),
  );
}

async function countUnderstaffedSlots({ db, now }: ActorContext, id: string): Promise<number> {
  const { days } = getOnlyRow(
    await db
      .select({ days: selectBoardDays(now) })
      .from(shiftMonths)
      .leftJoin(shiftSetups, eq(shiftSetups.storeId, shiftMonths.storeId))
      .where(eq(shiftMonths.id, id)),
  );
  return days.flatMap(({ assignedCounts, requiredCounts }) =>
    requiredCounts.filter((requiredCount, index) => (assignedCounts[index] ?? 0) < requiredCount),
  ).length;
}
