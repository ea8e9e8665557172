import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';

test('an idle shared tablet locks offline and signs out after reconnecting', async ({
  page,
  demo,
}) => {
  await page.clock.install();
  const prefetch = page.waitForResponse(/\/my-shifts/);
  await demo.openAppAs(page, 'mina');
  await prefetch;
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Shared tablet' }).click();
  await page.context().setOffline(true);

  await page.clock.fastForward('05:10');

  await expect(getVisibleText(page, 'Walk-in fridge')).toBeVisible();
  await expect(page.getByText('Mina')).toHaveCount(0);

  await page.context().setOffline(false);

  await expect(getField(page, 'E-mail')).toBeVisible();
});
