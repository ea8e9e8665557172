import { HomeScreen } from '@/screens/home/HomeScreen';
import { InboxScreen } from '@/screens/notifications/InboxScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UnsentChangesScreen } from '@/screens/settings/UnsentChangesScreen';
import type { ScreenTable } from '../screenTable';

export type HomeRoutes = {
  Home: undefined;
  Inbox: undefined;
  Settings: undefined;
  UnsentChanges: undefined;
};

export const homeScreens: ScreenTable<HomeRoutes> = {
  Home: { component: HomeScreen, path: 'home', tab: { icon: 'home', labelKey: 'home.tab' } },
  Inbox: { component: InboxScreen, path: 'inbox' },
  Settings: { component: SettingsScreen, path: 'settings' },
  UnsentChanges: { component: UnsentChangesScreen, path: 'unsent-changes' },
};
