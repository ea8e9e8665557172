import { and, count, desc, eq, isNull, lt, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { DomainError } from '../../errors.js';
import { buildPage, parseCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { requireRole, type Actor } from '../auth/actor.js';
import { evaluations } from '../evaluations/tables.js';
import { getUnit } from '../organization/unit-queries.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import type { CriteriaHistoryEntry, CriteriaSet, SetKey } from './schemas.js';
import { criteriaDrafts, criteriaVersions, type CriteriaDraft } from './tables.js';

async function getSetUnits(context: ActorContext, { gradeId, courseId }: SetKey) {
  const grade = await getUnit(context, 'grade', gradeId);
  const course = await getUnit(context, 'course', courseId);
  return { grade, course, archivedUnit: [grade, course].find((unit) => unit.isArchived) };
}

export async function requireEditableSet(context: ActorContext, key: SetKey): Promise<void> {
  requireRole(context.actor, 'admin');
  const { archivedUnit } = await getSetUnits(context, key);
  if (archivedUnit) {
    throw new DomainError(
      'invalid',
      'unit_archived',
      `The grade or course is archived, received id=${archivedUnit.id}`,
      { details: { name: archivedUnit.name } },
    );
  }
}

export function matchOwnDraft(actor: Actor, { gradeId, courseId }: SetKey) {
  return and(
    eq(criteriaDrafts.authorId, actor.id),
    eq(criteriaDrafts.gradeId, gradeId),
    eq(criteriaDrafts.courseId, courseId),
  );
}

export async function findOwnDraft(
  { db, actor }: ActorContext,
  key: SetKey,
): Promise<CriteriaDraft | undefined> {
  const [draft] = await db.select().from(criteriaDrafts).where(matchOwnDraft(actor, key));
  return draft;
}

async function selectHistory(
  { db, actor }: ActorContext,
  key: SetKey,
  { limit, beforeVersion }: { limit: number; beforeVersion?: number },
): Promise<CriteriaHistoryEntry[]> {
  const rows = await db
    .select({
      version: criteriaVersions.version,
      criteria: criteriaVersions.criteria,
      authorName: users.displayName,
      createdAt: criteriaVersions.createdAt,
    })
    .from(criteriaVersions)
    .innerJoin(users, eq(users.id, criteriaVersions.authorId))
    .where(
      and(
        eq(criteriaVersions.companyId, actor.companyId),
        eq(criteriaVersions.gradeId, key.gradeId),
        eq(criteriaVersions.courseId, key.courseId),
        beforeVersion === undefined ? undefined : lt(criteriaVersions.version, beforeVersion),
      ),
    )
    .orderBy(desc(criteriaVersions.version))
    .limit(limit);
  return rows.map(({ createdAt, ...row }) => ({ ...row, publishedAt: createdAt.toISOString() }));
}

async function countInProgressEvaluations(
  { db, actor }: ActorContext,
  key: SetKey,
): Promise<number> {
  const [row] = await db
    .select({ evaluationCount: count() })
    .from(evaluations)
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(
      and(
        eq(periods.companyId, actor.companyId),
        eq(periods.status, 'open'),
        eq(evaluations.gradeId, key.gradeId),
        eq(evaluations.courseId, key.courseId),
        ne(evaluations.stage, 'done'),
        isNull(evaluations.cancelledAt),
      ),
    );
  return row?.evaluationCount ?? 0;
}

export async function getCriteriaSet(context: ActorContext, key: SetKey): Promise<CriteriaSet> {
  requireRole(context.actor, 'manager', 'admin');
  const { grade, course, archivedUnit } = await getSetUnits(context, key);
  const canEdit = context.actor.role === 'admin' && !archivedUnit;
  const [published] = await selectHistory(context, key, { limit: 1 });
  const draft = canEdit ? await findOwnDraft(context, key) : undefined;
  return {
    ...key,
    gradeName: grade.name,
    courseName: course.name,
    ...(published ?? { version: 0, criteria: [], authorName: null, publishedAt: null }),
    draft: draft
      ? { baseVersion: draft.baseVersion, revision: draft.revision, criteria: draft.criteria }
      : null,
    inProgressEvaluationCount: canEdit ? await countInProgressEvaluations(context, key) : 0,
    allowedActions: canEdit ? ['edit'] : [],
  };
}

/** Newest first. */
export async function listCriteriaHistory(
  context: ActorContext,
  key: SetKey,
  { cursor, limit }: PageQuery,
): Promise<Page<CriteriaHistoryEntry>> {
  requireRole(context.actor, 'admin');
  await getSetUnits(context, key);
  const beforeVersion = parseCursor(cursor, z.tuple([z.int32()]))?.[0];
  const entries = await selectHistory(context, key, { limit: limit + 1, beforeVersion });
  return buildPage(entries, limit, ({ version }) => [version]);
}
