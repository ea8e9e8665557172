import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WeightBar } from '@/components/ui/WeightBar';
import type { Criterion } from '@/utils/criteria';
import { applyEvenWeights, applyScaledWeights, sumWeights, TOTAL_WEIGHT } from '@/utils/weights';

interface WeightSummaryProps {
  criteria: Criterion[];
  onChange(criteria: Criterion[]): void;
}

export function WeightSummary({ criteria, onChange }: WeightSummaryProps) {
  const { t } = useTranslation();
  const total = sumWeights(criteria);
  const count = Math.abs(TOTAL_WEIGHT - total);
  return (
    <Card style={styles.card}>
      <Row aria-live="polite" justify="space-between" wrap>
        <Text variant="cardTitle">{t('criteria.weights.total', { total })}</Text>
        {total < TOTAL_WEIGHT && (
          <Badge tone="warning" label={t('criteria.weights.left', { count })} />
        )}
        {total > TOTAL_WEIGHT && (
          <Badge tone="danger" label={t('criteria.weights.over', { count })} />
        )}
        {total === TOTAL_WEIGHT && (
          <Badge tone="success" icon="check" label={t('criteria.weights.complete')} />
        )}
      </Row>
      <Column gap={0}>
        <WeightBar items={criteria} />
        <Row justify="space-between" wrap>
          <Button
            variant="link"
            label={t('criteria.weights.distribute')}
            onPress={() => onChange(applyEvenWeights(criteria))}
          />
          <Button
            variant="link"
            label={t('criteria.weights.scale')}
            isDisabled={total === TOTAL_WEIGHT && criteria.every(({ weight }) => weight > 0)}
            onPress={() => onChange(applyScaledWeights(criteria))}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, paddingTop: 12, paddingBottom: 0 } });
