import { HomeScreen } from '@/screens/home/HomeScreen';
import type { ScreenTable } from '../screenTable';

export type HomeRoutes = { Home: undefined; UnsentChanges: undefined };

export const homeScreens: Partial<ScreenTable<HomeRoutes>> = {
  Home: { component: HomeScreen, path: 'home', tab: { icon: 'home', labelKey: 'home.tab' } },
};
