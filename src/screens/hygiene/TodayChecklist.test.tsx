import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { IDLE_TIMEOUT_MS } from '@/hooks/settings/useIdleLock';
import { useDeviceSettings } from '@/services/deviceSettings';
import { DAY_MS } from '@/utils/dates';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { restoreClock, returnToAppAfter, setClock, setOnline } from '../../../test/device';
import {
  buildCheck,
  buildFlag,
  buildTemplate,
  buildToday,
  freezerItem,
  HYGIENE_DATE,
} from '../../../test/factories/hygiene';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { waitForPersistedText } from '../../../test/waitForPersistedText';

const TODAY_ENDPOINT = 'GET /stores/{id}/hygiene-today';
const duplicateRefusal = { status: 409, error: { code: 'hygiene_check_exists' } };
const freezerToday = buildToday({ template: buildTemplate({ items: [freezerItem] }) });

async function openChecklist(today = buildToday()) {
  const server = new FakeHttpServer()
    .on(TODAY_ENDPOINT, { body: today })
    .on('POST /hygiene-checks', { body: buildCheck() })
    .on('POST /hygiene-checks/{id}/report', { status: 204 });
  const app = await renderApp(server, { path: 'tabs/hygiene' });
  await screen.findByText(/^Riverside · /);
  return { server, ...app };
}

function markNg(note: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'NG: Toilets' }));
  fireEvent.changeText(screen.getByLabelText('Note: Toilets'), note);
}

async function waitForSubmission(server: FakeHttpServer) {
  await waitFor(() => expect(server.getRequests('POST /hygiene-checks')).toHaveLength(1));
  return server.getRequests('POST /hygiene-checks')[0]?.body;
}

afterEach(restoreClock);

async function restartOfflineNextDay(restart: () => Promise<void>) {
  await waitForPersistedText('cutoffTime');
  await setOnline(false);
  setClock(Date.now() + DAY_MS);
  await restart();
}

describe('filling in', () => {
  it('blocks an item that is not marked', async () => {
    const { server } = await openChecklist();

    await pressButton('Submit checklist');

    expect(await screen.findByText('Mark this OK or NG.')).toBeOnTheScreen();
    expect(server.getRequests('POST /hygiene-checks')).toEqual([]);
  });

  it('blocks an NG without a note', async () => {
    const { server } = await openChecklist();
    markNg('  ');

    await pressButton('Submit checklist');

    expect(await screen.findByText('An NG item needs a note.')).toBeOnTheScreen();
    expect(server.getRequests('POST /hygiene-checks')).toEqual([]);
  });

  it('sends an NG with its note and photo', async () => {
    const { server } = await openChecklist();
    server.on('POST /media', { body: { storagePath: 'photo.jpg', durationSec: null } });
    markNg('No soap');
    await pressButton('Library: choose a photo');
    await screen.findByRole('button', { name: 'View photo 1' });

    await pressButton('Submit checklist');

    expect(await waitForSubmission(server)).toMatchObject({
      date: HYGIENE_DATE,
      results: { 'item-1': { ok: false, note: 'No soap', photoPath: expect.any(String) } },
    });
    expect(server.getRequests('POST /media')).toHaveLength(1);
  });

  it('cannot be submitted while a photo is being resized', async () => {
    const { services } = await openChecklist();
    jest.spyOn(services.photos.files, 'save').mockReturnValue(new Promise(() => {}));
    markNg('No soap');

    await pressButton('Library: choose a photo');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Submit checklist' })).toBeDisabled(),
    );
  });

  it('sends a reading typed with a decimal comma and the sign button', async () => {
    const { server } = await openChecklist(freezerToday);
    fireEvent.changeText(screen.getByLabelText('Freezer'), '18,5');
    await pressButton('Plus or minus: Freezer');

    await pressButton('Submit checklist');

    expect(await waitForSubmission(server)).toMatchObject({
      results: { 'item-2': { ok: true, reading: -18.5 } },
    });
  });

  it('opens a keyboard that has a minus key', async () => {
    await openChecklist(freezerToday);

    expect(screen.getByLabelText('Freezer')).toHaveProp(
      'keyboardType',
      Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    );
  });

  it('asks for a note when a reading is past the limit', async () => {
    await openChecklist(freezerToday);

    fireEvent.changeText(screen.getByLabelText('Freezer'), '-14');

    expect(await screen.findByLabelText('Note: Freezer')).toBeOnTheScreen();
  });

  it('keeps the answers and their items across a restart and a new template', async () => {
    const { server, restart } = await openChecklist();
    markNg('No soap');
    const template = buildTemplate({ version: 2, items: [freezerItem] });
    server.on(TODAY_ENDPOINT, { body: buildToday({ template }) });

    await restart();

    expect(await screen.findByLabelText('Note: Toilets')).toHaveDisplayValue('No soap');
  });

  it('shows who submitted, once it is done', async () => {
    await openChecklist(buildToday({ check: buildCheck() }));

    expect(screen.getByText('Submitted by Kei Tanaka at 10:00')).toBeOnTheScreen();
  });

  it('tells staff whom to ask when the store has no template', async () => {
    await openChecklist(buildToday({ template: buildTemplate({ version: 0, items: [] }) }));

    expect(screen.getByText(/^Ask your administrator/)).toBeOnTheScreen();
  });
});

