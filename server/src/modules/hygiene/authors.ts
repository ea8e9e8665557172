import { sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import { users } from '../users/tables.js';
import type { Author, Submission } from './schemas.js';
import type { hygieneChecks, hygieneFollowUps } from './tables.js';

export function buildAuthorValues(actor: Actor, { isFromSharedTablet, typedName }: Submission) {
  return {
    userId: actor.id,
    isFromSharedTablet,
    typedName: (isFromSharedTablet && typedName) || null,
  };
}

/** The query must join `users` on the table's `userId`. */
export function selectAuthor(table: typeof hygieneChecks | typeof hygieneFollowUps) {
  return sql<Author>`json_build_object(
    'name', case when ${table.isFromSharedTablet} then ${table.typedName} else ${users.displayName} end,
    'isSharedTablet', ${table.isFromSharedTablet})`;
}

export function formatAuthor({ name, isSharedTablet }: Author): string {
  if (name === null) return 'Shared tablet';
  return isSharedTablet ? `${name} (shared tablet)` : name;
}
