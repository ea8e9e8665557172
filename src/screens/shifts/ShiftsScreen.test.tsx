import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { buildOrganization } from '../../../test/factories/session';
import {
  buildMyShift,
  buildMyShifts,
  buildPreference,
  buildShiftMonth,
  lunchSlot,
  MONTH,
} from '../../../test/factories/shifts';
import { renderApp } from '../../../test/renderApp';

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  // 23:00 on March 31 at the store in New York, and 16:00 on April 1 on the device in Auckland.
  // A future instant would leave the cache's throttled save waiting for it once real timers return.
  jest.useFakeTimers({ now: new Date('2021-04-01T03:00:00Z'), advanceTimers: true });
});
afterEach(() => jest.useRealTimers());

describe('My shifts', () => {
  async function renderMyShifts(myShifts: Partial<Schemas['MyShifts']>) {
    const server = new FakeHttpServer()
      .on('GET /my-shifts', { body: buildMyShifts(myShifts) })
      .on('GET /my-shifts/calendar', { status: 204 });
    return renderApp(server, { path: 'tabs/shifts' });
  }

  it('shows a running overnight shift as now', async () => {
    await renderMyShifts({ shifts: [buildMyShift()] });

    expect(await screen.findByText('On shift now')).toBeOnTheScreen();
    expect(screen.getByText('Grill · 8 h · Overnight')).toBeOnTheScreen();
  });

  it("takes the month and tomorrow from the store's zone", async () => {
    const shift = buildMyShift({ date: '2021-04-01', startsAt: '2021-04-02T02:00:00.000Z' });

    await renderMyShifts({ shifts: [shift] });

    expect(await screen.findByText('Next shift · Tomorrow')).toBeOnTheScreen();
    expect(screen.getByText('Hours in Mar')).toBeOnTheScreen();
  });

  it('shows a change notice with before and after', async () => {
    const before = { date: '2021-04-05', start: '10:00', end: '15:00', position: 'Grill' };
    const change = {
      id: 1,
      before,
      after: { ...before, end: '16:00' },
      createdAt: '2021-03-31T12:00:00.000Z',
    };

    await renderMyShifts({ changes: [change] });

    expect(await screen.findByText('Mon, Apr 5 · 10:00–15:00 · Grill')).toBeOnTheScreen();
    expect(screen.getByText('Mon, Apr 5 · 10:00–16:00 · Grill')).toBeOnTheScreen();
  });

  it('says when no month is open', async () => {
    await renderMyShifts({});

    expect(await screen.findByText('Shift month not opened yet')).toBeOnTheScreen();
  });

  it('opens the calendar on the next shift when this month has none', async () => {
    await renderMyShifts({
      shifts: [buildMyShift({ date: '2021-04-05', startsAt: '2021-04-05T21:00:00Z' })],
    });

    expect(await screen.findByText('April 2021')).toBeOnTheScreen();
  });

  it('stays readable after a restart offline', async () => {
    const { restart } = await renderMyShifts({ shifts: [buildMyShift()] });
    await screen.findByText('On shift now');
    // The cache is saved at most once a second.
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await setOnline(false);

    await restart();

    expect(await screen.findByText('22:00 – 06:00')).toBeOnTheScreen();
  });

  it('shares an .ics file', async () => {
    const { services } = await renderMyShifts({ shifts: [buildMyShift()] });

    await press('Add to my calendar');

    await waitFor(() =>
      expect(services.files.share).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Noren shifts.ics', mimeType: 'text/calendar' }),
      ),
    );
  });
});

