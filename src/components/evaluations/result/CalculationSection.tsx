import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hint } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { Evaluation } from '@/utils/evaluationSteps';
import { formatNumber, formatScore } from '@/utils/format';
import { TOTAL_WEIGHT } from '@/utils/weights';

export function CalculationSection({ evaluation }: { evaluation: Evaluation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { criteria, finalScores, weightedScore, defaultRating, ratingScale } = evaluation;
  if (finalScores === null || weightedScore === null) return null;
  return (
    <Section title={t('evaluations.result.calculation')}>
      <Card>
        <Column gap={6}>
          {criteria.map(({ id, title, weight }) => {
            const score = finalScores[id] ?? 0;
            return (
              <Row key={id} accessible align="flex-start">
                <Text fill>{title}</Text>
                <Text color="secondary">{t('evaluations.result.product', { score, weight })}</Text>
                <Text align="right" style={styles.points}>
                  {formatScore((score * weight) / TOTAL_WEIGHT)}
                </Text>
              </Row>
            );
          })}
        </Column>
        <Row accessible style={styles.total}>
          <Text variant="label" fill>
            {t('evaluations.weightedScore')}
          </Text>
          <Text variant="label">{formatScore(weightedScore)}</Text>
        </Row>
        <Row gap={4} align="stretch">
          {ratingScale.map(({ rating, minScore }) => {
            const color = rating === defaultRating ? 'info' : 'secondary';
            return (
              <View
                key={rating}
                accessible
                style={[styles.level, rating === defaultRating && styles.reached]}
              >
                <Text variant="label" color={color}>
                  {rating}
                </Text>
                <Text variant="caption" color={color}>
                  {minScore === 0
                    ? t('evaluations.result.below')
                    : t('evaluations.result.atLeast', { score: formatNumber(minScore) })}
                </Text>
              </View>
            );
          })}
        </Row>
      </Card>
      <Hint message={t('evaluations.result.contextHint')} />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  points: { minWidth: 40 },
  total: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
  level: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  reached: { borderColor: colors.accent, backgroundColor: colors.tones.info.fill },
}));
