import { normalizeName } from '../../../names.js';
import { findByName, getSetId, sumWeights } from '../rules.js';
import { maxTextLengths, TOTAL_WEIGHT, type NewCriterion, type SetKey } from '../schemas.js';
import { criteriaColumns, SCORE_COLUMN_KEYS, type ColumnKey, type CriteriaRow } from './columns.js';
import type { RowError } from './schemas.js';

interface NamedUnit {
  id: string;
  name: string;
}

type Units = Record<'grade' | 'course', NamedUnit[]>;

interface RowGroup {
  /** Undefined for the rows whose grade or course is unknown. */
  set?: SetKey & { gradeName: string; courseName: string };
  rows: CriteriaRow[];
}

const maxLengthsByColumn: [ColumnKey, number][] = [
  ['title', maxTextLengths.title],
  ['description', maxTextLengths.description],
  ...SCORE_COLUMN_KEYS.map((key): [ColumnKey, number] => [key, maxTextLengths.levelDescription]),
];

function buildError(
  { rowNumber, cells }: CriteriaRow,
  key: ColumnKey,
  code: RowError['code'],
  value = cells[key].slice(0, maxTextLengths.title),
): RowError {
  return {
    rowNumber,
    column: criteriaColumns[key].headers[0],
    code: cells[key] === '' ? 'cell_empty' : code,
    value,
  };
}

/** Reads `25`, `25%`, `25.0` and `25,0`. Any other text gives NaN. */
function parseNumber(text: string): number {
  const digits = /^\d+(?:[.,]\d{1,2})?(?=\s*%?$)/.exec(text.normalize('NFKC'))?.[0];
  return Number(digits?.replace(',', '.'));
}

/** A cell formatted as a percentage holds 0.25 for 25%, and 1 for a set's only criterion. */
function parseWeights(texts: string[]): number[] {
  const numbers = texts.map(parseNumber);
  const areFractions =
    texts.every((text) => !text.includes('%')) &&
    !numbers.some((number) => (numbers.length === 1 ? number > 1 : number >= 1));
  return areFractions ? numbers.map((number) => Math.round(number * 100)) : numbers;
}

function isValidWeight(weight: number): boolean {
  return Number.isInteger(weight) && weight >= 1 && weight <= TOTAL_WEIGHT;
}

function groupRowsBySet(rows: CriteriaRow[], units: Units) {
  const groups = new Map<string, RowGroup>();
  const errors: RowError[] = [];
  for (const row of rows) {
    const grade = findByName(units.grade, row.cells.grade);
    const course = findByName(units.course, row.cells.course);
    if (!grade) errors.push(buildError(row, 'grade', 'unit_unknown'));
    if (!course) errors.push(buildError(row, 'course', 'unit_unknown'));

    const set = grade &&
      course && {
        gradeId: grade.id,
        courseId: course.id,
        gradeName: grade.name,
        courseName: course.name,
      };
    const groupKey = set ? getSetId(set) : `${row.cells.grade}\n${row.cells.course}`;
    const group = groups.get(groupKey) ?? { set, rows: [] };
    group.rows.push(row);
    groups.set(groupKey, group);
  }
  return { groups: [...groups.values()], errors };
}

function parseGroup({ set, rows }: RowGroup) {
  const weights = parseWeights(rows.map(({ cells }) => cells.weight));
  const seenTitles = new Set<string>();
  const errors: RowError[] = [];

  const criteria = rows.map((row, index): NewCriterion => {
    const { title, description } = row.cells;
    const weight = weights[index] ?? NaN;
    if (title === '') errors.push(buildError(row, 'title', 'cell_empty'));
    else if (set && seenTitles.has(normalizeName(title))) {
      errors.push(buildError(row, 'title', 'title_duplicate'));
    }
    seenTitles.add(normalizeName(title));
    if (!isValidWeight(weight)) errors.push(buildError(row, 'weight', 'weight_invalid'));
    for (const [key, maxLength] of maxLengthsByColumn) {
      if (row.cells[key].length > maxLength) {
        errors.push(buildError(row, key, 'cell_too_long', String(maxLength)));
      }
    }
    const levelDescriptions = SCORE_COLUMN_KEYS.map((key) => row.cells[key]);
    return { title, description, weight, levelDescriptions };
  });

  const [firstRow] = rows;
  const totalWeight = sumWeights(criteria);
  if (set && firstRow && weights.every(isValidWeight) && totalWeight !== TOTAL_WEIGHT) {
    errors.push(buildError(firstRow, 'weight', 'total_invalid', String(totalWeight)));
  }
  return { sets: set ? [{ ...set, criteria }] : [], errors };
}

/** Groups rows into sets, in file order. A wrong total is reported at the first row of its set. */
export function parseCriteriaRows(rows: CriteriaRow[], units: Units) {
  const { groups, errors: unitErrors } = groupRowsBySet(rows, units);
  const results = groups.map(parseGroup);
  return {
    sets: results.flatMap(({ sets }) => sets),
    errors: [...unitErrors, ...results.flatMap(({ errors }) => errors)].sort(
      (a, b) => a.rowNumber - b.rowNumber,
    ),
  };
}
