import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../context.js';

export interface Job<Payload = unknown> {
  name: string;
  /** A cron pattern in UTC, for a job that the worker starts by itself. */
  schedule?: string;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
  /** Parses a stored payload and runs the job. */
  run(context: Context, payload: Payload): Promise<void>;
}

/** A job is retried with backoff until it returns. Its payload is stored, so it holds ids and never a token. */
export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
): Job<Payload> {
  return { name, run: (context, payload) => run(context, payloadSchema.parse(payload)) };
}

export function defineScheduledJob(
  name: string,
  schedule: string,
  run: (context: Context) => Promise<void>,
): Job {
  return { name, schedule, run };
}

/** Adds one job per payload in a single statement. The jobs commit or roll back with `context.db`. */
export async function enqueueJobs<Payload>(
  { db }: Context,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (${job.name}, payload, null, null, null, null, ${job.priority ?? 0}, null)::graphile_worker.job_spec
      from json_array_elements(${JSON.stringify(payloads)}::json) as payload
    ))`);
}
