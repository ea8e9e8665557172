import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { acquireTransactionLock, getOnlyRow } from '../../db/queries.js';
import {
  createFieldError,
  createNotFoundError,
  createUnknownReferenceError,
  DomainError,
} from '../../errors.js';
import { holdMedia } from '../media/holding.js';
import { buildAuthorValues, formatAuthor } from './authors.js';
import { attachFlags, loadCheck, loadChecks, type CheckView } from './check-queries.js';
import { raiseFlags } from './flag-changes.js';
import { getHygieneDate } from './hygiene-date.js';
import { decideResults } from './results.js';
import type { CreateCheckInput, Submission } from './schemas.js';
import { canAccessStore, findAccessibleStore } from './store-access.js';
import { hygieneChecks, type HygieneTemplate } from './tables.js';
import { createNoTemplateError, findTemplate } from './templates.js';

async function getSubmittedTemplate(
  { db }: ActorContext,
  storeId: string,
  version: number | undefined,
): Promise<HygieneTemplate> {
  const template = await findTemplate(db, storeId, version);
  if (template) return template;
  throw version === undefined
    ? createNoTemplateError(storeId)
    : createUnknownReferenceError('templateVersion', String(version));
}

async function createDuplicateError(context: ActorContext, { storeId, date }: CreateCheckInput) {
  const existing = getOnlyRow(
    await loadChecks(
      context,
      and(eq(hygieneChecks.storeId, storeId), eq(hygieneChecks.date, date)),
    ),
  );
  return new DomainError(
    'conflict',
    'hygiene_check_exists',
    `The store already has a check for this day, received date=${date}`,
    { details: { checkId: existing.id, submitterName: formatAuthor(existing.author) } },
  );
}

/** The check holds the photos of its results and of its flags' follow-ups. */
async function holdPhotos(context: ActorContext, check: CheckView): Promise<void> {
  const entries = [
    ...Object.values(check.results),
    ...check.flags.flatMap((flag) => flag.followUps),
  ];
  await holdMedia(context, {
    holderId: `hygiene_check:${check.id}`,
    kind: 'photo',
    storagePaths: entries.flatMap(({ photoPath }) => photoPath ?? []),
    field: 'results',
  });
}

export async function createCheck(context: ActorContext, input: CreateCheckInput) {
  const { db, actor, now } = context;
  const { storeId, date } = input;
  const store = await findAccessibleStore(context, storeId);
  if (!store) throw createUnknownReferenceError('storeId', storeId);

  const { cutoffTime } = await getSubmittedTemplate(context, storeId, undefined);
  const today = getHygieneDate(now, store.timeZone, cutoffTime);
  if (date > today) {
    throw createFieldError(
      'date',
      'hygiene_future_date',
      `date must not be after the hygiene day ${today}, received date=${date}`,
    );
  }

  const template = await getSubmittedTemplate(context, storeId, input.templateVersion);
  const results = decideResults(template.items, input.results);
  const author = buildAuthorValues(actor, input);
  const [inserted] = await db
    .insert(hygieneChecks)
    .values({
      ...author,
      id: input.id,
      companyId: actor.companyId,
      storeId,
      date,
      templateId: template.id,
      results,
      isLate: date < today,
      submittedAt: now,
    })
    .onConflictDoNothing({ target: [hygieneChecks.storeId, hygieneChecks.date] })
    .returning({ id: hygieneChecks.id });
  if (!inserted) throw await createDuplicateError(context, input);

  const check = await loadCheck(context, inserted.id);
  await raiseFlags(context, { check, items: template.items, results, author });
  const checkView = await attachFlags(context, check);
  await holdPhotos(context, checkView);
  return checkView;
}

/** Adds the NG results of a second check, which was refused as a duplicate, to the day's check as follow-ups. */
export async function reportResults(
  context: ActorContext,
  checkId: string,
  input: Submission,
): Promise<void> {
  const check = await loadCheck(context, checkId);
  if (!canAccessStore(context.actor, check.storeId)) {
    throw createNotFoundError('Hygiene check', checkId);
  }

  const template = await getSubmittedTemplate(context, check.storeId, input.templateVersion);
  const items = template.items.filter((item) => item.id in input.results);
  const results = decideResults(items, input.results);
  if (items.length === 0 || Object.values(results).some((result) => result.ok)) {
    throw createFieldError('results', 'validation_failed', 'Expected one or more results, all NG');
  }
  const author = buildAuthorValues(context.actor, input);
  // Without the lock, each of two concurrent reports would release the other's photos.
  await acquireTransactionLock(context.db, `hygiene-check:${checkId}`);
  await raiseFlags(context, { check, items, results, author });
  await holdPhotos(context, await attachFlags(context, check));
}
