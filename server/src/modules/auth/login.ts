import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { DomainError } from '../../errors.js';
import { companies } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { getCurrentUser } from './current-user.js';
import { verifyPassword } from './passwords.js';
import type { LoginInput, NewSession } from './schemas.js';
import { createSession } from './sessions.js';

export async function logIn(context: Context, input: LoginInput): Promise<NewSession> {
  const accounts = await context.db
    .select({ user: users, company: { id: companies.id, name: companies.name } })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(
        eq(users.email, input.email),
        input.companyId ? eq(users.companyId, input.companyId) : undefined,
      ),
    );
  if (accounts.every(({ user }) => !user.passwordHash)) {
    throw new DomainError('notFound', 'account_not_found', 'No account has this email');
  }

  const matches = [];
  for (const account of accounts) {
    const { status, passwordHash } = account.user;
    if (
      status === 'active' &&
      passwordHash &&
      (await verifyPassword(passwordHash, input.password))
    ) {
      matches.push(account);
    }
  }
  const [match] = matches;
  if (!match) {
    throw new DomainError(
      'unauthenticated',
      'wrong_credentials',
      'Wrong password or disabled account',
    );
  }
  if (matches.length > 1) {
    throw new DomainError(
      'conflict',
      'company_choice_required',
      'Several accounts match; companyId is required',
      {
        details: { companies: matches.map(({ company }) => company) },
      },
    );
  }

  return {
    token: await createSession(context, match.user, input.deviceName),
    user: await getCurrentUser(context, match.user.id),
  };
}
