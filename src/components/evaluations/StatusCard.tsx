import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Transitions } from '@/hooks/evaluations/useTransitions';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme/colors';
import { getEditableStep, type Evaluation, type EvaluationSummary } from '@/utils/evaluationSteps';
import { formatDate } from '@/utils/format';
import { eventIcons, formatEventTitle } from './HistorySection';
import { stageTones } from './StageBadge';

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

function getStatus(evaluation: Evaluation, transitions: Transitions, isOwn: boolean): Status {
  const describe = (key: 'pending' | 'cancelled' | 'closed', icon: Status['icon']) => ({
    icon,
    title: i18n.t(`evaluations.status.${key}Title`),
    message: i18n.t(`evaluations.status.${key}Message`),
  });
  if (transitions.pendingWrite)
    return describe('pending', { name: 'upload-cloud', tone: 'warning' });
  if (evaluation.isCancelled) return describe('cancelled', eventIcons.cancelled);
  if (evaluation.periodStatus === 'closed')
    return describe('closed', { name: 'lock', tone: 'neutral' });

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

export function StatusCard({
  evaluation,
  transitions,
}: {
  evaluation: Evaluation;
  transitions: Transitions;
}) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === evaluation.userId;
  const { icon, title, message } = getStatus(evaluation, transitions, isOwn);
  return (
    <Card style={styles.card}>
      <IconTile {...icon} size={56} isRound />
      <Column gap={4} aria-live="polite" style={styles.text}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {transitions.pendingWrite ? (
        <PendingBadge />
      ) : (
        evaluation.isOverdue && <Badge label={t('common.overdue')} tone="danger" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 24 },
  text: { maxWidth: 420 },
});
