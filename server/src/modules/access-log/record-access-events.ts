import type { Context } from '../../context.js';
import { splitIntoBatches } from '../../db/queries.js';
import { accessEvents } from './tables.js';

export type NewAccessEvent = Omit<typeof accessEvents.$inferInsert, 'id' | 'createdAt'>;

export async function recordAccessEvents(
  { db, now }: Context,
  events: NewAccessEvent[],
): Promise<void> {
  for (const batch of splitIntoBatches(events)) {
    await db.insert(accessEvents).values(batch.map((event) => ({ ...event, createdAt: now })));
  }
}
