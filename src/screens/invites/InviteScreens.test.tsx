import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import {
  buildImportRow,
  buildInvite,
  buildInvitePage,
  LINK_TOKEN,
} from '../../../test/factories/invites';
import { buildOrganization } from '../../../test/factories/session';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const user = { role: 'admin' } as const;
const inviteUrl = `https://noren.example.com/invite#token=${LINK_TOKEN}`;

function createServer(invite = buildInvite()) {
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /invites', { body: buildInvitePage([invite], { accepted: 3, expired: 1 }) })
    .on('GET /invites/{id}', { body: invite })
    .on('POST /invites', { body: { ...invite, inviteUrl } });
}

async function chooseOption(fieldName: RegExp, name: string) {
  await pressButton(fieldName);
  await pressControl('radio', name);
}

describe('the list', () => {
  it('says how many people have joined', async () => {
    await renderApp(createServer(), { user, path: 'invites' });

    expect(await screen.findByText('3 of 4 have joined')).toBeOnTheScreen();
  });

  it('does not show the previous rows under a filter that is chosen offline', async () => {
    await renderApp(createServer(), { user, path: 'invites' });
    await screen.findByText('Leo Andersson');
    await setOnline(false);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Accepted · 3' }));

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });

  it('resends the invites of the current filter', async () => {
    const server = createServer().on('POST /invites/resend', { body: { resentCount: 1 } });
    await renderApp(server, { user, path: 'invites' });
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Expired · 1' }));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Resend all' })).toBeEnabled());

    await pressButton('Resend all');
    await pressDialogButton('Resend');

    await waitFor(() =>
      expect(server.getRequests('POST /invites/resend')).toMatchObject([
        { body: { status: 'expired' } },
      ]),
    );
  });
});

describe('an invite', () => {
  const path = 'invites/invite-1';

  it('explains a failed mail', async () => {
    await renderApp(createServer(buildInvite({ status: 'mail_failed', sentAt: null })), {
      user,
      path,
    });

    expect(await screen.findByText(/The mail server can’t be reached/)).toBeOnTheScreen();
  });

  it('copies its link', async () => {
    await renderApp(createServer().on('POST /invites/{id}/link', { body: { inviteUrl } }), {
      user,
      path,
    });

    await pressButton('Link and QR');
    await pressButton('Copy link');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(inviteUrl);
  });

  it('offers only the actions that the server allows', async () => {
    await renderApp(createServer(buildInvite({ status: 'accepted', allowedActions: [] })), {
      user,
      path,
    });

    await screen.findByText('Accepted');

    expect(
      screen.queryByRole('button', { name: /Resend|Revoke|Correct|QR/ }),
    ).not.toBeOnTheScreen();
  });

  it('is pending after a revoke while offline', async () => {
    await renderApp(createServer(), { user, path });
    await screen.findByText('Leo Andersson');
    await setOnline(false);

    await pressButton(/^Revoke invite/);
    await pressDialogButton('Revoke invite');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('shows an address that was corrected offline', async () => {
    await renderApp(createServer(), { user, path });
    await pressButton(/^Correct the address/);
    await setOnline(false);
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'leon@example.com');

    await pressButton('Save and resend');

    expect(await screen.findByText('leon@example.com')).toBeOnTheScreen();
  });

  it('sends a corrected address', async () => {
    const server = createServer().on('PATCH /users/{id}', { status: 204 });
    await renderApp(server, { user, path });

    await pressButton(/^Correct the address/);
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'Leon@example.com');
    await pressButton('Save and resend');

    await screen.findByText('Sending the invite to leon@example.com');
    expect(server.getRequests('PATCH /users/{id}')).toMatchObject([
      { path: '/users/user-2', body: { email: 'leon@example.com' } },
    ]);
  });
});

