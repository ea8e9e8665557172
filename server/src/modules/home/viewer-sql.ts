/** Home's fragments are correlated to three rows: `users` (the viewer), `companies` and the viewer's `stores`. */
import { sql, type SQL } from 'drizzle-orm';

export const now = sql`${sql.placeholder('now')}::timestamptz`;
export const companyDate = sql`(${now} at time zone companies.time_zone)::date`;

/** Today for someone in the store with this zone. A null zone means no store. */
export function selectLocalDate(timeZone: SQL): SQL {
  return sql`(${now} at time zone coalesce(${timeZone}, companies.time_zone))::date`;
}

export const viewerDate = selectLocalDate(sql`stores.time_zone`);

/** Which rows a manager or an admin follows, given the alias of a row that has a store. */
export interface TeamScope {
  matchStore(storeId: SQL, companyId: SQL): SQL;
  /** Expects `evaluations`, and its evaluated user as `person`. */
  matchEvaluation: SQL;
}

export const storeScope: TeamScope = {
  matchStore: (storeId, companyId) =>
    sql`${companyId} = users.company_id and ${storeId} = users.store_id`,
  matchEvaluation: sql`person.store_id = users.store_id and person.id <> users.id
    and (person.role = 'staff' or evaluations.evaluator_id = users.id)`,
};

export const companyScope: TeamScope = {
  matchStore: (_storeId, companyId) => sql`${companyId} = users.company_id`,
  matchEvaluation: sql`evaluations.company_id = users.company_id`,
};
