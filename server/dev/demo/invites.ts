import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { DAY_MS, HOUR_MS } from '../../src/dates.js';
import { recordAccessEvents } from '../../src/modules/access-log/record-access-events.js';
import { sessions } from '../../src/modules/auth/tables.js';
import { generateToken, hashToken } from '../../src/modules/auth/tokens.js';
import { getInviteExpiry } from '../../src/modules/invites/links.js';
import { invites } from '../../src/modules/invites/tables.js';
import { users } from '../../src/modules/users/tables.js';
import { demoLogins } from './logins.js';
import type { DemoCompany } from './organization.js';

/** Local part, name, store, course, hours since the invite, and what became of it. */
const newHires = [
  ['tomas', 'Tomás Ferreira', 'Riverside', 'Kitchen', 3, 'sent'],
  ['hana.kimm', 'Hana Kim', 'Old Town', 'Floor', 26, 'rejected'],
  ['leo', 'Leo Andersson', 'Market Hall', 'Floor', 50, 'sent'],
  ['fatima', 'Fatima Zahra', 'Old Town', 'Kitchen', 140, 'sent'],
  ['owen', 'Owen Price', 'Market Hall', 'Kitchen', 220, 'sent'],
  ['carla', 'Carla Méndez', 'Riverside', 'Floor', 290, 'revoked'],
] as const;

function buildInvite(demo: DemoCompany, userId: string, createdAt: Date) {
  return {
    companyId: demo.company.id,
    userId,
    invitedById: demo.getUser(demoLogins.admin).id,
    mailStatus: 'sent' as const,
    sentAt: createdAt,
    expiresAt: getInviteExpiry(createdAt),
    createdAt,
  };
}

async function seedNewHires(context: Context, demo: DemoCompany): Promise<void> {
  const companyId = demo.company.id;
  const hires = newHires.map(
    ([localPart, displayName, storeName, courseName, hourCount, outcome]) => {
      const createdAt = new Date(context.now.getTime() - hourCount * HOUR_MS);
      const user = {
        id: randomUUID(),
        companyId,
        email: `${localPart}@${demo.emailDomain}`,
        displayName,
        role: 'staff' as const,
        status: 'invited' as const,
        storeId: demo.stores.find(({ name }) => name === storeName)?.id,
        gradeId: demo.grades[0]?.id,
        courseId: demo.courses.find(({ name }) => name === courseName)?.id,
        createdAt,
      };
      const invite = {
        ...buildInvite(demo, user.id, createdAt),
        ...(outcome === 'rejected' && { mailStatus: outcome, sentAt: null }),
        ...(outcome === 'revoked' && { revokedAt: new Date(createdAt.getTime() + 2 * DAY_MS) }),
      };
      return { user, invite };
    },
  );
  await context.db.insert(users).values(hires.map(({ user }) => user));
  await context.db.insert(invites).values(hires.map(({ invite }) => invite));

  for (const { userId, invitedById, createdAt, revokedAt } of hires.map(({ invite }) => invite)) {
    const event = { companyId, actorId: invitedById, userId };
    await recordAccessEvents({ ...context, now: createdAt }, [{ ...event, action: 'invited' }]);
    if (revokedAt) {
      await recordAccessEvents({ ...context, now: revokedAt }, [
        { ...event, action: 'invite_revoked' },
      ]);
    }
  }
}

async function seedAcceptedInvites({ db }: Context, demo: DemoCompany): Promise<void> {
  const acceptedInvites = demo.users
    .filter((user) => user.role !== 'admin')
    .map((user) => ({
      ...buildInvite(demo, user.id, new Date(user.createdAt.getTime() - DAY_MS)),
      usedAt: user.joinedAt,
    }));
  await db.insert(invites).values(acceptedInvites);
}

/** Other signed-in devices of the demo logins. Their tokens are discarded. */
async function seedDevices({ db, now }: Context, demo: DemoCompany): Promise<void> {
  const devices = [
    { deviceName: 'iPhone 15', idleMs: 5 * HOUR_MS },
    { deviceName: 'iPad Air', idleMs: 9 * DAY_MS },
  ];
  await db.insert(sessions).values(
    Object.values(demoLogins).flatMap((localPart) =>
      devices.map(({ deviceName, idleMs }) => ({
        companyId: demo.company.id,
        userId: demo.getUser(localPart).id,
        tokenHash: hashToken(generateToken()),
        deviceName,
        createdAt: new Date(now.getTime() - idleMs - 40 * DAY_MS),
        lastUsedAt: new Date(now.getTime() - idleMs),
      })),
    ),
  );
}

export async function seedInvites(context: Context, demo: DemoCompany): Promise<void> {
  await seedNewHires(context, demo);
  await seedAcceptedInvites(context, demo);
  await seedDevices(context, demo);
}
