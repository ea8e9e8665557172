import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import {
  buildInterview,
  buildProfileEvaluation,
  buildQualification,
  buildUserSummary,
  createUsersServer,
} from '../../../test/factories/users';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const manager = { role: 'manager' } as const;

describe('the list', () => {
  const getLastQuery = (server: FakeHttpServer) => server.getRequests('GET /users').at(-1)?.query;

  it('searches for what is typed', async () => {
    const server = createUsersServer();
    await renderApp(server, { user: manager, path: 'people' });

    fireEvent.changeText(screen.getByLabelText('Search by name or e-mail'), ' 髙橋 ');

    await waitFor(() => expect(getLastQuery(server)).toMatchObject({ search: '髙橋' }));
  });

  it('filters by the chosen grade', async () => {
    const server = createUsersServer();
    await renderApp(server, { user: manager, path: 'people' });

    await pressButton('Grade');
    await pressControl('radio', 'Senior');

    await waitFor(() => expect(getLastQuery(server)).toMatchObject({ gradeId: 'grade-2' }));
  });

  it('opens filtered for a link to expiring qualifications', async () => {
    const server = createUsersServer();

    await renderApp(server, { user: manager, path: 'people?expiring=true' });

    expect(getLastQuery(server)).toMatchObject({ expiring: 'true' });
  });

  it('marks a person whose qualification is expiring', async () => {
    const items = [buildUserSummary({ expiry: { status: 'expiring', daysLeft: 12 } })];
    const server = createUsersServer().on('GET /users', { body: { items, nextCursor: null } });

    await renderApp(server, { user: manager, path: 'people' });

    expect(await screen.findByText('Qualification: 12 days left')).toBeOnTheScreen();
  });

  it('mounts only the rows near the viewport among 6,000', async () => {
    const items = Array.from({ length: 6000 }, (_, index) =>
      buildUserSummary({ id: `person-${index}`, displayName: `Person ${index}` }),
    );
    const server = createUsersServer().on('GET /users', { body: { items, nextCursor: null } });

    await renderApp(server, { user: admin, path: 'people' });

    expect((await screen.findAllByText(/^Person \d+$/)).length).toBeLessThan(40);
  });

  it('offers a manager neither inviting nor the export', async () => {
    await renderApp(createUsersServer(), { user: manager, path: 'people' });

    expect(
      screen.queryByRole('button', { name: /Invite someone|More actions/ }),
    ).not.toBeOnTheScreen();
  });

  it('shares the export of the filtered list', async () => {
    const server = createUsersServer().on('GET /users/export', { body: undefined });
    const { services } = await renderApp(server, { user: admin, path: 'people?expiring=true' });

    await pressButton('More actions');
    await pressButton(/^Export this list/);

    await waitFor(() => expect(services.files.share).toHaveBeenCalled());
    expect(server.getRequests('GET /users/export')).toMatchObject([
      { query: { expiring: 'true' } },
    ]);
  });

  it('stays beside the profile on a tablet', async () => {
    setWindowSize('tablet');
    await renderApp(createUsersServer(), { user: manager, path: 'people' });

    fireEvent.press(await screen.findByText('Kei Tanaka'));

    expect(await screen.findByText('Career')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search by name or e-mail')).toBeOnTheScreen();
  });
});

describe('the profile', () => {
  it.each([
    [{ status: 'expiring', daysLeft: 30 }, '30 days left', /expires in 30 days/],
    [{ status: 'expiring', daysLeft: 0 }, 'Expires today', /expires today/],
    [{ status: 'expired', daysLeft: -1 }, 'Expired', /expired on/],
  ] as const)('warns about expiry=%j', async (expiry, badge, banner) => {
    const server = createUsersServer({ qualifications: [buildQualification({ expiry })] });

    await renderApp(server, { user: manager, path: 'people/user-2' });

    expect(await screen.findByText(badge)).toBeOnTheScreen();
    expect(screen.getByText(banner)).toBeOnTheScreen();
  });

  it('has no interviews and no actions as My profile', async () => {
    await renderApp(createUsersServer({ id: 'user-1', interviews: null, allowedActions: [] }), {
      path: 'profile',
    });

    expect(await screen.findByText('Career')).toBeOnTheScreen();
    expect(screen.queryByText(/interview|Manage/i)).not.toBeOnTheScreen();
  });

  it('opens an evaluation', async () => {
    const server = createUsersServer({ evaluations: [buildProfileEvaluation()] });
    await renderApp(server, { user: manager, path: 'people/user-2' });

    await pressButton(/^Spring 2027/);

    await waitFor(() =>
      expect(server.getRequests().map(({ path }) => path)).toContain('/evaluations/evaluation-1'),
    );
  });

  it('opens a month of the trend', async () => {
    const monthlyScores = [{ month: '2027-02', weightedScore: 4 }];
    const server = createUsersServer({ monthlyScores, monthlyAverage: 4 });
    await renderApp(server, { user: manager, path: 'people/user-2' });

    await pressButton('February 2027: 4.00');

    await waitFor(() => expect(JSON.stringify(server.getRequests())).toContain('2027-02'));
  });

  it('adds a career entry at the person’s store', async () => {
    const server = createUsersServer().on('POST /users/{id}/career-entries', { status: 204 });
    await renderApp(server, { user: admin, path: 'people/user-2' });
    await pressButton('Add career entry');
    fireEvent.changeText(screen.getByLabelText('What happened'), 'Led the opening team');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRequests('POST /users/{id}/career-entries')).toMatchObject([
      { body: { text: 'Led the opening team', storeId: 'store-1' } },
    ]);
  });

  it('hides a qualification that was deleted offline', async () => {
    const server = createUsersServer({ qualifications: [buildQualification()] });
    await renderApp(server, { user: admin, path: 'people/user-2' });
    await pressButton(/^Food handler card/);
    await setOnline(false);

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No certificates or permits recorded yet.')).toBeOnTheScreen();
  });

  it('refuses a qualification that expires before it was obtained', async () => {
    const server = createUsersServer({ qualifications: [buildQualification()] });
    await renderApp(server, { user: admin, path: 'people/user-2' });
    await pressButton(/^Food handler card/);

    fireEvent.changeText(screen.getByLabelText('Valid until'), '2020-01-01');
    await pressButton('Save');

    expect(await screen.findByText('It can’t expire before it was obtained.')).toBeOnTheScreen();
  });
});

