import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useEvaluation } from '@/hooks/evaluations/useEvaluations';
import { useTransitions } from '@/hooks/evaluations/useTransitions';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { DetailProps } from '@/navigation/ListDetail';
import { getEditableStep } from '@/utils/evaluationSteps';
import type { EvaluationViewProps } from './frame/EvaluationFrame';
import { GoalsStep } from './goals/GoalsStep';
import { ResultView } from './result/ResultView';
import { ScoringStep } from './scoring/ScoringStep';
import { SelfStep } from './self/SelfStep';
import { StatusView } from './StatusView';

/** From this width, the stepper fits in the header and the footer has a single row. */
const WIDE_PANE_MIN_WIDTH = 640;

function CurrentView(props: Omit<EvaluationViewProps, 'transitions'>) {
  const { evaluation } = props;
  const transitions = useTransitions(evaluation);
  const viewProps = { ...props, transitions };
  const step = getEditableStep(evaluation);

  if (transitions.pendingWrite || transitions.hasReceipt) return <StatusView {...viewProps} />;
  if (evaluation.stage === 'done') return <ResultView {...viewProps} />;
  if (step === undefined) return <StatusView {...viewProps} />;
  // A new version can return to the same step with other initial values, so it gets a new form.
  if (step === 'goals') return <GoalsStep key={evaluation.version} {...viewProps} />;
  if (step === 'self') return <SelfStep key={evaluation.version} {...viewProps} />;
  return <ScoringStep key={evaluation.version} step={step} {...viewProps} />;
}

export function EvaluationDetail({ id, onSelect, onClose }: DetailProps) {
  const { t } = useTranslation();
  const query = useEvaluation(id);
  const { width, onLayout } = useMeasuredWidth();
  return (
    <Column fill onLayout={onLayout}>
      <QueryScreen title={t('evaluations.evaluation')} query={query}>
        {(evaluation) => (
          <CurrentView
            evaluation={evaluation}
            isWidePane={width >= WIDE_PANE_MIN_WIDTH}
            onRefresh={query.refetch}
            onSelect={onSelect}
            onClose={onClose}
          />
        )}
      </QueryScreen>
    </Column>
  );
}
