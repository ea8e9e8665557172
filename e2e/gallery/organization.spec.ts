import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

test('stores', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'stores');
  await expect(getButton(page, 'Riverside')).toBeVisible();
  await captureScreen(page, 'organization/stores');

  await getButton(page, 'Riverside').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'organization/store');

  await getButton(page, 'Time zone').click();
  await captureScreen(page, 'organization/time-zones');
});

test('grades', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'grades');
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'organization/grades-reordering');

  await getButton(page, 'Done').click();
  await page.context().setOffline(true);
  await getButton(page, 'Add grade').click();
  await getField(page, 'Name').fill('Leader');
  await captureScreen(page, 'organization/grade-new');

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'organization/grades-pending');
});

test('courses of a new company', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex', 'courses');
  await expect(getVisibleText(page, 'No courses yet')).toBeVisible();
  await captureScreen(page, 'organization/courses-empty');
});
