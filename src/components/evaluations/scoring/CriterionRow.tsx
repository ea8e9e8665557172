import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Schemas } from '@/services/api/types';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Evaluation } from '@/utils/evaluationSteps';
import { ScorePicker } from '../ScorePicker';

const MIN_MARKED_GAP = 2;

interface CriterionRowProps {
  evaluation: Evaluation;
  criterion: Schemas['Criterion'];
  score: number | undefined;
  isWide: boolean;
  onChange(score: number): void;
  onDescribe(): void;
}

export function CriterionRow(props: CriterionRowProps) {
  const { evaluation, criterion, score, isWide, onChange, onDescribe } = props;
  const { t } = useTranslation();
  const { id, title, weight } = criterion;
  const selfScore = evaluation.selfScores?.[id];
  const firstScore = evaluation.stage === 'final' ? evaluation.firstScores?.[id] : undefined;
  const gap = score && selfScore ? Math.abs(score - selfScore) : 0;
  const note = evaluation.selfNotes[id];

  return (
    <Column gap={6} style={[styles.row, isWide && styles.compact]}>
      <View style={isWide ? styles.inline : styles.stacked}>
        <Row fill={isWide}>
          <Touchable
            aria-label={t('evaluations.scoring.describe', { title })}
            style={styles.title}
            onPress={onDescribe}
          >
            <Text variant="cardTitle">{title}</Text>
            <Row gap={4}>
              <Text variant="caption" color="secondary">
                {t('evaluations.weight', { weight })}
              </Text>
              <Icon name="info" size={14} color="accent" />
            </Row>
          </Touchable>
          <Row gap={6} justify="flex-end" wrap style={styles.badges}>
            {gap >= MIN_MARKED_GAP && (
              <Badge label={t('evaluations.scoring.gap', { count: gap })} tone="warning" />
            )}
            <Badge label={t('evaluations.scoring.self', { score: selfScore })} />
            {firstScore !== undefined && (
              <Badge label={t('evaluations.scoring.first', { score: firstScore })} tone="info" />
            )}
          </Row>
        </Row>
        <ScorePicker label={title} value={score} onChange={onChange} />
      </View>
      {note ? (
        <Row align="flex-start" gap={6}>
          <Icon name="message-square" size={14} />
          <Text variant="caption" color="secondary" fill>
            {note}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  compact: { paddingVertical: 8 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stacked: { gap: 6 },
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  badges: { maxWidth: '58%' },
});
