import type { ActorContext } from '../../context.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createNotFoundError, DomainError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { lockAssignments } from './assignments.js';
import { periods, type Period } from './tables.js';

export async function getPeriod({ db, actor }: ActorContext, id: string): Promise<Period> {
  const [period] = await db
    .select()
    .from(periods)
    .where(matchCompanyRow(periods, actor, id));
  if (!period) throw createNotFoundError('period', id);
  return period;
}

export function requireOpenPeriod({ id, status }: Pick<Period, 'id' | 'status'>): void {
  if (status === 'closed') {
    throw new DomainError('conflict', 'period_closed', `The period is closed, received id=${id}`);
  }
}

/** Starts an admin's change to a period. It holds the company's assignment lock until the transaction ends. */
export async function lockPeriod(context: ActorContext, id: string): Promise<Period> {
  requireRole(context.actor, 'admin');
  await lockAssignments(context);
  return getPeriod(context, id);
}

export async function lockOpenPeriod(context: ActorContext, id: string): Promise<Period> {
  const period = await lockPeriod(context, id);
  requireOpenPeriod(period);
  return period;
}