describe('the form', () => {
  async function openFormWithAddress(server: FakeHttpServer) {
    const app = await renderApp(server, { user, path: 'new-invite' });
    fireEvent.changeText(await screen.findByLabelText('E-mail'), 'leo@example.com');
    return app;
  }

  function createTwoStoreServer() {
    const [riverside] = buildOrganization().stores;
    const stores = [riverside!, { ...riverside!, id: 'store-2', name: 'Old Town' }];
    return createServer().on('GET /organization', { body: buildOrganization({ stores }) });
  }

  it('preselects a company’s only store', async () => {
    await openFormWithAddress(createServer());

    expect(await screen.findByRole('button', { name: 'Store: Riverside' })).toBeOnTheScreen();
  });

  it('requires a store for staff', async () => {
    await openFormWithAddress(createTwoStoreServer());

    await pressButton('Send invite');

    expect(await screen.findByText('Choose the store where they work.')).toBeOnTheScreen();
  });

  it('keeps only the store for the next invite', async () => {
    await openFormWithAddress(createTwoStoreServer());
    await chooseOption(/^Store/, 'Riverside');
    await pressButton('Send invite');

    await pressButton('Invite another');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Store: Riverside' })).toBeOnTheScreen();
  });

  it('keeps what was typed across a restart', async () => {
    const app = await openFormWithAddress(createServer());

    await app.restart();

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('leo@example.com');
  });
});

describe('the import', () => {
  async function chooseFile(server: FakeHttpServer) {
    const pickSpreadsheet = async () => ({ name: 'people.csv', content: new Blob(['E-mail']) });
    await renderApp(server, {
      user,
      path: 'import-invites',
      services: { files: { pickSpreadsheet, share: jest.fn() } },
    });
    await pressButton('Choose file');
  }

  it('shares the template', async () => {
    const server = createServer().on('GET /invites/import-template', { body: undefined });
    const { services } = await renderApp(server, { user, path: 'import-invites' });

    await pressButton('Template');

    await waitFor(() =>
      expect(services.files.share).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Noren people template.xlsx' }),
      ),
    );
  });

  it('opens on the rows to fix', async () => {
    const errors = [{ code: 'import_store_unknown', message: '', details: { value: 'Uptown' } }];
    const rows = [buildImportRow(), buildImportRow({ rowNumber: 3, status: 'invalid', errors })];

    await chooseFile(createServer().on('POST /invites/import', { body: { importId: null, rows } }));

    expect(await screen.findByText('No store is named “Uptown”.')).toBeOnTheScreen();
  });

  it('names the cause and the row of an unreadable file', async () => {
    const error = { code: 'table_not_utf8', details: { rowNumber: 7 } };

    await chooseFile(createServer().on('POST /invites/import', { status: 422, error }));

    expect(
      await screen.findByText(/Row 7 has characters that aren’t saved as UTF-8/),
    ).toBeOnTheScreen();
  });

  it('imports with the defaults of the last dry run', async () => {
    const server = createServer().on('POST /invites/import', {
      body: { importId: null, rows: [buildImportRow()] },
    });
    await chooseFile(server);
    await chooseOption(/^Empty store means/, 'Riverside');
    await screen.findByRole('button', { name: 'Empty store means: Riverside' });

    await pressButton('Invite 1 person');
    await pressDialogButton('Send invites');

    await waitFor(() =>
      expect(server.getRequests('POST /invites/import').map(({ query }) => query)).toMatchObject([
        { dryRun: 'true' },
        { dryRun: 'true', defaultStoreId: 'store-1' },
        { dryRun: 'false', defaultStoreId: 'store-1' },
      ]),
    );
  });

  it('shows how many mails have gone out', async () => {
    const rows = [2, 3, 4].map((rowNumber) => buildImportRow({ rowNumber, status: 'invited' }));
    const server = createServer()
      .on(
        'POST /invites/import',
        { body: { importId: null, rows: [buildImportRow()] } },
        { body: { importId: 'import-1', rows } },
      )
      .on('GET /invites', { body: buildInvitePage([], { sending: 1, sent: 2 }) });
    await chooseFile(server);

    await pressButton('Invite 1 person');
    await pressDialogButton('Send invites');

    expect(await screen.findByText('2 of 3 e-mails sent')).toBeOnTheScreen();
  });
});
