import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { createFieldError } from '../../errors.js';
import { recordAccessEvents } from '../access-log/record-access-events.js';
import { requireRole } from '../auth/actor.js';
import { getReferencedUnit } from '../organization/unit-queries.js';
import { isStoreRequired } from '../users/roles.js';
import { users } from '../users/tables.js';
import { findOpenInvite } from './invite-details.js';
import { renewInvites } from './invite-lifecycle.js';
import { invitePeople } from './invite-people.js';
import { getInvite } from './invite-queries.js';
import { createInviteUrl } from './links.js';
import type { CreateInviteInput } from './schemas.js';
import { invites } from './tables.js';

const takenEmailCodes = {
  active: 'invite_email_active',
  disabled: 'invite_email_disabled',
  invited: 'invite_email_waiting',
};

/** Inviting the address of an expired or revoked invite again keeps its user and takes the new details. */
async function reinvitePerson(context: ActorContext, input: CreateInviteInput) {
  const { db, actor } = context;
  const { companyId } = actor;
  const user = getOnlyRow(
    await db
      .select()
      .from(users)
      .where(and(eq(users.companyId, companyId), eq(users.email, input.email)))
      .for('no key update'),
  );
  const inviteCondition = eq(invites.userId, user.id);
  if (user.status !== 'invited' || (await findOpenInvite(context, inviteCondition))) {
    throw createFieldError(
      'email',
      takenEmailCodes[user.status],
      `email belongs to a user with status=${user.status}`,
      {
        name: user.displayName,
      },
    );
  }

  const { role, storeId = null, gradeId = null, courseId = null } = input;
  const displayName = input.displayName || user.displayName;
  await db
    .update(users)
    .set({ displayName, role, storeId, gradeId, courseId })
    .where(eq(users.id, user.id));
  await db
    .update(invites)
    .set({ invitedById: actor.id, createdAt: context.now })
    .where(inviteCondition);
  await recordAccessEvents(context, [
    { companyId, actorId: actor.id, userId: user.id, action: 'invited' },
  ]);
  return getOnlyRow(await renewInvites(context, inviteCondition));
}

export async function createInvite(context: ActorContext, input: CreateInviteInput) {
  const { actor } = context;
  const { companyId } = actor;
  requireRole(actor, 'admin');
  for (const kind of ['store', 'grade', 'course'] as const) {
    const unitId = input[`${kind}Id`];
    if (unitId) await getReferencedUnit(context, kind, unitId);
  }
  if (!input.storeId && isStoreRequired(input.role)) {
    throw createFieldError(
      'storeId',
      'invite_store_required',
      `storeId is required for role=${input.role}`,
    );
  }

  const [newInvite] = await invitePeople(context, { companyId, invitedById: actor.id }, [input]);
  const { id } = newInvite ?? (await reinvitePerson(context, input));
  return {
    ...(await getInvite(context, id)),
    inviteUrl: await createInviteUrl(context, { id, companyId }, actor.id),
  };
}
