import { ShiftBoardScreen } from '@/screens/shifts/ShiftBoardScreen';
import { ShiftChangesScreen } from '@/screens/shifts/ShiftChangesScreen';
import { ShiftPreferencesScreen } from '@/screens/shifts/ShiftPreferencesScreen';
import { ShiftSetupScreen } from '@/screens/shifts/ShiftSetupScreen';
import { ShiftsScreen } from '@/screens/shifts/ShiftsScreen';
import type { ScreenDefinition, ScreenTable } from '../screenTable';

export type ShiftRoutes = {
  Shifts: { view?: 'mine' | 'team' } | undefined;
  ShiftPreferences: { shiftMonthId: string };
  ShiftBoard: { shiftMonthId: string };
  ShiftChanges: { shiftMonthId: string };
  ShiftSetup: { storeId: string };
};

const roles: ScreenDefinition['roles'] = ['manager', 'admin'];

export const shiftScreens: ScreenTable<ShiftRoutes> = {
  Shifts: {
    component: ShiftsScreen,
    path: 'shifts',
    tab: { icon: 'calendar', labelKey: 'shifts.tab' },
  },
  ShiftPreferences: {
    component: ShiftPreferencesScreen,
    path: 'shift-months/:shiftMonthId/preferences',
  },
  ShiftBoard: { component: ShiftBoardScreen, path: 'shift-months/:shiftMonthId/board', roles },
  ShiftChanges: {
    component: ShiftChangesScreen,
    path: 'shift-months/:shiftMonthId/changes',
    roles,
  },
  ShiftSetup: { component: ShiftSetupScreen, path: 'shift-setup/:storeId', roles },
};
