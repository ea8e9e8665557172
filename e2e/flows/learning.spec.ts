import { apiUrl } from '../support/addresses';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { chooseDemoFiles, getPlaybackTime } from '../support/media';

test('an uploaded video plays, seeks, resumes in a new session and completes', async ({
  page,
  emptyCompany,
}) => {
  const seekTo = (positionSec: number) =>
    page.locator('video').evaluate((video: HTMLVideoElement, time) => {
      video.pause();
      video.currentTime = time;
    }, positionSec);
  const { api } = await emptyCompany.openAppAs(page, 'alex', 'videos/new');
  const getProgress = async () => (await api.request('GET /videos', {})).items[0]?.progress;
  await chooseDemoFiles(page, 'Choose a video', ['knife.mp4']);
  await getField(page, 'Title').fill('Knife basics');
  await getField(page, 'Category').fill('Kitchen');
  await expect(getVisibleText(page, 'Uploaded')).toBeVisible();
  await getButton(page, 'Publish').click();
  await page.getByRole('tab', { name: 'Learn' }).click();

  await getButton(page, 'Knife basics').click();
  await getButton(page, 'Play').click();
  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(0.2);
  await seekTo(17);
  await expect.poll(getProgress).toMatchObject({ positionSec: 17, completed: false });

  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  await emptyCompany.openAppAs(page, 'alex', 'tabs/learn');
  await getButton(page, 'Continue watching').click();
  await getButton(page, 'Resume from 0:17').click();
  await expect.poll(() => getPlaybackTime(page), { timeout: 10_000 }).toBeGreaterThan(17);

  await seekTo(28);
  await expect(getVisibleText(page, 'Completed')).toBeVisible();
});

test('a post written offline with a photo survives a restart and reaches another store', async ({
  page,
  demo,
}) => {
  await demo.openAppAs(page, 'grace', 'tabs/learn?view=posts');
  await getButton(page, 'Write a post').click();
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await getField(page, 'Title').fill('Closing the coffee bar');
  await getField(page, 'Text').fill('閉店後はフィルターを洗浄します。');
  await chooseDemoFiles(page, 'Library', ['latte.jpg']);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.goto('/metadata.json');
  await page.unrouteAll();
  const published = page.waitForResponse(
    (response) => response.url().endsWith('/knowledge-posts') && response.status() === 201,
  );
  await page.goto('/tabs/learn');
  await published;

  await demo.openAppAs(page, 'mina', 'tabs/learn?view=posts');
  await expect(getButton(page, 'Resting steak')).toBeVisible();
  await getField(page, 'Search know-how').fill('洗浄');
  await expect(getButton(page, 'Resting steak')).toBeHidden();
  await getButton(page, 'Closing the coffee bar').click();
  await getButton(page, 'View photo 1').click();
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 960);
});