describe('preferences', () => {
  const getDay = (day: number) =>
    screen.findByRole('checkbox', { name: new RegExp(`May ${day}:`) });

  async function renderPreferences(overrides: Partial<Schemas['ShiftPreference']> = {}) {
    const body = buildPreference(overrides);
    const server = new FakeHttpServer()
      .on('GET /shift-months/{id}/preference', { body })
      .on('PUT /shift-months/{id}/preference', { body });
    const app = await renderApp(server, { path: 'shift-months/month-1/preferences' });
    async function submitDays() {
      await press(/^Submit/);
      await screen.findByText('Preferences submitted');
      const [request] = server.getRequests('PUT /shift-months/{id}/preference');
      return (request?.body as Pick<Schemas['ShiftPreference'], 'days'>).days;
    }
    return { ...app, server, submitDays };
  }

  it('sets a whole weekday at once and leaves the other days blank', async () => {
    const { submitDays } = await renderPreferences();

    await press('Select every Tuesday');
    await press('Unavailable');

    expect(Object.keys(await submitDays())).toEqual(
      ['04', '11', '18', '25'].map((day) => `${MONTH}-${day}`),
    );
  });

  it('gives several days one time range', async () => {
    const { submitDays } = await renderPreferences();
    fireEvent.press(await getDay(3));
    fireEvent.press(await getDay(7));

    await press('Available');
    fireEvent.changeText(screen.getByLabelText('End'), '14:30');
    await press('Use these hours');

    const answer = { kind: 'available', start: '09:00', end: '14:30' };
    expect(await submitDays()).toEqual({ [`${MONTH}-03`]: answer, [`${MONTH}-07`]: answer });
  });

  it("fills only the blank days from last month's pattern", async () => {
    const { submitDays } = await renderPreferences({
      days: { [`${MONTH}-02`]: { kind: 'unavailable' } },
      weeklyPattern: [{ kind: 'off' }, null, null, null, null, null, null],
    });

    await press('Same as last month');

    expect(await submitDays()).toMatchObject({
      [`${MONTH}-02`]: { kind: 'unavailable' },
      [`${MONTH}-09`]: { kind: 'off' },
    });
  });

  it('keeps unsent answers across a restart', async () => {
    const { restart } = await renderPreferences();
    fireEvent.press(await getDay(3));
    await press('Preferred off');

    await restart();

    expect(await getDay(3)).toHaveAccessibleName(/Preferred off$/);
  });

  it('is read-only after the deadline, and says why', async () => {
    await renderPreferences({ status: 'drafting', allowedActions: [] });

    expect(await getDay(3)).toBeDisabled();
    expect(screen.getByText(/^The deadline passed on Apr 20/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Submit/ })).not.toBeOnTheScreen();
  });
});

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

    await press('Open a month');
    await press('Open April');

    await screen.findByText('April 2021 is open');
    expect(server.getRequests('POST /shift-months')).toMatchObject([
      { body: { storeId: 'store-1', month: '2021-04', prefDeadline: '2021-04-03' } },
    ]);
  });

  it('lists the months of the store that an admin chooses', async () => {
    const [riverside] = buildOrganization().stores;
    const stores = [riverside!, { ...riverside!, id: 'store-2', name: 'Old Town' }];
    const server = createServer().on('GET /organization', { body: buildOrganization({ stores }) });
    await renderApp(server, { user: { role: 'admin', storeId: null }, path: 'tabs/shifts' });

    await press('Store: Riverside');
    fireEvent.press(screen.getByRole('radio', { name: 'Old Town' }));

    await waitFor(() =>
      expect(server.getRequests('GET /shift-months').at(-1)?.query.storeId).toBe('store-2'),
    );
  });

  it("saves one weekday's headcount", async () => {
    const server = createServer();
    await renderApp(server, { user: { role: 'manager' }, path: 'shift-setup/store-1' });
    await press(/^Lunch/);

    fireEvent(screen.getByLabelText('Differs by weekday'), 'valueChange', true);
    await press('Increase People needed on Saturday');
    await press('Save');

    await screen.findByText('Saved');
    expect(server.getRequests('PUT /stores/{id}/shift-setup')).toMatchObject([
      { body: { slots: [{ headcounts: [1, 1, 1, 1, 1, 1, 2] }], positions: ['Bar'] } },
    ]);
  });

  it('refuses a position that exists in another case', async () => {
    await renderApp(createServer(), { user: { role: 'manager' }, path: 'shift-setup/store-1' });
    fireEvent.changeText(await screen.findByLabelText('New position'), 'bar');

    await press('Add position');

    expect(await screen.findByText('This name is already in use.')).toBeOnTheScreen();
  });
});
