import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { chooseDemoFiles, getPlaybackTime } from '../support/media';

test('videos for staff', async ({ page, demo }) => {
  await demo.openAppAs(page, 'mina', 'tabs/learn');
  await expect(getVisibleText(page, 'Continue watching')).toBeVisible();
  await captureScreen(page, 'learning/videos');

  await page.getByRole('checkbox', { name: 'Food safety' }).click();
  await captureScreen(page, 'learning/videos-category');

  await getButton(page, 'What goes where in the fridge').click();
  await captureScreen(page, 'learning/video');

  await getButton(page, 'Resume from').click();
  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(14);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await captureScreen(page, 'learning/video-playing');

  await page.context().setOffline(true);
  await getButton(page, 'Taking an order with an allergy').click();
  await captureScreen(page, 'learning/video-offline');
});

test('videos for an admin', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'tabs/learn');
  await getButton(page, 'Handwashing in five steps').click();
  await expect(getButton(page, 'Who has watched')).toBeVisible();
  await captureScreen(page, 'learning/video-admin');

  await getButton(page, 'Edit video').click();
  await captureScreen(page, 'learning/video-edit');

  await getButton(page, 'Back').click();
  await getButton(page, 'Who has watched').click();
  await captureScreen(page, 'learning/video-viewers');
});

test('the first video of a new company', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex', 'tabs/learn');
  await expect(getVisibleText(page, 'No videos yet')).toBeVisible();
  await captureScreen(page, 'learning/videos-empty');

  await getButton(page, 'Upload a video').click();
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'learning/video-new-errors');

  // Holds the upload open.
  await page.route('**/media', () => undefined);
  await chooseDemoFiles(page, 'Choose a video', ['knife.mp4']);
  await getField(page, 'Title').fill('Knife basics');
  await getField(page, 'Category').fill('Kitchen');
  await captureScreen(page, 'learning/video-uploading');

  await getButton(page, 'Cancel upload').click();
  await page.unrouteAll();
  await chooseDemoFiles(page, 'Choose a video', ['knife.mp4']);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await captureScreen(page, 'learning/video-uploaded');

  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Knife basics')).toBeVisible();
  await captureScreen(page, 'learning/videos-without-cover');

  await page.getByRole('radio', { name: 'Know-how' }).click();
  await expect(getVisibleText(page, 'No posts yet')).toBeVisible();
  await captureScreen(page, 'learning/posts-empty');
});

test('reading posts', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'mina', 'tabs/learn?view=posts');
  await expect(getButton(page, 'Resting steak during the rush')).toBeVisible();
  await captureScreen(page, 'learning/posts');

  await getButton(page, 'Resting steak during the rush').click();
  await captureScreen(page, 'learning/post');

  await getButton(page, 'View photo 2').click();
  await captureScreen(page, 'learning/photo-viewer');
});

test('writing a post', async ({ page, demo }) => {
  await demo.openAppAs(page, 'sam', 'tabs/learn?view=posts');
  await getButton(page, 'Write a post').click();
  await getField(page, 'Title').fill('Closing the coffee bar');
  await getField(page, 'Text').fill('Backflush both groups, then soak the baskets overnight.');
  await chooseDemoFiles(page, 'Library', ['latte.jpg', 'labels.jpg']);
  await expect(getButton(page, 'View photo 2')).toBeVisible();
  await captureScreen(page, 'learning/post-new');

  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Go on without a photo')).toBeVisible();
  await captureScreen(page, 'learning/post-camera-refused');

  await getButton(page, 'Save draft').click();
  await captureScreen(page, 'learning/posts-draft');

  await page.context().setOffline(true);
  await getButton(page, 'Closing the coffee bar').click();
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'learning/posts-pending');
});
