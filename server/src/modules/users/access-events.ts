import type { NewAccessEvent } from '../access-log/record-access-events.js';
import type { AccessChange } from '../access-log/tables.js';
import type { Actor } from '../auth/actor.js';
import type { Placement } from './placement.js';
import type { User } from './tables.js';

type UserState = User & Placement;

function listChanges(before: UserState, after: UserState): AccessChange[] {
  const textChanges = (['displayName', 'email', 'role'] as const).map((field) => ({
    field,
    from: before[field],
    to: after[field],
  }));
  const unitChanges = (['store', 'grade', 'course'] as const).map((field) => ({
    field,
    from: before[field]?.name ?? null,
    to: after[field]?.name ?? null,
  }));
  return [...textChanges, ...unitChanges].filter(({ from, to }) => from !== to);
}

/** One event for a change of anything, and none for a request that changed nothing. */
export function buildAccessEvents(
  actor: Actor,
  before: UserState,
  after: UserState,
): NewAccessEvent[] {
  const changes = listChanges(before, after);
  const event = { companyId: actor.companyId, actorId: actor.id, userId: after.id, changes };
  if (before.status !== after.status) {
    return [{ ...event, action: after.status === 'disabled' ? 'disabled' : 'enabled' }];
  }
  return changes.length > 0 ? [{ ...event, action: 'changed' }] : [];
}
