import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ActorContext } from '../../context.js';
import { getOnlyRow, matchCompanyRow } from '../../db/queries.js';
import { createForbiddenError, createNotFoundError } from '../../errors.js';
import type { Actor } from '../auth/actor.js';
import type { CreateInterviewInput, Interview, UpdateInterviewInput } from './record-schemas.js';
import { interviews, users } from './tables.js';
import { canAccessInterviews, getVisibleUser, type InterviewSubject } from './visibility.js';

const RECENT_INTERVIEW_COUNT = 3;

const editors = alias(users, 'editors');

function canDeleteInterview(actor: Actor, interviewerId: string): boolean {
  return actor.role === 'admin' || actor.id === interviewerId;
}

/** Newest first. The caller has checked the actor's access. */
async function selectInterviews(
  { db, actor }: ActorContext,
  condition: SQL,
  limit?: number,
): Promise<Interview[]> {
  const { id, userId, interviewerId, editorId, date, topic, notes, createdAt } = interviews;
  const query = db
    .select({
      id,
      userId,
      interviewerId,
      interviewerName: users.displayName,
      editorName: editors.displayName,
      date,
      topic,
      notes,
    })
    .from(interviews)
    .innerJoin(users, eq(users.id, interviewerId))
    .leftJoin(editors, and(eq(editors.id, editorId), ne(editorId, interviewerId)))
    .where(condition)
    .orderBy(desc(date), desc(createdAt));
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map((row) => ({
    ...row,
    allowedActions: canDeleteInterview(actor, row.interviewerId) ? ['edit', 'delete'] : ['edit'],
  }));
}

/** Returns null when the actor may not read interviews about `user`. */
export async function findInterviews(
  context: ActorContext,
  user: InterviewSubject,
  limit?: number,
): Promise<Interview[] | null> {
  if (!(await canAccessInterviews(context, user))) return null;
  return selectInterviews(context, eq(interviews.userId, user.id), limit);
}

/** The newest interviews about `user`, or none when the actor may not read them. */
export async function listRecentInterviews(
  context: ActorContext,
  user: InterviewSubject,
): Promise<Interview[]> {
  return (await findInterviews(context, user, RECENT_INTERVIEW_COUNT)) ?? [];
}

async function requireInterviewAccess(context: ActorContext, userId: string): Promise<void> {
  if (!(await canAccessInterviews(context, await getVisibleUser(context, userId)))) {
    throw createForbiddenError(`No access to the interviews of this user, received id=${userId}`);
  }
}

export async function listInterviews(context: ActorContext, userId: string): Promise<Interview[]> {
  await requireInterviewAccess(context, userId);
  return selectInterviews(context, eq(interviews.userId, userId));
}

export async function createInterview(
  context: ActorContext,
  userId: string,
  input: CreateInterviewInput,
): Promise<Interview> {
  const { db, actor, now } = context;
  await requireInterviewAccess(context, userId);
  const { id } = getOnlyRow(
    await db
      .insert(interviews)
      .values({
        ...input,
        companyId: actor.companyId,
        userId,
        interviewerId: actor.id,
        createdAt: now,
      })
      .returning({ id: interviews.id }),
  );
  return getOnlyRow(await selectInterviews(context, eq(interviews.id, id)));
}

/** Loads an interview named in a path. One that the actor may not read is reported as unknown. */
async function getAccessibleInterview(context: ActorContext, id: string) {
  const [interview] = await context.db
    .select({
      interviewerId: interviews.interviewerId,
      subject: { id: users.id, role: users.role, storeId: users.storeId },
    })
    .from(interviews)
    .innerJoin(users, eq(users.id, interviews.userId))
    .where(matchCompanyRow(interviews, context.actor, id));
  if (!interview || !(await canAccessInterviews(context, interview.subject))) {
    throw createNotFoundError('Interview', id);
  }
  return interview;
}

export async function updateInterview(
  context: ActorContext,
  id: string,
  input: UpdateInterviewInput,
): Promise<Interview> {
  await getAccessibleInterview(context, id);
  await context.db
    .update(interviews)
    .set({ ...input, editorId: context.actor.id })
    .where(eq(interviews.id, id));
  return getOnlyRow(await selectInterviews(context, eq(interviews.id, id)));
}

export async function deleteInterview(context: ActorContext, id: string): Promise<void> {
  const { interviewerId } = await getAccessibleInterview(context, id);
  if (!canDeleteInterview(context.actor, interviewerId)) {
    throw createForbiddenError(
      `Only the interviewer or an admin may delete an interview, received id=${id}`,
    );
  }
  await context.db.delete(interviews).where(eq(interviews.id, id));
}
