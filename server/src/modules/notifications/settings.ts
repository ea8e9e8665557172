import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { users } from '../users/tables.js';
import type { NotificationSettings } from './schemas.js';

export async function updateNotificationSettings(
  { db, actor, dependencies }: ActorContext,
  settings: NotificationSettings,
): Promise<void> {
  if (Object.keys(settings).length === 0) return;
  await db.update(users).set(settings).where(eq(users.id, actor.id));
  if (settings.pushToken) await dependencies.pushGateway.register(actor.id, settings.pushToken);
}
