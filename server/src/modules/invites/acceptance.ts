import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { DomainError } from '../../errors.js';
import { hashNewPassword } from '../auth/passwords.js';
import type { NewSession } from '../auth/schemas.js';
import { startSession } from '../auth/sessions.js';
import { hashToken } from '../auth/tokens.js';
import { lockUser } from '../auth/user-access.js';
import { recordJoining } from '../users/career-milestones.js';
import { users } from '../users/tables.js';
import { findOpenInvite, type InviteDetails } from './invite-details.js';
import { deleteInviteTokens } from './links.js';
import { getFallbackName } from './rules.js';
import type { AcceptInviteInput, InvitePreview } from './schemas.js';
import { invites, inviteTokens } from './tables.js';

async function getInviteByToken(context: Context, token: string): Promise<InviteDetails> {
  const inviteIds = context.db
    .select({ inviteId: inviteTokens.inviteId })
    .from(inviteTokens)
    .where(eq(inviteTokens.tokenHash, hashToken(token)));
  const details = await findOpenInvite(context, inArray(invites.id, inviteIds));
  if (!details) {
    throw new DomainError(
      'gone',
      'invite_gone',
      'token is unknown, used, expired, revoked or replaced',
    );
  }
  return details;
}

export async function previewInvite(context: Context, token: string): Promise<InvitePreview> {
  const { user, companyName, storeName, invitedByName } = await getInviteByToken(context, token);
  const { email, role } = user;
  const displayName = user.displayName === getFallbackName(email) ? null : user.displayName;
  return { email, displayName, role, companyName, storeName, invitedByName };
}

export async function acceptInvite(
  context: Context,
  input: AcceptInviteInput,
): Promise<NewSession> {
  const { invite, user } = await getInviteByToken(context, input.token);
  const passwordHash = await hashNewPassword(input.password, user.email);

  return runInTransaction(context.dependencies.database, async (db) => {
    const transactionContext = { ...context, db };
    await lockUser(transactionContext, user.id);
    // Checked again under the lock, so that only one of two concurrent acceptances succeeds.
    await getInviteByToken(transactionContext, input.token);

    await db.update(invites).set({ usedAt: context.now }).where(eq(invites.id, invite.id));
    await deleteInviteTokens(transactionContext, [invite.id]);
    const joinedUser = getOnlyRow(
      await db
        .update(users)
        .set({
          status: 'active',
          passwordHash,
          joinedAt: context.now,
          displayName: input.displayName || undefined,
        })
        .where(eq(users.id, user.id))
        .returning(),
    );
    await recordJoining(transactionContext, joinedUser);
    return startSession(transactionContext, joinedUser, input.deviceName);
  });
}
