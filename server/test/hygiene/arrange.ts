import type { SaveTemplateInput } from '../../src/modules/hygiene/schemas.js';
import type { HygieneItem } from '../../src/modules/hygiene/tables.js';
import { createTestCompany, type TestCompany, type TestUser } from '../support/test-company.js';
import type { TestServer } from '../support/test-server.js';

/** The hygiene day at `TEST_INSTANT`. */
export const TODAY = '2027-03-10';
export const ITEM_ID = '00000000-0000-4000-8000-000000000001';

/** Saves a template with one item, whose id is `ITEM_ID`. */
export function saveTemplate(
  { admin, store }: TestCompany,
  item: Partial<HygieneItem> = {},
  options: Partial<SaveTemplateInput> = {},
) {
  return admin.api.put(`/stores/${store.id}/hygiene-template`, {
    items: [{ id: ITEM_ID, label: 'Toilets', ...item }],
    ...options,
  });
}

export async function createCompanyWithTemplate(
  server: TestServer,
  item?: Partial<HygieneItem>,
  options?: { cutoffTime: string },
) {
  const testCompany = await createTestCompany(server);
  await saveTemplate(testCompany, item, options);
  return testCompany;
}

export function submitCheck(
  user: TestUser,
  result: object = { ok: true },
  overrides: Record<string, unknown> = {},
) {
  return user.api.post('/hygiene-checks', {
    storeId: user.storeId,
    date: TODAY,
    results: { [ITEM_ID]: result },
    ...overrides,
  });
}

/** Saves a template and submits today's check as staff, with its one item NG. */
export async function submitFlaggedCheck(testCompany: TestCompany, note = 'No soap') {
  await saveTemplate(testCompany);
  const { body: check } = await submitCheck(testCompany.staff, { ok: false, note });
  return { check, flag: check.flags[0] };
}
