import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Closure } from './schemas.js';

/** `getHygieneDate` in SQL. */
export function selectHygieneDate(
  instant: SQLWrapper,
  timeZone: SQLWrapper,
  cutoffTime: SQLWrapper,
): SQL<string> {
  return sql`(${instant} at time zone ${timeZone} - ${cutoffTime}::interval)::date`;
}

/**
 * Why a store is closed on `date`, or null if it is open. A template version applies from the hygiene
 * day on which it was saved, so new weekdays leave earlier days as they were.
 */
export function selectClosure(
  store: { id: SQLWrapper; timeZone: SQLWrapper },
  date: SQLWrapper,
): SQL<Closure | null> {
  const savedDate = selectHygieneDate(
    sql`saved.created_at`,
    store.timeZone,
    sql`saved.cutoff_time`,
  );
  return sql`case
    when (
      select extract(dow from ${date})::int = any(saved.closed_weekdays)
      from hygiene_templates as saved
      where saved.store_id = ${store.id} and ${savedDate} <= ${date}
      order by saved.version desc limit 1
    ) then 'weekday'
    when (
      select true from hygiene_closed_days as marked where marked.store_id = ${store.id} and marked.date = ${date}
    ) then 'marked'
  end`;
}
