import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, referenceInCompany } from '../../db/columns.js';
import { users } from '../users/tables.js';

/** What a tap on the notification opens. `subjectId` is the id of that record. */
export const subjectTypeEnum = pgEnum('notification_subject_type', [
  'evaluation',
  'period',
  'shift_preference',
  'my_shifts',
  'hygiene_check',
  'user',
]);

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subjectType: subjectTypeEnum().notNull(),
    subjectId: uuid().notNull(),
    readAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    referenceInCompany(table, table.userId, users),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
  ],
);
