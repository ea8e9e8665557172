import { AccessLogScreen } from '@/screens/users/AccessLogScreen';
import { EditUserScreen } from '@/screens/users/EditUserScreen';
import { MyProfileScreen } from '@/screens/users/MyProfileScreen';
import { PeopleScreen } from '@/screens/users/PeopleScreen';
import type { ScreenTable } from '../screenTable';

/** `selectedId` is a user's id. */
export type UserRoutes = {
  People: { selectedId?: string; expiring?: boolean } | undefined;
  MyProfile: undefined;
  EditUser: { userId: string };
  AccessLog: { selectedId?: string; userId?: string } | undefined;
};

export const userScreens: ScreenTable<UserRoutes> = {
  People: {
    component: PeopleScreen,
    path: 'people/:selectedId?',
    roles: ['manager', 'admin'],
    tab: { icon: 'users', labelKey: 'users.title' },
  },
  MyProfile: { component: MyProfileScreen, path: 'profile' },
  EditUser: { component: EditUserScreen, path: 'people/:userId/edit', roles: ['admin'] },
  AccessLog: { component: AccessLogScreen, path: 'access-log/:selectedId?', roles: ['admin'] },
};
