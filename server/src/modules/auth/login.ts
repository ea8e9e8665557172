import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { DomainError } from '../../errors.js';
import { companies } from '../organization/tables.js';
import { users, type User } from '../users/tables.js';
import { verifyPassword } from './passwords.js';
import type { LoginInput, NewSession } from './schemas.js';
import { startSession } from './sessions.js';
import { countAttempt, refundAttempt } from './throttling.js';
import { lockUser } from './user-access.js';

function createWrongCredentialsError(): DomainError {
  return new DomainError(
    'unauthenticated',
    'wrong_credentials',
    'Wrong password or disabled account',
  );
}

async function isLoginValid({ status, passwordHash }: User, password: string): Promise<boolean> {
  return status === 'active' && passwordHash !== null && verifyPassword(passwordHash, password);
}

/** Returns the active accounts, one per company, that have this address and this password. */
async function listMatchingAccounts({ db }: Context, { email, password, companyId }: LoginInput) {
  const accounts = await db
    .select({ user: users, company: { id: companies.id, name: companies.name } })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(users.email, email), companyId ? eq(users.companyId, companyId) : undefined))
    .orderBy(companies.name);
  if (accounts.every(({ user }) => !user.passwordHash)) {
    throw new DomainError('notFound', 'account_not_found', 'No account has this email');
  }
  const results = await Promise.all(accounts.map(({ user }) => isLoginValid(user, password)));
  return accounts.filter((_, index) => results[index]);
}

export async function logIn(
  context: Context,
  input: LoginInput,
  clientAddress: string,
): Promise<NewSession> {
  const attemptKeys = { passwordByIp: clientAddress, passwordByEmail: input.email };
  await countAttempt(context, attemptKeys);
  const matches = await listMatchingAccounts(context, input);
  const [match] = matches;
  if (!match) throw createWrongCredentialsError();
  await refundAttempt(context, attemptKeys);

  if (matches.length > 1) {
    throw new DomainError(
      'conflict',
      'company_choice_required',
      'Several accounts match; companyId is required',
      { details: { companies: matches.map(({ company }) => company) } },
    );
  }

  return runInTransaction(context.dependencies.database, async (db) => {
    // A disable or a reset that committed during verification must not leave a session behind.
    const user = await lockUser({ ...context, db }, match.user.id);
    if (user.status !== 'active' || user.passwordHash !== match.user.passwordHash) {
      throw createWrongCredentialsError();
    }
    return startSession({ ...context, db }, user, input.deviceName);
  });
}
