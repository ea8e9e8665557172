import type { ScreenTable } from '../screenTable';

export type UserRoutes = Record<never, never>;

export const userScreens: ScreenTable<UserRoutes> = {};
