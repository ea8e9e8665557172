import { test as base, expect, type Page } from '@playwright/test';
import { API_URL_KEY } from '../../dev/browser/storageKeys';
import { DEMO_EMAIL_DOMAIN } from '../../server/dev/demo/logins';
import { apiUrl } from './addresses';
import { Company } from './company';

export { expect };

/** The browser's own line for each refused or offline request, and notices from libraries about the web. */
const foreignMessages = [
  /^Failed to load resource/,
  /^\[Reanimated\] Reduced motion/,
  /^Blocked aria-hidden/,
];

interface Fixtures {
  /** The one demo company that all tests share. Only read from it. */
  sharedDemo: Company;
  /** A demo company of this test's own, to change freely. */
  demo: Company;
  /** A company with nothing but its admin, `alex`. */
  emptyCompany: Company;
}

export const test = base.extend<Fixtures>({
  sharedDemo: ({}, provide) => provide(new Company(DEMO_EMAIL_DOMAIN)),
  demo: async ({}, provide) => provide(await Company.create('demo')),
  emptyCompany: async ({}, provide) => provide(await Company.create('empty')),

  /** Points the preview at the flows' server, and fails a test whose page logs an error or a warning. */
  async page({ page }, provide) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !foreignMessages.some((pattern) => pattern.test(message.text())))
        problems.push(message.text());
    });
    await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
      API_URL_KEY,
      apiUrl,
    ] as const);
    await provide(page);
    expect(problems).toEqual([]);
  },
});

/** Screens behind the current one stay in the DOM, so text is matched among visible elements only. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** A string matches the start of the button's name. The last match wins, since sheets and dialogs come last. */
export function getButton(page: Page, name: string | RegExp) {
  const pattern =
    typeof name === 'string'
      ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}( |:|,|$)`)
      : name;
  return page.getByRole('button', { name: pattern }).last();
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}
