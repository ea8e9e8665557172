import type { ScreenTable } from '../screenTable';

export type MonthlyEvaluationRoutes = Record<never, never>;

export const monthlyEvaluationScreens: ScreenTable<MonthlyEvaluationRoutes> = {};
