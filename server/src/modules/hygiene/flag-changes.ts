import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { formatDate } from '../../dates.js';
import { getOnlyRow, matchCompanyRow } from '../../db/queries.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { canManageStore, requireRole } from '../auth/actor.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { matchStoreManagers } from '../users/roles.js';
import { users } from '../users/tables.js';
import type { buildAuthorValues } from './authors.js';
import { loadFlags, type FlagView } from './flag-queries.js';
import type { CreateFollowUpInput } from './schemas.js';
import { hygieneFlags, hygieneFollowUps, type HygieneItem, type HygieneResult } from './tables.js';

interface Report {
  check: { id: string; storeId: string; storeName: string; date: string };
  items: HygieneItem[];
  results: Record<string, HygieneResult>;
  author: ReturnType<typeof buildAuthorValues>;
}

/** Flags each NG result and tells the store's managers. A flag that was already resolved is reopened. */
export async function raiseFlags(context: ActorContext, report: Report): Promise<void> {
  const { db, actor, now } = context;
  const { companyId } = actor;
  const { check, results, author } = report;
  const ngItems = report.items.filter((item) => results[item.id]?.ok === false);
  if (ngItems.length === 0) return;

  const flags = await db
    .insert(hygieneFlags)
    .values(
      ngItems.map((item) => ({
        companyId,
        storeId: check.storeId,
        date: check.date,
        checkId: check.id,
        itemId: item.id,
        item,
      })),
    )
    .onConflictDoUpdate({
      target: [hygieneFlags.checkId, hygieneFlags.itemId],
      set: { resolvedAt: null },
    })
    .returning({ id: hygieneFlags.id, itemId: hygieneFlags.itemId });

  await db.insert(hygieneFollowUps).values(
    flags.map(({ id, itemId }) => ({
      ...author,
      companyId,
      flagId: id,
      action: 'reported' as const,
      note: results[itemId]?.note ?? '',
      reading: results[itemId]?.reading,
      photoPath: results[itemId]?.photoPath,
      createdAt: now,
    })),
  );
  await notifyReviewers(context, report, ngItems.length);
}

/** The store's managers review its flags, or the admins when it has none. */
async function notifyReviewers(context: ActorContext, { check, author }: Report, ngCount: number) {
  const { db, actor } = context;
  const candidates = await db
    .select({ id: users.id, role: users.role })
    .from(users)
    .where(matchStoreManagers(actor.companyId, check.storeId));
  const managers = candidates.filter((user) => user.role === 'manager');
  const reviewers = managers.length > 0 ? managers : candidates;

  await sendNotifications(
    context,
    reviewers
      // A manager whose account is signed in on the shared tablet has not seen the check.
      .filter((user) => user.id !== actor.id || author.isFromSharedTablet)
      .map((user) => ({
        userId: user.id,
        title: `Hygiene: ${ngCount} ${ngCount === 1 ? 'item' : 'items'} flagged`,
        body: `The ${formatDate(check.date)} check at ${check.storeName} needs a follow-up.`,
        subjectType: 'hygiene_check',
        subjectId: check.id,
      })),
  );
}

export async function addFollowUp(
  context: ActorContext,
  flagId: string,
  { action, note }: CreateFollowUpInput,
): Promise<FlagView> {
  const { db, actor, now } = context;
  requireRole(actor, 'manager', 'admin');
  const [flag] = await db
    .select()
    .from(hygieneFlags)
    .where(matchCompanyRow(hygieneFlags, actor, flagId))
    .for('update');
  if (!flag || !canManageStore(actor, flag.storeId)) {
    throw createNotFoundError('Hygiene flag', flagId);
  }
  if (action === 'noted' && note === '') {
    throw createFieldError('note', 'validation_failed', 'note is required for action=noted');
  }

  // Two people may resolve one flag while offline. The second changes nothing, and only their note is kept.
  const changesState = action === (flag.resolvedAt ? 'reopened' : 'resolved');
  if (changesState) {
    await db
      .update(hygieneFlags)
      .set({ resolvedAt: action === 'resolved' ? now : null })
      .where(eq(hygieneFlags.id, flagId));
  }
  if (changesState || note !== '') {
    await db.insert(hygieneFollowUps).values({
      companyId: actor.companyId,
      flagId,
      userId: actor.id,
      action: changesState ? action : 'noted',
      note,
      createdAt: now,
    });
  }
  return getOnlyRow(await loadFlags(context, eq(hygieneFlags.id, flagId)));
}
