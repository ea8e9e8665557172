/** Tasks are read from the data itself, so a notification that failed hides nothing. */
import { sql, type SQL } from 'drizzle-orm';
import { stageDueDate } from '../evaluations/conditions.js';
import { EXPIRY_WARNING_DAYS } from '../users/expiry.js';
import type { Role } from '../users/tables.js';
import { countUnresolvedFlags, selectHygieneStatuses } from './hygiene-sql.js';
import { taskKinds, type TaskKind } from './schemas.js';
import {
  companyDate,
  companyScope,
  selectLocalDate,
  storeScope,
  viewerDate,
  type TeamScope,
} from './viewer-sql.js';

type TaskColumns = Partial<
  Record<'subjectId' | 'name' | 'dueDate' | 'totalCount' | 'doneCount' | 'isReturned', SQL>
>;

/** Builds one branch of the union, with a default for each column that the task does not have. */
function selectTask(kind: TaskKind | SQL, columns: TaskColumns, source: SQL): SQL {
  const { subjectId, name, dueDate, totalCount, doneCount, isReturned } = columns;
  return sql`(select
    (${typeof kind === 'string' ? sql.raw(`'${kind}'`) : kind})::text as kind,
    (${subjectId ?? sql`null`})::uuid as "subjectId",
    (${name ?? sql`null`})::text as name,
    (${dueDate ?? sql`null`})::date as "dueDate",
    (${totalCount ?? sql`1`})::int as "totalCount",
    (${doneCount ?? sql`0`})::int as "doneCount",
    ${isReturned ?? sql`false`} as "isReturned"
    ${source})`;
}

const openEvaluations = sql`evaluations join periods on periods.id = evaluations.period_id
  and periods.company_id = users.company_id and periods.status = 'open' and evaluations.cancelled_at is null`;

const ownEvaluations = selectTask(
  sql`evaluations.stage`,
  {
    subjectId: sql`evaluations.id`,
    name: sql`periods.name`,
    dueDate: stageDueDate,
    totalCount: sql`select jsonb_array_length(criteria) from criteria_versions where id = evaluations.criteria_version_id`,
    doneCount: sql`select count(*) from evaluation_drafts as draft, jsonb_object_keys(draft.content -> 'scores')
      where draft.evaluation_id = evaluations.id and draft.author_id = users.id and draft.stage = evaluations.stage`,
    isReturned: sql`evaluations.return_reason is not null`,
  },
  sql`from ${openEvaluations} where evaluations.user_id = users.id and evaluations.stage in ('goals', 'self')`,
);

/** One task for all the evaluations that wait on the viewer at `stage`. It opens the most urgent one. */
function selectReviewTask(stage: 'first' | 'final', condition: SQL): SQL {
  return selectTask(
    stage,
    {
      subjectId: sql`waiting.id`,
      name: sql`select display_name from users as person where person.id = waiting.user_id`,
      dueDate: sql`waiting.due_date`,
      totalCount: sql`waiting.total_count`,
    },
    sql`from (
      select evaluations.id, evaluations.user_id, ${stageDueDate} as due_date, count(*) over () as total_count
      from ${openEvaluations}
      where evaluations.stage = ${sql.raw(`'${stage}'`)} and ${condition}
      order by due_date, evaluations.updated_at, evaluations.id limit 1
    ) as waiting`,
  );
}

const firstLevels = selectReviewTask('first', sql`evaluations.evaluator_id = users.id`);
const finalizations = selectReviewTask('final', sql`evaluations.user_id <> users.id`);

const unconfirmedMonths = sql`shift_months where store_id = users.store_id and confirmed_at is null`;

const shiftPreferences = selectTask(
  'shift_preferences',
  { subjectId: sql`shift_months.id`, name: sql`month`, dueDate: sql`pref_deadline` },
  sql`from ${unconfirmedMonths} and pref_deadline >= ${viewerDate}
    and not exists (select from shift_preferences where shift_month_id = shift_months.id and user_id = users.id)`,
);

const shiftBoards = selectTask(
  'shift_board',
  {
    subjectId: sql`shift_months.id`,
    name: sql`month`,
    dueDate: sql`to_date(month, 'YYYY-MM') - 1`,
  },
  sql`from ${unconfirmedMonths} and pref_deadline < ${viewerDate} and month >= to_char(${viewerDate}, 'YYYY-MM')`,
);

const nextMonth = sql`to_char(${viewerDate} + interval '1 month', 'YYYY-MM')`;

/** Only for a store that schedules with Noren, which its set-up shows. */
const unopenedMonth = selectTask(
  'open_shift_month',
  { name: nextMonth },
  sql`from shift_setups where store_id = users.store_id
    and not exists (select from shift_months where store_id = users.store_id and month >= ${nextMonth})`,
);

