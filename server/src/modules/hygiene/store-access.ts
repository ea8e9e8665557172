import type { ActorContext } from '../../context.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createNotFoundError } from '../../errors.js';
import type { Actor } from '../auth/actor.js';
import { stores, type Store } from '../organization/tables.js';

/** True for the store's own people, whatever their role, and for admins. */
export function canAccessStore(actor: Actor, storeId: string): boolean {
  return actor.role === 'admin' || actor.storeId === storeId;
}

/** Treats a store that the actor cannot access like an unknown one. */
export async function findAccessibleStore(
  { db, actor }: ActorContext,
  id: string,
): Promise<Store | undefined> {
  if (!canAccessStore(actor, id)) return undefined;
  const [store] = await db
    .select()
    .from(stores)
    .where(matchCompanyRow(stores, actor, id));
  return store;
}

/** Loads the store that a request path names. */
export async function getAccessibleStore(context: ActorContext, id: string): Promise<Store> {
  const store = await findAccessibleStore(context, id);
  if (!store) throw createNotFoundError('store', id);
  return store;
}
