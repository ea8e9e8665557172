import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  DISCARD_DRAFT,
  GET_HISTORY,
  GET_SET,
  PUBLISH_SET,
  SAVE_DRAFT,
} from '@/hooks/criteria/useCriteriaWrites';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import {
  buildCriteriaCoverage,
  buildCriteriaSet,
  buildCriterion,
} from '../../../test/factories/criteria';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const SET_LINK = 'criteria/grade-1_course-1';

function buildDraft(speedWeight = 70, baseVersion = 2) {
  return {
    baseVersion,
    revision: 'revision-1',
    criteria: [buildCriterion('Speed', speedWeight), buildCriterion('Care', 30)],
  };
}

function createServer(overrides: Partial<Schemas['CriteriaSet']> = {}) {
  return new FakeHttpServer()
    .on('GET /criteria', { body: buildCriteriaCoverage() })
    .on(GET_SET, { body: buildCriteriaSet(overrides) })
    .on(SAVE_DRAFT, ({ body }) => ({
      body: buildCriteriaSet({ ...overrides, draft: { ...buildDraft(), ...(body as object) } }),
    }))
    .on(PUBLISH_SET, { body: buildCriteriaSet({ version: 3 }) })
    .on(DISCARD_DRAFT, { status: 204 });
}

async function openSet(server: FakeHttpServer) {
  const app = await renderApp(server, { user: admin, path: SET_LINK });
  await screen.findByText('Staff · Kitchen');
  return app;
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function expectLastBody(
  server: FakeHttpServer,
  endpoint: typeof SAVE_DRAFT | typeof PUBLISH_SET,
  body: object,
) {
  await waitFor(() => expect(server.getRequests(endpoint).at(-1)?.body).toMatchObject(body));
}

describe('coverage', () => {
  it.each(['phone', 'tablet'] as const)(
    'marks a set with people and no criteria on a %s',
    async (size) => {
      setWindowSize(size);

      await renderApp(createServer(), { user: admin, path: 'criteria' });

      expect(
        await screen.findByLabelText('Senior · Kitchen · Missing · 4 people'),
      ).toBeOnTheScreen();
    },
  );

  it('shows a set that was edited offline as a draft', async () => {
    setWindowSize('tablet');
    await openSet(createServer());
    await setOnline(false);

    await pressButton('Increase Weight of Speed');

    expect(screen.getByLabelText(/^Staff · Kitchen · Draft/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('saves a changed weight without being asked', async () => {
    const server = createServer();
    await openSet(server);

    await pressButton('Increase Weight of Speed');

    await screen.findByText('Draft saved');
    await expectLastBody(server, SAVE_DRAFT, {
      baseVersion: 2,
      criteria: [{ weight: 65 }, { weight: 40 }],
    });
  });

  it('distributes the weights evenly', async () => {
    await openSet(createServer());

    await pressButton('Distribute evenly');

    expect(screen.getByLabelText('Weight of Care')).toHaveDisplayValue('50');
  });

  it('keeps an unsent edit across a restart', async () => {
    const { restart } = await openSet(createServer().on(SAVE_DRAFT, 'timeout'));
    await pressButton('Increase Weight of Speed');

    await restart();

    expect(await screen.findByText('105 of 100')).toBeOnTheScreen();
  });

  it('keeps an unfinished criterion when its editor is left', async () => {
    await openSet(createServer());
    await setOnline(false);
    await pressButton('Add a criterion');

    fireEvent.changeText(await screen.findByLabelText('3 · Meets the standard'), 'Labels food');
    await pressButton('Back');

    expect(await screen.findByText('Needs a title.')).toBeOnTheScreen();
  });

  it('shows a duplicate title beside its field', async () => {
    await openSet(createServer());
    await pressButton(/^Care/);

    fireEvent.changeText(await screen.findByLabelText('Title'), 'speed');
    await pressButton('Done');

    expect(await screen.findByText('Another criterion has this title.')).toBeOnTheScreen();
  });

  it('removes a criterion after confirmation', async () => {
    await openSet(createServer());
    await setOnline(false);
    await pressButton(/^Care/);

    await pressButton('Remove criterion');
    await pressButton('Remove');

    expect(await screen.findByText('60 of 100')).toBeOnTheScreen();
  });

  it('shows the published version once a draft is discarded offline', async () => {
    await openSet(createServer({ draft: buildDraft() }));
    await setOnline(false);

    await pressButton('Discard draft');
    await pressButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Weight of Speed')).toHaveDisplayValue('60'));
  });
});

describe('a draft from another device', () => {
  async function causeConflict() {
    const server = createServer().on(SAVE_DRAFT, {
      status: 409,
      error: { code: 'criteria_draft_conflict' },
    });
    await openSet(server);
    server.on(GET_SET, { body: buildCriteriaSet({ draft: buildDraft() }) });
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
    await openSet(createServer({ draft: buildDraft() }));

    await pressButton('Publish');

    expect(screen.getByText('60% → 70%')).toBeOnTheScreen();
    expect(screen.getByText('48 evaluations in progress keep their version')).toBeOnTheScreen();
  });

  it('is blocked while the weights total 90', async () => {
    await openSet(createServer({ draft: buildDraft(60) }));

    await pressButton('Publish');

    expect(screen.getByText('The weights add up to 90%. Add 10% more.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish now' })).toBeDisabled();
  });

  it('is blocked while a newer version has not been acknowledged', async () => {
    await openSet(createServer({ draft: buildDraft(70, 1) }));

    expect(screen.getByText('Priya Raman published version 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('expects the newer version once the author keeps their draft', async () => {
    const server = createServer({ draft: buildDraft(70, 1) });
    await openSet(server);

    await pressButton('Keep my draft');
    await pressButton('Publish');
    await pressButton('Publish now');

    await expectLastBody(server, PUBLISH_SET, { expectedVersion: 2 });
  });

  it('keeps the edits when another admin published first', async () => {
    // The autosave is refused too, so that only the device holds the edits.
    const server = createServer()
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
    await openSet(createServer({ draft: buildDraft() }));
    await setOnline(false);

    await pressButton('Publish');
    await pressButton('Publish now');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});

describe('reuse', () => {
  async function chooseCopyTarget() {
    await pressButton('Copy to…');
    fireEvent.press(within(await screen.findByLabelText('Senior')).getByRole('checkbox'));
  }

  it('copies a set to another as a draft', async () => {
    const server = createServer();
    await openSet(server);

    await chooseCopyTarget();
    await pressButton('Copy to 1 set');

    await waitFor(() =>
      expect(server.getRequests(SAVE_DRAFT)).toMatchObject([
        {
          path: '/grades/grade-2/courses/course-1/criteria/draft',
          body: { baseVersion: 0, criteria: [{ title: 'Speed' }, { title: 'Care' }] },
        },
      ]),
    );
  });

  it('publishes a copy to an empty set when asked', async () => {
    const server = createServer();
    await openSet(server);

    await chooseCopyTarget();
    fireEvent(screen.getByLabelText('Publish empty sets now'), 'valueChange', true);
    await pressButton('Copy to 1 set');

    await expectLastBody(server, PUBLISH_SET, { expectedVersion: 0 });
  });

  it('restores an earlier version as a draft of the current one', async () => {
    const { version, criteria } = buildCriteriaSet();
    const entry = { authorName: 'Alex Rivera', publishedAt: '2026-10-01T15:00:00.000Z' };
    const items = [
      { ...entry, version, criteria },
      { ...entry, version: 1, criteria: [buildCriterion('Speed', 100)] },
    ];
    const server = createServer().on(GET_HISTORY, { body: { items, nextCursor: null } });
    await openSet(server);

    await pressButton('History');
    await pressButton('Restore version 1 as a draft');

    await expectLastBody(server, SAVE_DRAFT, { baseVersion: 2, criteria: [{ weight: 100 }] });
  });

  it('names a bad row of a spreadsheet and offers no publish', async () => {
    const errors = [{ rowNumber: 7, code: 'cell_empty' as const, column: 'Title', value: '' }];
    const server = createServer().on('POST /criteria/import', {
      body: { sets: [], errors, fingerprint: '' },
    });
    const pickSpreadsheet = async () => ({ name: 'criteria.csv', content: new Blob([]) });
    await renderApp(server, {
      user: admin,
      path: 'criteria-import',
      services: { files: { pickSpreadsheet, share: jest.fn() } },
    });

    await pressButton('Choose a file');

    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText('Title is empty.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Publish/ })).not.toBeOnTheScreen();
  });
});

describe('reading', () => {
  const myCriteria = {
    gradeName: 'Staff',
    courseName: 'Kitchen',
    criteria: [
      {
        ...buildCriterion('Speed', 60, { levelDescriptions: ['', '', '', 'Times dishes', ''] }),
        latestScore: { score: 3, periodName: 'Spring' },
      },
    ],
    nextGrade: {
      gradeName: 'Senior',
      criteria: [{ ...buildCriterion('Speed', 70), currentWeight: 60 }],
    },
  };

  it('gives a manager the criteria without editing controls', async () => {
    await renderApp(createServer({ allowedActions: [] }), {
      user: { role: 'manager' },
      path: SET_LINK,
    });

    await screen.findByText('Speed');

    expect(screen.queryByText('Add a criterion')).not.toBeOnTheScreen();
  });

  it('tells a person what the next score takes', async () => {
    await renderApp(createServer().on('GET /me/criteria', { body: myCriteria }), {
      path: 'my-criteria',
    });

    expect(await screen.findByText('To reach 4: Times dishes')).toBeOnTheScreen();
  });

  it('opens on what the next grade weighs more', async () => {
    await renderApp(createServer().on('GET /me/criteria', { body: myCriteria }), {
      path: 'my-criteria?view=next',
    });

    expect(await screen.findByText('Counts for more')).toBeOnTheScreen();
    expect(screen.getByText('60% → 70%')).toBeOnTheScreen();
  });
});