const hygieneCheck = selectTask(
  'hygiene_check',
  { subjectId: sql`status.id`, dueDate: viewerDate, totalCount: sql`status.item_count` },
  sql`from (${selectHygieneStatuses(storeScope)}) as status where not status.is_submitted`,
);

function selectHygieneFlags(scope: TeamScope): SQL {
  return selectTask('hygiene_flags', { totalCount: countUnresolvedFlags(scope) }, sql``);
}

const warningDayCount = sql.raw(String(EXPIRY_WARNING_DAYS));

const ownQualifications = selectTask(
  'own_qualification',
  { subjectId: sql`qualifications.id`, name: sql`qualifications.name`, dueDate: sql`expires` },
  sql`from qualifications where user_id = users.id and expires <= ${viewerDate} + ${warningDayCount}`,
);

/** No zone is more than a day ahead of UTC. Unlike each store's own date, this bound can use an index. */
const latestLocalDate = sql`${selectLocalDate(sql`'UTC'`)} + 1`;

function selectTeamQualifications(scope: TeamScope): SQL {
  return selectTask(
    'team_qualifications',
    { totalCount: sql`count(distinct person.id)` },
    sql`from qualifications
      join users as person on person.id = qualifications.user_id and person.status <> 'disabled'
      left join stores as store on store.id = person.store_id
      where ${scope.matchStore(sql`person.store_id`, sql`qualifications.company_id`)}
        and expires <= ${latestLocalDate} + ${warningDayCount}
        and expires <= ${selectLocalDate(sql`store.time_zone`)} + ${warningDayCount}`,
  );
}

const viewerMonth = sql`to_char(${viewerDate}, 'YYYY-MM')`;

const matchEvaluablePerson = sql`person.status = 'active'
  and (select true from criteria_versions where grade_id = person.grade_id and course_id = person.course_id limit 1)`;

/** Leaves admins out, because one may have nobody to evaluate them. */
const missingParticipants = selectTask(
  'missing_participants',
  { subjectId: sql`periods.id`, name: sql`periods.name`, totalCount: sql`count(*)` },
  sql`from periods
    join users as person on person.company_id = periods.company_id and person.role <> 'admin'
      and not exists (select from evaluations where period_id = periods.id and user_id = person.id)
    where periods.company_id = users.company_id and periods.status = 'open'
      and ${companyDate} between periods.start and periods."end" and ${matchEvaluablePerson}
    group by periods.id`,
);

const monthlyEvaluations = selectTask(
  'monthly_evaluations',
  {
    name: viewerMonth,
    dueDate: sql`date_trunc('month', ${viewerDate}::timestamp) + interval '1 month -1 day'`,
    totalCount: sql`count(*)`,
    doneCount: sql`count(*) filter (where exists (
      select from monthly_evaluations where user_id = person.id and month = ${viewerMonth}))`,
  },
  sql`from users as person
    where person.store_id = users.store_id and person.role = 'staff' and ${matchEvaluablePerson}`,
);

const failedInvites = selectTask(
  'failed_invites',
  { totalCount: sql`count(*)` },
  sql`from invites where invites.company_id = users.company_id and mail_status in ('retrying', 'rejected')
    and used_at is null and revoked_at is null and expires_at > ${sql.placeholder('now')}::timestamptz`,
);

const personalTasks = [ownEvaluations, shiftPreferences, hygieneCheck, ownQualifications];

const tasksByRole: Record<Role, SQL[]> = {
  staff: personalTasks,
  manager: [
    ...personalTasks,
    firstLevels,
    shiftBoards,
    unopenedMonth,
    monthlyEvaluations,
    selectHygieneFlags(storeScope),
    selectTeamQualifications(storeScope),
  ],
  admin: [
    ...personalTasks,
    firstLevels,
    finalizations,
    missingParticipants,
    failedInvites,
    selectHygieneFlags(companyScope),
    selectTeamQualifications(companyScope),
  ],
};

const kindOrder = sql.raw(
  `array_position(array[${taskKinds.map((kind) => `'${kind}'`).join()}], kind)`,
);

/** Unresolved hygiene flags come first, then the earliest due date, then the order of `taskKinds`. */
export function selectTasks(role: Role): SQL {
  return sql`
    select * from (${sql.join(tasksByRole[role], sql` union all `)}) as task
    where "doneCount" < "totalCount" or kind in ('goals', 'self')
    order by kind <> 'hygiene_flags', "dueDate" nulls last, ${kindOrder}`;
}
