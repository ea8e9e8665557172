import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { defineJob, type Job } from '../../jobs/job.js';
import { findOpenInvite } from './invite-details.js';
import { renderInviteMail } from './invite-mail.js';
import { createInviteUrl } from './links.js';
import { invites } from './tables.js';

const payloadSchema = z.object({ inviteId: z.uuid(), sendCount: z.int() });

type MailPayload = z.infer<typeof payloadSchema>;

/** nodemailer's error for a permanent refusal of the recipient, which no retry can change. */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(550).max(553),
});

function matchUnsentInvite({ inviteId, sendCount }: MailPayload) {
  return and(
    eq(invites.id, inviteId),
    eq(invites.sendCount, sendCount),
    ne(invites.mailStatus, 'sent'),
  );
}

/** The row lock keeps a concurrent revoke or address change from missing the new token. */
function prepareMail(context: Context, payload: MailPayload) {
  return runInTransaction(context.dependencies.database, async (db) => {
    await db
      .select({ id: invites.id })
      .from(invites)
      .where(eq(invites.id, payload.inviteId))
      .for('no key update');
    const details = await findOpenInvite({ ...context, db }, matchUnsentInvite(payload));
    if (!details) return undefined;
    return renderInviteMail(details, await createInviteUrl({ ...context, db }, details.invite));
  });
}

async function deliverInvite(context: Context, payload: MailPayload): Promise<void> {
  const { db, now, dependencies } = context;
  const mail = await prepareMail(context, payload);
  if (!mail) return;
  try {
    await dependencies.mailer.send(mail);
  } catch (error) {
    const isRejected = recipientRejectionSchema.safeParse(error).success;
    await db
      .update(invites)
      .set({ mailStatus: isRejected ? 'rejected' : 'retrying' })
      .where(matchUnsentInvite(payload));
    if (isRejected) return;
    throw error;
  }
  await db
    .update(invites)
    .set({ mailStatus: 'sent', sentAt: now })
    .where(matchUnsentInvite(payload));
}

/** Runs after other jobs, so that an import's thousands of mails delay no reset link or notification. */
export const sendInviteMail = {
  ...defineJob('send_invite_mail', payloadSchema, deliverInvite),
  priority: 10,
};

export const inviteJobs: Job[] = [sendInviteMail];
