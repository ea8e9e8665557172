import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import * as shiftUtils from '@/utils/shifts';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import {
  buildBoard,
  buildBoardPerson,
  buildBoardShift,
  buildShiftChange,
  buildShiftMonth,
  MONTH,
} from '../../../test/factories/shifts';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const savedShift = {
  ...buildBoardShift(),
  shiftMonthId: 'month-1',
  userId: 'person-1',
  minuteCount: 300,
};
const boardWithShift = buildBoard({ people: [buildBoardPerson({ shifts: [buildBoardShift()] })] });

async function renderBoard(board: Schemas['ShiftBoard'] = buildBoard()) {
  const server = new FakeHttpServer()
    .on('GET /shift-months/{id}/board', { body: board })
    .on('GET /shifts/preview', { body: { minuteCount: 240, warnings: [] } })
    .on('POST /shifts', { body: savedShift });
  await renderApp(server, { user: { role: 'manager' }, path: 'shift-months/month-1/board' });
  await screen.findByText('May 2021');
  return server;
}

describe('assigning', () => {
  it("takes two taps for a slot's times and the person's last position", async () => {
    const server = await renderBoard();

    await pressButton(/^Ana Lima/);
    await pressButton('Assign');

    await screen.findByText('Shift assigned');
    expect(server.getRequests('POST /shifts')).toMatchObject([
      {
        body: {
          userId: 'person-1',
          date: `${MONTH}-01`,
          start: '11:00',
          end: '15:00',
          position: 'Bar',
        },
      },
    ]);
  });

  it('shows an overlap in the sheet and keeps the times', async () => {
    const server = await renderBoard();
    const details = { start: '10:00', end: '15:00' };
    server.on('POST /shifts', {
      status: 422,
      error: { code: 'shift_overlap', fieldErrors: { start: 'overlap' }, details },
    });
    await pressButton(/^Ana Lima/);
    fireEvent.changeText(screen.getByLabelText('Start'), '14:00');

    await pressButton('Assign');

    expect(
      await screen.findByText('This overlaps their shift from 10:00 to 15:00.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('14:00');
  });

  it('warns of short rest and leaves Assign enabled', async () => {
    const server = await renderBoard();
    server.on('GET /shifts/preview', { body: { minuteCount: 240, warnings: ['short_rest'] } });

    await pressButton(/^Ana Lima/);

    expect(await screen.findByText('Under 11 hours’ rest')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign' })).toBeEnabled();
  });

  it('marks an end before the start as overnight', async () => {
    await renderBoard();
    await pressButton(/^Ana Lima/);

    fireEvent.changeText(screen.getByLabelText('End'), '01:00');

    expect(await screen.findByText('Overnight')).toBeOnTheScreen();
  });

  it('shows a shift assigned offline as pending, and sends it on reconnecting', async () => {
    const server = await renderBoard();
    await setOnline(false);

    await pressButton(/^Ana Lima/);
    await pressButton('Assign');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    await setOnline(true);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect(server.getRequests('POST /shifts')).toHaveLength(1);
  });

  it('removes a shift after a confirmation', async () => {
    const server = await renderBoard(boardWithShift);
    server.on('DELETE /shifts/{id}', { status: 204 });
    await pressButton(/^Ana Lima/);

    await pressButton('Remove');
    await pressDialogButton('Remove');

    await screen.findByText('Shift removed');
    expect(server.getRequests('DELETE /shifts/{id}')).toMatchObject([{ path: '/shifts/shift-1' }]);
  });

  it('gives a shift to someone else', async () => {
    const kei = buildBoardPerson({ id: 'person-2', displayName: 'Kei Tanaka' });
    const server = await renderBoard(buildBoard({ people: [...boardWithShift.people, kei] }));
    server.on('PATCH /shifts/{id}', { body: savedShift });
    await pressButton(/^Ana Lima/);
    await pressButton('Person: Ana Lima');
    await pressControl('radio', /^Kei Tanaka/);

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRequests('PATCH /shifts/{id}')).toMatchObject([
      { path: '/shifts/shift-1', body: { userId: 'person-2', start: '10:00', end: '15:00' } },
    ]);
  });

  it('opens the flagged shift of a person who has left', async () => {
    const leaver = buildBoardPerson({
      membership: 'disabled',
      shifts: [buildBoardShift()],
      flaggedShiftIds: ['shift-1'],
    });
    await renderBoard(buildBoard({ people: [leaver] }));

    await pressButton(/^1 shift belongs to someone who has left/);

    expect(screen.getByRole('button', { name: 'Person: Ana Lima' })).toBeOnTheScreen();
  });
});

describe('month actions', () => {
  it('names who a copy would skip, and why', async () => {
    const server = await renderBoard(boardWithShift);
    const skippedShift = {
      displayName: 'Kei Tanaka',
      date: `${MONTH}-08`,
      start: '10:00',
      end: '15:00',
    };
    server.on('GET /shift-months/{id}/copy-preview', {
      body: { copiedCount: 3, skipped: [{ ...skippedShift, reason: 'preferred_off' }] },
    });

    await pressButton('Copy');
    await pressButton(/^Asked for the day off/);

    expect(screen.getByText('Kei Tanaka · Sat, May 8 · 10:00–15:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy 3 shifts' })).toBeEnabled();
  });

  it('lists the understaffed slots and still allows confirming', async () => {
    await renderBoard();

    await pressButton('Confirm month');

    expect(screen.getByText('Sat, May 1 · Lunch')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm and notify' })).toBeEnabled();
  });

  it('moves the deadline', async () => {
    const server = await renderBoard();
    server.on('PATCH /shift-months/{id}', { body: buildShiftMonth() });
    await pressButton('More actions');
    await pressButton(/^Move the deadline/);
    fireEvent.changeText(screen.getByLabelText('Preference deadline'), '2021-04-25');

    await pressButton('Save');

    await waitFor(() =>
      expect(server.getRequests('PATCH /shift-months/{id}')).toMatchObject([
        { body: { prefDeadline: '2021-04-25' } },
      ]),
    );
  });

  it('lists the change notices of a confirmed month', async () => {
    const shiftMonth = buildShiftMonth({ status: 'confirmed', allowedActions: [] });
    const server = await renderBoard(buildBoard({ shiftMonth }));
    const change = buildShiftChange({ afterUserName: 'Kei Tanaka' });
    server.on('GET /shift-months/{id}/changes', { body: { items: [change], nextCursor: null } });

    await pressButton('Change notices');

    expect(await screen.findByText('Reassigned')).toBeOnTheScreen();
  });

  it('reminds the people who have not submitted', async () => {
    const shiftMonth = buildShiftMonth({
      status: 'collecting',
      submittedCount: 0,
      allowedActions: ['remind'],
    });
    const server = await renderBoard(
      buildBoard({ shiftMonth, people: [buildBoardPerson({ isSubmitted: false })] }),
    );
    server.on('POST /shift-months/{id}/remind', { body: { recipientCount: 1 } });

    await pressButton('0 of 1 submitted');
    await pressButton('Remind them');

    expect(await screen.findByText('Reminder sent')).toBeOnTheScreen();
  });
});

describe('grid', () => {
  // Distinct minute counts identify the rows, since each row formats its own.
  const people = Array.from({ length: 60 }, (_, index) =>
    buildBoardPerson({ id: `person-${index}`, displayName: `Person ${index}`, minuteCount: index }),
  );

  beforeEach(() => setWindowSize('tablet'));

  it('refreshes on request', async () => {
    const server = await renderBoard();
    const people = [buildBoardPerson({ displayName: 'Noor Aziz' })];
    server.on('GET /shift-months/{id}/board', { body: buildBoard({ people }) });

    await pressButton('Refresh');

    expect(await screen.findByText('Noor Aziz')).toBeOnTheScreen();
  });

  it('marks a person who has not submitted', async () => {
    await renderBoard(buildBoard({ people: [buildBoardPerson({ isSubmitted: false })] }));

    expect(await screen.findByText('Unsubmitted')).toBeOnTheScreen();
  });

  it('starts a new shift in a cell whose shift is waiting to be removed', async () => {
    await renderBoard(boardWithShift);
    await setOnline(false);
    fireEvent.press(await screen.findByText('10:00–15:00'));
    await pressButton('Remove');
    await pressDialogButton('Remove');

    fireEvent.press(await screen.findByText('Removing'));

    expect(await screen.findByText('Assign')).toBeOnTheScreen();
  });

  it('loads 60 people in one request and mounts only the rows in view', async () => {
    const server = await renderBoard(buildBoard({ people }));

    await screen.findByText('Person 10');

    expect(screen.getAllByText(/^Person \d+$/).length).toBeLessThan(20);
    expect(server.getRequests().filter(({ path }) => path.startsWith('/shift'))).toHaveLength(1);
  });

  it('re-renders only the row whose shift changed', async () => {
    const server = await renderBoard(buildBoard({ people }));
    await screen.findByText('Person 10');
    const changedPeople = people.map((person) =>
      person.id === 'person-2' ? { ...person, shifts: [buildBoardShift()] } : person,
    );
    server.on('GET /shift-months/{id}/board', { body: buildBoard({ people: changedPeople }) });
    const formatHours = jest.spyOn(shiftUtils, 'formatHours');

    fireEvent.press(screen.getByLabelText(/^Person 2, Saturday, May 1:/));
    await act(async () => fireEvent.press(screen.getByText('Assign')));
    await screen.findByText('10:00–15:00');
    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());

    expect(new Set(formatHours.mock.calls.flat())).toEqual(new Set([2]));
  });
});
