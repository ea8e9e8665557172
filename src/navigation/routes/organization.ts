import { AdminScreen } from '@/screens/organization/AdminScreen';
import { CoursesScreen, GradesScreen, StoresScreen } from '@/screens/organization/UnitScreens';
import type { ScreenTable, SelectionParams } from '../screenTable';

export type OrganizationRoutes = {
  Admin: undefined;
  Stores: SelectionParams;
  Grades: SelectionParams;
  Courses: SelectionParams;
};

export const organizationScreens: ScreenTable<OrganizationRoutes> = {
  Admin: { component: AdminScreen, path: 'admin', roles: ['admin'] },
  Stores: { component: StoresScreen, path: 'stores/:selectedId?', roles: ['admin'] },
  Grades: { component: GradesScreen, path: 'grades/:selectedId?', roles: ['admin'] },
  Courses: { component: CoursesScreen, path: 'courses/:selectedId?', roles: ['admin'] },
};
