import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import type { users } from '../../src/modules/users/tables.js';
import type { TestCompany } from './test-company.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'tomato-ladle-27';
export const NEW_PASSWORD = 'saffron-whisk-81';

const passwordHash = await hashPassword(PASSWORD);

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns the token of the first link in `text`. */
export function extractToken(text: string | undefined): string {
  const token = text?.match(/#token=([\w-]+)/)?.[1];
  if (!token) throw new Error(`Expected a link with a token, received text=${text}`);
  return token;
}

export function addUserWithPassword(
  { addUser }: TestCompany,
  values: Partial<typeof users.$inferInsert> = {},
) {
  return addUser({ passwordHash, ...values });
}

/** Invites a staff member through the API, and returns the invite with the token of its link. */
export async function inviteStaff({ admin, store }: TestCompany, values: object = {}) {
  const { body } = await admin.api.post('/invites', {
    email: generateEmail(),
    role: 'staff',
    storeId: store.id,
    ...values,
  });
  return { ...body, token: extractToken(body.inviteUrl) };
}

/** Runs the waiting jobs, and returns every mail that `email` has received. */
export async function receiveMails(server: TestServer, email: string) {
  await server.runJobs();
  return server.mailer.sentMails.filter(({ to }) => to === email);
}

export async function requestResetToken(server: TestServer, email: string): Promise<string> {
  await server.api.post('/auth/forgot-password', { email });
  return extractToken((await receiveMails(server, email)).at(-1)?.text);
}
