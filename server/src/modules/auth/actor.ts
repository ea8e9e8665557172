import { createForbiddenError } from '../../errors.js';
import type { Role } from '../users/tables.js';

/** The signed-in user, read from the database on every request. */
export interface Actor {
  id: string;
  sessionId: string;
  companyId: string;
  displayName: string;
  role: Role;
  storeId: string | null;
  /** The store's zone, or the company's for a user without a store. */
  timeZone: string;
  companyTimeZone: string;
}

export function requireRole(actor: Actor, ...allowedRoles: Role[]): void {
  if (!allowedRoles.includes(actor.role)) {
    throw createForbiddenError(
      `Requires role ${allowedRoles.join(' or ')}, received role=${actor.role}`,
    );
  }
}

export function canManageStore(actor: Actor, storeId: string | null): boolean {
  return (
    actor.role === 'admin' ||
    (actor.role === 'manager' && storeId !== null && actor.storeId === storeId)
  );
}
