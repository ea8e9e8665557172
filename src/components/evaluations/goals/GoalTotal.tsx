import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { sumWeights, TOTAL_WEIGHT } from '@/utils/weights';

interface GoalTotalProps {
  goals: Schemas['Goal'][];
  /** Turns the advice into the reason that a submit was blocked. */
  showsError: boolean;
}

export function GoalTotal({ goals, showsError }: GoalTotalProps) {
  const { t } = useTranslation();
  const total = sumWeights(goals);
  const isValid = total === TOTAL_WEIGHT;
  const adviceKey = total < TOTAL_WEIGHT ? 'totalTooLow' : 'totalTooHigh';
  const difference = Math.abs(TOTAL_WEIGHT - total);
  const advice = t(`evaluations.goals.${adviceKey}`, { total, difference });
  return (
    <Column gap={4}>
      <ProgressBar
        label={t('evaluations.goals.total', { total })}
        fraction={total / TOTAL_WEIGHT}
        tone={isValid ? 'success' : 'warning'}
        showsLabel
      />
      {!isValid && showsError && <FieldError message={advice} />}
      {!isValid && !showsError && (
        <Text variant="caption" color="warning">
          {advice}
        </Text>
      )}
    </Column>
  );
}
