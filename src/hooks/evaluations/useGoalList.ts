import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import type { StepContent } from '@/utils/evaluationSteps';
import { applyEvenWeights, sumWeights, TOTAL_WEIGHT } from '@/utils/weights';

type Goals = StepContent['goals'];

/** Adds and removes goals. Weights stay even until the user has changed one, and a sole goal gets the whole weight. */
export function useGoalList(form: UseFormReturn<StepContent, unknown, StepContent>) {
  const { fields, replace } = useFieldArray({ control: form.control, name: 'goals' });
  const goals = useWatch({ control: form.control, name: 'goals' });
  const isEven = applyEvenWeights(goals).every(
    ({ weight }, index) => weight === goals[index]?.weight,
  );
  const replaceGoals = (nextGoals: Goals) =>
    replace(isEven || nextGoals.length === 1 ? applyEvenWeights(nextGoals) : nextGoals);

  function addGoal(text: string) {
    replaceGoals([...goals, { text, weight: Math.max(0, TOTAL_WEIGHT - sumWeights(goals)) }]);
  }

  /** Fills the first blank goal, or adds one. */
  function applyIdea(text: string) {
    const blankIndex = goals.findIndex((goal) => goal.text.trim() === '');
    if (blankIndex === -1) addGoal(text);
    else form.setValue(`goals.${blankIndex}.text`, text, { shouldValidate: true });
  }

  return {
    fields,
    isEven,
    addGoal,
    applyIdea,
    removeGoal: (removedIndex: number) =>
      replaceGoals(goals.filter((_, index) => index !== removedIndex)),
    splitEvenly: () => replace(applyEvenWeights(goals)),
  };
}
