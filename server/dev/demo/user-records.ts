import type { Context } from '../../src/context.js';
import { addDays, DAY_MS, getLocalDate, MINUTE_MS } from '../../src/dates.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { accessEvents } from '../../src/modules/access-log/tables.js';
import { describeJoining } from '../../src/modules/users/career-milestones.js';
import {
  careerEntries,
  interviews,
  qualifications,
  users,
  type User,
} from '../../src/modules/users/tables.js';
import type { DemoCompany } from './organization.js';
import {
  demoCareerNotes,
  demoInterviews,
  demoQualifications,
  demoTransfers,
} from './user-history.js';

type NewCareerEntry = typeof careerEntries.$inferInsert;
type NewAccessEvent = typeof accessEvents.$inferInsert;

const LEAVER_DAYS_AGO = 9;
const CERTIFICATE_VALID_DAYS = 1095;

interface History {
  entries: NewCareerEntry[];
  events: NewAccessEvent[];
}

function buildRecordColumns(user: User) {
  return { companyId: user.companyId, userId: user.id, createdAt: user.createdAt };
}

async function insertLeaver({ db, now }: Context, demo: DemoCompany): Promise<User> {
  const { companyId, storeId, gradeId, courseId } = demo.getUser('dario');
  const joinedAt = new Date(now.getTime() - 610 * DAY_MS);
  const identity = { email: `bruno@${demo.emailDomain}`, displayName: 'Bruno Keller' };
  const leaver = {
    ...identity,
    companyId,
    storeId,
    gradeId,
    courseId,
    joinedAt,
    createdAt: joinedAt,
  };
  return getOnlyRow(
    await db
      .insert(users)
      .values({ ...leaver, role: 'staff', status: 'disabled' })
      .returning(),
  );
}

/** An instant in the working day of the demo's zone. `variation` spreads the events over five hours. */
function getOfficeInstant(date: string, variation: number): Date {
  return new Date(Date.parse(`${date}T15:00:00Z`) + ((variation * 37) % 300) * MINUTE_MS);
}

/** A person above the lowest grade joined one grade lower. A transfer follows that promotion. */
function buildHistory(demo: DemoCompany, user: User, userIndex: number): History {
  const joinedDate = getLocalDate(user.createdAt, demo.company.timeZone);
  const gradeIndex = demo.grades.findIndex(({ id }) => id === user.gradeId);
  const [grade, firstGrade] = [demo.grades[gradeIndex], demo.grades[gradeIndex - 1]];
  const course = demo.courses.find(({ id }) => id === user.courseId);
  const store = demo.stores.find(({ id }) => id === user.storeId);
  const firstStoreName = demoTransfers[user.email.split('@')[0] ?? ''];
  const firstStore = demo.stores.find(({ name }) => name === firstStoreName) ?? store;
  const alex = demo.getUser('alex');
  const admin = user.role === 'staff' && userIndex % 3 === 0 ? demo.getUser('priya') : alex;
  const history: History = { entries: [], events: [] };

  function addEvent(
    dayOffset: number,
    event: Pick<NewAccessEvent, 'action' | 'actorId' | 'changes'>,
  ) {
    const createdAt = getOfficeInstant(addDays(joinedDate, dayOffset), userIndex + dayOffset);
    history.events.push({ ...buildRecordColumns(user), ...event, createdAt });
  }

  function addEntry(dayOffset: number, entry: Pick<NewCareerEntry, 'kind' | 'text' | 'storeId'>) {
    history.entries.push({
      ...buildRecordColumns(user),
      ...entry,
      from: addDays(joinedDate, dayOffset),
    });
  }

  addEvent(-2, { action: 'invited', actorId: user.id === alex.id ? null : admin.id });
  addEvent(0, { action: 'joined', actorId: user.id });
  addEntry(0, {
    kind: 'joined',
    storeId: firstStore?.id,
    text: describeJoining((firstGrade ?? grade)?.name, course?.name),
  });

  const promotionOffset = gradeIndex === 1 ? 45 : 300;
  if (firstGrade && grade) {
    const [from, to] = [firstGrade.name, grade.name];
    addEvent(promotionOffset, {
      action: 'changed',
      actorId: admin.id,
      changes: [{ field: 'grade', from, to }],
    });
    addEntry(promotionOffset, {
      kind: 'promotion',
      storeId: firstStore?.id,
      text: `Promoted from ${from} to ${to}`,
    });
  }
  if (firstStore && store && firstStore !== store) {
    const [from, to] = [firstStore.name, store.name];
    const transferOffset = promotionOffset + 70;
    addEvent(transferOffset, {
      action: 'changed',
      actorId: admin.id,
      changes: [{ field: 'store', from, to }],
    });
    addEntry(transferOffset, {
      kind: 'transfer',
      storeId: store.id,
      text: `Transferred from ${from} to ${to}`,
    });
  }
  return history;
}

function buildQualifications(demo: DemoCompany) {
  const buildRow = (user: User, name: string, daysLeft: number | null) => ({
    ...buildRecordColumns(user),
    name,
    obtained: addDays(demo.today, (daysLeft ?? 300) - CERTIFICATE_VALID_DAYS),
    expires: daysLeft === null ? null : addDays(demo.today, daysLeft),
  });
  const listed = demoQualifications.map(([localPart, name, daysLeft]) =>
    buildRow(demo.getUser(localPart), name, daysLeft),
  );
  const foodHandlerCards = demo.users
    .filter((user) => user.storeId && !listed.some(({ userId }) => userId === user.id))
    .map((user, index) => buildRow(user, 'Food handler card', 120 + index * 23));
  return [...listed, ...foodHandlerCards];
}

export async function seedUserRecords(context: Context, demo: DemoCompany): Promise<void> {
  const { db } = context;
  const leaver = await insertLeaver(context, demo);
  const histories = [...demo.users, leaver].map((user, index) => buildHistory(demo, user, index));

  await db.insert(careerEntries).values([
    ...histories.flatMap(({ entries }) => entries),
    ...demoCareerNotes.map(([localPart, fromDaysAgo, toDaysAgo, text]) => ({
      ...buildRecordColumns(demo.getUser(localPart)),
      kind: 'manual' as const,
      from: addDays(demo.today, -fromDaysAgo),
      to: addDays(demo.today, -toDaysAgo),
      text,
    })),
  ]);
  await db.insert(qualifications).values(buildQualifications(demo));
  await db.insert(interviews).values(
    demoInterviews.map(([localPart, interviewer, daysAgo, topic, notes]) => ({
      ...buildRecordColumns(demo.getUser(localPart)),
      interviewerId: demo.getUser(interviewer).id,
      date: addDays(demo.today, -daysAgo),
      topic,
      notes,
    })),
  );
  await db.insert(accessEvents).values([
    ...histories.flatMap(({ events }) => events),
    {
      ...buildRecordColumns(leaver),
      action: 'disabled',
      actorId: demo.getUser('priya').id,
      createdAt: getOfficeInstant(addDays(demo.today, -LEAVER_DAYS_AGO), 3),
    },
  ]);
}
