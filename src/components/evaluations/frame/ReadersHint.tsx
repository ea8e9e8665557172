import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import type { Evaluation, Step } from '@/utils/evaluationSteps';

/** Says who can read a step once it is submitted. */
export function ReadersHint({ evaluation, step }: { evaluation: Evaluation; step: Step }) {
  const { t } = useTranslation();
  const names = { name: evaluation.userName, evaluator: evaluation.evaluatorName };
  return <Hint icon="eye" message={t(`evaluations.review.readers.${step}`, names)} />;
}
