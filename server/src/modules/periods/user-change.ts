import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { evaluations } from '../evaluations/tables.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { users, type User } from '../users/tables.js';
import { loadAssignments, lockAssignments, repairAssignments } from './assignments.js';
import { loadEvaluatorPool } from './evaluator-pool.js';
import { buildReturnNotifications } from './messages.js';
import { periods } from './tables.js';

/**
 * Applies the leaver, transfer and evaluator rules. Call it after the `users` row has been updated, in the same
 * transaction. A new grade or course changes nothing: its criteria apply from the next period.
 */
export async function applyUserChangeToEvaluations(
  context: ActorContext,
  before: User,
  after: User,
): Promise<void> {
  const isTransferred = before.storeId !== after.storeId;
  if (!isTransferred && before.role === after.role && before.status === after.status) return;

  await lockAssignments(context);
  const hasLeft = before.status === 'active' && after.status !== 'active';
  const isPromotedFromStaff = before.role === 'staff' && after.role !== 'staff';
  const isDemotedFromAdmin = before.role === 'admin' && after.role !== 'admin';
  await repairAssignments(
    context,
    or(
      eq(evaluations.userId, after.id),
      eq(evaluations.evaluatorId, after.id),
      // The one admin who remains has nobody left to finalize their evaluation.
      before.role === 'admin' ? eq(users.role, 'admin') : undefined,
    ),
    {
      leaverId: hasLeft ? after.id : undefined,
      demotedUserId: isDemotedFromAdmin ? after.id : undefined,
      movedUserId: isTransferred || isPromotedFromStaff ? after.id : undefined,
    },
  );
  if (before.status === 'disabled' && after.status === 'active') {
    await notifyAdminsOfReturn(context, after);
  }
}

async function notifyAdminsOfReturn(context: ActorContext, user: User): Promise<void> {
  const cancelled = await loadAssignments(
    context,
    and(
      eq(evaluations.userId, user.id),
      isNotNull(evaluations.cancelledAt),
      eq(periods.status, 'open'),
    ),
  );
  const { admins } = await loadEvaluatorPool(context, []);
  await sendNotifications(context, buildReturnNotifications(admins, cancelled));
}
