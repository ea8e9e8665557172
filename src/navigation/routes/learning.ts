import type { ScreenTable } from '../screenTable';

export type LearningRoutes = Record<never, never>;

export const learningScreens: ScreenTable<LearningRoutes> = {};
