import type { Context } from '../../src/context.js';
import { DAY_MS } from '../../src/dates.js';
import { criteriaVersions } from '../../src/modules/criteria/tables.js';
import { buildTemplateSets } from '../../src/modules/criteria/template/default-template.js';
import type { DemoCompany } from './organization.js';

function getUnitId(units: { id: string; name: string }[], name: string): string {
  const unit = units.find((candidate) => candidate.name === name);
  if (!unit) throw new Error(`Unknown demo grade or course, received name=${name}`);
  return unit.id;
}

export async function seedCriteria({ db, now }: Context, demo: DemoCompany): Promise<void> {
  await db.insert(criteriaVersions).values(
    buildTemplateSets().map(({ gradeName, courseName, criteria }) => ({
      companyId: demo.company.id,
      gradeId: getUnitId(demo.grades, gradeName),
      courseId: getUnitId(demo.courses, courseName),
      version: 1,
      criteria,
      authorId: demo.getUser('alex').id,
      createdAt: new Date(now.getTime() - 420 * DAY_MS),
    })),
  );
}
