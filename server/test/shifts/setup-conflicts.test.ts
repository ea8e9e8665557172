import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const emptySetup = { slots: [], positions: [] };
const barSetup = { slots: [], positions: ['Bar'] };
const grillSetup = { slots: [], positions: ['Grill'] };

async function createScenario() {
  const { store, manager, admin } = await createTestCompany(server);
  return { manager, admin, path: `/stores/${store.id}/shift-setup` };
}

describe('saving a set-up', () => {
  it('is refused after someone else’s save', async () => {
    const { manager, admin, path } = await createScenario();
    await admin.api.put(path, grillSetup);

    const response = await manager.api.put(path, { ...barSetup, expectedSetup: emptySetup });

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_setup_changed' } });
    expect((await manager.api.get(path)).body).toEqual(grillSetup);
  });

  it('is refused when it builds on a refused save', async () => {
    const { manager, admin, path } = await createScenario();
    await admin.api.put(path, grillSetup);
    await manager.api.put(path, { ...barSetup, expectedSetup: emptySetup });

    const response = await manager.api.put(path, {
      slots: [],
      positions: ['Bar', 'Hall'],
      expectedSetup: barSetup,
    });

    expect(response.status).toBe(409);
  });

  it('accepts the previous request’s body as expectedSetup, although its slots were reordered', async () => {
    const { manager, path } = await createScenario();
    const lunch = { name: 'Lunch', start: '11:00', end: '15:00', headcounts: Array(7).fill(1) };
    const dinner = { ...lunch, name: 'Dinner', start: '18:00', end: '22:00' };
    const firstSetup = { slots: [dinner, lunch], positions: [] };
    await manager.api.put(path, { ...firstSetup, expectedSetup: emptySetup });

    const response = await manager.api.put(path, { ...barSetup, expectedSetup: firstSetup });

    expect(response.status).toBe(200);
  });

  it('accepts one of two concurrent saves', async () => {
    const { manager, admin, path } = await createScenario();

    const responses = await Promise.all([
      manager.api.put(path, { ...barSetup, expectedSetup: emptySetup }),
      admin.api.put(path, { ...grillSetup, expectedSetup: emptySetup }),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });
});
