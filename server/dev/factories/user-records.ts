import type { Database } from '../../src/db/client.js';
import { getOnlyRow } from '../../src/db/queries.js';
import {
  careerEntries,
  interviews,
  qualifications,
  type User,
} from '../../src/modules/users/tables.js';
import { FACTORY_INSTANT, generateName } from './organization.js';

function buildRecordColumns(user: User) {
  return { companyId: user.companyId, userId: user.id, createdAt: FACTORY_INSTANT };
}

export async function insertCareerEntry(db: Database, user: User) {
  const entry = { kind: 'manual', from: '2026-01-01', text: generateName('Entry') } as const;
  return getOnlyRow(
    await db
      .insert(careerEntries)
      .values({ ...buildRecordColumns(user), ...entry })
      .returning(),
  );
}

export async function insertQualification(
  db: Database,
  user: User,
  values: Partial<typeof qualifications.$inferInsert> = {},
) {
  const defaults = { name: generateName('Qualification'), obtained: '2024-01-01' };
  const row = { ...buildRecordColumns(user), ...defaults, ...values };
  return getOnlyRow(await db.insert(qualifications).values(row).returning());
}

export async function insertInterview(
  db: Database,
  user: User,
  values: Partial<typeof interviews.$inferInsert> & { interviewerId: string },
) {
  const defaults = {
    date: '2027-02-01',
    topic: generateName('Topic'),
    notes: generateName('Notes'),
  };
  const row = { ...buildRecordColumns(user), ...defaults, ...values };
  return getOnlyRow(await db.insert(interviews).values(row).returning());
}
