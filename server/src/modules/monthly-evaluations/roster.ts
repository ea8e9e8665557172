/** The people whom a manager or admin evaluates in a month, with those still to do first. */
import { and, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { addMonths, getLastDateOfMonth, getLocalDate, getMonth } from '../../dates.js';
import { getGroupedPage } from '../../db/grouped-page.js';
import { matchAnyId, matchSearch } from '../../db/queries.js';
import { parseCursor } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { requireRole, type Actor } from '../auth/actor.js';
import { criteriaVersions } from '../criteria/tables.js';
import { courses, grades, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { selectUserTimeZone } from '../users/time-zone.js';
import { matchEvaluablePeople } from './access.js';
import { loadMonthlyEvaluations } from './queries.js';
import type { RosterPage, RosterQuery } from './schemas.js';
import { monthlyEvaluations } from './tables.js';

const previous = alias(monthlyEvaluations, 'previous');
const cursorSchema = z.tuple([z.int32(), createTextSchema(1000), idSchema]);

const criteriaVersionsOfUser = sql`${criteriaVersions}
  where ${criteriaVersions.gradeId} = ${users.gradeId} and ${criteriaVersions.courseId} = ${users.courseId}`;

/** No zone is a day ahead of UTC, so only a later instant needs the lookup of the user's zone. */
function matchJoinedBy(actor: Actor, date: string): SQL {
  return sql`(${users.joinedAt} is null or ${users.joinedAt} < ${date}::date
    or (${users.joinedAt} at time zone ${selectUserTimeZone(actor)})::date <= ${date})`;
}

function buildGroups(actor: Actor, month: string) {
  const hasCriteria = sql`exists (select from ${criteriaVersionsOfUser})`;
  const isEvaluated = sql`exists (select from ${monthlyEvaluations}
    where ${monthlyEvaluations.companyId} = ${actor.companyId}
      and ${monthlyEvaluations.userId} = ${users.id} and ${monthlyEvaluations.month} = ${month})`;
  const isAwaited = and(
    eq(users.status, 'active'),
    matchJoinedBy(actor, getLastDateOfMonth(month)),
    not(isEvaluated),
  );
  return {
    toDo: and(isAwaited, hasCriteria),
    done: isEvaluated,
    // An admin without criteria is the usual case, not a gap to report every month.
    noCriteria: and(isAwaited, not(hasCriteria), ne(users.role, 'admin')),
  };
}

function loadPeople({ db, actor }: ActorContext, month: string, userIds: string[]) {
  return db
    .select({
      userId: users.id,
      userName: users.displayName,
      publishedVersionId: sql<string | null>`(select ${criteriaVersions.id}
        from ${criteriaVersionsOfUser} order by ${criteriaVersions.version} desc limit 1)`,
      timeZone: sql<string>`coalesce(${stores.timeZone}, ${actor.companyTimeZone})`,
      storeName: stores.name,
      gradeName: grades.name,
      courseName: courses.name,
      previous: {
        scores: previous.scores,
        weightedScore: previous.weightedScore,
        note: previous.note,
      },
    })
    .from(users)
    .leftJoin(stores, eq(stores.id, users.storeId))
    .leftJoin(grades, eq(grades.id, users.gradeId))
    .leftJoin(courses, eq(courses.id, users.courseId))
    .leftJoin(
      previous,
      and(eq(previous.userId, users.id), eq(previous.month, addMonths(month, -1))),
    )
    .where(matchAnyId(users.id, userIds));
}

/** Returns the entries of `userIds`, in that order, and the criteria that they name. */
async function loadEntries(context: ActorContext, month: string, userIds: string[]) {
  const [people, evaluations] = await Promise.all([
    loadPeople(context, month, userIds),
    loadMonthlyEvaluations(
      context,
      and(eq(monthlyEvaluations.month, month), matchAnyId(monthlyEvaluations.userId, userIds)),
      userIds.length,
    ),
  ]);
  const items: RosterPage['items'] = people
    .sort((a, b) => userIds.indexOf(a.userId) - userIds.indexOf(b.userId))
    .map(({ publishedVersionId, timeZone, ...person }) => {
      const evaluation = evaluations.find(({ userId }) => userId === person.userId) ?? null;
      const hasStarted = month <= getMonth(getLocalDate(context.now, timeZone));
      return {
        ...person,
        evaluation,
        criteriaVersionId: evaluation?.criteriaVersionId ?? publishedVersionId,
        allowedActions: !evaluation && publishedVersionId && hasStarted ? ['create'] : [],
      };
    });

  const { id, version, criteria } = criteriaVersions;
  const versionIds = items.flatMap((entry) => entry.criteriaVersionId ?? []);
  const criteriaSets = await context.db
    .select({ id, version, criteria })
    .from(criteriaVersions)
    .where(matchAnyId(id, versionIds));
  return { items, criteriaSets };
}

export async function getRoster(context: ActorContext, query: RosterQuery): Promise<RosterPage> {
  const { db, actor } = context;
  const { month, storeId, userId, search, limit } = query;
  requireRole(actor, 'manager', 'admin');
  const cursor = parseCursor(query.cursor, cursorSchema);
  const condition = and(
    matchEvaluablePeople(actor),
    storeId ? eq(users.storeId, storeId) : undefined,
    userId ? eq(users.id, userId) : undefined,
    search ? matchSearch(users.searchText, search) : undefined,
  );
  const { toDo, done, noCriteria } = buildGroups(actor, month);

  async function loadPage() {
    const { ids, nextCursor } = await getGroupedPage(db, {
      id: users.id,
      source: sql`${users}`,
      condition,
      groups: [toDo, done, noCriteria],
      sortColumns: [users.displayName, users.id],
      cursor,
      limit,
    });
    return { ...(await loadEntries(context, month, ids)), nextCursor };
  }

  const [page, toDoCount, doneCount] = await Promise.all([
    loadPage(),
    db.$count(users, and(condition, toDo)),
    db.$count(users, and(condition, done)),
  ]);
  return { ...page, toDoCount, doneCount };
}
