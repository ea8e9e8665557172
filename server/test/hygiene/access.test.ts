import { describe, expect, it } from 'vitest';
import { generatePhotoPath, insertPhoto } from '../../dev/factories/media.js';
import { insertStore } from '../../dev/factories/organization.js';
import { createContext } from '../../src/context.js';
import { DAY_MS } from '../../src/dates.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { createCompanyWithTemplate, ITEM_ID, submitCheck, submitFlaggedCheck } from './arrange.js';

const server = await startTestServer();

describe('photos', () => {
  async function submitWithPhoto({ staff }: TestCompany) {
    const photoPath = await insertPhoto(createContext(server.dependencies), staff);
    const { body: check } = await submitCheck(staff, { ok: false, note: 'Torn seal', photoPath });
    return { check, photoPath };
  }

  it('lets the store’s manager read the photo of an NG', async () => {
    const testCompany = await createCompanyWithTemplate(server);

    const { photoPath } = await submitWithPhoto(testCompany);

    expect((await testCompany.manager.api.get(`/media/${photoPath}`)).status).toBe(200);
  });

  it.each([
    ['staff', 0, 200],
    ['staff', 1, 404],
    ['manager', 1, 200],
  ] as const)(
    'gives the store’s %s, after dayCount=%i, status %i for the photo',
    async (role, dayCount, status) => {
      const testCompany = await createCompanyWithTemplate(server);
      const reader = await testCompany.addUser({ role });
      const { photoPath } = await submitWithPhoto(testCompany);

      server.clock.advance(dayCount * DAY_MS);

      expect((await reader.api.get(`/media/${photoPath}`)).status).toBe(status);
    },
  );

  it('hides the photo from another store’s manager', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    const otherStore = await insertStore(server.db, testCompany.company);
    const otherStoreUser = await testCompany.addUser({ role: 'manager', storeId: otherStore.id });

    const { photoPath } = await submitWithPhoto(testCompany);

    expect((await otherStoreUser.api.get(`/media/${photoPath}`)).status).toBe(404);
  });

  it('keeps the first photo readable when a second check adds its own', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    const { manager, admin } = testCompany;
    const first = await submitWithPhoto(testCompany);
    const photoPath = await insertPhoto(createContext(server.dependencies), manager);

    await manager.api.post(`/hygiene-checks/${first.check.id}/report`, {
      results: { [ITEM_ID]: { ok: false, note: 'Worse now', photoPath } },
    });

    expect((await admin.api.get(`/media/${first.photoPath}`)).status).toBe(200);
    expect((await admin.api.get(`/media/${photoPath}`)).status).toBe(200);
  });

  it('rejects a photo that was never uploaded', async () => {
    const { staff } = await createCompanyWithTemplate(server);

    const response = await submitCheck(staff, {
      ok: false,
      note: 'Torn seal',
      photoPath: generatePhotoPath(),
    });

    expect(response.body.code).toBe('media_missing');
  });
});

describe('checks', () => {
  it('refuses a check from another store’s staff', async () => {
    const { company, store, addUser } = await createCompanyWithTemplate(server);
    const otherStoreUser = await addUser({ storeId: (await insertStore(server.db, company)).id });

    const response = await submitCheck(otherStoreUser, { ok: true }, { storeId: store.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'unknown_reference' } });
  });

  it('refuses a report from another store’s staff', async () => {
    const testCompany = await createTestCompany(server);
    const { check } = await submitFlaggedCheck(testCompany);
    const otherStore = await insertStore(server.db, testCompany.company);
    const otherStoreUser = await testCompany.addUser({ storeId: otherStore.id });

    const response = await otherStoreUser.api.post(`/hygiene-checks/${check.id}/report`, {
      results: { [ITEM_ID]: { ok: false, note: 'No towels' } },
    });

    expect(response.status).toBe(404);
  });

  it('hides an earlier day’s check from staff', async () => {
    const testCompany = await createTestCompany(server);
    const { check } = await submitFlaggedCheck(testCompany);
    server.clock.advance(DAY_MS);

    expect((await testCompany.staff.api.get(`/hygiene-checks/${check.id}`)).status).toBe(404);
  });
});
