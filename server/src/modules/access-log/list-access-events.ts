import { and, desc, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { findSparseIds, matchAnyId, matchSearch } from '../../db/queries.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { instantSchema } from '../../http/schemas.js';
import { requireRole } from '../auth/actor.js';
import { users } from '../users/tables.js';
import type { AccessEventQuery } from './schemas.js';
import { accessEvents } from './tables.js';

const cursorSchema = z.tuple([instantSchema, z.int()]);

const actors = alias(users, 'actors');

async function matchUserOrActor({ db, actor }: ActorContext, search: string) {
  const isMatch = matchSearch(users.searchText, search);
  const userIds = await findSparseIds(
    db,
    sql`select id from ${users} where ${users.companyId} = ${actor.companyId} and ${isMatch}`,
  );
  return userIds
    ? or(matchAnyId(accessEvents.userId, userIds), matchAnyId(accessEvents.actorId, userIds))
    : or(isMatch, matchSearch(actors.searchText, search));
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
