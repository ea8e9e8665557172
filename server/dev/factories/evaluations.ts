import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/db/client.js';
import { getOnlyRow } from '../../src/db/queries.js';
import type { Criterion } from '../../src/modules/criteria/schemas.js';
import { criteriaVersions, type CriteriaVersion } from '../../src/modules/criteria/tables.js';
import { evaluations, type DraftContent } from '../../src/modules/evaluations/tables.js';
import type { Company } from '../../src/modules/organization/tables.js';
import { periods } from '../../src/modules/periods/tables.js';
import { FACTORY_INSTANT, generateName } from './organization.js';

type NewCriteriaVersion = typeof criteriaVersions.$inferInsert;
type NewEvaluation = typeof evaluations.$inferInsert;

export function buildCriteria(weights: number[]): Criterion[] {
  return weights.map((weight, index) => ({
    id: randomUUID(),
    title: `Criterion ${index + 1}`,
    description: '',
    weight,
    levelDescriptions: ['', '', '', '', ''],
  }));
}

export function buildDraftContent(values: Partial<DraftContent> = {}): DraftContent {
  return {
    goals: [],
    scores: {},
    notes: {},
    comment: '',
    finalRating: null,
    ratingNote: '',
    ...values,
  };
}

export async function insertCriteriaVersion(
  db: Database,
  company: Company,
  values: Pick<NewCriteriaVersion, 'gradeId' | 'courseId' | 'authorId'> &
    Partial<NewCriteriaVersion>,
) {
  const defaults = {
    companyId: company.id,
    version: 1,
    criteria: buildCriteria([60, 40]),
    createdAt: FACTORY_INSTANT,
  };
  return getOnlyRow(
    await db
      .insert(criteriaVersions)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export async function insertPeriod(
  db: Database,
  company: Company,
  values: Partial<typeof periods.$inferInsert> = {},
) {
  const defaults = {
    companyId: company.id,
    name: generateName('Period'),
    start: '2026-10-01',
    end: '2027-03-31',
    goalDeadline: '2026-10-15',
    selfDeadline: '2027-03-19',
    firstDeadline: '2027-03-26',
    createdAt: FACTORY_INSTANT,
  };
  return getOnlyRow(
    await db
      .insert(periods)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export async function insertEvaluation(
  db: Database,
  criteriaVersion: CriteriaVersion,
  values: Pick<NewEvaluation, 'periodId' | 'userId' | 'evaluatorId'> & Partial<NewEvaluation>,
) {
  const defaults = {
    companyId: criteriaVersion.companyId,
    gradeId: criteriaVersion.gradeId,
    courseId: criteriaVersion.courseId,
    gradeName: 'Staff',
    courseName: 'Kitchen',
    criteriaVersionId: criteriaVersion.id,
    createdAt: FACTORY_INSTANT,
    updatedAt: FACTORY_INSTANT,
  };
  return getOnlyRow(
    await db
      .insert(evaluations)
      .values({ ...defaults, ...values })
      .returning(),
  );
}
