import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, instantSchema, timeSchema } from '../../http/schemas.js';

export const taskKinds = [
  'hygiene_flags',
  'goals',
  'self',
  'shift_preferences',
  'hygiene_check',
  'first',
  'final',
  'shift_board',
  'open_shift_month',
  'missing_participants',
  'failed_invites',
  'monthly_evaluations',
  'own_qualification',
  'team_qualifications',
] as const;

export type TaskKind = (typeof taskKinds)[number];

const taskSchema = z
  .object({
    kind: z.enum(taskKinds),
    /** The record that the task opens. For a task about several records, the most urgent one. */
    subjectId: idSchema.nullable(),
    /** A period's, person's or qualification's name, or a `YYYY-MM` month. */
    name: z.string().nullable(),
    dueDate: dateSchema.nullable(),
    /** How many criteria, items or people the task covers. */
    totalCount: z.int(),
    doneCount: z.int(),
    isReturned: z.boolean(),
  })
  .openapi('HomeTask');

const shiftSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    position: z.string(),
    startsAt: instantSchema,
    minuteCount: z.int(),
    isChanged: z.boolean(),
  })
  .openapi('HomeShift');

const postSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    storeName: z.string().nullable(),
    photoPath: z.string().nullable(),
    createdAt: instantSchema,
  })
  .openapi('HomePost');

const periodProgressSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    stageCounts: z.object({
      goals: z.int(),
      self: z.int(),
      first: z.int(),
      final: z.int(),
      done: z.int(),
    }),
    overdueCount: z.int(),
  })
  .openapi('HomePeriodProgress');

const overviewSchema = z
  .object({
    periods: z.array(periodProgressSchema),
    /** The stores that have a checklist and are not closed today, and those that have submitted it. */
    hygiene: z.object({ storeCount: z.int(), submittedCount: z.int(), flagCount: z.int() }),
  })
  .openapi('HomeOverview');

const setupSchema = z
  .object({
    stores: z.boolean(),
    grades: z.boolean(),
    criteria: z.boolean(),
    invites: z.boolean(),
    period: z.boolean(),
  })
  .openapi('HomeSetup');

export const homeSchema = z
  .object({
    tasks: z.array(taskSchema),
    /** The running or next shifts. There are several, so that a cached copy outlasts the first. */
    shifts: z.array(shiftSchema),
    posts: z.array(postSchema),
    unreadCount: z.int(),
    /** A manager's store, or the whole company for an admin. */
    overview: overviewSchema.optional(),
    /** For admins: which steps of setting up the company are done. */
    setup: setupSchema.optional(),
  })
  .openapi('Home');
