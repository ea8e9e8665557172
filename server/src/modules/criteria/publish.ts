import { sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { acquireTransactionLock } from '../../db/queries.js';
import { DomainError } from '../../errors.js';
import { findCriteriaVersion } from './published-criteria.js';
import { assignCriterionIds, hasSameContent, requirePublishable } from './rules.js';
import type { CriteriaSet, NewCriterion, PublishCriteriaInput, SetKey } from './schemas.js';
import { findOwnDraft, getCriteriaSet, matchOwnDraft, requireEditableSet } from './set-queries.js';
import { criteriaDrafts, criteriaVersions, type CriteriaVersion } from './tables.js';

export interface NewVersion extends SetKey {
  criteria: NewCriterion[];
  previous: CriteriaVersion | undefined;
}

/** Serializes the company's criteria writes. Take it before reading the versions that a write depends on. */
export function lockCompanyCriteria({ db, actor }: ActorContext): Promise<void> {
  return acquireTransactionLock(db, `criteria:${actor.companyId}`);
}

export async function insertVersions(
  { db, actor, now }: ActorContext,
  newVersions: NewVersion[],
): Promise<void> {
  const rows = newVersions.map(({ gradeId, courseId, criteria, previous }) => ({
    gradeId,
    courseId,
    version: (previous?.version ?? 0) + 1,
    criteria: assignCriterionIds(criteria, previous?.criteria ?? []),
  }));
  await db.execute(sql`
    insert into ${criteriaVersions} (company_id, grade_id, course_id, version, criteria, author_id, created_at)
    select ${actor.companyId}, "gradeId", "courseId", version, criteria, ${actor.id}, ${now}
    from json_to_recordset(${JSON.stringify(rows)}::json)
      as item("gradeId" uuid, "courseId" uuid, version int, criteria jsonb)`);
}

export async function publishCriteria(
  context: ActorContext,
  key: SetKey,
  { expectedVersion, criteria }: PublishCriteriaInput,
): Promise<CriteriaSet> {
  const { db, actor } = context;
  await requireEditableSet(context, key);
  requirePublishable(criteria);

  await lockCompanyCriteria(context);
  const previous = await findCriteriaVersion(context, { companyId: actor.companyId, ...key });
  const version = previous?.version ?? 0;
  if (version !== expectedVersion) {
    throw new DomainError(
      'conflict',
      'criteria_version_conflict',
      `The published version is ${version}, received expectedVersion=${expectedVersion}`,
    );
  }
  await insertVersions(context, [{ ...key, criteria, previous }]);

  // A different draft from the author's other device holds work that this version lacks, so it stays.
  const draft = await findOwnDraft(context, key);
  if (draft && (draft.sessionId === actor.sessionId || hasSameContent(draft.criteria, criteria))) {
    await db.delete(criteriaDrafts).where(matchOwnDraft(actor, key));
  }
  return getCriteriaSet(context, key);
}
