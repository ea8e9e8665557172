import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NO_STORE_ID, type ParticipantFilter } from '@/hooks/periods/useParticipants';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { Schemas } from '@/services/api/types';
import { TOUCH_TARGET } from '@/theme/metrics';
import { StageCells } from './StageCells';

const INLINE_MIN_WIDTH = 560;

interface StoreProgressCardProps {
  progress: Schemas['StoreProgress'];
  onOpen(filter: ParticipantFilter): void;
}

export function StoreProgressCard({ progress: { store, stages }, onOpen }: StoreProgressCardProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const isInline = width >= INLINE_MIN_WIDTH;
  const name = store?.name ?? t('periods.noStore');
  const storeId = store?.id ?? NO_STORE_ID;
  const totalCount = stages.reduce((sum, { count }) => sum + count, 0);
  const overdueCount = stages.reduce((sum, stage) => sum + stage.overdueCount, 0);
  const doneCount = stages.find(({ stage }) => stage === 'done')?.count;

  return (
    <Card style={styles.card}>
      <View style={[styles.content, isInline && styles.inline]} onLayout={onLayout}>
        <Row fill={isInline}>
          <Touchable style={[styles.target, styles.name]} onPress={() => onOpen({ storeId })}>
            <Column gap={0}>
              <Text variant="cardTitle">{name}</Text>
              <Text variant="caption" color="secondary">
                {t('periods.doneOfTotal', { doneCount, totalCount })}
              </Text>
            </Column>
          </Touchable>
          {overdueCount > 0 && (
            <Touchable
              aria-label={t('periods.detail.storeOverdue', { name, count: overdueCount })}
              style={styles.target}
              onPress={() => onOpen({ storeId, status: 'overdue' })}
            >
              <Badge label={t('periods.overdueCount', { count: overdueCount })} tone="danger" />
            </Touchable>
          )}
        </Row>
        <View style={isInline && styles.inlineCells}>
          <StageCells name={name} stages={stages} onOpen={(stage) => onOpen({ storeId, stage })} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  content: { gap: 8 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  inlineCells: { width: '58%' },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  name: { flex: 1 },
});
