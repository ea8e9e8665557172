import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import { buildOrganization } from '../../../test/factories/session';
import {
  buildChangePreview,
  buildInterview,
  buildProfileEvaluation,
  buildQualification,
  buildUserProfile,
  buildUserSummary,
} from '../../../test/factories/users';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const manager = { role: 'manager' } as const;

function createServer(profile: Partial<Schemas['UserProfile']> = {}) {
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /users', { body: { items: [buildUserSummary()], nextCursor: null } })
    .on('GET /users/{id}', { body: buildUserProfile(profile) })
    .on('POST /users/{id}/change-preview', { body: buildChangePreview() })
    .on('PATCH /users/{id}', { body: buildUserSummary() });
}

async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons[buttons.length - 1]!);
}

describe('the list', () => {
  const getLastQuery = (server: FakeHttpServer) => server.getRequests('GET /users').at(-1)?.query;

  it('searches for what is typed', async () => {
    const server = createServer();
    await renderApp(server, { user: manager, path: 'people' });

    fireEvent.changeText(screen.getByLabelText('Search by name or e-mail'), ' 髙橋 ');

    await waitFor(() => expect(getLastQuery(server)).toMatchObject({ search: '髙橋' }));
  });

  it('filters by the chosen grade', async () => {
    const server = createServer();
    await renderApp(server, { user: manager, path: 'people' });

    await pressButton('Grade');
    fireEvent.press(await screen.findByRole('radio', { name: 'Senior' }));

    await waitFor(() => expect(getLastQuery(server)).toMatchObject({ gradeId: 'grade-2' }));
  });

  it('opens filtered for a link to expiring qualifications', async () => {
    const server = createServer();

    await renderApp(server, { user: manager, path: 'people?expiring=true' });

    expect(getLastQuery(server)).toMatchObject({ expiring: 'true' });
  });

  it('marks a person whose qualification is expiring', async () => {
    const items = [buildUserSummary({ expiry: { status: 'expiring', daysLeft: 12 } })];
    const server = createServer().on('GET /users', { body: { items, nextCursor: null } });

    await renderApp(server, { user: manager, path: 'people' });

    expect(await screen.findByText('Qualification: 12 days left')).toBeOnTheScreen();
  });

  it('mounts only the rows near the viewport among 6,000', async () => {
    const items = Array.from({ length: 6000 }, (_, index) =>
      buildUserSummary({ id: `person-${index}`, displayName: `Person ${index}` }),
    );
    const server = createServer().on('GET /users', { body: { items, nextCursor: null } });

    await renderApp(server, { user: admin, path: 'people' });

    expect((await screen.findAllByText(/^Person \d+$/)).length).toBeLessThan(40);
  });

  it('offers a manager neither inviting nor the export', async () => {
    await renderApp(createServer(), { user: manager, path: 'people' });

    expect(screen.queryByRole('button', { name: /Invite someone|More actions/ })).toBeNull();
  });

  it('shares the export of the filtered list', async () => {
    const server = createServer().on('GET /users/export', { body: undefined });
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
    await renderApp(createServer(), { user: manager, path: 'people' });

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
    const server = createServer({ qualifications: [buildQualification({ expiry })] });

    await renderApp(server, { user: manager, path: 'people/user-2' });

    expect(await screen.findByText(badge)).toBeOnTheScreen();
    expect(screen.getByText(banner)).toBeOnTheScreen();
  });

  it('has no interviews and no actions as My profile', async () => {
    await renderApp(createServer({ id: 'user-1', interviews: null, allowedActions: [] }), {
      path: 'profile',
    });

    expect(await screen.findByText('Career')).toBeOnTheScreen();
    expect(screen.queryByText(/interview|Manage/i)).toBeNull();
  });

  it('opens an evaluation', async () => {
    const server = createServer({ evaluations: [buildProfileEvaluation()] });
    await renderApp(server, { user: manager, path: 'people/user-2' });

    await pressButton(/^Spring 2027/);

    await waitFor(() =>
      expect(server.getRequests().map(({ path }) => path)).toContain('/evaluations/evaluation-1'),
    );
  });

  it('opens a month of the trend', async () => {
    const monthlyScores = [{ month: '2027-02', weightedScore: 4 }];
    const server = createServer({ monthlyScores, monthlyAverage: 4 });
    await renderApp(server, { user: manager, path: 'people/user-2' });

    await pressButton('February 2027: 4.00');

    await waitFor(() => expect(JSON.stringify(server.getRequests())).toContain('2027-02'));
  });

  it('refuses a qualification that expires before it was obtained', async () => {
    const server = createServer({ qualifications: [buildQualification()] });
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
    const server = createServer().on('POST /users/{id}/interviews', { body: buildInterview() });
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
    await startInterview(createServer());

    await pressButton('Close');
    await pressButton('Continue interview draft');

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Knife skills');
  });

  it('shows an offline edit in place of the stored text', async () => {
    await renderApp(createServer({ interviews: [buildInterview()] }), {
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

describe('access changes', () => {
  async function startDisabling(server: FakeHttpServer) {
    await renderApp(server, { user: admin, path: 'people/user-2' });
    await pressButton('Manage');
    await pressButton(/^Disable access/);
  }

  async function reviewEmail(email: string) {
    fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
    await pressButton('Review changes');
  }

  it('shows what disabling touches before anything is sent', async () => {
    const preview = buildChangePreview({
      status: 'disabled',
      reassignments: [{ evaluatorName: 'Alex Rivera', evaluationCount: 3 }],
    });
    const server = createServer().on('POST /users/{id}/change-preview', { body: preview });

    await startDisabling(server);

    expect(await screen.findByText('3 open evaluations move to Alex Rivera.')).toBeOnTheScreen();
    expect(server.getRequests('PATCH /users/{id}')).toEqual([]);
  });

  it('explains why the last admin cannot be disabled', async () => {
    const refusal = { status: 409, error: { code: 'last_admin' } };

    await startDisabling(createServer().on('POST /users/{id}/change-preview', refusal));

    expect(await screen.findByText(/last active administrator/)).toBeOnTheScreen();
  });

  it('marks the profile while a change waits for the server', async () => {
    const server = createServer()
      .on('POST /users/{id}/change-preview', 'timeout')
      .on('PATCH /users/{id}', 'timeout');
    await startDisabling(server);
    await screen.findByText(/the effects can’t be shown/);

    await pressButton('Disable access');

    expect(await screen.findByText('A change is waiting to be sent')).toBeOnTheScreen();
  });

  it('shows a taken address beside its field', async () => {
    const refusal = {
      status: 422,
      error: { code: 'email_taken', fieldErrors: { email: 'taken' } },
    };
    const server = createServer().on('POST /users/{id}/change-preview', refusal);
    await renderApp(server, { user: admin, path: 'people/user-2/edit' });

    await reviewEmail('sam@example.com');

    expect(await screen.findByText(/already has this address/)).toBeOnTheScreen();
  });

  it('sends only the edited field', async () => {
    const server = createServer();
    await renderApp(server, { user: admin, path: 'people/user-2/edit' });
    await reviewEmail('Kei.T@example.com');

    await pressButton('Save changes');

    await waitFor(() =>
      expect(server.getRequests('PATCH /users/{id}').map(({ body }) => body)).toEqual([
        { email: 'kei.t@example.com' },
      ]),
    );
  });

  it('logs a change in words', async () => {
    const event: Schemas['AccessEvent'] = {
      id: 1,
      action: 'changed',
      actor: { id: 'user-3', name: 'Alex Rivera' },
      user: { id: 'user-2', name: 'Kei Tanaka' },
      changes: [{ field: 'role', from: 'staff', to: 'admin' }],
      createdAt: '2027-03-01T15:00:00.000Z',
    };
    const server = createServer().on('GET /access-events', {
      body: { items: [event], nextCursor: null },
    });

    await renderApp(server, { user: admin, path: 'access-log' });

    expect(await screen.findByText('Changed by Alex Rivera')).toBeOnTheScreen();
    expect(screen.getByLabelText('Role: from Staff to Administrator')).toBeOnTheScreen();
  });
});
