import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { companies, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { invites } from './tables.js';

export const inviters = alias(users, 'inviters');

/** Loads what the mail and the acceptance screen show, if the invite can still be accepted. */
export async function findOpenInvite({ db, now }: Context, condition: SQL | undefined) {
  const [details] = await db
    .select({
      invite: invites,
      user: users,
      companyName: companies.name,
      storeName: stores.name,
      invitedByName: inviters.displayName,
      timeZone: sql<string>`coalesce(${stores.timeZone}, ${companies.timeZone})`,
    })
    .from(invites)
    .innerJoin(users, eq(users.id, invites.userId))
    .innerJoin(companies, eq(companies.id, invites.companyId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .leftJoin(inviters, eq(inviters.id, invites.invitedById))
    .where(
      and(
        condition,
        eq(users.status, 'invited'),
        isNull(invites.usedAt),
        isNull(invites.revokedAt),
        gt(invites.expiresAt, now),
      ),
    );
  return details;
}

export type InviteDetails = NonNullable<Awaited<ReturnType<typeof findOpenInvite>>>;
