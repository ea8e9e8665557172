import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { openPeriodAs } from '../support/periods';

test('periods of a new company', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex', 'periods');
  await expect(getVisibleText(page, 'No evaluation period open')).toBeVisible();
  await captureScreen(page, 'periods/list-empty');

  await getButton(page, 'New period').click();
  await captureScreen(page, 'periods/form');

  await getButton(page, 'Save and preview').click();
  await expect(getVisibleText(page, 'No evaluator')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /Not started/).click();
  await captureScreen(page, 'periods/detail-not-started');
});

test('starting a period', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'periods');
  await getButton(page, 'New period').waitFor();
  await captureScreen(page, 'periods/list');

  await getButton(page, 'New period').click();
  await getButton(page, 'Save and preview').click();
  await expect(getButton(page, /^Start for/)).toBeVisible();
  await captureScreen(page, 'periods/enrollment-included');

  await page.getByRole('radio', { name: /^Left out/ }).click();
  await captureScreen(page, 'periods/enrollment-excluded');
});

test('progress', async ({ page, sharedDemo }) => {
  await openPeriodAs(page, sharedDemo, 'alex');
  await getButton(page, 'More actions').waitFor();
  await captureScreen(page, 'periods/detail');

  await getButton(page, 'Export results').scrollIntoViewIfNeeded();
  await getButton(page, 'Market Hall, Done').scrollIntoViewIfNeeded();
  await captureScreen(page, 'periods/detail-stores');

  await getButton(page, 'More actions').click();
  await captureScreen(page, 'periods/menu');

  await getButton(page, 'Close period').click();
  await captureScreen(page, 'periods/close');
});

test('a closed period', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'periods');
  await getButton(page, /Closed/).click();
  await captureScreen(page, 'periods/detail-closed');
});

test("a manager's progress", async ({ page, sharedDemo }) => {
  await openPeriodAs(page, sharedDemo, 'sam');
  await getButton(page, /^Everyone, Done/).waitFor();
  await captureScreen(page, 'periods/detail-manager');
});

test('people', async ({ page, demo }) => {
  await openPeriodAs(page, demo, 'alex', '/people?status=unfinished');
  await getButton(page, 'Select').waitFor();
  await captureScreen(page, 'periods/people');

  await getField(page, 'Search people').fill('Mina');
  await getButton(page, 'Mina Sato').click();
  await captureScreen(page, 'periods/person-menu');

  await getButton(page, 'Change evaluator').click();
  await page.getByRole('radio', { name: /Priya Raman/ }).waitFor();
  await captureScreen(page, 'periods/reassign');

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: /Priya Raman/ }).click();
  await getButton(page, 'Clear search').click();
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /Ana Lima/ }).click();
  await captureScreen(page, 'periods/people-selecting-offline');
});

test('calibration and bulk finalization', async ({ page, demo }) => {
  await openPeriodAs(page, demo, 'alex', '/calibration');
  await expect(getVisibleText(page, 'Whole company')).toBeVisible();
  await captureScreen(page, 'periods/calibration');

  await getButton(page, 'Sam Okafor').scrollIntoViewIfNeeded();
  await captureScreen(page, 'periods/calibration-evaluators');

  await page.getByRole('radio', { name: 'Stores' }).click();
  await captureScreen(page, 'periods/calibration-stores');

  await getButton(page, 'Finalize in bulk').click();
  await captureScreen(page, 'periods/finalization');

  await getButton(page, /^Finalize \d+ evaluation/).click();
  await getButton(page, /^Finalize$/).click();
  await expect(getVisibleText(page, /finalized$/)).toBeVisible();
  await captureScreen(page, 'periods/finalization-results');
});
