import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import { buildOrganization } from '../../../test/factories/session';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const grade = { id: 'grade-1', name: 'Staff', order: 1, isArchived: false };

function createServer() {
  const usage = { activeUserCount: 0, disabledUserCount: 0, recordCount: 0 };
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /grades/{id}', {
      body: { ...grade, ...usage, allowedActions: ['archive', 'delete'] },
    });
}

async function addGrade(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Add grade' }));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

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

it('sends the new order when a grade moves up', async () => {
  const server = createServer().on('PUT /grades/order', { status: 204 });
  await renderApp(server, { user: admin, path: 'grades' });

  fireEvent.press(await screen.findByRole('button', { name: 'Reorder' }));
  fireEvent.press(screen.getByRole('button', { name: 'Move Senior up' }));

  await waitFor(() =>
    expect(server.getRequests('PUT /grades/order')).toMatchObject([
      { body: { ids: ['grade-2', 'grade-1'] } },
    ]),
  );
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const server = createServer().on('DELETE /grades/{id}', { status: 204 });
  await renderApp(server, { user: admin, path: 'grades/grade-1' });

  fireEvent.press(await screen.findByRole('button', { name: /^Delete/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.queryByText('Delete Staff?')).not.toBeOnTheScreen());
  expect(server.getRequests('DELETE /grades/{id}')).toEqual([]);
});

it('keeps the selection and unsaved input when the window crosses 768 pt', async () => {
  setWindowSize('tablet');
  await renderApp(createServer(), { user: admin, path: 'grades' });
  fireEvent.press(await screen.findByText('Staff'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Crew');

  setWindowSize('phone');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crew');
  expect(screen.queryByText('Senior')).not.toBeOnTheScreen();
});
