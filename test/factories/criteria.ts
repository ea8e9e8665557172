import type { Schemas } from '@/services/api/types';

export function buildCriterion(
  title: string,
  weight: number,
  overrides: Partial<Schemas['Criterion']> = {},
): Schemas['Criterion'] {
  return {
    id: `criterion-${title}`,
    title,
    description: '',
    weight,
    levelDescriptions: ['', '', '', '', ''],
    ...overrides,
  };
}

export function buildCriteriaSet(
  overrides: Partial<Schemas['CriteriaSet']> = {},
): Schemas['CriteriaSet'] {
  return {
    gradeId: 'grade-1',
    courseId: 'course-1',
    gradeName: 'Staff',
    courseName: 'Kitchen',
    version: 2,
    criteria: [buildCriterion('Speed', 60), buildCriterion('Care', 40)],
    authorName: 'Priya Raman',
    publishedAt: '2026-10-01T15:00:00.000Z',
    draft: null,
    inProgressEvaluationCount: 48,
    allowedActions: ['edit'],
    ...overrides,
  };
}

/** Staff · Kitchen is published, and Senior · Kitchen has four people and no criteria. */
export function buildCriteriaCoverage(): Schemas['CriteriaCoverage'] {
  const cell = { courseId: 'course-1', draft: null };
  return {
    grades: [
      { id: 'grade-1', name: 'Staff' },
      { id: 'grade-2', name: 'Senior' },
    ],
    courses: [{ id: 'course-1', name: 'Kitchen' }],
    cells: [
      { ...cell, gradeId: 'grade-1', version: 2, criterionCount: 2, userCount: 48 },
      { ...cell, gradeId: 'grade-2', version: 0, criterionCount: 0, userCount: 4 },
    ],
    uncoveredUserCount: 4,
    allowedActions: ['edit'],
  };
}

/** A draft of Speed and Care, in which Care weighs 30. */
export function buildCriteriaDraft({ speedWeight = 70, baseVersion = 2 } = {}) {
  return {
    baseVersion,
    revision: 'revision-1',
    criteria: [buildCriterion('Speed', speedWeight), buildCriterion('Care', 30)],
  };
}
