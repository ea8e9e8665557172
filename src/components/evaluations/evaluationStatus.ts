import type { IconName } from '@/components/ui/Icon';
import type { Transitions } from '@/hooks/evaluations/useTransitions';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import {
  getEditableStep,
  getPreviousStep,
  type Evaluation,
  type EvaluationSummary,
} from '@/utils/evaluationSteps';
import { formatDate } from '@/utils/format';
import { stageTones } from './StageBadge';

type EvaluationEvent = Schemas['EvaluationEvent'];

export const eventIcons: Record<EvaluationEvent['action'], { name: IconName; tone: Tone }> = {
  submitted: { name: 'check', tone: 'success' },
  sent_back: { name: 'corner-up-left', tone: 'danger' },
  reassigned: { name: 'user', tone: 'info' },
  cancelled: { name: 'slash', tone: 'neutral' },
  restored: { name: 'rotate-ccw', tone: 'info' },
};

export function formatEventTitle({ action, fromStage, toStage }: EvaluationEvent): string {
  if (action === 'submitted')
    return i18n.t(`evaluations.history.submitted.${getPreviousStep(toStage)}`);
  if (action === 'sent_back')
    return i18n.t(`evaluations.history.sentBack.${getPreviousStep(fromStage)}`);
  return i18n.t(`evaluations.history.${action}`);
}

interface Status {
  icon: { name: IconName; tone: Tone };
  title: string;
  message: string;
}

export function formatWaitingTitle({ stage, userName, evaluatorName }: EvaluationSummary): string {
  if (stage === 'final') return i18n.t('evaluations.status.waitingForAdmin');
  return i18n.t('evaluations.status.waitingFor', {
    name: stage === 'first' ? evaluatorName : userName,
  });
}

/** Who acts next, and by when. */
function formatNextAction(evaluation: Evaluation): string {
  const { stage, userName: name, evaluatorName: evaluator, dueDate } = evaluation;
  const values = { name, evaluator, date: dueDate && formatDate(dueDate) };
  const ownStep = getEditableStep(evaluation);
  return ownStep
    ? i18n.t(`evaluations.status.ownNext.${ownStep}`, values)
    : i18n.t(`evaluations.status.next.${stage}`, values);
}

export function getStatus(
  evaluation: Evaluation,
  transitions: Transitions,
  isOwn: boolean,
): Status {
  const buildStatus = (key: 'pending' | 'cancelled' | 'closed', icon: Status['icon']) => ({
    icon,
    title: i18n.t(`evaluations.status.${key}Title`),
    message: i18n.t(`evaluations.status.${key}Message`),
  });
  if (transitions.pendingWrite)
    return buildStatus('pending', { name: 'upload-cloud', tone: 'warning' });
  if (evaluation.isCancelled) return buildStatus('cancelled', eventIcons.cancelled);
  if (evaluation.periodStatus === 'closed')
    return buildStatus('closed', { name: 'lock', tone: 'neutral' });

  const sentences = [formatNextAction(evaluation)];
  const isWaiting = getEditableStep(evaluation) === undefined;
  const transition = evaluation.events.filter((event) => event.fromStage !== event.toStage).at(-1);
  if (transitions.hasReceipt && transition) {
    if (isWaiting) sentences.push(i18n.t('evaluations.status.notified'));
    return {
      icon: eventIcons[transition.action],
      title: formatEventTitle(transition),
      message: sentences.join(' '),
    };
  }
  sentences.push(i18n.t(isOwn ? 'evaluations.status.resultLater' : 'evaluations.status.readOnly'));
  return {
    icon: { name: 'clock', tone: stageTones[evaluation.stage] },
    title: formatWaitingTitle(evaluation),
    message: sentences.join(' '),
  };
}
