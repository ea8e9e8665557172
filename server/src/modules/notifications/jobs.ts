import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';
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
