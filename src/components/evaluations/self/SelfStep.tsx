import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/Button';
import { useSelfPage } from '@/hooks/evaluations/useSelfPage';
import { useStepForm } from '@/hooks/evaluations/useStepForm';
import { countUnscored } from '@/utils/scores';
import type { EvaluationViewProps } from '../frame/EvaluationFrame';
import { StepFrame } from '../frame/StepFrame';
import { GoalsCard } from '../GoalsCard';
import { HistorySection } from '../HistorySection';
import { SelfCriterionPage } from './SelfCriterionPage';
import { SelfIntro } from './SelfIntro';
import { SelfReview } from './SelfReview';

export function SelfStep(props: EvaluationViewProps) {
  const { evaluation, transitions } = props;
  const { criteria } = evaluation;
  const { t } = useTranslation();
  const stepForm = useStepForm(evaluation, 'self');
  const { scores } = stepForm.content;
  const { page, openPage } = useSelfPage(evaluation, scores);

  const submit = stepForm.form.handleSubmit(
    (content) => transitions.submit('self', content),
    () => {
      const unscoredIndex = criteria.findIndex(({ id }) => scores[id] === undefined);
      if (unscoredIndex !== -1) openPage(unscoredIndex);
    },
  );

  function getPrimaryAction(): ButtonProps {
    if (page === 'review') {
      return { label: t('common.submit'), isLoading: transitions.isSending, onPress: submit };
    }
    const trailingIcon = 'arrow-right';
    if (page === 'intro') {
      return { label: t('evaluations.self.start'), trailingIcon, onPress: () => openPage(0) };
    }
    // With everything scored, the user came here from the review to change one answer.
    const isLast = page === criteria.length - 1 || countUnscored(criteria, scores) === 0;
    return isLast
      ? { label: t('evaluations.self.review'), trailingIcon, onPress: () => openPage('review') }
      : { label: t('common.next'), trailingIcon, onPress: () => openPage(page + 1) };
  }

  const pageProps = { evaluation, stepForm, onOpenPage: openPage };
  return (
    <StepFrame
      {...props}
      stepForm={stepForm}
      scrollKey={page}
      primaryAction={getPrimaryAction()}
      hidesSaveDraft={page === 'intro'}
    >
      {page === 'intro' && <SelfIntro evaluation={evaluation} />}
      {typeof page === 'number' && <SelfCriterionPage key={page} {...pageProps} index={page} />}
      {page === 'review' && <SelfReview {...pageProps} />}
      <GoalsCard goals={evaluation.goals} />
      {typeof page !== 'number' && <HistorySection events={evaluation.events} />}
    </StepFrame>
  );
}
