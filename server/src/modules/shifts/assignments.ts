import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow, matchCompanyRow } from '../../db/queries.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { recordShiftChanges } from './change-notices.js';
import { getManagedMonth, getReferencedMonth, type MonthBasics } from './month-queries.js';
import type {
  CreateShiftInput,
  ShiftPreview,
  ShiftPreviewQuery,
  ShiftResponse,
  UpdateShiftInput,
} from './schemas.js';
import { checkShifts, lockUserShifts, requireSchedulableUser } from './shift-checks.js';
import {
  computeInterval,
  countMinutes,
  requireDateInMonth,
  requireValidLength,
} from './shift-times.js';
import { shifts, type Shift } from './tables.js';

type ShiftInput = ShiftPreviewQuery & { id: string };

/** Applies every rule that refuses a shift, and returns its interval and the warnings that do not. */
async function validateShift(context: ActorContext, month: MonthBasics, input: ShiftInput) {
  requireDateInMonth('date', input.date, month.month);
  const interval = computeInterval(input, month.timeZone);
  requireValidLength(interval);

  const { warnings, overlappingShift } = getOnlyRow(
    await checkShifts(context, [{ ...input, ...interval }]),
  );
  if (overlappingShift) {
    const { date, start, end } = overlappingShift;
    throw createFieldError(
      'start',
      'shift_overlap',
      `The shift overlaps another of userId=${input.userId}: date=${date}, start=${start}, end=${end}`,
      overlappingShift,
    );
  }
  return { interval, preview: { warnings, minuteCount: countMinutes(interval) } };
}

async function getShift({ db, actor }: ActorContext, id: string): Promise<Shift> {
  const [shift] = await db
    .select()
    .from(shifts)
    .where(matchCompanyRow(shifts, actor, id));
  if (!shift) throw createNotFoundError('shift', id);
  return shift;
}

/** Reads the shift again once its month is locked, because another write may have come first. */
async function lockShift(context: ActorContext, id: string) {
  requireRole(context.actor, 'manager', 'admin');
  const { shiftMonthId } = await getShift(context, id);
  const month = await getManagedMonth(context, shiftMonthId, 'lock');
  return { month, shift: await getShift(context, id) };
}

/** Does not require that `id` is stored: it only names the shift that an edit would replace. */
export async function previewShift(
  context: ActorContext,
  { id = randomUUID(), ...query }: ShiftPreviewQuery,
): Promise<ShiftPreview> {
  const month = await getReferencedMonth(context, query.shiftMonthId, 'read');
  await requireSchedulableUser(context, query.userId, month.storeId);
  const { preview } = await validateShift(context, month, { id, ...query });
  return preview;
}

export async function createShift(
  context: ActorContext,
  { id = randomUUID(), ...input }: CreateShiftInput,
): Promise<ShiftResponse> {
  const { db, actor, now } = context;
  const month = await getReferencedMonth(context, input.shiftMonthId, 'lock');
  await requireSchedulableUser(context, input.userId, month.storeId);
  await lockUserShifts(context, [input.userId]);
  const shift = { id, ...input };
  const { interval, preview } = await validateShift(context, month, shift);

  const changedAt = month.status === 'confirmed' ? now : null;
  await db.insert(shifts).values({ ...shift, ...interval, companyId: actor.companyId, changedAt });
  await recordShiftChanges(context, month, [{ after: shift }]);
  return { ...shift, ...preview };
}

export async function updateShift(
  context: ActorContext,
  id: string,
  input: UpdateShiftInput,
): Promise<ShiftResponse> {
  const { db, now } = context;
  const { month, shift: before } = await lockShift(context, id);
  const { companyId, startsAt, endsAt, changedAt, ...storedFields } = before;
  const after = { ...storedFields, ...input };
  // A person who has left keeps their shifts editable, so that the hours worked can be corrected.
  if (after.userId !== before.userId) {
    await requireSchedulableUser(context, after.userId, month.storeId);
  }
  await lockUserShifts(context, [before.userId, after.userId]);
  const { interval, preview } = await validateShift(context, month, after);

  if (!isDeepStrictEqual(after, storedFields)) {
    await db
      .update(shifts)
      .set({ ...input, ...interval, changedAt: month.status === 'confirmed' ? now : null })
      .where(eq(shifts.id, id));
    await recordShiftChanges(context, month, [{ before, after }]);
  }
  return { ...after, ...preview };
}

export async function deleteShift(context: ActorContext, id: string): Promise<void> {
  const { month, shift } = await lockShift(context, id);
  await context.db.delete(shifts).where(eq(shifts.id, id));
  await recordShiftChanges(context, month, [{ before: shift }]);
}
