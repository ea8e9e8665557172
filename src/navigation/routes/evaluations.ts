import type { EvaluationListView } from '@/components/evaluations/list/EvaluationList';
import { EvaluationsScreen } from '@/screens/evaluations/EvaluationsScreen';
import type { ScreenTable } from '../screenTable';

export type EvaluationRoutes = {
  /** In the monthly view, `selectedId` and `storeId` are those of `MonthlyEvaluations`. */
  Evaluations: { selectedId?: string; view?: EvaluationListView; storeId?: string } | undefined;
};

export const evaluationScreens: ScreenTable<EvaluationRoutes> = {
  Evaluations: {
    component: EvaluationsScreen,
    path: 'evaluations/:selectedId?',
    tab: { icon: 'award', labelKey: 'evaluations.title' },
  },
};
