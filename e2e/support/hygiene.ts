import type { Page } from '@playwright/test';
import type { Company } from './company';
import { getButton, getField } from './fixtures';

export const NG_ITEM = 'Handwashing sinks have soap and towels';

export function getResultChoice(page: Page, result: 'OK' | 'NG', label: string) {
  return page.getByRole('radio', { name: `${result}: ${label}` });
}

/** Answers every item of the demo checklist, all within their limits. */
export async function answerAllOk(page: Page): Promise<void> {
  await getField(page, 'Walk-in fridge').fill('3,5');
  await getField(page, 'Freezer').fill('-18');
  await getField(page, 'Soup and sauce hot holding').fill('72');
  for (const choice of await page.getByRole('radio', { name: /^OK: / }).all()) await choice.click();
}

export async function markNg(page: Page, note: string): Promise<void> {
  await getResultChoice(page, 'NG', NG_ITEM).click();
  await getField(page, `Note: ${NG_ITEM}`).fill(note);
}

/** Submits Riverside's check as Kei over HTTP, with every item OK. */
export async function submitAsColleague(company: Company): Promise<void> {
  const { api, user } = await company.connectAs('kei');
  const storeId = user.storeId ?? '';
  const { date, template } = await api.request('GET /stores/{id}/hygiene-today', {
    path: { id: storeId },
  });
  const results = Object.fromEntries(
    template.items.map(({ id, temperature }) => [id, { ok: true, reading: temperature?.limit }]),
  );
  await api.request('POST /hygiene-checks', { body: { storeId, date, results } });
}

export async function getRiversideToday(company: Company) {
  const { api, user } = await company.connectAs('sam');
  const storeId = user.storeId ?? '';
  const { date } = await api.request('GET /stores/{id}/hygiene-today', { path: { id: storeId } });
  return { storeId, date };
}

/** The calendar's cell for Riverside's current hygiene day. */
export async function getTodayCell(page: Page, company: Company) {
  const { date } = await getRiversideToday(company);
  return getButton(page, new RegExp(`^\\w+, \\w+ ${Number(date.slice(8))} · `));
}
