import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { createFieldError, DomainError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { evaluations } from '../evaluations/tables.js';
import { repairAssignments } from './assignments.js';
import { lockOpenPeriod, lockPeriod } from './period-lookup.js';
import { getPeriodDetail } from './progress.js';
import type { CreatePeriodInput, PeriodDetail, UpdatePeriodInput } from './schemas.js';
import { periods, type Period } from './tables.js';

/** Deadlines may fall after `end`, since people are often evaluated once the period is over. */
const dateOrderRules = [
  { field: 'end', earliest: 'start', code: 'period_date_before_start' },
  { field: 'goalDeadline', earliest: 'start', code: 'period_date_before_start' },
  { field: 'selfDeadline', earliest: 'goalDeadline', code: 'period_deadline_out_of_order' },
  { field: 'firstDeadline', earliest: 'selfDeadline', code: 'period_deadline_out_of_order' },
] as const;

function requireDatesInOrder(dates: Omit<CreatePeriodInput, 'id' | 'name'>): void {
  for (const { field, earliest, code } of dateOrderRules) {
    if (dates[field] < dates[earliest]) {
      throw createFieldError(
        field,
        code,
        `${field} must not be before ${earliest}=${dates[earliest]}, received ${field}=${dates[field]}`,
      );
    }
  }
}

export async function createPeriod(
  context: ActorContext,
  input: CreatePeriodInput,
): Promise<PeriodDetail> {
  const { db, actor, now } = context;
  requireRole(actor, 'admin');
  requireDatesInOrder(input);
  const rows = await db
    .insert(periods)
    .values({ ...input, companyId: actor.companyId, createdAt: now })
    .returning({ id: periods.id });
  return getPeriodDetail(context, getOnlyRow(rows).id);
}

export async function updatePeriod(
  context: ActorContext,
  id: string,
  input: UpdatePeriodInput,
): Promise<PeriodDetail> {
  const period = await lockOpenPeriod(context, id);
  requireDatesInOrder({ ...period, ...input });
  await context.db
    .update(periods)
    .set({ name: period.name, ...input })
    .where(eq(periods.id, id));
  return getPeriodDetail(context, id);
}

export async function setPeriodStatus(
  context: ActorContext,
  id: string,
  status: Period['status'],
): Promise<PeriodDetail> {
  await lockPeriod(context, id);
  await context.db.update(periods).set({ status }).where(eq(periods.id, id));
  // Staff changes leave a closed period untouched, so a reopened one catches up on them.
  if (status === 'open') await repairAssignments(context, eq(evaluations.periodId, id));
  return getPeriodDetail(context, id);
}

export async function deletePeriod(context: ActorContext, id: string): Promise<void> {
  await lockPeriod(context, id);
  const evaluationCount = await context.db.$count(evaluations, eq(evaluations.periodId, id));
  if (evaluationCount > 0) {
    throw new DomainError(
      'conflict',
      'period_in_use',
      `The period has evaluations, evaluationCount=${evaluationCount}`,
    );
  }
  await context.db.delete(periods).where(eq(periods.id, id));
}
