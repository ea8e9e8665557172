import { CoursesScreen, GradesScreen, StoresScreen } from '@/screens/organization/UnitScreens';
import type { ScreenTable, SelectionParams } from '../screenTable';

export type OrganizationRoutes = {
  Stores: SelectionParams;
  Grades: SelectionParams;
  Courses: SelectionParams;
};

export const organizationScreens: ScreenTable<OrganizationRoutes> = {
  Stores: { component: StoresScreen, path: 'stores/:selectedId?', roles: ['admin'] },
  Grades: { component: GradesScreen, path: 'grades/:selectedId?', roles: ['admin'] },
  Courses: { component: CoursesScreen, path: 'courses/:selectedId?', roles: ['admin'] },
};
