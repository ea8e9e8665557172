import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Hint } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/useColors';
import type { Evaluation } from '@/utils/evaluationSteps';
import { MAX_SCORE } from '@/utils/scores';
import { WeightedScore } from '../WeightedScore';

const RING_SIZE = 100;
const RING_WIDTH = 10;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function RatingRing({ rating, score }: { rating: string; score: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };
  return (
    <View
      accessible
      role="img"
      aria-label={t('evaluations.result.ratingLabel', { rating })}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} fill="none" stroke={colors.tones.info.fill} />
          <Circle
            {...circle}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * score) / MAX_SCORE, RING_LENGTH]}
          />
        </Svg>
      </View>
      <Text variant="figure" maxFontSizeMultiplier={1.2} style={styles.rating}>
        {rating}
      </Text>
    </View>
  );
}

export function ResultCard({ evaluation }: { evaluation: Evaluation }) {
  const { t } = useTranslation();
  const { weightedScore, finalRating, defaultRating, ratingNote } = evaluation;
  const previousResult = evaluation.context.previousResults.at(-1);
  const baseline = previousResult && {
    name: t('evaluations.result.lastPeriod'),
    score: previousResult.weightedScore,
  };
  if (weightedScore === null || finalRating === null) return null;
  return (
    <Card style={styles.card}>
      <Row gap={16}>
        <RatingRing rating={finalRating} score={weightedScore} />
        <Column fill>
          <WeightedScore score={weightedScore} baseline={baseline} />
        </Column>
      </Row>
      {finalRating !== defaultRating && (
        <Hint message={t('evaluations.result.overridden', { defaultRating, finalRating })} />
      )}
      {ratingNote ? <Text selectable>{ratingNote}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  rating: { fontSize: 40, lineHeight: 48 },
});
