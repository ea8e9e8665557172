import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { DomainError } from '../../errors.js';
import { enqueueJobs } from '../../jobs/job.js';
import { companies } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { getResetExpiry, sendResetMail } from './jobs.js';
import { hashNewPassword } from './passwords.js';
import type { NewSession, SetPasswordInput } from './schemas.js';
import { startSession } from './sessions.js';
import { passwordResets } from './tables.js';
import { clearAttempts, countAttempt } from './throttling.js';
import { hashToken } from './tokens.js';
import { endUserAccess, lockUser } from './user-access.js';

/** Mails a link for each active account with this address. The outcome is the same when there is none. */
export async function requestPasswordReset(
  context: Context,
  email: string,
  clientAddress: string,
): Promise<void> {
  await countAttempt(context, { resetByIp: clientAddress, resetByEmail: email });
  await runInTransaction(context.dependencies.database, async (db) => {
    const accounts = await db
      .select({ userId: users.id, companyId: users.companyId })
      .from(users)
      .where(and(eq(users.email, email), eq(users.status, 'active')))
      .for('share');
    if (accounts.length === 0) return;
    const resets = await db
      .insert(passwordResets)
      .values(accounts.map((account) => ({ ...account, expiresAt: getResetExpiry(context.now) })))
      .returning({ resetId: passwordResets.id });
    await enqueueJobs({ ...context, db }, sendResetMail, resets);
  });
}

async function getResetAccount({ db, now }: Context, token: string) {
  const [account] = await db
    .select({ userId: users.id, email: users.email, companyName: companies.name })
    .from(passwordResets)
    .innerJoin(users, eq(users.id, passwordResets.userId))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(
        eq(passwordResets.tokenHash, hashToken(token)),
        gt(passwordResets.expiresAt, now),
        eq(users.status, 'active'),
      ),
    );
  if (!account)
    throw new DomainError('gone', 'reset_link_gone', 'token is unknown, used or expired');
  return account;
}

export async function previewPasswordReset(context: Context, token: string) {
  const { email, companyName } = await getResetAccount(context, token);
  return { email, companyName };
}

/** Sets the password, ends every session and reset link, and signs this device in. */
export async function resetPassword(
  context: Context,
  input: SetPasswordInput,
): Promise<NewSession> {
  const { userId, email } = await getResetAccount(context, input.token);
  const passwordHash = await hashNewPassword(input.password, email);

  const session = await runInTransaction(context.dependencies.database, async (db) => {
    const transactionContext = { ...context, db };
    const user = await lockUser(transactionContext, userId);
    // Checked again under the lock, so that only one of two concurrent resets succeeds.
    await getResetAccount(transactionContext, input.token);
    await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await endUserAccess(transactionContext, userId);
    return startSession(transactionContext, user, input.deviceName);
  });
  await clearAttempts(context, { passwordByEmail: email });
  return session;
}
