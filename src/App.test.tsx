import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { IDLE_TIMEOUT_MS } from '@/hooks/settings/useIdleLock';
import { getStorageKeys } from '@/services/offline/storageKeys';
import { FakeHttpServer } from '../dev/FakeHttpServer';
import { restoreClock, returnToAppAfter, setOnline } from '../test/device';
import { buildHome, buildTask } from '../test/factories/home';
import { buildCurrentUser } from '../test/factories/session';
import { pressButton, pressDialogButton } from '../test/pressButton';
import { renderApp } from '../test/renderApp';

const SETTINGS_WRITE = 'PATCH /me/notification-settings';
const cacheKey = getStorageKeys('user-1').cache;

function createServer() {
  return new FakeHttpServer()
    .on('GET /home', { body: buildHome({ tasks: [buildTask('goals')] }) })
    .on('GET /health', { body: { status: 'ok' } })
    .on('POST /auth/logout', { status: 204 })
    .on(SETTINGS_WRITE, { status: 204 });
}

async function toggleSwitch(label: string, value: boolean) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => void fireEvent(toggle, 'valueChange', value));
}

async function queueSettingsWrite() {
  await setOnline(false);
  await toggleSwitch('E-mail notifications', false);
}

async function signIn(server: FakeHttpServer, id: string) {
  const user = buildCurrentUser({ id });
  server
    .on('POST /auth/login', { body: { token: `token-of-${id}`, user } })
    .on('GET /me', { body: user });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'tomato-ladle-27');
  await pressButton('Sign in');
  await screen.findByText('Set your goals');
}

async function signInAndOpenSettings(server: FakeHttpServer, id: string) {
  await signIn(server, id);
  await pressButton('Settings');
  await screen.findByText('Unsent changes');
}

const findSignInScreen = () => screen.findByLabelText('E-mail');
const waitForSavedCache = () =>
  waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).toContain('goals'));

afterEach(restoreClock);

describe('the cache', () => {
  it('shows saved content after a restart with the server stopped', async () => {
    const server = createServer();
    const app = await renderApp(server);
    await waitForSavedCache();
    server.on('GET /home', 'timeout');

    await app.restart();

    expect(screen.getByText('Set your goals')).toBeOnTheScreen();
    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });

  it('is erased with the token after a 401', async () => {
    const server = createServer();
    const app = await renderApp(server);
    await waitForSavedCache();
    server.on('GET /me', { status: 401, error: { code: 'session_ended' } });

    await app.restart();

    await findSignInScreen();
    expect([await AsyncStorage.getItem(cacheKey), await app.services.tokenStorage.read()]).toEqual([
      null,
      null,
    ]);
  });
});

describe('a write that is queued at sign-out', () => {
  async function signOutWithQueuedWrite() {
    const server = createServer();
    await renderApp(server, { path: 'settings' });
    await queueSettingsWrite();
    await pressButton(/^Sign out/);
    await screen.findByText('Sign out with unsent changes?');
    await pressDialogButton('Sign out');
    await findSignInScreen();
    await setOnline(true);
    return server;
  }

  it('is neither shown to nor sent as the next user', async () => {
    const server = await signOutWithQueuedWrite();

    await signInAndOpenSettings(server, 'user-2');

    expect(screen.getByText('Everything has been sent')).toBeOnTheScreen();
    expect(server.getRequests(SETTINGS_WRITE)).toEqual([]);
  });

  it("goes out at its author's next sign-in", async () => {
    const server = await signOutWithQueuedWrite();
    await signInAndOpenSettings(server, 'user-2');
    await pressButton(/^Sign out/);

    await signIn(server, 'user-1');

    await waitFor(() =>
      expect(server.getRequests(SETTINGS_WRITE)).toMatchObject([
        { headers: { Authorization: 'Bearer token-of-user-1' } },
      ]),
    );
  });
});

