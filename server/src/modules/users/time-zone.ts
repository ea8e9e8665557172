import { sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';

/** The zone of the store of `users`, or the company's for a user without a store. */
export function selectUserTimeZone(actor: Actor): SQL<string> {
  return sql`coalesce((select time_zone from stores where id = users.store_id), ${actor.companyTimeZone})`;
}
