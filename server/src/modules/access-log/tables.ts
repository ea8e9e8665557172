import { bigint, index, jsonb, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, referenceInCompany } from '../../db/columns.js';
import { users } from '../users/tables.js';

export const accessActionEnum = pgEnum('access_action', [
  'invited',
  'invite_resent',
  'invite_revoked',
  'joined',
  'changed',
  'disabled',
  'enabled',
]);

export const accessChangeFields = [
  'email',
  'displayName',
  'role',
  'store',
  'grade',
  'course',
] as const;

/** `from` and `to` hold display values, such as a store's name at the time of the change. */
export interface AccessChange {
  field: (typeof accessChangeFields)[number];
  from: string | null;
  to: string | null;
}

export const accessEvents = pgTable(
  'access_events',
  {
    /** Orders the events of one instant. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    /** Null for the operator's command. */
    actorId: uuid(),
    userId: uuid().notNull(),
    action: accessActionEnum().notNull(),
    changes: jsonb().$type<AccessChange[]>().notNull().default([]),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    referenceInCompany(table, table.actorId, users),
    referenceInCompany(table, table.userId, users),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.userId),
    index().on(table.actorId),
  ],
);
