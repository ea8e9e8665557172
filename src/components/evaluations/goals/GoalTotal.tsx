import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { sumWeights } from '@/utils/weights';

/** The live total of the weights. `showsError` turns its advice into the reason that a submit was blocked. */
export function GoalTotal({
  goals,
  showsError,
}: {
  goals: Schemas['Goal'][];
  showsError: boolean;
}) {
  const { t } = useTranslation();
  const total = sumWeights(goals);
  const isValid = total === 100;
  const advice = t(
    total < 100 ? 'evaluations.goals.totalTooLow' : 'evaluations.goals.totalTooHigh',
    {
      total,
      difference: Math.abs(100 - total),
    },
  );
  return (
    <Column gap={4}>
      <ProgressBar
        label={t('evaluations.goals.total', { total })}
        fraction={total / 100}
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
