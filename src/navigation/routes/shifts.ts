import type { ScreenTable } from '../screenTable';

export type ShiftRoutes = Record<never, never>;

export const shiftScreens: ScreenTable<ShiftRoutes> = {};
