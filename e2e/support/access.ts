import type { Page } from '@playwright/test';
import { listMails, type Company } from './company';
import { expect, getButton } from './fixtures';

/** Waits for the SMTP server to receive a mail, and returns the link of the latest one. */
export async function waitForMailedLink(email: string): Promise<string> {
  await expect.poll(() => listMails(email)).not.toEqual([]);
  return (await listMails(email)).at(-1)?.text.match(/http\S+/)?.[0] ?? '';
}

/** Returns the path of the mailed link, which the preview opens like the app. */
export async function waitForMailedPath(email: string): Promise<string> {
  const { pathname, hash } = new URL(await waitForMailedLink(email));
  return pathname + hash;
}

/** Invites a staff member of the first store over HTTP, and returns the path of the mailed link. */
export async function inviteStaff(company: Company, localPart: string, displayName: string) {
  const { api } = await company.connectAs('alex');
  const { stores } = await api.request('GET /organization', {});
  const email = company.getEmail(localPart);
  await api.request('POST /invites', {
    body: { email, displayName, role: 'staff', storeId: stores[0]?.id },
  });
  return waitForMailedPath(email);
}

export async function chooseImportFile(page: Page, content: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'Spring hires.csv', mimeType: 'text/csv', buffer: content });
}
