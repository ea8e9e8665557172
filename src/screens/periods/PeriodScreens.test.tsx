import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@/utils/dates';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { restoreClock, returnToAppAfter, setOnline } from '../../../test/device';
import {
  buildFinalizationCandidate,
  buildParticipant,
  buildPeriod,
} from '../../../test/factories/periods';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const buildPage = <Item,>(items: Item[]) => ({ body: { items, nextCursor: null } });

function createServer(period = buildPeriod()) {
  return new FakeHttpServer()
    .on('GET /periods', buildPage([period]))
    .on('GET /periods/{id}', { body: period })
    .on(
      'GET /periods/{id}/participants',
      buildPage([
        buildParticipant(),
        buildParticipant({ id: 'evaluation-2', userId: 'user-3', userName: 'Ana Lima' }),
      ]),
    );
}

afterEach(restoreClock);

describe('periods', () => {
  it('offers a manager no way to create one', async () => {
    const server = createServer().on('GET /periods', buildPage([]));
    await renderApp(server, { user: { role: 'manager' }, path: 'periods' });

    expect(await screen.findByText('No evaluation period open')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New period' })).not.toBeOnTheScreen();
  });

  it('shows a date that is out of order beside its field', async () => {
    const server = createServer().on('POST /periods', {
      status: 422,
      error: { code: 'period_deadline_out_of_order', fieldErrors: { selfDeadline: 'order' } },
    });
    await renderApp(server, { user: admin, path: 'period-form' });

    await pressButton('Save and preview');

    expect(
      await screen.findByText('Pick a date on or after the previous deadline.'),
    ).toBeOnTheScreen();
  });

  it('lists a period created offline as pending', async () => {
    await renderApp(createServer(), { user: admin, path: 'periods' });
    await screen.findByText('Autumn');
    await setOnline(false);
    await pressButton('New period');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Spring');

    await pressButton('Save and preview');

    expect(await screen.findByText('Spring')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('continues from an edit that is still queued', async () => {
    await renderApp(createServer(), { user: admin, path: 'periods' });
    await pressButton(/^Autumn/);
    await pressButton('More actions');
    await setOnline(false);
    await pressButton('Edit period');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Winter');
    await pressButton('Save');

    await pressButton('More actions');
    await pressButton('Edit period');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Winter');
  });

  it('loads another admin’s edit into a form that showed cached data', async () => {
    const server = createServer();
    await renderApp(server, { user: admin, path: 'period-form/period-1' });
    server.on('GET /periods', buildPage([buildPeriod({ name: 'Winter' })]));

    await returnToAppAfter(MINUTE_MS);

    expect(await screen.findByDisplayValue('Winter')).toBeOnTheScreen();
  });

  it('reopens a closed period after confirmation', async () => {
    const period = buildPeriod({ status: 'closed', allowedActions: ['reopen'] });
    const server = createServer(period).on('POST /periods/{id}/reopen', { body: buildPeriod() });
    await renderApp(server, { user: admin, path: 'periods/period-1' });
    await pressButton('More actions');
    await pressButton('Reopen period');

    await pressDialogButton('Reopen period');

    expect(await screen.findByText('Period reopened')).toBeOnTheScreen();
  });

  it('lists what is unfinished before closing', async () => {
    await renderApp(createServer(), { user: admin, path: 'periods/period-1' });
    await pressButton('More actions');

    await pressButton(/^Close period/);

    expect(await screen.findByText('3 evaluations are unfinished')).toBeOnTheScreen();
    expect(await screen.findByText('Kei Tanaka')).toBeOnTheScreen();
  });

  it('hands the export to the share sheet', async () => {
    const server = createServer().on('GET /periods/{id}/export', { status: 204 });
    const { services } = await renderApp(server, { user: admin, path: 'periods/period-1' });

    await pressButton(/^Export results/);

    await waitFor(() =>
      expect(services.files.share).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Autumn.xlsx' }),
      ),
    );
  });
});

describe('people', () => {
  it("opens the people behind a store's count", async () => {
    const server = createServer();
    await renderApp(server, { user: admin, path: 'periods/period-1' });

    await pressButton('Riverside, Goals: 2 overdue');

    await screen.findByText('Kei Tanaka');
    expect(server.getRequests('GET /periods/{id}/participants')).toMatchObject([
      { query: { storeId: 'store-1', stage: 'goals' } },
    ]);
  });

  it('reminds one person', async () => {
    const server = createServer().on('POST /periods/{id}/reminders', {
      body: { recipientCount: 1 },
    });
    await renderApp(server, { user: admin, path: 'periods/period-1/people' });
    await pressButton(/Kei Tanaka/);

    await pressButton(/^Remind Kei Tanaka/);

    expect(await screen.findByText('Reminded 1 person')).toBeOnTheScreen();
    expect(server.getRequests('POST /periods/{id}/reminders')).toMatchObject([
      { body: { evaluationIds: ['evaluation-1'] } },
    ]);
  });

  it('reminds everyone who is late', async () => {
    const server = createServer().on('POST /periods/{id}/reminders', {
      body: { recipientCount: 2 },
    });
    await renderApp(server, { user: admin, path: 'periods/period-1' });
    await pressButton('Remind everyone late');

    await pressDialogButton('Remind');

    expect(await screen.findByText('Reminded 2 people')).toBeOnTheScreen();
    expect(server.getRequests('POST /periods/{id}/reminders')[0]?.body).toEqual({});
  });

  it('restores a cancelled evaluation', async () => {
    const cancelled = buildParticipant({ isCancelled: true, allowedActions: ['restore'] });
    const server = createServer()
      .on('GET /periods/{id}/participants', buildPage([cancelled]))
      .on('POST /evaluations/{id}/restore', { body: buildParticipant() });
    await renderApp(server, { user: admin, path: 'periods/period-1/people' });
    await pressButton(/Kei Tanaka/);

    await pressButton('Restore evaluation');

    expect(await screen.findByText('Evaluation restored')).toBeOnTheScreen();
  });

  it('marks an evaluation that was cancelled offline as pending', async () => {
    await renderApp(createServer(), { user: admin, path: 'periods/period-1/people' });
    await pressButton(/Kei Tanaka/);
    await setOnline(false);
    await pressButton('Cancel evaluation');

    await pressDialogButton('Cancel evaluation');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('does not offer to select all while a page is missing', async () => {
    const items = [buildParticipant(), buildParticipant({ id: 'evaluation-2' })];
    const server = createServer().on('GET /periods/{id}/participants', ({ query }) =>
      query.cursor ? 'timeout' : { body: { items, nextCursor: 'next' } },
    );
    await renderApp(server, { user: admin, path: 'periods/period-1/people' });

    await pressButton('Select');

    expect(await screen.findByRole('button', { name: 'Select the first 2' })).toBeOnTheScreen();
  });

  it('reassigns everyone who is selected in one request', async () => {
    const evaluator = {
      id: 'admin-2',
      name: 'Priya Raman',
      role: 'admin',
      unfinishedCount: 0,
    } as const;
    const server = createServer()
      .on('GET /periods/{id}/evaluators', buildPage([evaluator]))
      .on('POST /periods/{id}/reassign', { status: 204 });
    await renderApp(server, { user: admin, path: 'periods/period-1/people' });
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Change evaluator');

    await pressControl('radio', /Priya Raman/);

    await screen.findByText('Priya Raman is now the evaluator');
    expect(server.getRequests('POST /periods/{id}/reassign')).toMatchObject([
      { body: { evaluationIds: ['evaluation-1', 'evaluation-2'], evaluatorId: 'admin-2' } },
    ]);
  });
});

describe('bulk finalization', () => {
  function createFinalizationServer() {
    const items = [
      buildFinalizationCandidate(),
      buildFinalizationCandidate({
        id: 'evaluation-2',
        userName: 'Ana Lima',
        evaluatorTendency: 'high',
      }),
    ];
    return createServer().on('GET /periods/{id}/finalization', { body: { items, totalCount: 2 } });
  }

  it("starts with a marked evaluator's scores unselected", async () => {
    await renderApp(createFinalizationServer(), {
      user: admin,
      path: 'periods/period-1/finalization',
    });

    expect(await screen.findByRole('checkbox', { name: /Kei Tanaka/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Ana Lima/ })).not.toBeChecked();
  });

  it('says why an evaluation was skipped', async () => {
    const server = createFinalizationServer().on('POST /periods/{id}/finalization', {
      body: {
        items: [{ id: 'evaluation-1', userName: 'Kei Tanaka', outcome: 'changed', rating: null }],
      },
    });
    await renderApp(server, { user: admin, path: 'periods/period-1/finalization' });
    await pressButton('Finalize 1 evaluation');

    await pressDialogButton('Finalize');

    expect(await screen.findByText('Changed since the preview')).toBeOnTheScreen();
  });
});
