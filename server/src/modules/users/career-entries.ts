import { desc, eq } from 'drizzle-orm';
import type { ActorContext, Context } from '../../context.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { getOnlyRow, matchCompanyRow } from '../../db/queries.js';
import {
  createFieldError,
  createNotFoundError,
  createUnknownReferenceError,
} from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { findStore } from '../organization/stores.js';
import type {
  CareerEntry,
  CreateCareerEntryInput,
  UpdateCareerEntryInput,
} from './record-schemas.js';
import { careerEntries } from './tables.js';
import { getVisibleUser } from './visibility.js';

const careerEntryFields = {
  id: careerEntries.id,
  userId: careerEntries.userId,
  kind: careerEntries.kind,
  from: careerEntries.from,
  to: careerEntries.to,
  storeId: careerEntries.storeId,
  text: careerEntries.text,
};

const constraintErrors = {
  career_entries_dates_in_order: createFieldError(
    'to',
    'career_ends_before_start',
    'to must not be before from',
  ),
};

/** An archived store is accepted, because an entry may describe time spent at a store that has closed. */
async function requireKnownStore(context: ActorContext, storeId?: string | null): Promise<void> {
  if (storeId && !(await findStore(context, storeId))) {
    throw createUnknownReferenceError('storeId', storeId);
  }
}

/** Newest first. The caller has checked that the actor may see the user. */
export function selectCareerEntries({ db }: Context, userId: string): Promise<CareerEntry[]> {
  return db
    .select(careerEntryFields)
    .from(careerEntries)
    .where(eq(careerEntries.userId, userId))
    .orderBy(desc(careerEntries.from), desc(careerEntries.createdAt), desc(careerEntries.kind));
}

export async function listCareerEntries(
  context: ActorContext,
  userId: string,
): Promise<CareerEntry[]> {
  await getVisibleUser(context, userId);
  return selectCareerEntries(context, userId);
}

export async function createCareerEntry(
  context: ActorContext,
  userId: string,
  input: CreateCareerEntryInput,
): Promise<CareerEntry> {
  const { db, actor, now } = context;
  requireRole(actor, 'admin');
  await getVisibleUser(context, userId);
  await requireKnownStore(context, input.storeId);
  const insert = db
    .insert(careerEntries)
    .values({ ...input, companyId: actor.companyId, userId, kind: 'manual', createdAt: now })
    .returning(careerEntryFields);
  return getOnlyRow(await mapConstraintErrors(insert, constraintErrors));
}

export async function updateCareerEntry(
  context: ActorContext,
  id: string,
  input: UpdateCareerEntryInput,
): Promise<CareerEntry> {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  await requireKnownStore(context, input.storeId);
  const update = db
    .update(careerEntries)
    .set({ ...input, text: input.text ?? careerEntries.text })
    .where(matchCompanyRow(careerEntries, actor, id))
    .returning(careerEntryFields);
  const [entry] = await mapConstraintErrors(update, constraintErrors);
  if (!entry) throw createNotFoundError('Career entry', id);
  return entry;
}

export async function deleteCareerEntry({ db, actor }: ActorContext, id: string): Promise<void> {
  requireRole(actor, 'admin');
  const { rowCount } = await db
    .delete(careerEntries)
    .where(matchCompanyRow(careerEntries, actor, id));
  if (!rowCount) throw createNotFoundError('Career entry', id);
}
