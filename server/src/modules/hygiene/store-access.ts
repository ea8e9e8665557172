import type { ActorContext } from '../../context.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';
import { requireRole, type Actor } from '../auth/actor.js';
import { stores, type Store } from '../organization/tables.js';

export function requireStoreMember(actor: Actor, storeId: string): void {
  if (actor.role !== 'admin' && actor.storeId !== storeId) {
    throw createForbiddenError(
      `Requires a member of the store or an admin, received storeId=${storeId}`,
    );
  }
}

export function requireStoreManager(actor: Actor, storeId: string): void {
  requireRole(actor, 'manager', 'admin');
  requireStoreMember(actor, storeId);
}

export async function findCompanyStore(
  { db, actor }: ActorContext,
  id: string,
): Promise<Store | undefined> {
  const [store] = await db
    .select()
    .from(stores)
    .where(matchCompanyRow(stores, actor, id));
  return store;
}

/** Loads the store named in a request path, for one of its members or an admin. */
export async function getMemberStore(context: ActorContext, id: string): Promise<Store> {
  const store = await findCompanyStore(context, id);
  if (!store) throw createNotFoundError('store', id);
  requireStoreMember(context.actor, id);
  return store;
}