describe('offline and overnight', () => {
  it('shows a submitted check as pending', async () => {
    await openChecklist();
    await setOnline(false);
    markNg('No soap');

    await pressButton('Submit checklist');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('opens the next day’s checklist from the cache', async () => {
    const { restart } = await openChecklist(buildToday({ check: buildCheck() }));

    await restartOfflineNextDay(restart);

    expect(await screen.findByText('Riverside · Thu, Mar 11')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'OK: Toilets' })).not.toBeChecked();
  });

  it('submits the previous day’s unfinished checklist under its own date', async () => {
    const { server, restart } = await openChecklist();
    markNg('No soap');
    server.on(TODAY_ENDPOINT, { body: buildToday({ asOf: '2027-03-11T15:00:00.000Z' }) });
    await restart();

    await pressButton('Finish it');
    await pressButton('Submit checklist');

    expect(await waitForSubmission(server)).toMatchObject({ date: HYGIENE_DATE });
  });
});

describe('a second check of the day', () => {
  function scriptDuplicate(server: FakeHttpServer) {
    server
      .on('POST /hygiene-checks', duplicateRefusal)
      .on(TODAY_ENDPOINT, { body: buildToday({ check: buildCheck() }) });
  }

  async function submitOfflineThenReconnect() {
    const { server } = await openChecklist();
    await setOnline(false);
    markNg('Blocked drain');
    await pressButton('Submit checklist');
    await screen.findByText('Pending');
    scriptDuplicate(server);
    await setOnline(true);
    return server;
  }

  it('names who submitted and keeps the NG note', async () => {
    const { server } = await openChecklist();
    scriptDuplicate(server);
    markNg('Blocked drain');

    await pressButton('Submit checklist');

    expect(await screen.findByText(/^Kei Tanaka already submitted/)).toBeOnTheScreen();
    expect(screen.getByText('Blocked drain')).toBeOnTheScreen();
  });

  it('adds the NG note as a follow-up when the refusal comes from the queue', async () => {
    const server = await submitOfflineThenReconnect();

    await pressButton('Add as follow-ups');

    await waitFor(() =>
      expect(server.getRequests('POST /hygiene-checks/{id}/report')).toMatchObject([
        {
          path: '/hygiene-checks/check-1/report',
          body: { results: { 'item-1': { ok: false, note: 'Blocked drain' } } },
        },
      ]),
    );
  });

  it('clears the notice about the refused write once the notes are added', async () => {
    await submitOfflineThenReconnect();
    await screen.findByText(/^1 change was not saved/);

    await pressButton('Add as follow-ups');

    await waitFor(() => expect(screen.queryByText(/not saved/)).not.toBeOnTheScreen());
  });
});

describe('on a locked shared tablet', () => {
  async function lockTabletOffline(today = buildToday()) {
    const { server } = await openChecklist(today);
    await act(async () => useDeviceSettings.setState({ isSharedTablet: true }));
    await setOnline(false);
    await returnToAppAfter(IDLE_TIMEOUT_MS);
    await screen.findByText('Tablet locked');
    return server;
  }

  it('shows a submitted check without its names and notes', async () => {
    await lockTabletOffline(buildToday({ check: buildCheck({ flags: [buildFlag()] }) }));

    expect(screen.getByText('1 item flagged')).toBeOnTheScreen();
    expect(screen.queryByText(/Kei|No soap/)).not.toBeOnTheScreen();
  });

  it('credits the check to the tablet and the typed name', async () => {
    const server = await lockTabletOffline();
    markNg('No soap');
    fireEvent.changeText(screen.getByLabelText('Your name (optional)'), 'Jun');

    await pressButton('Submit checklist');
    await setOnline(true);

    expect(await waitForSubmission(server)).toMatchObject({
      isFromSharedTablet: true,
      typedName: 'Jun',
    });
  });
});
