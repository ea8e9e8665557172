import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { criteriaVersions, type CriteriaVersion } from './tables.js';

/** Returns the given version of a set, or its published version when `version` is omitted. */
export async function findCriteriaVersion(
  { db }: Context,
  set: { companyId: string; gradeId: string; courseId: string; version?: number },
): Promise<CriteriaVersion | undefined> {
  const [row] = await db
    .select()
    .from(criteriaVersions)
    .where(
      and(
        eq(criteriaVersions.companyId, set.companyId),
        eq(criteriaVersions.gradeId, set.gradeId),
        eq(criteriaVersions.courseId, set.courseId),
        set.version === undefined ? undefined : eq(criteriaVersions.version, set.version),
      ),
    )
    .orderBy(desc(criteriaVersions.version))
    .limit(1);
  return row;
}

/** Returns the published version of each of the company's sets. */
export function listPublishedCriteria(
  { db }: Context,
  companyId: string,
): Promise<CriteriaVersion[]> {
  return db
    .selectDistinctOn([criteriaVersions.gradeId, criteriaVersions.courseId])
    .from(criteriaVersions)
    .where(eq(criteriaVersions.companyId, companyId))
    .orderBy(criteriaVersions.gradeId, criteriaVersions.courseId, desc(criteriaVersions.version));
}
