import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { StateMessage } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Transitions } from '@/hooks/evaluations/useTransitions';
import type { Evaluation } from '@/utils/evaluationSteps';
import { getStatus } from './evaluationStatus';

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
      <StateMessage title={title} message={message} />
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
});
