import type { Page } from '@playwright/test';
import type { Company } from './company';

/** Opens the app at the demo company's open period, or at one of its screens such as `/people`. */
export async function openPeriodAs(page: Page, company: Company, localPart: string, subpath = '') {
  const { api } = await company.connectAs(localPart);
  const { items } = await api.request('GET /periods', {});
  const periodId = items.find(({ status }) => status === 'open')?.id ?? '';
  await company.openAppAs(page, localPart, `periods/${periodId}${subpath}`);
  return { api, periodId };
}

export async function scoreEveryCriterion(page: Page, score: number) {
  const options = page.getByRole('radio', { name: new RegExp(`: ${score}$`) });
  await options.first().waitFor();
  for (const option of await options.all()) await option.click();
}
