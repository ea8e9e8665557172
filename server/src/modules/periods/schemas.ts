import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  namedReferenceSchema,
  nameSchema,
  searchSchema,
} from '../../http/schemas.js';
import { stageSchema } from '../evaluations/schemas.js';
import { roleSchema } from '../users/schemas.js';
import { periodStatusEnum } from './tables.js';

const MAX_SELECTION_SIZE = 10_000;

const dateFields = {
  start: dateSchema,
  end: dateSchema,
  goalDeadline: dateSchema,
  selfDeadline: dateSchema,
  firstDeadline: dateSchema,
};

/** Counts cover the reader's team, without cancelled evaluations. */
const periodFields = {
  id: idSchema,
  name: z.string(),
  ...dateFields,
  status: z.enum(periodStatusEnum.enumValues),
  evaluationCount: z.int(),
  doneCount: z.int(),
  overdueCount: z.int(),
};

export const periodSchema = z.object(periodFields).openapi('Period');

const stageCountSchema = z
  .object({ stage: stageSchema, count: z.int(), overdueCount: z.int() })
  .openapi('StageCount');

const storeProgressSchema = z
  .object({
    /** Null for the people who have no store. */
    store: z.union([namedReferenceSchema, z.null()]),
    stages: z.array(stageCountSchema),
  })
  .openapi('StoreProgress');

export const periodDetailSchema = z
  .object({
    ...periodFields,
    stages: z.array(stageCountSchema),
    stores: z.array(storeProgressSchema),
    cancelledCount: z.int(),
    /** People who could be added now, and people who could not. Both are 0 unless `enroll` is allowed. */
    missingCount: z.int(),
    excludedCount: z.int(),
    allowedActions: z.array(
      z.enum([
        'edit',
        'enroll',
        'remind',
        'reassign',
        'finalize',
        'calibrate',
        'export',
        'close',
        'reopen',
        'delete',
      ]),
    ),
  })
  .openapi('PeriodDetail');

const periodInputSchema = z.object({ name: nameSchema, ...dateFields });
export const createPeriodSchema = periodInputSchema.extend({ id: idSchema.optional() });
export const updatePeriodSchema = periodInputSchema.partial();

const exclusionReasonSchema = z
  .enum(['not_joined', 'no_evaluator', 'no_grade', 'no_course', 'no_criteria'])
  .openapi('ExclusionReason');

const candidateSchema = z
  .object({
    userId: idSchema,
    userName: z.string(),
    storeName: z.string().nullable(),
    gradeId: idSchema.nullable(),
    gradeName: z.string().nullable(),
    courseId: idSchema.nullable(),
    courseName: z.string().nullable(),
    /** Exactly one of `evaluatorName` and `reason` is null. */
    evaluatorName: z.string().nullable(),
    reason: z.union([exclusionReasonSchema, z.null()]),
  })
  .openapi('PeriodCandidate');

export const candidateQuerySchema = pageQuerySchema.extend({
  group: z.enum(['included', 'excluded']),
});

export const enrollmentSchema = z
  .object({
    createdCount: z.int(),
    excluded: z.array(
      z.object({ userId: idSchema, userName: z.string(), reason: exclusionReasonSchema }),
    ),
  })
  .openapi('PeriodEnrollment');

export const participantSchema = z
  .object({
    /** The evaluation's id. */
    id: idSchema,
    userId: idSchema,
    userName: z.string(),
    storeId: idSchema.nullable(),
    storeName: z.string().nullable(),
    evaluatorId: idSchema,
    evaluatorName: z.string(),
    stage: stageSchema,
    dueDate: dateSchema.nullable(),
    isOverdue: z.boolean(),
    isCancelled: z.boolean(),
    remindedAt: instantSchema.nullable(),
    allowedActions: z.array(z.enum(['remind', 'reassign', 'cancel', 'restore'])),
  })
  .openapi('PeriodParticipant');

export const participantQuerySchema = pageQuerySchema.extend({
  storeId: z.union([idSchema, z.literal('none')]).optional(),
  evaluatorId: idSchema.optional(),
  stage: stageSchema.optional(),
  /** Without it, the list has every evaluation that is not cancelled. */
  status: z.enum(['overdue', 'unfinished', 'cancelled']).optional(),
  search: searchSchema,
});

export const evaluatorOptionSchema = z
  .object({ id: idSchema, name: z.string(), role: roleSchema, unfinishedCount: z.int() })
  .openapi('EvaluatorOption');

export const evaluatorQuerySchema = z.object({ storeId: idSchema.optional() });

const evaluationIdsSchema = z.array(idSchema).min(1).max(MAX_SELECTION_SIZE);

export const reassignSchema = z.object({
  evaluationIds: evaluationIdsSchema,
  evaluatorId: idSchema,
});

/** Without `evaluationIds`, everyone who is late is reminded. */
export const remindSchema = z.object({ evaluationIds: evaluationIdsSchema.optional() });
export const reminderResultSchema = z.object({ recipientCount: z.int() });

export const candidatePageSchema = createPageSchema(candidateSchema);

export type PeriodSummary = z.infer<typeof periodSchema>;
export type PeriodDetail = z.infer<typeof periodDetailSchema>;
export type StageCount = z.infer<typeof stageCountSchema>;
export type CreatePeriodInput = z.infer<typeof createPeriodSchema>;
export type UpdatePeriodInput = z.infer<typeof updatePeriodSchema>;
export type ExclusionReason = z.infer<typeof exclusionReasonSchema>;
export type Candidate = z.infer<typeof candidateSchema>;
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;
export type Enrollment = z.infer<typeof enrollmentSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type ParticipantQuery = z.infer<typeof participantQuerySchema>;
export type EvaluatorOption = z.infer<typeof evaluatorOptionSchema>;
export type ReassignInput = z.infer<typeof reassignSchema>;
