import { apiUrl } from '../support/addresses';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

for (const [role, localPart] of Object.entries({ staff: 'mina', manager: 'sam', admin: 'alex' })) {
  test(`Home of ${role}`, async ({ page, sharedDemo }) => {
    await sharedDemo.openAppAs(page, localPart);
    await expect(getVisibleText(page, 'To do')).toBeVisible();
    await captureScreen(page, `home/${role}`);
  });
}

test('Home of a new company', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex');
  await expect(getButton(page, 'Add your stores')).toBeVisible();
  await captureScreen(page, 'home/set-up');

  await getButton(page, 'Admin settings').click();
  await captureScreen(page, 'home/admin-settings');

  await getButton(page, 'Back').click();
  await getButton(page, 'Inbox').click();
  await captureScreen(page, 'home/inbox-empty');
});

test('Home with nothing to do', async ({ page, sharedDemo }) => {
  await page.route(`${apiUrl}/home`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), tasks: [] } });
  });
  await sharedDemo.openAppAs(page, 'theo');
  await captureScreen(page, 'home/nothing-to-do');
});

test('loading and error', async ({ page, sharedDemo }) => {
  await page.route(`${apiUrl}/home`, () => undefined);
  await sharedDemo.openAppAs(page, 'mina');
  await captureScreen(page, 'home/loading', { isLoading: true });

  await page.route(`${apiUrl}/home`, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'home/error');
});

test('inbox', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'sam', 'inbox');
  await captureScreen(page, 'home/inbox');
});

test("a notification's subject", async ({ page, demo }) => {
  await demo.openAppAs(page, 'sam', 'inbox');
  await getButton(page, /Jun Park has submitted/).click();
  await captureScreen(page, 'home/inbox-evaluation');

  await getButton(page, 'Back').click();
  await getButton(page, /is open for preferences/).click();
  await captureScreen(page, 'home/inbox-preferences');
});

test('my criteria in settings', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'mina', 'settings/criteria');
  await captureScreen(page, 'settings/criteria');
});

test('settings and the shared tablet', async ({ page, demo }) => {
  const prefetch = page.waitForResponse(/\/my-shifts/);
  await demo.openAppAs(page, 'mina');
  await prefetch;
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings/settings');

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'E-mail notifications' }).click();
  await page.getByRole('switch', { name: 'Shared tablet' }).click();
  await getButton(page, 'Unsent changes').click();
  await captureScreen(page, 'settings/unsent-changes');

  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings/sign-out-warning');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Switch user').click();
  await expect(getVisibleText(page, 'Tablet locked')).toBeVisible();
  await captureScreen(page, 'settings/locked-tablet');
});
