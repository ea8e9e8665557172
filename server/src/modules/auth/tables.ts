import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
