import type { Expiry } from './record-schemas.js';

export const EXPIRY_WARNING_DAYS = 30;

/** The warning for a qualification with `daysLeft`, which is null if it never expires. */
export function getExpiry(daysLeft: number | null): Expiry | null {
  if (daysLeft === null || daysLeft > EXPIRY_WARNING_DAYS) return null;
  return { status: daysLeft < 0 ? 'expired' : 'expiring', daysLeft };
}
