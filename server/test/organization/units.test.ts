import { describe, expect, it } from 'vitest';
import { insertGrade, insertStore } from '../../dev/factories/organization.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

describe('grades', () => {
  it('appends a new grade after the existing ones', async () => {
    const { admin, grade } = await createTestCompany(server);

    const response = await admin.api.post('/grades', { name: 'Senior' });

    expect(response.body.order).toBe(grade.order + 1);
  });

  it('rejects a name that differs from another only in case', async () => {
    const { admin, grade } = await createTestCompany(server);

    const response = await admin.api.post('/grades', { name: grade.name.toUpperCase() });

    expect(response).toMatchObject({ status: 422, body: { code: 'name_taken' } });
  });

  it('orders the given ids first and the omitted ones after them', async () => {
    const { admin, db, company, grade } = await createTestCompany(server);
    const second = await insertGrade(db, company, { order: 2 });
    const third = await insertGrade(db, company, { order: 3 });

    await admin.api.put('/grades/order', { ids: [third.id, grade.id] });

    const { body } = await admin.api.get('/grades');
    expect(body.items).toMatchObject([{ id: third.id }, { id: grade.id }, { id: second.id }]);
  });

  it('refuses to delete a grade in use and reports the counts', async () => {
    const { admin, grade } = await createTestCompany(server);

    const response = await admin.api.delete(`/grades/${grade.id}`);

    expect(response).toMatchObject({
      status: 409,
      body: { details: { userCount: 2, recordCount: 0 } },
    });
  });

  it('refuses to archive a grade that an active user has', async () => {
    const { admin, grade } = await createTestCompany(server);

    const response = await admin.api.patch(`/grades/${grade.id}`, { isArchived: true });

    expect(response).toMatchObject({ status: 409, body: { code: 'unit_in_use' } });
  });

  it('allows archiving but not deleting when only disabled users have the grade', async () => {
    const { admin, db, company, addUser } = await createTestCompany(server);
    const grade = await insertGrade(db, company);
    await addUser({ gradeId: grade.id, status: 'disabled' });

    const response = await admin.api.get(`/grades/${grade.id}`);

    expect(response.body.allowedActions).toEqual(['archive']);
  });
});

describe('stores', () => {
  it("defaults the time zone to the company's", async () => {
    const { admin } = await createTestCompany(server, { timeZone: 'Asia/Tokyo' });

    const response = await admin.api.post('/stores', { name: 'Ginza' });

    expect(response.body.timeZone).toBe('Asia/Tokyo');
  });

  it.each(['Mars/Olympus', '+09:00', '', 'IST', 'CET', 'AET'])(
    'rejects timeZone=%j',
    async (timeZone) => {
      const { admin } = await createTestCompany(server);

      const response = await admin.api.post('/stores', { name: 'Ginza', timeZone });

      expect(response.body.fieldErrors).toHaveProperty('timeZone');
    },
  );

  it.each(['UTC', 'Asia/Kolkata', 'America/Argentina/Ushuaia'])(
    'accepts timeZone=%j',
    async (timeZone) => {
      const { admin } = await createTestCompany(server);

      const response = await admin.api.post('/stores', { name: 'Ginza', timeZone });

      expect(response.body.timeZone).toBe(timeZone);
    },
  );

  it('accepts a manager of the store as its evaluator', async () => {
    const { admin, manager, store } = await createTestCompany(server);

    const response = await admin.api.patch(`/stores/${store.id}`, { evaluatorId: manager.id });

    expect(response.body.evaluatorId).toBe(manager.id);
  });

  it("rejects another store's manager as evaluator", async () => {
    const { admin, manager, db, company } = await createTestCompany(server);
    const otherStore = await insertStore(db, company);

    const response = await admin.api.patch(`/stores/${otherStore.id}`, { evaluatorId: manager.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'evaluator_not_eligible' } });
  });
});
