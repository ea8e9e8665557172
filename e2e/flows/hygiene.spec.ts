import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import {
  answerAllOk,
  getRiversideToday,
  getTodayCell,
  markNg,
  NG_ITEM,
  submitAsColleague,
} from '../support/hygiene';

test('an NG needs a note, and then shows in the manager’s history', async ({ page, demo }) => {
  await demo.openAppAs(page, 'mina', 'tabs/hygiene');
  await answerAllOk(page);
  await markNg(page, '');
  await getButton(page, 'Submit checklist').click();
  await expect(getVisibleText(page, 'An NG item needs a note.')).toBeVisible();

  await markNg(page, 'The soap dispenser is broken');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await getButton(page, 'Submit checklist').click();
  await expect(getVisibleText(page, /^Submitted by Mina Sato/)).toBeVisible();

  await demo.openAppAs(page, 'sam', 'tabs/hygiene?view=history');
  await getButton(page, / · Flagged$/).click();
  await expect(getVisibleText(page, 'The soap dispenser is broken')).toBeVisible();
  await expect(getButton(page, 'View photo 1').locator('img')).toBeVisible();

  await getButton(page, `Resolve: ${NG_ITEM}`).click();
  await getField(page, 'What was done? (optional)').fill('Replaced it');
  await getButton(page, 'Mark as resolved').click();
  await expect(getButton(page, `Reopen: ${NG_ITEM}`)).toBeVisible();
});

test('an offline check that comes second adds its NG as a follow-up', async ({ page, demo }) => {
  await demo.openAppAs(page, 'mina', 'tabs/hygiene');
  await answerAllOk(page);
  await page.context().setOffline(true);
  await markNg(page, 'No towels by the pass');
  await getButton(page, 'Submit checklist').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await submitAsColleague(demo);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /^Kei Tanaka already submitted/)).toBeVisible();
  await getButton(page, 'Add as follow-ups').click();

  await expect(getVisibleText(page, '1 item flagged')).toBeVisible();
  await expect(getVisibleText(page, 'No towels by the pass')).toBeVisible();
});

test('a new store starts from the usual checks', async ({ page, emptyCompany }) => {
  const { api } = await emptyCompany.connectAs('alex');
  await api.request('POST /stores', { body: { name: 'Harborside' } });
  await emptyCompany.openAppAs(page, 'alex', 'tabs/hygiene');
  await getButton(page, 'Harborside').click();

  await getButton(page, 'Set up the checklist').click();
  await getButton(page, 'Start from the usual checks').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Checklist saved')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '0 of 8')).toBeVisible();
});

test('a day marked as closed makes no Home task until that is undone', async ({ page, demo }) => {
  const task = page.getByRole('button', { name: /^Hygiene checklist/ });
  await demo.openAppAs(page, 'sam', 'tabs/hygiene?view=history');
  await getButton(page, / · Still open$/).click();
  await getButton(page, 'Mark as closed').click();
  await expect(getVisibleText(page, /is marked as closed$/)).toBeVisible();

  await demo.openAppAs(page, 'mina');
  await expect(getButton(page, /preferences/)).toBeVisible();
  await expect(task).toHaveCount(0);

  await demo.openAppAs(page, 'sam', 'tabs/hygiene?view=history');
  await (await getTodayCell(page, demo)).click();
  await getButton(page, 'Mark as open').click();
  await expect(getButton(page, / · Still open$/)).toBeVisible();

  await demo.openAppAs(page, 'mina');
  await expect(task).toBeVisible();
});

test('a closed weekday closes today’s checklist', async ({ page, demo }) => {
  const { storeId, date } = await getRiversideToday(demo);
  const weekday = new Date(date).toLocaleDateString('en-US', { weekday: 'long', timeZone: 'UTC' });
  await demo.openAppAs(page, 'alex', `hygiene-templates/${storeId}`);
  await page.getByRole('checkbox', { name: weekday }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Checklist saved')).toBeVisible();

  await demo.openAppAs(page, 'mina', 'tabs/hygiene');

  await expect(getVisibleText(page, 'Closed today')).toBeVisible();
});
