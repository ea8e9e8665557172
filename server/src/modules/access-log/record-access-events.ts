import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { accessEvents } from './tables.js';

export type NewAccessEvent = Omit<typeof accessEvents.$inferInsert, 'id' | 'createdAt'>;

/** Stores any number of events in one statement, in the given order. */
export async function recordAccessEvents(
  { db, now }: Context,
  events: NewAccessEvent[],
): Promise<void> {
  if (events.length === 0) return;
  await db.execute(sql`
    insert into ${accessEvents} (company_id, actor_id, user_id, action, changes, created_at)
    select "companyId", "actorId", "userId", action, coalesce(changes, '[]'), ${now}
    from json_to_recordset(${JSON.stringify(events)}::json)
      as event("companyId" uuid, "actorId" uuid, "userId" uuid, action access_action, changes jsonb)`);
}
