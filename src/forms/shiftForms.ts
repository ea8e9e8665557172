import { z } from 'zod';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, createTextSchema } from './fields';

export const MAX_SLOT_COUNT = 8;
export const MAX_POSITION_COUNT = 20;
export const MAX_HEADCOUNT = 99;
const MAX_NAME_LENGTH = 30;

export const defaultSlot = {
  name: '',
  start: '11:00',
  end: '15:00',
  headcounts: [2, 2, 2, 2, 2, 2, 2],
};

export const timeRangeSchema = z
  .object({ start: z.string(), end: z.string() })
  .refine(({ start, end }) => start !== end, {
    path: ['end'],
    error: () => i18n.t('shifts.sameTimes'),
  });

export const shiftFormSchema = timeRangeSchema.safeExtend({
  userId: z.string(),
  position: createTextSchema(MAX_NAME_LENGTH),
});

function createUniqueNameSchema(takenNames: string[]) {
  return createRequiredTextSchema(MAX_NAME_LENGTH).refine(
    (name) => !takenNames.some((other) => other.toLowerCase() === name.toLowerCase()),
    { error: () => i18n.t('shifts.setup.nameTaken') },
  );
}

export function createSlotFormSchema(takenNames: string[]) {
  return timeRangeSchema.safeExtend({
    name: createUniqueNameSchema(takenNames),
    headcounts: z.array(z.int().min(0).max(MAX_HEADCOUNT)),
  });
}

export function createPositionFormSchema(takenNames: string[]) {
  return z.object({ name: createUniqueNameSchema(takenNames) });
}

export type ShiftFormValues = z.infer<typeof shiftFormSchema>;

export interface MonthFormValues {
  month: string;
  prefDeadline: string;
}
