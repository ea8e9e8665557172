import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { createFieldError, type DomainError } from '../../errors.js';
import { users } from '../users/tables.js';
import { endOtherSessions } from './devices.js';
import { hashNewPassword, verifyPassword } from './passwords.js';
import type { ChangePasswordInput } from './schemas.js';
import { countAttempt, refundAttempt } from './throttling.js';
import { endPasswordResets, lockUser } from './user-access.js';

/** 422, not 401: the session is valid, and a 401 would sign the app out. */
function createWrongPasswordError(): DomainError {
  return createFieldError(
    'currentPassword',
    'wrong_current_password',
    'currentPassword does not match',
  );
}

/** Sets a new password, and ends every other session and any reset link. */
export async function changePassword(
  context: ActorContext,
  input: ChangePasswordInput,
): Promise<void> {
  const user = getOnlyRow(
    await context.db.select().from(users).where(eq(users.id, context.actor.id)),
  );
  const attemptKeys = { passwordByEmail: user.email };
  await countAttempt(context, attemptKeys);
  if (!user.passwordHash || !(await verifyPassword(user.passwordHash, input.currentPassword))) {
    throw createWrongPasswordError();
  }
  await refundAttempt(context, attemptKeys);
  const passwordHash = await hashNewPassword(input.password, user.email);

  await runInTransaction(context.dependencies.database, async (db) => {
    const transactionContext = { ...context, db };
    const lockedUser = await lockUser(transactionContext, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) throw createWrongPasswordError();
    await db.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await endOtherSessions(transactionContext);
    await endPasswordResets(transactionContext, user.id);
  });
}
