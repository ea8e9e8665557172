import { z } from '@hono/zod-openapi';
import { idSchema, namedReferenceSchema, nameSchema, timeZoneSchema } from '../../http/schemas.js';

const unitFields = { id: idSchema, name: z.string(), order: z.int(), isArchived: z.boolean() };

export const unitSchema = z.object(unitFields).openapi('Unit');

const storeFields = { ...unitFields, timeZone: z.string(), evaluatorId: idSchema.nullable() };

export const storeSchema = z.object(storeFields).openapi('Store');

const usageFields = {
  /** People who are active or invited. While there are any, the unit cannot be archived. */
  activeUserCount: z.int(),
  disabledUserCount: z.int(),
  /** Evaluations, shift months and other history. */
  recordCount: z.int(),
  allowedActions: z.array(z.enum(['archive', 'restore', 'delete'])),
};

export const unitDetailSchema = z.object({ ...unitFields, ...usageFields }).openapi('UnitDetail');

export const storeDetailSchema = z
  .object({ ...storeFields, ...usageFields, evaluatorCandidates: z.array(namedReferenceSchema) })
  .openapi('StoreDetail');

export const organizationSchema = z
  .object({
    stores: z.array(storeSchema),
    grades: z.array(unitSchema),
    courses: z.array(unitSchema),
  })
  .openapi('Organization');

const orderSchema = z.int().min(0).max(100_000);

export const createUnitSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  order: orderSchema.optional(),
});
export const createStoreSchema = createUnitSchema.extend({ timeZone: timeZoneSchema.optional() });

export const updateUnitSchema = z
  .object({ name: nameSchema, order: orderSchema, isArchived: z.boolean() })
  .partial();
export const updateStoreSchema = updateUnitSchema.extend({
  timeZone: timeZoneSchema.optional(),
  evaluatorId: idSchema.nullable().optional(),
});

export const reorderUnitsSchema = z.object({ ids: z.array(idSchema).max(5000) });

export type Unit = z.infer<typeof unitSchema>;
export type UnitDetail = z.infer<typeof unitDetailSchema>;
export type StoreSummary = z.infer<typeof storeSchema>;
export type StoreDetail = z.infer<typeof storeDetailSchema>;
export type Organization = z.infer<typeof organizationSchema>;
export type CreateUnitInput = z.infer<typeof createUnitSchema>;
export type CreateStoreInput = z.infer<typeof createStoreSchema>;
export type UpdateUnitInput = z.infer<typeof updateUnitSchema>;
export type UpdateStoreInput = z.infer<typeof updateStoreSchema>;
