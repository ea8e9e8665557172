import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import { manager, openEvaluation } from '../../../test/evaluationScreens';
import {
  buildEvaluation,
  buildEvaluationEvent,
  buildEvaluationPage,
  buildFinalEvaluation,
  buildFirstLevelEvaluation,
} from '../../../test/factories/evaluations';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const atFirst = buildFirstLevelEvaluation();
const atFinal = buildFinalEvaluation();

describe('list', () => {
  it('says when no period is open', async () => {
    const server = new FakeHttpServer().on('GET /evaluations', {
      body: buildEvaluationPage([], { periods: [] }),
    });

    await renderApp(server, { path: 'tabs/evaluations' });

    expect(await screen.findByText('No evaluation period open')).toBeOnTheScreen();
    expect(screen.queryByText('Team')).not.toBeOnTheScreen();
  });

  it('groups a manager’s team by whose turn it is, and marks overdue work', async () => {
    const overdue = buildEvaluation({
      id: 'evaluation-2',
      userName: 'Kei',
      allowedActions: [],
      isOverdue: true,
    });
    const server = new FakeHttpServer().on('GET /evaluations', {
      body: buildEvaluationPage([atFirst, overdue]),
    });

    await renderApp(server, { user: manager, path: 'tabs/evaluations' });

    expect(await screen.findByText('Your turn · 1')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for others')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Kei/ })).toHaveTextContent(/Overdue/);
  });

  it('sends the search text to the server', async () => {
    const server = new FakeHttpServer().on('GET /evaluations', {
      body: buildEvaluationPage([atFirst]),
    });
    await renderApp(server, { user: manager, path: 'tabs/evaluations' });

    fireEvent.changeText(await screen.findByLabelText('Search people'), 'mina');

    await waitFor(() =>
      expect(server.getRequests('GET /evaluations').at(-1)?.query.search).toBe('mina'),
    );
  });

  it('lets a filter be cleared offline when its page is not cached', async () => {
    const server = new FakeHttpServer().on('GET /evaluations', {
      body: buildEvaluationPage([atFirst]),
    });
    await renderApp(server, { user: manager, path: 'tabs/evaluations' });
    await setOnline(false);
    await pressControl('checkbox', 'Overdue');
    await screen.findByText('You are offline');

    await pressControl('checkbox', 'Overdue');

    expect(await screen.findByText('Mina Sato')).toBeOnTheScreen();
  });

  it('marks a send-back that was queued offline as pending', async () => {
    setWindowSize('tablet');
    const server = new FakeHttpServer()
      .on('GET /evaluations', { body: buildEvaluationPage([atFirst]) })
      .on('GET /evaluations/{id}', { body: atFirst });
    await renderApp(server, { user: manager, path: 'tabs/evaluations' });
    await pressButton(/Mina Sato/);
    await pressButton('Send back');
    await setOnline(false);

    fireEvent.changeText(screen.getByLabelText('Reason'), 'Add an example');
    const sheet = within(screen.getByLabelText('Send back to self-evaluation'));
    await pressControl('button', 'Send back', sheet);

    await screen.findByText('Waiting to be sent');
    expect(screen.getByRole('button', { name: /Mina Sato/ })).toHaveTextContent(
      /First-level.*Pending/,
    );
  });
});

describe('read-only views', () => {
  it('compares a result with the last period', async () => {
    const previousResults = [
      { periodEnd: '2026-09-30', weightedScore: 3.75, finalRating: 'A' as const },
    ];
    const result = {
      finalScores: { quality: 5, speed: 3 },
      weightedScore: 4.2,
      finalRating: 'A',
      defaultRating: 'A',
    } as const;

    await openEvaluation({
      ...atFinal,
      ...result,
      stage: 'done',
      allowedActions: [],
      context: { ...atFinal.context, previousResults },
    });

    expect(screen.getByText('Up 0.45 on last period')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quality, weight 60%: self 5, final 5')).toBeOnTheScreen();
  });

  it('lists each transition with its actor and reason', async () => {
    const events = [
      buildEvaluationEvent({
        action: 'sent_back',
        fromStage: 'first',
        toStage: 'self',
        actorName: 'Sam Okafor',
        reason: 'Add an example',
      }),
      buildEvaluationEvent({ id: 2 }),
    ];

    await openEvaluation(buildFirstLevelEvaluation({ allowedActions: [], events }));

    expect(screen.getByText('Sent back to self-evaluation')).toBeOnTheScreen();
    expect(screen.getByText('Sam Okafor · Mar 1, 2027')).toBeOnTheScreen();
    expect(screen.getByText('Add an example')).toBeOnTheScreen();
    expect(screen.getByText('Self-evaluation submitted')).toBeOnTheScreen();
  });

  it('tells the evaluated person when a finished step becomes readable', async () => {
    await openEvaluation(buildEvaluation({ stage: 'final', allowedActions: [] }));

    await pressButton('First-level, finished');

    expect(
      screen.getByText('You can read this once the evaluation is finalized.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [{ isCancelled: true }, 'This evaluation was cancelled'],
    [{ periodStatus: 'closed' }, 'This period is closed'],
  ] as const)('explains why %j cannot be changed', async (overrides, title) => {
    await openEvaluation(buildEvaluation({ ...overrides, allowedActions: [] }));

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});
