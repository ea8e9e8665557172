import { lt } from 'drizzle-orm';
import { DAY_MS } from '../../dates.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { idempotencyRecords } from './tables.js';

/** Longer than a session can stay unused, so a phone's retry still finds its first response. */
const RETENTION_MS = 90 * DAY_MS;

export const deleteOldIdempotencyRecords = defineScheduledJob(
  'delete_old_idempotency_records',
  '20 3 * * *',
  async ({ db, now }) => {
    await db
      .delete(idempotencyRecords)
      .where(lt(idempotencyRecords.createdAt, new Date(now.getTime() - RETENTION_MS)));
  },
);
