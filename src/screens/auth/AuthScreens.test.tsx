import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { buildInvitePreview, LINK_TOKEN } from '../../../test/factories/invites';
import { buildCurrentUser } from '../../../test/factories/session';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const PASSWORD = 'tomato-ladle-27';
const invitePath = `invite#token=${LINK_TOKEN}`;
const resetPath = `reset-password#token=${LINK_TOKEN}`;
const newSession = { token: 'new-token', user: buildCurrentUser({ id: 'user-2' }) };
const goneInvite = { status: 410, error: { code: 'invite_gone' } };

function createServer() {
  return new FakeHttpServer()
    .on('GET /me', { body: newSession.user })
    .on('POST /auth/login', { body: newSession })
    .on('POST /auth/logout', { status: 204 })
    .on('POST /auth/forgot-password', { status: 204 })
    .on('POST /invites/preview', { body: buildInvitePreview() })
    .on('POST /invites/accept', { body: newSession });
}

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

/** Returns a function that delivers a URL to the running app. Call it before rendering. */
function mockRunningLinks() {
  const listeners = new Set<(event: { url: string }) => void>();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) } as never;
  });
  return (url: string) => act(async () => listeners.forEach((listener) => listener({ url })));
}

const findHomeTab = () => screen.findByRole('tab', { name: /^Home/ });

describe('sign-in', () => {
  it('offers no way to sign up', async () => {
    await renderApp(createServer(), { user: null });

    expect(screen.queryByText(/sign up|register|create/i)).not.toBeOnTheScreen();
  });

  it('sends a normalized address with the device name, and opens Home', async () => {
    const server = createServer();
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
    await renderApp(createServer().on('POST /auth/login', { status, error }), { user: null });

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
    const server = createServer().on('POST /auth/login', choice, { body: newSession });
    await renderApp(server, { user: null });
    await signIn();

    await pressButton('Juniper Kitchens');

    await findHomeTab();
    expect(server.getRequests('POST /auth/login')[1]?.body).toMatchObject({
      companyId: 'company-2',
    });
  });

  it('says so when the server ended the session', async () => {
    const server = createServer().on('GET /me/devices', {
      status: 401,
      error: { code: 'session_ended' },
    });

    await renderApp(server, { path: 'devices' });

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  it('shows the company, role and store on a cold start', async () => {
    await renderApp(createServer(), { user: null, path: invitePath });

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
    expect(screen.getByText('Staff')).toBeOnTheScreen();
    expect(screen.getByText('Riverside')).toBeOnTheScreen();
  });

  it('opens in the running app', async () => {
    const openUrl = mockRunningLinks();
    await renderApp(createServer(), { user: null });

    await openUrl(`https://noren.example.com/${invitePath}`);

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
  });

  it('opens from "I have an invite"', async () => {
    await renderApp(createServer(), { user: null });
    await pressButton('I have an invite');

    await fillField('Link', `https://noren.example.com/${invitePath}`);
    await pressButton('Continue');

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
  });

  it('leads to Home, and is not handled a second time', async () => {
    const server = createServer();
    await renderApp(server, { user: null, path: invitePath });

    await acceptInvite();

    await findHomeTab();
    expect(server.getRequests('POST /invites/preview')).toHaveLength(1);
    expect(screen.queryByText('Open this invite?')).not.toBeOnTheScreen();
  });

  it('sends no password shorter than 10 characters', async () => {
    const server = createServer();
    await renderApp(server, { user: null, path: invitePath });

    await acceptInvite('too-short');

    expect(screen.getByText(/Use at least 10 characters/)).toBeOnTheScreen();
    expect(server.getRequests('POST /invites/accept')).toEqual([]);
  });

  it('offers sign-in when it has expired', async () => {
    await renderApp(createServer().on('POST /invites/preview', goneInvite), {
      user: null,
      path: invitePath,
    });
    await screen.findByText('Ask your administrator for a new invite.');

    await pressButton('Go to sign-in');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('says so when it is revoked while the form is open', async () => {
    await renderApp(createServer().on('POST /invites/accept', goneInvite), {
      user: null,
      path: invitePath,
    });

    await acceptInvite();

    expect(await screen.findByText('Ask your administrator for a new invite.')).toBeOnTheScreen();
  });

  it('loads on reconnecting when it was opened offline', async () => {
    const openUrl = mockRunningLinks();
    await renderApp(createServer(), { user: null });
    await setOnline(false);
    await openUrl(`noren://${invitePath}`);
    await screen.findByText('You are offline');

    await setOnline(true);

    expect(await screen.findByText('Juniper Kitchens')).toBeOnTheScreen();
  });
});

describe('a link while someone is signed in', () => {
  it('keeps the session when they decline', async () => {
    const server = createServer();
    await renderApp(server, { path: invitePath });

    await pressButton('Stay signed in');

    expect(screen.queryByText('Open this invite?')).not.toBeOnTheScreen();
    expect(server.getRequests('POST /auth/logout')).toEqual([]);
  });

  it('opens after they agree to sign out', async () => {
    await renderApp(createServer(), { path: invitePath });
    await screen.findByText('leo@example.com');

    await pressButton('Sign out and continue');

    expect(await screen.findByLabelText('Choose a password')).toBeOnTheScreen();
  });

  it('does not offer to sign out when it has expired', async () => {
    await renderApp(createServer().on('POST /invites/preview', goneInvite), { path: invitePath });

    await screen.findByText('This invite no longer works');

    expect(screen.queryByText('Sign out and continue')).not.toBeOnTheScreen();
  });
});

describe('passwords', () => {
  it('requests a reset for the address typed at sign-in', async () => {
    const server = createServer();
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
    const server = createServer().on('POST /auth/reset-password/preview', {
      status: 410,
      error: { code: 'reset_link_gone' },
    });

    await renderApp(server, { user: null, path: resetPath });

    expect(await screen.findByRole('button', { name: 'Send the link' })).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    const error = { code: 'wrong_current_password', fieldErrors: { currentPassword: 'wrong' } };
    await renderApp(createServer().on('POST /auth/change-password', { status: 422, error }), {
      path: 'change-password',
    });

    await fillField('Current password', 'wrong');
    await fillField('New password', PASSWORD);
    await pressButton('Change password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

it('signs another device out after a confirmation', async () => {
  const instant = '2027-03-10T15:00:00.000Z';
  const tablet = {
    id: 'session-2',
    deviceName: 'iPad',
    isCurrent: false,
    createdAt: instant,
    lastUsedAt: instant,
  };
  const server = createServer()
    .on('GET /me/devices', { body: { items: [tablet], nextCursor: null } })
    .on('DELETE /me/devices/{id}', { status: 204 });
  await renderApp(server, { path: 'devices' });

  await pressButton('Sign out iPad');
  const dialog = within(screen.getByTestId('confirm-dialog'));
  await act(async () => void fireEvent.press(dialog.getByRole('button', { name: 'Sign out' })));

  await waitFor(() =>
    expect(server.getRequests('DELETE /me/devices/{id}')).toMatchObject([
      { path: '/me/devices/session-2' },
    ]),
  );
});
