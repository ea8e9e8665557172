import { ChangePasswordScreen } from '@/screens/auth/ChangePasswordScreen';
import { DevicesScreen } from '@/screens/auth/DevicesScreen';
import type { ScreenTable } from '../screenTable';

export type SignedOutRoutes = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  PasteLink: undefined;
  AccessLink: undefined;
};

export type AccountRoutes = { ChangePassword: undefined; Devices: undefined };

export const accountScreens: ScreenTable<AccountRoutes> = {
  ChangePassword: { component: ChangePasswordScreen, path: 'change-password' },
  Devices: { component: DevicesScreen, path: 'devices' },
};
