import { createForbiddenError, DomainError } from '../../errors.js';
import type { Actor } from '../auth/actor.js';
import type { EvaluationRecord } from './records.js';
import { listAllowedActions, type EvaluationAction } from './stages.js';
import type { Stage } from './tables.js';

interface ExpectedState {
  expectedStage: Stage;
  expectedVersion?: number;
}

/** Staleness is checked before rights, because a changed stage or evaluator also changes who may act. */
export function requireAction(
  actor: Actor,
  record: EvaluationRecord,
  action: EvaluationAction,
  { expectedStage, expectedVersion = record.version }: ExpectedState,
): void {
  const { id, stage, version } = record;
  if (record.cancelledAt) {
    throw new DomainError('conflict', 'evaluation_cancelled', `Evaluation is cancelled, id=${id}`);
  }
  if (record.periodStatus === 'closed') {
    throw new DomainError(
      'conflict',
      'evaluation_period_closed',
      `Period is closed, periodId=${record.periodId}`,
    );
  }
  if (stage !== expectedStage || version !== expectedVersion) {
    throw new DomainError(
      'conflict',
      'evaluation_stale',
      `Evaluation has stage=${stage}, version=${version}, received expectedStage=${expectedStage}, expectedVersion=${expectedVersion}`,
    );
  }
  if (!listAllowedActions(actor, record).includes(action)) {
    throw createForbiddenError(
      `Action is not allowed for this user, received action=${action}, stage=${stage}`,
    );
  }
}
