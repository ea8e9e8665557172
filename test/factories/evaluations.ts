import type { ResponseBody, Schemas } from '@/services/api/types';
import { buildCriterion } from './criteria';

type Evaluation = Schemas['Evaluation'];

/** The signed-in staff member's evaluation at `self`, on Quality (60) and Speed (40). */
export function buildEvaluation(overrides: Partial<Evaluation> = {}): Evaluation {
  return {
    id: 'evaluation-1',
    periodId: 'period-1',
    periodName: 'Oct – Mar',
    periodEnd: '2027-03-31',
    periodStatus: 'open',
    userId: 'user-1',
    userName: 'Mina Sato',
    storeId: 'store-1',
    storeName: 'Riverside',
    evaluatorId: 'manager-1',
    evaluatorName: 'Sam Okafor',
    gradeId: 'grade-1',
    gradeName: 'Staff',
    courseId: 'course-1',
    courseName: 'Kitchen',
    criteria: [
      buildCriterion('Quality', 60, { id: 'quality' }),
      buildCriterion('Speed', 40, { id: 'speed' }),
    ],
    stage: 'self',
    version: 2,
    dueDate: '2027-03-19',
    isOverdue: false,
    isCancelled: false,
    allowedActions: ['submit'],
    goals: [{ text: 'Run the grill alone', weight: 100 }],
    selfScores: null,
    selfWeightedScore: null,
    selfNotes: {},
    firstScores: null,
    firstWeightedScore: null,
    finalScores: null,
    weightedScore: null,
    defaultRating: null,
    finalRating: null,
    ratingNote: null,
    returnReason: null,
    comments: {},
    updatedAt: '2027-03-01T15:00:00.000Z',
    ratingScale: [
      { rating: 'S', minScore: 4.5 },
      { rating: 'A', minScore: 3.5 },
      { rating: 'B', minScore: 2.5 },
      { rating: 'C', minScore: 1.5 },
      { rating: 'D', minScore: 0 },
    ],
    events: [],
    drafts: [],
    context: {
      previousResults: [],
      previousGoals: [],
      monthlyScores: [],
      monthlyAverage: null,
      interviews: [],
      nextGradeName: null,
    },
    nextEvaluationIds: [],
    ...overrides,
  };
}

/** At `first`, as its evaluator reads it. The self scores are 5 and 3. */
export function buildFirstLevelEvaluation(overrides: Partial<Evaluation> = {}): Evaluation {
  return buildEvaluation({
    stage: 'first',
    version: 3,
    allowedActions: ['submit', 'sendBack'],
    selfScores: { quality: 5, speed: 3 },
    selfWeightedScore: 4.2,
    ...overrides,
  });
}

/** At `final`, as an admin reads it. The first-level scores are 4 and 2. */
export function buildFinalEvaluation(overrides: Partial<Evaluation> = {}): Evaluation {
  return buildFirstLevelEvaluation({
    stage: 'final',
    version: 4,
    dueDate: null,
    firstScores: { quality: 4, speed: 2 },
    firstWeightedScore: 3.2,
    ...overrides,
  });
}

export function buildEvaluationEvent(
  overrides: Partial<Schemas['EvaluationEvent']> = {},
): Schemas['EvaluationEvent'] {
  return {
    id: 1,
    action: 'submitted',
    fromStage: 'self',
    toStage: 'first',
    actorName: 'Mina Sato',
    reason: null,
    createdAt: '2027-03-01T15:00:00.000Z',
    ...overrides,
  };
}

export function buildSelfDraft(
  content: Partial<Schemas['EvaluationDraftContent']>,
  versionVector: Record<string, number> = { tablet: 1 },
): Schemas['EvaluationDraft'] {
  return {
    stage: 'self',
    content: {
      goals: [],
      scores: {},
      notes: {},
      comment: '',
      finalRating: null,
      ratingNote: '',
      ...content,
    },
    versionVector,
    updatedAt: '2027-03-01T15:00:00.000Z',
  };
}

export function buildEvaluationPage(
  items: Schemas['EvaluationSummary'][],
  overrides: Partial<ResponseBody<'GET /evaluations'>> = {},
): ResponseBody<'GET /evaluations'> {
  return {
    items,
    nextCursor: null,
    counts: { total: items.length, done: 0, actorTurn: 1, overdue: 0 },
    periods: [{ id: 'period-1', name: 'Oct – Mar', status: 'open' }],
    ...overrides,
  };
}
