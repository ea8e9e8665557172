import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { enqueueJobs } from '../../jobs/job.js';
import { recordAccessEvents } from '../access-log/record-access-events.js';
import type { Role } from '../users/tables.js';
import { sendInviteMail } from './jobs.js';
import { getInviteExpiry } from './links.js';
import { getFallbackName } from './rules.js';

export interface Invitee {
  email: string;
  displayName?: string;
  role: Role;
  storeId?: string | null;
  gradeId?: string | null;
  courseId?: string | null;
}

interface InviteSource {
  companyId: string;
  /** Null for the operator's command. */
  invitedById: string | null;
  importId?: string;
}

/**
 * Creates each person as an `invited` user with an invite, and enqueues the mails. An address that the
 * company already has is skipped and left out of the result.
 */
export async function invitePeople(
  context: Context,
  { companyId, invitedById, importId }: InviteSource,
  invitees: Invitee[],
) {
  const { db, now } = context;
  const namedInvitees = invitees.map((invitee) => ({
    ...invitee,
    displayName: invitee.displayName || getFallbackName(invitee.email),
  }));
  const { rows } = await db.execute<{ id: string; userId: string; email: string }>(sql`
    with new_users as (
      insert into users (company_id, email, display_name, role, status, store_id, grade_id, course_id, created_at)
      select ${companyId}, email, "displayName", role, 'invited', "storeId", "gradeId", "courseId", ${now}
      from json_to_recordset(${JSON.stringify(namedInvitees)}::json)
        as invitee(email text, "displayName" text, role role, "storeId" uuid, "gradeId" uuid, "courseId" uuid)
      -- A fixed order keeps two concurrent imports of the same people from deadlocking.
      order by email
      on conflict on constraint users_email_unique do nothing
      returning id, email, gen_random_uuid() as invite_id
    ), new_invites as (
      insert into invites (id, company_id, user_id, invited_by_id, import_id, expires_at, created_at)
      select invite_id, ${companyId}, id, ${invitedById}, ${importId ?? null}, ${getInviteExpiry(now)}, ${now}
      from new_users
    )
    select invite_id as id, id as "userId", email from new_users`);

  await recordAccessEvents(
    context,
    rows.map(({ userId }) => ({ companyId, actorId: invitedById, userId, action: 'invited' })),
  );
  await enqueueJobs(
    context,
    sendInviteMail,
    rows.map(({ id }) => ({ inviteId: id, sendCount: 1 })),
  );
  return rows;
}
