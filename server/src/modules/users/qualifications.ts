import { eq } from 'drizzle-orm';
import type { ActorContext, Context } from '../../context.js';
import { countDaysBetween } from '../../dates.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { getOnlyRow, matchCompanyRow } from '../../db/queries.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { getExpiry } from './expiry.js';
import { getPlacement } from './placement.js';
import type {
  CreateQualificationInput,
  Qualification,
  UpdateQualificationInput,
} from './record-schemas.js';
import { qualifications } from './tables.js';
import { getVisibleUser } from './visibility.js';

const constraintErrors = {
  qualifications_dates_in_order: createFieldError(
    'expires',
    'expires_before_obtained',
    'expires must not be before obtained',
  ),
};

function buildQualification(
  { id, userId, name, obtained, expires }: typeof qualifications.$inferSelect,
  today: string,
): Qualification {
  const expiry = getExpiry(expires === null ? null : countDaysBetween(today, expires));
  return { id, userId, name, obtained, expires, expiry };
}

/** Earliest expiry first. The caller has checked that the actor may see the user. */
export async function selectQualifications(
  { db }: Context,
  userId: string,
  today: string,
): Promise<Qualification[]> {
  const rows = await db
    .select()
    .from(qualifications)
    .where(eq(qualifications.userId, userId))
    .orderBy(qualifications.expires, qualifications.name);
  return rows.map((row) => buildQualification(row, today));
}

export async function listQualifications(
  context: ActorContext,
  userId: string,
): Promise<Qualification[]> {
  await getVisibleUser(context, userId);
  const { today } = await getPlacement(context, userId);
  return selectQualifications(context, userId, today);
}

export async function createQualification(
  context: ActorContext,
  userId: string,
  input: CreateQualificationInput,
): Promise<Qualification> {
  const { db, actor, now } = context;
  requireRole(actor, 'admin');
  await getVisibleUser(context, userId);
  const insert = db
    .insert(qualifications)
    .values({ ...input, companyId: actor.companyId, userId, createdAt: now })
    .returning();
  const row = getOnlyRow(await mapConstraintErrors(insert, constraintErrors));
  return buildQualification(row, (await getPlacement(context, userId)).today);
}

export async function updateQualification(
  context: ActorContext,
  id: string,
  input: UpdateQualificationInput,
): Promise<Qualification> {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  const update = db
    .update(qualifications)
    .set({ ...input, name: input.name ?? qualifications.name })
    .where(matchCompanyRow(qualifications, actor, id))
    .returning();
  const [row] = await mapConstraintErrors(update, constraintErrors);
  if (!row) throw createNotFoundError('Qualification', id);
  return buildQualification(row, (await getPlacement(context, row.userId)).today);
}

export async function deleteQualification({ db, actor }: ActorContext, id: string): Promise<void> {
  requireRole(actor, 'admin');
  const { rowCount } = await db
    .delete(qualifications)
    .where(matchCompanyRow(qualifications, actor, id));
  if (!rowCount) throw createNotFoundError('Qualification', id);
}
