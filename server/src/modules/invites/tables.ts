import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  declareCompanyKey,
  idColumn,
  instantColumn,
  referenceInCompany,
} from '../../db/columns.js';
import { users } from '../users/tables.js';

/** `retrying` follows a temporary failure; `rejected` means that the mail server refused the address. */
export const mailStatusEnum = pgEnum('invite_mail_status', [
  'sending',
  'sent',
  'retrying',
  'rejected',
]);

/** One per invited user, renewed by a resend. The address, role and store are the user's. */
export const invites = pgTable(
  'invites',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    userId: uuid().notNull().unique(),
    /** Null for the operator's command. */
    invitedById: uuid(),
    /** Shared by the invites of one import, whose progress it selects. */
    importId: uuid(),
    mailStatus: mailStatusEnum().notNull().default('sending'),
    /** Raised by each resend, which makes the earlier mail job obsolete. */
    sendCount: integer().notNull().default(1),
    sentAt: instantColumn(),
    expiresAt: instantColumn().notNull(),
    usedAt: instantColumn(),
    revokedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    referenceInCompany(table, table.userId, users),
    referenceInCompany(table, table.invitedById, users),
    index().on(table.companyId, table.createdAt),
    index().on(table.companyId, table.mailStatus),
  ],
);

/** One per mail sent or link shown. Ending an invite's links deletes its rows. */
export const inviteTokens = pgTable(
  'invite_tokens',
  {
    tokenHash: text().primaryKey(),
    companyId: uuid().notNull(),
    inviteId: uuid().notNull(),
    /** The admin who was given the link. Null for a mailed link and for the operator's command. */
    shownToId: uuid(),
  },
  (table) => [
    referenceInCompany(table, table.inviteId, invites),
    referenceInCompany(table, table.shownToId, users),
    index().on(table.inviteId),
    index().on(table.shownToId),
  ],
);

export type Invite = typeof invites.$inferSelect;
