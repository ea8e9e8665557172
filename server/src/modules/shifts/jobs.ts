import { and, eq, isNull, sql } from 'drizzle-orm';
import { runInTransaction } from '../../db/client.js';
import { defineScheduledJob, type Job } from '../../jobs/job.js';
import { stores } from '../organization/tables.js';
import { selectMonthStatus, selectStoreTime } from './month-status.js';
import { requestPreferences } from './preference-requests.js';
import { shiftMonths } from './tables.js';

/** Sends one reminder per deadline, from 09:00 in the store's zone on the day before it. */
export const remindOfPreferenceDeadlines = defineScheduledJob(
  'remind_of_preference_deadlines',
  '5 * * * *',
  (context) =>
    runInTransaction(context.dependencies.database, async (db) => {
      const dueMonths = await db
        .update(shiftMonths)
        .set({ autoRemindedAt: context.now })
        .from(stores)
        .where(
          and(
            eq(stores.id, shiftMonths.storeId),
            isNull(shiftMonths.autoRemindedAt),
            eq(selectMonthStatus(context.now), 'collecting'),
            sql`${selectStoreTime(context.now)} >= ${shiftMonths.prefDeadline} - 1 + time '09:00'`,
          ),
        )
        .returning({ id: shiftMonths.id });
      const shiftMonthIds = dueMonths.map(({ id }) => id);
      await requestPreferences({ ...context, db }, shiftMonthIds, 'reminder');
    }),
);

export const shiftJobs: Job[] = [remindOfPreferenceDeadlines];
