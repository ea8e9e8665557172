import type { Context } from '../../src/context.js';
import { runInTransaction } from '../../src/db/client.js';
import { seedCriteria } from './criteria.js';
import { seedEvaluations } from './evaluations.js';
import { seedHygiene } from './hygiene.js';
import { seedInvites } from './invites.js';
import { seedLearning } from './learning.js';
import { seedMonthlyEvaluations } from './monthly-evaluations.js';
import { seedNotifications } from './notifications.js';
import { seedOrganization } from './organization.js';
import { seedShifts } from './shifts.js';
import { seedUserRecords } from './user-records.js';

const seedSteps = [
  seedCriteria,
  seedEvaluations,
  seedMonthlyEvaluations,
  seedUserRecords,
  seedInvites,
  seedShifts,
  seedLearning,
  seedHygiene,
  seedNotifications,
];

export async function seedDemoCompany(context: Context, emailDomain: string): Promise<void> {
  await runInTransaction(context.dependencies.database, async (db) => {
    const demo = await seedOrganization({ ...context, db }, emailDomain);
    for (const seedStep of seedSteps) await seedStep({ ...context, db }, demo);
  });
}
