import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeHttpServer } from '../../../dev/FakeHttpServer';
import {
  buildAccessEvent,
  buildChangePreview,
  createUsersServer,
} from '../../../test/factories/users';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;

async function startDisabling(server: FakeHttpServer) {
  await renderApp(server, { user: admin, path: 'people/user-2' });
  await pressButton('Manage');
  await pressButton(/^Disable access/);
}

async function reviewEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Review changes');
}

it('shows the effects of disabling before anything is sent', async () => {
  const preview = buildChangePreview({
    status: 'disabled',
    reassignments: [{ evaluatorName: 'Alex Rivera', evaluationCount: 3 }],
  });
  const server = createUsersServer().on('POST /users/{id}/change-preview', { body: preview });

  await startDisabling(server);

  expect(await screen.findByText('3 open evaluations move to Alex Rivera.')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /users/{id}')).toEqual([]);
});

it('enables a disabled person', async () => {
  const server = createUsersServer({ status: 'disabled', allowedActions: ['edit', 'enable'] });
  await renderApp(server, { user: admin, path: 'people/user-2' });
  await pressButton('Manage');
  await pressButton(/^Enable access/);
  await screen.findByText('They can sign in again with their password.');

  await pressButton('Enable access');

  await screen.findByText('Kei Tanaka is enabled');
  expect(server.getRequests('PATCH /users/{id}')).toMatchObject([{ body: { status: 'active' } }]);
});

it('explains why the last admin cannot be disabled', async () => {
  const refusal = { status: 409, error: { code: 'last_admin' } };

  await startDisabling(createUsersServer().on('POST /users/{id}/change-preview', refusal));

  expect(await screen.findByText(/last active administrator/)).toBeOnTheScreen();
});

it('marks the profile while a change waits for the server', async () => {
  const server = createUsersServer()
    .on('POST /users/{id}/change-preview', 'timeout')
    .on('PATCH /users/{id}', 'timeout');
  await startDisabling(server);
  await screen.findByText(/the effects can’t be shown/);

  await pressButton('Disable access');

  expect(await screen.findByText('A change is waiting to be sent')).toBeOnTheScreen();
});

it('shows a taken address beside its field', async () => {
  const refusal = {
    status: 422,
    error: { code: 'email_taken', fieldErrors: { email: 'taken' } },
  };
  const server = createUsersServer().on('POST /users/{id}/change-preview', refusal);
  await renderApp(server, { user: admin, path: 'people/user-2/edit' });

  await reviewEmail('sam@example.com');

  expect(await screen.findByText(/already has this address/)).toBeOnTheScreen();
});

it('sends only the edited field', async () => {
  const server = createUsersServer();
  await renderApp(server, { user: admin, path: 'people/user-2/edit' });
  await reviewEmail('Kei.T@example.com');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(server.getRequests('PATCH /users/{id}').map(({ body }) => body)).toEqual([
      { email: 'kei.t@example.com' },
    ]),
  );
});

it('describes a change in the access log', async () => {
  const server = createUsersServer().on('GET /access-events', {
    body: { items: [buildAccessEvent()], nextCursor: null },
  });

  await renderApp(server, { user: admin, path: 'access-log' });

  expect(await screen.findByText('Changed by Alex Rivera')).toBeOnTheScreen();
  expect(screen.getByLabelText('Role: from Staff to Administrator')).toBeOnTheScreen();
});
