import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '@/forms/evaluationForms';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import { summarizeRating, type Evaluation } from '@/utils/evaluationSteps';
import { formatScore } from '@/utils/format';

export function RatingCard({
  evaluation,
  stepForm,
}: {
  evaluation: Evaluation;
  stepForm: StepForm;
}) {
  const { t } = useTranslation();
  const { control, setValue } = stepForm.form;
  const {
    score: finalScore,
    defaultRating,
    rating,
    isOverridden,
  } = summarizeRating(evaluation, stepForm.content);
  const badgeKey = isOverridden ? 'overridden' : 'defaultRating';
  const figures = [
    { label: t('evaluations.stages.self'), score: evaluation.selfWeightedScore },
    { label: t('evaluations.stages.first'), score: evaluation.firstWeightedScore },
    { label: t('evaluations.result.final'), score: finalScore, isCurrent: true },
  ];

  return (
    <Card>
      <Row>
        {figures.map(({ label, score, isCurrent }) => (
          <Column key={label} accessible gap={0} align="center" fill>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="title" color={isCurrent ? 'accent' : 'primary'}>
              {score === null ? '–' : formatScore(score)}
            </Text>
          </Column>
        ))}
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="label">{t('evaluations.scoring.rating')}</Text>
        <Badge
          label={t(`evaluations.scoring.${badgeKey}`, { rating: defaultRating })}
          tone={isOverridden ? 'warning' : 'neutral'}
        />
      </Row>
      <SegmentedControl
        label={t('evaluations.scoring.rating')}
        options={evaluation.ratingScale.map((level) => ({
          value: level.rating,
          label: level.rating,
        }))}
        value={rating}
        onChange={(value) =>
          setValue('finalRating', value && value !== defaultRating ? value : null)
        }
      />
      {isOverridden && (
        <FormTextField
          control={control}
          name="ratingNote"
          label={t('evaluations.scoring.ratingNote')}
          maxLength={MAX_NOTE_LENGTH}
          minHeight={68}
          multiline
        />
      )}
    </Card>
  );
}
