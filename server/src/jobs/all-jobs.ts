import { authJobs } from '../modules/auth/jobs.js';
import { deleteOldIdempotencyRecords } from '../modules/idempotency/jobs.js';
import { inviteJobs } from '../modules/invites/jobs.js';
import { mediaJobs } from '../modules/media/jobs.js';
import { notificationJobs } from '../modules/notifications/jobs.js';
import { periodJobs } from '../modules/periods/jobs.js';
import { shiftJobs } from '../modules/shifts/jobs.js';
import type { Job } from './job.js';
import { unlockAbandonedJobs } from './unlock-abandoned-jobs.js';

export const jobs: Job[] = [
  deleteOldIdempotencyRecords,
  unlockAbandonedJobs,
  ...authJobs,
  ...inviteJobs,
  ...mediaJobs,
  ...notificationJobs,
  ...periodJobs,
  ...shiftJobs,
];
