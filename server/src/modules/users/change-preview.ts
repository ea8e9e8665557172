import { and, count, eq, gt, isNull, max, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { sessions } from '../auth/tables.js';
import { evaluationEvents, evaluations } from '../evaluations/tables.js';
import { invites } from '../invites/tables.js';
import { countFutureShifts } from '../shifts/future-shifts.js';
import type { UpdateUserInput, UserChangePreview } from './schemas.js';
import { users } from './tables.js';
import { applyUserChange } from './update-user.js';

/** The state that a change overwrites, and that its effects are measured against. */
async function readBaseline({ db }: ActorContext, userId: string) {
  const { lastEventId } = getOnlyRow(
    await db.select({ lastEventId: max(evaluationEvents.id) }).from(evaluationEvents),
  );
  const waitingInviteCount = await db.$count(
    invites,
    and(eq(invites.userId, userId), isNull(invites.usedAt), isNull(invites.revokedAt)),
  );
  return {
    lastEventId: lastEventId ?? 0,
    hasWaitingInvite: waitingInviteCount > 0,
    sessionCount: await db.$count(sessions, eq(sessions.userId, userId)),
  };
}

async function summarizeEvaluationEvents({ db, actor }: ActorContext, lastEventId: number) {
  const isNew = and(gt(evaluationEvents.id, lastEventId), eq(evaluationEvents.actorId, actor.id));
  return {
    cancelledEvaluationCount: await db.$count(
      evaluationEvents,
      and(isNew, eq(evaluationEvents.action, 'cancelled')),
    ),
    reassignments: await db
      .select({ evaluatorName: users.displayName, evaluationCount: count() })
      .from(evaluationEvents)
      .innerJoin(evaluations, eq(evaluations.id, evaluationEvents.evaluationId))
      .innerJoin(users, eq(users.id, evaluations.evaluatorId))
      .where(and(isNew, eq(evaluationEvents.action, 'reassigned')))
      .groupBy(users.id)
      .orderBy(users.displayName),
  };
}

/**
 * Applies the change and rolls it back, so that the preview reports the same effects and refusals as the change
 * itself. Mail and notifications are rows of the same transaction, so none of them goes out.
 */
export async function previewUserChange(
  context: ActorContext,
  id: string,
  input: UpdateUserInput,
): Promise<UserChangePreview> {
  const { lastEventId, hasWaitingInvite, sessionCount } = await readBaseline(context, id);
  await context.db.execute(sql`savepoint user_change_preview`);
  const { before, after, clearedStoreNames, careerTexts } = await applyUserChange(
    context,
    id,
    input,
  );
  const evaluationEffects = await summarizeEvaluationEvents(context, lastEventId);
  await context.db.execute(sql`rollback to savepoint user_change_preview`);

  const isDisabled = after.status === 'disabled';
  const leavesStore =
    before.status !== 'disabled' && (isDisabled || before.storeId !== after.storeId);
  return {
    ...evaluationEffects,
    status: after.status,
    endedSessionCount: isDisabled ? sessionCount : 0,
    revokesInvite: hasWaitingInvite && isDisabled,
    resendsInvite: hasWaitingInvite && !isDisabled && before.email !== after.email,
    flaggedShiftCount: leavesStore ? await countFutureShifts(context, id) : 0,
    clearedStoreNames,
    careerTexts,
  };
}
