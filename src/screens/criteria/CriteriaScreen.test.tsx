import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GET_SET, PUBLISH_SET, SAVE_DRAFT } from '@/hooks/criteria/criteriaEndpoints';
import {
  createCriteriaServer,
  createDraftResponder,
  expectLastBody,
  openSet,
} from '../../../test/criteriaScreens';
import { setOnline, setWindowSize } from '../../../test/device';
import { buildCriteriaDraft, buildCriteriaSet } from '../../../test/factories/criteria';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

describe('coverage', () => {
  it.each(['phone', 'tablet'] as const)(
    'marks a set with people and no criteria on a %s',
    async (size) => {
      setWindowSize(size);

      await renderApp(createCriteriaServer(), { user: { role: 'admin' }, path: 'criteria' });

      expect(
        await screen.findByLabelText('Senior · Kitchen · Missing · 4 people'),
      ).toBeOnTheScreen();
    },
  );

  it('shows a set that was edited offline as a draft', async () => {
    setWindowSize('tablet');
    await openSet(createCriteriaServer());
    await setOnline(false);

    await pressButton('Increase Weight of Speed');

    expect(screen.getByLabelText(/^Staff · Kitchen · Draft/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('saves a changed weight automatically', async () => {
    const server = createCriteriaServer();
    await openSet(server);

    await pressButton('Increase Weight of Speed');

    await screen.findByText('Draft saved');
    await expectLastBody(server, SAVE_DRAFT, {
      baseVersion: 2,
      criteria: [{ weight: 65 }, { weight: 40 }],
    });
  });

  it('shows the draft as saved once the queue has retried a failed save', async () => {
    const failure = { status: 503, error: { code: 'unavailable' } };
    await openSet(createCriteriaServer().on(SAVE_DRAFT, failure, createDraftResponder()));

    await pressButton('Increase Weight of Speed');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });

  it('reorders criteria with buttons', async () => {
    const server = createCriteriaServer();
    await openSet(server);

    await pressButton('Reorder');
    await pressButton('Move Care up');

    await expectLastBody(server, SAVE_DRAFT, { criteria: [{ title: 'Care' }, { title: 'Speed' }] });
  });

  it('previews the draft as staff will score it', async () => {
    await openSet(createCriteriaServer());
    await pressButton('Preview');

    await pressControl('radio', /Strong/);

    expect(screen.getByText(/^These scores would give 4.00/)).toBeOnTheScreen();
  });

  it('distributes the weights evenly', async () => {
    await openSet(createCriteriaServer());

    await pressButton('Distribute evenly');

    expect(screen.getByLabelText('Weight of Care')).toHaveDisplayValue('50');
  });

  it('keeps an unsent edit across a restart', async () => {
    const { restart } = await openSet(createCriteriaServer().on(SAVE_DRAFT, 'timeout'));
    await pressButton('Increase Weight of Speed');

    await restart();

    expect(await screen.findByText('105 of 100')).toBeOnTheScreen();
  });

  it('keeps an unfinished criterion when its editor is left', async () => {
    await openSet(createCriteriaServer());
    await setOnline(false);
    await pressButton('Add a criterion');

    fireEvent.changeText(await screen.findByLabelText('3 · Meets the standard'), 'Labels food');
    await pressButton('Back');

    expect(await screen.findByText('Needs a title.')).toBeOnTheScreen();
  });

  it('shows a duplicate title beside its field', async () => {
    await openSet(createCriteriaServer());
    await pressButton(/^Care/);

    fireEvent.changeText(await screen.findByLabelText('Title'), 'speed');
    await pressButton('Done');

    expect(await screen.findByText('Another criterion has this title.')).toBeOnTheScreen();
  });

  it('removes a criterion after confirmation', async () => {
    await openSet(createCriteriaServer());
    await setOnline(false);
    await pressButton(/^Care/);

    await pressButton('Remove criterion');
    await pressDialogButton('Remove');

    expect(await screen.findByText('60 of 100')).toBeOnTheScreen();
  });

  it('shows the published version once a draft is discarded offline', async () => {
    await openSet(createCriteriaServer({ draft: buildCriteriaDraft() }));
    await setOnline(false);

    await pressButton('Discard draft');
    await pressDialogButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Weight of Speed')).toHaveDisplayValue('60'));
  });
});

describe('a draft from another device', () => {
  async function causeConflict() {
    const server = createCriteriaServer().on(SAVE_DRAFT, {
      status: 409,
      error: { code: 'criteria_draft_conflict' },
    });
    await openSet(server);
    server.on(GET_SET, { body: buildCriteriaSet({ draft: buildCriteriaDraft() }) });
    await pressButton('Increase Weight of Speed');
    return server;
  }

  it('is replaced only when the author chooses so', async () => {
    const server = await causeConflict();

    await pressButton('Keep this one');

    await expectLastBody(server, SAVE_DRAFT, { expectedRevision: 'revision-1' });
  });

  it('is shown when the author prefers it', async () => {
    await causeConflict();

    await pressButton('Use the other');

    expect(screen.getByLabelText('Weight of Speed')).toHaveDisplayValue('70');
  });
});

describe('publishing', () => {
  it('first says what changed and how many evaluations keep their version', async () => {
    await openSet(createCriteriaServer({ draft: buildCriteriaDraft() }));

    await pressButton('Publish');

    expect(screen.getByText('60% → 70%')).toBeOnTheScreen();
    expect(screen.getByText('48 evaluations in progress keep their version')).toBeOnTheScreen();
  });

  it('is blocked while the weights total 90', async () => {
    await openSet(createCriteriaServer({ draft: buildCriteriaDraft({ speedWeight: 60 }) }));

    await pressButton('Publish');

    expect(screen.getByText('The weights add up to 90%. Add 10% more.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish now' })).toBeDisabled();
  });

  it('is blocked while a newer version has not been acknowledged', async () => {
    await openSet(createCriteriaServer({ draft: buildCriteriaDraft({ baseVersion: 1 }) }));

    expect(screen.getByText('Priya Raman published version 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('expects the newer version once the author keeps their draft', async () => {
    const server = createCriteriaServer({ draft: buildCriteriaDraft({ baseVersion: 1 }) });
    await openSet(server);

    await pressButton('Keep my draft');
    await pressButton('Publish');
    await pressButton('Publish now');

    await expectLastBody(server, PUBLISH_SET, { expectedVersion: 2 });
  });

  it('keeps the edits when another admin published first', async () => {
    // The autosave is refused too, so that only the device holds the edits.
    const server = createCriteriaServer()
      .on(PUBLISH_SET, { status: 409, error: { code: 'criteria_version_conflict' } })
      .on(SAVE_DRAFT, { status: 422, error: { code: 'validation_failed' } });
    await openSet(server);
    await pressButton('Distribute evenly');
    server.on(GET_SET, { body: buildCriteriaSet({ version: 3 }) });

    await pressButton('Publish');
    await pressButton('Publish now');

    await screen.findByText('Priya Raman published version 3');
    expect(screen.getByLabelText('Weight of Speed')).toHaveDisplayValue('50');
  });

  it('shows an offline publish as pending', async () => {
    await openSet(createCriteriaServer({ draft: buildCriteriaDraft() }));
    await setOnline(false);

    await pressButton('Publish');
    await pressButton('Publish now');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Version 3')).toBeOnTheScreen();
  });
});
