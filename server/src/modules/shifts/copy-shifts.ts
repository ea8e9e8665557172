import { randomUUID } from 'node:crypto';
import { and, between, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { addDays, countDaysBetween, getMonth } from '../../dates.js';
import { createFieldError } from '../../errors.js';
import { users } from '../users/tables.js';
import { recordShiftChanges } from './change-notices.js';
import { getManagedMonth, type MonthBasics } from './month-queries.js';
import type { CopyResult, CopyShiftsInput } from './schemas.js';
import { checkShifts, lockUserShifts, type ShiftCheck } from './shift-checks.js';
import { computeInterval, hasValidLength, isOverlapping } from './shift-times.js';
import { shiftMonths, shifts } from './tables.js';

/** Keeps the insert under PostgreSQL's 65,535 parameters. */
const MAX_COPY_COUNT = 5000;

type Candidate = Awaited<ReturnType<typeof listCandidates>>[number];
type CheckedCandidate = Candidate & ShiftCheck;
type SkipReason = CopyResult['skipped'][number]['reason'];

/** Moves the store's shifts of the source days to each target date. */
async function listCandidates(
  { db }: ActorContext,
  month: MonthBasics,
  { sourceDate, dayCount, targetDates }: CopyShiftsInput,
) {
  const sources = await db
    .select({
      userId: shifts.userId,
      date: shifts.date,
      start: shifts.start,
      end: shifts.end,
      position: shifts.position,
      user: { displayName: users.displayName, status: users.status, storeId: users.storeId },
    })
    .from(shifts)
    .innerJoin(shiftMonths, eq(shiftMonths.id, shifts.shiftMonthId))
    .innerJoin(users, eq(users.id, shifts.userId))
    .where(
      and(
        eq(shiftMonths.storeId, month.storeId),
        between(shifts.date, sourceDate, addDays(sourceDate, dayCount - 1)),
      ),
    )
    .orderBy(shifts.startsAt, users.displayName);

  const copyCount = sources.length * targetDates.length;
  if (copyCount > MAX_COPY_COUNT) {
    throw createFieldError(
      'targetDates',
      'shift_copy_too_large',
      `A copy must make at most ${MAX_COPY_COUNT} shifts, received copyCount=${copyCount}`,
    );
  }
  return [...new Set(targetDates)].sort().flatMap((targetDate) =>
    sources.map((source) => {
      const date = addDays(targetDate, countDaysBetween(sourceDate, source.date));
      const shift = { ...source, date, id: randomUUID(), shiftMonthId: month.id };
      return { ...shift, ...computeInterval(shift, month.timeZone) };
    }),
  );
}

function planCopy(
  candidates: CheckedCandidate[],
  month: MonthBasics,
  respectsPreferences: boolean,
) {
  const acceptedByUserId = new Map<string, CheckedCandidate[]>();
  const skipped: CopyResult['skipped'] = [];

  function findSkipReason(candidate: CheckedCandidate): SkipReason | undefined {
    const { date, user, userId, overlappingShift, warnings } = candidate;
    if (getMonth(date) !== month.month) return 'outside_month';
    if (user.status !== 'active' || user.storeId !== month.storeId) return 'left_store';
    if (!hasValidLength(candidate)) return 'invalid_length';
    const earlierCopies = acceptedByUserId.get(userId) ?? [];
    if (overlappingShift || earlierCopies.some((copy) => isOverlapping(copy, candidate))) {
      return 'overlap';
    }
    return respectsPreferences ? warnings.find((warning) => warning !== 'short_rest') : undefined;
  }

  for (const candidate of candidates) {
    const { userId, user, date, start, end } = candidate;
    const reason = findSkipReason(candidate);
    if (reason) skipped.push({ displayName: user.displayName, date, start, end, reason });
    else acceptedByUserId.set(userId, [...(acceptedByUserId.get(userId) ?? []), candidate]);
  }

  const accepted = [...acceptedByUserId.values()].flat();
  return { accepted, result: { copiedCount: accepted.length, skipped } };
}

export async function previewCopy(
  context: ActorContext,
  shiftMonthId: string,
  input: CopyShiftsInput,
): Promise<CopyResult> {
  const month = await getManagedMonth(context, shiftMonthId, 'read');
  const candidates = await checkShifts(context, await listCandidates(context, month, input));
  return planCopy(candidates, month, input.respectsPreferences).result;
}

export async function copyShifts(
  context: ActorContext,
  shiftMonthId: string,
  input: CopyShiftsInput,
): Promise<CopyResult> {
  const { db, actor, now } = context;
  const month = await getManagedMonth(context, shiftMonthId, 'lock');
  const candidates = await listCandidates(context, month, input);
  await lockUserShifts(
    context,
    candidates.map(({ userId }) => userId),
  );
  const checkedCandidates = await checkShifts(context, candidates);
  const { accepted, result } = planCopy(checkedCandidates, month, input.respectsPreferences);

  const changedAt = month.status === 'confirmed' ? now : null;
  const rows = accepted.map((shift) => ({ ...shift, companyId: actor.companyId, changedAt }));
  if (rows.length > 0) {
    await db.insert(shifts).values(rows);
    await recordShiftChanges(
      context,
      month,
      rows.map((after) => ({ after })),
    );
  }
  return result;
}
