import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  declareCompanyKey,
  idColumn,
  instantColumn,
  referenceInCompany,
} from '../../db/columns.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';

export interface TemperatureLimit {
  /** `max` accepts readings up to and including `limit`, `min` from `limit` upwards. */
  bound: 'max' | 'min';
  limit: number;
  unit: 'C' | 'F';
}

export interface HygieneItem {
  id: string;
  label: string;
  temperature?: TemperatureLimit;
}

export interface HygieneResult {
  ok: boolean;
  reading?: number;
  note?: string;
  photoPath?: string;
}

const authorColumns = () => ({
  userId: uuid().notNull(),
  /** On a locked shared tablet, `userId` is the signed-in account, not necessarily the person at the screen. */
  isFromSharedTablet: boolean().notNull().default(false),
  /** The name that was typed on the shared tablet, if any. */
  typedName: text(),
});

/** Append-only. A check's reference to a row is therefore its snapshot of the items. */
export const hygieneTemplates = pgTable(
  'hygiene_templates',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    storeId: uuid().notNull(),
    /** Counts from 1 within a store. The highest is the current one. */
    version: integer().notNull(),
    items: jsonb().$type<HygieneItem[]>().notNull(),
    /** The store-local `HH:mm` at which the hygiene day changes. */
    cutoffTime: text().notNull(),
    /** 0 for Sunday through 6 for Saturday. */
    closedWeekdays: integer().array().notNull().default([]),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    unique('hygiene_templates_version_unique').on(table.storeId, table.version),
    check(
      'hygiene_templates_cutoff_time_format',
      sql`${table.cutoffTime} ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'`,
    ),
    referenceInCompany(table, table.storeId, stores).onDelete('cascade'),
  ],
);

/** Single days that were marked as closed, besides the template's `closedWeekdays`. */
export const hygieneClosedDays = pgTable(
  'hygiene_closed_days',
  {
    companyId: uuid().notNull(),
    storeId: uuid().notNull(),
    date: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.date] }),
    referenceInCompany(table, table.storeId, stores).onDelete('cascade'),
  ],
);

/** Never updated: what happens afterwards is recorded as flags and follow-ups. */
export const hygieneChecks = pgTable(
  'hygiene_checks',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    storeId: uuid().notNull(),
    date: date().notNull(),
    templateId: uuid().notNull(),
    ...authorColumns(),
    /** By item id. */
    results: jsonb().$type<Record<string, HygieneResult>>().notNull(),
    isLate: boolean().notNull(),
    submittedAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    unique('hygiene_checks_store_date_unique').on(table.storeId, table.date),
    referenceInCompany(table, table.storeId, stores),
    referenceInCompany(table, table.templateId, hygieneTemplates),
    referenceInCompany(table, table.userId, users),
  ],
);

/** One row per NG item. It repeats the check's store and date, so that counts and lists need no join. */
export const hygieneFlags = pgTable(
  'hygiene_flags',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    storeId: uuid().notNull(),
    date: date().notNull(),
    checkId: uuid().notNull(),
    itemId: uuid().notNull(),
    /** A second check of the day may report an item of another template version. */
    item: jsonb().$type<HygieneItem>().notNull(),
    resolvedAt: instantColumn(),
  },
  (table) => [
    declareCompanyKey(table),
    unique('hygiene_flags_check_item_unique').on(table.checkId, table.itemId),
    referenceInCompany(table, table.storeId, stores),
    referenceInCompany(table, table.checkId, hygieneChecks),
    index().on(table.companyId, table.date, table.id),
    index().on(table.storeId, table.date, table.id),
    index('hygiene_flags_unresolved_index')
      .on(table.companyId, table.storeId)
      .where(sql`${table.resolvedAt} is null`),
  ],
);

/** `reported` is an NG result: the check's own, or that of a second check which was refused as a duplicate. */
export const followUpActionEnum = pgEnum('hygiene_follow_up_action', [
  'reported',
  'noted',
  'resolved',
  'reopened',
]);

/** Append-only history of a flag. `id` gives the order. */
export const hygieneFollowUps = pgTable(
  'hygiene_follow_ups',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    flagId: uuid().notNull(),
    ...authorColumns(),
    action: followUpActionEnum().notNull(),
    note: text().notNull(),
    reading: numeric({ precision: 4, scale: 1, mode: 'number' }),
    photoPath: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    referenceInCompany(table, table.flagId, hygieneFlags),
    referenceInCompany(table, table.userId, users),
    index().on(table.flagId),
  ],
);

export type HygieneTemplate = typeof hygieneTemplates.$inferSelect;
export type HygieneCheck = typeof hygieneChecks.$inferSelect;
export type HygieneFlag = typeof hygieneFlags.$inferSelect;
