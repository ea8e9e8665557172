import { HomeScreen } from '@/screens/home/HomeScreen';
import { InboxScreen } from '@/screens/notifications/InboxScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { ScreenTable, SelectionParams } from '../screenTable';

export type SettingsSection = 'profile' | 'criteria' | 'password' | 'devices' | 'unsent-changes';

export type HomeRoutes = {
  Home: undefined;
  /** `selectedId` is `<subjectType>:<subjectId>`. */
  Inbox: SelectionParams;
  Settings: { selectedId?: SettingsSection } | undefined;
};

export const homeScreens: ScreenTable<HomeRoutes> = {
  Home: { component: HomeScreen, path: 'home', tab: { icon: 'home', labelKey: 'home.tab' } },
  Inbox: { component: InboxScreen, path: 'inbox/:selectedId?' },
  Settings: { component: SettingsScreen, path: 'settings/:selectedId?' },
};
