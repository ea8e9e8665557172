import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { Evaluation } from '@/utils/evaluationSteps';
import { MAX_SCORE } from '@/utils/scores';

const MARKER_SIZE = 14;

function formatShare(score: number): `${number}%` {
  return `${(score * 100) / MAX_SCORE}%`;
}

/** For each criterion, the final score as a bar and the self score as a marker on it. */
export function CriterionChart({ evaluation, isOwn }: { evaluation: Evaluation; isOwn: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const legend = (
    <Row aria-hidden gap={6}>
      <View style={styles.marker} />
      <Text variant="caption" color="secondary">
        {t(isOwn ? 'evaluations.result.you' : 'evaluations.stages.self')}
      </Text>
      <View style={[styles.bar, styles.legendBar]} />
      <Text variant="caption" color="secondary">
        {t('evaluations.result.final')}
      </Text>
    </Row>
  );

  return (
    <Section title={t('evaluations.result.byCriterion')} trailing={legend}>
      <Card>
        {evaluation.criteria.map(({ id, title, weight }) => {
          const selfScore = evaluation.selfScores?.[id] ?? 0;
          const finalScore = evaluation.finalScores?.[id] ?? 0;
          const label = t('evaluations.result.criterionLabel', {
            title,
            weight,
            selfScore,
            finalScore,
          });
          return (
            <Column key={id} accessible role="img" aria-label={label} gap={2}>
              <Row align="baseline" gap={6}>
                <Text variant="label">{title}</Text>
                <Text variant="caption" color="secondary" style={styles.weight}>
                  {t('evaluations.percent', { weight })}
                </Text>
                <Text variant="label">{finalScore}</Text>
              </Row>
              <View style={styles.plot}>
                <View style={styles.track}>
                  <View style={[styles.bar, { width: formatShare(finalScore) }]} />
                </View>
                <View
                  style={[styles.marker, styles.plottedMarker, { left: formatShare(selfScore) }]}
                />
              </View>
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weight: { flexGrow: 1, flexShrink: 0 },
  plot: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { borderRadius: radius.round, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  legendBar: { width: 16, marginLeft: 6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  plottedMarker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
}));