describe('interviews', () => {
  async function startInterview(server: FakeHttpServer) {
    const app = await renderApp(server, { user: manager, path: 'people/user-2' });
    await pressButton('Add interview');
    fireEvent.changeText(screen.getByLabelText('Topic'), 'Knife skills');
    return app;
  }

  it('sends one that was written offline once, after a restart', async () => {
    const server = createUsersServer().on('POST /users/{id}/interviews', {
      body: buildInterview(),
    });
    const { restart } = await startInterview(server);
    await setOnline(false);
    await pressButton('Save');
    await screen.findByText('Pending');
    await restart();

    await setOnline(true);

    await waitFor(() =>
      expect(server.getRequests('POST /users/{id}/interviews')).toMatchObject([
        { body: { topic: 'Knife skills' } },
      ]),
    );
  });

  it('keeps what was typed when the sheet is closed', async () => {
    await startInterview(createUsersServer());

    await pressButton('Close');
    await pressButton('Continue interview draft');

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Knife skills');
  });

  it('shows an offline edit in place of the stored text', async () => {
    await renderApp(createUsersServer({ interviews: [buildInterview()] }), {
      user: manager,
      path: 'people/user-2',
    });
    await pressButton(/^Check-in/);
    await setOnline(false);

    fireEvent.changeText(screen.getByLabelText('Notes'), 'Ready for the grill.');
    await pressButton('Save');

    expect(await screen.findByText('Ready for the grill.')).toBeOnTheScreen();
  });
});
