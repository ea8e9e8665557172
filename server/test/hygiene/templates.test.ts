import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { ITEM_ID, saveTemplate } from './arrange.js';

const server = await startTestServer();

const getPath = (storeId: string) => `/stores/${storeId}/hygiene-template`;

it('gives a new store an empty template with the 05:00 cutoff', async () => {
  const { admin, store } = await createTestCompany(server);

  const { body } = await admin.api.get(getPath(store.id));

  expect(body).toMatchObject({ version: 0, items: [], cutoffTime: '05:00' });
});

it('keeps the order and the ids of items, and gives a new item an id', async () => {
  const { admin, store } = await createTestCompany(server);

  const { body } = await admin.api.put(getPath(store.id), {
    items: [{ label: 'Hands' }, { id: ITEM_ID, label: 'Toilets' }],
  });

  expect(body.items).toEqual([
    { id: expect.any(String), label: 'Hands' },
    { id: ITEM_ID, label: 'Toilets' },
  ]);
});

it.each([
  ['no items', []],
  ['a blank label', [{ label: '  ' }]],
  ['a repeated id', [1, 2].map(() => ({ id: ITEM_ID, label: 'Hands' }))],
  ['two decimals', [{ label: 'Fridge', temperature: { bound: 'max', limit: 5.25, unit: 'C' } }]],
])('rejects a template with %s', async (_, items) => {
  const { admin, store } = await createTestCompany(server);

  const response = await admin.api.put(getPath(store.id), { items });

  expect(response.status).toBe(422);
});

it('keeps the cutoff when a save omits it', async () => {
  const testCompany = await createTestCompany(server);
  await saveTemplate(testCompany, {}, { cutoffTime: '03:30' });

  const { body } = await saveTemplate(testCompany);

  expect(body).toMatchObject({ version: 2, cutoffTime: '03:30' });
});

it('accepts one of two concurrent saves of the same version', async () => {
  const testCompany = await createTestCompany(server);
  const save = () => saveTemplate(testCompany, {}, { expectedId: null });

  const responses = await Promise.all([save(), save()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('accepts a save that builds on an accepted save', async () => {
  const testCompany = await createTestCompany(server);
  const id = randomUUID();
  await saveTemplate(testCompany, {}, { id, expectedId: null });

  expect((await saveTemplate(testCompany, {}, { expectedId: id })).status).toBe(200);
});

it('refuses a save that builds on a refused save', async () => {
  const testCompany = await createTestCompany(server);
  await saveTemplate(testCompany);
  const id = randomUUID();
  await saveTemplate(testCompany, {}, { id, expectedId: null });

  expect((await saveTemplate(testCompany, {}, { expectedId: id })).status).toBe(409);
});

it('copies the items to another store, which keeps its own cutoff', async () => {
  const testCompany = await createTestCompany(server);
  const { admin, store, company } = testCompany;
  const target = await insertStore(server.db, company);
  await saveTemplate(testCompany, { label: 'Source item' });
  await saveTemplate({ ...testCompany, store: target }, {}, { cutoffTime: '02:00' });

  await admin.api.post(`${getPath(store.id)}/copy`, { storeIds: [target.id] });

  expect((await admin.api.get(getPath(target.id))).body).toMatchObject({
    version: 2,
    items: [{ label: 'Source item' }],
    cutoffTime: '02:00',
  });
});

it('refuses to copy to a store of another company', async () => {
  const testCompany = await createTestCompany(server);
  const otherCompany = await createTestCompany(server);
  await saveTemplate(testCompany);

  const response = await testCompany.admin.api.post(`${getPath(testCompany.store.id)}/copy`, {
    storeIds: [otherCompany.store.id],
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'unknown_reference' } });
});

it('deletes an unused store together with its template', async () => {
  const testCompany = await createTestCompany(server);
  const store = await insertStore(server.db, testCompany.company);
  await saveTemplate({ ...testCompany, store });

  const response = await testCompany.admin.api.delete(`/stores/${store.id}`);

  expect(response.status).toBe(204);
});
