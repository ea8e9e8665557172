import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { scoreEveryCriterion } from '../support/periods';

test("a manager's month", async ({ page, demo }) => {
  await demo.openAppAs(page, 'sam', 'monthly-evaluations');
  await expect(getVisibleText(page, 'Not yet done')).toBeVisible();
  await captureScreen(page, 'monthly-evaluations/roster');

  await getButton(page, 'Ana Lima').click();
  await page.getByRole('radio', { name: /: 4$/ }).first().click();
  await captureScreen(page, 'monthly-evaluations/form');

  await getButton(page, /^Save$/).click();
  await captureScreen(page, 'monthly-evaluations/form-incomplete');

  await getButton(page, 'What the scores mean').click();
  await captureScreen(page, 'monthly-evaluations/score-levels');

  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await scoreEveryCriterion(page, 4);
  await getButton(page, /^Save$/).click();
  await getButton(page, /^Ana Lima.*Pending/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'monthly-evaluations/roster-pending');

  await getButton(page, 'Dario Ortiz').click();
  await captureScreen(page, 'monthly-evaluations/form-editing');
});

test('the monthly view of the evaluation list', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'sam', 'tabs/evaluations');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Ana Lima').click();
  await expect(page.getByRole('heading', { name: 'Ana Lima' })).toBeVisible();
  await captureScreen(page, 'monthly-evaluations/in-evaluation-list');
});

test("an admin's past month", async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'monthly-evaluations');
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'monthly-evaluations/roster-admin');
});

test("a staff member's own", async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'mina', 'monthly-evaluations');
  await expect(getVisibleText(page, 'Your last six months')).toBeVisible();
  await captureScreen(page, 'monthly-evaluations/own');

  await page
    .getByRole('button', { name: /By Sam Okafor/ })
    .first()
    .click();
  await captureScreen(page, 'monthly-evaluations/result');
});

test('a company without staff', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex', 'monthly-evaluations');
  await expect(getVisibleText(page, 'Nobody to evaluate')).toBeVisible();
  await captureScreen(page, 'monthly-evaluations/roster-empty');
});
