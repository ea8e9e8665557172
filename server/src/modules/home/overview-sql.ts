import { sql, type SQL } from 'drizzle-orm';
import { selectJsonObject, selectJsonRows } from '../../db/json-sql.js';
import { stageDueDate } from '../evaluations/conditions.js';
import { stageEnum } from '../evaluations/tables.js';
import { countUnresolvedFlags, selectHygieneStatuses } from './hygiene-sql.js';
import { companyDate, type TeamScope } from './viewer-sql.js';

const stageCounts = selectJsonObject(
  Object.fromEntries(
    stageEnum.enumValues.map((stage) => [
      stage,
      sql.raw(`count(*) filter (where evaluations.stage = '${stage}')`),
    ]),
  ),
);

/** `person` is a left join, which PostgreSQL drops for a scope that does not read it. */
function selectPeriodProgress(scope: TeamScope): SQL {
  return sql`
    select periods.id, periods.name, ${stageCounts} as "stageCounts",
      count(*) filter (where ${stageDueDate} < ${companyDate}) as "overdueCount"
    from periods
    join evaluations on evaluations.period_id = periods.id and evaluations.cancelled_at is null
    left join users as person on person.id = evaluations.user_id
    where periods.company_id = users.company_id and periods.status = 'open' and ${scope.matchEvaluation}
    group by periods.id
    order by periods.start`;
}

export function selectOverview(scope: TeamScope): SQL {
  const hygiene = selectJsonObject({
    storeCount: sql`count(*)`,
    submittedCount: sql`count(*) filter (where status.is_submitted)`,
    flagCount: countUnresolvedFlags(scope),
  });
  return selectJsonObject({
    periods: selectJsonRows(selectPeriodProgress(scope)),
    hygiene: sql`(select ${hygiene} from (${selectHygieneStatuses(scope)}) as status)`,
  });
}

const matchAnyRow = (table: string) =>
  sql.raw(`exists (select from ${table} as item where item.company_id = users.company_id)`);

export const setupSteps = selectJsonObject({
  stores: matchAnyRow('stores'),
  grades: sql`${matchAnyRow('grades')} and ${matchAnyRow('courses')}`,
  criteria: matchAnyRow('criteria_versions'),
  invites: sql`exists (select from users as person where person.company_id = users.company_id and person.id <> users.id)`,
  period: matchAnyRow('evaluations'),
});
