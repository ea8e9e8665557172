import { screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { restoreClock, setClock, setOnline } from '../../../test/device';
import { buildMyShift, buildMyShifts } from '../../../test/factories/shifts';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { waitForPersistedText } from '../../../test/waitForPersistedText';

// 23:00 on March 31 at the store in New York, and 16:00 on April 1 on the device in Auckland.
beforeEach(() => setClock('2021-04-01T03:00:00Z'));
afterEach(restoreClock);

async function renderMyShifts(myShifts: Partial<Schemas['MyShifts']>) {
  const server = new FakeHttpServer()
    .on('GET /my-shifts', { body: buildMyShifts(myShifts) })
    .on('GET /my-shifts/calendar', { status: 204 });
  return { server, ...(await renderApp(server, { path: 'tabs/shifts' })) };
}

describe('My shifts', () => {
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

  it('loads the shifts of an older month on demand', async () => {
    const { server } = await renderMyShifts({ earlierMonth: '2021-01' });
    await pressButton('Previous month');

    await pressButton('Previous month');

    await waitFor(() =>
      expect(server.getRequests('GET /my-shifts').at(-1)?.query.fromMonth).toBe('2021-01'),
    );
  });

  it('shares an .ics file', async () => {
    const { services } = await renderMyShifts({ shifts: [buildMyShift()] });

    await pressButton('Add to my calendar');

    await waitFor(() =>
      expect(services.files.share).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Noren shifts.ics', mimeType: 'text/calendar' }),
      ),
    );
  });
});

describe('My shifts on the real clock', () => {
  it('stays readable after a restart offline', async () => {
    // The cache's throttled save waits for the clock to advance.
    restoreClock();
    const shift = buildMyShift({ date: '2099-03-31', startsAt: '2099-04-01T02:00:00.000Z' });
    const { restart } = await renderMyShifts({ shifts: [shift] });
    await waitForPersistedText(shift.startsAt);
    await setOnline(false);

    await restart();

    expect(await screen.findByText('22:00 – 06:00')).toBeOnTheScreen();
  });
});
