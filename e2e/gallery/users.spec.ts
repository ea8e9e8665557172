import type { Page } from '@playwright/test';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { chooseOption } from '../support/navigation';
import { openProfile, openUserForm } from '../support/users';

async function captureSection(page: Page, heading: string, name: string) {
  await page
    .getByRole('heading', { name: heading })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test("a manager's list and profile", async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'sam', 'tabs/people');
  await expect(getButton(page, 'Ana Lima')).toBeVisible();
  await captureScreen(page, 'users/list-manager');

  await getButton(page, 'Mina Sato').click();
  await captureScreen(page, 'users/profile-manager');
  await captureSection(page, 'Career', 'users/profile-career');
  await captureSection(page, 'Monthly trend', 'users/profile-interviews');

  await page.context().setOffline(true);
  await getButton(page, 'Add interview').click();
  await getField(page, 'Topic').fill('Closing the kitchen');
  await getField(page, 'Notes').fill('Led her first close. Next: the weekly stock count.');
  await captureScreen(page, 'users/interview-new');

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureSection(page, 'Interviews', 'users/interview-pending');
});

test("an admin's list", async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'tabs/people');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'users/list-menu');

  await getButton(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Expiring' }).click();
  await expect(getButton(page, 'Alex Rivera')).toBeHidden();
  await captureScreen(page, 'users/list-expiring');

  await getField(page, 'Search by name or e-mail').fill('nobody');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'users/list-no-matches');
});

test("an admin's record sheets", async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'tabs/people');
  await openProfile(page, 'Mina Sato');
  await captureScreen(page, 'users/profile-admin');

  await getButton(page, 'Food handler card').click();
  await captureScreen(page, 'users/qualification-edit');

  await getButton(page, 'Close').click();
  await getButton(page, 'Add career entry').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'users/career-entry-invalid');
});

test("an admin's access changes", async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'tabs/people');
  await openProfile(page, 'Sam Okafor');
  await getButton(page, 'Manage').click();
  await captureScreen(page, 'users/manage');

  await getButton(page, 'Disable access').click();
  await expect(getVisibleText(page, 'What happens')).toBeVisible();
  await captureScreen(page, 'users/disable');

  await getButton(page, 'Cancel').click();
  await openUserForm(page);
  await chooseOption(page, 'Store', 'Old Town');
  await captureScreen(page, 'users/edit');

  await getButton(page, 'Review changes').click();
  await expect(getVisibleText(page, 'What happens')).toBeVisible();
  await captureScreen(page, 'users/edit-review');

  await getButton(page, 'Cancel').click();
  await page.context().setOffline(true);
  await getButton(page, 'Review changes').click();
  await captureScreen(page, 'users/edit-review-offline');
});

test('people without access', async ({ page, sharedDemo }) => {
  const { api } = await sharedDemo.connectAs('alex');
  for (const status of ['invited', 'disabled'] as const) {
    const { items } = await api.request('GET /users', { query: { status } });
    await sharedDemo.openAppAs(page, 'alex', `people/${items[0]?.id}`);
    await expect(getButton(page, 'Manage')).toBeVisible();
    await captureScreen(page, `users/profile-${status}`);
  }

  await getButton(page, 'Manage').click();
  await getButton(page, 'Enable access').click();
  await expect(getVisibleText(page, 'What happens')).toBeVisible();
  await captureScreen(page, 'users/enable');
});

test('my profile', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'max', 'profile');
  await expect(getVisibleText(page, 'Career')).toBeVisible();
  await captureScreen(page, 'users/my-profile');
});

test('the access log', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'access-log');
  await expect(getVisibleText(page, 'Bruno Keller')).toBeVisible();
  await captureScreen(page, 'users/access-log');

  await getField(page, 'Search by name').fill('Mina');
  await expect(getVisibleText(page, 'Bruno Keller')).toBeHidden();
  await captureScreen(page, 'users/access-log-search');
});
