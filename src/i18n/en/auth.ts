export const auth = {
  tagline: 'Grow your team, shift by shift',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  inviteOnly: 'Noren is by invitation. If you have no account yet, ask your administrator.',
};

export const authErrors = {
  account_not_found: 'Account not found',
  wrong_credentials: 'That password doesn’t match, or the account is turned off.',
};
