import type { Schemas } from '@/services/api/types';

function buildStages(): Schemas['StageCount'][] {
  return [
    { stage: 'goals', count: 2, overdueCount: 2 },
    { stage: 'self', count: 1, overdueCount: 0 },
    { stage: 'first', count: 0, overdueCount: 0 },
    { stage: 'final', count: 0, overdueCount: 0 },
    { stage: 'done', count: 1, overdueCount: 0 },
  ];
}

export function buildPeriod(
  overrides: Partial<Schemas['PeriodDetail']> = {},
): Schemas['PeriodDetail'] {
  return {
    id: 'period-1',
    name: 'Autumn',
    start: '2026-10-01',
    end: '2027-03-31',
    goalDeadline: '2026-10-15',
    selfDeadline: '2027-03-19',
    firstDeadline: '2027-03-26',
    status: 'open',
    evaluationCount: 4,
    doneCount: 1,
    overdueCount: 2,
    cancelledCount: 0,
    missingCount: 0,
    excludedCount: 0,
    stages: buildStages(),
    stores: [{ store: { id: 'store-1', name: 'Riverside' }, stages: buildStages() }],
    allowedActions: [
      'edit',
      'enroll',
      'remind',
      'reassign',
      'finalize',
      'close',
      'calibrate',
      'export',
    ],
    ...overrides,
  };
}

export function buildParticipant(
  overrides: Partial<Schemas['PeriodParticipant']> = {},
): Schemas['PeriodParticipant'] {
  return {
    id: 'evaluation-1',
    userId: 'user-2',
    userName: 'Kei Tanaka',
    storeId: 'store-1',
    storeName: 'Riverside',
    evaluatorId: 'manager-1',
    evaluatorName: 'Sam Okafor',
    stage: 'goals',
    dueDate: '2026-10-15',
    isOverdue: true,
    isCancelled: false,
    remindedAt: null,
    allowedActions: ['remind', 'reassign', 'cancel'],
    ...overrides,
  };
}

export function buildFinalizationCandidate(
  overrides: Partial<Schemas['FinalizationCandidate']> = {},
): Schemas['FinalizationCandidate'] {
  return {
    id: 'evaluation-1',
    version: 4,
    userName: 'Kei Tanaka',
    storeName: 'Riverside',
    evaluatorName: 'Sam Okafor',
    evaluatorTendency: 'typical',
    selfScore: 3.6,
    firstScore: 4.2,
    rating: 'A',
    ...overrides,
  };
}
