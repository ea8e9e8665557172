/** What a change to a user must satisfy. The caller holds the company's lock. */
import { and, eq, ne } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { createFieldError, createForbiddenError, DomainError } from '../../errors.js';
import { getReferencedUnit } from '../organization/unit-queries.js';
import { isStoreRequired } from './roles.js';
import type { UpdateUserInput } from './schemas.js';
import { users, type User } from './tables.js';

function isActiveAdmin(user: User): boolean {
  return user.role === 'admin' && user.status === 'active';
}

/** Enabling a user who never accepted an invite makes them `invited` again. */
export function resolveStatus(user: User, status: UpdateUserInput['status']): User['status'] {
  if (status === undefined) return user.status;
  return status === 'active' && user.joinedAt === null ? 'invited' : status;
}

async function requireRemainingAdmin({ db }: ActorContext, before: User, after: User) {
  if (!isActiveAdmin(before) || isActiveAdmin(after)) return;
  const otherAdminCount = await db.$count(
    users,
    and(
      eq(users.companyId, before.companyId),
      eq(users.role, 'admin'),
      eq(users.status, 'active'),
      ne(users.id, before.id),
    ),
  );
  if (otherAdminCount === 0) {
    const message = `The last active admin cannot be disabled or demoted, received id=${before.id}`;
    const field = after.role === 'admin' ? 'status' : 'role';
    throw new DomainError('conflict', 'last_admin', message, { fieldErrors: { [field]: message } });
  }
}

/** `actor` was read before the lock was acquired, so another admin may have demoted or disabled them since. */
async function requireCurrentAdmin({ db, actor }: ActorContext) {
  const [current] = await db.select().from(users).where(eq(users.id, actor.id));
  if (!current || !isActiveAdmin(current)) {
    throw createForbiddenError('The actor is no longer an active admin');
  }
}

/** A unit can be archived while only disabled users have it, so enabling checks the unchanged units too. */
async function requireUsableUnits(context: ActorContext, before: User, after: User) {
  const isEnabled = before.status === 'disabled' && after.status !== 'disabled';
  for (const kind of ['store', 'grade', 'course'] as const) {
    const id = after[`${kind}Id`];
    if (id && (isEnabled || id !== before[`${kind}Id`])) await getReferencedUnit(context, kind, id);
  }
}

function requireStoreForRole(before: User, after: User) {
  const isChanged = before.role !== after.role || before.storeId !== after.storeId;
  if (isChanged && isStoreRequired(after.role) && after.storeId === null) {
    throw createFieldError(
      'storeId',
      'store_required',
      `storeId is required for role=${after.role}`,
    );
  }
}

export async function checkUserChange(
  context: ActorContext,
  before: User,
  after: User,
): Promise<void> {
  await requireRemainingAdmin(context, before, after);
  await requireCurrentAdmin(context);
  await requireUsableUnits(context, before, after);
  requireStoreForRole(before, after);
}
