import { z } from 'zod';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, createTextSchema, emailSchema, nameSchema } from './fields';

const userDetailsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  role: z.enum(['staff', 'manager', 'admin']),
  storeId: z.string().nullable(),
  gradeId: z.string().nullable(),
  courseId: z.string().nullable(),
});

/** `savedValues` holds the details that the form started from, and is stored with its draft. */
export const userFormSchema = userDetailsSchema.extend({
  savedValues: z.custom<z.infer<typeof userDetailsSchema>>(),
});

export const interviewFormSchema = z.object({
  date: z.string(),
  topic: createRequiredTextSchema(200),
  notes: createTextSchema(10_000),
});

export const qualificationFormSchema = z
  .object({ name: nameSchema, obtained: z.string(), expires: z.string().nullable() })
  .refine(({ obtained, expires }) => expires === null || expires >= obtained, {
    path: ['expires'],
    error: () => i18n.t('errors.expires_before_obtained'),
  });

export const careerEntryFormSchema = z
  .object({
    text: createRequiredTextSchema(500),
    from: z.string(),
    to: z.string().nullable(),
    storeId: z.string().nullable(),
  })
  .refine(({ from, to }) => to === null || to >= from, {
    path: ['to'],
    error: () => i18n.t('errors.career_ends_before_start'),
  });

export type UserFormValues = z.infer<typeof userFormSchema>;
export type InterviewFormValues = z.infer<typeof interviewFormSchema>;
export type QualificationFormValues = z.infer<typeof qualificationFormSchema>;
export type CareerEntryFormValues = z.infer<typeof careerEntryFormSchema>;
