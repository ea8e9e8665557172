import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  namedReferenceSchema,
  versionSchema,
} from '../../http/schemas.js';

export const TOTAL_WEIGHT = 100;
/** Each weight is at least 1. */
const MAX_CRITERION_COUNT = TOTAL_WEIGHT;
export const maxTextLengths = { title: 100, description: 1000, levelDescription: 500 };

export const criterionSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    weight: z.int(),
    /** What scores 1 to 5 mean, in order. An undescribed score is an empty string. */
    levelDescriptions: z.array(z.string()).length(5),
  })
  .openapi('Criterion');

/** Normalized as the spreadsheet reader normalizes cells, so that an export imports unchanged. */
function createCriterionTextSchema(maxLength: number) {
  return createTextSchema(maxLength).overwrite((text) =>
    text.replace(/\r\n?/g, '\n').normalize('NFC'),
  );
}

const newCriterionSchema = z.object({
  id: idSchema.optional(),
  title: createCriterionTextSchema(maxTextLengths.title).min(1),
  description: createCriterionTextSchema(maxTextLengths.description).default(''),
  weight: z.int().min(1).max(TOTAL_WEIGHT),
  levelDescriptions: z
    .array(createCriterionTextSchema(maxTextLengths.levelDescription))
    .length(5)
    .default(['', '', '', '', '']),
});

export const setKeySchema = z.object({ gradeId: idSchema, courseId: idSchema });

export const publishCriteriaSchema = z.object({
  expectedVersion: versionSchema,
  criteria: z.array(newCriterionSchema).min(1).max(MAX_CRITERION_COUNT),
});

const draftCriterionSchema = newCriterionSchema.extend({
  id: idSchema,
  title: createCriterionTextSchema(maxTextLengths.title),
  weight: z.int().min(0).max(TOTAL_WEIGHT),
});

export const saveCriteriaDraftSchema = z.object({
  /** The published version that the draft started from, or 0. */
  baseVersion: versionSchema,
  /** The `revision` of the stored draft that the client last read. */
  expectedRevision: idSchema.optional(),
  criteria: z.array(draftCriterionSchema).max(MAX_CRITERION_COUNT),
});

const allowedActionsSchema = z.array(z.enum(['edit']));

export const criteriaSetSchema = setKeySchema
  .extend({
    gradeName: z.string(),
    courseName: z.string(),
    /** 0, with no criteria, until the set is first published. */
    version: z.int(),
    criteria: z.array(criterionSchema),
    authorName: z.string().nullable(),
    publishedAt: instantSchema.nullable(),
    /** The actor's own. */
    draft: z
      .object({ baseVersion: z.int(), revision: idSchema, criteria: z.array(criterionSchema) })
      .nullable(),
    /** Unfinished evaluations of open periods. 0 for a manager. */
    inProgressEvaluationCount: z.int(),
    allowedActions: allowedActionsSchema,
  })
  .openapi('CriteriaSet');

const criteriaCellSchema = setKeySchema
  .extend({
    version: z.int(),
    criterionCount: z.int(),
    /** Null when the actor has no draft of the set. */
    draft: z.object({ revision: idSchema, criterionCount: z.int() }).nullable(),
    /** Active and invited people: the company's for an admin, the store's for a manager. */
    userCount: z.int(),
  })
  .openapi('CriteriaCell');

export const criteriaCoverageSchema = z
  .object({
    grades: z.array(namedReferenceSchema),
    courses: z.array(namedReferenceSchema),
    cells: z.array(criteriaCellSchema),
    uncoveredUserCount: z.int(),
    allowedActions: allowedActionsSchema,
  })
  .openapi('CriteriaCoverage');

export const criteriaHistoryEntrySchema = z
  .object({
    version: z.int(),
    authorName: z.string(),
    publishedAt: instantSchema,
    criteria: z.array(criterionSchema),
  })
  .openapi('CriteriaHistoryEntry');

export const criteriaTemplateSchema = z
  .object({
    newGradeNames: z.array(z.string()),
    newCourseNames: z.array(z.string()),
    sets: z.array(
      z.object({
        gradeName: z.string(),
        courseName: z.string(),
        criteria: z.array(criterionSchema),
        /** Applying the template publishes only the `missing` sets. */
        status: z.enum(['missing', 'published', 'archived']),
      }),
    ),
  })
  .openapi('CriteriaTemplate');

export const appliedTemplateSchema = z.object({ publishedSetCount: z.int() });

const myCriterionSchema = criterionSchema
  .extend({
    latestScore: z.object({ score: z.int(), periodName: z.string() }).nullable(),
  })
  .openapi('MyCriterion');

export const myCriteriaSchema = z
  .object({
    gradeName: z.string().nullable(),
    courseName: z.string().nullable(),
    criteria: z.array(myCriterionSchema),
    /** The nearest higher grade with published criteria in the same course. */
    nextGrade: z
      .object({
        gradeName: z.string(),
        /** `currentWeight` is null for a criterion that the current grade lacks. */
        criteria: z.array(criterionSchema.extend({ currentWeight: z.int().nullable() })),
      })
      .nullable(),
  })
  .openapi('MyCriteria');

export type Criterion = z.infer<typeof criterionSchema>;
export type NewCriterion = z.infer<typeof newCriterionSchema>;
export type SetKey = z.infer<typeof setKeySchema>;
export type PublishCriteriaInput = z.infer<typeof publishCriteriaSchema>;
export type SaveCriteriaDraftInput = z.infer<typeof saveCriteriaDraftSchema>;
export type CriteriaSet = z.infer<typeof criteriaSetSchema>;
export type CriteriaCoverage = z.infer<typeof criteriaCoverageSchema>;
export type CriteriaHistoryEntry = z.infer<typeof criteriaHistoryEntrySchema>;
export type CriteriaTemplate = z.infer<typeof criteriaTemplateSchema>;
export type MyCriteria = z.infer<typeof myCriteriaSchema>;
