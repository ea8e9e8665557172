import { and, desc, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { addMonths, getLocalDate, getMonth } from '../../dates.js';
import type { Actor } from '../auth/actor.js';
import { buildSummary, selectEvaluationRecords } from '../evaluations/records.js';
import { evaluations } from '../evaluations/tables.js';
import { matchReadableEvaluations } from '../evaluations/visibility.js';
import { invites } from '../invites/tables.js';
import { computeMonthlyAverage, listMonthlyScores } from '../monthly-evaluations/monthly-scores.js';
import { periods } from '../periods/tables.js';
import { selectCareerEntries } from './career-entries.js';
import { findInterviews } from './interviews.js';
import { getPlacement } from './placement.js';
import { profileEvaluationSchema, type UserProfile } from './profile-schemas.js';
import { selectQualifications } from './qualifications.js';
import { userSchema } from './schemas.js';
import type { User } from './tables.js';
import { getVisibleUser } from './visibility.js';

const TREND_MONTH_COUNT = 6;

function listAllowedActions(actor: Actor, user: User, hasInterviewAccess: boolean) {
  const actions: UserProfile['allowedActions'] = hasInterviewAccess ? ['addInterview'] : [];
  if (actor.role === 'admin') {
    actions.push('edit', user.status === 'disabled' ? 'enable' : 'disable');
  }
  return actions;
}

async function findOpenInviteId({ db, actor }: ActorContext, user: User): Promise<string | null> {
  if (actor.role !== 'admin' || user.status !== 'invited') return null;
  const [invite] = await db
    .select({ id: invites.id })
    .from(invites)
    .where(eq(invites.userId, user.id));
  return invite?.id ?? null;
}

/** The evaluations that the actor may read, newest period first, with only the results visible to them. */
async function listProfileEvaluations(context: ActorContext, userId: string) {
  const records = await selectEvaluationRecords(context)
    .where(and(eq(evaluations.userId, userId), matchReadableEvaluations(context.actor)))
    .orderBy(desc(periods.start));
  return records.map((record) =>
    profileEvaluationSchema.parse(buildSummary(context.actor, record)),
  );
}

export async function getUserProfile(context: ActorContext, id: string): Promise<UserProfile> {
  const user = await getVisibleUser(context, id);
  const { store, grade, course, timeZone, today } = await getPlacement(context, id);
  const interviews = await findInterviews(context, user);
  const monthlyScores = await listMonthlyScores(context, user, {
    fromMonth: addMonths(getMonth(today), 1 - TREND_MONTH_COUNT),
    toMonth: getMonth(today),
  });
  return {
    ...userSchema.parse(user),
    storeName: store?.name ?? null,
    gradeName: grade?.name ?? null,
    courseName: course?.name ?? null,
    timeZone,
    joinedDate: user.joinedAt && getLocalDate(user.joinedAt, timeZone),
    inviteId: await findOpenInviteId(context, user),
    careerEntries: await selectCareerEntries(context, id),
    qualifications: await selectQualifications(context, id, today),
    interviews,
    evaluations: await listProfileEvaluations(context, id),
    monthlyScores,
    monthlyAverage: computeMonthlyAverage(monthlyScores),
    allowedActions: listAllowedActions(context.actor, user, interviews !== null),
  };
}
