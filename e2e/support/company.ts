import type { Page } from '@playwright/test';
import { SESSION_KEY } from '../../dev/browser/storageKeys';
import { DEMO_PASSWORD } from '../../server/dev/demo/logins';
import { ApiClient } from '../../src/services/api/ApiClient';
import { apiUrl } from './addresses';

/** A company on the flows' server. People are named by the local part of their address, such as `mina`. */
export class Company {
  constructor(
    readonly emailDomain: string,
    private readonly password = DEMO_PASSWORD,
  ) {}

  static async create(kind: 'demo' | 'empty' | 'invited'): Promise<Company> {
    const response = await fetch(`${apiUrl}/dev/${kind}-companies`, { method: 'POST' });
    return new Company((await response.json()).emailDomain);
  }

  getEmail(localPart: string): string {
    return `${localPart}@${this.emailDomain}`;
  }

  /** Signs in over HTTP, for arranging data and looking up ids. */
  async connectAs(localPart: string) {
    const body = { email: this.getEmail(localPart), password: this.password };
    const session = await new ApiClient({ baseUrl: apiUrl, fetch }).request('POST /auth/login', {
      body,
    });
    return { ...session, api: new ApiClient({ baseUrl: apiUrl, fetch, token: session.token }) };
  }

  /** Starts the app signed in, at a deep link path such as `stores` or `tabs/home`. */
  async openAppAs(page: Page, localPart: string, path = 'tabs/home') {
    const connection = await this.connectAs(localPart);
    const { token, user } = connection;
    await page.goto('/metadata.json');
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
      SESSION_KEY,
      JSON.stringify({ token, user }),
    ] as const);
    await page.goto(`/${path}`);
    return connection;
  }
}

export async function listMails(
  to: string,
): Promise<{ subject: string; text: string; html: string }[]> {
  const response = await fetch(`${apiUrl}/dev/mails?to=${encodeURIComponent(to)}`);
  return response.json();
}
