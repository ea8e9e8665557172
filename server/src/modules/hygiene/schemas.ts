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
import { photoPathSchema } from '../media/schemas.js';
import { followUpActionEnum } from './tables.js';

const MAX_ITEM_COUNT = 60;
const MAX_NOTE_LENGTH = 1000;

const degreesSchema = z
  .number()
  .min(-99.9)
  .max(599.9)
  .refine((degrees) => Number(degrees.toFixed(1)) === degrees, {
    error: 'A temperature has at most one decimal',
  });

const temperatureLimitSchema = z
  .object({ bound: z.enum(['max', 'min']), limit: degreesSchema, unit: z.enum(['C', 'F']) })
  .openapi('TemperatureLimit');

const itemSchema = z
  .object({
    id: idSchema,
    label: createRequiredTextSchema(200),
    temperature: temperatureLimitSchema.optional(),
  })
  .openapi('HygieneItem');

const closedWeekdaysSchema = z
  .array(z.int().min(0).max(6))
  .max(7)
  .openapi({ description: 'The regular closing days: 0 for Sunday through 6 for Saturday.' });

const closureSchema = z.enum(['weekday', 'marked']);

export const templateSchema = z
  .object({
    /** Null, with `version` 0 and no items, until the store's first template is saved. */
    id: idSchema.nullable(),
    storeId: idSchema,
    storeName: z.string(),
    version: z.int(),
    cutoffTime: timeSchema,
    closedWeekdays: closedWeekdaysSchema,
    items: z.array(itemSchema),
  })
  .openapi('HygieneTemplate');

export const saveTemplateSchema = z.object({
  items: z
    .array(z.object({ ...itemSchema.shape, id: idSchema.optional() }))
    .min(1)
    .max(MAX_ITEM_COUNT),
  cutoffTime: timeSchema.optional(),
  closedWeekdays: closedWeekdaysSchema.optional(),
  /** The id of the new version, which a second queued save names as its `expectedId`. */
  id: idSchema.optional(),
  /** The id of the version that this save replaces, or null for the first. Two authors could count to one number. */
  expectedId: idSchema.nullable().optional(),
});

export const copyTemplateSchema = z.object({ storeIds: z.array(idSchema).min(1).max(1000) });

const authorSchema = z
  .object({
    /** Null when nobody typed a name on the shared tablet. */
    name: z.string().nullable(),
    isSharedTablet: z.boolean(),
  })
  .openapi('HygieneAuthor');

const followUpSchema = z
  .object({
    id: z.int(),
    action: z.enum(followUpActionEnum.enumValues),
    author: authorSchema,
    note: z.string(),
    reading: z.number().nullable(),
    photoPath: z.string().nullable(),
    createdAt: instantSchema,
  })
  .openapi('HygieneFollowUp');

export const flagSchema = z
  .object({
    id: idSchema,
    checkId: idSchema,
    storeId: idSchema,
    storeName: z.string(),
    date: dateSchema,
    item: itemSchema,
    resolvedAt: instantSchema.nullable(),
    /** Oldest first. The first one is the NG result that raised the flag. */
    followUps: z.array(followUpSchema),
    allowedActions: z.array(z.enum(['note', 'resolve', 'reopen'])),
  })
  .openapi('HygieneFlag');

const resultSchema = z
  .object({
    ok: z.boolean(),
    reading: degreesSchema.optional(),
    note: createTextSchema(MAX_NOTE_LENGTH).optional(),
    photoPath: photoPathSchema.optional(),
  })
  .openapi('HygieneResult');

const checkSummaryFields = { id: idSchema, date: dateSchema, author: authorSchema };

export const checkSchema = z
  .object({
    ...checkSummaryFields,
    storeId: idSchema,
    storeName: z.string(),
    timeZone: z.string(),
    userId: idSchema,
    templateVersion: z.int(),
    items: z.array(itemSchema),
    results: z.record(z.string(), resultSchema),
    flags: z.array(flagSchema),
    isLate: z.boolean(),
    submittedAt: instantSchema,
  })
  .openapi('HygieneCheck');

export const submissionSchema = z.object({
  /** The version that was filled in. The default is the current one. */
  templateVersion: z.int32().min(1).optional(),
  /** By item id. `ok` is ignored where there is a `reading`. */
  results: z.record(z.uuid(), z.object({ ...resultSchema.shape, ok: z.boolean().optional() })),
  isFromSharedTablet: z.boolean().optional(),
  typedName: createTextSchema(100).optional(),
});

export const createCheckSchema = submissionSchema.extend({
  id: idSchema.optional(),
  storeId: idSchema,
  date: dateSchema,
});

export const createFollowUpSchema = z.object({
  action: z.enum(['noted', 'resolved', 'reopened']),
  note: createTextSchema(MAX_NOTE_LENGTH).default(''),
});

export const flagQuerySchema = pageQuerySchema.extend({
  storeId: idSchema.optional(),
  resolved: booleanQuerySchema.optional(),
});

export const todaySchema = z
  .object({
    /** The server's clock. An offline app adds the time since its fetch to find the current hygiene day. */
    asOf: instantSchema,
    date: dateSchema,
    timeZone: z.string(),
    template: templateSchema,
    /** No check is due on `date`, though one is accepted. */
    isClosed: z.boolean(),
    check: z.union([checkSchema, z.null()]),
    /** Of the last 31 days, newest first. They tell the app which of its drafts are duplicates. */
    recentChecks: z.array(z.object(checkSummaryFields)),
  })
  .openapi('HygieneToday');

export const storeStatusSchema = z
  .object({
    storeId: idSchema,
    storeName: z.string(),
    date: dateSchema,
    /** 0 for a store without a template. */
    itemCount: z.int(),
    isSubmitted: z.boolean(),
    /** The store is closed on `date` and has no check for it. */
    isClosed: z.boolean(),
    unresolvedFlagCount: z.int(),
  })
  .openapi('HygieneStoreStatus');

const daySchema = z
  .object({
    date: dateSchema,
    /** `open` is today without a check. `none` is a day on which no check was or is yet due. */
    status: z.enum(['done', 'flagged', 'resolved', 'missed', 'open', 'closed', 'none']),
    /** Why the status is `closed`, and otherwise null. */
    closure: closureSchema.nullable(),
    check: z.object({ ...checkSummaryFields, isLate: z.boolean(), flagCount: z.int() }).nullable(),
  })
  .openapi('HygieneDay');

export const historySchema = z
  .object({
    storeName: z.string(),
    timeZone: z.string(),
    month: monthSchema,
    firstMonth: monthSchema,
    today: dateSchema,
    days: z.array(daySchema),
  })
  .openapi('HygieneHistory');

export const dayParamsSchema = z.object({ id: idSchema, date: dateSchema });
export const markDaySchema = z.object({ isMarkedClosed: z.boolean() });

export const monthQuerySchema = z.object({ month: monthSchema.optional() });

export type TemplateView = z.infer<typeof templateSchema>;
export type SaveTemplateInput = z.infer<typeof saveTemplateSchema>;
export type Submission = z.infer<typeof submissionSchema>;
export type CreateCheckInput = z.infer<typeof createCheckSchema>;
export type CreateFollowUpInput = z.infer<typeof createFollowUpSchema>;
export type FlagQuery = z.infer<typeof flagQuerySchema>;
export type Author = z.infer<typeof authorSchema>;
export type Closure = z.infer<typeof closureSchema>;
export type Day = z.infer<typeof daySchema>;
