import { and, count, desc, eq, ne, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { requireRole } from '../auth/actor.js';
import { listUnits } from '../organization/unit-queries.js';
import { users } from '../users/tables.js';
import { getSetId, indexBySet } from './rules.js';
import type { CriteriaCoverage } from './schemas.js';
import { criteriaDrafts, criteriaVersions } from './tables.js';

export async function listActiveUnits(context: ActorContext, kind: 'grade' | 'course') {
  const units = await listUnits(context, kind);
  return units.filter((unit) => !unit.isArchived).map(({ id, name }) => ({ id, name }));
}

function listPublishedSummaries({ db, actor }: ActorContext) {
  const { companyId, gradeId, courseId, version, criteria } = criteriaVersions;
  return db
    .selectDistinctOn([gradeId, courseId], {
      gradeId,
      courseId,
      version,
      criterionCount: sql<number>`jsonb_array_length(${criteria})`,
    })
    .from(criteriaVersions)
    .where(eq(companyId, actor.companyId))
    .orderBy(gradeId, courseId, desc(version));
}

function listDraftSummaries({ db, actor }: ActorContext) {
  const { authorId, gradeId, courseId, revision, criteria } = criteriaDrafts;
  return db
    .select({
      gradeId,
      courseId,
      revision,
      criterionCount: sql<number>`jsonb_array_length(${criteria})`,
    })
    .from(criteriaDrafts)
    .where(eq(authorId, actor.id));
}

function countUsersBySet({ db, actor }: ActorContext) {
  return db
    .select({
      gradeId: sql<string>`${users.gradeId}`,
      courseId: sql<string>`${users.courseId}`,
      userCount: count(),
    })
    .from(users)
    .where(
      and(
        eq(users.companyId, actor.companyId),
        ne(users.status, 'disabled'),
        actor.role === 'admin' ? undefined : sql`${users.storeId} = ${actor.storeId}`,
      ),
    )
    .groupBy(users.gradeId, users.courseId);
}

/** Returns one cell per active grade and course, ordered by grade and then by course. */
export async function getCriteriaCoverage(context: ActorContext): Promise<CriteriaCoverage> {
  requireRole(context.actor, 'manager', 'admin');
  const isAdmin = context.actor.role === 'admin';
  const [grades, courses, publishedBySet, draftsBySet, userCountsBySet] = await Promise.all([
    listActiveUnits(context, 'grade'),
    listActiveUnits(context, 'course'),
    listPublishedSummaries(context).then(indexBySet),
    isAdmin ? listDraftSummaries(context).then(indexBySet) : undefined,
    countUsersBySet(context).then(indexBySet),
  ]);

  const cells = grades.flatMap((grade) =>
    courses.map((course) => {
      const key = { gradeId: grade.id, courseId: course.id };
      const published = publishedBySet.get(getSetId(key));
      const draft = draftsBySet?.get(getSetId(key));
      return {
        ...key,
        version: published?.version ?? 0,
        criterionCount: published?.criterionCount ?? 0,
        draft: draft ? { revision: draft.revision, criterionCount: draft.criterionCount } : null,
        userCount: userCountsBySet.get(getSetId(key))?.userCount ?? 0,
      };
    }),
  );
  const uncoveredUserCount = cells
    .filter((cell) => cell.version === 0)
    .reduce((total, cell) => total + cell.userCount, 0);
  return { grades, courses, cells, uncoveredUserCount, allowedActions: isAdmin ? ['edit'] : [] };
}
