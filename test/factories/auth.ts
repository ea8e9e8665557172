import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../dev/FakeHttpServer';
import { buildInvitePreview } from './invites';
import { buildCurrentUser } from './session';

export const newSession = { token: 'new-token', user: buildCurrentUser({ id: 'user-2' }) };

const tablet: Schemas['Device'] = {
  id: 'session-2',
  deviceName: 'iPad',
  isCurrent: false,
  createdAt: '2027-03-10T15:00:00.000Z',
  lastUsedAt: '2027-03-10T15:00:00.000Z',
};

/** Accepts every password and link, and lists one other device. */
export function createAuthServer() {
  return new FakeHttpServer()
    .on('GET /me', { body: newSession.user })
    .on('POST /auth/login', { body: newSession })
    .on('POST /auth/logout', { status: 204 })
    .on('POST /auth/forgot-password', { status: 204 })
    .on('POST /invites/preview', { body: buildInvitePreview() })
    .on('POST /invites/accept', { body: newSession })
    .on('POST /auth/change-password', { status: 204 })
    .on('GET /me/devices', { body: { items: [tablet], nextCursor: null } })
    .on('DELETE /me/devices/{id}', { status: 204 })
    .on('POST /auth/logout-others', { status: 204 });
}
