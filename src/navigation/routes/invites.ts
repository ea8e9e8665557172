import { ImportInvitesScreen } from '@/screens/invites/ImportInvitesScreen';
import { InvitesScreen } from '@/screens/invites/InvitesScreen';
import { NewInviteScreen } from '@/screens/invites/NewInviteScreen';
import type { Schemas } from '@/services/api/types';
import type { ScreenTable } from '../screenTable';

export type InviteRoutes = {
  /** `status` is the filter that the list opens with. */
  Invites: { selectedId?: string; status?: Schemas['InviteStatusFilter'] } | undefined;
  NewInvite: undefined;
  ImportInvites: undefined;
};

export const inviteScreens: ScreenTable<InviteRoutes> = {
  Invites: { component: InvitesScreen, path: 'invites/:selectedId?', roles: ['admin'] },
  NewInvite: { component: NewInviteScreen, path: 'new-invite', roles: ['admin'] },
  ImportInvites: { component: ImportInvitesScreen, path: 'import-invites', roles: ['admin'] },
};
