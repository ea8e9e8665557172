import { describe, expect, it } from 'vitest';
import { insertPeriod } from '../../dev/factories/evaluations.js';
import { addEvaluation } from '../evaluations/evaluation-fixture.js';
import { buildFileForm } from '../support/api-client.js';
import type { TestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import {
  buildPublishBody,
  createCompanyWithoutSet,
  createCompanyWithSet,
  getSetPath,
} from './support.js';

const server = await startTestServer();

async function republish(testCompany: TestCompany, edit: (criteria: any[]) => any[]) {
  const { api } = testCompany.admin;
  const path = getSetPath(testCompany);
  const { version, criteria } = (await api.get(path)).body;
  return api.put(path, { expectedVersion: version, criteria: edit(criteria) });
}

const changes = {
  'editing a criterion': (testCompany: TestCompany) =>
    republish(testCompany, (criteria) =>
      criteria.map((criterion) => ({ ...criterion, title: `New ${criterion.title}`, weight: 50 })),
    ),
  'removing a criterion': (testCompany: TestCompany) =>
    republish(testCompany, ([first]) => [{ ...first, weight: 100 }]),
  'importing the set': ({ admin, grade, course }: TestCompany) =>
    admin.api.post(
      '/criteria/import',
      buildFileForm(
        `Grade,Course,Title,Weight\n${grade.name},${course.name},Speed,100`,
        'criteria.csv',
      ),
    ),
  'renaming the grade': ({ admin, grade }: TestCompany) =>
    admin.api.patch(`/grades/${grade.id}`, { name: 'Crew' }),
  'renaming the course': ({ admin, course }: TestCompany) =>
    admin.api.patch(`/courses/${course.id}`, { name: 'Bar' }),
};

describe.each(['first', 'done'] as const)('an evaluation at %s', (stage) => {
  it.each(Object.entries(changes))('is unchanged by %s', async (_, applyChange) => {
    const testCompany = await createCompanyWithoutSet(server);
    const { path } = await addEvaluation(testCompany, { stage });
    const before = await testCompany.admin.api.get(path);

    const response = await applyChange(testCompany);

    expect(response.status).toBe(200);
    expect((await testCompany.admin.api.get(path)).body).toEqual(before.body);
  });
});

it('gives an evaluation that is created during a publish exactly one version', async () => {
  const { admin, staff, db, company, path, published } = await createCompanyWithSet(server);
  let previousCriteria = published.criteria;

  for (let version = 1; version <= 10; version += 1) {
    const period = await insertPeriod(db, company);
    const [publishResponse] = await Promise.all([
      admin.api.put(path, buildPublishBody(version, [version, 50, 50 - version])),
      admin.api.post(`/periods/${period.id}/evaluations`, {}),
    ]);

    const { items } = (await admin.api.get(`/evaluations?periodId=${period.id}&userId=${staff.id}`))
      .body;
    const { criteria } = (await admin.api.get(`/evaluations/${items[0].id}`)).body;
    expect([previousCriteria, publishResponse.body.criteria]).toContainEqual(criteria);
    previousCriteria = publishResponse.body.criteria;
  }
});
