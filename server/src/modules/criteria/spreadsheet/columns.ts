import type { TableColumn, TableRow } from '../../../spreadsheets/table.js';

function describeScoreColumn(score: number) {
  return { headers: [`Score ${score}`, `Level ${score}`, String(score)] } as const;
}

/** In export order. The first header of each column is the one that an export writes. */
export const criteriaColumns = {
  grade: { headers: ['Grade'], isRequired: true },
  course: { headers: ['Course'], isRequired: true },
  title: { headers: ['Title', 'Criterion', 'Criteria', 'Name'], isRequired: true },
  weight: { headers: ['Weight', 'Weighting'], isRequired: true },
  description: { headers: ['Description'] },
  score1: describeScoreColumn(1),
  score2: describeScoreColumn(2),
  score3: describeScoreColumn(3),
  score4: describeScoreColumn(4),
  score5: describeScoreColumn(5),
} as const satisfies Record<string, TableColumn>;

export const SCORE_COLUMN_KEYS = ['score1', 'score2', 'score3', 'score4', 'score5'] as const;

export type ColumnKey = keyof typeof criteriaColumns;
export type CriteriaRow = TableRow<ColumnKey>;
