import type { Page } from '@playwright/test';
import type { Company } from './company';

/** The id of a demo person's evaluation in the open period. */
export async function findOpenEvaluationId(company: Company, localPart: string): Promise<string> {
  const { api, user } = await company.connectAs(localPart);
  const { items } = await api.request('GET /evaluations', {
    query: { userId: user.id, periodStatus: 'open' },
  });
  if (!items[0]) throw new Error(`No open evaluation, received localPart=${localPart}`);
  return items[0].id;
}

/** Starts the app as `readerLocalPart`, on the open evaluation of `subjectLocalPart`. */
export async function openEvaluation(
  page: Page,
  company: Company,
  readerLocalPart: string,
  subjectLocalPart = readerLocalPart,
) {
  const id = await findOpenEvaluationId(company, subjectLocalPart);
  return { id, ...(await company.openAppAs(page, readerLocalPart, `evaluations/${id}`)) };
}

/** Gives the criteria of the first-level or finalize page these scores, in order. */
export async function pickScores(page: Page, scores: number[]): Promise<void> {
  for (const [index, score] of scores.entries()) {
    await page
      .getByRole('radio', { name: new RegExp(`: ${score}$`) })
      .nth(index)
      .click();
  }
}
