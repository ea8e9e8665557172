import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { evaluationSummarySchema } from '../evaluations/schemas.js';
import { monthlyScoreSchema } from '../monthly-evaluations/monthly-scores.js';
import { careerEntrySchema, interviewSchema, qualificationSchema } from './record-schemas.js';
import { userFields } from './schemas.js';

export const profileEvaluationSchema = z.object(evaluationSummarySchema.shape).pick({
  id: true,
  periodName: true,
  gradeName: true,
  courseName: true,
  stage: true,
  isCancelled: true,
  weightedScore: true,
  finalRating: true,
});

export const userProfileSchema = z
  .object({
    ...userFields,
    storeName: z.string().nullable(),
    gradeName: z.string().nullable(),
    courseName: z.string().nullable(),
    /** The store's zone, or the company's for a user without a store. */
    timeZone: z.string(),
    joinedDate: dateSchema.nullable(),
    /** For an admin, while the user is `invited`. */
    inviteId: idSchema.nullable(),
    careerEntries: z.array(careerEntrySchema),
    qualifications: z.array(qualificationSchema),
    /** Null when the reader may not see them. */
    interviews: z.array(interviewSchema).nullable(),
    evaluations: z.array(profileEvaluationSchema),
    /** The last six months, oldest first. */
    monthlyScores: z.array(monthlyScoreSchema),
    monthlyAverage: z.number().nullable(),
    /** `edit` covers the details, career entries, qualifications and the access history. */
    allowedActions: z.array(z.enum(['addInterview', 'edit', 'disable', 'enable'])),
  })
  .openapi('UserProfile');

export type UserProfile = z.infer<typeof userProfileSchema>;
