import { z } from 'zod';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, createTextSchema } from './fields';

export const videoFormSchema = z.object({
  /** Set once the file is on the server, so that a reopened draft need not upload it again. */
  storagePath: z.string().min(1, { error: () => i18n.t('learning.upload.required') }),
  fileName: z.string(),
  title: createRequiredTextSchema(120),
  category: createRequiredTextSchema(40),
  description: createTextSchema(2000),
  coverPath: z.string().nullable(),
});

export type VideoFormValues = z.infer<typeof videoFormSchema>;
