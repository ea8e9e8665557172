import { expect, it } from 'vitest';
import { insertStore, insertUser } from '../../dev/factories/organization.js';
import { MAX_SPARSE_ID_COUNT } from '../../src/db/queries.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function arrangeTwoEvents() {
  const testCompany = await createTestCompany(server);
  const { admin, manager, staff } = testCompany;
  await admin.api.patch(`/users/${manager.id}`, { displayName: 'Zoë Dubois' });
  await admin.api.patch(`/users/${staff.id}`, { status: 'disabled' });
  const listEvents = async (query: string) => (await admin.api.get(`/access-events?${query}`)).body;
  return { ...testCompany, listEvents };
}

it('records who changed what for whom, with the names of that moment', async () => {
  const { admin, staff, store, db, company } = await createTestCompany(server);
  const newStore = await insertStore(db, company);
  await admin.api.patch(`/users/${staff.id}`, { role: 'manager', storeId: newStore.id });
  await admin.api.patch(`/stores/${newStore.id}`, { name: 'Renamed' });

  const { body } = await admin.api.get('/access-events');

  expect(body.items).toMatchObject([
    {
      action: 'changed',
      actor: { id: admin.id },
      user: { id: staff.id },
      changes: [
        { field: 'role', from: 'staff', to: 'manager' },
        { field: 'store', from: store.name, to: newStore.name },
      ],
    },
  ]);
});

it('records disabling and enabling, newest first', async () => {
  const { admin, staff } = await createTestCompany(server);
  await admin.api.patch(`/users/${staff.id}`, { status: 'disabled' });
  await admin.api.patch(`/users/${staff.id}`, { status: 'active' });

  const { body } = await admin.api.get('/access-events');

  expect(body.items).toMatchObject([{ action: 'enabled' }, { action: 'disabled' }]);
});

it('records nothing for a request that changes nothing', async () => {
  const { admin, staff } = await createTestCompany(server);
  await admin.api.patch(`/users/${staff.id}`, { role: 'staff', status: 'active' });

  expect((await admin.api.get('/access-events')).body.items).toEqual([]);
});

it('filters by user', async () => {
  const { staff, listEvents } = await arrangeTwoEvents();

  expect((await listEvents(`userId=${staff.id}`)).items).toMatchObject([{ action: 'disabled' }]);
});

it.each(['action=changed', 'search=zoe'])('filters by %s', async (query) => {
  const { manager, listEvents } = await arrangeTwoEvents();

  expect((await listEvents(query)).items).toMatchObject([{ user: { id: manager.id } }]);
});

it('filters by a search that matches too many people to list their ids', async () => {
  const { db, company, manager, listEvents } = await arrangeTwoEvents();
  await Promise.all(
    Array.from({ length: MAX_SPARSE_ID_COUNT + 1 }, () =>
      insertUser(db, company, { displayName: 'Zoe Adams' }),
    ),
  );

  expect((await listEvents('search=zoe')).items).toMatchObject([{ user: { id: manager.id } }]);
});

it('continues after the cursor among events of one instant', async () => {
  const { listEvents } = await arrangeTwoEvents();
  const { nextCursor } = await listEvents('limit=1');

  const page = await listEvents(`limit=1&cursor=${nextCursor}`);

  expect(page).toMatchObject({ items: [{ action: 'changed' }], nextCursor: null });
});
