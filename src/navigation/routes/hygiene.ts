import type { ScreenTable } from '../screenTable';

export type HygieneRoutes = Record<never, never>;

export const hygieneScreens: ScreenTable<HygieneRoutes> = {};
