import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type Job } from '../../jobs/job.js';
import { users } from '../users/tables.js';
import { notifications } from './tables.js';

export const deliverNotification = defineJob(
  'deliver_notification',
  z.object({ notificationId: z.uuid() }),
  async ({ db, dependencies }, { notificationId }) => {
    const [notification] = await db
      .select()
      .from(notifications)
      .where(eq(notifications.id, notificationId));
    if (notification) {
      await dependencies.pushGateway.notify(
        notification.userId,
        notification.title,
        notification.body,
      );
    }
  },
);

export const registerPushToken = defineJob(
  'register_push_token',
  z.object({ userId: z.uuid() }),
  async ({ db, dependencies }, { userId }) => {
    const [user] = await db
      .select({ pushToken: users.pushToken })
      .from(users)
      .where(eq(users.id, userId));
    if (user?.pushToken) await dependencies.pushGateway.register(userId, user.pushToken);
  },
);

export const notificationJobs: Job[] = [deliverNotification, registerPushToken];
