import { and, eq } from 'drizzle-orm';
import { StartupError } from '../../config.js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { companies } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { renewInvites } from './invite-lifecycle.js';
import { invitePeople } from './invite-people.js';
import { createInviteUrl } from './links.js';
import { invites } from './tables.js';

interface NewCompany {
  name: string;
  adminEmail: string;
  timeZone: string;
}

async function insertCompanyWithAdmin(
  context: Context,
  { name, adminEmail, timeZone }: NewCompany,
) {
  const { companyId } = getOnlyRow(
    await context.db
      .insert(companies)
      .values({ name, timeZone, createdAt: context.now })
      .returning({ companyId: companies.id }),
  );
  const { id } = getOnlyRow(
    await invitePeople(context, { companyId, invitedById: null }, [
      { email: adminEmail, role: 'admin' },
    ]),
  );
  return { id, companyId };
}

/** Returns undefined when no company of this name has this admin. */
async function renewAdminInvite(context: Context, { name, adminEmail }: NewCompany) {
  const [admin] = await context.db
    .select({ id: users.id, companyId: users.companyId, status: users.status })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(companies.name, name), eq(users.email, adminEmail), eq(users.role, 'admin')));
  if (!admin) return undefined;
  if (admin.status !== 'invited') {
    throw new StartupError(
      `The company "${name}" already exists, and ${adminEmail} is ${admin.status}.`,
    );
  }
  const { id } = getOnlyRow(await renewInvites(context, eq(invites.userId, admin.id)));
  return { id, companyId: admin.companyId };
}

/**
 * Creates a company and invites its first admin. Repeating the call before that admin has joined renews
 * the invite instead, since nobody else could resend it.
 */
export function createCompany(context: Context, company: NewCompany) {
  return runInTransaction(context.dependencies.database, async (db) => {
    const transactionContext = { ...context, db };
    const renewedInvite = await renewAdminInvite(transactionContext, company);
    const invite = renewedInvite ?? (await insertCompanyWithAdmin(transactionContext, company));
    return { isNew: !renewedInvite, inviteUrl: await createInviteUrl(transactionContext, invite) };
  });
}
