import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WeightStepper } from '@/components/evaluations/WeightStepper';
import { Hint } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { maxTextLengths } from '@/forms/criterionForm';
import type { Criterion } from '@/utils/criteria';
import { getScoreDescription, getScoreName, SCORE_VALUES } from '@/utils/scores';
import { TOTAL_WEIGHT } from '@/utils/weights';

interface CriterionFieldsProps {
  control: Control<Criterion>;
  /** The weight of the whole set, this criterion included. */
  totalWeight: number;
}

export function CriterionFields({ control, totalWeight }: CriterionFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('criteria.criterion.title')}
        placeholder={t('criteria.criterion.titlePlaceholder')}
        maxLength={maxTextLengths.title}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('common.optionalLabel', { label: t('criteria.criterion.description') })}
        placeholder={t('criteria.criterion.descriptionPlaceholder')}
        maxLength={maxTextLengths.description}
        multiline
        minHeight={68}
      />
      <Controller
        control={control}
        name="weight"
        render={({ field, fieldState }) => (
          <Card>
            <Row>
              <Column gap={0} fill>
                <Text variant="label">{t('criteria.criterion.weight')}</Text>
                <Text
                  variant="caption"
                  color={totalWeight === TOTAL_WEIGHT ? 'secondary' : 'warning'}
                >
                  {t('criteria.criterion.setTotal', { total: totalWeight })}
                </Text>
              </Column>
              <WeightStepper
                label={t('criteria.criterion.weight')}
                value={field.value}
                onChange={field.onChange}
              />
            </Row>
            <FieldError message={fieldState.error?.message} />
          </Card>
        )}
      />
      <Section title={t('criteria.criterion.scores')}>
        <Hint message={t('criteria.criterion.scoresHint')} />
        {SCORE_VALUES.map((score, index) => (
          <FormTextField
            key={score}
            control={control}
            name={`levelDescriptions.${index}`}
            label={t('criteria.scoreName', {
              score,
              name: getScoreName(score),
            })}
            placeholder={getScoreDescription(score)}
            maxLength={maxTextLengths.levelDescription}
            multiline
            minHeight={68}
          />
        ))}
      </Section>
    </>
  );
}
