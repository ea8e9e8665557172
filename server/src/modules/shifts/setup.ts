import { eq } from 'drizzle-orm';
import type { ActorContext, Context } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import { canManageStore, requireRole } from '../auth/actor.js';
import { getStore } from '../organization/stores.js';
import type { ShiftSetup } from './schemas.js';
import { shiftSetups } from './tables.js';

async function requireManagedStore(context: ActorContext, storeId: string): Promise<void> {
  requireRole(context.actor, 'manager', 'admin');
  if (!canManageStore(context.actor, storeId)) throw createNotFoundError('store', storeId);
  await getStore(context, storeId);
}

/** Does not authorize. A store that was never set up has no slots and no positions. */
export async function loadShiftSetup({ db }: Context, storeId: string): Promise<ShiftSetup> {
  const [setup] = await db
    .select({ slots: shiftSetups.slots, positions: shiftSetups.positions })
    .from(shiftSetups)
    .where(eq(shiftSetups.storeId, storeId));
  return setup ?? { slots: [], positions: [] };
}

export async function getShiftSetup(context: ActorContext, storeId: string): Promise<ShiftSetup> {
  await requireManagedStore(context, storeId);
  return loadShiftSetup(context, storeId);
}

export async function saveShiftSetup(
  context: ActorContext,
  storeId: string,
  { slots, positions }: ShiftSetup,
): Promise<ShiftSetup> {
  await requireManagedStore(context, storeId);
  const setup = { slots: slots.toSorted((a, b) => a.start.localeCompare(b.start)), positions };
  await context.db
    .insert(shiftSetups)
    .values({ ...setup, storeId, companyId: context.actor.companyId })
    .onConflictDoUpdate({ target: shiftSetups.storeId, set: setup });
  return setup;
}
