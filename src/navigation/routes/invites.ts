import type { ScreenTable } from '../screenTable';

export type InviteRoutes = Record<never, never>;

export const inviteScreens: ScreenTable<InviteRoutes> = {};
