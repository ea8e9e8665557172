import { setTimeout as delay } from 'node:timers/promises';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import type { Schemas } from '@/services/api/types';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import type { FakeHttpServer } from '../dev/FakeHttpServer';
import { buildCurrentUser } from './factories/session';
import { createFakeServices } from './fakeServices';

interface RenderOptions {
  /** Overrides for the signed-in user, or null to start signed out. */
  user?: Partial<Schemas['CurrentUser']> | null;
  /** The deep link path that the app starts at, such as `stores/store-1`. */
  path?: string;
  services?: Partial<PlatformServices>;
}

/** A screen remounts its controls when its data arrives, and a press on one found before that would be lost. */
async function waitForRequestsToSettle(server: FakeHttpServer): Promise<void> {
  let requestCount;
  do {
    requestCount = server.getRequests().length;
    // The first timer runs after the responses, and the second after React Query's notification of them.
    await act(() => delay(0).then(() => delay(0)));
  } while (server.getRequests().length > requestCount);
}

/** Renders the whole app against a `FakeHttpServer`. `restart` remounts it on the same device storage. */
export async function renderApp(
  server: FakeHttpServer,
  { user = {}, path, services: overrides }: RenderOptions = {},
) {
  const session = user && { token: 'session-token', user: buildCurrentUser(user) };
  if (session) server.on('GET /me', { body: session.user });
  const services = {
    ...createFakeServices(server, session && JSON.stringify(session)),
    ...overrides,
  };
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `noren://${path}` : null);

  async function mount() {
    render(<App services={services} />);
    await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
    await waitForRequestsToSettle(server);
  }

  await mount();
  return {
    services,
    async restart() {
      screen.unmount();
      await mount();
    },
  };
}
