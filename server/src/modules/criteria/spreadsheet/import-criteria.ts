import { createHash } from 'node:crypto';
import type { ActorContext } from '../../../context.js';
import { runInTransaction } from '../../../db/client.js';
import { createFieldError, DomainError } from '../../../errors.js';
import { readTable } from '../../../spreadsheets/read-table.js';
import { requireRole } from '../../auth/actor.js';
import { listActiveUnits } from '../coverage.js';
import { insertVersions, lockCompanyCriteria } from '../publish.js';
import { listPublishedCriteria } from '../published-criteria.js';
import { assignCriterionIds, getSetId, hasSameContent, indexBySet } from '../rules.js';
import type { Criterion } from '../schemas.js';
import { criteriaColumns, SCORE_COLUMN_KEYS, type ColumnKey, type CriteriaRow } from './columns.js';
import { parseCriteriaRows } from './parse-rows.js';
import type { CriteriaImport, ImportQuery } from './schemas.js';

/** A text column that is absent, or empty in every row, keeps the published text instead of erasing it. */
function createTextFiller(rows: CriteriaRow[]) {
  const hasText = (key: ColumnKey) => rows.some(({ cells }) => cells[key] !== '');
  const hasDescription = hasText('description');
  const hasScore = SCORE_COLUMN_KEYS.map(hasText);
  return (criterion: Criterion, previousCriteria: Criterion[]): Criterion => {
    const previous = previousCriteria.find(({ id }) => id === criterion.id) ?? criterion;
    return {
      ...criterion,
      description: hasDescription ? criterion.description : previous.description,
      levelDescriptions: criterion.levelDescriptions.map((text, index) =>
        hasScore[index] ? text : (previous.levelDescriptions[index] ?? ''),
      ),
    };
  };
}

async function planImport(context: ActorContext, rows: CriteriaRow[]) {
  const { sets, errors } = parseCriteriaRows(rows, {
    grade: await listActiveUnits(context, 'grade'),
    course: await listActiveUnits(context, 'course'),
  });
  const publishedBySet = indexBySet(await listPublishedCriteria(context, context.actor.companyId));

  const fillOmittedText = createTextFiller(rows);
  const plannedSets = (errors.length > 0 ? [] : sets).map((set) => {
    const previous = publishedBySet.get(getSetId(set));
    const previousCriteria = previous?.criteria ?? [];
    const criteria = assignCriterionIds(set.criteria, previousCriteria).map((criterion) =>
      fillOmittedText(criterion, previousCriteria),
    );
    let status: CriteriaImport['sets'][number]['status'] = 'new';
    if (previous) status = hasSameContent(criteria, previousCriteria) ? 'unchanged' : 'changed';
    return { ...set, criteria, previousCriteria, previous, status };
  });
  const fingerprint = createHash('sha256')
    .update(plannedSets.map(({ previous }) => previous?.id).join())
    .digest('hex');

  return {
    result: { sets: plannedSets.map(({ previous, ...set }) => set), errors, fingerprint },
    newVersions: plannedSets.filter(({ status }) => status !== 'unchanged'),
  };
}

/** Publishes every new or changed set of the file, or nothing. `readFile` runs only for an admin. */
export async function importCriteria(
  context: ActorContext,
  { dryRun, expectedFingerprint }: ImportQuery,
  readFile: () => Promise<Buffer>,
): Promise<CriteriaImport> {
  requireRole(context.actor, 'admin');
  const rows = await readTable(await readFile(), criteriaColumns);
  if (dryRun) return (await planImport(context, rows)).result;

  return runInTransaction(context.dependencies.database, async (db) => {
    const transactionContext = { ...context, db };
    await lockCompanyCriteria(transactionContext);
    const { result, newVersions } = await planImport(transactionContext, rows);
    if (result.errors.length > 0) {
      throw createFieldError(
        'file',
        'criteria_import_invalid',
        `The file has invalid rows, errorCount=${result.errors.length}`,
        { errors: result.errors },
      );
    }
    if (expectedFingerprint !== undefined && expectedFingerprint !== result.fingerprint) {
      throw new DomainError(
        'conflict',
        'criteria_import_outdated',
        'A set was published after the preview that gave expectedFingerprint',
      );
    }
    await insertVersions(transactionContext, newVersions);
    return result;
  });
}
