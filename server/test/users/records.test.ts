import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { insertCareerEntry, insertQualification } from '../../dev/factories/user-records.js';
import { createContext } from '../../src/context.js';
import { recordJoining } from '../../src/modules/users/career-milestones.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

describe('qualification expiry', () => {
  /** At the tests' instant it is March 10 in the company's zone and March 11 at this store. */
  async function arrangeQualificationInTokyo(expires: string | null) {
    const { admin, addUser, db, company } = await createTestCompany(server);
    const store = await insertStore(db, company, { timeZone: 'Asia/Tokyo' });
    const user = await addUser({ storeId: store.id });
    await insertQualification(db, user, { expires });
    return { admin, user, store };
  }

  const cases = [
    { expires: '2027-04-11', expiry: null },
    { expires: '2027-04-10', expiry: { status: 'expiring', daysLeft: 30 } },
    { expires: '2027-03-11', expiry: { status: 'expiring', daysLeft: 0 } },
    { expires: '2027-03-10', expiry: { status: 'expired', daysLeft: -1 } },
    { expires: null, expiry: null },
  ];

  it.each(cases)(
    "follows the store's date on the profile for expires=$expires",
    async ({ expires, expiry }) => {
      const { admin, user } = await arrangeQualificationInTokyo(expires);

      const { body } = await admin.api.get(`/users/${user.id}`);

      expect(body.qualifications[0].expiry).toEqual(expiry);
    },
  );

  it.each(cases)(
    "follows the store's date in the list for expires=$expires",
    async ({ expires, expiry }) => {
      const { admin, store } = await arrangeQualificationInTokyo(expires);

      const { body } = await admin.api.get(`/users?storeId=${store.id}`);

      expect(body.items[0].expiry).toEqual(expiry);
    },
  );

  it('ends the warning when the qualification is renewed', async () => {
    const { admin, staff, db } = await createTestCompany(server);
    const { id } = await insertQualification(db, staff, { expires: '2027-03-01' });

    const { body } = await admin.api.patch(`/qualifications/${id}`, { expires: '2030-03-01' });

    expect(body.expiry).toBeNull();
  });

  it('rejects an edit that puts the expiry before the stored date obtained', async () => {
    const { admin, staff, db } = await createTestCompany(server);
    const { id } = await insertQualification(db, staff, { obtained: '2026-06-01' });

    const response = await admin.api.patch(`/qualifications/${id}`, { expires: '2026-05-31' });

    expect(response).toMatchObject({ status: 422, body: { code: 'expires_before_obtained' } });
  });
});

describe('career entries', () => {
  it('records joining with the grade, course and store', async () => {
    const { staff, store, grade, course } = await createTestCompany(server);

    await recordJoining(createContext(server.dependencies), staff);

    const { body } = await staff.api.get(`/users/${staff.id}/career-entries`);
    expect(body.items).toMatchObject([
      {
        kind: 'joined',
        from: '2027-03-10',
        storeId: store.id,
        text: `Joined as ${grade.name} in ${course.name}`,
      },
    ]);
  });

  it('lists the newest entry first', async () => {
    const { admin, staff } = await createTestCompany(server);
    const path = `/users/${staff.id}/career-entries`;
    await admin.api.post(path, { from: '2026-05-01', text: 'Later' });
    await admin.api.post(path, { from: '2020-01-01', to: '2021-01-01', text: 'Earlier' });

    const { body } = await admin.api.get(path);

    expect(body.items).toMatchObject([{ text: 'Later' }, { text: 'Earlier' }]);
  });

  it('keeps the id that the client generated', async () => {
    const { admin, staff } = await createTestCompany(server);
    const entry = { id: randomUUID(), from: '2026-05-01', text: 'Opening team' };

    const response = await admin.api.post(`/users/${staff.id}/career-entries`, entry);

    expect(response).toMatchObject({ status: 201, body: entry });
  });

  it('rejects an end before the start', async () => {
    const { admin, staff, db } = await createTestCompany(server);
    const { id } = await insertCareerEntry(db, staff);

    const { body } = await admin.api.patch(`/career-entries/${id}`, { to: '2025-12-31' });

    expect(body.fieldErrors).toHaveProperty('to');
  });

  it("rejects another company's store", async () => {
    const { admin, staff, db } = await createTestCompany(server);
    const { store } = await createTestCompany(server);
    const { id } = await insertCareerEntry(db, staff);

    const response = await admin.api.patch(`/career-entries/${id}`, { storeId: store.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'unknown_reference' } });
  });
});
