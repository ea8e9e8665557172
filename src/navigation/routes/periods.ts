import type { ScreenTable } from '../screenTable';

export type PeriodRoutes = Record<never, never>;

export const periodScreens: ScreenTable<PeriodRoutes> = {};
