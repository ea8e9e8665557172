import { randomUUID } from 'node:crypto';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { openPeriodAs, scoreEveryCriterion } from '../support/periods';

test('an admin creates a period, sees who is left out and starts it', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'periods');
  await getButton(page, 'New period').click();
  await getField(page, 'Name').fill('Summer');
  await getButton(page, 'Save and preview').click();

  await page.getByRole('radio', { name: /^Left out/ }).click();
  await expect(getVisibleText(page, 'Not joined yet')).toBeVisible();
  await getButton(page, /^Start for \d+ people/).click();

  await expect(page.getByRole('heading', { name: 'Summer' })).toBeVisible();
  await expect(getButton(page, /^Everyone, Goals: [1-9]/)).toBeVisible();
});

test('an admin finalizes everything that is waiting', async ({ page, demo }) => {
  await openPeriodAs(page, demo, 'alex', '/calibration');
  await expect(getVisibleText(page, 'Scores high')).toBeVisible();
  await getButton(page, 'Finalize in bulk').click();
  await getButton(page, 'Select all').click();

  await getButton(page, /^Finalize \d+ evaluations/).click();
  await getButton(page, /^Finalize$/).click();

  await expect(getVisibleText(page, /^(\d+) of \1 finalized$/)).toBeVisible();
});

test('a monthly evaluation saved offline reaches the server on reconnecting', async ({
  page,
  demo,
}) => {
  const { api } = await demo.openAppAs(page, 'sam', 'monthly-evaluations');
  await expect(getButton(page, 'Ana Lima')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Ana Lima').click();
  await scoreEveryCriterion(page, 4);
  await getField(page, 'Note (optional)').fill('Written offline');
  await getButton(page, 'Save and next').click();
  await expect(page.getByRole('heading', { name: 'Ana Lima' })).toBeHidden();

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await api.request('GET /monthly-evaluations', { query: {} })).items)
    .toContainEqual(
      expect.objectContaining({ userName: 'Ana Lima', weightedScore: 4, note: 'Written offline' }),
    );
});

test('a second monthly evaluation for the same person and month is rejected', async ({
  page,
  demo,
}) => {
  await demo.openAppAs(page, 'sam', 'monthly-evaluations');
  await getButton(page, 'Ana Lima').click();
  await scoreEveryCriterion(page, 4);
  // Repeats the request under another id first, as the manager's other device would have sent it.
  await page.route('**/monthly-evaluations', async (route) => {
    const { authorization = '' } = route.request().headers();
    const data = { ...route.request().postDataJSON(), id: randomUUID() };
    await page.request.post(route.request().url(), { headers: { authorization }, data });
    await route.continue();
  });

  await getButton(page, 'Save and next').click();

  await expect(
    getVisibleText(page, 'This person already has an evaluation for that month.'),
  ).toBeVisible();
});
