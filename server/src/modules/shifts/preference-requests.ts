import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { formatDate, formatMonth } from '../../dates.js';
import { matchAnyId } from '../../db/queries.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { users } from '../users/tables.js';
import { shiftMonths, shiftPreferences } from './tables.js';

const titleBuilders = {
  opened: (month: string) => `Shift preferences for ${month} are open`,
  moved: (month: string) => `New deadline for your ${month} preferences`,
  reminder: (month: string) => `Reminder: send your ${month} preferences`,
};

/** Notifies the members who have not submitted, except `senderId`, and returns how many they are. */
export async function requestPreferences(
  context: Context,
  shiftMonthIds: string[],
  reason: keyof typeof titleBuilders,
  senderId?: string,
): Promise<number> {
  const recipients = await context.db
    .select({
      userId: users.id,
      shiftMonthId: shiftMonths.id,
      month: shiftMonths.month,
      prefDeadline: shiftMonths.prefDeadline,
    })
    .from(shiftMonths)
    .innerJoin(users, and(eq(users.storeId, shiftMonths.storeId), eq(users.status, 'active')))
    .leftJoin(
      shiftPreferences,
      and(eq(shiftPreferences.shiftMonthId, shiftMonths.id), eq(shiftPreferences.userId, users.id)),
    )
    .where(
      and(
        matchAnyId(shiftMonths.id, shiftMonthIds),
        isNull(shiftPreferences.id),
        senderId ? ne(users.id, senderId) : undefined,
      ),
    );

  await sendNotifications(
    context,
    recipients.map(({ userId, shiftMonthId, month, prefDeadline }) => ({
      userId,
      title: titleBuilders[reason](formatMonth(month)),
      body: `Tell your manager when you can work by the end of ${formatDate(prefDeadline)}.`,
      subjectType: 'shift_preference',
      subjectId: shiftMonthId,
    })),
  );
  return recipients.length;
}
