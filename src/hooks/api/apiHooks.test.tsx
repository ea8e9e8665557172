import '@/i18n';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SessionProvider } from '@/contexts/SessionContext';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { openUserSession, type UserSession } from '@/services/session/openUserSession';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { buildHome } from '../../../test/factories/home';
import { buildCurrentUser } from '../../../test/factories/session';
import { createFakeServices } from '../../../test/fakeServices';
import { useApiQuery, usePrefetchApiData, useSetApiData } from './useApiQuery';
import { useWrite } from './useWrite';

const Stack = createNativeStackNavigator();
let session: UserSession;

function SignedInScreen({ children }: PropsWithChildren) {
  return (
    <SessionProvider session={session}>
      <NavigationRoot>
        <Stack.Navigator>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationRoot>
    </SessionProvider>
  );
}

async function renderSignedInHook<Result, Props>(
  server: FakeHttpServer,
  useHook: (props: Props) => Result,
) {
  const user = buildCurrentUser();
  const services = createFakeServices(server.on('GET /me', { body: user }), null);
  session = await openUserSession(services, { token: 'session-token', user }, jest.fn());
  return renderHook(useHook, { wrapper: SignedInScreen });
}

afterEach(() => session.close());

describe('useApiQuery with keepsPreviousData', () => {
  const page = { items: [], nextCursor: null, unreadCount: 1 };

  async function renderLoadedInbox() {
    const server = new FakeHttpServer().on('GET /notifications', { body: page });
    const hook = await renderSignedInHook(
      server,
      (unread?: 'true') =>
        useApiQuery('GET /notifications', { query: { unread } }, { keepsPreviousData: true }).data,
    );
    await waitFor(() => expect(hook.result.current).toEqual(page));
    return hook;
  }

  it('returns the previous result while a changed filter loads', async () => {
    const { result, rerender } = await renderLoadedInbox();

    rerender('true');

    expect(result.current).toEqual(page);
  });

  it('returns no result for a changed filter offline', async () => {
    const { result, rerender } = await renderLoadedInbox();
    await setOnline(false);

    rerender('true');

    expect(result.current).toBeUndefined();
  });
});

describe('useSetApiData', () => {
  it('is not overwritten by a read that started earlier', async () => {
    let respond = () => {};
    const server = new FakeHttpServer().on(
      'GET /home',
      () => new Promise((resolve) => (respond = () => resolve({ body: buildHome() }))),
    );
    const { result } = await renderSignedInHook(server, () => ({
      data: useApiQuery('GET /home', {}).data,
      setApiData: useSetApiData(),
    }));

    result.current.setApiData('GET /home', {}, buildHome({ unreadCount: 3 }));
    await act(async () => respond());

    await waitFor(() => expect(result.current.data?.unreadCount).toBe(3));
    expect(session.queryClient.getQueryData(['GET /home', {}])).toMatchObject({ unreadCount: 3 });
  });
});

describe('usePrefetchApiData', () => {
  it('does not request a recent result again after an invalidation', async () => {
    const server = new FakeHttpServer().on('GET /home', { body: buildHome() });
    const { result } = await renderSignedInHook(server, usePrefetchApiData);
    await result.current('GET /home', {});
    await session.queryClient.invalidateQueries();

    await result.current('GET /home', {});

    expect(server.getRequests('GET /home')).toHaveLength(1);
  });
});

describe('useWrite', () => {
  async function sendDraft({ editInFlight }: { editInFlight?: string }) {
    const server = new FakeHttpServer().on('POST /courses', async () => {
      if (editInFlight) await session.drafts.save('course', editInFlight);
      return { body: { id: 'course-1', name: 'Bar', order: 1, isArchived: false } };
    });
    const { result } = await renderSignedInHook(server, useWrite);
    await session.drafts.save('course', 'Bar');
    await act(() =>
      result.current.send(
        'POST /courses',
        { body: { name: 'Bar' } },
        { recordKey: 'courses', label: 'Add Bar', draftKey: 'course' },
      ),
    );
  }

  it('removes the draft that it sent', async () => {
    await sendDraft({});

    expect(session.drafts.get('course')).toBeUndefined();
  });

  it('keeps a draft that was edited while the request was in flight', async () => {
    await sendDraft({ editInFlight: 'Bar and cellar' });

    expect(session.drafts.get('course')).toBe('Bar and cellar');
  });
});
