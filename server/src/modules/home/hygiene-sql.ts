import { sql, type SQL } from 'drizzle-orm';
import { now, type TeamScope } from './viewer-sql.js';

/** One row per store in scope that has a checklist: its item count, and whether today's check is in. */
export function selectHygieneStatuses(scope: TeamScope): SQL {
  return sql`
    select store.id, jsonb_array_length(template.items) as item_count, exists (
      select from hygiene_checks
      where hygiene_checks.store_id = store.id
        and hygiene_checks.date = (${now} at time zone store.time_zone - template.cutoff_time::interval)::date
    ) as is_submitted
    from stores as store
    cross join lateral (
      select items, cutoff_time from hygiene_templates where store_id = store.id order by version desc limit 1
    ) as template
    where ${scope.matchStore(sql`store.id`, sql`store.company_id`)}
      and store.archived_at is null and jsonb_array_length(template.items) > 0`;
}

export function countUnresolvedFlags(scope: TeamScope): SQL {
  return sql`(
    select count(*) from hygiene_flags as flag
    where ${scope.matchStore(sql`flag.store_id`, sql`flag.company_id`)} and flag.resolved_at is null)`;
}
