import type { Page } from '@playwright/test';
import { addDays } from '../../src/utils/dates';
import type { Company } from './company';
import { expect, getButton, getField } from './fixtures';

/** Looks up two of Riverside's months: the one that is collecting, and the latest confirmed one. */
export async function findShiftMonths(company: Company) {
  const { api } = await company.connectAs('sam');
  const { items } = await api.request('GET /shift-months', {});
  const [collecting, confirmed] = items;
  if (!collecting || !confirmed) throw new Error(`Expected two months, monthCount=${items.length}`);
  const closePreferences = () =>
    api.request('PATCH /shift-months/{id}', {
      path: { id: collecting.id },
      body: { prefDeadline: addDays(collecting.prefDeadline, -6) },
    });
  return { collecting, confirmed, closePreferences };
}

export async function openCollectingBoard(page: Page, company: Company): Promise<void> {
  const { collecting } = await findShiftMonths(company);
  await company.openAppAs(page, 'sam', `shift-months/${collecting.id}/board`);
}

/** Opens Riverside's set-up as Sam, and returns a function that saves another change to it as Alex. */
export async function openSetupWithSecondEditor(page: Page, company: Company) {
  const { user } = await company.connectAs('sam');
  const { api } = await company.connectAs('alex');
  const path = { id: user.storeId ?? '' };
  await company.openAppAs(page, 'sam', `shift-setup/${path.id}`);
  await expect(getButton(page, 'Dinner')).toBeVisible();

  return async function saveAsAdmin(dinnerEnd: string) {
    const setup = await api.request('GET /stores/{id}/shift-setup', { path });
    const slots = setup.slots.map((slot) =>
      slot.name === 'Dinner' ? { ...slot, end: dinnerEnd } : slot,
    );
    await api.request('PUT /stores/{id}/shift-setup', { path, body: { ...setup, slots } });
  };
}

export async function addPosition(page: Page, name: string): Promise<void> {
  await getField(page, 'New position').fill(name);
  await getButton(page, 'Add position').click();
  await expect(getField(page, 'New position')).toHaveValue('');
}
