import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { HOUR_MS, MINUTE_MS } from '@/utils/dates';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { restoreClock, returnToAppAfter, setOnline, setWindowSize } from '../../../test/device';
import {
  buildMonthlyEvaluation,
  buildRoster,
  buildRosterEntry,
} from '../../../test/factories/monthlyEvaluations';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const manager = { id: 'manager-1', role: 'manager' } as const;
const formOptions = { user: manager, path: 'monthly-evaluations/kei_2026-03' };
const ana = buildRosterEntry({ userId: 'ana', userName: 'Ana Lima' });

function createServer(entries: Schemas['MonthlyRosterEntry'][] = [buildRosterEntry(), ana]) {
  return new FakeHttpServer()
    .on('GET /monthly-evaluations/roster', { body: buildRoster(entries) })
    .on('POST /monthly-evaluations', { body: buildMonthlyEvaluation() })
    .on('PATCH /monthly-evaluations/{id}', { body: buildMonthlyEvaluation() });
}

function buildEditableEntry(remainingMs: number) {
  const locksAt = new Date(Date.now() + remainingMs).toISOString();
  return buildRosterEntry({
    evaluation: buildMonthlyEvaluation({ locksAt, locked: false, allowedActions: ['edit'] }),
  });
}

async function scoreEveryCriterion() {
  await pressControl('radio', 'Speed: 5');
  await pressControl('radio', 'Teamwork: 3');
}

afterEach(restoreClock);

it("shows last month's scores and preselects none", async () => {
  const previous = { scores: { speed: 4, teamwork: 2 }, weightedScore: 3.2, note: '' };
  await renderApp(createServer([buildRosterEntry({ previous })]), formOptions);

  expect(await screen.findByText('Feb: 4')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

it('blocks saving until every criterion has a score', async () => {
  const server = createServer();
  await renderApp(server, formOptions);
  await pressControl('radio', 'Speed: 5');

  await pressButton('Save');

  expect(await screen.findByText('Choose a score.')).toBeOnTheScreen();
  expect(server.getRequests('POST /monthly-evaluations')).toEqual([]);
});

it('saves and opens the next person', async () => {
  const server = createServer();
  await renderApp(server, formOptions);
  await scoreEveryCriterion();

  await pressButton('Save and next');

  expect(await screen.findByRole('heading', { name: 'Ana Lima' })).toBeOnTheScreen();
  expect(server.getRequests('POST /monthly-evaluations')).toMatchObject([
    {
      body: {
        userId: 'kei',
        month: '2026-03',
        scores: { speed: 5, teamwork: 3 },
        criteriaVersion: 2,
      },
    },
  ]);
});

it('sends an offline edit after the offline creation that it changes', async () => {
  const server = createServer();
  await renderApp(server, { user: manager, path: 'monthly-evaluations' });
  await screen.findByText('Kei Tanaka');
  await setOnline(false);
  await pressButton(/Kei Tanaka/);
  await scoreEveryCriterion();
  await pressButton('Save');
  await pressButton('Pending');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Added later');
  await pressButton('Save');
  await screen.findByText('1 of 2 done');

  await setOnline(true);

  await waitFor(() =>
    expect(server.getRequests('PATCH /monthly-evaluations/{id}')).toHaveLength(1),
  );
  const { id } = server.getRequests('POST /monthly-evaluations')[0]?.body as { id: string };
  expect(server.getRequests('PATCH /monthly-evaluations/{id}')).toMatchObject([
    { path: `/monthly-evaluations/${id}`, body: { note: 'Added later' } },
  ]);
});

it('keeps the typed note in view when someone else saved first', async () => {
  const server = createServer().on('POST /monthly-evaluations', {
    status: 409,
    error: { code: 'monthly_duplicate' },
  });
  await renderApp(server, formOptions);
  await scoreEveryCriterion();
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'My own words');
  server.on('GET /monthly-evaluations/roster', {
    body: buildRoster([buildRosterEntry({ evaluation: buildMonthlyEvaluation() })]),
  });

  await pressButton('Save');

  expect(
    await screen.findByText('This person already has an evaluation for that month.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('My own words')).toBeOnTheScreen();
});

it('loads scores that another device saved while the form showed cached data', async () => {
  const server = createServer();
  await renderApp(server, formOptions);
  server.on('GET /monthly-evaluations/roster', {
    body: buildRoster([buildEditableEntry(HOUR_MS)]),
  });

  await returnToAppAfter(MINUTE_MS);

  expect(await screen.findByDisplayValue('Calm at peak.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Speed: 5' })).toBeChecked();
});

it('opens beside the evaluation list on a tablet', async () => {
  setWindowSize('tablet');
  await renderApp(createServer(), { user: manager, path: 'tabs/evaluations?view=monthly' });

  await pressButton(/Kei Tanaka/);

  expect(await screen.findByRole('radio', { name: 'Speed: 5' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Monthly' })).toBeChecked();
});

it('discards an abandoned edit of a saved evaluation', async () => {
  const server = createServer([buildEditableEntry(HOUR_MS)]);
  await renderApp(server, { user: manager, path: 'monthly-evaluations' });
  await pressButton(/Kei Tanaka/);
  await pressControl('radio', 'Speed: 1');
  await pressButton('Back');
  await pressButton(/Kei Tanaka/);

  await pressButton('Discard');
  await pressDialogButton('Discard draft');

  await pressButton(/Kei Tanaka/);
  expect(await screen.findByRole('radio', { name: 'Speed: 5' })).toBeChecked();
});

it('shows the time left to edit', async () => {
  await renderApp(createServer([buildEditableEntry(5.5 * HOUR_MS)]), formOptions);

  expect(await screen.findByText(/^5 h \d+ min left to edit$/)).toBeOnTheScreen();
});

it('is read-only once the time has passed, even on data from before', async () => {
  await renderApp(createServer([buildEditableEntry(-HOUR_MS)]), formOptions);

  expect(await screen.findByText('Calm at peak.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

it('lets staff read their own locked evaluation', async () => {
  const server = new FakeHttpServer().on('GET /monthly-evaluations', {
    body: { items: [buildMonthlyEvaluation()], nextCursor: null },
  });
  await renderApp(server, { user: { id: 'kei' }, path: 'monthly-evaluations' });

  await pressButton(/March 2026/);

  expect(await screen.findByText('Calm at peak.')).toBeOnTheScreen();
});
