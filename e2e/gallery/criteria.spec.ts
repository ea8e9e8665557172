import type { Page } from '@playwright/test';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

async function chooseFile(page: Page, rows: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file/).click();
  const buffer = Buffer.from(rows.join('\n'));
  await (await chooser).setFiles({ name: 'criteria.csv', mimeType: 'text/csv', buffer });
}

test('coverage and an empty set', async ({ page, demo }) => {
  const { api } = await demo.connectAs('alex');
  const bar = await api.request('POST /courses', { body: { name: 'Bar' } });
  for (const localPart of ['zoe', 'ivy']) {
    const { user } = await demo.connectAs(localPart);
    await api.request('PATCH /users/{id}', { path: { id: user.id }, body: { courseId: bar.id } });
  }
  await demo.openAppAs(page, 'alex', 'criteria');
  await expect(getButton(page, 'Trainee · Bar')).toBeVisible();
  await captureScreen(page, 'criteria/coverage');

  await getButton(page, 'Trainee · Bar').click();
  await expect(getButton(page, 'Write your own')).toBeVisible();
  await captureScreen(page, 'criteria/set-empty');

  await getButton(page, 'Start from the template').click();
  await captureScreen(page, 'criteria/set-from-template');

  await page.getByRole('radio', { name: /^Trainee · Floor/ }).click();
  await getButton(page, 'Copy to…').click();
  await getButton(page, 'Choose all empty sets').click();
  await captureScreen(page, 'criteria/copy');
});

test('set editor', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'criteria');
  await getButton(page, 'Staff · Kitchen').click();
  await expect(getVisibleText(page, '95 of 100')).toBeVisible();
  await captureScreen(page, 'criteria/set-draft');

  await getButton(page, 'Preview').click();
  await page.getByRole('radio', { name: /Strong/ }).click();
  await captureScreen(page, 'criteria/preview');

  await getButton(page, 'Close').click();
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'criteria/publish-blocked');

  await getButton(page, 'Scale to 100').click();
  await captureScreen(page, 'criteria/publish');

  await page.context().setOffline(true);
  await getButton(page, 'Publish now').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'criteria/set-pending');
});

test('criterion editor and history', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'criteria');
  await getButton(page, 'Staff · Floor').click();
  await getButton(page, 'History').click();
  await expect(getVisibleText(page, 'In use')).toBeVisible();
  await captureScreen(page, 'criteria/history');

  await getButton(page, 'Back').click();
  await getButton(page, 'Order accuracy').click();
  await expect(getField(page, 'Title')).toBeVisible();
  await captureScreen(page, 'criteria/criterion');

  await getButton(page, 'Done').click();
  await getButton(page, 'Add a criterion').click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'criteria/criterion-new');

  await getButton(page, 'Choose from the template').click();
  await captureScreen(page, 'criteria/criterion-from-template');

  await page.getByRole('radio', { name: /^Recommendations/ }).click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Recommendations up').click();
  await captureScreen(page, 'criteria/set-offline');
});

test('a draft behind a newer version', async ({ page, demo }) => {
  const { api } = await demo.connectAs('priya');
  const { user } = await demo.connectAs('mina');
  const path = { gradeId: String(user.gradeId), courseId: String(user.courseId) };
  const { version, criteria } = await api.request(
    'GET /grades/{gradeId}/courses/{courseId}/criteria',
    { path },
  );
  await api.request('PUT /grades/{gradeId}/courses/{courseId}/criteria', {
    path,
    body: { expectedVersion: version, criteria: criteria.reverse() },
  });
  await demo.openAppAs(page, 'alex', `criteria/${path.gradeId}_${path.courseId}`);
  await expect(getButton(page, 'Keep my draft')).toBeVisible();
  await captureScreen(page, 'criteria/set-outdated');
});

test('a new company', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex', 'criteria');
  await expect(getButton(page, 'Start from the template')).toBeVisible();
  await captureScreen(page, 'criteria/coverage-empty');

  await getButton(page, 'Start from the template').click();
  await expect(getButton(page, 'Publish 8 sets')).toBeVisible();
  await captureScreen(page, 'criteria/template');

  await getButton(page, 'Senior').click();
  await getButton(page, 'Handling complaints').click();
  await captureScreen(page, 'criteria/template-set');
});

test('import', async ({ page, sharedDemo }) => {
  const header = 'Grade,Course,Title,Weight';
  await sharedDemo.openAppAs(page, 'alex', 'criteria-import');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'criteria/import');

  await chooseFile(page, [
    header,
    'Staf,Floor,Service,100',
    'Senior,Floor,Service,33.5',
    'Trainee,Floor,Service,90',
  ]);
  await expect(getVisibleText(page, '3 problems to fix')).toBeVisible();
  await captureScreen(page, 'criteria/import-errors');

  await chooseFile(page, [
    header,
    'Trainee,Floor,Welcoming guests,60',
    'Trainee,Floor,Table setting,40',
  ]);
  await expect(getButton(page, 'Publish 1 set')).toBeVisible();
  await captureScreen(page, 'criteria/import-preview');
});

test('a manager reading a set', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'sam', 'criteria');
  await getButton(page, 'Senior · Floor').click();
  await getButton(page, 'Service at peak').click();
  await captureScreen(page, 'criteria/set-manager');
});

test('my criteria', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'mina', 'my-criteria');
  await expect(getVisibleText(page, 'What Staff expects')).toBeVisible();
  await captureScreen(page, 'criteria/mine');

  await page.getByRole('radio', { name: 'Next: Senior' }).click();
  await captureScreen(page, 'criteria/mine-next');
});

test('my criteria without a grade', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'my-criteria');
  await expect(getVisibleText(page, 'No grade or course yet')).toBeVisible();
  await captureScreen(page, 'criteria/mine-empty');
});
