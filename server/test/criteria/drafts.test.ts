import { expect, it } from 'vitest';
import { buildCriteria } from '../../dev/factories/evaluations.js';
import { createContext } from '../../src/context.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createApiClient } from '../support/api-client.js';
import type { TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { buildDraftBody, buildPublishBody, createCompanyWithSet } from './support.js';

const server = await startTestServer();

async function signInOnSecondDevice(user: TestUser) {
  return createApiClient(server.url, await createSession(createContext(server.dependencies), user));
}

it('stores an incomplete draft beside the published version', async () => {
  const { admin, path, published } = await createCompanyWithSet(server);
  const criteria = buildCriteria([0]).map((criterion) => ({ ...criterion, title: '' }));

  await admin.api.put(`${path}/draft`, { baseVersion: 1, criteria });

  const { body } = await admin.api.get(path);
  expect(body).toMatchObject({ version: 1, criteria: published.criteria, draft: { criteria } });
});

it.each(['admin', 'manager'] as const)('hides a draft from another %s', async (role) => {
  const { admin, addUser, path } = await createCompanyWithSet(server);
  await admin.api.put(`${path}/draft`, buildDraftBody());

  const { body } = await (await addUser({ role })).api.get(path);

  expect(body.draft).toBeNull();
});

it('accepts successive saves from one device without a revision', async () => {
  const { admin, path } = await createCompanyWithSet(server);
  await admin.api.put(`${path}/draft`, buildDraftBody([10]));

  const { body } = await admin.api.put(`${path}/draft`, buildDraftBody([20]));

  expect(body.draft.criteria).toMatchObject([{ weight: 20 }]);
});

it('refuses a save from a device that has not read the stored draft', async () => {
  const { admin, path } = await createCompanyWithSet(server);
  const secondDevice = await signInOnSecondDevice(admin);
  await admin.api.put(`${path}/draft`, buildDraftBody());

  const response = await secondDevice.put(`${path}/draft`, buildDraftBody([5]));

  expect(response).toMatchObject({ status: 409, body: { code: 'criteria_draft_conflict' } });
});

it('lets a second device continue the draft that it has read', async () => {
  const { admin, path } = await createCompanyWithSet(server);
  const secondDevice = await signInOnSecondDevice(admin);
  const { draft } = (await admin.api.put(`${path}/draft`, buildDraftBody())).body;

  const response = await secondDevice.put(`${path}/draft`, {
    ...buildDraftBody([5]),
    expectedRevision: draft.revision,
  });

  expect(response.status).toBe(200);
});

it('deletes the draft when its device publishes', async () => {
  const { admin, path } = await createCompanyWithSet(server);
  await admin.api.put(`${path}/draft`, buildDraftBody());

  const { body } = await admin.api.put(path, buildPublishBody(1));

  expect(body.draft).toBeNull();
});

it('keeps a different draft from another device when its author publishes', async () => {
  const { admin, path } = await createCompanyWithSet(server);
  await (await signInOnSecondDevice(admin)).put(`${path}/draft`, buildDraftBody());

  const { body } = await admin.api.put(path, buildPublishBody(1));

  expect(body).toMatchObject({ version: 2, draft: { baseVersion: 1 } });
});

it('ignores a draft that arrives after its own publish', async () => {
  const { admin, path } = await createCompanyWithSet(server);
  const { criteria } = buildPublishBody(1);
  await admin.api.put(path, { expectedVersion: 1, criteria });

  const { body } = await admin.api.put(`${path}/draft`, { baseVersion: 1, criteria });

  expect(body).toMatchObject({ version: 2, draft: null });
});

it('discards a draft', async () => {
  const { admin, path } = await createCompanyWithSet(server);
  await admin.api.put(`${path}/draft`, buildDraftBody());

  await admin.api.delete(`${path}/draft`);

  expect((await admin.api.get(path)).body.draft).toBeNull();
});
