import { fireEvent, screen } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { buildMyShifts, buildPreference, MONTH } from '../../../test/factories/shifts';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const findDay = (day: number) => screen.findByRole('checkbox', { name: new RegExp(`May ${day}:`) });

async function renderPreferences(overrides: Partial<Schemas['ShiftPreference']> = {}) {
  const body = buildPreference(overrides);
  const server = new FakeHttpServer()
    .on('GET /shift-months/{id}/preference', { body })
    .on('PUT /shift-months/{id}/preference', { body });
  const app = await renderApp(server, { path: 'shift-months/month-1/preferences' });
  async function submitDays() {
    await pressButton(/^Submit/);
    await screen.findByText('Preferences submitted');
    const [request] = server.getRequests('PUT /shift-months/{id}/preference');
    return (request?.body as Pick<Schemas['ShiftPreference'], 'days'>).days;
  }
  return { ...app, server, submitDays };
}

it('sets a whole weekday at once and leaves the other days blank', async () => {
  const { submitDays } = await renderPreferences();

  await pressButton('Select every Tuesday');
  await pressButton('Unavailable');

  expect(Object.keys(await submitDays())).toEqual(
    ['04', '11', '18', '25'].map((day) => `${MONTH}-${day}`),
  );
});

it('gives several days one time range', async () => {
  const { submitDays } = await renderPreferences();
  fireEvent.press(await findDay(3));
  fireEvent.press(await findDay(7));

  await pressButton('Available');
  fireEvent.changeText(screen.getByLabelText('End'), '14:30');
  await pressButton('Use these hours');

  const answer = { kind: 'available', start: '09:00', end: '14:30' };
  expect(await submitDays()).toEqual({ [`${MONTH}-03`]: answer, [`${MONTH}-07`]: answer });
});

it("fills only the blank days from last month's pattern", async () => {
  const { submitDays } = await renderPreferences({
    days: { [`${MONTH}-02`]: { kind: 'unavailable' } },
    weeklyPattern: [{ kind: 'off' }, null, null, null, null, null, null],
  });

  await pressButton('Same as last month');

  expect(await submitDays()).toMatchObject({
    [`${MONTH}-02`]: { kind: 'unavailable' },
    [`${MONTH}-09`]: { kind: 'off' },
  });
});

it('keeps unsent answers across a restart', async () => {
  const { restart } = await renderPreferences();
  fireEvent.press(await findDay(3));
  await pressButton('Preferred off');

  await restart();

  expect(await findDay(3)).toHaveAccessibleName(/Preferred off$/);
});

it('is read-only after the deadline, and says why', async () => {
  await renderPreferences({ status: 'drafting', allowedActions: [] });

  expect(await findDay(3)).toBeDisabled();
  expect(screen.getByText(/^The deadline passed on Apr 20/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Submit/ })).not.toBeOnTheScreen();
});

it('marks a submitted month whose later edits are not sent', async () => {
  const preference = buildPreference({ submittedAt: '2021-04-10T12:00:00.000Z' });
  const preferenceMonths = [{ ...preference, id: preference.shiftMonthId }];
  const server = new FakeHttpServer()
    .on('GET /my-shifts', { body: buildMyShifts({ preferenceMonths }) })
    .on('GET /shift-months/{id}/preference', { body: preference });
  await renderApp(server, { path: 'tabs/shifts' });
  await pressButton(/^May preferences/);
  fireEvent.press(await findDay(3));
  await pressButton('Preferred off');

  await pressButton('Back');

  expect(await screen.findByText('Submit your latest edits by Apr 20')).toBeOnTheScreen();
});
