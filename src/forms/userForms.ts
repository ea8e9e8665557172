import { z } from 'zod';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, createTextSchema, emailSchema, nameSchema } from './fields';

export const roleSchema = z.enum(['staff', 'manager', 'admin']);

const userDetailsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  role: roleSchema,
  storeId: z.string().nullable(),
  gradeId: z.string().nullable(),
  courseId: z.string().nullable(),
});

type UserDetails = z.infer<typeof userDetailsSchema>;

/** `savedValues` holds the details that the form started from, and is stored with its draft. */
export const userFormSchema = userDetailsSchema.extend({
  savedValues: z.custom<UserDetails>(),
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

/** Keeps the edited fields only, so that saving an old draft undoes no change that another admin has made since. */
export function pickChangedFields({
  savedValues,
  ...values
}: UserFormValues): Partial<UserDetails> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => savedValues[name as keyof typeof values] !== value,
    ),
  );
}
