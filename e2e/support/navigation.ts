import type { Page } from '@playwright/test';
import { waitForMailedLink } from './access';
import { expect, getButton, getField } from './fixtures';

const PASSWORD = 'saffron-whisk-81';

/** Taps each button in turn. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export async function chooseOption(page: Page, fieldName: string, optionName: string) {
  await getButton(page, fieldName).click();
  // The screen behind may have a radio button of the same name, which would match before the sheet opens.
  const sheet = page.getByRole('dialog', { name: fieldName });
  await sheet.getByRole('radio', { name: optionName, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** On a phone, pushed screens cover the tab bar, so this goes back until it shows. */
export async function openTab(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', { name });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  while (!(await tab.isVisible())) await getButton(page, /^Back$/).click();
  await tab.click();
}

export async function openInboxItem(page: Page, title: string | RegExp): Promise<void> {
  await openTab(page, 'Home');
  await tapButtons(page, 'Inbox', title);
}

/** Starts on the sign-in screen, and pastes the link that was mailed to `email`. */
export async function acceptInvite(page: Page, email: string, displayName: string): Promise<void> {
  await getButton(page, 'I have an invite').click();
  await getField(page, 'Link').fill(await waitForMailedLink(email));
  await getButton(page, 'Continue').click();
  await getField(page, 'Your name').fill(displayName);
  await getField(page, 'Choose a password').fill(PASSWORD);
  await getButton(page, 'Accept invite').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Signs in with the password that `acceptInvite` chose. */
export async function signIn(page: Page, email: string): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Home');
  await tapButtons(page, 'Settings', 'Sign out');
}
