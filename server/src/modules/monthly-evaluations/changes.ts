import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getLocalDate, getMonth } from '../../dates.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { getOnlyRow } from '../../db/queries.js';
import {
  createFieldError,
  createForbiddenError,
  createUnknownReferenceError,
  DomainError,
} from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { findCriteriaVersion } from '../criteria/published-criteria.js';
import { computeWeightedScore, requireScoreForEachCriterion } from '../evaluations/scoring.js';
import { courses, grades, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { matchEvaluablePeople } from './access.js';
import { getMonthlyEvaluation } from './queries.js';
import type {
  CreateMonthlyEvaluationInput,
  MonthlyEvaluation,
  UpdateMonthlyEvaluationInput,
} from './schemas.js';
import { monthlyEvaluations } from './tables.js';

async function getEvaluablePerson({ db, actor }: ActorContext, userId: string) {
  const [person] = await db
    .select({
      timeZone: stores.timeZone,
      grade: { id: grades.id, name: grades.name },
      course: { id: courses.id, name: courses.name },
    })
    .from(users)
    .leftJoin(stores, eq(stores.id, users.storeId))
    .leftJoin(grades, eq(grades.id, users.gradeId))
    .leftJoin(courses, eq(courses.id, users.courseId))
    .where(and(eq(users.id, userId), eq(users.status, 'active'), matchEvaluablePeople(actor)));
  if (!person) throw createUnknownReferenceError('userId', userId);
  return person;
}

export async function createMonthlyEvaluation(
  context: ActorContext,
  { id, userId, month, scores, note = '', criteriaVersion }: CreateMonthlyEvaluationInput,
): Promise<MonthlyEvaluation> {
  const { db, actor, now } = context;
  requireRole(actor, 'manager', 'admin');
  const { timeZone, grade, course } = await getEvaluablePerson(context, userId);

  const currentMonth = getMonth(getLocalDate(now, timeZone ?? actor.companyTimeZone));
  if (month > currentMonth) {
    throw createFieldError(
      'month',
      'monthly_future_month',
      `month must not be after ${currentMonth}, received month=${month}`,
    );
  }
  const set =
    grade &&
    course &&
    (await findCriteriaVersion(context, {
      companyId: actor.companyId,
      gradeId: grade.id,
      courseId: course.id,
      version: criteriaVersion,
    }));
  if (!set) {
    throw createFieldError(
      'userId',
      'monthly_no_criteria',
      `No published criteria for userId=${userId}, criteriaVersion=${criteriaVersion ?? 'current'}`,
    );
  }
  requireScoreForEachCriterion(set.criteria, scores);

  const insert = db
    .insert(monthlyEvaluations)
    .values({
      id,
      companyId: actor.companyId,
      userId,
      evaluatorId: actor.id,
      month,
      gradeId: grade.id,
      courseId: course.id,
      gradeName: grade.name,
      courseName: course.name,
      criteriaVersionId: set.id,
      scores,
      weightedScore: computeWeightedScore(set.criteria, scores),
      note,
      createdAt: now,
      updatedAt: now,
    })
    .returning({ id: monthlyEvaluations.id });
  const rows = await mapConstraintErrors(insert, {
    monthly_evaluations_user_month_unique: new DomainError(
      'conflict',
      'monthly_duplicate',
      `A monthly evaluation exists for userId=${userId}, month=${month}`,
    ),
  });
  return getMonthlyEvaluation(context, getOnlyRow(rows).id);
}

export async function updateMonthlyEvaluation(
  context: ActorContext,
  id: string,
  { scores, note }: UpdateMonthlyEvaluationInput,
): Promise<MonthlyEvaluation> {
  const { db, actor, now } = context;
  requireRole(actor, 'manager', 'admin');
  const { evaluatorId, locked, locksAt, criteria } = await getMonthlyEvaluation(context, id);
  if (evaluatorId !== actor.id) {
    throw createForbiddenError(`Only evaluatorId=${evaluatorId} may edit`);
  }
  if (locked) {
    throw new DomainError('conflict', 'monthly_locked', `The evaluation locked at ${locksAt}`);
  }
  if (scores) requireScoreForEachCriterion(criteria, scores);

  await db
    .update(monthlyEvaluations)
    .set({
      scores,
      weightedScore: scores && computeWeightedScore(criteria, scores),
      note,
      updatedAt: now,
    })
    .where(eq(monthlyEvaluations.id, id));
  return getMonthlyEvaluation(context, id);
}
