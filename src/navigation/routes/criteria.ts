import type { ScreenTable } from '../screenTable';

export type CriteriaRoutes = Record<never, never>;

export const criteriaScreens: ScreenTable<CriteriaRoutes> = {};
