import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  timeSchema,
} from '../../http/schemas.js';
import { shiftMonthStatuses } from './month-status.js';

const timeRangeFields = { start: timeSchema, end: timeSchema };

function hasDistinctNames(names: string[]): boolean {
  return new Set(names.map((name) => name.toLowerCase())).size === names.length;
}

const slotSchema = z
  .object({
    name: createRequiredTextSchema(30),
    ...timeRangeFields,
    headcounts: z
      .array(z.int().min(0).max(99))
      .length(7)
      .openapi({ description: 'The required number of people by weekday, from Sunday.' }),
  })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'end must differ from start' })
  .openapi('ShiftSlot');

export const shiftSetupSchema = z
  .object({
    slots: z
      .array(slotSchema)
      .max(8)
      .refine((slots) => hasDistinctNames(slots.map(({ name }) => name)), {
        error: 'Slot names must be distinct',
      }),
    positions: z
      .array(createRequiredTextSchema(30))
      .max(20)
      .refine(hasDistinctNames, { error: 'positions must be distinct' }),
  })
  .openapi('ShiftSetup');

export const saveShiftSetupSchema = z.object({
  ...shiftSetupSchema.shape,
  /** The set-up that was edited. The save is refused if the stored one differs from it. */
  expectedSetup: shiftSetupSchema.optional(),
});

export const shiftMonthSchema = z
  .object({
    id: idSchema,
    storeId: idSchema,
    storeName: z.string(),
    timeZone: z.string(),
    month: monthSchema,
    prefDeadline: dateSchema,
    status: z.enum(shiftMonthStatuses),
    remindedAt: instantSchema.nullable(),
    memberCount: z.int(),
    submittedCount: z.int(),
    shiftCount: z.int(),
    allowedActions: z.array(z.enum(['remind', 'moveDeadline', 'confirm', 'delete'])),
  })
  .openapi('ShiftMonth');

export const shiftMonthQuerySchema = pageQuerySchema.extend({ storeId: idSchema.optional() });
export const openShiftMonthSchema = z.object({
  id: idSchema.optional(),
  storeId: idSchema,
  month: monthSchema,
  prefDeadline: dateSchema,
});
export const moveDeadlineSchema = z.object({ prefDeadline: dateSchema });

export const dayPreferenceSchema = z
  .object({
    kind: z.enum(['available', 'off', 'unavailable']),
    start: timeSchema.optional(),
    end: timeSchema.optional(),
  })
  .refine(
    ({ kind, start, end }) =>
      start && end ? kind === 'available' && start !== end : !start && !end,
    { error: 'start and end must be given together, differ, and belong to kind=available' },
  )
  .openapi('ShiftDayPreference');

export const submitPreferenceSchema = z.object({ days: z.record(dateSchema, dayPreferenceSchema) });

export const preferenceMonthSchema = shiftMonthSchema
  .pick({ id: true, month: true, prefDeadline: true, status: true })
  .extend({ submittedAt: instantSchema.nullable() })
  .openapi('ShiftPreferenceMonth');

export const preferenceSchema = z
  .object({
    /** Null, with no `days`, until the person submits. */
    id: idSchema.nullable(),
    shiftMonthId: idSchema,
    userId: idSchema,
    ...submitPreferenceSchema.shape,
    ...preferenceMonthSchema.omit({ id: true }).shape,
    storeName: z.string(),
    slots: z.array(z.object({ name: z.string(), ...timeRangeFields })),
    /** The usual answer of the person's latest earlier month by weekday, from Sunday. */
    weeklyPattern: z.array(z.union([dayPreferenceSchema, z.null()])),
    allowedActions: z.array(z.enum(['submit'])),
  })
  .openapi('ShiftPreference');

export const shiftDetailsSchema = z
  .object({ date: dateSchema, ...timeRangeFields, position: createTextSchema(30) })
  .openapi('ShiftDetails');

export const shiftWarningSchema = z
  .enum(['preferred_off', 'unavailable', 'outside_availability', 'short_rest'])
  .openapi('ShiftWarning');

export const shiftPreviewSchema = z.object({
  minuteCount: z.int(),
  warnings: z.array(shiftWarningSchema),
});

const assignmentSchema = z.object({ userId: idSchema, ...shiftDetailsSchema.shape });

export const createShiftSchema = assignmentSchema.extend({
  id: idSchema.optional(),
  shiftMonthId: idSchema,
});
export const updateShiftSchema = assignmentSchema.partial();
export const shiftPreviewQuerySchema = createShiftSchema.omit({ position: true });

export const shiftSchema = createShiftSchema
  .extend({ id: idSchema, ...shiftPreviewSchema.shape })
  .openapi('Shift');

export const copyShiftsSchema = z.object({
  /** The first of `dayCount` days. They may lie in another month of the store. */
  sourceDate: dateSchema,
  dayCount: z.int().min(1).max(7),
  /** The first day of each copy. */
  targetDates: z.array(dateSchema).min(1).max(31),
  /** Leaves out the shifts that would go against a preference. */
  respectsPreferences: z.boolean().default(true),
});

export const copyPreviewQuerySchema = copyShiftsSchema.extend({
  dayCount: z.coerce.number().pipe(copyShiftsSchema.shape.dayCount),
  targetDates: z
    .string()
    .transform((dates) => dates.split(','))
    .pipe(copyShiftsSchema.shape.targetDates)
    .openapi({ description: 'Dates separated by commas.' }),
  respectsPreferences: booleanQuerySchema.default(true),
});

export const copyResultSchema = z
  .object({
    copiedCount: z.int(),
    skipped: z.array(
      z.object({
        displayName: z.string(),
        date: dateSchema,
        ...timeRangeFields,
        reason: z.enum([
          'outside_month',
          'left_store',
          'invalid_length',
          'overlap',
          'preferred_off',
          'unavailable',
          'outside_availability',
        ]),
      }),
    ),
  })
  .openapi('ShiftCopyResult');

const changedShiftSchema = z.union([shiftDetailsSchema, z.null()]);

export const myShiftChangeSchema = z
  .object({
    id: z.int(),
    before: changedShiftSchema,
    after: changedShiftSchema,
    createdAt: instantSchema,
  })
  .openapi('MyShiftChange');

export const shiftChangeSchema = z
  .object({
    ...myShiftChangeSchema.shape,
    actorName: z.string(),
    beforeUserName: z.string().nullable(),
    afterUserName: z.string().nullable(),
  })
  .openapi('ShiftChange');

export type SaveShiftSetupInput = z.infer<typeof saveShiftSetupSchema>;
export type ShiftSetup = z.infer<typeof shiftSetupSchema>;
export type ShiftMonth = z.infer<typeof shiftMonthSchema>;
export type ShiftMonthQuery = z.infer<typeof shiftMonthQuerySchema>;
export type OpenShiftMonthInput = z.infer<typeof openShiftMonthSchema>;
export type Preference = z.infer<typeof preferenceSchema>;
export type ShiftWarning = z.infer<typeof shiftWarningSchema>;
export type ShiftPreview = z.infer<typeof shiftPreviewSchema>;
export type ShiftPreviewQuery = z.infer<typeof shiftPreviewQuerySchema>;
export type CreateShiftInput = z.infer<typeof createShiftSchema>;
export type UpdateShiftInput = z.infer<typeof updateShiftSchema>;
export type ShiftResponse = z.infer<typeof shiftSchema>;
export type CopyShiftsInput = z.infer<typeof copyShiftsSchema>;
export type CopyResult = z.infer<typeof copyResultSchema>;
export type ShiftChange = z.infer<typeof shiftChangeSchema>;
