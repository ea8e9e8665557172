import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '@/forms/evaluationForms';
import type { SelfPage } from '@/hooks/evaluations/useSelfPage';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import type { Evaluation } from '@/utils/evaluationSteps';
import { CriterionScoreCard } from '../CriterionScoreCard';

export interface SelfPageProps {
  evaluation: Evaluation;
  stepForm: StepForm;
  onOpenPage(page: SelfPage): void;
}

export function SelfCriterionPage(props: SelfPageProps & { index: number }) {
  const { evaluation, stepForm, index, onOpenPage } = props;
  const { t } = useTranslation();
  const { control } = stepForm.form;
  const { submitCount } = useFormState({ control });
  const { field: notes } = useController({ control, name: 'notes' });
  const [isAddingNote, setIsAddingNote] = useState(false);
  const criterion = evaluation.criteria[index];
  if (!criterion) return null;

  const total = evaluation.criteria.length;
  const score = stepForm.content.scores[criterion.id];
  const note = notes.value[criterion.id];
  const hasNoteField = isAddingNote || note !== undefined;
  return (
    <Column>
      <ProgressBar
        label={t('evaluations.self.position', { number: index + 1, total })}
        fraction={(index + 1) / total}
        showsLabel
      />
      {submitCount > 0 && score === undefined && (
        <FieldError message={t('evaluations.self.scoreRequired')} />
      )}
      <CriterionScoreCard
        criterion={criterion}
        value={score}
        onChange={(value) => stepForm.setScore(criterion.id, value)}
      >
        {hasNoteField && (
          <TextField
            label={t('evaluations.self.note')}
            placeholder={t('evaluations.self.notePlaceholder')}
            value={note ?? ''}
            onChangeText={(text) => notes.onChange({ ...notes.value, [criterion.id]: text })}
            autoFocus={isAddingNote}
            maxLength={MAX_NOTE_LENGTH}
            minHeight={72}
            multiline
          />
        )}
        <Row justify="space-between" wrap style={styles.links}>
          <Button
            label={t('evaluations.self.previous')}
            icon="arrow-left"
            variant="link"
            onPress={() => onOpenPage(index === 0 ? 'intro' : index - 1)}
          />
          {!hasNoteField && (
            <Button
              label={t('evaluations.self.addNote')}
              icon="plus"
              variant="link"
              onPress={() => setIsAddingNote(true)}
            />
          )}
        </Row>
      </CriterionScoreCard>
      <Hint icon="lock" message={t('evaluations.draft.private')} />
    </Column>
  );
}

// The links' 44 pt targets already provide the spacing.
const styles = StyleSheet.create({ links: { marginVertical: -8 } });
