import type { User } from '../users/tables.js';
import type { InviteStatus } from './schemas.js';

export type InviteAction = 'resend' | 'showLink' | 'correctAddress' | 'revoke';

export const NOT_JOINED_STATUSES: InviteStatus[] = ['sending', 'sent', 'mail_failed', 'expired'];

export function listAllowedActions(
  status: InviteStatus,
  userStatus: User['status'],
): InviteAction[] {
  if (userStatus !== 'invited') return [];
  if (status === 'revoked') return ['resend'];
  if (status === 'expired') return ['resend', 'correctAddress', 'revoke'];
  return ['resend', 'showLink', 'correctAddress', 'revoke'];
}

/** Stands in for the name of a person who was invited without one, until they accept. */
export function getFallbackName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), 100));
}
