import type { ScreenTable } from '../screenTable';

export type EvaluationRoutes = Record<never, never>;

export const evaluationScreens: ScreenTable<EvaluationRoutes> = {};
