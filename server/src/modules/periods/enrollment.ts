/** A candidate is a person, not disabled, who has no evaluation in the period yet. */
import { and, eq, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { requireRole } from '../auth/actor.js';
import { criteriaVersions } from '../criteria/tables.js';
import { evaluations } from '../evaluations/tables.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { courses, grades, stores } from '../organization/tables.js';
import { matchAfterPerson } from '../users/person-cursor.js';
import { users } from '../users/tables.js';
import { loadEvaluatorPool, personFields } from './evaluator-pool.js';
import { findDefaultEvaluator } from './evaluator-rules.js';
import { buildStartNotification } from './messages.js';
import { getPeriod, lockOpenPeriod } from './period-lookup.js';
import type { Candidate, CandidateQuery, Enrollment, ExclusionReason } from './schemas.js';

function matchCandidates({ actor }: ActorContext, periodId: string): SQL | undefined {
  return and(
    eq(users.companyId, actor.companyId),
    ne(users.status, 'disabled'),
    sql`not exists (
      select from ${evaluations} where ${evaluations.userId} = ${users.id} and ${evaluations.periodId} = ${periodId})`,
  );
}

/** Any other admin can both evaluate and finalize, so only a sole admin has no evaluator. */
function selectExclusionReason({ actor }: ActorContext) {
  return sql<ExclusionReason | null>`case
    when ${users.status} = 'invited' then 'not_joined'
    when ${users.role} = 'admin' and (
      select count(*) from ${users} as admins
      where admins.company_id = ${actor.companyId} and admins.role = 'admin' and admins.status = 'active'
    ) = 1 then 'no_evaluator'
    when ${users.gradeId} is null then 'no_grade'
    when ${users.courseId} is null then 'no_course'
    when (${users.gradeId}, ${users.courseId}) not in (
      select sets.grade_id, sets.course_id from ${criteriaVersions} as sets where sets.company_id = ${actor.companyId}
    ) then 'no_criteria' end`;
}

export async function countCandidates(context: ActorContext, periodId: string) {
  const reason = selectExclusionReason(context);
  return getOnlyRow(
    await context.db
      .select({
        missingCount: sql<number>`(count(*) - count(${reason}))::int`,
        excludedCount: sql<number>`count(${reason})::int`,
      })
      .from(users)
      .where(matchCandidates(context, periodId)),
  );
}

function selectCandidates(context: ActorContext, periodId: string, condition?: SQL) {
  return context.db
    .select({
      person: personFields,
      storeName: stores.name,
      gradeId: users.gradeId,
      gradeName: grades.name,
      courseId: users.courseId,
      courseName: courses.name,
      reason: selectExclusionReason(context),
    })
    .from(users)
    .leftJoin(stores, eq(stores.id, users.storeId))
    .leftJoin(grades, eq(grades.id, users.gradeId))
    .leftJoin(courses, eq(courses.id, users.courseId))
    .where(and(matchCandidates(context, periodId), condition))
    .orderBy(users.displayName, users.id);
}

export async function listCandidates(
  context: ActorContext,
  periodId: string,
  { group, cursor, limit }: CandidateQuery,
): Promise<Page<Candidate>> {
  requireRole(context.actor, 'admin');
  await getPeriod(context, periodId);
  const reason = selectExclusionReason(context);
  // PostgreSQL expects a bare `is null` to keep few rows, and would sort the company instead of following its name index.
  const isIncluded = sql`case when ${isNull(reason)} then true else false end`;
  const condition = and(
    group === 'included' ? isIncluded : isNotNull(reason),
    matchAfterPerson(cursor),
  );
  const rows = await selectCandidates(context, periodId, condition).limit(limit + 1);
  const pool = await loadEvaluatorPool(
    context,
    rows.map(({ person }) => person),
  );

  const candidates = rows.map(({ person, ...row }) => ({
    ...row,
    userId: person.id,
    userName: person.displayName,
    evaluatorName: row.reason ? null : (findDefaultEvaluator(pool, person)?.displayName ?? null),
  }));
  return buildPage(candidates, limit, (row) => [row.userName, row.userId]);
}

/** Creates the evaluations that are missing, so it can be repeated for people who join later. */
export async function enrollPeople(context: ActorContext, periodId: string): Promise<Enrollment> {
  const { db, actor, now } = context;
  const period = await lockOpenPeriod(context, periodId);
  const candidates = await selectCandidates(context, periodId);
  const pool = await loadEvaluatorPool(context);

  const included = candidates
    .filter(({ reason }) => reason === null)
    .map(({ person, storeName, reason, ...snapshot }) => ({
      ...snapshot,
      userId: person.id,
      evaluatorId: findDefaultEvaluator(pool, person)?.id,
    }));
  const { rows: created } = await db.execute<{ id: string; userId: string }>(sql`
    insert into ${evaluations} (company_id, period_id, user_id, evaluator_id, grade_id, course_id, grade_name,
      course_name, criteria_version_id, created_at, updated_at)
    select ${actor.companyId}, ${periodId}, item."userId", item."evaluatorId", item."gradeId", item."courseId",
      item."gradeName", item."courseName", published.id, ${now}, ${now}
    from json_to_recordset(${JSON.stringify(included)}::json)
      as item("userId" uuid, "evaluatorId" uuid, "gradeId" uuid, "courseId" uuid, "gradeName" text, "courseName" text)
    join (
      select distinct on (grade_id, course_id) id, grade_id, course_id from ${criteriaVersions}
      where company_id = ${actor.companyId} order by grade_id, course_id, version desc
    ) as published on published.grade_id = item."gradeId" and published.course_id = item."courseId"
    returning id, user_id as "userId"`);
  await sendNotifications(
    context,
    created.map((evaluation) => buildStartNotification(period, evaluation)),
  );

  return {
    createdCount: created.length,
    excluded: candidates.flatMap(({ person, reason }) =>
      reason ? { userId: person.id, userName: person.displayName, reason } : [],
    ),
  };
}
