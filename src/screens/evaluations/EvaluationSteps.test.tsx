import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { admin, manager, openEvaluation } from '../../../test/evaluationScreens';
import {
  buildEvaluation,
  buildEvaluationEvent,
  buildFinalEvaluation,
  buildFirstLevelEvaluation,
  buildSelfDraft,
} from '../../../test/factories/evaluations';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const SUBMIT = 'POST /evaluations/{id}/submit';

const atGoals = buildEvaluation({ stage: 'goals', version: 1, goals: [] });
const atFirst = buildFirstLevelEvaluation();
const atFinal = buildFinalEvaluation();

function getGoalWeights() {
  return screen.getAllByLabelText(/^Weight of goal/).map((input) => input.props.value);
}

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

  it('gives the only remaining goal the whole weight', async () => {
    await openEvaluation(atGoals);
    fireEvent.changeText(screen.getByLabelText('Weight of goal 1'), '70');
    await pressButton('Add a goal');

    await pressButton('Remove goal 2');

    await waitFor(() => expect(getGoalWeights()).toEqual(['100']));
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
    await pressControl('radio', /Strong/);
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

  it('shows the goals and the monthly trend beside the scores', async () => {
    const monthlyScores = [{ month: '2027-02', weightedScore: 3.9 }];
    const context = { ...atFirst.context, monthlyScores, monthlyAverage: 3.9 };

    await openEvaluation({ ...atFirst, context }, manager);

    expect(screen.getByText('Run the grill alone')).toBeOnTheScreen();
    expect(screen.getByText('Feb')).toBeOnTheScreen();
  });

  it('marks only gaps of 2 or more', async () => {
    await openEvaluation(atFirst, manager);

    await pressControl('radio', 'Quality: 3');
    await pressControl('radio', 'Speed: 4');

    expect(screen.getAllByText(/apart/)).toHaveLength(1);
  });

  it('leads from the review to an unscored criterion', async () => {
    await openEvaluation(atFirst, manager);
    await pressControl('radio', 'Quality: 4');
    await pressButton('Submit');
    expect(screen.getByRole('button', { name: 'Confirm and submit' })).toBeDisabled();

    await pressButton(/Not scored/);
    await pressControl('radio', /Getting there/);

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
    await pressControl('radio', 'Quality: 4');
    await pressControl('radio', 'Speed: 4');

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

    await pressControl('radio', 'Quality: 5');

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

    await pressControl('radio', 'A');
    fireEvent.changeText(
      screen.getByLabelText('Why the rating differs (optional)'),
      'Ran two stores',
    );
    await pressButton('Submit');
    await pressButton('Confirm and submit');

    await waitFor(() =>
      expect(server.getRequests(SUBMIT)[0]?.body).toMatchObject({
        finalRating: 'A',
        ratingNote: 'Ran two stores',
      }),
    );
  });

  it('leaves the note out of the review once the scores give the chosen rating', async () => {
    await openEvaluation(atFinal, admin);
    await pressControl('radio', 'A');
    fireEvent.changeText(screen.getByLabelText(/^Why the rating differs/), 'Ran two stores');
    await pressControl('radio', 'Quality: 5');

    await pressButton('Submit');

    expect(screen.queryByText('Ran two stores')).not.toBeOnTheScreen();
  });

  it('resets a draft that predates the resubmitted first-level scores', async () => {
    const draft = {
      ...buildSelfDraft({ scores: { quality: 4, speed: 1 } }),
      stage: 'final' as const,
    };
    await openEvaluation({ ...atFinal, drafts: [draft] }, admin);
    expect(screen.getByText('1 score differs from first-level')).toBeOnTheScreen();

    await pressButton('Reset to the first-level scores');

    expect(screen.getByRole('radio', { name: 'Speed: 2' })).toBeChecked();
  });
});
