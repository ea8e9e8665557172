import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.js';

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

export type Criterion = z.infer<typeof criterionSchema>;
