/** Builds one demo evaluation with the input and history of every stage before its current one. */
import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/dates.js';
import type { CriteriaVersion } from '../../src/modules/criteria/tables.js';
import { computeWeightedScore, getDefaultRating } from '../../src/modules/evaluations/scoring.js';
import { getAdjacentStage } from '../../src/modules/evaluations/stages.js';
import {
  stageEnum,
  type evaluationEvents,
  type evaluations,
  type Scores,
  type Stage,
} from '../../src/modules/evaluations/tables.js';
import type { Period } from '../../src/modules/periods/tables.js';
import type { User } from '../../src/modules/users/tables.js';
import * as texts from './evaluation-texts.js';

export interface EvaluationPlan {
  period: Period;
  user: User;
  evaluator: User;
  finalizer: User;
  criteriaVersion: CriteriaVersion;
  gradeName: string;
  courseName: string;
  stage: Stage;
  /** Submits `stage` and then has the evaluator send it back. */
  isSentBack: boolean;
  /** The score around which this person's scores vary. */
  meanScore: number;
  /** Added to the first-level and final scores. */
  evaluatorBias: number;
  /** Varies the texts and scores between evaluations. */
  seed: number;
  /** The self-evaluation is submitted on this date, and each later step a day after the last. */
  selfDate: string;
}

const SCORE_OFFSETS = [0.1, -0.5, 0.6, 0.2, -0.7, 0.4, -0.1];

export function pickItem<Item>(items: readonly Item[], seed: number): Item {
  return items[seed % items.length] as Item;
}

function buildScores({ criteriaVersion }: EvaluationPlan, meanScore: number, seed: number): Scores {
  return Object.fromEntries(
    criteriaVersion.criteria.map(({ id }, index) => {
      const score = Math.round(meanScore + pickItem(SCORE_OFFSETS, seed + index));
      return [id, Math.min(5, Math.max(1, score))];
    }),
  );
}

function buildStepValues(plan: EvaluationPlan, stage: Stage) {
  const { seed, meanScore, criteriaVersion } = plan;
  if (stage === 'goals') {
    const goalSets = plan.courseName === 'Kitchen' ? texts.kitchenGoalSets : texts.floorGoalSets;
    return { goals: pickItem(goalSets, seed) };
  }
  const { criteria } = criteriaVersion;
  if (stage === 'self') {
    const selfScores = buildScores(plan, meanScore + (plan.isSentBack ? -1 : 0.3), seed + 2);
    return {
      selfScores,
      selfWeightedScore: computeWeightedScore(criteria, selfScores),
      selfNotes: { [pickItem(criteria, seed).id]: pickItem(texts.selfNotes, seed) },
    };
  }
  const scores = buildScores(plan, meanScore + plan.evaluatorBias, seed);
  const weightedScore = computeWeightedScore(criteria, scores);
  if (stage === 'first') return { firstScores: scores, firstWeightedScore: weightedScore };
  const rating = getDefaultRating(weightedScore);
  return {
    finalScores: scores,
    finalWeightedScore: weightedScore,
    defaultRating: rating,
    finalRating: rating,
  };
}

export function buildEvaluationRecords(plan: EvaluationPlan) {
  const { period, user, evaluator, criteriaVersion, stage, seed } = plan;
  const stages = stageEnum.enumValues;
  const submittedStages = stages.slice(0, stages.indexOf(stage) + (plan.isSentBack ? 1 : 0));
  const keys = { companyId: user.companyId, evaluationId: randomUUID() };
  const goalsAt = new Date(
    Math.max(Date.parse(`${addDays(period.start, 8)}T19:00Z`), user.createdAt.getTime()),
  );
  const getEventInstant = (eventIndex: number) =>
    eventIndex === 0 ? goalsAt : new Date(`${addDays(plan.selfDate, eventIndex - 1)}T19:00Z`);

  const events: (typeof evaluationEvents.$inferInsert)[] = submittedStages.map(
    (fromStage, index) => ({
      ...keys,
      actorId: pickItem([user, user, evaluator, plan.finalizer], index).id,
      action: 'submitted',
      fromStage,
      toStage: getAdjacentStage(fromStage, 1),
      createdAt: getEventInstant(index),
    }),
  );
  if (plan.isSentBack) {
    events.push({
      ...keys,
      actorId: evaluator.id,
      action: 'sent_back',
      fromStage: getAdjacentStage(stage, 1),
      toStage: stage,
      reason: texts.sendBackReason,
      createdAt: getEventInstant(events.length),
    });
  }

  const commentsByStage: Partial<Record<Stage, string>> = {
    self: pickItem(texts.selfComments, seed),
    first: pickItem(texts.firstLevelComments, seed),
    final: pickItem(texts.finalComments, seed),
  };
  const evaluation: typeof evaluations.$inferInsert & { id: string } = {
    id: keys.evaluationId,
    companyId: user.companyId,
    periodId: period.id,
    userId: user.id,
    evaluatorId: evaluator.id,
    gradeId: criteriaVersion.gradeId,
    courseId: criteriaVersion.courseId,
    gradeName: plan.gradeName,
    courseName: plan.courseName,
    criteriaVersionId: criteriaVersion.id,
    stage,
    version: events.length + 1,
    comments: Object.fromEntries(submittedStages.map((step) => [step, commentsByStage[step]])),
    returnReason: plan.isSentBack ? texts.sendBackReason : null,
    createdAt: period.createdAt,
    updatedAt: events.at(-1)?.createdAt ?? period.createdAt,
  };
  for (const step of submittedStages) Object.assign(evaluation, buildStepValues(plan, step));
  return { evaluation, events };
}
