import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { restoreClock, setClock, setOnline } from '../../../test/device';
import { buildOrganization } from '../../../test/factories/session';
import { buildMyShifts, buildShiftMonth, lunchSlot } from '../../../test/factories/shifts';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

// 23:00 on March 31 at the store in New York, and 16:00 on April 1 on the device in Auckland.
beforeEach(() => setClock('2021-04-01T03:00:00Z'));
afterEach(restoreClock);

describe('team', () => {
  function createServer() {
    const setup = { slots: [lunchSlot], positions: ['Bar'] };
    return new FakeHttpServer()
      .on('GET /organization', { body: buildOrganization() })
      .on('GET /shift-months', { body: { items: [], nextCursor: null } })
      .on('POST /shift-months', { body: buildShiftMonth() })
      .on('GET /stores/{id}/shift-setup', { body: setup })
      .on('PUT /stores/{id}/shift-setup', { body: setup });
  }

  it("opens the month after the store's current one", async () => {
    const server = createServer();
    await renderApp(server, { user: { role: 'manager' }, path: 'tabs/shifts?view=team' });

    await pressButton('Open a month');
    await pressButton('Open April');

    await screen.findByText('April 2021 is open');
    expect(server.getRequests('POST /shift-months')).toMatchObject([
      { body: { storeId: 'store-1', month: '2021-04', prefDeadline: '2021-04-03' } },
    ]);
  });

  it('opens from My shifts while no month is open', async () => {
    const server = createServer().on('GET /my-shifts', { body: buildMyShifts() });
    await renderApp(server, { user: { role: 'manager' }, path: 'tabs/shifts' });

    await pressButton(/^Shift month not opened yet/);

    expect(await screen.findByRole('button', { name: 'Open a month' })).toBeOnTheScreen();
  });

  it("shows a manager's months without reading the organization", async () => {
    const server = createServer();

    await renderApp(server, { user: { role: 'manager' }, path: 'tabs/shifts?view=team' });

    expect(await screen.findByText('Shift month not opened yet')).toBeOnTheScreen();
    expect(server.getRequests('GET /organization')).toEqual([]);
  });

  it('lists the months of the store that an admin chooses', async () => {
    const [riverside] = buildOrganization().stores;
    const stores = [riverside!, { ...riverside!, id: 'store-2', name: 'Old Town' }];
    const server = createServer().on('GET /organization', { body: buildOrganization({ stores }) });
    await renderApp(server, { user: { role: 'admin', storeId: null }, path: 'tabs/shifts' });

    await pressButton('Riverside');
    await pressControl('radio', 'Old Town');

    await waitFor(() =>
      expect(server.getRequests('GET /shift-months').at(-1)?.query.storeId).toBe('store-2'),
    );
  });

  it("saves one weekday's headcount", async () => {
    const server = createServer();
    await renderApp(server, { user: { role: 'manager' }, path: 'shift-setup/store-1' });
    await pressButton(/^Lunch/);

    fireEvent(screen.getByLabelText('Differs by weekday'), 'valueChange', true);
    await pressButton('Increase People needed on Saturday');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRequests('PUT /stores/{id}/shift-setup')).toMatchObject([
      { body: { slots: [{ headcounts: [1, 1, 1, 1, 1, 1, 2] }], positions: ['Bar'] } },
    ]);
  });

  it('removes a position after a confirmation', async () => {
    const server = createServer();
    await renderApp(server, { user: { role: 'manager' }, path: 'shift-setup/store-1' });
    await pressButton('Remove Bar');

    await pressDialogButton('Remove');

    await screen.findByText('Saved');
    expect(server.getRequests('PUT /stores/{id}/shift-setup')).toMatchObject([
      { body: { positions: [] } },
    ]);
  });

  it('refuses a position that exists in another case', async () => {
    await renderApp(createServer(), { user: { role: 'manager' }, path: 'shift-setup/store-1' });
    fireEvent.changeText(await screen.findByLabelText('New position'), 'bar');

    await pressButton('Add position');

    expect(await screen.findByText('This name is already in use.')).toBeOnTheScreen();
  });

  describe('a set-up that two people edit', () => {
    const SAVE_ENDPOINT = 'PUT /stores/{id}/shift-setup';
    const otherSetup = { slots: [{ ...lunchSlot, end: '14:00' }], positions: ['Bar', 'Hall'] };

    async function renderSetup() {
      const server = createServer();
      await renderApp(server, { user: { role: 'manager' }, path: 'shift-setup/store-1' });
      await screen.findByLabelText('New position');
      return server;
    }

    function stubConflict(server: FakeHttpServer) {
      server
        .on('GET /stores/{id}/shift-setup', { body: otherSetup })
        .on(SAVE_ENDPOINT, { status: 409, error: { code: 'shift_setup_changed' } });
    }

    async function addPosition(name: string) {
      fireEvent.changeText(screen.getByLabelText('New position'), name);
      await pressButton('Add position');
    }

    async function queuePosition(name: string) {
      await setOnline(false);
      await addPosition(name);
      await waitFor(() => expect(screen.getByLabelText('New position')).toHaveDisplayValue(''));
    }

    async function renderQueuedConflict() {
      const server = await renderSetup();
      await queuePosition('Grill');
      stubConflict(server);
      await setOnline(true);
      await screen.findByText('Someone else saved this set-up first');
      return server.on(SAVE_ENDPOINT, { body: otherSetup });
    }

    it('builds a second offline save on the first', async () => {
      const server = await renderSetup();
      await queuePosition('Grill');
      await queuePosition('Hall');

      await setOnline(true);

      await waitFor(() =>
        expect(server.getRequests(SAVE_ENDPOINT)).toMatchObject([
          { body: { expectedSetup: { positions: ['Bar'] } } },
          { body: { expectedSetup: { positions: ['Bar', 'Grill'] } } },
        ]),
      );
    });

    it('keeps a refused position, and adds it to the other set-up on the next try', async () => {
      const server = await renderSetup();
      stubConflict(server);
      await addPosition('Grill');
      await screen.findByRole('button', { name: 'Remove Hall' });
      server.on(SAVE_ENDPOINT, { body: otherSetup });

      await pressButton('Add position');

      await screen.findByText('Saved');
      expect(server.getRequests(SAVE_ENDPOINT).at(-1)?.body).toEqual({
        ...otherSetup,
        positions: ['Bar', 'Hall', 'Grill'],
        expectedSetup: otherSetup,
      });
    });

    it('keeps the input of a slot that the other person changed', async () => {
      stubConflict(await renderSetup());
      await pressButton(/^Lunch/);
      fireEvent.changeText(screen.getByLabelText('Name'), 'Brunch');

      await pressButton('Save');

      expect(await screen.findByText('Someone else changed this slot')).toBeOnTheScreen();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Brunch');
    });

    it('saves a refused offline set-up over the other one on request', async () => {
      const server = await renderQueuedConflict();

      await pressButton('Use mine');
      await pressDialogButton('Replace');

      await waitFor(() => expect(screen.queryByText('Use mine')).not.toBeOnTheScreen());
      expect(server.getRequests(SAVE_ENDPOINT).at(-1)?.body).toEqual({
        slots: [lunchSlot],
        positions: ['Bar', 'Grill'],
        expectedSetup: otherSetup,
      });
    });

    it('discards a refused offline set-up on request', async () => {
      const server = await renderQueuedConflict();

      await pressButton('Keep theirs');
      await pressDialogButton('Discard');

      await waitFor(() => expect(screen.queryByText('Use mine')).not.toBeOnTheScreen());
      expect(server.getRequests(SAVE_ENDPOINT)).toHaveLength(1);
    });
  });
});

// Last, because a cache save that it leaves scheduled would overflow its timer once the clock is set back.
