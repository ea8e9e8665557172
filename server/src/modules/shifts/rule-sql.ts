/** The rules that the board applies to a whole month. Writes and previews use the same fragments. */
import { sql, type SQL } from 'drizzle-orm';
import { selectJsonRows } from '../../db/json-sql.js';
import type { InstantParameter } from './month-status.js';
import type { BoardDay } from './schedule-schemas.js';
import { MAX_SHIFT_HOURS } from './shift-times.js';
import { shiftMonths, shiftSetups } from './tables.js';

const MIN_REST_HOURS = 11;

const selectHours = (hourCount: number) => sql.raw(`interval '${hourCount} hours'`);

interface RangeSql {
  start: SQL;
  end: SQL;
}

const shiftRange = { start: sql`shift.start`, end: sql`shift."end"` };

/** Compares (day, `HH:mm`) pairs. `inner` starts `dayOffset` days after the date of `outer`. */
function matchCoveringRange(outer: RangeSql, inner: RangeSql, dayOffset: SQL = sql`0`): SQL {
  return sql`(
    (0, ${outer.start}) <= (${dayOffset}, ${inner.start})
    and ((${outer.end} < ${outer.start})::int, ${outer.end})
      >= (${dayOffset} + (${inner.end} < ${inner.start})::int, ${inner.end}))`;
}

/**
 * Selects the user's other shifts that come closer than `gapHours` to the row `shift`, as `other`.
 * The two bounds on `starts_at` keep the index scan short.
 */
export function selectNearbyShifts(gapHours: number): SQL {
  return sql`
    select other.date, other.start, other."end" from shifts as other
    where other.user_id = shift.user_id and other.id <> shift.id
      and other.starts_at > shift.starts_at - ${selectHours(gapHours + MAX_SHIFT_HOURS)}
      and other.starts_at < shift.ends_at + ${selectHours(gapHours)}
      and other.ends_at > shift.starts_at - ${selectHours(gapHours)}`;
}

/**
 * Selects the warnings of the row `shift`, given its person's row `preference`. Shifts that start on
 * one date are a split shift, so the gap between them is not rest.
 */
export function selectWarnings(): SQL {
  const availableRange = { start: sql`answer.start`, end: sql`answer."end"` };
  return sql`array_remove(array[
    (select case
        when answer.kind = 'off' then 'preferred_off'
        when answer.kind = 'unavailable' then 'unavailable'
        when answer.start is not null and not ${matchCoveringRange(availableRange, shiftRange)}
          then 'outside_availability' end
      from jsonb_to_record(preference.days -> to_char(shift.date, 'YYYY-MM-DD'))
        as answer(kind text, start text, "end" text)),
    case when exists (${selectNearbyShifts(MIN_REST_HOURS)} and other.date <> shift.date)
      then 'short_rest' end
  ], null)`;
}

export function selectShiftMinutes(): SQL {
  return sql`(date_part('epoch', shift.ends_at - shift.starts_at) / 60)::int`;
}

/** True if the row `person` can be scheduled in the store of `shiftMonths`. */
export function matchMember(): SQL {
  return sql`(person.status = 'active' and person.store_id is not distinct from ${shiftMonths.storeId})`;
}

/** True if the row `shift` has not started and its row `person` has left the store. */
export function matchFlaggedShift(now: InstantParameter): SQL {
  return sql`(shift.starts_at > ${now}::timestamptz and not ${matchMember()})`;
}

/**
 * Selects each day's assigned and required headcounts. An overnight shift can also cover a slot of the
 * next day, even in the next month. The query must left join `shiftSetups`.
 */
export function selectBoardDays(now: InstantParameter): SQL<BoardDay[]> {
  const firstDate = sql`to_date(${shiftMonths.month}, 'YYYY-MM')`;
  const slotRange = { start: sql`slot.start`, end: sql`slot."end"` };
  return selectJsonRows(sql`
    with slot as materialized (
      select * from rows from (
        jsonb_to_recordset(${shiftSetups.slots}) as (start text, "end" text, headcounts int[])
      ) with ordinality
    ), coverage as materialized (
      select shift.date + day_offset as date, slot.ordinality, count(*) as assigned_count
      from shift_months as source_month
      join shifts as shift on shift.shift_month_id = source_month.id and shift.date >= ${firstDate} - 1
      join users as person on person.company_id = ${shiftMonths.companyId} and person.id = shift.user_id
      cross join (values (0), (1)) as offsets(day_offset)
      join slot on ${matchCoveringRange(shiftRange, slotRange, sql`day_offset`)}
      where source_month.store_id = ${shiftMonths.storeId}
        and source_month.month in (${shiftMonths.month}, to_char(${firstDate} - 1, 'YYYY-MM'))
        and not ${matchFlaggedShift(now)}
      group by 1, 2
    )
    select day::date as date,
      array(
        select coalesce(assigned_count, 0) from slot
        left join coverage on coverage.date = day::date and coverage.ordinality = slot.ordinality
        order by slot.ordinality
      ) as "assignedCounts",
      array(
        select headcounts[date_part('dow', day)::int + 1] from slot order by ordinality
      ) as "requiredCounts"
    from generate_series(${firstDate}::timestamp, ${firstDate} + interval '1 month -1 day', '1 day') as day
    order by day`);
}
