import { index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, referenceInCompany } from '../../db/columns.js';
import { users } from '../users/tables.js';

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    status: smallint().notNull(),
    encryptedBody: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.keyHash] }),
    referenceInCompany(table, table.userId, users),
    index().on(table.createdAt),
  ],
);
