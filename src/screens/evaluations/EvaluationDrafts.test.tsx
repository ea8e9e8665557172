import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RequestBody } from '@/services/api/types';
import { FakeHttpServer, type RecordedRequest } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import {
  buildEvaluation,
  buildEvaluationEvent,
  buildSelfDraft,
} from '../../../test/factories/evaluations';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { waitForPersistedText } from '../../../test/waitForPersistedText';

const DETAIL = 'GET /evaluations/{id}';
const DRAFT = 'PUT /evaluations/{id}/draft';
const SUBMIT = 'POST /evaluations/{id}/submit';
const COMMENT_LABEL = 'Your comment (optional)';
const STALE_MESSAGE = 'This evaluation was updated by someone else';

const scores = { quality: 4, speed: 3 };
const scored = buildEvaluation({ drafts: [buildSelfDraft({ scores })] });
const submitted = buildEvaluation({
  stage: 'first',
  version: 3,
  allowedActions: [],
  selfScores: scores,
  events: [buildEvaluationEvent()],
});

function getDraftBody(request: RecordedRequest | undefined) {
  return request?.body as RequestBody<typeof DRAFT>;
}

function acceptDraft(request: RecordedRequest) {
  return { body: { ...getDraftBody(request), updatedAt: '2027-03-02T15:00:00.000Z' } };
}

async function openSelfStep(evaluation = scored) {
  const server = new FakeHttpServer().on(DETAIL, { body: evaluation }).on(DRAFT, acceptDraft);
  const app = await renderApp(server, { path: 'evaluations/evaluation-1' });
  await screen.findByRole('button', { name: /^(Start|Save draft)$/ });
  return { server, ...app };
}

function typeComment(text: string) {
  fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), text);
}

async function submitOffline(comment: string) {
  await setOnline(false);
  typeComment(comment);
  await pressButton('Submit');
  await screen.findByText('Waiting to be sent');
}

describe('drafts', () => {
  it('shows a score before any request gets a response', async () => {
    const { server } = await openSelfStep(buildEvaluation());
    server.on(DRAFT, () => new Promise(() => {}));
    await pressButton('Start');

    await pressControl('radio', /Strong/);

    expect(screen.getByRole('radio', { name: /Strong/ })).toBeChecked();
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
  });

  it('syncs an edit automatically', async () => {
    const { server } = await openSelfStep();

    typeComment('Half a sentence ');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(getDraftBody(server.getRequests(DRAFT)[0]).content.comment).toBe('Half a sentence ');
  });

  it('resumes at the same card with the same note after a restart offline', async () => {
    const { restart } = await openSelfStep(buildEvaluation());
    await waitForPersistedText('Run the grill alone');
    await setOnline(false);
    await pressButton('Start');
    await pressButton('Next');
    await pressButton('Add an example');
    fireEvent.changeText(screen.getByLabelText('Your example (optional)'), 'On Friday I');

    await restart();

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your example (optional)')).toHaveDisplayValue('On Friday I');
    expect(screen.getByText('Saved on device')).toBeOnTheScreen();
  });

  it('continues another device’s draft at its first unscored card', async () => {
    await openSelfStep(buildEvaluation({ drafts: [buildSelfDraft({ scores: { quality: 4 } })] }));

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('stays on a card that was scored before the restart', async () => {
    const { restart } = await openSelfStep(
      buildEvaluation({ drafts: [buildSelfDraft({ scores: { quality: 4 } })] }),
    );
    await pressControl('radio', /Strong/);

    await restart();

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('shows no conflict with its own save whose response was lost', async () => {
    const { server, restart } = await openSelfStep();
    server.on(DRAFT, 'timeout');
    typeComment('One');
    await pressButton('Save draft');
    await waitFor(() => expect(server.getRequests(DRAFT)).not.toEqual([]));
    const { content, versionVector } = getDraftBody(server.getRequests(DRAFT)[0]);
    typeComment('One, two');

    server
      .on(DETAIL, { body: buildEvaluation({ drafts: [buildSelfDraft(content, versionVector)] }) })
      .on(DRAFT, acceptDraft);
    await restart();

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('One, two');
  });

  it('loads a newer draft that continues this device’s', async () => {
    const { server, restart } = await openSelfStep();
    typeComment('Phone');
    await screen.findByText('Synced');
    const { versionVector } = getDraftBody(server.getRequests(DRAFT)[0]);
    const newerDraft = buildSelfDraft(
      { scores, comment: 'Phone, tablet' },
      { ...versionVector, tablet: 2 },
    );

    server.on(DETAIL, { body: buildEvaluation({ drafts: [newerDraft] }) });
    await restart();

    expect(await screen.findByDisplayValue('Phone, tablet')).toBeOnTheScreen();
  });

  it.each([
    ['Keep this device’s draft', 'Phone'],
    ['Use the other device’s draft', 'Tablet'],
  ])('ends a conflict between two devices with "%s"', async (choice, keptComment) => {
    const { server } = await openSelfStep();
    const tabletDraft = buildSelfDraft({ scores, comment: 'Tablet' }, { tablet: 2 });
    server
      .on(DETAIL, { body: buildEvaluation({ drafts: [tabletDraft] }) })
      .on(DRAFT, { status: 409, error: { code: 'evaluation_draft_conflict' } }, acceptDraft);
    typeComment('Phone');

    await pressButton('Compare drafts');
    await pressButton(choice);

    await screen.findByText('Synced');
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(keptComment);
    expect(getDraftBody(server.getRequests(DRAFT).at(-1))).toMatchObject({
      content: { comment: keptComment },
      versionVector: { tablet: 2 },
    });
  });
});

describe('queued submits', () => {
  it('keeps the stage until the server has responded', async () => {
    await openSelfStep();

    await submitOffline('Comment');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Self, current step')).toBeOnTheScreen();
  });

  it('sends one submit after three restarts offline', async () => {
    const { server, restart } = await openSelfStep();
    await submitOffline('Comment');
    for (let count = 0; count < 3; count++) await restart();

    server.on(SUBMIT, { body: submitted }).on(DETAIL, { body: submitted });
    await setOnline(true);

    expect(await screen.findByLabelText('First-level, current step')).toBeOnTheScreen();
    expect(server.getRequests(SUBMIT)).toMatchObject([
      { body: { expectedStage: 'self', expectedVersion: 2, scores, comment: 'Comment' } },
    ]);
  });

  it('retries with the same key, and shows the receipt, when the response was lost', async () => {
    const { server } = await openSelfStep();
    server.on(SUBMIT, 'timeout', { body: submitted }).on(DETAIL, { body: submitted });

    await pressButton('Submit');

    expect(await screen.findByText(/They have been notified/)).toBeOnTheScreen();
    const keys = server.getRequests(SUBMIT).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([keys[0], keys[0]]);
    expect(screen.queryByText(STALE_MESSAGE)).not.toBeOnTheScreen();
  });

  it('reloads and keeps the typed text when a queued submit meets a changed stage', async () => {
    const { server } = await openSelfStep();
    await submitOffline('Written on the bus');
    server
      .on(SUBMIT, { status: 409, error: { code: 'evaluation_stale' } })
      .on(DETAIL, { body: buildEvaluation({ stage: 'goals', version: 3 }) });

    await setOnline(true);

    expect(await screen.findByLabelText('Goals, current step')).toBeOnTheScreen();
    expect(await screen.findByText(STALE_MESSAGE)).toBeOnTheScreen();
    await pressButton('View draft');
    expect(screen.getByText('Written on the bus')).toBeOnTheScreen();
  });
});
