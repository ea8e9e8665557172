import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { DomainError } from '../../errors.js';
import type { EvaluationDraft, SaveDraftInput } from './draft-schemas.js';
import { requireAction } from './guards.js';
import { lockEvaluationRecord } from './records.js';
import { evaluationDrafts, type DraftContent, type Stage, type VersionVector } from './tables.js';

/** The version vector entry that counts submissions. */
const SUBMISSION_WRITER_ID = 'submission';

function containsAllEdits(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(([writerId, count]) => (vector[writerId] ?? 0) >= count);
}

export async function listOwnDrafts(
  { db, actor }: ActorContext,
  evaluationId: string,
): Promise<EvaluationDraft[]> {
  const { stage, content, versionVector, updatedAt } = evaluationDrafts;
  const rows = await db
    .select({ stage, content, versionVector, updatedAt })
    .from(evaluationDrafts)
    .where(
      and(eq(evaluationDrafts.evaluationId, evaluationId), eq(evaluationDrafts.authorId, actor.id)),
    );
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

async function findOwnDraft(context: ActorContext, evaluationId: string, stage: Stage) {
  return (await listOwnDrafts(context, evaluationId)).find((draft) => draft.stage === stage);
}

async function upsertDraft(
  { db, actor, now }: ActorContext,
  evaluationId: string,
  draft: SaveDraftInput,
): Promise<EvaluationDraft> {
  await db
    .insert(evaluationDrafts)
    .values({
      ...draft,
      companyId: actor.companyId,
      evaluationId,
      authorId: actor.id,
      updatedAt: now,
    })
    .onConflictDoUpdate({
      target: [evaluationDrafts.evaluationId, evaluationDrafts.authorId, evaluationDrafts.stage],
      set: { ...draft, updatedAt: now },
    });
  return { ...draft, updatedAt: now.toISOString() };
}

/**
 * Stores a draft that contains every edit of the stored one, and ignores one that adds nothing to it. A client
 * therefore needs no acknowledgement of earlier saves: they may be skipped, repeated or reordered.
 */
export async function saveDraft(
  context: ActorContext,
  evaluationId: string,
  input: SaveDraftInput,
): Promise<EvaluationDraft> {
  const record = await lockEvaluationRecord(context, evaluationId);
  requireAction(context.actor, record, 'submit', { expectedStage: input.stage });

  const stored = await findOwnDraft(context, evaluationId, input.stage);
  if (stored && containsAllEdits(stored.versionVector, input.versionVector)) return stored;
  if (stored && !containsAllEdits(input.versionVector, stored.versionVector)) {
    throw new DomainError(
      'conflict',
      'evaluation_draft_conflict',
      `versionVector is concurrent with that of the stored draft, stage=${input.stage}`,
    );
  }
  return upsertDraft(context, evaluationId, input);
}

/**
 * Makes the submitted input the newest version of the draft. Deleting the draft instead would let another device's
 * older copy replace the submitted input in the form after a send-back.
 */
export async function supersedeDraft(
  context: ActorContext,
  evaluationId: string,
  stage: Stage,
  content: DraftContent,
): Promise<void> {
  const storedVector = (await findOwnDraft(context, evaluationId, stage))?.versionVector ?? {};
  const submissionCount = (storedVector[SUBMISSION_WRITER_ID] ?? 0) + 1;
  const versionVector = { ...storedVector, [SUBMISSION_WRITER_ID]: submissionCount };
  await upsertDraft(context, evaluationId, { stage, content, versionVector });
}
