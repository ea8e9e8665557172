import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { ActorContext, Context } from '../../context.js';
import { acquireTransactionLock } from '../../db/queries.js';
import { createNotFoundError, DomainError } from '../../errors.js';
import { canManageStore, requireRole } from '../auth/actor.js';
import { getStore } from '../organization/stores.js';
import type { SaveShiftSetupInput, ShiftSetup } from './schemas.js';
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

function normalizeSetup({ slots, positions }: ShiftSetup): ShiftSetup {
  return { slots: slots.toSorted((a, b) => a.start.localeCompare(b.start)), positions };
}

/**
 * Compares content, not a version number: a queued save that follows a refused one would expect the
 * very number that the other manager's save has taken.
 */
async function requireStoredSetup(
  context: Context,
  storeId: string,
  expectedSetup: ShiftSetup,
): Promise<void> {
  const storedSetup = await loadShiftSetup(context, storeId);
  if (isDeepStrictEqual(normalizeSetup(storedSetup), normalizeSetup(expectedSetup))) return;
  throw new DomainError(
    'conflict',
    'shift_setup_changed',
    `The stored set-up differs from expectedSetup, received storeId=${storeId}`,
  );
}

export async function saveShiftSetup(
  context: ActorContext,
  storeId: string,
  input: SaveShiftSetupInput,
): Promise<ShiftSetup> {
  await requireManagedStore(context, storeId);
  await acquireTransactionLock(context.db, `shift-setup:${storeId}`);
  if (input.expectedSetup) await requireStoredSetup(context, storeId, input.expectedSetup);

  const setup = normalizeSetup(input);
  await context.db
    .insert(shiftSetups)
    .values({ ...setup, storeId, companyId: context.actor.companyId })
    .onConflictDoUpdate({ target: shiftSetups.storeId, set: setup });
  return setup;
}
