import { and, eq, or } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { matchAnyId } from '../../db/queries.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { buildEvaluatorPool, type EvaluatorPool, type Person } from './evaluator-rules.js';

export const personFields = {
  id: users.id,
  displayName: users.displayName,
  role: users.role,
  status: users.status,
  storeId: users.storeId,
};

/** Loads the admins and the managers of the stores of `people`, or of every store without it. */
export async function loadEvaluatorPool(
  { db, actor }: ActorContext,
  people?: Pick<Person, 'storeId'>[],
): Promise<EvaluatorPool> {
  const storeIds = people?.flatMap(({ storeId }) => storeId ?? []);
  const isStoreManager = and(
    eq(users.role, 'manager'),
    storeIds && matchAnyId(users.storeId, storeIds),
  );
  const evaluators = await db
    .select(personFields)
    .from(users)
    .where(
      and(
        eq(users.companyId, actor.companyId),
        eq(users.status, 'active'),
        or(eq(users.role, 'admin'), isStoreManager),
      ),
    )
    .orderBy(users.joinedAt, users.displayName, users.id);
  const storeRows = await db
    .select({ id: stores.id, evaluatorId: stores.evaluatorId })
    .from(stores)
    .where(and(eq(stores.companyId, actor.companyId), storeIds && matchAnyId(stores.id, storeIds)));
  return buildEvaluatorPool(evaluators, storeRows);
}
