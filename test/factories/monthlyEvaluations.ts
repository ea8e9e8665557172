import type { Schemas } from '@/services/api/types';

const criteria = [
  { id: 'speed', title: 'Speed', weight: 60 },
  { id: 'teamwork', title: 'Teamwork', weight: 40 },
];

export function buildMonthlyEvaluation(
  overrides: Partial<Schemas['MonthlyEvaluation']> = {},
): Schemas['MonthlyEvaluation'] {
  return {
    id: 'monthly-1',
    userId: 'kei',
    userName: 'Kei Tanaka',
    evaluatorId: 'manager-1',
    evaluatorName: 'Sam Okafor',
    month: '2026-03',
    gradeName: 'Staff',
    courseName: 'Kitchen',
    criteriaVersionId: 'set-1',
    criteria,
    scores: { speed: 5, teamwork: 3 },
    weightedScore: 4.2,
    note: 'Calm at peak.',
    createdAt: '2026-03-25T12:00:00.000Z',
    locksAt: '2026-03-26T12:00:00.000Z',
    locked: true,
    allowedActions: [],
    ...overrides,
  };
}

export function buildRosterEntry(
  overrides: Partial<Schemas['MonthlyRosterEntry']> = {},
): Schemas['MonthlyRosterEntry'] {
  return {
    userId: 'kei',
    userName: 'Kei Tanaka',
    storeName: 'Riverside',
    gradeName: 'Staff',
    courseName: 'Kitchen',
    criteriaVersionId: 'set-1',
    evaluation: null,
    previous: null,
    allowedActions: overrides.evaluation ? [] : ['create'],
    ...overrides,
  };
}

export function buildRoster(items: Schemas['MonthlyRosterEntry'][]): Schemas['MonthlyRoster'] {
  const doneCount = items.filter(({ evaluation }) => evaluation).length;
  const details = { description: '', levelDescriptions: ['', '', '', '', ''] };
  return {
    items,
    nextCursor: null,
    doneCount,
    toDoCount: items.length - doneCount,
    criteriaSets: [
      { id: 'set-1', version: 2, criteria: criteria.map((item) => ({ ...item, ...details })) },
    ],
  };
}
