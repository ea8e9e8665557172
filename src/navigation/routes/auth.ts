export type SignedOutRoutes = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  PasteLink: undefined;
  AccessLink: undefined;
};
