import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { SignedOutRoutes } from './routes/auth';
import type { CriteriaRoutes } from './routes/criteria';
import type { EvaluationRoutes } from './routes/evaluations';
import type { HomeRoutes } from './routes/home';
import type { HygieneRoutes } from './routes/hygiene';
import type { InviteRoutes } from './routes/invites';
import type { LearningRoutes } from './routes/learning';
import type { MonthlyEvaluationRoutes } from './routes/monthlyEvaluations';
import type { OrganizationRoutes } from './routes/organization';
import type { PeriodRoutes } from './routes/periods';
import type { ShiftRoutes } from './routes/shifts';
import type { UserRoutes } from './routes/users';

export type Routes = { Tabs: { screen: string; params?: object } | undefined } & CriteriaRoutes &
  EvaluationRoutes &
  HomeRoutes &
  HygieneRoutes &
  InviteRoutes &
  LearningRoutes &
  MonthlyEvaluationRoutes &
  OrganizationRoutes &
  PeriodRoutes &
  ShiftRoutes &
  SignedOutRoutes &
  UserRoutes;

type AppNavigation = NativeStackNavigationProp<Routes>;

/** Call it in the screen, not inside a sheet: a sheet renders outside the screen's navigator. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute().params as Routes[Name];
}
