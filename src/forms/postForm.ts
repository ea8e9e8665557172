import { z } from 'zod';
import { createRequiredTextSchema } from './fields';

export const MAX_POST_PHOTO_COUNT = 10;

export const postFormSchema = z.object({
  title: createRequiredTextSchema(120),
  body: createRequiredTextSchema(10_000),
  photoPaths: z.array(z.string()),
  storeId: z.string().nullable(),
});

export type PostFormValues = z.infer<typeof postFormSchema>;
