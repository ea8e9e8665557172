import type { Context } from '../../src/context.js';
import { addDays, countDaysBetween, DAY_MS, getLocalDate, HOUR_MS } from '../../src/dates.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { accessEvents, type AccessChange } from '../../src/modules/access-log/tables.js';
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
  const identity = { email: `carlos@${demo.emailDomain}`, displayName: 'Carlos Mendes' };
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

/** A person above the lowest grade joined one grade lower and was promoted in their first year. */
function buildHistory(demo: DemoCompany, user: User): History {
  const joinedAt = user.createdAt;
  const joinedDate = getLocalDate(joinedAt, demo.company.timeZone);
  const tenureDays = countDaysBetween(joinedDate, demo.today);
  const gradeIndex = demo.grades.findIndex(({ id }) => id === user.gradeId);
  const [grade, firstGrade] = [demo.grades[gradeIndex], demo.grades[gradeIndex - 1]];
  const store = demo.stores.find(({ id }) => id === user.storeId);
  const course = demo.courses.find(({ id }) => id === user.courseId);
  const firstStore = demo.stores.find(
    ({ name }) => name === demoTransfers[user.email.split('@')[0] ?? ''],
  );

  const alex = demo.getUser('alex');
  const admin = user.role === 'staff' && tenureDays % 3 === 0 ? demo.getUser('priya') : alex;
  const columns = buildRecordColumns(user);
  const entries: NewCareerEntry[] = [
    {
      ...columns,
      kind: 'joined',
      from: joinedDate,
      storeId: (firstStore ?? store)?.id,
      text: describeJoining((firstGrade ?? grade)?.name, course?.name),
    },
  ];
  const events: NewAccessEvent[] = [
    {
      ...columns,
      action: 'invited',
      actorId: user.id === alex.id ? null : admin.id,
      createdAt: new Date(joinedAt.getTime() - 19 * HOUR_MS),
    },
    { ...columns, action: 'joined', actorId: user.id },
  ];

  function addChange(
    dayCount: number,
    entry: Pick<NewCareerEntry, 'kind' | 'text'>,
    change: AccessChange,
  ) {
    const createdAt = new Date(joinedAt.getTime() + dayCount * DAY_MS - 3 * HOUR_MS);
    const from = getLocalDate(createdAt, demo.company.timeZone);
    entries.push({ ...columns, ...entry, from, storeId: user.storeId });
    events.push({ ...columns, action: 'changed', actorId: admin.id, changes: [change], createdAt });
  }

  if (firstStore && store) {
    addChange(
      Math.round(tenureDays / 4),
      { kind: 'transfer', text: `Transferred from ${firstStore.name} to ${store.name}` },
      { field: 'store', from: firstStore.name, to: store.name },
    );
  }
  if (firstGrade && grade) {
    addChange(
      Math.round(tenureDays / 4) + 14,
      { kind: 'promotion', text: `Promoted from ${firstGrade.name} to ${grade.name}` },
      { field: 'grade', from: firstGrade.name, to: grade.name },
    );
  }
  return { entries, events };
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
  const { db, now } = context;
  const leaver = await insertLeaver(context, demo);
  const histories = [...demo.users, leaver].map((user) => buildHistory(demo, user));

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
      createdAt: new Date(now.getTime() - LEAVER_DAYS_AGO * DAY_MS),
    },
  ]);
}
