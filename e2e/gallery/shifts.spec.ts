import type { Page } from '@playwright/test';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import {
  addPosition,
  findShiftMonths,
  openCollectingBoard,
  openSetupWithSecondEditor,
} from '../support/shifts';

const closeSheet = (page: Page) => getButton(page, /^Close$/).click();

test('my shifts and preferences', async ({ page, demo }) => {
  await demo.openAppAs(page, 'mina', 'tabs/shifts');
  await expect(getVisibleText(page, 'Recent changes')).toBeVisible();
  await captureScreen(page, 'shifts/mine');

  await getButton(page, 'Previous month').click();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'shifts/mine-last-month');

  await getButton(page, /^Send \w+ preferences/).click();
  await expect(getButton(page, 'Same as last month')).toBeVisible();
  await captureScreen(page, 'shifts/preferences-blank');

  await getButton(page, 'Same as last month').click();
  await getButton(page, 'Select every Monday').click();
  await getButton(page, 'Preferred off').click();
  await getButton(page, 'Select every Saturday').click();
  await captureScreen(page, 'shifts/preferences-selecting');

  await getButton(page, 'Available').click();
  await captureScreen(page, 'shifts/preferences-hours');

  await getButton(page, 'Any time').click();
  await page.context().setOffline(true);
  await getButton(page, 'Submit preferences').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'shifts/preferences-pending');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'shifts/mine-offline');
});

test('closed preferences', async ({ page, sharedDemo }) => {
  const { confirmed } = await findShiftMonths(sharedDemo);
  await sharedDemo.openAppAs(page, 'dario', `shift-months/${confirmed.id}/preferences`);
  await expect(getVisibleText(page, 'Read-only')).toBeVisible();
  await captureScreen(page, 'shifts/preferences-closed');
});

test('months and set-up', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'sam', 'tabs/shifts?view=team');
  await expect(getVisibleText(page, 'Collecting')).toBeVisible();
  await captureScreen(page, 'shifts/team');

  await getButton(page, 'Open a month').click();
  await captureScreen(page, 'shifts/open-month');

  await closeSheet(page);
  await getButton(page, 'Store set-up').click();
  await expect(getButton(page, 'Dinner')).toBeVisible();
  await captureScreen(page, 'shifts/setup');

  await getButton(page, 'Dinner').click();
  await captureScreen(page, 'shifts/setup-slot');

  await sharedDemo.openAppAs(page, 'alex', 'tabs/shifts');
  await expect(getVisibleText(page, 'Collecting')).toBeVisible();
  await captureScreen(page, 'shifts/team-admin');
});

test('set-up conflicts', async ({ page, demo }) => {
  const saveAsAdmin = await openSetupWithSecondEditor(page, demo);
  await getButton(page, 'Dinner').click();
  await getField(page, 'Name').fill('Evening');
  await saveAsAdmin('21:15');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Someone else changed this slot')).toBeVisible();
  await getButton(page, 'Save').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shifts/setup-slot-conflict');

  await closeSheet(page);
  await page.context().setOffline(true);
  await addPosition(page, 'Terrace');
  await saveAsAdmin('21:45');
  await page.context().setOffline(false);
  await getButton(page, 'Use mine').scrollIntoViewIfNeeded();
  await expect(page.getByRole('alert')).toHaveCount(0, { timeout: 10_000 });
  await captureScreen(page, 'shifts/setup-conflict');
});

test('board', async ({ page, demo }) => {
  await openCollectingBoard(page, demo);
  await expect(getButton(page, 'Next week')).toBeVisible();
  await captureScreen(page, 'shifts/board');

  await getButton(page, 'Show the month grid').click();
  await getButton(page, /^\w+, \w+ 12 · /).click();
  await captureScreen(page, 'shifts/board-day');

  await getButton(page, 'Someone else').click();
  await captureScreen(page, 'shifts/assign-person');
});

