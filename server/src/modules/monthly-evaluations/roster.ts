/** The people whom a manager or admin evaluates in a month, with those still to do first. */
import { and, eq, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { addMonths, getLastDateOfMonth, getLocalDate, getMonth } from '../../dates.js';
import { getOnlyRow, matchAnyId, matchSearch } from '../../db/queries.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { requireRole } from '../auth/actor.js';
import { criteriaVersions } from '../criteria/tables.js';
import { courses, grades, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { matchEvaluablePeople } from './access.js';
import { loadMonthlyEvaluations } from './queries.js';
import type { RosterPage, RosterQuery } from './schemas.js';
import { monthlyEvaluations } from './tables.js';

const groups = { toDo: 0, done: 1, noCriteria: 2 };
const previous = alias(monthlyEvaluations, 'previous');
const cursorSchema = z.tuple([z.int32(), createTextSchema(1000), idSchema]);

/** Joins each person to their evaluation of `month` and to their published criteria. */
function selectRoster({ db, actor }: ActorContext, month: string, condition?: SQL) {
  const published = db
    .selectDistinctOn([criteriaVersions.gradeId, criteriaVersions.courseId], {
      id: criteriaVersions.id,
      gradeId: criteriaVersions.gradeId,
      courseId: criteriaVersions.courseId,
    })
    .from(criteriaVersions)
    .where(eq(criteriaVersions.companyId, actor.companyId))
    .orderBy(criteriaVersions.gradeId, criteriaVersions.courseId, sql`version desc`)
    .as('published');
  const hadJoined = or(
    isNull(users.joinedAt),
    sql`(${users.joinedAt} at time zone ${actor.timeZone})::date <= ${getLastDateOfMonth(month)}`,
  );
  // An admin without criteria is the usual case, not a gap to report every month.
  const isExpected = and(
    eq(users.status, 'active'),
    hadJoined,
    or(ne(users.role, 'admin'), isNotNull(published.id)),
  );

  return db
    .select({
      userId: users.id,
      userName: users.displayName,
      storeId: users.storeId,
      gradeId: users.gradeId,
      courseId: users.courseId,
      criteriaVersionId: sql<
        string | null
      >`coalesce(${monthlyEvaluations.criteriaVersionId}, ${published.id})`.as('set_id'),
      group: sql<number>`case
        when ${monthlyEvaluations.id} is not null then ${groups.done}::int
        when ${published.id} is null then ${groups.noCriteria}::int
        else ${groups.toDo}::int end`.as('roster_group'),
    })
    .from(users)
    .leftJoin(
      monthlyEvaluations,
      and(
        eq(monthlyEvaluations.companyId, actor.companyId),
        eq(monthlyEvaluations.userId, users.id),
        eq(monthlyEvaluations.month, month),
      ),
    )
    .leftJoin(
      published,
      and(eq(published.gradeId, users.gradeId), eq(published.courseId, users.courseId)),
    )
    .where(
      and(matchEvaluablePeople(actor), or(isNotNull(monthlyEvaluations.id), isExpected), condition),
    )
    .as('roster');
}

export async function countRoster(context: ActorContext, month: string, condition?: SQL) {
  const roster = selectRoster(context, month, condition);
  const countGroup = (group: number) =>
    sql<number>`count(*) filter (where ${roster.group} = ${group})::int`;
  return getOnlyRow(
    await context.db
      .select({ toDoCount: countGroup(groups.toDo), doneCount: countGroup(groups.done) })
      .from(roster),
  );
}

export async function getRoster(context: ActorContext, query: RosterQuery): Promise<RosterPage> {
  const { db, actor, now } = context;
  const { month, storeId, userId, search, limit } = query;
  requireRole(actor, 'manager', 'admin');
  const after = parseCursor(query.cursor, cursorSchema);
  const condition = and(
    storeId ? eq(users.storeId, storeId) : undefined,
    userId ? eq(users.id, userId) : undefined,
    search ? matchSearch(users.searchText, search) : undefined,
  );

  const everyone = selectRoster(context, month, condition);
  // Cuts the page first, so that only its people are joined to their units and last month's evaluation.
  const roster = db
    .select()
    .from(everyone)
    .where(
      after &&
        sql`(${everyone.group}, ${everyone.userName}, ${everyone.userId}) > (${after[0]}, ${after[1]}, ${after[2]})`,
    )
    .orderBy(sql`${everyone.group}`, everyone.userName, everyone.userId)
    .limit(limit + 1)
    .as('roster_page');
  const rows = await db
    .select({
      userId: roster.userId,
      userName: roster.userName,
      group: roster.group,
      criteriaVersionId: roster.criteriaVersionId,
      timeZone: stores.timeZone,
      storeName: stores.name,
      gradeName: grades.name,
      courseName: courses.name,
      previous: {
        scores: previous.scores,
        weightedScore: previous.weightedScore,
        note: previous.note,
      },
    })
    .from(roster)
    .leftJoin(stores, eq(stores.id, roster.storeId))
    .leftJoin(grades, eq(grades.id, roster.gradeId))
    .leftJoin(courses, eq(courses.id, roster.courseId))
    .leftJoin(
      previous,
      and(eq(previous.userId, roster.userId), eq(previous.month, addMonths(month, -1))),
    )
    .orderBy(sql`${roster.group}`, roster.userName, roster.userId);
  const page = buildPage(rows, limit, (row) => [row.group, row.userName, row.userId]);

  const userIds = page.items.map((row) => row.userId);
  const evaluations = await loadMonthlyEvaluations(
    context,
    and(eq(monthlyEvaluations.month, month), matchAnyId(monthlyEvaluations.userId, userIds)),
    limit,
  );
  const setIds = page.items.flatMap((row) => row.criteriaVersionId ?? []);
  const criteriaSets = await db
    .select({
      id: criteriaVersions.id,
      version: criteriaVersions.version,
      criteria: criteriaVersions.criteria,
    })
    .from(criteriaVersions)
    .where(matchAnyId(criteriaVersions.id, setIds));

  return {
    ...(await countRoster(context, month, condition)),
    criteriaSets,
    nextCursor: page.nextCursor,
    items: page.items.map(({ group, timeZone, ...row }) => {
      const hasStarted = month <= getMonth(getLocalDate(now, timeZone ?? actor.companyTimeZone));
      return {
        ...row,
        evaluation: evaluations.find((evaluation) => evaluation.userId === row.userId) ?? null,
        allowedActions: group === groups.toDo && hasStarted ? ['create'] : [],
      };
    }),
  };
}
