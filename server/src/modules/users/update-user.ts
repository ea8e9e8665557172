import { and, eq, ne } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { recordAccessEvents } from '../access-log/record-access-events.js';
import { requireRole } from '../auth/actor.js';
import { endUserAccess, handleEmailChange } from '../auth/user-access.js';
import { deleteTokensShownTo } from '../invites/links.js';
import { getFallbackName } from '../invites/rules.js';
import { stores } from '../organization/tables.js';
import { lockAssignments } from '../periods/assignments.js';
import { applyUserChangeToEvaluations } from '../periods/user-change.js';
import { buildAccessEvents } from './access-events.js';
import { recordPlacementChange } from './career-milestones.js';
import { checkUserChange, resolveStatus } from './change-rules.js';
import { getPlacement } from './placement.js';
import { userSchema, type UpdateUserInput, type UserFields } from './schemas.js';
import { users, type User } from './tables.js';

async function lockCompanyUser({ db, actor }: ActorContext, id: string): Promise<User> {
  const [user] = await db
    .select()
    .from(users)
    .where(matchCompanyRow(users, actor, id))
    .for('no key update');
  if (!user) throw createNotFoundError('User', id);
  return user;
}

/** Unsets `user` as chosen evaluator wherever they are no longer eligible. Returns those stores' names. */
async function clearChosenEvaluator({ db }: ActorContext, user: User): Promise<string[]> {
  const isActive = user.status === 'active';
  if (isActive && user.role === 'admin') return [];
  const eligibleStoreId = isActive && user.role === 'manager' ? user.storeId : null;
  const cleared = await db
    .update(stores)
    .set({ evaluatorId: null })
    .where(
      and(
        eq(stores.companyId, user.companyId),
        eq(stores.evaluatorId, user.id),
        eligibleStoreId ? ne(stores.id, eligibleStoreId) : undefined,
      ),
    )
    .returning({ name: stores.name });
  return cleared.map(({ name }) => name);
}

/**
 * `email` is part of a unique key, so updating it blocks every insert that references the user. A submit makes such
 * inserts while it holds its evaluation's lock, so this update must follow the changes to evaluations.
 */
async function saveEmail(context: ActorContext, { id, email }: User): Promise<void> {
  await mapConstraintErrors(context.db.update(users).set({ email }).where(eq(users.id, id)), {
    users_email_unique: createFieldError('email', 'email_taken', 'Another user has this email'),
  });
  await handleEmailChange(context, { id });
}

/** Someone invited without a name is named after their address, so the name follows a corrected address. */
function resolveDisplayName(before: User, { displayName, email }: UpdateUserInput): string {
  const hasFallbackName =
    before.status === 'invited' && before.displayName === getFallbackName(before.email);
  return displayName ?? (email && hasFallbackName ? getFallbackName(email) : before.displayName);
}

/** The one path by which a user's details, role or status change, with everything that follows from it. */
export async function applyUserChange(context: ActorContext, id: string, input: UpdateUserInput) {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  // The lock covers the whole company, so two admins who act on each other are checked one after the other.
  await lockAssignments(context);
  const before = await lockCompanyUser(context, id);
  const values = {
    ...input,
    displayName: resolveDisplayName(before, input),
    status: resolveStatus(before, input.status),
  };
  const after = { ...before, ...values };
  await checkUserChange(context, before, after);

  const oldPlacement = await getPlacement(context, id);
  const { email, ...valuesWithoutEmail } = values;
  await db.update(users).set(valuesWithoutEmail).where(eq(users.id, id));
  const newPlacement = await getPlacement(context, id);

  if (after.status === 'disabled') await endUserAccess(context, id);
  if (after.status === 'disabled' || after.role !== 'admin') await deleteTokensShownTo(context, id);
  const clearedStoreNames = await clearChosenEvaluator(context, after);
  await applyUserChangeToEvaluations(context, before, after);
  if (after.email !== before.email) await saveEmail(context, after);

  const careerTexts = await recordPlacementChange(context, after, oldPlacement, newPlacement);
  await recordAccessEvents(
    context,
    buildAccessEvents(actor, { ...before, ...oldPlacement }, { ...after, ...newPlacement }),
  );
  return { before, after, clearedStoreNames, careerTexts };
}

export async function updateUser(
  context: ActorContext,
  id: string,
  input: UpdateUserInput,
): Promise<UserFields> {
  const { after } = await applyUserChange(context, id, input);
  // Parsing drops the columns that are not part of the response, such as `passwordHash`.
  return userSchema.parse(after);
}
