import { MonthlyEvaluationsScreen } from '@/screens/monthly-evaluations/MonthlyEvaluationsScreen';
import type { ScreenTable } from '../screenTable';

export type MonthlyEvaluationRoutes = {
  /** `selectedId` is `<userId>_<month>`. "Save and next" stays within `storeId`. */
  MonthlyEvaluations: { selectedId?: string; storeId?: string } | undefined;
};

export const monthlyEvaluationScreens: ScreenTable<MonthlyEvaluationRoutes> = {
  MonthlyEvaluations: {
    component: MonthlyEvaluationsScreen,
    path: 'monthly-evaluations/:selectedId?',
  },
};
