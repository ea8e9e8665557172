import { TZDate } from '@date-fns/tz';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { countDaysBetween, getLocalDate } from '../../dates.js';
import { runInTransaction } from '../../db/client.js';
import { defineScheduledJob, type Job } from '../../jobs/job.js';
import { evaluations } from '../evaluations/tables.js';
import { companies } from '../organization/tables.js';
import { deadlineFields, deadlineStages } from './deadlines.js';
import { sendReminders } from './reminders/reminders.js';
import { deadlineReminders } from './reminders/tables.js';
import { periods } from './tables.js';

const NOTICE_DAY_COUNT = 3;
const EARLIEST_LOCAL_HOUR = 9;

/** The insert claims the reminder, so a retry or a second worker sends nothing. */
function sendReminderOnce(
  context: Context,
  reminder: typeof deadlineReminders.$inferInsert,
  today: string,
): Promise<void> {
  return runInTransaction(context.dependencies.database, async (db) => {
    const claimed = await db
      .insert(deadlineReminders)
      .values(reminder)
      .onConflictDoNothing()
      .returning();
    if (claimed.length === 0) return;
    await sendReminders(
      { ...context, db },
      and(eq(evaluations.periodId, reminder.periodId), eq(evaluations.stage, reminder.stage)),
      today,
    );
  });
}

export const sendDeadlineReminders = defineScheduledJob(
  'send_deadline_reminders',
  '5 * * * *',
  async (context) => {
    const openPeriods = await context.db
      .select({ period: periods, timeZone: companies.timeZone })
      .from(periods)
      .innerJoin(companies, eq(companies.id, periods.companyId))
      .where(eq(periods.status, 'open'));

    for (const { period, timeZone } of openPeriods) {
      if (new TZDate(context.now, timeZone).getHours() < EARLIEST_LOCAL_HOUR) continue;
      const today = getLocalDate(context.now, timeZone);
      for (const stage of deadlineStages) {
        const deadline = period[deadlineFields[stage]];
        if (countDaysBetween(today, deadline) > NOTICE_DAY_COUNT) continue;
        const timing = today > deadline ? 'after' : 'before';
        await sendReminderOnce(
          context,
          { companyId: period.companyId, periodId: period.id, stage, timing, deadline },
          today,
        );
      }
    }
  },
);

export const periodJobs: Job[] = [sendDeadlineReminders];
