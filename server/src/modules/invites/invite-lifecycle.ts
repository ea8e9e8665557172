import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { enqueueJobs } from '../../jobs/job.js';
import { sendInviteMail } from './jobs.js';
import { deleteInviteTokens, getInviteExpiry } from './links.js';
import { invites } from './tables.js';

/** Ends the links of the matching unused invites, restarts their lifetime and mails new links. */
export async function renewInvites(context: Context, condition: SQL | undefined) {
  const renewed = await context.db
    .update(invites)
    .set({
      mailStatus: 'sending',
      sendCount: sql`${invites.sendCount} + 1`,
      sentAt: null,
      expiresAt: getInviteExpiry(context.now),
      revokedAt: null,
    })
    .where(and(condition, isNull(invites.usedAt)))
    .returning({ id: invites.id, userId: invites.userId, sendCount: invites.sendCount });
  await deleteInviteTokens(
    context,
    renewed.map(({ id }) => id),
  );
  await enqueueJobs(
    context,
    sendInviteMail,
    renewed.map(({ id, sendCount }) => ({ inviteId: id, sendCount })),
  );
  return renewed;
}

/** Marks the matching unused invites revoked and ends their links. */
export async function endInvites(context: Context, condition: SQL | undefined): Promise<void> {
  const ended = await context.db
    .update(invites)
    .set({ revokedAt: context.now })
    .where(and(condition, isNull(invites.usedAt), isNull(invites.revokedAt)))
    .returning({ id: invites.id });
  await deleteInviteTokens(
    context,
    ended.map(({ id }) => id),
  );
}
