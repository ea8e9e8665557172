import { sql } from 'drizzle-orm';
import { defineScheduledJob } from './job.js';

/** graphile-worker itself waits four hours before it retries the jobs of a process that was killed. */
export const unlockAbandonedJobs = defineScheduledJob(
  'unlock_abandoned_jobs',
  '*/5 * * * *',
  async ({ db, now }) => {
    await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${now}::timestamptz - interval '15 minutes'
    ))`);
  },
);
