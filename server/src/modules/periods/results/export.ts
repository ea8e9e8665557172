import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ActorContext } from '../../../context.js';
import { matchAnyId } from '../../../db/queries.js';
import { writeWorkbook, type WorkbookColumn } from '../../../spreadsheets/write-workbook.js';
import { requireRole, type Actor } from '../../auth/actor.js';
import { criteriaVersions } from '../../criteria/tables.js';
import { evaluations, type Evaluation, type Stage } from '../../evaluations/tables.js';
import { selectVisibleFields } from '../../evaluations/visibility.js';
import { stores } from '../../organization/tables.js';
import { users } from '../../users/tables.js';
import { getPeriod } from '../period-lookup.js';
import { firstLevelAuthorId } from './first-level-author.js';

const evaluators = alias(users, 'evaluators');

const stageLabels: Record<Stage, string> = {
  goals: 'Goals',
  self: 'Self-evaluation',
  first: 'First-level',
  final: 'Finalize',
  done: 'Done',
};

const personColumns: WorkbookColumn[] = [
  { header: 'Person', width: 28 },
  { header: 'E-mail', width: 32 },
  { header: 'Store' },
  { header: 'Grade' },
  { header: 'Course' },
];

const resultColumns: WorkbookColumn[] = [
  ...personColumns,
  { header: 'Evaluator', width: 28 },
  { header: 'Stage' },
  { header: 'Self score', format: '0.00' },
  { header: 'First-level score', format: '0.00' },
  { header: 'Final score', format: '0.00' },
  { header: 'Rating', width: 10 },
  { header: 'Default rating' },
  { header: 'Self comment', width: 50 },
  { header: 'First-level comment', width: 50 },
  { header: 'Final comment', width: 50 },
];

const criterionColumns: WorkbookColumn[] = [
  ...personColumns,
  { header: 'Criterion', width: 32 },
  { header: 'Weight', width: 10 },
  { header: 'Self', width: 12 },
  { header: 'First-level', width: 12 },
  { header: 'Final', width: 12 },
];

/** A step that was sent back keeps its old input, which is not a result until it is submitted again. */
function selectSubmittedSteps(actor: Actor, evaluation: Evaluation) {
  const visible = selectVisibleFields(actor, evaluation);
  const selectAtStages = (...stages: Stage[]) =>
    stages.includes(evaluation.stage) ? visible : undefined;
  return {
    self: selectAtStages('first', 'final', 'done'),
    first: selectAtStages('final', 'done'),
    final: selectAtStages('done'),
  };
}

/** One sheet has a row per person. The other has a row per person and criterion, since sets differ by grade. */
export async function exportPeriod(context: ActorContext, periodId: string): Promise<Buffer> {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  await getPeriod(context, periodId);
  const rows = await db
    .select({
      evaluation: evaluations,
      userName: users.displayName,
      email: users.email,
      storeName: stores.name,
      evaluatorName: evaluators.displayName,
    })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(evaluators, eq(evaluators.id, firstLevelAuthorId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .where(eq(evaluations.periodId, periodId))
    .orderBy(stores.order, stores.name, users.displayName);
  const setIds = new Set(rows.map(({ evaluation }) => evaluation.criteriaVersionId));
  const sets = await db
    .select()
    .from(criteriaVersions)
    .where(matchAnyId(criteriaVersions.id, [...setIds]));

  const records = rows.map(({ evaluation, userName, email, storeName, evaluatorName }) => ({
    personCells: [userName, email, storeName, evaluation.gradeName, evaluation.courseName],
    evaluatorName,
    stageLabel: evaluation.cancelledAt ? 'Cancelled' : stageLabels[evaluation.stage],
    criteria: sets.find(({ id }) => id === evaluation.criteriaVersionId)?.criteria ?? [],
    ...selectSubmittedSteps(actor, evaluation),
  }));
  const resultRows = records.map(
    ({ personCells, evaluatorName, stageLabel, self, first, final }) => [
      ...personCells,
      evaluatorName,
      stageLabel,
      self?.selfWeightedScore,
      first?.firstWeightedScore,
      final?.weightedScore,
      final?.finalRating,
      final?.defaultRating,
      self?.comments.self,
      first?.comments.first,
      final?.comments.final,
    ],
  );
  const criterionRows = records.flatMap(({ personCells, criteria, self, first, final }) =>
    criteria.map(({ id, title, weight }) => [
      ...personCells,
      title,
      weight,
      self?.selfScores?.[id],
      first?.firstScores?.[id],
      final?.finalScores?.[id],
    ]),
  );
  return writeWorkbook([
    { name: 'Results', columns: resultColumns, rows: resultRows },
    { name: 'Criteria', columns: criterionColumns, rows: criterionRows },
  ]);
}
