import { useTranslation } from 'react-i18next';
import { Banner, Hint } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_COMMENT_LENGTH } from '@/forms/evaluationForms';
import { countUnscored } from '@/utils/scores';
import { ReadersHint } from '../frame/ReadersHint';
import { StepSummary } from '../StepSummary';
import type { SelfPageProps } from './SelfCriterionPage';

export function SelfReview({ evaluation, stepForm, onOpenPage }: SelfPageProps) {
  const { t } = useTranslation();
  const { content, form } = stepForm;
  const unscoredCount = countUnscored(evaluation.criteria, content.scores);
  return (
    <Section title={t('evaluations.review.title')}>
      {unscoredCount > 0 ? (
        <Banner tone="danger" message={t('evaluations.review.missing', { count: unscoredCount })} />
      ) : (
        <Hint icon="edit-2" message={t('evaluations.self.changeHint')} />
      )}
      <StepSummary
        evaluation={evaluation}
        step="self"
        content={{ ...content, comment: '' }}
        onOpenCriterion={onOpenPage}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label={t('evaluations.self.comment')}
        placeholder={t('evaluations.self.commentPlaceholder')}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
      <ReadersHint evaluation={evaluation} step="self" />
    </Section>
  );
}
