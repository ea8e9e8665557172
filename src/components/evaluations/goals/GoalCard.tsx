import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useConfirm } from '@/contexts/FeedbackContext';
import { MAX_GOAL_LENGTH } from '@/forms/evaluationForms';
import type { StepContent } from '@/utils/evaluationSteps';
import { WeightStepper } from '../WeightStepper';

interface GoalCardProps {
  form: UseFormReturn<StepContent, unknown, StepContent>;
  index: number;
  /** Absent for the only goal. */
  onRemove?(): void;
}

export function GoalCard({ form, index, onRemove }: GoalCardProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const number = index + 1;
  const weight = useController({ control: form.control, name: `goals.${index}.weight` });

  async function confirmRemoval() {
    const text = form.getValues(`goals.${index}.text`).trim();
    const isConfirmed =
      text === '' ||
      (await confirm({
        title: t('evaluations.goals.removeTitle'),
        message: text,
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove?.();
  }

  return (
    <Card>
      <FormTextField
        control={form.control}
        name={`goals.${index}.text`}
        label={t('evaluations.goals.goal', { number })}
        placeholder={t('evaluations.goals.placeholder')}
        maxLength={MAX_GOAL_LENGTH}
        minHeight={68}
        multiline
      />
      <Row justify="space-between" gap={0}>
        <Row gap={10}>
          <Text color="secondary">{t('evaluations.goals.weight')}</Text>
          <WeightStepper
            label={t('evaluations.goals.weightOf', { number })}
            value={weight.field.value}
            onChange={weight.field.onChange}
          />
        </Row>
        {onRemove && (
          <IconButton
            icon="trash-2"
            label={t('evaluations.goals.remove', { number })}
            onPress={confirmRemoval}
          />
        )}
      </Row>
      <FieldError message={weight.fieldState.error?.message} />
    </Card>
  );
}
