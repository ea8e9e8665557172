import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { MINUTE_MS } from '@/utils/dates';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { restoreClock, returnToAppAfter, setOnline, setWindowSize } from '../../../test/device';
import { buildOrganization } from '../../../test/factories/session';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const grade: Schemas['UnitDetail'] = {
  id: 'grade-1',
  name: 'Staff',
  order: 1,
  isArchived: false,
  activeUserCount: 0,
  disabledUserCount: 0,
  recordCount: 0,
  allowedActions: ['archive', 'delete'],
};

function createServer() {
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /grades/{id}', { body: grade });
}

async function renameGrade(name: string) {
  await pressButton('Staff');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

async function addGrade(name: string) {
  await pressButton('Add grade');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

afterEach(restoreClock);

it('shows a refused name beside its field', async () => {
  const server = createServer().on('POST /grades', {
    status: 422,
    error: { code: 'name_taken', fieldErrors: { name: 'taken' } },
  });
  await renderApp(server, { user: admin, path: 'grades' });

  await addGrade('Staff');

  expect(await screen.findByText('This name is already in use.')).toBeOnTheScreen();
});

it('lists a grade added offline as pending', async () => {
  await renderApp(createServer(), { user: admin, path: 'grades' });
  await screen.findByText('Senior');
  await setOnline(false);

  await addGrade('Leader');

  expect(await screen.findByText('Leader')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('keeps the name of a queued grade that the server refuses', async () => {
  const refusal = { status: 422, error: { code: 'name_taken' } };
  await renderApp(createServer().on('POST /grades', refusal), { user: admin, path: 'grades' });
  await setOnline(false);
  await addGrade('Leader');
  await setOnline(true);
  await screen.findByText(/was not saved/);

  await pressButton('Add grade');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leader');
});

it('sends the new order when a grade moves up', async () => {
  const server = createServer().on('PUT /grades/order', { status: 204 });
  await renderApp(server, { user: admin, path: 'grades' });

  await pressButton('Reorder');
  await pressButton('Move Senior up');

  await waitFor(() =>
    expect(server.getRequests('PUT /grades/order')).toMatchObject([
      { body: { ids: ['grade-2', 'grade-1'] } },
    ]),
  );
});

it('lists a grade last that is added after an offline reorder', async () => {
  await renderApp(createServer(), { user: admin, path: 'grades' });
  await setOnline(false);
  await pressButton('Reorder');
  await pressButton('Move Senior up');

  await addGrade('Leader');

  expect(await screen.findByRole('button', { name: 'Move Leader down' })).toBeDisabled();
});

it('reopens a grade with the name that it was given offline', async () => {
  await renderApp(createServer(), { user: admin, path: 'grades' });
  await renameGrade('Crew');
  await setOnline(false);
  await pressButton('Save');

  await pressButton(/^Crew/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Crew');
});

it('replaces a cached name in the form with the current one', async () => {
  const server = createServer();
  await renderApp(server, { user: admin, path: 'grades/grade-1' });
  await screen.findByLabelText('Name');
  server.on('GET /grades/{id}', { body: { ...grade, name: 'Crew' } });

  await returnToAppAfter(MINUTE_MS);

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crew'));
});

it('archives a grade', async () => {
  const server = createServer().on('PATCH /grades/{id}', { body: grade });
  await renderApp(server, { user: admin, path: 'grades/grade-1' });

  await pressButton(/^Archive/);

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /grades/{id}')).toMatchObject([{ body: { isArchived: true } }]);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const server = createServer().on('DELETE /grades/{id}', { status: 204 });
  await renderApp(server, { user: admin, path: 'grades/grade-1' });

  await pressButton(/^Delete/);
  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete Staff?')).not.toBeOnTheScreen());
  expect(server.getRequests('DELETE /grades/{id}')).toEqual([]);
});

it('keeps the selection and unsaved input when the window crosses 768 pt', async () => {
  setWindowSize('tablet');
  await renderApp(createServer(), { user: admin, path: 'grades' });
  await renameGrade('Crew');

  setWindowSize('phone');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crew');
  expect(screen.queryByText('Senior')).not.toBeOnTheScreen();
});
