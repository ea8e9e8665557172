import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WeightStepper } from '@/components/evaluations/WeightStepper';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DraggableList } from '@/components/ui/DraggableList';
import { Column, Row } from '@/components/ui/Layout';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { Text, type ContentColor } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listCriterionProblems } from '@/forms/criterionForm';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { i18n } from '@/i18n';
import { TOUCH_TARGET } from '@/theme/metrics';
import { moveItem } from '@/utils/arrays';
import {
  countDescribedScores,
  getDisplayTitle,
  MAX_CRITERION_COUNT,
  type Criterion,
} from '@/utils/criteria';
import { MAX_SCORE } from '@/utils/scores';
import { SeriesDot } from './SeriesDot';

/** Below this width, at normal text size, the controls go under the title. */
const SINGLE_LINE_MIN_WIDTH = 320;

interface CriterionRowsProps {
  criteria: Criterion[];
  onChange(criteria: Criterion[]): void;
  onOpen(criterionId: string): void;
}

function getCaption(
  criterion: Criterion,
  problem: string | undefined,
): { text: string; color: ContentColor } {
  if (problem) return { text: problem, color: 'error' };
  const count = countDescribedScores(criterion);
  return count === MAX_SCORE
    ? { text: i18n.t('criteria.set.allDescribed'), color: 'secondary' }
    : { text: i18n.t('criteria.set.described', { count }), color: 'warning' };
}

export function CriterionRows({ criteria, onChange, onOpen }: CriterionRowsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const [isReordering, setIsReordering] = useState(false);
  const isStacked = width > 0 && width < SINGLE_LINE_MIN_WIDTH * fontScale;
  const problems = listCriterionProblems(criteria);
  const moveCriterion = (fromIndex: number, toIndex: number) =>
    onChange(moveItem(criteria, fromIndex, toIndex));
  const setWeight = (id: string, weight: number) =>
    onChange(
      criteria.map((criterion) => (criterion.id === id ? { ...criterion, weight } : criterion)),
    );

  function renderRow(criterion: Criterion, index: number, handle: ReactElement) {
    const name = getDisplayTitle(criterion);
    const caption = getCaption(criterion, problems[index]);
    return (
      <Card style={styles.card}>
        {handle}
        <View style={isStacked ? styles.stacked : styles.singleLine}>
          <Touchable style={styles.text} onPress={() => onOpen(criterion.id)}>
            <Row gap={6}>
              <SeriesDot index={index} />
              <Text variant="label">{name}</Text>
            </Row>
            <Text variant="caption" color={caption.color}>
              {caption.text}
            </Text>
          </Touchable>
          {isReordering ? (
            <ReorderButtons
              name={name}
              index={index}
              itemCount={criteria.length}
              onMove={(toIndex) => moveCriterion(index, toIndex)}
            />
          ) : (
            <WeightStepper
              label={t('criteria.set.weightOf', { name })}
              value={criterion.weight}
              onChange={(weight) => setWeight(criterion.id, weight)}
            />
          )}
        </View>
      </Card>
    );
  }

  return (
    <Column gap={4} onLayout={onLayout}>
      <DraggableList items={criteria} renderItem={renderRow} onMove={moveCriterion} />
      <Row justify="space-between" wrap>
        <Button
          variant="link"
          icon="plus"
          label={t('criteria.set.add')}
          isDisabled={criteria.length >= MAX_CRITERION_COUNT}
          onPress={() => onOpen(randomUUID())}
        />
        {criteria.length > 1 && (
          <Button
            variant="link"
            label={t(isReordering ? 'common.done' : 'criteria.set.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, paddingVertical: 8, paddingRight: 8 },
  singleLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  stacked: { flex: 1, gap: 4 },
  text: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
