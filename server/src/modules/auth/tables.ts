import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, referenceInCompany } from '../../db/columns.js';
import { users } from '../users/tables.js';

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    tokenHash: text().notNull().unique(),
    deviceName: text(),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn().notNull(),
  },
  (table) => [referenceInCompany(table, table.userId, users), index().on(table.userId)],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Null until the mail job generates the token. */
    tokenHash: text().unique(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [referenceInCompany(table, table.userId, users), index().on(table.userId)],
);

/** rate-limiter-flexible's table, in its column order. It has no company: attempts precede sign-in. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }),
});
