import { and, eq, gt, lte } from 'drizzle-orm';
import { z } from 'zod';
import { HOUR_MS } from '../../dates.js';
import { defineJob, defineScheduledJob, type Job } from '../../jobs/job.js';
import { renderMail } from '../../mail/render-mail.js';
import { getCurrentUser } from './current-user.js';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.js';
import { passwordResets, rateLimits, sessions } from './tables.js';
import { generateToken, hashToken } from './tokens.js';

export function getResetExpiry(now: Date): Date {
  return new Date(now.getTime() + HOUR_MS);
}

export const sendResetMail = defineJob(
  'send_reset_mail',
  z.object({ resetId: z.uuid() }),
  async (context, { resetId }) => {
    const { db, now, dependencies } = context;
    const token = generateToken();
    // The hour restarts at each attempt, so that a delayed mail still holds a link that lasts an hour.
    const [reset] = await db
      .update(passwordResets)
      .set({ tokenHash: hashToken(token), expiresAt: getResetExpiry(now) })
      .where(and(eq(passwordResets.id, resetId), gt(passwordResets.expiresAt, now)))
      .returning({ userId: passwordResets.userId });
    if (!reset) return;

    const { email, companyName } = await getCurrentUser(context, reset.userId);
    const mail = await renderMail({
      to: email,
      subject: `Reset your Noren password for ${companyName}`,
      heading: 'Choose a new password',
      paragraphs: [
        `We were asked to reset the password of your ${companyName} account.`,
        'Open this e-mail on your phone and tap the link. Once you choose a new password, your other devices are signed out.',
      ],
      action: {
        label: 'Reset password',
        url: `${dependencies.config.PUBLIC_URL}/reset-password#token=${token}`,
      },
      footnote:
        'This link works once, for one hour. If you did not ask for it, ignore this e-mail and your password stays the same.',
    });
    await dependencies.mailer.send(mail);
  },
);

export const deleteExpiredAuthRecords = defineScheduledJob(
  'delete_expired_auth_records',
  '40 * * * *',
  async ({ db, now }) => {
    const idleCutoff = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
    await db.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
    await db.delete(passwordResets).where(lte(passwordResets.expiresAt, now));
    await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  },
);

export const authJobs: Job[] = [sendResetMail, deleteExpiredAuthRecords];
