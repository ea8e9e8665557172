import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { expectBodies } from '../../../test/expectBodies';
import {
  buildCheck,
  buildFlag,
  buildHistory,
  buildStoreStatus,
  buildToday,
  HYGIENE_DATE,
} from '../../../test/factories/hygiene';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const manager = { role: 'manager' } as const;
const admin = { role: 'admin', storeId: null } as const;
const MARK_ENDPOINT = 'PUT /stores/{id}/hygiene-days/{date}';

function createServer() {
  const check = buildCheck({ flags: [buildFlag()] });
  const statuses = [
    buildStoreStatus({ unresolvedFlagCount: 1 }),
    buildStoreStatus({ storeId: 'store-2', storeName: 'Old Town', isSubmitted: true }),
  ];
  const history = buildHistory([
    { date: '2027-03-07', status: 'closed', closure: 'marked', check: null },
    { date: '2027-03-08', status: 'closed', closure: 'weekday', check: null },
    { date: '2027-03-09', status: 'missed', closure: null, check: null },
    { date: check.date, status: 'flagged', closure: null, check: { ...check, flagCount: 1 } },
  ]);
  return new FakeHttpServer()
    .on('GET /hygiene-statuses', { body: { items: statuses, nextCursor: null } })
    .on('GET /stores/{id}/hygiene-today', { body: buildToday() })
    .on('GET /stores/{id}/hygiene-history', { body: history })
    .on('GET /stores/{id}/hygiene-export', { body: undefined })
    .on('GET /hygiene-flags', { body: { items: check.flags, nextCursor: null } })
    .on('GET /hygiene-checks/{id}', { body: check })
    .on('POST /hygiene-flags/{id}/follow-ups', { body: buildFlag() })
    .on(MARK_ENDPOINT, { status: 204 });
}

describe('the Hygiene tab', () => {
  it('offers staff no history', async () => {
    await renderApp(createServer(), { path: 'tabs/hygiene?view=history' });

    await screen.findByText('Toilets');

    expect(screen.queryByRole('radio', { name: 'History' })).not.toBeOnTheScreen();
  });

  it('opens a flagged day from the calendar', async () => {
    await renderApp(createServer(), { user: manager, path: 'tabs/hygiene' });
    await pressControl('radio', 'History');

    await pressButton('Wednesday, March 10 · Flagged');

    expect(await screen.findByText('No soap')).toBeOnTheScreen();
  });

  it('opens a check from the list of flagged items', async () => {
    await renderApp(createServer(), { user: manager, path: 'tabs/hygiene' });
    await pressControl('radio', 'Flagged (1)');

    await pressButton(/^Toilets/);

    expect(await screen.findByRole('button', { name: 'Resolve: Toilets' })).toBeOnTheScreen();
  });

  it('returns to the current month when an admin chooses another store', async () => {
    const server = createServer();
    await renderApp(server, { user: admin, path: 'tabs/hygiene?view=history&storeId=store-1' });
    await pressButton('Previous month');

    await pressButton('Riverside');
    await pressControl('radio', 'Old Town');

    expect(await screen.findByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });

  it('shares the month as a workbook', async () => {
    const path = 'tabs/hygiene?view=history';
    const { services } = await renderApp(createServer(), { user: manager, path });

    await pressButton('Export March');

    await waitFor(() =>
      expect(services.files.share).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Hygiene Riverside 2027-03.xlsx' }),
      ),
    );
  });

  it('opens the checklist of the store that an admin chooses', async () => {
    const server = createServer();
    await renderApp(server, { user: admin, path: 'tabs/hygiene' });

    await pressButton(/^Old Town/);

    await screen.findByText('Toilets');
    expect(server.getRequests('GET /stores/{id}/hygiene-today')).toMatchObject([
      { path: '/stores/store-2/hygiene-today' },
    ]);
  });
});

describe('closing days', () => {
  const options = { user: manager, path: 'tabs/hygiene?view=history' };

  it.each([
    ['Tuesday, March 9 · Missed', 'Mark as closed', '2027-03-09', true],
    ['Sunday, March 7 · Closed', 'Mark as open', '2027-03-07', false],
  ])('offers for "%s" to "%s"', async (dayLabel, actionLabel, date, isMarkedClosed) => {
    const server = createServer();
    await renderApp(server, options);
    await pressButton(dayLabel);

    await pressButton(new RegExp(`^${actionLabel}`));

    await expectBodies(server, MARK_ENDPOINT, [{ isMarkedClosed }]);
    expect(server.getRequests(MARK_ENDPOINT)[0]?.path).toBe(`/stores/store-1/hygiene-days/${date}`);
  });

  it('offers no mark for a closed weekday', async () => {
    await renderApp(createServer(), options);

    await pressButton('Monday, March 8 · Closed');

    expect(await screen.findByText('Regular closing day')).toBeOnTheScreen();
    expect(screen.queryByText(/^Mark as/)).not.toBeOnTheScreen();
  });

  it('offers to undo a mark that is still queued', async () => {
    await renderApp(createServer(), options);
    await pressButton('Tuesday, March 9 · Missed');
    await setOnline(false);
    await pressButton(/^Mark as closed/);

    await pressButton('Tuesday, March 9 · Missed · Pending');

    expect(await screen.findByText('Mark as open')).toBeOnTheScreen();
  });

  it('opens today’s checklist on a closed day', async () => {
    const history = buildHistory([
      { date: HYGIENE_DATE, status: 'closed', closure: 'weekday', check: null },
    ]);
    const server = createServer()
      .on('GET /stores/{id}/hygiene-history', { body: history })
      .on('GET /stores/{id}/hygiene-today', { body: buildToday({ isClosed: true }) });
    await renderApp(server, options);
    await pressButton('Wednesday, March 10 · Closed');

    await pressButton('Fill in today’s checklist');

    expect(await screen.findByText('Closed today')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit checklist' })).toBeEnabled();
  });

  it('leaves a closed store out of the admin’s figure', async () => {
    const items = [
      buildStoreStatus({ isSubmitted: true }),
      buildStoreStatus({ storeId: 'store-2', isClosed: true }),
    ];
    const server = createServer().on('GET /hygiene-statuses', {
      body: { items, nextCursor: null },
    });

    await renderApp(server, { user: admin, path: 'tabs/hygiene' });

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('Closed today')).toBeOnTheScreen();
  });
});

describe('a flagged item', () => {
  const options = { user: manager, path: 'tabs/hygiene?view=flagged&selectedId=check-1' };

  it('is resolved with a note', async () => {
    const server = createServer();
    await renderApp(server, options);
    await pressButton('Resolve: Toilets');
    fireEvent.changeText(screen.getByLabelText('What was done? (optional)'), 'Refilled');

    await pressButton('Mark as resolved');

    await expectBodies(server, 'POST /hygiene-flags/{id}/follow-ups', [
      { action: 'resolved', note: 'Refilled' },
    ]);
  });

  it('shows a follow-up written offline as pending', async () => {
    await renderApp(createServer(), options);
    await pressButton('Add note: Toilets');
    await setOnline(false);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Soap ordered');

    await pressButton('Save note');

    expect(await screen.findByText('Soap ordered')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
