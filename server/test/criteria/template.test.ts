import { describe, expect, it } from 'vitest';
import { insertCourse, insertGrade } from '../../dev/factories/organization.js';
import { requirePublishable } from '../../src/modules/criteria/rules.js';
import { buildTemplateSets } from '../../src/modules/criteria/template/default-template.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer, TEST_INSTANT } from '../support/test-server.js';
import { getSetPath, insertSet } from './support.js';

const server = await startTestServer();
const APPLY_PATH = '/criteria/template/apply';

describe.each(buildTemplateSets())('$gradeName $courseName', ({ criteria }) => {
  it('is publishable', () => {
    expect(() => requirePublishable(criteria)).not.toThrow();
  });

  it('has 5 to 8 criteria', () => {
    expect([5, 6, 7, 8]).toContain(criteria.length);
  });

  it('describes every score in at most 80 characters', () => {
    const texts = criteria.flatMap(({ levelDescriptions }) => levelDescriptions);

    expect(texts.filter((text) => text === '' || text.length > 80)).toEqual([]);
  });
});

it('creates the missing grades and courses and publishes all eight sets', async () => {
  const { admin } = await createTestCompany(server);

  await admin.api.post(APPLY_PATH);

  const { body } = await admin.api.get('/criteria/template');
  expect(body).toMatchObject({
    newGradeNames: [],
    newCourseNames: [],
    sets: Array(8).fill({ status: 'published' }),
  });
});

it('orders new grades around the existing ones', async () => {
  const { admin, db, company, grade } = await createTestCompany(server);
  await admin.api.patch(`/grades/${grade.id}`, { name: 'staff' });
  await insertGrade(db, company, { name: 'Manager', order: 2 });

  await admin.api.post(APPLY_PATH);

  const { body } = await admin.api.get('/grades');
  expect(body.items.map(({ name }: any) => name)).toEqual([
    'Trainee',
    'staff',
    'Senior',
    'Manager',
  ]);
});

it('leaves a published set as it is', async () => {
  const testCompany = await createTestCompany(server);
  const { admin, db, company } = testCompany;
  const grade = await insertGrade(db, company, { name: 'Staff' });
  const course = await insertCourse(db, company, { name: 'Kitchen' });
  const { criteria } = await insertSet({ ...testCompany, grade, course });

  await admin.api.post(APPLY_PATH);

  expect((await admin.api.get(getSetPath({ grade, course }))).body).toMatchObject({
    version: 1,
    criteria,
  });
});

it('skips the sets of an archived course', async () => {
  const { admin, db, company } = await createTestCompany(server);
  await insertCourse(db, company, { name: 'Floor', archivedAt: new Date(TEST_INSTANT) });

  const { body } = await admin.api.post(APPLY_PATH);

  expect(body.publishedSetCount).toBe(4);
});

it('publishes each set once when applied twice concurrently', async () => {
  const { admin } = await createTestCompany(server);

  const responses = await Promise.all([admin.api.post(APPLY_PATH), admin.api.post(APPLY_PATH)]);

  expect(responses.map(({ body }) => body.publishedSetCount).sort()).toEqual([0, 8]);
});
