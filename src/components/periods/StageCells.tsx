import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';

/** Unlike the stage badges, a chart needs a different color for every stage. */
export function useStageColors(): Record<Schemas['Stage'], string> {
  const { tones } = useColors();
  return {
    goals: tones.neutral.edge,
    self: tones.warning.edge,
    first: tones.info.edge,
    final: tones.violet.edge,
    done: tones.success.edge,
  };
}

export interface StageCellsProps {
  /** Whose counts these are, for screen readers. */
  name: string;
  stages: Schemas['StageCount'][];
  /** Underlines each cell with its stage's chart color. */
  hasLegend?: boolean;
  onOpen(stage: Schemas['Stage']): void;
}

/** A count for each stage. A stage has one deadline, so its evaluations are overdue together. */
export function StageCells({ name, stages, hasLegend, onOpen }: StageCellsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stageColors = useStageColors();
  return (
    <Row gap={4} align="stretch">
      {stages.map(({ stage, count, overdueCount }) => {
        const isOverdue = overdueCount > 0;
        const values = { name, count, stage: t(`evaluations.stages.${stage}`) };
        return (
          <Touchable
            key={stage}
            aria-label={t(`periods.detail.${isOverdue ? 'stageOverdue' : 'stageCount'}`, values)}
            disabled={count === 0}
            style={[styles.cell, count > 0 && styles.filled, isOverdue && styles.overdue]}
            onPress={() => onOpen(stage)}
          >
            <Row gap={3}>
              {isOverdue && <Icon name="clock" size={12} color="danger" />}
              <Text
                variant={count === 0 ? 'reading' : 'cardTitle'}
                color={isOverdue ? 'danger' : 'primary'}
                maxFontSizeMultiplier={1.3}
                style={styles.count}
              >
                {count === 0 ? '–' : count}
              </Text>
            </Row>
            <Text
              variant="caption"
              color={isOverdue ? 'danger' : 'secondary'}
              maxFontSizeMultiplier={1.3}
            >
              {t(`periods.detail.shortStages.${stage}`)}
            </Text>
            {hasLegend && <View style={[styles.legend, { backgroundColor: stageColors[stage] }]} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 8,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  filled: { borderColor: colors.inset, backgroundColor: colors.inset },
  overdue: { borderColor: colors.tones.danger.fill, backgroundColor: colors.tones.danger.fill },
  count: { lineHeight: 22 },
  legend: { width: 20, height: 4, marginTop: 5, borderRadius: radius.round },
}));
