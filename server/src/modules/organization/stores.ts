import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { getOnlyRow, matchCompanyRow } from '../../db/queries.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { moveShiftsToTimeZone } from '../shifts/time-zone-change.js';
import { matchStoreManagers } from '../users/roles.js';
import { users } from '../users/tables.js';
import type { CreateStoreInput, StoreDetail, StoreSummary, UpdateStoreInput } from './schemas.js';
import { stores } from './tables.js';
import { buildNameErrors, selectNextOrder, updateUnit } from './unit-changes.js';
import { getUnitDetail, selectUnitFields } from './unit-queries.js';

const storeFields = {
  ...selectUnitFields('store'),
  timeZone: stores.timeZone,
  evaluatorId: stores.evaluatorId,
};

export function listStores({ db, actor }: ActorContext): Promise<StoreSummary[]> {
  return db
    .select(storeFields)
    .from(stores)
    .where(eq(stores.companyId, actor.companyId))
    .orderBy(stores.order, stores.name);
}

export async function findStore(
  { db, actor }: ActorContext,
  id: string,
): Promise<StoreSummary | undefined> {
  const [store] = await db
    .select(storeFields)
    .from(stores)
    .where(matchCompanyRow(stores, actor, id));
  return store;
}

export async function getStore(context: ActorContext, id: string): Promise<StoreSummary> {
  const store = await findStore(context, id);
  if (!store) throw createNotFoundError('store', id);
  return store;
}

export async function getStoreDetail(context: ActorContext, id: string): Promise<StoreDetail> {
  return {
    ...(await getUnitDetail(context, 'store', id)),
    ...(await getStore(context, id)),
    evaluatorCandidates: await listEvaluatorCandidates(context, id),
  };
}

export async function createStore(
  { db, actor }: ActorContext,
  input: CreateStoreInput,
): Promise<StoreSummary> {
  requireRole(actor, 'admin');
  const insert = db
    .insert(stores)
    .values({
      ...input,
      companyId: actor.companyId,
      order: input.order ?? selectNextOrder('store', actor.companyId),
      timeZone: input.timeZone ?? actor.companyTimeZone,
    })
    .returning(storeFields);
  return getOnlyRow(await mapConstraintErrors(insert, buildNameErrors('store')));
}

export async function updateStore(
  context: ActorContext,
  id: string,
  input: UpdateStoreInput,
): Promise<StoreSummary> {
  const { timeZone, evaluatorId, ...unitInput } = input;
  await updateUnit(context, 'store', id, unitInput);

  if (evaluatorId) {
    const candidates = await listEvaluatorCandidates(context, id);
    if (!candidates.some((candidate) => candidate.id === evaluatorId)) {
      throw createFieldError(
        'evaluatorId',
        'evaluator_not_eligible',
        `evaluatorId must be an active manager of the store or an admin, received evaluatorId=${evaluatorId}`,
      );
    }
  }
  if (timeZone !== undefined) await moveShiftsToTimeZone(context, id, timeZone);
  if (timeZone !== undefined || evaluatorId !== undefined) {
    await context.db.update(stores).set({ timeZone, evaluatorId }).where(eq(stores.id, id));
  }
  return getStore(context, id);
}

function listEvaluatorCandidates({ db, actor }: ActorContext, storeId: string) {
  return db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(matchStoreManagers(actor.companyId, storeId))
    .orderBy(users.role, users.displayName);
}
