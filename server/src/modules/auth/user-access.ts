import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { endInvites, renewInvites } from '../invites/invite-lifecycle.js';
import { invites } from '../invites/tables.js';
import { users, type User } from '../users/tables.js';
import { passwordResets, sessions } from './tables.js';

/** Serializes changes to one user's access. Take it before touching their invite, sessions or resets. */
export async function lockUser({ db }: Context, userId: string): Promise<User> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

export async function endPasswordResets({ db }: Context, userId: string): Promise<void> {
  await db.delete(passwordResets).where(eq(passwordResets.userId, userId));
}

/** Ends the user's sessions, invite and reset links. Enabling the user again revives none of them. */
export async function endUserAccess(context: Context, userId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.userId, userId));
  await endPasswordResets(context, userId);
  await endInvites(context, eq(invites.userId, userId));
}

/** Ends the links mailed to the old address, and sends a waiting invite to the new one. */
export async function handleEmailChange(context: Context, user: { id: string }): Promise<void> {
  await endPasswordResets(context, user.id);
  await renewInvites(context, and(eq(invites.userId, user.id), isNull(invites.revokedAt)));
}
