import { describe, expect, it } from 'vitest';
import { insertGrade } from '../../dev/factories/organization.js';
import { startTestServer, TEST_INSTANT } from '../support/test-server.js';
import {
  buildPublishBody,
  createCompanyWithoutSet,
  createCompanyWithSet,
  getSetPath,
  insertStaffEvaluation,
} from './support.js';

const server = await startTestServer();

describe('publishing', () => {
  it('publishes a first version from titles and weights alone', async () => {
    const { admin, path } = await createCompanyWithoutSet(server);

    const { body } = await admin.api.put(path, {
      expectedVersion: 0,
      criteria: [{ title: 'Speed', weight: 100 }],
    });

    expect(body).toMatchObject({
      version: 1,
      criteria: [
        { id: expect.any(String), title: 'Speed', levelDescriptions: ['', '', '', '', ''] },
      ],
    });
  });

  it.each([[[33.5, 33.5, 33]], [[60, 50]], [[60, 39]], [[150, -50]], [[100, 0]], [[]]])(
    'rejects the weights %j',
    async (weights) => {
      const { admin, path } = await createCompanyWithoutSet(server);

      const response = await admin.api.put(path, buildPublishBody(0, weights));

      expect(response.status).toBe(422);
    },
  );

  it('rejects titles that differ only in case', async () => {
    const { admin, path } = await createCompanyWithoutSet(server);
    const criteria = ['Speed', 'SPEED'].map((title) => ({ title, weight: 50 }));

    const { body } = await admin.api.put(path, { expectedVersion: 0, criteria });

    expect(Object.keys(body.fieldErrors)).toEqual(['criteria.1.title']);
  });

  it('rejects two criteria with one id', async () => {
    const { admin, path, published } = await createCompanyWithSet(server);
    const criteria = published.criteria.map((criterion) => ({ ...criterion, id: published.id }));

    const { body } = await admin.api.put(path, { expectedVersion: 1, criteria });

    expect(Object.keys(body.fieldErrors)).toEqual(['criteria.1.id']);
  });

  it('rejects a set of an archived grade', async () => {
    const { admin, db, company, course } = await createCompanyWithoutSet(server);
    const grade = await insertGrade(db, company, { archivedAt: new Date(TEST_INSTANT) });

    const { body } = await admin.api.put(getSetPath({ grade, course }), buildPublishBody(0));

    expect(body.code).toBe('unit_archived');
  });

  it('gives 409 for a publish over a newer version', async () => {
    const { admin, path } = await createCompanyWithSet(server);

    const response = await admin.api.put(path, buildPublishBody(0));

    expect(response).toMatchObject({ status: 409, body: { code: 'criteria_version_conflict' } });
  });

  it('commits exactly one of two concurrent publishes', async () => {
    const { admin, addUser, path } = await createCompanyWithSet(server);
    const otherAdmin = await addUser({ role: 'admin' });

    const responses = await Promise.all(
      [admin, otherAdmin].map(({ api }) => api.put(path, buildPublishBody(1))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('keeps the id of a renamed criterion', async () => {
    const { admin, path, published } = await createCompanyWithSet(server);
    const criteria = published.criteria.map((criterion) => ({
      ...criterion,
      title: `New ${criterion.title}`,
    }));

    const { body } = await admin.api.put(path, { expectedVersion: 1, criteria });

    expect(body.criteria).toEqual(criteria);
  });

  it('gives a copied criterion the id of the previous one with its title', async () => {
    const { admin, path, published } = await createCompanyWithSet(server);

    const { body } = await admin.api.put(path, buildPublishBody(1));

    expect(body.criteria).toMatchObject(published.criteria.map(({ id }) => ({ id })));
  });

  it('counts only unfinished, uncancelled evaluations of open periods as in progress', async () => {
    const testCompany = await createCompanyWithSet(server);
    await insertStaffEvaluation(testCompany, { stage: 'self' });
    await insertStaffEvaluation(testCompany, { stage: 'done' });
    await insertStaffEvaluation(testCompany, { cancelledAt: new Date(TEST_INSTANT) });
    await insertStaffEvaluation(testCompany, {}, { status: 'closed' });

    const { body } = await testCompany.admin.api.get(testCompany.path);

    expect(body.inProgressEvaluationCount).toBe(1);
  });
});

describe('history', () => {
  it('lists the newest version first, with its author and date', async () => {
    const { admin, addUser, path } = await createCompanyWithSet(server);
    const otherAdmin = await addUser({ role: 'admin' });
    await otherAdmin.api.put(path, buildPublishBody(1));

    const { body } = await admin.api.get(`${path}/versions`);

    expect(body.items).toMatchObject([
      { version: 2, authorName: otherAdmin.displayName, publishedAt: TEST_INSTANT },
      { version: 1, authorName: admin.displayName },
    ]);
  });

  it('continues from its cursor', async () => {
    const { admin, path } = await createCompanyWithSet(server);
    await admin.api.put(path, buildPublishBody(1));
    const { nextCursor } = (await admin.api.get(`${path}/versions?limit=1`)).body;

    const { body } = await admin.api.get(`${path}/versions?limit=1&cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ version: 1 }], nextCursor: null });
  });
});
