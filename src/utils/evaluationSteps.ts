import type { Schemas } from '@/services/api/types';
import { computeRunningScore } from './scores';
import type { VersionVector } from './versionVectors';
import { TOTAL_WEIGHT } from './weights';

export type Evaluation = Schemas['Evaluation'];
export type EvaluationSummary = Schemas['EvaluationSummary'];
export type StepContent = Schemas['EvaluationDraftContent'];

/** The stages that someone fills in, in order. */
export const STEPS = ['goals', 'self', 'first', 'final'] as const;
export type Step = (typeof STEPS)[number];

/** A step's input in the draft store. */
export interface LocalDraft {
  content: StepContent;
  /** New for each stored draft, so that a removed draft's edit counts are never reused. */
  writerId: string;
  versionVector: VersionVector;
}

export function getRecordKey(evaluationId: string): string {
  return `evaluation:${evaluationId}`;
}

export function getDraftKey(evaluationId: string, name: Step | 'send-back' | 'page'): string {
  return `${getRecordKey(evaluationId)}:${name}`;
}

export function listFinishedSteps(stage: Schemas['Stage']): Step[] {
  return STEPS.slice(0, stage === 'done' ? STEPS.length : STEPS.indexOf(stage));
}

/** The step that leads to `stage`, and that a send-back from it reopens. */
export function getPreviousStep(stage: Schemas['Stage']): Step {
  return listFinishedSteps(stage).at(-1) ?? 'goals';
}

/** The step that the reader may submit now, if there is one. */
export function getEditableStep({ stage, allowedActions }: EvaluationSummary): Step | undefined {
  return stage !== 'done' && allowedActions.includes('submit') ? stage : undefined;
}

export function isInProgress({ stage, isCancelled, periodStatus }: EvaluationSummary): boolean {
  return stage !== 'done' && !isCancelled && periodStatus === 'open';
}

export function findServerDraft(evaluation: Evaluation, step: Step) {
  return evaluation.drafts.find(({ stage }) => stage === step);
}

const emptyContent: StepContent = {
  goals: [],
  scores: {},
  notes: {},
  comment: '',
  finalRating: null,
  ratingNote: '',
};

/** What was last submitted for `step`, or undefined if nothing was or the reader may not see it. */
export function getSubmittedContent(evaluation: Evaluation, step: Step): StepContent | undefined {
  const { goals, selfScores, firstScores, finalScores, finalRating, defaultRating } = evaluation;
  const content = { ...emptyContent, comment: evaluation.comments[step] ?? '' };
  switch (step) {
    case 'goals':
      return goals.length > 0 ? { ...content, goals } : undefined;
    case 'self':
      return selfScores
        ? { ...content, scores: selfScores, notes: evaluation.selfNotes }
        : undefined;
    case 'first':
      return firstScores ? { ...content, scores: firstScores } : undefined;
    case 'final':
      if (!finalScores) return undefined;
      return {
        ...content,
        scores: finalScores,
        finalRating: finalRating === defaultRating ? null : finalRating,
        ratingNote: evaluation.ratingNote ?? '',
      };
  }
}

/** What a step's form starts from when there is no draft. */
export function getInitialContent(evaluation: Evaluation, step: Step): StepContent {
  return (
    getSubmittedContent(evaluation, step) ?? {
      ...emptyContent,
      goals: step === 'goals' ? [{ text: '', weight: TOTAL_WEIGHT }] : [],
      scores: step === 'final' ? (evaluation.firstScores ?? {}) : {},
    }
  );
}

export function buildSubmitFields(step: Step, content: StepContent) {
  const { goals, scores, notes, comment, finalRating, ratingNote } = content;
  switch (step) {
    case 'goals':
      return { goals };
    case 'self':
      return { scores, notes, comment };
    case 'first':
      return { scores, comment };
    case 'final':
      return { scores, comment, ratingNote, finalRating: finalRating ?? undefined };
  }
}

/** The score of `content` so far, the rating that it gives, and the rating that a submit would store. */
export function summarizeRating({ criteria, ratingScale }: Evaluation, content: StepContent) {
  const score = computeRunningScore(criteria, content.scores);
  const defaultRating = ratingScale.find(
    ({ minScore }) => score !== null && score >= minScore,
  )?.rating;
  const rating = content.finalRating ?? defaultRating;
  return { score, defaultRating, rating, isOverridden: rating !== defaultRating };
}

/** Everything that the author typed, as plain text for the clipboard. */
export function formatTypedText({ criteria }: Evaluation, content: StepContent): string {
  return [
    ...content.goals.map(({ text }) => text),
    ...criteria.map(({ id, title }) => content.notes[id] && `${title}: ${content.notes[id]}`),
    content.comment,
    content.ratingNote,
  ]
    .filter(Boolean)
    .join('\n\n');
}
