import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  jsonb,
  pgTable,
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

/** Store-local `HH:mm` times. An `end` before `start` is on the next day. */
export interface TimeRange {
  start: string;
  end: string;
}

export interface Slot extends TimeRange {
  name: string;
  /** The required number of people by weekday, from Sunday at index 0. */
  headcounts: number[];
}

/** An `available` day without a range is available at any time. */
export interface DayPreference extends Partial<TimeRange> {
  kind: 'available' | 'off' | 'unavailable';
}

/** By `YYYY-MM-DD`. A missing date has no answer. */
export type PreferenceDays = Record<string, DayPreference>;

export interface ShiftDetails extends TimeRange {
  date: string;
  position: string;
}

export const shiftSetups = pgTable(
  'shift_setups',
  {
    storeId: uuid().primaryKey(),
    companyId: uuid().notNull(),
    slots: jsonb().$type<Slot[]>().notNull(),
    positions: jsonb().$type<string[]>().notNull(),
  },
  (table) => [referenceInCompany(table, table.storeId, stores).onDelete('cascade')],
);

/** The status is not stored: it follows from `confirmedAt`, `prefDeadline` and the store's date. */
export const shiftMonths = pgTable(
  'shift_months',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    storeId: uuid().notNull(),
    month: text().notNull(),
    prefDeadline: date().notNull(),
    /** The last reminder that a manager sent. */
    remindedAt: instantColumn(),
    /** The scheduled reminder for the current `prefDeadline`. */
    autoRemindedAt: instantColumn(),
    confirmedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    unique('shift_months_store_month_unique').on(table.storeId, table.month),
    referenceInCompany(table, table.storeId, stores),
  ],
);

/** A row exists once the person has submitted. */
export const shiftPreferences = pgTable(
  'shift_preferences',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    shiftMonthId: uuid().notNull(),
    userId: uuid().notNull(),
    days: jsonb().$type<PreferenceDays>().notNull(),
    submittedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('shift_preferences_month_user_unique').on(table.shiftMonthId, table.userId),
    referenceInCompany(table, table.shiftMonthId, shiftMonths),
    referenceInCompany(table, table.userId, users),
    index().on(table.userId),
  ],
);

/** The exclusion constraint `shifts_no_overlap` is in the migrations, since Drizzle cannot declare one. */
export const shifts = pgTable(
  'shifts',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    shiftMonthId: uuid().notNull(),
    userId: uuid().notNull(),
    date: date().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    position: text().notNull(),
    startsAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
    /** The last addition or edit after the month was confirmed. */
    changedAt: instantColumn(),
  },
  (table) => [
    check(
      'shifts_length',
      sql`${table.endsAt} > ${table.startsAt} and ${table.endsAt} - ${table.startsAt} <= interval '16 hours'`,
    ),
    referenceInCompany(table, table.shiftMonthId, shiftMonths),
    referenceInCompany(table, table.userId, users),
    index().on(table.shiftMonthId, table.date),
    index().on(table.userId, table.startsAt),
  ],
);

/** Append-only change notices of confirmed months. An addition has no `before`, a removal no `after`. */
export const shiftChanges = pgTable(
  'shift_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    shiftMonthId: uuid().notNull(),
    actorId: uuid().notNull(),
    beforeUserId: uuid(),
    before: jsonb().$type<ShiftDetails>(),
    afterUserId: uuid(),
    after: jsonb().$type<ShiftDetails>(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    referenceInCompany(table, table.shiftMonthId, shiftMonths),
    referenceInCompany(table, table.actorId, users),
    referenceInCompany(table, table.beforeUserId, users),
    referenceInCompany(table, table.afterUserId, users),
    index().on(table.shiftMonthId),
    index().on(table.beforeUserId, table.createdAt),
    index().on(table.afterUserId, table.createdAt),
  ],
);

export type Shift = typeof shifts.$inferSelect;
