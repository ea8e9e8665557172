import { lt } from 'drizzle-orm';
import { DAY_MS } from '../../dates.js';
import { runInTransaction } from '../../db/client.js';
import { defineScheduledJob, type Job } from '../../jobs/job.js';
import { getMediaKey, getThumbnailKey } from './media-store.js';
import { mediaFiles } from './tables.js';

const UNHELD_RETENTION_MS = 30 * DAY_MS;

export const deleteUnheldMedia = defineScheduledJob(
  'delete_unheld_media',
  '40 3 * * *',
  async ({ now, dependencies: { database, mediaStore } }) => {
    // The rows stay locked until their content is gone, so a concurrent upload of the same id waits.
    await runInTransaction(database, async (db) => {
      const files = await db
        .delete(mediaFiles)
        .where(lt(mediaFiles.unheldSince, new Date(now.getTime() - UNHELD_RETENTION_MS)))
        .returning();
      for (const file of files) {
        await mediaStore.deleteFile(getMediaKey(file));
        await mediaStore.deleteFile(getThumbnailKey(file));
      }
    });
    await mediaStore.deleteStagingFiles(new Date(now.getTime() - DAY_MS));
  },
);

export const mediaJobs: Job[] = [deleteUnheldMedia];
