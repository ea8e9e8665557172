/** The career entries that the server writes by itself. */
import type { Context } from '../../context.js';
import { getPlacement, type Placement } from './placement.js';
import type { CareerEntry } from './record-schemas.js';
import { careerEntries, type User } from './tables.js';

type Milestone = Pick<CareerEntry, 'kind' | 'text'>;
type UserKey = Pick<User, 'id' | 'companyId'>;

export function describeJoining(gradeName?: string, courseName?: string): string {
  const position = [gradeName && `as ${gradeName}`, courseName && `in ${courseName}`];
  return ['Joined', ...position].filter(Boolean).join(' ');
}

/** Removing a store, grade or course is not a milestone. */
function listMilestones(before: Placement, { store, grade, course }: Placement): Milestone[] {
  const milestones: Milestone[] = [];
  if (store && store.id !== before.store?.id) {
    const text = before.store
      ? `Transferred from ${before.store.name} to ${store.name}`
      : `Assigned to ${store.name}`;
    milestones.push({ kind: 'transfer', text });
  }
  if (grade && grade.id !== before.grade?.id) {
    milestones.push(
      before.grade && grade.order > before.grade.order
        ? { kind: 'promotion', text: `Promoted from ${before.grade.name} to ${grade.name}` }
        : { kind: 'grade_change', text: `Grade changed to ${grade.name}` },
    );
  }
  if (course && course.id !== before.course?.id) {
    const text = before.course
      ? `Changed course from ${before.course.name} to ${course.name}`
      : `Started the ${course.name} course`;
    milestones.push({ kind: 'course_change', text });
  }
  return milestones;
}

async function insertMilestones(
  { db, now }: Context,
  user: UserKey,
  placement: Placement,
  milestones: Milestone[],
): Promise<void> {
  if (milestones.length === 0) return;
  await db.insert(careerEntries).values(
    milestones.map((milestone) => ({
      ...milestone,
      companyId: user.companyId,
      userId: user.id,
      from: placement.today,
      storeId: placement.store?.id,
      createdAt: now,
    })),
  );
}

/** Writes the career entry of a user who has just accepted their invite. */
export async function recordJoining(context: Context, user: UserKey): Promise<void> {
  const placement = await getPlacement(context, user.id);
  const text = describeJoining(placement.grade?.name, placement.course?.name);
  await insertMilestones(context, user, placement, [{ kind: 'joined', text }]);
}

/** Returns the text of each entry written. A career starts at joining, so a user who has not joined gets none. */
export async function recordPlacementChange(
  context: Context,
  user: User,
  before: Placement,
  after: Placement,
): Promise<string[]> {
  const milestones = user.joinedAt ? listMilestones(before, after) : [];
  await insertMilestones(context, user, after, milestones);
  return milestones.map(({ text }) => text);
}
