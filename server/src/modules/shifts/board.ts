import { and, eq, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { selectJsonObject, selectJsonRows } from '../../db/json-sql.js';
import { definePreparedQuery } from '../../db/queries.js';
import { createNotFoundError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { selectMonthFields } from './month-queries.js';
import {
  matchFlaggedShift,
  matchMember,
  selectBoardDays,
  selectShiftMinutes,
  selectWarnings,
} from './rule-sql.js';
import { shiftMonths, shiftSetups } from './tables.js';

const now = sql.placeholder('now');

/** The bounds on `starts_at` select the index range; they hold the month in every time zone. */
const personShifts = sql`
  shifts as shift
  where shift.user_id = person.id and shift.shift_month_id = ${shiftMonths.id}
    and shift.starts_at >= to_date(${shiftMonths.month}, 'YYYY-MM') - 1
    and shift.starts_at < to_date(${shiftMonths.month}, 'YYYY-MM') + 32`;

/** An array, because PostgreSQL would join a subquery to every user of the company. */
const boardUserIds = sql`array(
  select id from users where store_id = ${shiftMonths.storeId} and status = 'active'
  union select user_id from shifts where shift_month_id = ${shiftMonths.id})`;

const people = sql`
  select person.id, person.display_name as "displayName",
    case when ${matchMember()} then 'member'
      when person.status = 'active' then 'transferred'
      else 'disabled' end as membership,
    preference.id is not null as "isSubmitted",
    (select position from shifts where user_id = person.id order by starts_at desc limit 1) as "lastPosition",
    totals."minuteCount", totals."flaggedShiftIds",
    ${selectJsonRows(sql`
      select value as preference, array_agg(right(key, 2)::int) as days
      from jsonb_each(preference.days) group by value order by value`)} as preferences,
    ${selectJsonRows(sql`
      select shift.id, shift.date, shift.start, shift."end", shift.position, ${selectWarnings()} as warnings
      from ${personShifts} order by shift.starts_at`)} as shifts
  from users as person
  left join shift_preferences as preference
    on preference.shift_month_id = ${shiftMonths.id} and preference.user_id = person.id
  cross join lateral (
    select coalesce(sum(${selectShiftMinutes()}), 0) as "minuteCount",
      coalesce(array_agg(shift.id) filter (where ${matchFlaggedShift(now)}), '{}') as "flaggedShiftIds"
    from ${personShifts}
  ) as totals
  where person.id = any(${boardUserIds})
  order by not ${matchMember()}, person.search_text, person.id`;

const getBoardQuery = definePreparedQuery((db) =>
  db
    .select({
      json: sql<string>`${selectJsonObject({
        shiftMonth: selectJsonObject(selectMonthFields(now)),
        slots: sql`coalesce(${shiftSetups.slots}, '[]')`,
        positions: sql`coalesce(${shiftSetups.positions}, '[]')`,
        days: selectBoardDays(now),
        people: selectJsonRows(people),
      })}::text`,
    })
    .from(shiftMonths)
    .innerJoin(stores, eq(stores.id, shiftMonths.storeId))
    .leftJoin(shiftSetups, eq(shiftSetups.storeId, shiftMonths.storeId))
    .where(
      and(
        eq(shiftMonths.id, sql.placeholder('id')),
        eq(shiftMonths.companyId, sql.placeholder('companyId')),
        sql`(${sql.placeholder('isAdmin')} or ${shiftMonths.storeId} = ${sql.placeholder('storeId')})`,
      ),
    )
    .prepare('select_shift_board'),
);

/** Returns a `ShiftBoard` as JSON text, which the route sends without parsing it. */
export async function getBoardJson({ db, actor, now }: ActorContext, id: string): Promise<string> {
  requireRole(actor, 'manager', 'admin');
  const { companyId, storeId, role } = actor;
  const isAdmin = role === 'admin';
  const [board] = await getBoardQuery(db).execute({ id, companyId, storeId, isAdmin, now });
  if (!board) throw createNotFoundError('shift month', id);
  return board.json;
}
