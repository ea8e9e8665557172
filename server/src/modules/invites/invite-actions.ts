import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { matchAnyId } from '../../db/queries.js';
import { DomainError } from '../../errors.js';
import { recordAccessEvents } from '../access-log/record-access-events.js';
import { requireRole } from '../auth/actor.js';
import { lockUser } from '../auth/user-access.js';
import { getReferencedUnit } from '../organization/unit-queries.js';
import { users } from '../users/tables.js';
import { endInvites, renewInvites } from './invite-lifecycle.js';
import { getInvite, matchInviteFilter } from './invite-queries.js';
import { createInviteUrl } from './links.js';
import type { InviteAction } from './rules.js';
import type { InviteFilter } from './schemas.js';
import { invites } from './tables.js';

/** Reads the invite again under its user's lock, because an acceptance may have just committed. */
async function lockInviteForAction(context: ActorContext, id: string, action: InviteAction) {
  await lockUser(context, (await getInvite(context, id)).userId);
  const invite = await getInvite(context, id);
  if (!invite.allowedActions.includes(action)) {
    throw new DomainError(
      'conflict',
      'invite_changed',
      `action=${action} is not allowed, status=${invite.status}`,
    );
  }
  return invite;
}

function recordInviteEvents(
  context: ActorContext,
  action: 'invite_resent' | 'invite_revoked',
  changedInvites: { userId: string }[],
): Promise<void> {
  const { companyId, id: actorId } = context.actor;
  return recordAccessEvents(
    context,
    changedInvites.map(({ userId }) => ({ companyId, actorId, userId, action })),
  );
}

export async function resendInvite(context: ActorContext, id: string) {
  await lockInviteForAction(context, id, 'resend');
  await recordInviteEvents(
    context,
    'invite_resent',
    await renewInvites(context, eq(invites.id, id)),
  );
  return getInvite(context, id);
}

/** Resends the matching invites of people who have not joined. A revoked invite is only resent singly. */
export async function resendInvites(context: ActorContext, filter: InviteFilter) {
  requireRole(context.actor, 'admin');
  if (filter.storeId) await getReferencedUnit(context, 'store', filter.storeId);
  const matches = await context.db
    .select({ id: invites.id })
    .from(users)
    .innerJoin(invites, eq(invites.userId, users.id))
    .where(
      and(
        matchInviteFilter(context, filter),
        matchInviteFilter(context, { status: 'not_joined' }),
        eq(users.status, 'invited'),
      ),
    )
    .orderBy(users.id)
    .for('no key update', { of: [users, invites] });
  const renewed = await renewInvites(
    context,
    matchAnyId(
      invites.id,
      matches.map(({ id }) => id),
    ),
  );
  await recordInviteEvents(context, 'invite_resent', renewed);
  return { resentCount: renewed.length };
}

export async function revokeInvite(context: ActorContext, id: string) {
  const invite = await lockInviteForAction(context, id, 'revoke');
  await endInvites(context, eq(invites.id, id));
  await recordInviteEvents(context, 'invite_revoked', [invite]);
  return getInvite(context, id);
}

/** Adds a link to copy or show as a QR code. The mailed link keeps working. */
export async function createInviteLink(context: ActorContext, id: string) {
  await lockInviteForAction(context, id, 'showLink');
  const { id: actorId, companyId } = context.actor;
  return { inviteUrl: await createInviteUrl(context, { id, companyId }, actorId) };
}
