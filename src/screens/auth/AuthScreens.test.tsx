import { act, fireEvent, screen } from '@testing-library/react-native';
import { useDeviceSettings } from '@/services/deviceSettings';
import { setOnline } from '../../../test/device';
import { createAuthServer, newSession } from '../../../test/factories/auth';
import { LINK_TOKEN } from '../../../test/factories/invites';
import { mockIncomingUrls } from '../../../test/mockIncomingUrls';
import { pressButton, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const PASSWORD = 'tomato-ladle-27';
const invitePath = `invite#token=${LINK_TOKEN}`;
const resetPath = `reset-password#token=${LINK_TOKEN}`;
const goneInvite = { status: 410, error: { code: 'invite_gone' } };

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function signIn() {
  await fillField('E-mail', ' Mina@Example.com');
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

async function acceptInvite(password = PASSWORD) {
  await fillField('Choose a password', password);
  await pressButton('Accept invite');
}

async function changePassword() {
  await fillField('Current password', 'saffron-whisk-81');
  await fillField('New password', PASSWORD);
  await pressButton('Change password');
}

const findHomeTab = () => screen.findByRole('tab', { name: /^Home/ });

describe('sign-in', () => {
  it('offers no way to sign up', async () => {
    await renderApp(createAuthServer(), { user: null });

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText(/sign up|register|create/i)).not.toBeOnTheScreen();
  });

  it('sends a normalized address with the device name, and opens Home', async () => {
    const server = createAuthServer();
    await renderApp(server, { user: null });

    await signIn();

    await findHomeTab();
    expect(server.getRequests('POST /auth/login')).toMatchObject([
      { body: { email: 'mina@example.com', password: PASSWORD, deviceName: 'Test phone' } },
    ]);
  });

  it.each([
    [404, 'account_not_found', 'Account not found'],
    [401, 'wrong_credentials', 'That password doesn’t match, or the account is disabled.'],
    [429, 'too_many_attempts', 'Too many attempts. Try again in 12 min.'],
  ])('explains %i %s', async (status, code, expectedText) => {
    const error = { code, details: { retryAfterMinutes: 12 } };
    await renderApp(createAuthServer().on('POST /auth/login', { status, error }), { user: null });

    await signIn();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('signs in to the chosen company', async () => {
    const companies = [
      { id: 'company-1', name: 'Harbor Table' },
      { id: 'company-2', name: 'Juniper Kitchens' },
    ];
    const choice = {
      status: 409,
      error: { code: 'company_choice_required', details: { companies } },
    };
    const server = createAuthServer().on('POST /auth/login', choice, { body: newSession });
    await renderApp(server, { user: null });
    await signIn();

    await pressButton('Juniper Kitchens');

    await findHomeTab();
    expect(server.getRequests('POST /auth/login')[1]?.body).toMatchObject({
      companyId: 'company-2',
    });
  });

  it.each(['E-mail', 'Password'])('turns autofill of %s off on a shared tablet', async (label) => {
    await renderApp(createAuthServer(), { user: null });

    act(() => void useDeviceSettings.setState({ isSharedTablet: true }));

    expect(screen.getByLabelText(label)).toHaveProp('autoComplete', 'off');
  });

  it('says so when the server ended the session', async () => {
    const server = createAuthServer().on('GET /me/devices', {
      status: 401,
      error: { code: 'session_ended' },
    });

    await renderApp(server, { path: 'settings/devices' });

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  it('shows the company, role and store on a cold start', async () => {
    await renderApp(createAuthServer(), { user: null, path: invitePath });

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
    expect(screen.getByText('Staff')).toBeOnTheScreen();
    expect(screen.getByText('Riverside')).toBeOnTheScreen();
  });

  it('opens in the running app', async () => {
    const openUrl = mockIncomingUrls();
    await renderApp(createAuthServer(), { user: null });

    await openUrl(`https://noren.example.com/${invitePath}`);

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
  });

  it('opens from "I have an invite"', async () => {
    await renderApp(createAuthServer(), { user: null });
    await pressButton('I have an invite');

    await fillField('Link', `https://noren.example.com/${invitePath}`);
    await pressButton('Continue');

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
  });

  it('leads to Home, and is not handled a second time', async () => {
    const server = createAuthServer();
    await renderApp(server, { user: null, path: invitePath });

    await acceptInvite();

    await findHomeTab();
    expect(server.getRequests('POST /invites/preview')).toHaveLength(1);
    expect(screen.queryByText('Open this invite?')).not.toBeOnTheScreen();
  });

  it('sends no password shorter than 10 characters', async () => {
    const server = createAuthServer();
    await renderApp(server, { user: null, path: invitePath });

    await acceptInvite('too-short');

    expect(await screen.findByText(/Use at least 10 characters/)).toBeOnTheScreen();
    expect(server.getRequests('POST /invites/accept')).toEqual([]);
  });

  it('offers sign-in when it has expired', async () => {
    await renderApp(createAuthServer().on('POST /invites/preview', goneInvite), {
      user: null,
      path: invitePath,
    });
    await screen.findByText('Ask your administrator for a new invite.');

    await pressButton('Go to sign-in');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('says so when it is revoked while the form is open', async () => {
    await renderApp(createAuthServer().on('POST /invites/accept', goneInvite), {
      user: null,
      path: invitePath,
    });

    await acceptInvite();

    expect(await screen.findByText('Ask your administrator for a new invite.')).toBeOnTheScreen();
  });

  it('loads on reconnecting when it was opened offline', async () => {
    const openUrl = mockIncomingUrls();
    await renderApp(createAuthServer(), { user: null });
    await setOnline(false);
    await openUrl(`noren://${invitePath}`);
    await screen.findByText('You are offline');

    await setOnline(true);

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
  });
});

describe('a link while someone is signed in', () => {
  it('keeps the session when they decline', async () => {
    const server = createAuthServer();
    await renderApp(server, { path: invitePath });

    await pressButton('Stay signed in');

    expect(screen.queryByText('Open this invite?')).not.toBeOnTheScreen();
    expect(server.getRequests('POST /auth/logout')).toEqual([]);
  });

  it('opens after they agree to sign out', async () => {
    await renderApp(createAuthServer(), { path: invitePath });
    await screen.findByText('leo@example.com');

    await pressButton('Sign out and continue');

    expect(await screen.findByLabelText('Choose a password')).toBeOnTheScreen();
  });

  it('does not offer to sign out when it has expired', async () => {
    await renderApp(createAuthServer().on('POST /invites/preview', goneInvite), {
      path: invitePath,
    });

    await screen.findByText('This invite no longer works');

    expect(screen.queryByText('Sign out and continue')).not.toBeOnTheScreen();
  });
});

describe('passwords', () => {
  it('requests a reset for the address typed at sign-in', async () => {
    const server = createAuthServer();
    await renderApp(server, { user: null });
    await fillField('E-mail', 'mina@example.com');
    await pressButton('Forgot password?');

    await pressButton('Send the link');

    await screen.findByText('Check your e-mail');
    expect(server.getRequests('POST /auth/forgot-password')).toMatchObject([
      { body: { email: 'mina@example.com' } },
    ]);
  });

  it('offers a new link in place of an expired reset link', async () => {
    const server = createAuthServer().on('POST /auth/reset-password/preview', {
      status: 410,
      error: { code: 'reset_link_gone' },
    });

    await renderApp(server, { user: null, path: resetPath });

    expect(await screen.findByRole('button', { name: 'Send the link' })).toBeOnTheScreen();
  });

  it('confirms a changed password', async () => {
    await renderApp(createAuthServer(), { path: 'settings/password' });

    await changePassword();

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    const error = { code: 'wrong_current_password', fieldErrors: { currentPassword: 'wrong' } };
    await renderApp(createAuthServer().on('POST /auth/change-password', { status: 422, error }), {
      path: 'settings/password',
    });

    await changePassword();

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

describe('devices', () => {
  it.each([
    ['Sign out iPad', '/me/devices/session-2', 'iPad signed out'],
    ['Sign out all other devices', '/auth/logout-others', 'Other devices signed out'],
  ])('"%s" requests %s after a confirmation', async (buttonName, expectedPath, expectedToast) => {
    const server = createAuthServer();
    await renderApp(server, { path: 'settings/devices' });

    await pressButton(buttonName);
    await pressDialogButton('Sign out');

    await screen.findByText(expectedToast);
    expect(server.getRequests().map(({ path }) => path)).toContain(expectedPath);
  });
});
