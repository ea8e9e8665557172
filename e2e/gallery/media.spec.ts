import { expect, getButton, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

test.use({
  permissions: ['camera'],
  launchOptions: ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: [...(launchOptions.args ?? []), '--use-fake-device-for-media-stream'],
    }),
});

test('camera', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'sam', 'posts/new');
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Take the photo')).toBeEnabled();
  await captureScreen(page, 'media/camera');

  await getButton(page, 'Take the photo').click();
  await expect(getButton(page, 'View photo 1')).toBeVisible();
});
