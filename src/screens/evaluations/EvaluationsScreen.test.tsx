import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Evaluation } from '@/utils/evaluationSteps';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import {
  buildEvaluation,
  buildEvaluationEvent,
  buildEvaluationPage,
} from '../../../test/factories/evaluations';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const SUBMIT = 'POST /evaluations/{id}/submit';
const manager = { id: 'manager-1', role: 'manager' } as const;
const admin = { id: 'admin-1', role: 'admin' } as const;

const atGoals = buildEvaluation({ stage: 'goals', version: 1, goals: [] });
const atFirst = buildEvaluation({
  stage: 'first',
  version: 3,
  allowedActions: ['submit', 'sendBack'],
  selfScores: { quality: 5, speed: 3 },
  selfWeightedScore: 4.2,
});
const atFinal = buildEvaluation({
  ...atFirst,
  stage: 'final',
  version: 4,
  dueDate: null,
  firstScores: { quality: 4, speed: 2 },
  firstWeightedScore: 3.2,
});

async function openEvaluation(evaluation: Evaluation, user = {}) {
  const server = new FakeHttpServer()
    .on('GET /evaluations/{id}', { body: evaluation })
    .on(SUBMIT, 'timeout');
  await renderApp(server, { user, path: 'evaluations/evaluation-1' });
  await screen.findByLabelText(/^Goals, /);
  return server;
}

function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function getSubmittedBody(server: FakeHttpServer) {
  await waitFor(() => expect(server.getRequests(SUBMIT)).not.toEqual([]));
  return server.getRequests(SUBMIT)[0]?.body;
}

function getGoalWeights() {
  return screen.getAllByLabelText(/^Weight of goal/).map((input) => input.props.value);
}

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

  it('asks the server for the searched name', async () => {
    const server = new FakeHttpServer().on('GET /evaluations', {
      body: buildEvaluationPage([atFirst]),
    });
    await renderApp(server, { user: manager, path: 'tabs/evaluations' });

    fireEvent.changeText(await screen.findByLabelText('Search people'), 'mina');

    await waitFor(() =>
      expect(server.getRequests('GET /evaluations').at(-1)?.query.search).toBe('mina'),
    );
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
    fireEvent.press(screen.getAllByRole('button', { name: 'Send back' })[1]!);

    await screen.findByText('Waiting to be sent');
    expect(screen.getByRole('button', { name: /Mina Sato/ })).toHaveTextContent(
      /First-level.*Pending/,
    );
  });
});

describe('goals', () => {
  it('keeps the weights even as goals are added', async () => {
    await openEvaluation(atGoals);

    await pressButton('Add a goal');
    await pressButton('Add a goal');

    expect(getGoalWeights()).toEqual(['34', '33', '33']);
  });

  it('gives a new goal the remainder once a weight was changed', async () => {
    await openEvaluation(atGoals);
    fireEvent.changeText(screen.getByLabelText('Weight of goal 1'), '70');

    await pressButton('Add a goal');

    expect(getGoalWeights()).toEqual(['70', '30']);
  });

  it('offers no sixth goal', async () => {
    await openEvaluation(atGoals);

    for (let count = 1; count < 5; count++) await pressButton('Add a goal');

    expect(screen.queryByRole('button', { name: 'Add a goal' })).not.toBeOnTheScreen();
  });

  it('keeps the other goals’ text when one is removed', async () => {
    await openEvaluation(atGoals);
    await pressButton('Add a goal');
    fireEvent.changeText(screen.getByLabelText('Goal 2'), 'Halve prep waste');

    await pressButton('Remove goal 1');

    await waitFor(() => expect(getGoalWeights()).toEqual(['100']));
    expect(screen.getByLabelText('Goal 1')).toHaveDisplayValue('Halve prep waste');
  });

  it('reuses a goal of the last period', async () => {
    const previousGoals = [{ text: 'Halve prep waste', weight: 100 }];
    await openEvaluation({ ...atGoals, context: { ...atGoals.context, previousGoals } });

    await pressButton('Ideas');
    await pressButton('Halve prep waste');

    await waitFor(() =>
      expect(screen.getByLabelText('Goal 1')).toHaveDisplayValue('Halve prep waste'),
    );
  });
});

