import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_GOAL_COUNT } from '@/forms/evaluationForms';
import { useGoalList } from '@/hooks/evaluations/useGoalList';
import { useStepForm } from '@/hooks/evaluations/useStepForm';
import type { StepContent } from '@/utils/evaluationSteps';
import type { EvaluationViewProps } from '../frame/EvaluationFrame';
import { ReadersHint } from '../frame/ReadersHint';
import { StepFrame } from '../frame/StepFrame';
import { HistorySection } from '../HistorySection';
import { StepSummary } from '../StepSummary';
import { GoalCard } from './GoalCard';
import { GoalIdeasSheet } from './GoalIdeasSheet';
import { GoalTotal } from './GoalTotal';

export function GoalsStep(props: EvaluationViewProps) {
  const { evaluation, transitions } = props;
  const { t } = useTranslation();
  const stepForm = useStepForm(evaluation, 'goals');
  const { form } = stepForm;
  const { submitCount } = useFormState({ control: form.control });
  const goalList = useGoalList(form);
  const { goals } = stepForm.content;
  const [showsIdeas, setShowsIdeas] = useState(false);
  const [reviewedContent, setReviewedContent] = useState<StepContent>();
  const canAddGoal = goals.length < MAX_GOAL_COUNT;

  async function submitGoals(content: StepContent) {
    await transitions.submit('goals', content);
    setReviewedContent(undefined);
  }

  return (
    <StepFrame
      {...props}
      stepForm={stepForm}
      summary={<GoalTotal goals={goals} showsError={submitCount > 0} />}
      primaryAction={{ label: t('common.submit'), onPress: form.handleSubmit(setReviewedContent) }}
    >
      <Banner
        icon="target"
        title={t('evaluations.goals.introTitle')}
        message={t('evaluations.goals.intro')}
      />
      {goalList.fields.map(({ id }, index) => (
        <GoalCard
          key={id}
          form={form}
          index={index}
          onRemove={goals.length > 1 ? () => goalList.removeGoal(index) : undefined}
        />
      ))}
      <Row wrap>
        {canAddGoal && (
          <Button
            label={t('evaluations.goals.add')}
            icon="plus"
            variant="tinted"
            isCompact
            onPress={() => goalList.addGoal('')}
          />
        )}
        {(canAddGoal || goals.some(({ text }) => text.trim() === '')) && (
          <Button
            label={t('evaluations.goals.ideas')}
            icon="zap"
            variant="secondary"
            isCompact
            onPress={() => setShowsIdeas(true)}
          />
        )}
        {!goalList.isEven && (
          <Button
            label={t('evaluations.goals.splitEvenly')}
            variant="secondary"
            isCompact
            onPress={goalList.splitEvenly}
          />
        )}
      </Row>
      <Hint icon="lock" message={t('evaluations.draft.private')} />
      <Section title={t('evaluations.goals.criteriaTitle')}>
        <ListGroup>
          {evaluation.criteria.map(({ id, title, description, weight }) => (
            <ListRow
              key={id}
              title={title}
              description={description}
              trailing={<Badge label={t('evaluations.percent', { weight })} />}
            />
          ))}
        </ListGroup>
        <Hint message={t('evaluations.goals.criteriaHint')} />
      </Section>
      <HistorySection events={evaluation.events} />

      {showsIdeas && (
        <GoalIdeasSheet
          previousGoals={evaluation.context.previousGoals}
          onPick={goalList.applyIdea}
          onClose={() => setShowsIdeas(false)}
        />
      )}
      {reviewedContent && (
        <Sheet
          title={t('evaluations.review.title')}
          onClose={() => setReviewedContent(undefined)}
          footer={
            <Button
              label={t('evaluations.review.confirm')}
              fill
              isLoading={transitions.isSending}
              onPress={() => submitGoals(reviewedContent)}
            />
          }
        >
          <StepSummary evaluation={evaluation} step="goals" content={reviewedContent} />
          <ReadersHint evaluation={evaluation} step="goals" />
        </Sheet>
      )}
    </StepFrame>
  );
}
