import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { Schemas } from '@/services/api/types';
import { StageCells, useStageColors, type StageCellsProps } from './StageCells';

const RING_SIZE = 112;
const RING_THICKNESS = 12;
const RING_RADIUS = (RING_SIZE - RING_THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 2;
const INLINE_MIN_WIDTH = 520;

type Period = Schemas['PeriodDetail'];

/** Runs clockwise from `done` back to `goals`, so that the ring fills up as the period goes on. */
function buildSegments({ stages, evaluationCount }: Period) {
  const filled = stages.filter(({ count }) => count > 0).reverse();
  const gap = filled.length > 1 ? SEGMENT_GAP : 0;
  const getArcLength = (count: number) => (count / evaluationCount) * CIRCUMFERENCE;
  return filled.map(({ stage, count }, index) => ({
    stage,
    offset: getArcLength(filled.slice(0, index).reduce((sum, other) => sum + other.count, 0)),
    length: Math.max(1, getArcLength(count) - gap),
  }));
}

function StageRing({ period }: { period: Period }) {
  const { t } = useTranslation();
  const stageColors = useStageColors();
  const center = RING_SIZE / 2;
  const circle = { cx: center, cy: center, r: RING_RADIUS, fill: 'none' };
  // Rounds down, so that 100% means that everyone is done.
  const percent = Math.floor((100 * period.doneCount) / Math.max(1, period.evaluationCount));
  return (
    <View accessible style={styles.ring}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          {buildSegments(period).map(({ stage, offset, length }) => (
            <Circle
              key={stage}
              {...circle}
              stroke={stageColors[stage]}
              strokeWidth={RING_THICKNESS}
              strokeDasharray={[length, CIRCUMFERENCE]}
              strokeDashoffset={-offset}
            />
          ))}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {t('periods.percent', { percent })}
      </Text>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
        {t('periods.detail.percentDone')}
      </Text>
    </View>
  );
}

/** The whole period at a glance. Each stage's number leads to its people. */
export function StageSummary({
  period,
  onOpen,
}: { period: Period } & Pick<StageCellsProps, 'onOpen'>) {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const { doneCount, evaluationCount: totalCount } = period;
  const isInline = width >= INLINE_MIN_WIDTH;
  const cells = (
    <StageCells
      name={t('periods.detail.everyone')}
      stages={period.stages}
      hasLegend
      onOpen={onOpen}
    />
  );
  return (
    <Card>
      <Row gap={20} onLayout={onLayout}>
        <StageRing period={period} />
        <Column fill>
          <Column gap={2}>
            <Text variant="section">{t('periods.doneOfTotal', { doneCount, totalCount })}</Text>
            <Text color="secondary">
              {t('periods.detail.remaining', { count: totalCount - doneCount })}
            </Text>
          </Column>
          {isInline && cells}
        </Column>
      </Row>
      {!isInline && cells}
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