describe('self', () => {
  it('preselects no score', async () => {
    await openEvaluation(buildEvaluation());

    await pressButton('Start');

    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });

  it('opens the unscored criterion instead of submitting', async () => {
    const server = await openEvaluation(buildEvaluation());
    await pressButton('Start');
    await pressButton('Next');
    pressRadio(/Strong/);
    await pressButton('Review');

    await pressButton('Submit');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
    expect(server.getRequests(SUBMIT)).toEqual([]);
  });

  it('shows the reason of a send-back above the earlier input', async () => {
    const events = [
      buildEvaluationEvent({ action: 'sent_back', fromStage: 'first', actorName: 'Sam Okafor' }),
    ];
    const returned = {
      selfScores: { quality: 5, speed: 3 },
      comments: { self: 'Earlier' },
      returnReason: 'Too low',
    };

    await openEvaluation(buildEvaluation({ ...returned, events }));

    expect(screen.getByText('Sent back by Sam Okafor')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Earlier')).toBeOnTheScreen();
  });
});

describe('first-level', () => {
  it('shows the self scores without prefilling them', async () => {
    await openEvaluation(atFirst, manager);

    expect(screen.getByText('Self 5')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });

  it('marks only gaps of 2 or more', async () => {
    await openEvaluation(atFirst, manager);

    pressRadio('Quality: 3');
    pressRadio('Speed: 4');

    expect(screen.getAllByText(/apart/)).toHaveLength(1);
  });

  it('leads from the review to an unscored criterion', async () => {
    await openEvaluation(atFirst, manager);
    pressRadio('Quality: 4');
    await pressButton('Submit');
    expect(screen.getByRole('button', { name: 'Confirm and submit' })).toBeDisabled();

    await pressButton(/Not scored/);
    pressRadio(/Getting there/);

    expect(screen.getByRole('button', { name: 'Confirm and submit' })).toBeEnabled();
  });

  it('opens the next person after "Submit and next" while offline', async () => {
    const evaluation = { ...atFirst, nextEvaluationIds: ['evaluation-2'] };
    const next = { ...atFirst, id: 'evaluation-2', userName: 'Dario Ortiz' };
    const server = new FakeHttpServer().on(
      'GET /evaluations/{id}',
      { body: evaluation },
      { body: next },
    );
    await renderApp(server, { user: manager, path: 'evaluations/evaluation-1' });
    await waitFor(() => expect(server.getRequests('GET /evaluations/{id}')).toHaveLength(2));
    await setOnline(false);
    pressRadio('Quality: 4');
    pressRadio('Speed: 4');

    await pressButton('Submit');
    await pressButton('Submit and next');

    expect(await screen.findByText('Dario Ortiz')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });
});

describe('finalize', () => {
  it('starts from the first-level scores and follows them with the default rating', async () => {
    await openEvaluation(atFinal, admin);
    expect(screen.getByRole('radio', { name: 'B' })).toBeChecked();

    pressRadio('Quality: 5');

    expect(screen.getByRole('radio', { name: 'Speed: 2' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'A' })).toBeChecked();
  });

  it('starts again from first-level scores that were resubmitted while it was open', async () => {
    const server = await openEvaluation(atFinal, admin);
    const resubmitted = { ...atFinal, version: 6, firstScores: { quality: 5, speed: 5 } };
    server
      .on(SUBMIT, { status: 409, error: { code: 'evaluation_stale' } }, 'timeout')
      .on('GET /evaluations/{id}', { body: resubmitted });
    await pressButton('Submit');
    await pressButton('Confirm and submit');
    await screen.findByRole('radio', { name: 'Speed: 5', checked: true });

    await pressButton('Submit');
    await pressButton('Confirm and submit');

    await waitFor(() =>
      expect(server.getRequests(SUBMIT)[1]?.body).toMatchObject({
        expectedVersion: 6,
        scores: resubmitted.firstScores,
      }),
    );
  });

  it('submits an overridden rating with its note', async () => {
    const server = await openEvaluation(atFinal, admin);

    pressRadio('A');
    fireEvent.changeText(
      screen.getByLabelText('Why the rating differs (optional)'),
      'Ran two stores',
    );
    await pressButton('Submit');
    await pressButton('Confirm and submit');

    expect(await getSubmittedBody(server)).toMatchObject({
      finalRating: 'A',
      ratingNote: 'Ran two stores',
    });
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
