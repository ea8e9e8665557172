import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { GET_HISTORY, GET_SET, PUBLISH_SET, SAVE_DRAFT } from '@/hooks/criteria/criteriaEndpoints';
import type { Schemas } from '@/services/api/types';
import {
  createCriteriaServer,
  expectLastBody,
  openSet,
  SET_PATH,
} from '../../../test/criteriaScreens';
import { buildCriteriaSet, buildCriterion } from '../../../test/factories/criteria';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

describe('reuse', () => {
  async function chooseCopyTarget() {
    await pressButton('Copy to…');
    fireEvent.press(within(await screen.findByLabelText('Senior')).getByRole('checkbox'));
  }

  it('copies a set to another as a draft', async () => {
    const server = createCriteriaServer();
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

  it('publishes a copy to an empty set when the switch is on', async () => {
    const server = createCriteriaServer();
    await openSet(server);

    await chooseCopyTarget();
    fireEvent(screen.getByLabelText('Publish empty sets now'), 'valueChange', true);
    await pressButton('Copy to 1 set');

    await expectLastBody(server, PUBLISH_SET, { expectedVersion: 0 });
  });

  it('starts an empty set from another', async () => {
    const server = createCriteriaServer({ version: 0, criteria: [], publishedAt: null });
    await openSet(server);
    await pressButton(/^Copy another set/);
    server.on(GET_SET, { body: buildCriteriaSet() });

    await pressControl('radio', /^Staff · Kitchen/);

    await expectLastBody(server, SAVE_DRAFT, {
      baseVersion: 0,
      criteria: [{ title: 'Speed' }, { title: 'Care' }],
    });
  });

  it('restores an earlier version as a draft of the current one', async () => {
    const { version, criteria } = buildCriteriaSet();
    const entry = { authorName: 'Alex Rivera', publishedAt: '2026-10-01T15:00:00.000Z' };
    const items = [
      { ...entry, version, criteria },
      { ...entry, version: 1, criteria: [buildCriterion('Speed', 100)] },
    ];
    const server = createCriteriaServer().on(GET_HISTORY, { body: { items, nextCursor: null } });
    await openSet(server);

    await pressButton('History');
    await pressButton('Restore version 1 as a draft');

    await expectLastBody(server, SAVE_DRAFT, { baseVersion: 2, criteria: [{ weight: 100 }] });
  });
});

describe('import', () => {
  async function previewFile(preview: Schemas['CriteriaImport']) {
    const server = createCriteriaServer().on('POST /criteria/import', { body: preview });
    const pickSpreadsheet = async () => ({ name: 'criteria.csv', content: new Blob([]) });
    await renderApp(server, {
      user: { role: 'admin' },
      path: 'criteria-import',
      services: { files: { pickSpreadsheet, share: jest.fn() } },
    });
    await pressButton('Choose a file');
    return server;
  }

  it('names a bad row of a spreadsheet and offers no publish', async () => {
    const errors = [{ rowNumber: 7, code: 'cell_empty' as const, column: 'Title', value: '' }];

    await previewFile({ sets: [], errors, fingerprint: '' });

    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText('Title is empty.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Publish/ })).not.toBeOnTheScreen();
  });

  it('publishes the file against the state that was previewed', async () => {
    const sets = [{ ...buildCriteriaSet(), status: 'new' as const, previousCriteria: [] }];
    const server = await previewFile({ sets, errors: [], fingerprint: 'fingerprint-1' });

    await pressButton('Publish 1 set');

    await screen.findByText('1 set is published');
    expect(server.getRequests('POST /criteria/import').at(-1)?.query).toEqual({
      expectedFingerprint: 'fingerprint-1',
    });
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
    await renderApp(createCriteriaServer({ allowedActions: [] }), {
      user: { role: 'manager' },
      path: SET_PATH,
    });

    await screen.findByText('Speed');

    expect(screen.queryByText('Add a criterion')).not.toBeOnTheScreen();
  });

  it('tells a person what the next score takes', async () => {
    await renderApp(createCriteriaServer().on('GET /me/criteria', { body: myCriteria }), {
      path: 'my-criteria',
    });

    expect(await screen.findByText('To reach 4: Times dishes')).toBeOnTheScreen();
  });

  it('opens on what the next grade weighs more', async () => {
    await renderApp(createCriteriaServer().on('GET /me/criteria', { body: myCriteria }), {
      path: 'my-criteria?view=next',
    });

    expect(await screen.findByText('Counts for more')).toBeOnTheScreen();
    expect(screen.getByText('60% → 70%')).toBeOnTheScreen();
  });
});
