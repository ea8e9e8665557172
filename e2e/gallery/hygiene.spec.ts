import type { Page } from '@playwright/test';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import {
  answerAllOk,
  getResultChoice,
  getTodayCell,
  markNg,
  NG_ITEM,
  submitAsColleague,
} from '../support/hygiene';

function selectView(page: Page, name: string) {
  return page.getByRole('radio', { name }).filter({ visible: true }).click();
}

test('checklist', async ({ page, demo }) => {
  await demo.openAppAs(page, 'mina', 'tabs/hygiene');
  await getResultChoice(page, 'OK', 'Nobody on shift is unwell').click();
  await captureScreen(page, 'hygiene/checklist');

  await getResultChoice(page, 'NG', NG_ITEM).click();
  await getButton(page, 'Submit checklist').click();
  await captureScreen(page, 'hygiene/checklist-unfinished');

  await answerAllOk(page);
  await getField(page, 'Freezer').fill('-12,5');
  await getField(page, 'Note: Freezer').fill('The door was left ajar. Everything is still frozen.');
  await expect(page.getByRole('alert')).toHaveCount(0, { timeout: 10_000 });
  await captureScreen(page, 'hygiene/checklist-temperatures');

  await getButton(page, 'Submit checklist').click();
  await expect(getVisibleText(page, /^Submitted by Mina Sato/)).toBeVisible();
  await captureScreen(page, 'hygiene/checklist-submitted');
});

test('checklist offline', async ({ page, demo }) => {
  await demo.openAppAs(page, 'mina', 'tabs/hygiene');
  await answerAllOk(page);
  await page.context().setOffline(true);
  await markNg(page, 'No towels at the sink by the pass. Brought a roll from the store room.');
  await getButton(page, 'Submit checklist').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'hygiene/checklist-pending');

  await submitAsColleague(demo);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Add as follow-ups')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0, { timeout: 10_000 });
  await captureScreen(page, 'hygiene/checklist-duplicate');
});

test('checklist left unfinished overnight', async ({ page, sharedDemo }) => {
  await page.clock.install();
  await sharedDemo.openAppAs(page, 'mina', 'tabs/hygiene');
  await markNg(page, 'No towels');
  await page.context().setOffline(true);
  await page.clock.fastForward('24:00:00');
  await getButton(page, 'Finish it').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hygiene/checklist-next-day');

  await getButton(page, 'Finish it').click();
  await captureScreen(page, 'hygiene/checklist-earlier');
});

test('manager', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'sam', 'tabs/hygiene');
  await expect(getField(page, 'Freezer')).toBeVisible();
  await captureScreen(page, 'hygiene/manager-today');

  await selectView(page, 'History');
  await captureScreen(page, 'hygiene/history');

  await getButton(page, 'Previous month').click();
  await getVisibleText(page, 'Days to review').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hygiene/history-previous-month');

  await selectView(page, 'Flagged');
  await captureScreen(page, 'hygiene/flagged');

  await page.getByRole('checkbox', { name: 'Resolved', exact: true }).click();
  await captureScreen(page, 'hygiene/flagged-resolved');

  await page.getByRole('checkbox', { name: 'Unresolved' }).click();
  await getButton(page, 'Walk-in fridge').click();
  await captureScreen(page, 'hygiene/check');

  await getButton(page, 'Resolve: Walk-in fridge').click();
  await getField(page, 'What was done? (optional)').fill('New seal fitted. Reads 3.1 °C.');
  await captureScreen(page, 'hygiene/resolve');

  await page.context().setOffline(true);
  await getButton(page, 'Mark as resolved').click();
  await getVisibleText(page, 'Not sent yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hygiene/check-pending');
});

test('closing days', async ({ page, demo }) => {
  await demo.openAppAs(page, 'sam', 'tabs/hygiene?view=history');
  await getButton(page, / · Still open$/).click();
  await captureScreen(page, 'hygiene/day-open');

  await getButton(page, 'Mark as closed').click();
  await expect(getVisibleText(page, /is marked as closed$/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0, { timeout: 10_000 });
  await (await getTodayCell(page, demo)).click();
  await captureScreen(page, 'hygiene/day-closed');

  await getButton(page, 'Fill in today’s checklist').click();
  await expect(getVisibleText(page, 'Closed today')).toBeVisible();
  await captureScreen(page, 'hygiene/checklist-closed');

  await demo.openAppAs(page, 'alex', 'tabs/hygiene');
  await expect(getVisibleText(page, 'Closed today')).toBeVisible();
  await captureScreen(page, 'hygiene/stores-closed');

  await getButton(page, 'Market Hall').click();
  await selectView(page, 'History');
  await getButton(page, 'Next month').click();
  await expect(getButton(page, 'Export')).toHaveCount(0);
  await expect(getButton(page, / · Closed$/)).toBeVisible();
  await captureScreen(page, 'hygiene/history-next-month');

  await getButton(page, /^Monday, .* · Closed$/).click();
  await captureScreen(page, 'hygiene/day-closed-weekday');

  await demo.openAppAs(page, 'alex', 'hygiene-templates');
  await getButton(page, 'Market Hall').click();
  await getVisibleText(page, /^No check is due on these days/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hygiene/template-closed-weekdays');
});

test('admin', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'tabs/hygiene');
  await expect(getButton(page, 'Old Town')).toBeVisible();
  await captureScreen(page, 'hygiene/stores');

  await getButton(page, 'Old Town').click();
  await captureScreen(page, 'hygiene/store-today');

  await selectView(page, 'History');
  await getButton(page, / · All OK$/).click();
  await captureScreen(page, 'hygiene/store-history');
});

test('templates', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'hygiene-templates');
  await expect(getButton(page, 'Riverside')).toBeVisible();
  await captureScreen(page, 'hygiene/templates');

  await getButton(page, 'Riverside').click();
  await captureScreen(page, 'hygiene/template');

  await getButton(page, 'Copy to other stores').click();
  await page.getByRole('checkbox', { name: 'Old Town' }).click();
  await captureScreen(page, 'hygiene/template-copy');

  await getButton(page, 'Close').click();
  await getButton(page, 'Freezer').click();
  await captureScreen(page, 'hygiene/template-item');

  await getButton(page, 'Close').click();
  await getButton(page, 'Reorder').click();
  await getButton(page, `Move ${NG_ITEM} up`).click();
  await captureScreen(page, 'hygiene/template-reordering');
});

test('a new store', async ({ page, emptyCompany }) => {
  const { api } = await emptyCompany.connectAs('alex');
  const store = await api.request('POST /stores', { body: { name: 'Harborside' } });
  await emptyCompany.openAppAs(page, 'alex', `tabs/hygiene?view=flagged&storeId=${store.id}`);
  await expect(getVisibleText(page, 'Nothing to follow up')).toBeVisible();
  await captureScreen(page, 'hygiene/flagged-empty');

  await selectView(page, 'Today');
  await captureScreen(page, 'hygiene/checklist-empty');

  await getButton(page, 'Set up the checklist').click();
  await captureScreen(page, 'hygiene/template-empty');
});
