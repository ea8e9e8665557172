import { z } from '@hono/zod-openapi';
import { booleanQuerySchema } from '../../../http/schemas.js';
import { criterionSchema, setKeySchema } from '../schemas.js';

export const importQuerySchema = z.object({
  dryRun: booleanQuerySchema.optional(),
  /** From the preview. The import is refused if one of its sets was published since. */
  expectedFingerprint: z.string().max(64).optional(),
});

const rowErrorSchema = z
  .object({
    rowNumber: z.int(),
    code: z.enum([
      'cell_empty',
      'cell_too_long',
      'unit_unknown',
      'weight_invalid',
      'title_duplicate',
      'total_invalid',
    ]),
    /** The header of the cell's column. */
    column: z.string(),
    /** The cell's text. For `cell_too_long` it is the maximum length, and for `total_invalid` the total. */
    value: z.string(),
  })
  .openapi('CriteriaRowError');

export const criteriaImportSchema = z
  .object({
    /** Empty while there are errors. */
    sets: z.array(
      setKeySchema.extend({
        gradeName: z.string(),
        courseName: z.string(),
        status: z.enum(['new', 'changed', 'unchanged']),
        criteria: z.array(criterionSchema),
        previousCriteria: z.array(criterionSchema),
      }),
    ),
    errors: z.array(rowErrorSchema),
    fingerprint: z.string(),
  })
  .openapi('CriteriaImport');

export type ImportQuery = z.infer<typeof importQuerySchema>;
export type RowError = z.infer<typeof rowErrorSchema>;
export type CriteriaImport = z.infer<typeof criteriaImportSchema>;
