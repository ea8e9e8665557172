import type { ResponseBody, Schemas } from '@/services/api/types';

export const LINK_TOKEN = 't'.repeat(43);

export function buildInvite(overrides: Partial<Schemas['Invite']> = {}): Schemas['Invite'] {
  return {
    id: 'invite-1',
    userId: 'user-2',
    email: 'leo@example.com',
    displayName: 'Leo Andersson',
    role: 'staff',
    storeId: 'store-1',
    storeName: 'Riverside',
    gradeName: null,
    courseName: null,
    status: 'sent',
    isAddressRejected: false,
    invitedByName: 'Alex Rivera',
    createdAt: '2027-03-10T15:00:00.000Z',
    sentAt: '2027-03-10T15:00:00.000Z',
    expiresAt: '2027-03-17T15:00:00.000Z',
    usedAt: null,
    revokedAt: null,
    allowedActions: ['resend', 'showLink', 'correctAddress', 'revoke'],
    ...overrides,
  };
}

export function buildInvitePage(
  items: Schemas['Invite'][],
  counts: Partial<Schemas['InviteCounts']> = {},
): ResponseBody<'GET /invites'> {
  const zeroCounts = { sending: 0, sent: 0, mail_failed: 0, accepted: 0, expired: 0, revoked: 0 };
  return {
    items,
    nextCursor: null,
    counts: { ...zeroCounts, not_joined: items.length, ...counts },
  };
}

export function buildInvitePreview(): Schemas['InvitePreview'] {
  const { email, displayName, role, storeName, invitedByName } = buildInvite();
  return { email, displayName, role, storeName, invitedByName, companyName: 'Juniper Kitchens' };
}

export function buildImportRow(
  overrides: Partial<Schemas['InviteImportRow']> = {},
): Schemas['InviteImportRow'] {
  const { email, displayName, role } = buildInvite();
  return { rowNumber: 2, email, displayName, role, status: 'ready', errors: [], ...overrides };
}
