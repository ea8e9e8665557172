import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { markSubjectRead } from '../notifications/inbox.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { lockAssignments, repairAssignments } from '../periods/assignments.js';
import type { EvaluationDetail } from './detail-schemas.js';
import { getEvaluationDetail } from './detail.js';
import { supersedeDraft } from './drafts.js';
import { requireAction } from './guards.js';
import { getEvaluationRecord, lockEvaluationRecord, type EvaluationRecord } from './records.js';
import type { SendBackEvaluationInput, SubmitEvaluationInput } from './schemas.js';
import { buildSendBackNotifications, buildSubmitNotifications } from './stage-notifications.js';
import { getAdjacentStage } from './stages.js';
import { buildStepChanges, buildStepContent } from './submissions.js';
import { evaluationEvents, evaluations, type Evaluation } from './tables.js';

async function applyTransition(
  context: ActorContext,
  record: EvaluationRecord,
  action: 'submitted' | 'sent_back',
  changes: Partial<Evaluation> & Pick<Evaluation, 'stage' | 'returnReason'>,
): Promise<void> {
  const { db, actor, now } = context;
  await db
    .update(evaluations)
    .set({ ...changes, version: record.version + 1, updatedAt: now })
    .where(eq(evaluations.id, record.id));
  await db.insert(evaluationEvents).values({
    companyId: actor.companyId,
    evaluationId: record.id,
    actorId: actor.id,
    action,
    fromStage: record.stage,
    toStage: changes.stage,
    reason: changes.returnReason,
    createdAt: now,
  });
  await markSubjectRead(context, record.id);
}

export async function submitEvaluation(
  context: ActorContext,
  id: string,
  input: SubmitEvaluationInput,
): Promise<EvaluationDetail> {
  const record = await lockEvaluationRecord(context, id);
  requireAction(context.actor, record, 'submit', input);
  const content = buildStepContent(input);
  const changes = buildStepChanges(record, content);
  const stage = getAdjacentStage(record.stage, 1);

  await applyTransition(context, record, 'submitted', { ...changes, stage, returnReason: null });
  await supersedeDraft(context, id, record.stage, content);
  await sendNotifications(context, await buildSubmitNotifications(context, record, stage));
  return getEvaluationDetail(context, id);
}

export async function sendBackEvaluation(
  context: ActorContext,
  id: string,
  input: SendBackEvaluationInput,
): Promise<EvaluationDetail> {
  await lockAssignments(context);
  const record = await lockEvaluationRecord(context, id);
  requireAction(context.actor, record, 'sendBack', input);
  const stage = getAdjacentStage(record.stage, -1);

  await applyTransition(context, record, 'sent_back', { stage, returnReason: input.reason });
  // A finished evaluation keeps an evaluator who has since left, and a reopened one needs an active one.
  await repairAssignments(context, eq(evaluations.id, id));
  const returned = await getEvaluationRecord(context, id);
  await sendNotifications(context, await buildSendBackNotifications(context, returned, stage));
  return getEvaluationDetail(context, id);
}
