import { randomUUID } from 'node:crypto';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { matchCompanyRow, matchSearch } from '../../db/queries.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { requireRole, type Actor } from '../auth/actor.js';
import { holdMedia, releaseMedia } from '../media/holding.js';
import { stores } from '../organization/tables.js';
import { getReferencedUnit } from '../organization/unit-queries.js';
import { users } from '../users/tables.js';
import type { CreatePostInput, PostQuery, UpdatePostInput } from './schemas.js';
import { knowledgePosts } from './tables.js';

const cursorSchema = z.tuple([instantSchema, idSchema]);

function canChangePost(actor: Actor, authorId: string): boolean {
  return actor.role === 'admin' || actor.id === authorId;
}

async function selectPosts({ db, actor }: ActorContext, condition: SQL | undefined, limit: number) {
  const { id, title, body, photoPaths, authorId, storeId, createdAt, editedAt } = knowledgePosts;
  const postFields = { id, title, body, photoPaths, authorId, storeId, createdAt, editedAt };
  const rows = await db
    .select({ ...postFields, authorName: users.displayName, storeName: stores.name })
    .from(knowledgePosts)
    .innerJoin(users, eq(users.id, authorId))
    .leftJoin(stores, eq(stores.id, storeId))
    .where(condition)
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    allowedActions: canChangePost(actor, row.authorId) ? ['edit' as const, 'delete' as const] : [],
  }));
}

/** Newest first. Each word of `search` must occur somewhere in the title or the body. */
export async function listPosts(context: ActorContext, query: PostQuery) {
  const { id, companyId, storeId, searchText, createdAt } = knowledgePosts;
  const cursor = parseCursor(query.cursor, cursorSchema);
  const words = query.search?.match(/\S+/g) ?? [];
  const condition = and(
    eq(companyId, context.actor.companyId),
    query.storeId ? eq(storeId, query.storeId) : undefined,
    ...words.map((word) => matchSearch(searchText, word)),
    cursor && sql`(${createdAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`,
  );
  const posts = await selectPosts(context, condition, query.limit + 1);
  return buildPage(posts, query.limit, (post) => [post.createdAt, post.id]);
}

export async function getPost(context: ActorContext, id: string) {
  const [post] = await selectPosts(context, matchCompanyRow(knowledgePosts, context.actor, id), 1);
  if (!post) throw createNotFoundError('Knowledge post', id);
  return post;
}

async function getChangeablePost(context: ActorContext, id: string) {
  const post = await getPost(context, id);
  if (!canChangePost(context.actor, post.authorId)) {
    throw createForbiddenError(`Only the author or an admin may change a post, received id=${id}`);
  }
  return post;
}

function holdPhotos(context: ActorContext, postId: string, storagePaths: string[]) {
  return holdMedia(context, {
    holderId: `post:${postId}`,
    kind: 'photo',
    storagePaths,
    field: 'photoPaths',
  });
}

export async function createPost(context: ActorContext, input: CreatePostInput) {
  const { db, actor, now } = context;
  requireRole(actor, 'manager', 'admin');
  if (input.storeId) await getReferencedUnit(context, 'store', input.storeId);

  const { id = randomUUID(), photoPaths = [] } = input;
  await db
    .insert(knowledgePosts)
    .values({ ...input, id, companyId: actor.companyId, authorId: actor.id, createdAt: now });
  await holdPhotos(context, id, photoPaths);
  return getPost(context, id);
}

export async function updatePost(context: ActorContext, id: string, input: UpdatePostInput) {
  const post = await getChangeablePost(context, id);
  // An unchanged tag stays valid after its store is archived.
  if (input.storeId && input.storeId !== post.storeId) {
    await getReferencedUnit(context, 'store', input.storeId);
  }

  await context.db
    .update(knowledgePosts)
    .set({ ...input, editedAt: context.now })
    .where(eq(knowledgePosts.id, id));
  if (input.photoPaths) await holdPhotos(context, id, input.photoPaths);
  return getPost(context, id);
}

export async function deletePost(context: ActorContext, id: string): Promise<void> {
  await getChangeablePost(context, id);
  await context.db.delete(knowledgePosts).where(eq(knowledgePosts.id, id));
  await releaseMedia(context, `post:${id}`);
}
