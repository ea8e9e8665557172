import { screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import { buildEvaluation } from '../../../test/factories/evaluations';
import { buildNotification } from '../../../test/factories/home';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function openInbox(notification: Partial<Schemas['Notification']> = {}, unreadCount = 1) {
  const server = new FakeHttpServer()
    .on('GET /notifications', {
      body: { items: [buildNotification(notification)], nextCursor: null, unreadCount },
    })
    .on('GET /evaluations/{id}', { body: buildEvaluation() })
    .on('POST /notifications/{id}/read', { status: 204 });
  await renderApp(server, { path: 'inbox', user: { role: 'manager' } });
  await screen.findByText('Your turn');
  return server;
}

const listPaths = (server: FakeHttpServer) => server.getRequests().map(({ path }) => path);

it('marks a tapped notification read', async () => {
  const server = await openInbox();

  await pressButton(/^Your turn/);

  await waitFor(() => expect(listPaths(server)).toContain('/notifications/notification-1/read'));
});

it.each([
  ['evaluation', '/evaluations/subject-1'],
  ['period', '/periods/subject-1'],
  ['shift_preference', '/shift-months/subject-1/preference'],
  ['my_shifts', '/my-shifts'],
  ['hygiene_check', '/hygiene-checks/subject-1'],
  ['user', '/users/subject-1'],
] as const)('opens the subject of subjectType=%s', async (subjectType, path) => {
  const server = await openInbox({ subjectType, subjectId: 'subject-1' });

  await pressButton(/^Your turn/);

  await waitFor(() => expect(listPaths(server)).toContain(path));
});

it.each([1, 80])(
  'clears unreadCount=%i at once when all are marked read offline',
  async (unreadCount) => {
    await openInbox({}, unreadCount);
    await setOnline(false);

    await pressButton('Mark all read');

    expect(screen.getByRole('radio', { name: 'Unread' })).toBeOnTheScreen();
  },
);

describe('on a tablet', () => {
  beforeEach(() => setWindowSize('tablet'));

  it('shows the subject beside the list', async () => {
    await openInbox();

    await pressButton(/^Your turn/);

    expect(await screen.findByText('Self-evaluation')).toBeOnTheScreen();
    expect(screen.getByText('Inbox')).toBeOnTheScreen();
  });

  it('keeps the subject open when its notification leaves the unread list', async () => {
    const server = await openInbox();
    await pressControl('radio', /^Unread/);
    await screen.findByText('Your turn');
    server.on('GET /notifications', { body: { items: [], nextCursor: null, unreadCount: 0 } });

    await pressButton(/^Your turn/);

    await screen.findByText('You’re all caught up');
    expect(await screen.findByText('Self-evaluation')).toBeOnTheScreen();
  });
});
