import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import { formatTimeAgo, joinDetails } from '@/utils/format';
import { describeShift } from '@/utils/shifts';

/** The names are present in the manager's list only. */
type Change = Schemas['MyShiftChange'] & Partial<Schemas['ShiftChange']>;

const tones = {
  added: 'success',
  removed: 'danger',
  changed: 'warning',
  reassigned: 'violet',
} as const;

function getChangeKind({ before, after, beforeUserName, afterUserName }: Change) {
  if (!before) return 'added';
  if (!after) return 'removed';
  return beforeUserName === afterUserName ? 'changed' : 'reassigned';
}

export function ChangeCard({ change }: { change: Change }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const { before, after, beforeUserName, afterUserName } = change;
  const kind = getChangeKind(change);
  return (
    <Card edge={tones[kind]} style={styles.card}>
      <Row justify="space-between">
        <Badge label={t(`shifts.changes.${kind}`)} tone={tones[kind]} />
        <Text variant="caption" color="secondary">
          {joinDetails(change.actorName, formatTimeAgo(change.createdAt, timeZone))}
        </Text>
      </Row>
      <Column gap={2}>
        {before && (
          <Text
            accessibilityHint={t('shifts.changes.before')}
            color="secondary"
            style={styles.replaced}
          >
            {joinDetails(beforeUserName, describeShift(before))}
          </Text>
        )}
        {after && (
          <Text accessibilityHint={t('shifts.changes.after')} variant="label">
            {joinDetails(afterUserName, describeShift(after))}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  replaced: { textDecorationLine: 'line-through' },
});
