import type { Page } from '@playwright/test';
import { expect, getButton, getField } from './fixtures';

/** Opens a person of the demo company from the People list. */
export async function openProfile(page: Page, name: string, search = name): Promise<void> {
  // The list remounts when the search starts, which would lose a click on a row of the full list.
  const otherPerson = getButton(page, 'Ana Lima');
  await expect(otherPerson).toBeVisible();
  await getField(page, 'Search by name or e-mail').fill(search);
  await expect(otherPerson).toBeHidden();
  await getButton(page, name).click();
  await expect(page.getByRole('heading', { name: 'Career' })).toBeVisible();
}

/** Waits for the form, because the People list behind it also has buttons named Store, Grade and Course. */
export async function openUserForm(page: Page): Promise<void> {
  await getButton(page, 'Manage').click();
  await getButton(page, 'Edit details').click();
  await expect(getButton(page, 'Review changes')).toBeVisible();
}
