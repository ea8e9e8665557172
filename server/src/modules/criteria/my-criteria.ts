import { and, desc, eq, isNull } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { evaluations } from '../evaluations/tables.js';
import { courses, grades } from '../organization/tables.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import { listActiveUnits } from './coverage.js';
import { findByTitle } from './rules.js';
import type { Criterion, MyCriteria } from './schemas.js';
import { criteriaVersions } from './tables.js';

async function getAssignment({ db, actor }: ActorContext) {
  return getOnlyRow(
    await db
      .select({
        grade: { id: grades.id, name: grades.name },
        course: { id: courses.id, name: courses.name },
      })
      .from(users)
      .leftJoin(grades, eq(grades.id, users.gradeId))
      .leftJoin(courses, eq(courses.id, users.courseId))
      .where(eq(users.id, actor.id)),
  );
}

async function getCriteriaByGradeId({ db }: ActorContext, courseId: string) {
  const { gradeId, version, criteria } = criteriaVersions;
  const rows = await db
    .selectDistinctOn([gradeId], { gradeId, criteria })
    .from(criteriaVersions)
    .where(eq(criteriaVersions.courseId, courseId))
    .orderBy(gradeId, desc(version));
  return new Map(rows.map((row) => [row.gradeId, row.criteria]));
}

/** Newest first. A person may see their final scores only at the `done` stage. */
function listOwnResults({ db, actor }: ActorContext) {
  return db
    .select({
      periodName: periods.name,
      finalScores: evaluations.finalScores,
      criteria: criteriaVersions.criteria,
    })
    .from(evaluations)
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .innerJoin(criteriaVersions, eq(criteriaVersions.id, evaluations.criteriaVersionId))
    .where(
      and(
        eq(evaluations.userId, actor.id),
        eq(evaluations.stage, 'done'),
        isNull(evaluations.cancelledAt),
      ),
    )
    .orderBy(desc(periods.end), desc(evaluations.updatedAt));
}

type Result = Awaited<ReturnType<typeof listOwnResults>>[number];

/** The id survives a rename, and the title survives a promotion to another set. */
function findLatestScore(results: Result[], { id, title }: Criterion) {
  for (const { periodName, finalScores, criteria } of results) {
    const score = finalScores?.[id] ?? finalScores?.[findByTitle(criteria, title)?.id ?? id];
    if (score !== undefined) return { score, periodName };
  }
  return null;
}

export async function getMyCriteria(context: ActorContext): Promise<MyCriteria> {
  const { grade, course } = await getAssignment(context);
  const names = { gradeName: grade?.name ?? null, courseName: course?.name ?? null };
  if (!grade || !course) return { ...names, criteria: [], nextGrade: null };

  const [activeGrades, criteriaByGradeId, results] = await Promise.all([
    listActiveUnits(context, 'grade'),
    getCriteriaByGradeId(context, course.id),
    listOwnResults(context),
  ]);
  const criteria = criteriaByGradeId.get(grade.id) ?? [];
  const gradeIndex = activeGrades.findIndex(({ id }) => id === grade.id);
  const nextGrade = activeGrades.find(
    ({ id }, index) => index > gradeIndex && criteriaByGradeId.has(id),
  );

  return {
    ...names,
    criteria: criteria.map((criterion) => ({
      ...criterion,
      latestScore: findLatestScore(results, criterion),
    })),
    nextGrade: nextGrade
      ? {
          gradeName: nextGrade.name,
          criteria: (criteriaByGradeId.get(nextGrade.id) ?? []).map((criterion) => ({
            ...criterion,
            currentWeight: findByTitle(criteria, criterion.title)?.weight ?? null,
          })),
        }
      : null,
  };
}
