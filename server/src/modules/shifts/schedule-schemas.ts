/** The responses of the board and My shifts. PostgreSQL builds both, and the tests parse them with these schemas. */
import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, instantSchema, monthSchema } from '../../http/schemas.js';
import {
  dayPreferenceSchema,
  myShiftChangeSchema,
  preferenceMonthSchema,
  shiftDetailsSchema,
  shiftMonthSchema,
  shiftSetupSchema,
  shiftWarningSchema,
} from './schemas.js';

const boardShiftSchema = z
  .object({ id: idSchema, ...shiftDetailsSchema.shape, warnings: z.array(shiftWarningSchema) })
  .openapi('BoardShift');

const boardPersonSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    /** Only a person with shifts in the month keeps a row after leaving the store. */
    membership: z.enum(['member', 'disabled', 'transferred']),
    isSubmitted: z.boolean(),
    lastPosition: z.string().nullable(),
    minuteCount: z.int(),
    /** Each distinct answer once, with the days of the month that have it. */
    preferences: z.array(z.object({ preference: dayPreferenceSchema, days: z.array(z.int()) })),
    shifts: z.array(boardShiftSchema),
    /** The shifts that have not started, of a person who has left. They count toward no slot. */
    flaggedShiftIds: z.array(idSchema),
  })
  .openapi('BoardPerson');

const boardDaySchema = z
  .object({
    date: dateSchema,
    /** In the order of `slots`. */
    assignedCounts: z.array(z.int()),
    requiredCounts: z.array(z.int()),
  })
  .openapi('BoardDay');

export const boardSchema = z
  .object({
    shiftMonth: shiftMonthSchema,
    ...shiftSetupSchema.shape,
    days: z.array(boardDaySchema),
    people: z.array(boardPersonSchema),
  })
  .openapi('ShiftBoard');

const myShiftSchema = z
  .object({
    id: idSchema,
    ...shiftDetailsSchema.shape,
    storeName: z.string(),
    startsAt: instantSchema,
    minuteCount: z.int(),
    isChanged: z.boolean(),
  })
  .openapi('MyShift');

export const myShiftsSchema = z
  .object({
    shifts: z.array(myShiftSchema),
    changes: z.array(myShiftChangeSchema),
    preferenceMonths: z.array(preferenceMonthSchema),
    /** The `fromMonth` that adds the next older shifts, or null if there are none. */
    earlierMonth: monthSchema.nullable(),
  })
  .openapi('MyShifts');

export const myShiftsQuerySchema = z.object({ fromMonth: monthSchema.optional() });

export const confirmedMonthSchema = z.object({
  ...shiftMonthSchema.shape,
  understaffedSlotCount: z.int(),
});

export type BoardDay = z.infer<typeof boardDaySchema>;
export type ConfirmedMonth = z.infer<typeof confirmedMonthSchema>;
