import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@/utils/dates';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { restoreClock, returnToAppAfter } from '../../../test/device';
import { buildHome, buildTask } from '../../../test/factories/home';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

function createServer(home: Parameters<typeof buildHome>[0] = {}) {
  return new FakeHttpServer().on('GET /home', { body: buildHome(home) });
}

const listPaths = (server: FakeHttpServer) => server.getRequests().map(({ path }) => path);

afterEach(restoreClock);

describe('Home', () => {
  it('says so when nothing is waiting', async () => {
    await renderApp(createServer());

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it.each([
    ['staff', ['Home', 'Evaluations', 'Shifts', 'Learn', 'Hygiene']],
    ['manager', ['Home', 'Evaluations', 'Shifts', 'Learn', 'Hygiene', 'People']],
  ] as const)('gives role=%s the tabs %j', async (role, labels) => {
    await renderApp(createServer(), { user: { role } });

    expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(labels);
  });

  it.each([
    ['manager', 0],
    ['admin', 1],
  ] as const)('shows role=%s the way to Admin settings %i times', async (role, count) => {
    await renderApp(createServer(), { user: { role } });
    await screen.findByText('To do');

    expect(screen.queryAllByText('Admin settings')).toHaveLength(count);
  });

  it.each([
    ['first', '/evaluations/subject-1'],
    ['shift_preferences', '/shift-months/subject-1/preference'],
    ['shift_board', '/shift-months/subject-1/board'],
  ] as const)('opens a %s task at its record', async (kind, path) => {
    const server = createServer({ tasks: [buildTask(kind, { name: '2027-04' })] });
    await renderApp(server, { user: { role: 'manager' } });

    fireEvent.press(await screen.findByText(/^(Evaluate|Send|Confirm) /));

    await waitFor(() => expect(listPaths(server)).toContain(path));
  });

  it('prefetches what its tasks open, for offline use', async () => {
    const server = createServer({ tasks: [buildTask('self')] });

    await renderApp(server);

    await waitFor(() =>
      expect(listPaths(server)).toEqual(
        expect.arrayContaining([
          '/evaluations/subject-1',
          '/stores/store-1/hygiene-today',
          '/my-shifts',
        ]),
      ),
    );
  });

  it('opens a new post', async () => {
    const post = {
      id: 'post-1',
      title: 'Resting steak',
      storeName: null,
      photoPath: null,
      createdAt: '2027-01-05T15:00:00.000Z',
    };
    const server = createServer({ posts: [post] });
    await renderApp(server);

    await pressButton(/^Resting steak/);

    await waitFor(() => expect(listPaths(server)).toContain('/knowledge-posts/post-1'));
  });

  it("shows an admin the company's evaluation and hygiene progress", async () => {
    const stageCounts = { goals: 1, self: 2, first: 0, final: 0, done: 3 };
    const overview = {
      periods: [{ id: 'period-1', name: 'Oct – Mar', stageCounts, overdueCount: 0 }],
      hygiene: { storeCount: 3, submittedCount: 2, flagCount: 0 },
    };

    await renderApp(createServer({ overview }), { user: { role: 'admin' } });

    expect(await screen.findByText('3 of 6 done')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('counts waiting evaluations on their tab', async () => {
    await renderApp(
      createServer({ tasks: [buildTask('first', { totalCount: 3 }), buildTask('goals')] }),
      { user: { role: 'manager' } },
    );

    expect(await screen.findByRole('tab', { name: 'Evaluations, 4 waiting' })).toBeOnTheScreen();
  });

  it('skips a cached shift that has ended', async () => {
    const buildShift = (position: string, startsInMs: number) => ({
      id: position,
      date: '2027-03-10',
      start: '10:00',
      end: '11:00',
      position,
      startsAt: new Date(Date.now() + startsInMs).toISOString(),
      minuteCount: 60,
      isChanged: false,
    });

    await renderApp(
      createServer({ shifts: [buildShift('Grill', -2 * HOUR_MS), buildShift('Pastry', HOUR_MS)] }),
    );

    expect(await screen.findByText(/Pastry/)).toBeOnTheScreen();
    expect(screen.queryByText(/Grill/)).not.toBeOnTheScreen();
  });

  it('leads from a set-up step to its screen', async () => {
    const setup = { stores: false, grades: false, criteria: false, invites: false, period: false };
    await renderApp(createServer({ setup }), { user: { role: 'admin' } });

    fireEvent.press(await screen.findByText('Add your stores'));

    expect(await screen.findByRole('button', { name: 'Add store' })).toBeOnTheScreen();
  });

  it('loads on retry after an error', async () => {
    const failure = { status: 500, error: { code: 'internal_error' } };
    await renderApp(new FakeHttpServer().on('GET /home', failure, failure, { body: buildHome() }));

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('To do')).toBeOnTheScreen();
  });

  it('refreshes when the app returns to the foreground', async () => {
    const server = createServer();
    await renderApp(server);
    await screen.findByText('To do');
    server.on('GET /home', { body: buildHome({ tasks: [buildTask('goals')] }) });

    await returnToAppAfter(10_000);

    expect(await screen.findByText('Set your goals')).toBeOnTheScreen();
  });
});