describe('a queued write that the server refuses', () => {
  async function openRefusedWrite() {
    const server = createServer().on(
      SETTINGS_WRITE,
      { status: 403, error: { code: 'forbidden' } },
      { status: 204 },
    );
    await renderApp(server, { path: 'settings' });
    await queueSettingsWrite();
    await setOnline(true);
    await pressButton(/1 change was not saved/);
    return server;
  }

  it('is listed with the reason', async () => {
    await openRefusedWrite();

    expect(await screen.findByText('Your role doesn’t allow this.')).toBeOnTheScreen();
  });

  it('is not announced on the screen that lists it', async () => {
    await openRefusedWrite();
    await screen.findByText('Your role doesn’t allow this.');

    expect(screen.queryByText(/1 change was not saved/)).toBeNull();
  });

  it('can be retried', async () => {
    const server = await openRefusedWrite();

    await pressButton(/^Try again/);

    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
    expect(server.getRequests(SETTINGS_WRITE)).toHaveLength(2);
  });

  it('can be discarded', async () => {
    const server = await openRefusedWrite();

    await pressButton(/^Discard/);
    await pressDialogButton('Discard');

    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
    expect(server.getRequests(SETTINGS_WRITE)).toHaveLength(1);
  });
});

describe('a shared tablet', () => {
  async function startSharedTablet() {
    const server = createServer();
    const app = await renderApp(server, { path: 'settings' });
    await toggleSwitch('Shared tablet', true);
    return { server, app };
  }

  it('stays signed in, with the name on view, just short of five idle minutes', async () => {
    await startSharedTablet();

    await returnToAppAfter(IDLE_TIMEOUT_MS - 30_000);

    expect(screen.getByText('Signed in as Mina Sato')).toBeOnTheScreen();
  });

  it('signs out after five idle minutes', async () => {
    await startSharedTablet();

    await returnToAppAfter(IDLE_TIMEOUT_MS);

    expect(await findSignInScreen()).toBeOnTheScreen();
  });

  it('signs out when the app is launched again', async () => {
    const { app } = await startSharedTablet();

    await app.restart();

    expect(await findSignInScreen()).toBeOnTheScreen();
  });

  it('hides everything personal when idle offline', async () => {
    await startSharedTablet();
    await setOnline(false);

    await returnToAppAfter(IDLE_TIMEOUT_MS);

    expect(screen.getByText('Tablet locked')).toBeOnTheScreen();
    expect(screen.queryByText(/Mina|mina@/, { includeHiddenElements: true })).toBeNull();
  });

  it('sends its queue on reconnecting, and only then signs out', async () => {
    const { server } = await startSharedTablet();
    await queueSettingsWrite();
    await returnToAppAfter(IDLE_TIMEOUT_MS);

    await setOnline(true);

    await findSignInScreen();
    const writes = server.getRequests().filter(({ endpoint }) => !endpoint.startsWith('GET'));
    expect(writes.map(({ endpoint }) => endpoint)).toEqual([SETTINGS_WRITE, 'POST /auth/logout']);
  });

  it('does not apply to a personal device', async () => {
    await renderApp(createServer(), { path: 'settings' });

    await returnToAppAfter(IDLE_TIMEOUT_MS);

    expect(screen.getByText('Mina Sato')).toBeOnTheScreen();
  });
});

it('reports a rendering error and offers to try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const malformedHome = buildHome({
    tasks: [buildTask('goals', { dueDate: 'invalid' })],
  });

  await renderApp(createServer().on('GET /home', { body: malformedHome }));

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(Sentry.captureException).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'RangeError' }),
  );
  consoleError.mockRestore();
});

it('does not open the launch link again for the next user', async () => {
  const server = createServer();
  await renderApp(server, { path: 'settings' });
  await pressButton(/^Sign out/);

  await signIn(server, 'user-2');

  expect(screen.queryByText('Unsent changes')).toBeNull();
});
