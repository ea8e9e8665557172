/** Who may move an evaluation between stages. */
import type { Actor } from '../auth/actor.js';
import type { Period } from '../periods/tables.js';
import { stageEnum, type Evaluation, type Stage } from './tables.js';

export type EvaluationAction = 'submit' | 'sendBack';

type EvaluationState = Pick<Evaluation, 'stage' | 'userId' | 'evaluatorId' | 'cancelledAt'> & {
  periodStatus: Period['status'];
};

export function getAdjacentStage(stage: Stage, offset: 1 | -1): Stage {
  const stages = stageEnum.enumValues;
  const adjacentStage = stages[stages.indexOf(stage) + offset];
  if (!adjacentStage)
    throw new Error(`No adjacent stage, received stage=${stage}, offset=${offset}`);
  return adjacentStage;
}

/** True for the stages that the evaluated person fills in. */
export function isSubjectStage(stage: Stage): boolean {
  return stage === 'goals' || stage === 'self';
}

function canSubmit(actor: Actor, { stage, userId, evaluatorId }: EvaluationState): boolean {
  if (actor.id === userId) return isSubjectStage(stage);
  if (stage === 'first') return actor.id === evaluatorId;
  return stage === 'final' && actor.role === 'admin';
}

function canSendBack(actor: Actor, { stage, userId, evaluatorId }: EvaluationState): boolean {
  if (actor.id === userId || stage === 'goals') return false;
  if (actor.role === 'admin') return true;
  return actor.id === evaluatorId && (stage === 'self' || stage === 'first');
}

/** `evaluation` must be one that `actor` may read. */
export function listAllowedActions(actor: Actor, evaluation: EvaluationState): EvaluationAction[] {
  if (evaluation.cancelledAt || evaluation.periodStatus === 'closed') return [];
  const actions: EvaluationAction[] = [];
  if (canSubmit(actor, evaluation)) actions.push('submit');
  if (canSendBack(actor, evaluation)) actions.push('sendBack');
  return actions;
}
