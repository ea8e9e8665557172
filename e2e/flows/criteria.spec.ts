import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';

test('a new company publishes every template set in two taps', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex', 'criteria');

  await getButton(page, 'Start from the template').click();
  await getButton(page, 'Publish 8 sets').click();

  await expect(getVisibleText(page, '8 of 8 sets published')).toBeVisible();
});

test('an admin’s offline edits are published and reach staff', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'criteria');
  await getButton(page, 'Staff · Floor').click();
  await expect(getVisibleText(page, '100 of 100')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, 'Add a criterion').click();
  await getField(page, 'Title').pressSequentially('Wine service');
  await getButton(page, 'Done').click();
  await getButton(page, 'Scale to 100').click();
  const firstHandle = page.getByTestId('drag-handle').first();
  await firstHandle.dragTo(page.getByTestId('drag-handle').nth(2), { steps: 10 });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await expect(getVisibleText(page, 'Staff · Floor is published')).toBeVisible();

  const { api } = await demo.connectAs('dario');
  const { criteria } = await api.request('GET /me/criteria', {});
  expect(criteria.map(({ title }) => title)).toEqual([
    'Welcoming guests',
    'Service at peak',
    'Order accuracy',
    'Menu and allergens',
    'Teamwork',
    'Reliability',
    'Wine service',
  ]);
});

test('an exported spreadsheet imports unchanged', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'criteria-import');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export yours to start from').click();
  const exportPath = await (await download).path();

  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await chooser).setFiles(exportPath);

  await expect(getVisibleText(page, 'This file matches what is already published.')).toBeVisible();
});
