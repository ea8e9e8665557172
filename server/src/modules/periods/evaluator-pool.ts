import { and, eq, ne } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { buildEvaluatorPool, type EvaluatorPool } from './evaluator-rules.js';

export const personFields = {
  id: users.id,
  displayName: users.displayName,
  role: users.role,
  status: users.status,
  storeId: users.storeId,
};

export async function loadEvaluatorPool({ db, actor }: ActorContext): Promise<EvaluatorPool> {
  const evaluators = await db
    .select(personFields)
    .from(users)
    .where(
      and(
        eq(users.companyId, actor.companyId),
        eq(users.status, 'active'),
        ne(users.role, 'staff'),
      ),
    )
    .orderBy(users.joinedAt, users.displayName, users.id);
  const storeRows = await db
    .select({ id: stores.id, evaluatorId: stores.evaluatorId })
    .from(stores)
    .where(eq(stores.companyId, actor.companyId));
  return buildEvaluatorPool(evaluators, storeRows);
}
