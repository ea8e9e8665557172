import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStageColors } from '@/components/periods/StageCells';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';

/** Starts from `done`, so that the bar fills up from the left as the period goes on. */
const stages = ['done', 'final', 'first', 'self', 'goals'] as const;

export function StageBar({ stageCounts }: Pick<Schemas['HomePeriodProgress'], 'stageCounts'>) {
  const { t } = useTranslation();
  const stageColors = useStageColors();
  const filledStages = stages.filter((stage) => stageCounts[stage] > 0);
  return (
    <>
      <Row gap={2} style={styles.bar}>
        {filledStages.map((stage) => (
          <View
            key={stage}
            style={[
              styles.segment,
              { flex: stageCounts[stage], backgroundColor: stageColors[stage] },
            ]}
          />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {filledStages.map((stage) => (
          <Row key={stage} gap={5}>
            <View style={[styles.dot, { backgroundColor: stageColors[stage] }]} />
            <Text variant="caption" color="secondary">
              {t('home.overview.stageCount', {
                stage: t(`evaluations.stages.${stage}`),
                count: stageCounts[stage],
              })}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: radius.round },
  segment: { height: 10 },
  legend: { columnGap: 12, rowGap: 4 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
