import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CriterionScoreCard } from '@/components/evaluations/CriterionScoreCard';
import { Button, IconButton } from '@/components/ui/Button';
import { COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/FeedbackContext';
import { createCriterionSchema } from '@/forms/criterionForm';
import { useCriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { Schemas } from '@/services/api/types';
import {
  countDescribedScores,
  getDisplayTitle,
  getSetName,
  MAX_CRITERION_COUNT,
  type Criterion,
} from '@/utils/criteria';
import { SCORE_VALUES } from '@/utils/scores';
import { sumWeights, TOTAL_WEIGHT } from '@/utils/weights';
import { CriterionFields } from './CriterionFields';
import { TemplateCriterionPicker } from './TemplateCriterionPicker';

const DEFAULT_WEIGHT = 20;
const PREVIEW_MIN_WIDTH = 760;

interface CriterionEditorProps {
  set: Schemas['CriteriaSet'];
  criterionId: string;
  onAddAnother(): void;
  onClose(): void;
}

/** Takes no more than the weight that the set has left, if it has any. */
function buildBlankCriterion(id: string, siblings: Criterion[]): Criterion {
  const remainingWeight = TOTAL_WEIGHT - sumWeights(siblings);
  const weight = remainingWeight > 0 ? Math.min(remainingWeight, DEFAULT_WEIGHT) : DEFAULT_WEIGHT;
  return { id, title: '', description: '', weight, levelDescriptions: SCORE_VALUES.map(() => '') };
}

function LivePreview({ criterion }: { criterion: Criterion }) {
  const { t } = useTranslation();
  const [score, setScore] = useState<number>();
  return (
    <Column gap={6} fill>
      <Text variant="label">{t('criteria.preview.title')}</Text>
      <CriterionScoreCard
        criterion={{ ...criterion, title: getDisplayTitle(criterion) }}
        value={score}
        onChange={setScore}
      />
    </Column>
  );
}

/** Writes each change to the set's draft, so leaving at any point loses nothing. */
export function CriterionEditor({ set, criterionId, onAddAnother, onClose }: CriterionEditorProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { criteria, setCriteria } = useCriteriaDraft(set);
  const { width, onLayout } = useMeasuredWidth();
  const stored = criteria.find(({ id }) => id === criterionId);
  const siblings = criteria.filter(({ id }) => id !== criterionId);
  const [isNew] = useState(stored === undefined);
  const form = useForm<Criterion>({
    resolver: zodResolver(createCriterionSchema(siblings)),
    defaultValues: stored ?? buildBlankCriterion(criterionId, siblings),
  });
  const criterion = useWatch({ control: form.control }) as Criterion;

  const saveCriterion = useEffectEvent((values: Criterion) =>
    setCriteria(
      stored ? criteria.map((other) => (other === stored ? values : other)) : [...criteria, values],
    ),
  );
  useEffect(() => {
    // Validation also notifies the subscription, but without a field name.
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && saveCriterion(values),
    });
  }, [form]);

  async function fillFromTemplate({ title, description, levelDescriptions }: Criterion) {
    const isBlank = !criterion.description && countDescribedScores(criterion) === 0;
    const isConfirmed =
      isBlank ||
      (await confirm({
        title: t('criteria.criterion.replaceTitle'),
        message: t('criteria.criterion.replaceMessage', { name: title }),
        confirmLabel: t('criteria.copy.replace'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    form.setValue('title', title, { shouldValidate: true });
    form.setValue('description', description);
    levelDescriptions.forEach((text, index) => form.setValue(`levelDescriptions.${index}`, text));
  }

  async function removeCriterion() {
    const isConfirmed = await confirm({
      title: t('criteria.criterion.removeTitle', {
        name: getDisplayTitle(criterion),
      }),
      message: t('criteria.criterion.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setCriteria(siblings);
    onClose();
  }

  const canAddAnother = isNew && siblings.length + 1 < MAX_CRITERION_COUNT;
  const showsPreview = width >= PREVIEW_MIN_WIDTH;
  return (
    <Screen
      title={t(isNew ? 'criteria.criterion.newTitle' : 'criteria.criterion.editTitle')}
      subtitle={getSetName(set)}
      maxWidth={COLUMNS_MAX_WIDTH}
      actions={
        stored && (
          <IconButton
            icon="trash-2"
            label={t('criteria.criterion.remove')}
            onPress={removeCriterion}
          />
        )
      }
      footer={
        <>
          {canAddAnother && (
            <Button
              variant="secondary"
              fill={!showsPreview}
              label={t('criteria.criterion.addAnother')}
              onPress={form.handleSubmit(onAddAnother)}
            />
          )}
          <Button
            fill={!showsPreview}
            label={t('common.done')}
            onPress={form.handleSubmit(onClose)}
          />
        </>
      }
    >
      <Row gap={32} align="flex-start" onLayout={onLayout}>
        <Column gap={16} fill>
          {isNew && <TemplateCriterionPicker usedCriteria={siblings} onPick={fillFromTemplate} />}
          <CriterionFields
            control={form.control}
            totalWeight={sumWeights([...siblings, criterion])}
          />
        </Column>
        {showsPreview && <LivePreview criterion={criterion} />}
      </Row>
    </Screen>
  );
}
