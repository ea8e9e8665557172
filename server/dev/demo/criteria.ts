import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { DAY_MS } from '../../src/dates.js';
import type { Criterion } from '../../src/modules/criteria/schemas.js';
import { criteriaDrafts, criteriaVersions } from '../../src/modules/criteria/tables.js';
import { buildTemplateSets } from '../../src/modules/criteria/template/default-template.js';
import type { DemoCompany } from './organization.js';

function getUnitId(units: { id: string; name: string }[], name: string): string {
  const unit = units.find((candidate) => candidate.name === name);
  if (!unit) throw new Error(`Unknown demo grade or course, received name=${name}`);
  return unit.id;
}

/** Keeps the first `weights.length` criteria. */
function applyWeights(criteria: Criterion[], weights: number[]): Criterion[] {
  return criteria.flatMap((criterion, index) => {
    const weight = weights[index];
    return weight === undefined ? [] : { ...criterion, weight };
  });
}

/** Oldest first. The last version of each set is the template's. */
function buildVersions(gradeName: string, criteria: Criterion[]) {
  const current = { criteria, author: 'alex', ageInDays: 420 };
  if (gradeName !== 'Staff') return [current];
  const undescribedCriteria = criteria.map((criterion, index) =>
    index === 3 ? { ...criterion, levelDescriptions: ['', '', '', '', ''] } : criterion,
  );
  return [
    {
      criteria: applyWeights(undescribedCriteria, [30, 25, 20, 15, 10]),
      author: 'alex',
      ageInDays: 790,
    },
    { criteria: applyWeights(criteria, [30, 20, 20, 20, 10]), author: 'priya', ageInDays: 605 },
    current,
  ];
}

export async function seedCriteria({ db, now }: Context, demo: DemoCompany): Promise<void> {
  const sets = buildTemplateSets().map((set) => ({
    ...set,
    versions: buildVersions(set.gradeName, set.criteria),
    key: {
      companyId: demo.company.id,
      gradeId: getUnitId(demo.grades, set.gradeName),
      courseId: getUnitId(demo.courses, set.courseName),
    },
  }));

  await db.insert(criteriaVersions).values(
    sets.flatMap(({ key, versions }) =>
      versions.map(({ criteria, author, ageInDays }, index) => ({
        ...key,
        version: index + 1,
        criteria,
        authorId: demo.getUser(author).id,
        createdAt: new Date(now.getTime() - ageInDays * DAY_MS),
      })),
    ),
  );

  const newCriterion = {
    id: randomUUID(),
    title: 'Opening and closing',
    description: 'Sets the kitchen up and shuts it down without a second check.',
    weight: 5,
    levelDescriptions: ['', '', '', '', ''],
  };
  await db.insert(criteriaDrafts).values(
    sets
      .filter(({ gradeName, courseName }) => gradeName === 'Staff' && courseName === 'Kitchen')
      .map(({ key, criteria, versions }) => ({
        ...key,
        authorId: demo.getUser('alex').id,
        baseVersion: versions.length,
        criteria: [...applyWeights(criteria, [25, 20, 20, 10, 10, 5]), newCriterion],
        revision: randomUUID(),
        sessionId: randomUUID(),
      })),
  );
}
