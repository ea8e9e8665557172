import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { parseCursor } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { users } from './tables.js';

const cursorSchema = z.tuple([createTextSchema(1000), idSchema]);

/** The keyset condition of a list that is ordered by the person's name and id. */
export function matchAfterPerson(cursor: string | undefined): SQL | undefined {
  const after = parseCursor(cursor, cursorSchema);
  return after && sql`(${users.displayName}, ${users.id}) > (${after[0]}, ${after[1]})`;
}
