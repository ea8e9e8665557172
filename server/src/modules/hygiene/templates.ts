import { randomUUID } from 'node:crypto';
import { and, desc, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { acquireTransactionLock, getOnlyRow, matchAnyId } from '../../db/queries.js';
import { createFieldError, createUnknownReferenceError, DomainError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { stores, type Store } from '../organization/tables.js';
import { DEFAULT_CUTOFF_TIME } from './hygiene-date.js';
import type { SaveTemplateInput, TemplateView } from './schemas.js';
import { getAccessibleStore } from './store-access.js';
import { hygieneTemplates, type HygieneTemplate } from './tables.js';

/** Without `version`, finds the current template. */
export async function findTemplate(
  db: Database,
  storeId: string,
  version?: number,
): Promise<HygieneTemplate | undefined> {
  const [template] = await db
    .select()
    .from(hygieneTemplates)
    .where(
      and(
        eq(hygieneTemplates.storeId, storeId),
        version === undefined ? undefined : eq(hygieneTemplates.version, version),
      ),
    )
    .orderBy(desc(hygieneTemplates.version))
    .limit(1);
  return template;
}

export function buildTemplateView(store: Store, template?: HygieneTemplate): TemplateView {
  return {
    id: template?.id ?? null,
    storeId: store.id,
    storeName: store.name,
    version: template?.version ?? 0,
    cutoffTime: template?.cutoffTime ?? DEFAULT_CUTOFF_TIME,
    closedWeekdays: template?.closedWeekdays ?? [],
    items: template?.items ?? [],
  };
}

export async function getTemplate(context: ActorContext, storeId: string): Promise<TemplateView> {
  const store = await getAccessibleStore(context, storeId);
  return buildTemplateView(store, await findTemplate(context.db, storeId));
}

/** One lock for the company, because a copy numbers new versions of many stores at once. */
function lockTemplates({ db, actor }: ActorContext): Promise<void> {
  return acquireTransactionLock(db, `hygiene-templates:${actor.companyId}`);
}

export function createNoTemplateError(storeId: string): DomainError {
  return createFieldError(
    'storeId',
    'hygiene_no_template',
    `The store has no hygiene template, received storeId=${storeId}`,
  );
}

export async function saveTemplate(
  context: ActorContext,
  storeId: string,
  input: SaveTemplateInput,
): Promise<TemplateView> {
  const { db, actor, now } = context;
  requireRole(actor, 'admin');
  await lockTemplates(context);
  const current = await getTemplate(context, storeId);
  if (input.expectedId !== undefined && input.expectedId !== current.id) {
    throw new DomainError(
      'conflict',
      'hygiene_template_changed',
      `The current template has id=${current.id}, received expectedId=${input.expectedId}`,
    );
  }

  const items = input.items.map((item) => ({ ...item, id: item.id ?? randomUUID() }));
  if (new Set(items.map((item) => item.id)).size < items.length) {
    throw createFieldError('items', 'validation_failed', 'Item ids must be unique');
  }

  const values = {
    version: current.version + 1,
    items,
    cutoffTime: input.cutoffTime ?? current.cutoffTime,
    closedWeekdays: input.closedWeekdays ?? current.closedWeekdays,
  };
  const { id } = getOnlyRow(
    await db
      .insert(hygieneTemplates)
      .values({ ...values, id: input.id, companyId: actor.companyId, storeId, createdAt: now })
      .returning({ id: hygieneTemplates.id }),
  );
  return { ...current, ...values, id };
}

/** Replaces the items of each target store. A target keeps its own cutoff and closed weekdays. */
export async function copyTemplate(
  context: ActorContext,
  sourceStoreId: string,
  storeIds: string[],
): Promise<void> {
  const { db, actor, now } = context;
  requireRole(actor, 'admin');
  await lockTemplates(context);
  const source = await getTemplate(context, sourceStoreId);
  if (source.id === null) throw createNoTemplateError(sourceStoreId);

  const targets = await db
    .selectDistinctOn([stores.id], {
      storeId: stores.id,
      version: hygieneTemplates.version,
      cutoffTime: hygieneTemplates.cutoffTime,
      closedWeekdays: hygieneTemplates.closedWeekdays,
    })
    .from(stores)
    .leftJoin(hygieneTemplates, eq(hygieneTemplates.storeId, stores.id))
    .where(and(eq(stores.companyId, actor.companyId), matchAnyId(stores.id, storeIds)))
    .orderBy(stores.id, desc(hygieneTemplates.version));
  const unknownId = storeIds.find((id) => !targets.some((target) => target.storeId === id));
  if (unknownId) throw createUnknownReferenceError('storeIds', unknownId);

  await db.insert(hygieneTemplates).values(
    targets.map(({ storeId, version, cutoffTime, closedWeekdays }) => ({
      companyId: actor.companyId,
      storeId,
      version: (version ?? 0) + 1,
      items: source.items,
      cutoffTime: cutoffTime ?? source.cutoffTime,
      closedWeekdays: closedWeekdays ?? [],
      createdAt: now,
    })),
  );
}
