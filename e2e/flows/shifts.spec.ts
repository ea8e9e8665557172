import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import {
  addPosition,
  findShiftMonths,
  openCollectingBoard,
  openSetupWithSecondEditor,
} from '../support/shifts';

test('submitted preferences become read-only after the deadline', async ({ page, demo }) => {
  const { closePreferences } = await findShiftMonths(demo);
  await demo.openAppAs(page, 'mina', 'tabs/shifts');
  await getButton(page, /^Send \w+ preferences/).click();
  await getButton(page, 'Select blank days').click();
  await getButton(page, 'Preferred off').click();
  await getButton(page, 'Submit preferences').click();
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();

  await closePreferences();
  await page.reload();

  await expect(getVisibleText(page, /^The deadline passed/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: / 15: Preferred off$/ })).toBeDisabled();
  await expect(getButton(page, 'Submit')).toHaveCount(0);
});

test('an overlapping shift is rejected', async ({ page, demo }) => {
  async function assignShift(start: string, end: string) {
    await getField(page, 'Start').fill(start);
    await getField(page, 'End').fill(end);
    await getButton(page, 'Assign').click();
  }
  await openCollectingBoard(page, demo);
  await getButton(page, 'Show the month grid').click();
  await getButton(page, /^Ana Lima, \w+, \w+ 20:/).click();
  await assignShift('10:00', '15:00');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, /^Ana Lima, \w+, \w+ 20: 10:00–15:00/).click();
  await getButton(page, 'Add another shift').click();
  await expect(getButton(page, 'Remove')).toHaveCount(0);
  await assignShift('14:00', '18:00');

  await expect(
    getVisibleText(page, 'This overlaps their shift from 10:00 to 15:00.'),
  ).toBeVisible();
});

test('a copied and confirmed month reaches the inbox and My shifts', async ({ page, demo }) => {
  const { collecting, closePreferences } = await findShiftMonths(demo);
  await closePreferences();
  await openCollectingBoard(page, demo);
  await getButton(page, 'Copy').click();
  await getButton(page, /^Copy \d+ shifts/).click();
  await expect(getVisibleText(page, 'Shifts copied')).toBeVisible();

  await getButton(page, 'Confirm month').click();
  await getButton(page, 'Confirm and notify').click();
  await expect(getVisibleText(page, 'Riverside · Confirmed')).toBeVisible();

  await demo.openAppAs(page, 'mina', 'inbox');
  await getButton(page, /Shifts for .* are confirmed/).click();
  await page
    .getByRole('button', { name: /^Show all/ })
    .first()
    .click();
  const monthName = new Date(collecting.month).toLocaleDateString('en-US', {
    month: 'short',
    timeZone: 'UTC',
  });
  await expect(getVisibleText(page, new RegExp(`^${monthName} \\d+ · `))).toBeVisible();
});

test('two offline set-up saves do not conflict with each other', async ({ page, demo }) => {
  await openSetupWithSecondEditor(page, demo);
  await page.context().setOffline(true);
  await addPosition(page, 'Sushi');
  await addPosition(page, 'Terrace');

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
  await expect(getButton(page, 'Remove Sushi')).toBeVisible();
  await expect(getButton(page, 'Remove Terrace')).toBeVisible();
});

test('offline set-up saves after someone else’s are refused and kept', async ({ page, demo }) => {
  const saveAsAdmin = await openSetupWithSecondEditor(page, demo);
  await page.context().setOffline(true);
  await addPosition(page, 'Sushi');
  await addPosition(page, 'Terrace');
  await saveAsAdmin('21:15');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, /Sushi · Terrace$/)).toBeVisible();
  await expect(getButton(page, /^Dinner.*21:15/)).toBeVisible();
  await getButton(page, 'Use mine').click();
  await getButton(page, 'Replace').click();

  await expect(getButton(page, 'Use mine')).toHaveCount(0);
  await expect(getButton(page, 'Remove Terrace')).toBeVisible();
});
