import { randomUUID } from 'node:crypto';
import type { ActorContext } from '../../context.js';
import { DomainError } from '../../errors.js';
import { lockCompanyCriteria } from './publish.js';
import { findCriteriaVersion } from './published-criteria.js';
import { hasSameContent, requireUniqueIds } from './rules.js';
import type { CriteriaSet, SaveCriteriaDraftInput, SetKey } from './schemas.js';
import { findOwnDraft, getCriteriaSet, matchOwnDraft, requireEditableSet } from './set-queries.js';
import { criteriaDrafts } from './tables.js';

/** A draft that equals the published set is not stored, so one that arrives after its own publish has no effect. */
export async function saveCriteriaDraft(
  context: ActorContext,
  key: SetKey,
  { baseVersion, expectedRevision, criteria }: SaveCriteriaDraftInput,
): Promise<CriteriaSet> {
  const { db, actor } = context;
  await requireEditableSet(context, key);
  requireUniqueIds(criteria);

  await lockCompanyCriteria(context);
  const stored = await findOwnDraft(context, key);
  // One device sends its saves in order, so only another device's save can be newer than this one.
  if (stored && stored.sessionId !== actor.sessionId && stored.revision !== expectedRevision) {
    throw new DomainError(
      'conflict',
      'criteria_draft_conflict',
      `Another session saved revision=${stored.revision}, received expectedRevision=${expectedRevision}`,
    );
  }

  await db.delete(criteriaDrafts).where(matchOwnDraft(actor, key));
  const published = await findCriteriaVersion(context, { companyId: actor.companyId, ...key });
  if (!hasSameContent(criteria, published?.criteria ?? [])) {
    await db.insert(criteriaDrafts).values({
      ...key,
      companyId: actor.companyId,
      authorId: actor.id,
      sessionId: actor.sessionId,
      revision: randomUUID(),
      baseVersion,
      criteria,
    });
  }
  return getCriteriaSet(context, key);
}

export async function discardCriteriaDraft(context: ActorContext, key: SetKey): Promise<void> {
  await requireEditableSet(context, key);
  await context.db.delete(criteriaDrafts).where(matchOwnDraft(context.actor, key));
}
