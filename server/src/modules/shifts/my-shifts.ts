import { eq, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { selectIsoInstant, selectJsonObject, selectJsonRows } from '../../db/json-sql.js';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { selectMonthStatus, selectStoreTime } from './month-status.js';
import { selectShiftMinutes } from './rule-sql.js';
import { shiftMonths } from './tables.js';

const now = sql.placeholder('now');

/** The default is the first day of last month in the user's zone. */
const fromDate = sql`coalesce(
  to_date(${sql.placeholder('fromMonth')}, 'YYYY-MM'),
  (date_trunc('month', ${now}::timestamptz at time zone ${sql.placeholder('timeZone')}) - interval '1 month')::date)`;

const confirmedShifts = sql`
  shifts as shift
  join ${shiftMonths} on ${shiftMonths.id} = shift.shift_month_id and ${shiftMonths.confirmedAt} is not null
  join ${stores} on ${stores.id} = ${shiftMonths.storeId}
  where shift.user_id = ${users.id}`;

const myShifts = sql`
  select shift.id, shift.date, shift.start, shift."end", shift.position, ${stores.name} as "storeName",
    ${selectIsoInstant(sql`shift.starts_at`)} as "startsAt", ${selectShiftMinutes()} as "minuteCount",
    shift.changed_at is not null as "isChanged"
  from ${confirmedShifts} and shift.starts_at >= ${fromDate} - 1 and shift.date >= ${fromDate}
  order by shift.starts_at`;

const earlierMonth = sql`(
  select ${shiftMonths.month}
  from ${confirmedShifts} and shift.starts_at < ${fromDate} + 1 and shift.date < ${fromDate}
  order by shift.starts_at desc limit 1)`;

/** A reassignment has two users, and each reads only their own side of it. */
const recentChanges = sql`
  select change.id, ${selectIsoInstant(sql`change.created_at`)} as "createdAt",
    case when change.before_user_id = ${users.id} then change.before end as before,
    case when change.after_user_id = ${users.id} then change.after end as after
  from shift_changes as change
  where (change.before_user_id = ${users.id} or change.after_user_id = ${users.id})
    and change.created_at > ${now}::timestamptz - interval '14 days'
  order by change.id desc limit 50`;

const preferenceMonths = sql`
  select ${shiftMonths.id}, ${shiftMonths.month}, ${shiftMonths.prefDeadline} as "prefDeadline",
    ${selectMonthStatus(now)} as status, ${selectIsoInstant(sql`preference.submitted_at`)} as "submittedAt"
  from ${shiftMonths}
  join ${stores} on ${stores.id} = ${shiftMonths.storeId}
  left join shift_preferences as preference
    on preference.shift_month_id = ${shiftMonths.id} and preference.user_id = ${users.id}
  where ${shiftMonths.storeId} = ${users.storeId} and ${shiftMonths.confirmedAt} is null
    and ${shiftMonths.month} >= to_char(${selectStoreTime(now)}, 'YYYY-MM')
  order by ${shiftMonths.month}`;

const getMyShiftsQuery = definePreparedQuery((db) =>
  db
    .select({
      json: sql<string>`${selectJsonObject({
        shifts: selectJsonRows(myShifts),
        changes: selectJsonRows(recentChanges),
        preferenceMonths: selectJsonRows(preferenceMonths),
        earlierMonth,
      })}::text`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_my_shifts'),
);

/** Returns `MyShifts` as JSON text, which the route sends without parsing it. */
export async function getMyShiftsJson(
  { db, actor, now }: ActorContext,
  fromMonth: string | null = null,
): Promise<string> {
  const parameters = { userId: actor.id, timeZone: actor.timeZone, fromMonth, now };
  return getOnlyRow(await getMyShiftsQuery(db).execute(parameters)).json;
}
