import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import { evaluations } from '../evaluations/tables.js';
import { users } from '../users/tables.js';

/** The evaluations whose progress the actor follows. Expects `users` to be the evaluated person. */
export function matchTeamEvaluations(actor: Actor): SQL | undefined {
  const isInCompany = eq(evaluations.companyId, actor.companyId);
  if (actor.role === 'admin') return isInCompany;
  if (actor.role === 'staff' || actor.storeId === null) return sql`false`;
  return and(
    isInCompany,
    ne(evaluations.userId, actor.id),
    eq(users.storeId, actor.storeId),
    or(eq(users.role, 'staff'), eq(evaluations.evaluatorId, actor.id)),
  );
}
