import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatScore } from '@/utils/format';

/** An earlier score to compare with. `name` completes "Up 0.20 on …". */
interface Baseline {
  name: string;
  score: number;
}

function ChangeBadge({ score, baseline }: { score: number; baseline: Baseline }) {
  const { t } = useTranslation();
  const change = score - baseline.score;
  const values = { name: baseline.name, difference: formatScore(Math.abs(change)) };
  if (change === 0) return <Badge label={t('evaluations.result.same', values)} />;
  if (change < 0) return <Badge label={t('evaluations.result.down', values)} />;
  return <Badge label={t('evaluations.result.up', values)} tone="success" />;
}

export function WeightedScore({ score, baseline }: { score: number; baseline?: Baseline }) {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <Text variant="caption" color="secondary">
        {t('evaluations.weightedScore')}
      </Text>
      <Row align="baseline" gap={6}>
        <Text variant="figure">{formatScore(score)}</Text>
        <Text variant="reading" color="secondary">
          {t('evaluations.result.outOf')}
        </Text>
      </Row>
      {baseline && <ChangeBadge score={score} baseline={baseline} />}
    </Column>
  );
}
