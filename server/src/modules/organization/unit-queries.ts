import { eq, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow, matchCompanyRow } from '../../db/queries.js';
import {
  createFieldError,
  createNotFoundError,
  createUnknownReferenceError,
} from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { users } from '../users/tables.js';
import type { Unit, UnitDetail } from './schemas.js';
import { unitKinds, type UnitKind } from './unit-kinds.js';

export function selectUnitFields(kind: UnitKind) {
  const { id, name, order, archivedAt } = unitKinds[kind].table;
  return { id, name, order, isArchived: sql<boolean>`${archivedAt} is not null` };
}

export function listUnits({ db, actor }: ActorContext, kind: UnitKind): Promise<Unit[]> {
  const { table } = unitKinds[kind];
  return db
    .select(selectUnitFields(kind))
    .from(table)
    .where(eq(table.companyId, actor.companyId))
    .orderBy(table.order, table.name);
}

async function findUnit(
  { db, actor }: ActorContext,
  kind: UnitKind,
  id: string,
): Promise<Unit | undefined> {
  const { table } = unitKinds[kind];
  const [unit] = await db
    .select(selectUnitFields(kind))
    .from(table)
    .where(matchCompanyRow(table, actor, id));
  return unit;
}

/** Loads a unit named in a path. */
export async function getUnit(context: ActorContext, kind: UnitKind, id: string): Promise<Unit> {
  const unit = await findUnit(context, kind, id);
  if (!unit) throw createNotFoundError(kind, id);
  return unit;
}

/** Loads a unit named in a body as `storeId`, `gradeId` or `courseId`, refusing an archived one. */
export async function getReferencedUnit(
  context: ActorContext,
  kind: UnitKind,
  id: string,
): Promise<Unit> {
  const field = `${kind}Id`;
  const unit = await findUnit(context, kind, id);
  if (!unit) throw createUnknownReferenceError(field, id);
  if (unit.isArchived) {
    throw createFieldError(
      field,
      'unit_archived',
      `The ${kind} is archived, received ${field}=${id}`,
      { name: unit.name },
    );
  }
  return unit;
}

export async function getUnitDetail(
  context: ActorContext,
  kind: UnitKind,
  id: string,
): Promise<UnitDetail> {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  const unit = await getUnit(context, kind, id);
  const { userColumn, recordColumns } = unitKinds[kind];

  const { activeUserCount, disabledUserCount } = getOnlyRow(
    await db
      .select({
        activeUserCount: sql<number>`count(*) filter (where ${users.status} <> 'disabled')::int`,
        disabledUserCount: sql<number>`count(*) filter (where ${users.status} = 'disabled')::int`,
      })
      .from(users)
      .where(eq(userColumn, id)),
  );
  let recordCount = 0;
  for (const column of recordColumns) recordCount += await db.$count(column.table, eq(column, id));

  const allowedActions: UnitDetail['allowedActions'] = [];
  if (unit.isArchived) allowedActions.push('restore');
  else if (activeUserCount === 0) allowedActions.push('archive');
  if (activeUserCount + disabledUserCount + recordCount === 0) allowedActions.push('delete');

  return { ...unit, activeUserCount, disabledUserCount, recordCount, allowedActions };
}
