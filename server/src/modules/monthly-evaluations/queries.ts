import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import { buildPage, parseCursor, type Page } from '../../http/pagination.js';
import { idSchema, monthSchema } from '../../http/schemas.js';
import { criteriaVersions } from '../criteria/tables.js';
import { users } from '../users/tables.js';
import { getLockInstant, matchReadableMonthlyEvaluations } from './access.js';
import type { MonthlyEvaluation, MonthlyEvaluationQuery } from './schemas.js';
import { monthlyEvaluations } from './tables.js';

const evaluators = alias(users, 'evaluators');

/** Loads the evaluations that match `condition` and that the actor may read, newest month first. */
export async function loadMonthlyEvaluations(
  context: ActorContext,
  condition: SQL | undefined,
  limit: number,
): Promise<MonthlyEvaluation[]> {
  const rows = await context.db
    .select({
      evaluation: monthlyEvaluations,
      userName: users.displayName,
      evaluatorName: evaluators.displayName,
      criteria: criteriaVersions.criteria,
    })
    .from(monthlyEvaluations)
    .innerJoin(users, eq(users.id, monthlyEvaluations.userId))
    .innerJoin(evaluators, eq(evaluators.id, monthlyEvaluations.evaluatorId))
    .innerJoin(criteriaVersions, eq(criteriaVersions.id, monthlyEvaluations.criteriaVersionId))
    .where(and(matchReadableMonthlyEvaluations(context), condition))
    .orderBy(desc(monthlyEvaluations.month), desc(monthlyEvaluations.id))
    .limit(limit);

  return rows.map(({ evaluation, criteria, ...names }) => {
    const { companyId, gradeId, courseId, createdAt, updatedAt, ...fields } = evaluation;
    const locksAt = getLockInstant(createdAt);
    const locked = context.now >= locksAt;
    return {
      ...fields,
      ...names,
      criteria: criteria.map(({ id, title, weight }) => ({ id, title, weight })),
      createdAt: createdAt.toISOString(),
      locksAt: locksAt.toISOString(),
      locked,
      allowedActions: !locked && fields.evaluatorId === context.actor.id ? ['edit'] : [],
    };
  });
}

export async function getMonthlyEvaluation(
  context: ActorContext,
  id: string,
): Promise<MonthlyEvaluation> {
  const [evaluation] = await loadMonthlyEvaluations(context, eq(monthlyEvaluations.id, id), 1);
  if (!evaluation) throw createNotFoundError('monthly evaluation', id);
  return evaluation;
}

export async function listMonthlyEvaluations(
  context: ActorContext,
  { userId, month, cursor, limit }: MonthlyEvaluationQuery,
): Promise<Page<MonthlyEvaluation>> {
  const after = parseCursor(cursor, z.tuple([monthSchema, idSchema]));
  const condition = and(
    userId ? eq(monthlyEvaluations.userId, userId) : undefined,
    month ? eq(monthlyEvaluations.month, month) : undefined,
    after &&
      sql`(${monthlyEvaluations.month}, ${monthlyEvaluations.id}) < (${after[0]}, ${after[1]})`,
  );
  const rows = await loadMonthlyEvaluations(context, condition, limit + 1);
  return buildPage(rows, limit, (row) => [row.month, row.id]);
}
