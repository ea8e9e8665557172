import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, instantSchema, namedReferenceSchema, searchSchema } from '../../http/schemas.js';
import { accessActionEnum, accessChangeFields } from './tables.js';

const accessActionSchema = z.enum(accessActionEnum.enumValues).openapi('AccessAction');

const accessChangeSchema = z
  .object({
    field: z.enum(accessChangeFields),
    from: z.string().nullable(),
    to: z.string().nullable(),
  })
  .openapi('AccessChange');

export const accessEventSchema = z
  .object({
    id: z.int(),
    action: accessActionSchema,
    /** Null for the operator's command. */
    actor: z.union([namedReferenceSchema, z.null()]),
    user: namedReferenceSchema,
    changes: z.array(accessChangeSchema),
    createdAt: instantSchema,
  })
  .openapi('AccessEvent');

export const accessEventQuerySchema = pageQuerySchema.extend({
  /** Matches the name or address of the user or of the actor. */
  search: searchSchema,
  userId: idSchema.optional(),
  action: accessActionSchema.optional(),
});

export type AccessEventQuery = z.infer<typeof accessEventQuerySchema>;
