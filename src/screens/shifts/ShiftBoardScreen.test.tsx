import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import * as shiftUtils from '@/utils/shifts';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline, setWindowSize } from '../../../test/device';
import {
  buildBoard,
  buildBoardPerson,
  buildBoardShift,
  buildShiftMonth,
  MONTH,
} from '../../../test/factories/shifts';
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

async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  // Discards the handler's promise, which stays pending while a confirmation is open.
  await act(async () => void fireEvent.press(buttons[buttons.length - 1]!));
}

describe('assigning', () => {
  it("takes two taps for a slot's times and the person's last position", async () => {
    const server = await renderBoard();

    await press(/^Ana Lima/);
    await press('Assign');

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
    await press(/^Ana Lima/);
    fireEvent.changeText(screen.getByLabelText('Start'), '14:00');

    await press('Assign');

    expect(
      await screen.findByText('This overlaps their shift from 10:00 to 15:00.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('14:00');
  });

  it('warns of short rest and leaves Assign enabled', async () => {
    const server = await renderBoard();
    server.on('GET /shifts/preview', { body: { minuteCount: 240, warnings: ['short_rest'] } });

    await press(/^Ana Lima/);

    expect(await screen.findByText('Under 11 hours’ rest')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign' })).toBeEnabled();
  });

  it('marks an end before the start as overnight', async () => {
    await renderBoard();
    await press(/^Ana Lima/);

    fireEvent.changeText(screen.getByLabelText('End'), '01:00');

    expect(await screen.findByText('Overnight')).toBeOnTheScreen();
  });

  it('shows a shift assigned offline as pending, and sends it on reconnecting', async () => {
    const server = await renderBoard();
    await setOnline(false);

    await press(/^Ana Lima/);
    await press('Assign');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    await setOnline(true);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect(server.getRequests('POST /shifts')).toHaveLength(1);
  });

  it('removes a shift after a confirmation', async () => {
    const server = await renderBoard(boardWithShift);
    server.on('DELETE /shifts/{id}', { status: 204 });
    await press(/^Ana Lima/);

    await press('Remove');
    await screen.findByText('Remove this shift?');
    await press('Remove');

    await screen.findByText('Shift removed');
    expect(server.getRequests('DELETE /shifts/{id}')).toMatchObject([{ path: '/shifts/shift-1' }]);
  });

  it('opens the flagged shift of a person who has left', async () => {
    const leaver = buildBoardPerson({
      membership: 'disabled',
      shifts: [buildBoardShift()],
      flaggedShiftIds: ['shift-1'],
    });
    await renderBoard(buildBoard({ people: [leaver] }));

    await press(/^1 shift belongs to someone who has left/);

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

    await press('Copy');
    await press(/^Asked for the day off/);

    expect(screen.getByText('Kei Tanaka · Sat, May 8 · 10:00–15:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy 3 shifts' })).toBeEnabled();
  });

  it('lists the understaffed slots and still allows confirming', async () => {
    await renderBoard();

    await press('Confirm month');

    expect(screen.getByText('Sat, May 1 · Lunch')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm and notify' })).toBeEnabled();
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

    await press('0 of 1 submitted');
    await press('Remind them');

    expect(await screen.findByText('Reminder sent')).toBeOnTheScreen();
  });
});

describe('grid', () => {
  // Distinct minute counts identify the rows, since each row formats its own.
  const people = Array.from({ length: 60 }, (_, index) =>
    buildBoardPerson({ id: `person-${index}`, displayName: `Person ${index}`, minuteCount: index }),
  );

  beforeEach(() => setWindowSize('tablet'));

  it('marks a person who has not submitted', async () => {
    await renderBoard(buildBoard({ people: [buildBoardPerson({ isSubmitted: false })] }));

    expect(await screen.findByText('Unsubmitted')).toBeOnTheScreen();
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
