import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { matchAnyId } from '../../db/queries.js';
import { buildPage, buildSinglePage, parseCursor } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { canManageStore, requireRole, type Actor } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { selectAuthor } from './authors.js';
import type { FlagQuery } from './schemas.js';
import { hygieneFlags, hygieneFollowUps, type HygieneFlag } from './tables.js';

const cursorSchema = z.tuple([dateSchema, idSchema]);

function listAllowedActions(
  actor: Actor,
  flag: Pick<HygieneFlag, 'storeId' | 'resolvedAt'>,
): ('note' | 'resolve' | 'reopen')[] {
  if (!canManageStore(actor, flag.storeId)) return [];
  return ['note', flag.resolvedAt ? 'reopen' : 'resolve'];
}

/** Loads the company's flags that match `condition`, newest first, each with its follow-ups. */
export async function loadFlags(
  { db, actor }: ActorContext,
  condition: SQL | undefined,
  limit?: number,
) {
  const { id, checkId, storeId, date, item, resolvedAt } = hygieneFlags;
  const query = db
    .select({ id, checkId, storeId, storeName: stores.name, date, item, resolvedAt })
    .from(hygieneFlags)
    .innerJoin(stores, eq(stores.id, storeId))
    .where(and(eq(hygieneFlags.companyId, actor.companyId), condition))
    .orderBy(desc(date), desc(id));
  const flags = await (limit === undefined ? query : query.limit(limit));

  const followUps = await db
    .select({
      flagId: hygieneFollowUps.flagId,
      id: hygieneFollowUps.id,
      action: hygieneFollowUps.action,
      author: selectAuthor(hygieneFollowUps),
      note: hygieneFollowUps.note,
      reading: hygieneFollowUps.reading,
      photoPath: hygieneFollowUps.photoPath,
      createdAt: hygieneFollowUps.createdAt,
    })
    .from(hygieneFollowUps)
    .innerJoin(users, eq(users.id, hygieneFollowUps.userId))
    .where(
      matchAnyId(
        hygieneFollowUps.flagId,
        flags.map((flag) => flag.id),
      ),
    )
    .orderBy(hygieneFollowUps.id);

  return flags.map((flag) => ({
    ...flag,
    followUps: followUps
      .filter(({ flagId }) => flagId === flag.id)
      .map(({ flagId, ...followUp }) => followUp),
    allowedActions: listAllowedActions(actor, flag),
  }));
}

export type FlagView = Awaited<ReturnType<typeof loadFlags>>[number];

export async function listFlags(context: ActorContext, query: FlagQuery) {
  const { actor } = context;
  requireRole(actor, 'manager', 'admin');
  const storeId = query.storeId ?? (actor.role === 'admin' ? null : actor.storeId);
  if (!canManageStore(actor, storeId)) return buildSinglePage<FlagView>([]);

  const cursor = parseCursor(query.cursor, cursorSchema);
  const flags = await loadFlags(
    context,
    and(
      storeId ? eq(hygieneFlags.storeId, storeId) : undefined,
      query.resolved === true ? isNotNull(hygieneFlags.resolvedAt) : undefined,
      query.resolved === false ? isNull(hygieneFlags.resolvedAt) : undefined,
      cursor && sql`(${hygieneFlags.date}, ${hygieneFlags.id}) < (${cursor[0]}, ${cursor[1]})`,
    ),
    query.limit + 1,
  );
  return buildPage(flags, query.limit, (flag) => [flag.date, flag.id]);
}
