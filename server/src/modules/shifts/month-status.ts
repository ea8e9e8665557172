import { sql, type Placeholder } from 'drizzle-orm';
import { stores } from '../organization/tables.js';
import { shiftMonths } from './tables.js';

export const shiftMonthStatuses = ['collecting', 'drafting', 'confirmed'] as const;

export type ShiftMonthStatus = (typeof shiftMonthStatuses)[number];
export type InstantParameter = Date | Placeholder;

/** The store's wall-clock time at `now`. The query must join `stores`. */
export function selectStoreTime(now: InstantParameter) {
  return sql`(${now}::timestamptz at time zone ${stores.timeZone})`;
}

/** A deadline includes its whole day in the store's zone. The query must join `stores`. */
export function selectMonthStatus(now: InstantParameter) {
  return sql<ShiftMonthStatus>`case
    when ${shiftMonths.confirmedAt} is not null then 'confirmed'
    when ${selectStoreTime(now)}::date <= ${shiftMonths.prefDeadline} then 'collecting'
    else 'drafting' end`;
}
