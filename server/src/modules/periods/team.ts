import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { matchAnyId } from '../../db/queries.js';
import { createUnknownReferenceError } from '../../errors.js';
import type { Actor } from '../auth/actor.js';
import { evaluations } from '../evaluations/tables.js';
import { matchReadableEvaluations } from '../evaluations/visibility.js';
import { users } from '../users/tables.js';

/**
 * The evaluations whose progress the actor follows: the whole company for an admin, and for anyone else those
 * that they may read, without their own. Expects `users` to be the evaluated person.
 */
export function matchTeamEvaluations(actor: Actor): SQL | undefined {
  return and(
    matchReadableEvaluations(actor),
    actor.role === 'admin' ? undefined : ne(evaluations.userId, actor.id),
  );
}

/** Refuses an id of the request body's `field` that is not among the actor's team in the period. */
export async function requireTeamEvaluations(
  { db, actor }: ActorContext,
  periodId: string,
  ids: string[],
  field: string,
): Promise<void> {
  const rows = await db
    .select({ id: evaluations.id })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .where(
      and(
        eq(evaluations.periodId, periodId),
        matchAnyId(evaluations.id, ids),
        matchTeamEvaluations(actor),
      ),
    );
  const knownIds = new Set(rows.map(({ id }) => id));
  const unknownId = ids.find((id) => !knownIds.has(id));
  if (unknownId) throw createUnknownReferenceError(field, unknownId);
}
