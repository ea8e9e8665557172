import { apiUrl } from '../support/addresses';
import { expect, getButton, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

/** The screens that load data of their own and need no id, each with a person who may open it. */
const localPartsByPath = {
  'tabs/home': 'mina',
  'tabs/evaluations': 'sam',
  'tabs/shifts': 'mina',
  'tabs/learn': 'mina',
  'tabs/hygiene': 'mina',
  'tabs/people': 'sam',
  inbox: 'mina',
  profile: 'mina',
  'settings/devices': 'mina',
  'my-criteria': 'mina',
  'monthly-evaluations': 'sam',
  criteria: 'alex',
  periods: 'alex',
  invites: 'alex',
  stores: 'alex',
  'access-log': 'alex',
  'hygiene-templates': 'alex',
};

for (const [path, localPart] of Object.entries(localPartsByPath)) {
  test(`${path} with nothing cached`, async ({ page, sharedDemo }) => {
    const name = `states/${path.split('/').at(-1)}`;
    await page.route(`${apiUrl}/**`, () => undefined);
    await sharedDemo.openAppAs(page, localPart, path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await captureScreen(page, `${name}-loading`, { isLoading: true });

    await page.route(`${apiUrl}/**`, (route) => route.abort());
    await page.reload();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`);

    // Resizing remounts the tab bar, which requests Home again.
    await expect(getButton(page, 'Try again')).toBeVisible();
    await page.context().setOffline(true);
    await getButton(page, 'Try again').click();
    await captureScreen(page, `${name}-offline`);
  });
}
