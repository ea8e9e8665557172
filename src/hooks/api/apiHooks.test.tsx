import '@/i18n';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { SessionProvider } from '@/contexts/SessionContext';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { Endpoint } from '@/services/api/types';
import { openUserSession, type UserSession } from '@/services/session/openUserSession';
import { FakeHttpServer, type FakeResponse } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { buildHome } from '../../../test/factories/home';
import { buildCurrentUser } from '../../../test/factories/session';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton } from '../../../test/pressButton';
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

async function openSession(server: FakeHttpServer): Promise<void> {
  const user = buildCurrentUser();
  const services = createFakeServices(server.on('GET /me', { body: user }), null);
  session = await openUserSession(services, { token: 'session-token', user }, jest.fn());
}

async function renderSignedInHook<Result, Props>(
  server: FakeHttpServer,
  useHook: (props: Props) => Result,
) {
  await openSession(server);
  return renderHook(useHook, { wrapper: SignedInScreen });
}

function createDeferredResponse<E extends Endpoint>() {
  let respond: (response: FakeResponse<E>) => void = () => {};
  const response = new Promise<FakeResponse<E>>((resolve) => (respond = resolve));
  return { response, respond };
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
    const { response, respond } = createDeferredResponse<'GET /home'>();
    const server = new FakeHttpServer().on('GET /home', () => response);
    const { result } = await renderSignedInHook(server, () => ({
      data: useApiQuery('GET /home', {}).data,
      setApiData: useSetApiData(),
    }));

    result.current.setApiData('GET /home', {}, buildHome({ unreadCount: 3 }));
    await act(async () => respond({ body: buildHome() }));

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
  function CourseForm() {
    const form = useForm({ defaultValues: { name: 'Bar' } });
    const { send } = useWrite();
    const save = () =>
      send(
        'POST /courses',
        { body: form.getValues() },
        { recordKey: 'courses', label: 'Add Bar', form },
      );
    return <Button label="Save" onPress={save} />;
  }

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

  it('shows a field error as a toast if its form has closed', async () => {
    const { response, respond } = createDeferredResponse<'POST /courses'>();
    await openSession(new FakeHttpServer().on('POST /courses', () => response));
    render(<CourseForm />, { wrapper: SignedInScreen });
    await pressButton('Save');
    screen.rerender(<></>);

    const fieldErrors = { name: 'Invalid name' };
    await act(async () =>
      respond({ status: 422, error: { code: 'validation_failed', fieldErrors } }),
    );

    expect(await screen.findByText('Check this entry and try again.')).toBeOnTheScreen();
  });
});
