import { sql, type SQL } from 'drizzle-orm';
import { selectClosure, selectHygieneDate } from '../hygiene/closure-sql.js';
import { now, type TeamScope } from './viewer-sql.js';

const store = { id: sql`store.id`, timeZone: sql`store.time_zone` };
const today = selectHygieneDate(now, store.timeZone, sql`template.cutoff_time`);

/**
 * One row per store in scope that has a checklist: its item count, and whether today's check is in.
 * A store that is closed today has no row, unless it submitted a check.
 */
export function selectHygieneStatuses(scope: TeamScope): SQL {
  return sql`
    select store.id, jsonb_array_length(template.items) as item_count, submitted.id is not null as is_submitted
    from stores as store
    cross join lateral (
      select items, cutoff_time from hygiene_templates where store_id = store.id order by version desc limit 1
    ) as template
    left join lateral (
      select id from hygiene_checks where store_id = store.id and date = ${today} limit 1
    ) as submitted on true
    where ${scope.matchStore(store.id, sql`store.company_id`)}
      and store.archived_at is null and jsonb_array_length(template.items) > 0
      and (submitted.id is not null or ${selectClosure(store, today)} is null)`;
}

export function countUnresolvedFlags(scope: TeamScope): SQL {
  return sql`(
    select count(*) from hygiene_flags as flag
    where ${scope.matchStore(sql`flag.store_id`, sql`flag.company_id`)} and flag.resolved_at is null)`;
}
