import type { Page } from '@playwright/test';
import { addDays } from '../../src/utils/dates';
import type { Company } from './company';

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
