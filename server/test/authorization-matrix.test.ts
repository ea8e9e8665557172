import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../src/modules/users/tables.js';
import {
  callOperation,
  documentedOperations,
  everyRole,
  operationCases,
  operations,
} from './support/operations.js';
import { createTestCompany } from './support/test-company.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

it('has a case for every operation in openapi.json', () => {
  expect(Object.keys(operationCases).sort()).toEqual(
    documentedOperations.map(({ operationId }) => operationId).sort(),
  );
});

describe.each(operations.map((operation) => [operation.operationId, operation] as const))(
  '%s',
  (_, operation) => {
    const { allowedRoles, otherCompany = 'ownData' } = operation;

    if (allowedRoles === 'public') {
      it('succeeds without a session, as documented', async () => {
        const response = await callOperation(
          operation,
          await createTestCompany(server),
          server.api,
        );

        expect(response.status).toBeLessThan(300);
        expect(operation.isPublic).toBe(true);
      });
      return;
    }

    it('gives 401 without a session', async () => {
      const response = await callOperation(operation, await createTestCompany(server), server.api);

      expect(response.status).toBe(401);
    });

    it('gives 401 to a disabled user', async () => {
      const testCompany = await createTestCompany(server);
      const user = await testCompany.addUser({ role: 'admin' });
      await server.db.update(users).set({ status: 'disabled' }).where(eq(users.id, user.id));

      const response = await callOperation(operation, testCompany, user.api);

      expect(response.status).toBe(401);
    });

    it.each(allowedRoles)('succeeds for %s', async (role) => {
      const testCompany = await createTestCompany(server);

      const response = await callOperation(operation, testCompany, testCompany[role].api);

      expect(response.status, response.body.message).toBeLessThan(300);
    });

    it.each(everyRole.filter((role) => !allowedRoles.includes(role)))(
      'refuses %s',
      async (role) => {
        const testCompany = await createTestCompany(server);

        const response = await callOperation(operation, testCompany, testCompany[role].api);

        expect([403, 404]).toContain(response.status);
      },
    );

    it(`gives another company ${otherCompany}`, async () => {
      const testCompany = await createTestCompany(server);
      const otherCompanyUser = (await createTestCompany(server))[allowedRoles.at(-1) ?? 'admin'];

      const response = await callOperation(operation, testCompany, otherCompanyUser.api);

      if (otherCompany === 'ownData') {
        const { company, store, grade, course, admin, manager, staff } = testCompany;
        const ids = [company, store, grade, course, admin, manager, staff].map(({ id }) => id);
        expect(response.status).toBeLessThan(300);
        expect(ids.filter((id) => JSON.stringify(response.body).includes(id))).toEqual([]);
      } else {
        expect(response.status).toBe(otherCompany);
      }
    });
  },
);
