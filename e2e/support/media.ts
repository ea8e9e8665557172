import { resolve } from 'node:path';
import type { Page } from '@playwright/test';
import { getButton } from './fixtures';

/** Presses a button that opens the browser's file chooser, and picks files of the demo company. */
export async function chooseDemoFiles(page: Page, buttonName: string, fileNames: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(fileNames.map((name) => resolve('server/dev/demo/media', name)));
}

export function getPlaybackTime(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}
