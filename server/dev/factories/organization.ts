/** Row factories for tests and demo data. Each fills in valid defaults and takes overrides. */
import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/db/client.js';
import { getOnlyRow } from '../../src/db/queries.js';
import {
  companies,
  courses,
  grades,
  stores,
  type Company,
} from '../../src/modules/organization/tables.js';
import { users } from '../../src/modules/users/tables.js';

export const FACTORY_INSTANT = new Date('2026-01-01T00:00:00Z');

export function generateName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export async function insertCompany(
  db: Database,
  values: Partial<typeof companies.$inferInsert> = {},
) {
  const defaults = {
    name: generateName('Company'),
    timeZone: 'America/New_York',
    createdAt: FACTORY_INSTANT,
  };
  return getOnlyRow(
    await db
      .insert(companies)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export async function insertStore(
  db: Database,
  company: Company,
  values: Partial<typeof stores.$inferInsert> = {},
) {
  const defaults = {
    companyId: company.id,
    name: generateName('Store'),
    order: 1,
    timeZone: company.timeZone,
  };
  return getOnlyRow(
    await db
      .insert(stores)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export async function insertGrade(
  db: Database,
  company: Company,
  values: Partial<typeof grades.$inferInsert> = {},
) {
  const defaults = { companyId: company.id, name: generateName('Grade'), order: 1 };
  return getOnlyRow(
    await db
      .insert(grades)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export async function insertCourse(
  db: Database,
  company: Company,
  values: Partial<typeof courses.$inferInsert> = {},
) {
  const defaults = { companyId: company.id, name: generateName('Course'), order: 1 };
  return getOnlyRow(
    await db
      .insert(courses)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export async function insertUser(
  db: Database,
  company: Company,
  values: Partial<typeof users.$inferInsert> = {},
) {
  const defaults = {
    companyId: company.id,
    email: `${randomUUID()}@example.com`,
    displayName: generateName('User'),
    role: 'staff',
    status: 'active',
    joinedAt: values.status === 'invited' ? null : FACTORY_INSTANT,
    createdAt: FACTORY_INSTANT,
  } as const;
  return getOnlyRow(
    await db
      .insert(users)
      .values({ ...defaults, ...values })
      .returning(),
  );
}
