import { z } from '@hono/zod-openapi';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from '../../http/schemas.js';
import { careerEntryKindEnum } from './tables.js';

const clientIdField = { id: idSchema.optional() };

export const careerEntrySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: z.enum(careerEntryKindEnum.enumValues),
    from: dateSchema,
    to: dateSchema.nullable(),
    storeId: idSchema.nullable(),
    text: z.string(),
  })
  .openapi('CareerEntry');

const careerEntryInputSchema = z.object({
  from: dateSchema,
  to: dateSchema.nullable().optional(),
  storeId: idSchema.nullable().optional(),
  text: createRequiredTextSchema(500),
});
export const createCareerEntrySchema = careerEntryInputSchema.extend(clientIdField);
export const updateCareerEntrySchema = careerEntryInputSchema.partial();

export const expirySchema = z
  .object({
    status: z.enum(['expiring', 'expired']),
    /** In the time zone of the user's store: 0 on the last valid day, negative after it. */
    daysLeft: z.int(),
  })
  .openapi('QualificationExpiry');

export const qualificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    name: z.string(),
    obtained: dateSchema,
    expires: dateSchema.nullable(),
    /** Null while there is nothing to warn about. */
    expiry: z.union([expirySchema, z.null()]),
  })
  .openapi('Qualification');

const qualificationInputSchema = z.object({
  name: nameSchema,
  obtained: dateSchema,
  expires: dateSchema.nullable().optional(),
});
export const createQualificationSchema = qualificationInputSchema.extend(clientIdField);
export const updateQualificationSchema = qualificationInputSchema.partial();

export const interviewSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    interviewerId: idSchema,
    interviewerName: z.string(),
    /** Who edited the interview last, unless that was the interviewer. */
    editorName: z.string().nullable(),
    date: dateSchema,
    topic: z.string(),
    notes: z.string(),
    allowedActions: z.array(z.enum(['edit', 'delete'])),
  })
  .openapi('Interview');

const interviewInputSchema = z.object({
  date: dateSchema,
  topic: createRequiredTextSchema(200),
  notes: createTextSchema(10_000),
});
export const createInterviewSchema = interviewInputSchema.extend(clientIdField);
export const updateInterviewSchema = interviewInputSchema.partial();

export type CareerEntry = z.infer<typeof careerEntrySchema>;
export type CreateCareerEntryInput = z.infer<typeof createCareerEntrySchema>;
export type UpdateCareerEntryInput = z.infer<typeof updateCareerEntrySchema>;
export type Expiry = z.infer<typeof expirySchema>;
export type Qualification = z.infer<typeof qualificationSchema>;
export type CreateQualificationInput = z.infer<typeof createQualificationSchema>;
export type UpdateQualificationInput = z.infer<typeof updateQualificationSchema>;
export type Interview = z.infer<typeof interviewSchema>;
export type CreateInterviewInput = z.infer<typeof createInterviewSchema>;
export type UpdateInterviewInput = z.infer<typeof updateInterviewSchema>;