test('assigning in the grid', async ({ page, demo }) => {
  await openCollectingBoard(page, demo);
  await getButton(page, 'Next week').click();
  await getButton(page, 'Show the month grid').click();
  await captureScreen(page, 'shifts/board-grid');

  await getButton(page, /^Ana Lima, \w+, \w+ 1\d: Unavailable/).click();
  await expect(getVisibleText(page, 'You can still assign it.')).toBeVisible();
  await captureScreen(page, 'shifts/assign-warning');

  await page.context().setOffline(true);
  await getButton(page, 'Assign').click();
  await captureScreen(page, 'shifts/board-pending');
});

test('board sheets', async ({ page, demo }) => {
  await openCollectingBoard(page, demo);
  await getButton(page, /\d submitted/).click();
  await captureScreen(page, 'shifts/submissions');

  await closeSheet(page);
  await getButton(page, 'Copy').click();
  await expect(getVisibleText(page, /will be added/)).toBeVisible();
  await captureScreen(page, 'shifts/copy-week');

  await page.getByRole('radio', { name: 'A day' }).click();
  await page.getByRole('checkbox', { name: / 20$/ }).click();
  await expect(getVisibleText(page, /will be added/)).toBeVisible();
  await captureScreen(page, 'shifts/copy-day');

  await closeSheet(page);
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'shifts/board-menu');

  await getButton(page, 'Move the deadline').click();
  await captureScreen(page, 'shifts/deadline');

  await getButton(page, 'Close now').click();
  await expect(getVisibleText(page, /Drafting$/)).toBeVisible();
  await getButton(page, 'Confirm month').click();
  await captureScreen(page, 'shifts/confirm');
});

test('confirmed month with a person who has left', async ({ page, demo }) => {
  const { confirmed } = await findShiftMonths(demo);
  const { api } = await demo.connectAs('alex');
  const { user } = await demo.connectAs('dario');
  await api.request('PATCH /users/{id}', { path: { id: user.id }, body: { status: 'disabled' } });
  await demo.openAppAs(page, 'sam', `shift-months/${confirmed.id}/board`);
  await expect(getButton(page, /who has left/)).toBeVisible();
  await captureScreen(page, 'shifts/board-flagged');

  await getButton(page, /who has left/).click();
  await getButton(page, 'Person').click();
  await page.getByRole('radio', { name: /^Mina Sato/ }).click();
  await getField(page, 'Start').fill('16:30');
  await captureScreen(page, 'shifts/edit-shift');

  await getButton(page, 'Save').click();
  await getButton(page, 'Change notices').click();
  await expect(getVisibleText(page, 'Reassigned')).toBeVisible();
  await captureScreen(page, 'shifts/changes');
});

test('a new company', async ({ page, emptyCompany }) => {
  const { api, user } = await emptyCompany.openAppAs(page, 'alex', 'tabs/shifts');
  await expect(getVisibleText(page, 'No stores yet')).toBeVisible();
  await captureScreen(page, 'shifts/team-no-stores');

  const store = await api.request('POST /stores', { body: { name: 'Pier 7' } });
  await api.request('PATCH /users/{id}', { path: { id: user.id }, body: { storeId: store.id } });
  await emptyCompany.openAppAs(page, 'alex', 'tabs/shifts');
  await expect(getVisibleText(page, 'No upcoming shifts')).toBeVisible();
  await captureScreen(page, 'shifts/mine-empty');

  await page.getByRole('radio', { name: 'Team' }).click();
  await expect(getVisibleText(page, 'Shift month not opened yet')).toBeVisible();
  await captureScreen(page, 'shifts/team-empty');

  await getButton(page, 'Open a month').click();
  await getButton(page, /^Open [A-Z]/).click();
  await getButton(page, /Collecting/).click();
  await expect(getButton(page, 'Add someone')).toBeVisible();
  await captureScreen(page, 'shifts/board-empty');
});
