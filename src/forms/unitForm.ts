import { z } from 'zod';
import { nameSchema } from './fields';

/** `timeZone` and `evaluatorId` apply to stores only. */
export const unitFormSchema = z.object({
  name: nameSchema,
  timeZone: z.string().optional(),
  evaluatorId: z.string().nullable().optional(),
});

export type UnitFormValues = z.infer<typeof unitFormSchema>;
