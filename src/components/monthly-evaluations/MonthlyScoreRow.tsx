import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScoreLevelList } from '@/components/evaluations/CriterionScoreCard';
import { ScorePicker } from '@/components/evaluations/ScorePicker';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { Schemas } from '@/services/api/types';
import { TOUCH_TARGET } from '@/theme/metrics';
import { formatMonth } from '@/utils/format';

const INLINE_MIN_WIDTH = 560;

interface MonthlyScoreRowProps {
  criterion: Schemas['Criterion'];
  value: number | undefined;
  previousMonth: string;
  previousValue: number | undefined;
  isMissing: boolean;
  onChange(score: number): void;
}

/** One criterion with last month's score beside it. Its title opens the meaning of each score. */
export function MonthlyScoreRow(props: MonthlyScoreRowProps) {
  const { criterion, value, previousMonth, previousValue, isMissing, onChange } = props;
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const [isExplaining, setIsExplaining] = useState(false);
  const isInline = width >= INLINE_MIN_WIDTH;

  return (
    <View style={[styles.row, isInline && styles.inline]} onLayout={onLayout}>
      <Row fill={isInline}>
        <Touchable
          aria-label={t('monthlyEvaluations.form.explain', { title: criterion.title })}
          style={styles.title}
          onPress={() => setIsExplaining(true)}
        >
          <Text variant="cardTitle">{criterion.title}</Text>
          <Row gap={4}>
            <Text variant="caption" color={isMissing ? 'error' : 'secondary'}>
              {isMissing
                ? t('monthlyEvaluations.form.scoreRequired')
                : t('evaluations.weight', { weight: criterion.weight })}
            </Text>
            <Icon name="info" size={14} color="accent" />
          </Row>
        </Touchable>
        {previousValue !== undefined && (
          <Badge
            label={t('monthlyEvaluations.previousScore', {
              month: formatMonth(previousMonth, 'monthShort'),
              score: previousValue,
            })}
          />
        )}
      </Row>
      <ScorePicker label={criterion.title} value={value} onChange={onChange} />
      {isExplaining && (
        <Sheet
          title={criterion.title}
          subtitle={criterion.description}
          onClose={() => setIsExplaining(false)}
        >
          <ScoreLevelList
            criterion={criterion}
            value={value}
            onChange={(score) => {
              onChange(score);
              setIsExplaining(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 16, paddingTop: 10, paddingBottom: 14 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 14 },
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
