import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { createNotFoundError, DomainError } from '../../errors.js';
import { findMonth, type MonthAccess, type MonthBasics } from './month-queries.js';
import type { Preference } from './schemas.js';
import { loadShiftSetup } from './setup.js';
import { requireDateInMonth } from './shift-times.js';
import { shiftMonths, shiftPreferences, type PreferenceDays } from './tables.js';
import { computeWeeklyPattern } from './weekly-pattern.js';

async function getOwnStoreMonth(
  context: ActorContext,
  id: string,
  access: MonthAccess,
): Promise<MonthBasics> {
  const month = await findMonth(context, id, access);
  if (month?.storeId !== context.actor.storeId) throw createNotFoundError('shift month', id);
  return month;
}

/** Returns the actor's own preference. Nobody reads another person's except on the board. */
export async function getPreference(
  context: ActorContext,
  shiftMonthId: string,
): Promise<Preference> {
  const { db, actor } = context;
  const { storeId, storeName, month, prefDeadline, status } = await getOwnStoreMonth(
    context,
    shiftMonthId,
    'read',
  );
  const { slots } = await loadShiftSetup(context, storeId);
  const latestPreferences = await db
    .select({
      id: shiftPreferences.id,
      isCurrent: sql<boolean>`${shiftMonths.id} = ${shiftMonthId}`.as('is_current'),
      days: shiftPreferences.days,
      submittedAt: shiftPreferences.submittedAt,
    })
    .from(shiftPreferences)
    .innerJoin(shiftMonths, eq(shiftMonths.id, shiftPreferences.shiftMonthId))
    .where(and(eq(shiftPreferences.userId, actor.id), lte(shiftMonths.month, month)))
    .orderBy(({ isCurrent }) => [desc(isCurrent), desc(shiftMonths.month)])
    .limit(2);
  const current = latestPreferences.find(({ isCurrent }) => isCurrent);
  const previous = latestPreferences.find(({ isCurrent }) => !isCurrent);

  return {
    id: current?.id ?? null,
    shiftMonthId,
    userId: actor.id,
    days: current?.days ?? {},
    submittedAt: current?.submittedAt.toISOString() ?? null,
    storeName,
    month,
    prefDeadline,
    status,
    slots: slots.map(({ name, start, end }) => ({ name, start, end })),
    weeklyPattern: computeWeeklyPattern(previous?.days ?? {}),
    allowedActions: status === 'collecting' ? ['submit'] : [],
  };
}

export async function submitPreference(
  context: ActorContext,
  shiftMonthId: string,
  days: PreferenceDays,
): Promise<Preference> {
  const { db, actor, now } = context;
  const { month, status } = await getOwnStoreMonth(context, shiftMonthId, 'lock');
  if (status !== 'collecting') {
    throw new DomainError(
      'conflict',
      'shift_preferences_closed',
      `Preferences require status=collecting, received status=${status}`,
    );
  }
  for (const date of Object.keys(days)) requireDateInMonth(`days.${date}`, date, month);

  await db
    .insert(shiftPreferences)
    .values({ companyId: actor.companyId, shiftMonthId, userId: actor.id, days, submittedAt: now })
    .onConflictDoUpdate({
      target: [shiftPreferences.shiftMonthId, shiftPreferences.userId],
      set: { days, submittedAt: now },
    });
  return getPreference(context, shiftMonthId);
}
