import { and, eq, ne } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import type { NewNotification } from '../notifications/send-notifications.js';
import { users } from '../users/tables.js';
import type { EvaluationRecord } from './records.js';
import type { Stage } from './tables.js';

type NotifiedEvaluation = Pick<
  EvaluationRecord,
  'id' | 'userId' | 'evaluatorId' | 'userName' | 'periodName'
>;

function buildNotifications(
  { id }: NotifiedEvaluation,
  userIds: string[],
  title: string,
  body: string,
): NewNotification[] {
  return userIds.map((userId) => ({
    userId,
    title,
    body,
    subjectType: 'evaluation',
    subjectId: id,
  }));
}

/** The users who may submit `stage`. */
async function listStageActorIds(
  { db, actor }: ActorContext,
  evaluation: NotifiedEvaluation,
  stage: Stage,
): Promise<string[]> {
  if (stage === 'first') return [evaluation.evaluatorId];
  if (stage !== 'final') return [evaluation.userId];
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.companyId, actor.companyId),
        eq(users.role, 'admin'),
        ne(users.id, evaluation.userId),
      ),
    );
  return admins.map(({ id }) => id);
}

export function buildResultNotifications(evaluation: NotifiedEvaluation): NewNotification[] {
  return buildNotifications(
    evaluation,
    [evaluation.userId],
    'Your evaluation result is ready',
    `See your result for ${evaluation.periodName}.`,
  );
}

export async function buildSubmitNotifications(
  context: ActorContext,
  evaluation: NotifiedEvaluation,
  toStage: Stage,
): Promise<NewNotification[]> {
  const { userName, periodName } = evaluation;
  const userIds = await listStageActorIds(context, evaluation, toStage);
  switch (toStage) {
    case 'self':
      return buildNotifications(
        evaluation,
        userIds,
        'Your self-evaluation is open',
        `Your goals for ${periodName} are set. Score your own work next.`,
      );
    case 'first':
      return buildNotifications(
        evaluation,
        userIds,
        `${userName} is ready for your evaluation`,
        `The self-evaluation for ${periodName} is in. The first-level evaluation is next.`,
      );
    case 'final':
      return buildNotifications(
        evaluation,
        userIds,
        `${userName}’s evaluation is ready to finalize`,
        `${context.actor.displayName} submitted the first-level evaluation for ${periodName}.`,
      );
    default:
      return buildResultNotifications(evaluation);
  }
}

export async function buildSendBackNotifications(
  context: ActorContext,
  evaluation: NotifiedEvaluation,
  toStage: Stage,
): Promise<NewNotification[]> {
  const { userName, periodName } = evaluation;
  const titles: Partial<Record<Stage, string>> = {
    goals: 'Your goals were sent back',
    self: 'Your self-evaluation was sent back',
  };
  return buildNotifications(
    evaluation,
    await listStageActorIds(context, evaluation, toStage),
    titles[toStage] ?? `${userName}’s evaluation was sent back to you`,
    `${context.actor.displayName} asked for changes for ${periodName}. Open it to read why.`,
  );
}
