import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { enqueueJobs } from '../../jobs/job.js';
import { deliverNotification } from './jobs.js';
import type { notifications } from './tables.js';

/** `title` and `body` also go out by mail, so they hold no scores, notes or reasons. */
export type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'userId' | 'title' | 'body' | 'subjectType' | 'subjectId'
>;

/** Stores the notifications and enqueues their delivery, in two statements for any number of them. */
export async function sendNotifications(
  context: Context,
  newNotifications: NewNotification[],
): Promise<void> {
  if (newNotifications.length === 0) return;
  const { rows } = await context.db.execute<{ notificationId: string }>(sql`
    insert into notifications (company_id, user_id, title, body, subject_type, subject_id, created_at)
    select users.company_id, users.id, item.title, item.body, item."subjectType", item."subjectId", ${context.now}
    from json_to_recordset(${JSON.stringify(newNotifications)}::json)
      as item("userId" uuid, title text, body text, "subjectType" notification_subject_type, "subjectId" uuid)
    join users on users.id = item."userId" and users.status = 'active'
    returning id as "notificationId"`);
  await enqueueJobs(context, deliverNotification, rows);
}
