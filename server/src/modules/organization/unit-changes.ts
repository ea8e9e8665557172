import { and, eq, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { getOnlyRow, matchAnyId, matchCompanyRow } from '../../db/queries.js';
import { createFieldError, createUnknownReferenceError, DomainError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import type { CreateUnitInput, Unit, UnitDetail, UpdateUnitInput } from './schemas.js';
import { unitKinds, type UnitKind } from './unit-kinds.js';
import { getUnit, getUnitDetail, listUnits, selectUnitFields } from './unit-queries.js';

export function buildNameErrors(kind: UnitKind): Record<string, DomainError> {
  return {
    [`${kind}s_name_unique`]: createFieldError(
      'name',
      'name_taken',
      `Another ${kind} has this name`,
    ),
  };
}

export function selectNextOrder(kind: UnitKind, companyId: string) {
  const { table } = unitKinds[kind];
  return sql`(select coalesce(max(${table.order}), 0) + 1 from ${table} where ${table.companyId} = ${companyId})`;
}

export async function createUnit(
  { db, actor }: ActorContext,
  kind: 'grade' | 'course',
  input: CreateUnitInput,
): Promise<Unit> {
  requireRole(actor, 'admin');
  const { companyId } = actor;
  const insert = db
    .insert(unitKinds[kind].table)
    .values({ ...input, companyId, order: input.order ?? selectNextOrder(kind, companyId) })
    .returning(selectUnitFields(kind));
  return getOnlyRow(await mapConstraintErrors(insert, buildNameErrors(kind)));
}

export async function updateUnit(
  context: ActorContext,
  kind: UnitKind,
  id: string,
  input: UpdateUnitInput,
): Promise<Unit> {
  const { db, actor, now } = context;
  const unit = await getUnitDetail(context, kind, id);
  if (input.isArchived && unit.activeUserCount > 0) throw createInUseError(kind, unit);

  const { table } = unitKinds[kind];
  const update = db
    .update(table)
    .set({
      name: input.name ?? unit.name,
      order: input.order,
      ...(input.isArchived === undefined ? {} : { archivedAt: input.isArchived ? now : null }),
    })
    .where(matchCompanyRow(table, actor, id));
  await mapConstraintErrors(update, buildNameErrors(kind));
  return getUnit(context, kind, id);
}

export async function deleteUnit(context: ActorContext, kind: UnitKind, id: string): Promise<void> {
  const unit = await getUnitDetail(context, kind, id);
  if (!unit.allowedActions.includes('delete')) throw createInUseError(kind, unit);
  const { table } = unitKinds[kind];
  await context.db.delete(table).where(matchCompanyRow(table, context.actor, id));
}

/** Puts `ids` first, in that order. Units that the client did not know about follow them. */
export async function reorderUnits(
  context: ActorContext,
  kind: UnitKind,
  ids: string[],
): Promise<void> {
  requireRole(context.actor, 'admin');
  const knownIds = (await listUnits(context, kind)).map((unit) => unit.id);
  const unknownId = ids.find((id) => !knownIds.includes(id));
  if (unknownId) throw createUnknownReferenceError('ids', unknownId);

  const orderedIds = [...new Set([...ids, ...knownIds])];
  const { table } = unitKinds[kind];
  await context.db
    .update(table)
    .set({ order: sql`array_position(${sql.param(orderedIds)}::uuid[], ${table.id})` })
    .where(and(eq(table.companyId, context.actor.companyId), matchAnyId(table.id, orderedIds)));
}

function createInUseError(
  kind: UnitKind,
  { activeUserCount, disabledUserCount, recordCount }: UnitDetail,
): DomainError {
  const userCount = activeUserCount + disabledUserCount;
  return new DomainError(
    'conflict',
    'unit_in_use',
    `The ${kind} is in use, userCount=${userCount}, recordCount=${recordCount}`,
    {
      details: { userCount, recordCount },
    },
  );
}
