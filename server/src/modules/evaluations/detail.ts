import { and, eq, gte, lt, ne, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import { matchActorTurn } from './conditions.js';
import type { EvaluationDetail } from './detail-schemas.js';
import { listOwnDrafts } from './drafts.js';
import { getEvidence } from './evidence.js';
import { buildSummary, getEvaluationRecord, type EvaluationRecord } from './records.js';
import { ratingScale } from './scoring.js';
import { evaluationEvents, evaluations } from './tables.js';
import { canReadReturnReason, matchReadableEvaluations } from './visibility.js';

/** Enough for a client to skip the evaluations that it has already submitted offline. */
const MAX_NEXT_EVALUATION_COUNT = 30;

async function listEvents(
  { db, actor }: ActorContext,
  { id: evaluationId, userId }: EvaluationRecord,
) {
  const { id, action, fromStage, toStage, reason, createdAt } = evaluationEvents;
  const events = await db
    .select({ id, action, fromStage, toStage, reason, createdAt, actorName: users.displayName })
    .from(evaluationEvents)
    .innerJoin(users, eq(users.id, evaluationEvents.actorId))
    .where(eq(evaluationEvents.evaluationId, evaluationId))
    .orderBy(id);
  return events.map((event) => {
    const isReasonVisible =
      event.action === 'sent_back'
        ? canReadReturnReason(actor, { userId, stage: event.toStage })
        : actor.id !== userId;
    return {
      ...event,
      reason: isReasonVisible ? event.reason : null,
      createdAt: event.createdAt.toISOString(),
    };
  });
}

async function listWaitingIds(
  { db, actor }: ActorContext,
  record: EvaluationRecord,
  nameRange: SQL,
) {
  const rows = await db
    .select({ id: evaluations.id })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(
      and(
        matchReadableEvaluations(actor),
        matchActorTurn(actor),
        eq(users.companyId, actor.companyId),
        nameRange,
        eq(evaluations.periodId, record.periodId),
        ne(evaluations.userId, actor.id),
        ne(evaluations.id, record.id),
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(MAX_NEXT_EVALUATION_COUNT);
  return rows.map(({ id }) => id);
}

/**
 * Continues by name after `record` and wraps around, so that a skipped person comes last.
 * Each half follows the name index, where one query would sort the whole period.
 */
async function listNextEvaluationIds(context: ActorContext, record: EvaluationRecord) {
  if (record.userId === context.actor.id) return [];
  const laterIds = await listWaitingIds(context, record, gte(users.displayName, record.userName));
  const earlierIds = await listWaitingIds(context, record, lt(users.displayName, record.userName));
  return [...laterIds, ...earlierIds].slice(0, MAX_NEXT_EVALUATION_COUNT);
}

export async function getEvaluationDetail(
  context: ActorContext,
  id: string,
): Promise<EvaluationDetail> {
  const record = await getEvaluationRecord(context, id);
  return {
    ...buildSummary(context.actor, record),
    periodEnd: record.periodEnd,
    criteria: record.criteria,
    selfNotes: record.selfNotes,
    ratingScale,
    events: await listEvents(context, record),
    drafts: await listOwnDrafts(context, id),
    context: await getEvidence(context, record),
    nextEvaluationIds: await listNextEvaluationIds(context, record),
  };
}
