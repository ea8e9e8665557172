import { and, desc, eq, inArray, or, sql, type Column } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { findSparseIds, matchAnyId } from '../../db/queries.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { instantSchema } from '../../http/schemas.js';
import { requireRole } from '../auth/actor.js';
import { matchUserFilter } from '../users/search.js';
import { users } from '../users/tables.js';
import type { AccessEventQuery } from './schemas.js';
import { accessEvents } from './tables.js';

const cursorSchema = z.tuple([instantSchema, z.int()]);

const actors = alias(users, 'actors');

/** Finds the people first, so that an event that does not match costs no join. */
async function matchUserOrActor(context: ActorContext, search: string) {
  const matches = context.db
    .select({ id: users.id })
    .from(users)
    .where(matchUserFilter(context, { search }));
  const userIds = await findSparseIds(context.db, matches);
  const matchPerson = (column: Column) =>
    userIds ? matchAnyId(column, userIds) : inArray(column, matches);
  return or(matchPerson(accessEvents.userId), matchPerson(accessEvents.actorId));
}

/** Newest first. */
export async function listAccessEvents(context: ActorContext, query: AccessEventQuery) {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  const cursor = parseCursor(query.cursor, cursorSchema);
  const { id, action, changes, createdAt } = accessEvents;
  const rows = await db
    .select({
      id,
      action,
      actor: { id: actors.id, name: actors.displayName },
      user: { id: users.id, name: users.displayName },
      changes,
      createdAt,
    })
    .from(accessEvents)
    .innerJoin(users, eq(users.id, accessEvents.userId))
    .leftJoin(actors, eq(actors.id, accessEvents.actorId))
    .where(
      and(
        eq(accessEvents.companyId, actor.companyId),
        query.userId ? eq(accessEvents.userId, query.userId) : undefined,
        query.action ? eq(action, query.action) : undefined,
        query.search ? await matchUserOrActor(context, query.search) : undefined,
        cursor && sql`(${createdAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}
