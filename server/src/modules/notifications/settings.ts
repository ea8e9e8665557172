import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { enqueueJobs } from '../../jobs/job.js';
import { users } from '../users/tables.js';
import { registerPushToken } from './jobs.js';
import type { NotificationSettings } from './schemas.js';

export async function updateNotificationSettings(
  context: ActorContext,
  settings: NotificationSettings,
): Promise<void> {
  const { db, actor } = context;
  if (Object.keys(settings).length === 0) return;
  await db.update(users).set(settings).where(eq(users.id, actor.id));
  if (settings.pushToken) await enqueueJobs(context, registerPushToken, [{ userId: actor.id }]);
}
