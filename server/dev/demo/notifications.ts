import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { formatDate, formatMonth, getMonth, HOUR_MS } from '../../src/dates.js';
import { evaluations } from '../../src/modules/evaluations/tables.js';
import type { NewNotification } from '../../src/modules/notifications/send-notifications.js';
import { notifications } from '../../src/modules/notifications/tables.js';
import { shiftMonths } from '../../src/modules/shifts/tables.js';
import type { DemoCompany } from './organization.js';

type DemoNotification = NewNotification & { ageHours: number };

const READ_AFTER_HOURS = 48;

async function buildEvaluationNotifications(
  { db }: Context,
  demo: DemoCompany,
): Promise<DemoNotification[]> {
  const waiting = await db
    .select()
    .from(evaluations)
    .where(
      and(
        eq(evaluations.companyId, demo.company.id),
        inArray(evaluations.stage, ['self', 'first', 'final']),
      ),
    );
  return waiting.map(({ id, stage, userId, evaluatorId }, index) => {
    const name = demo.users.find((user) => user.id === userId)?.displayName;
    const subject = { subjectType: 'evaluation', subjectId: id, ageHours: 3 + index * 7 } as const;
    if (stage === 'self') {
      return {
        ...subject,
        ageHours: 5,
        userId,
        title: 'Your self-evaluation is open',
        body: 'It takes about five minutes, and it saves as you go.',
      };
    }
    return stage === 'first'
      ? {
          ...subject,
          userId: evaluatorId,
          title: 'Your turn to evaluate',
          body: `${name} has submitted their self-evaluation.`,
        }
      : {
          ...subject,
          userId: demo.getUser('alex').id,
          title: 'Ready to finalize',
          body: `The first-level evaluation of ${name} is in.`,
        };
  });
}

async function buildShiftNotifications(
  { db }: Context,
  demo: DemoCompany,
): Promise<DemoNotification[]> {
  const months = await db
    .select()
    .from(shiftMonths)
    .where(eq(shiftMonths.companyId, demo.company.id));
  return months
    .filter(({ month }) => month >= getMonth(demo.today))
    .flatMap(({ id, storeId, month, prefDeadline, confirmedAt }) => {
      const content = confirmedAt
        ? ({
            subjectType: 'my_shifts',
            ageHours: 400,
            title: `${formatMonth(month)} shifts are confirmed`,
            body: 'See when you work in My shifts.',
          } as const)
        : ({
            subjectType: 'shift_preference',
            ageHours: 26,
            title: `${formatMonth(month)} is open for preferences`,
            body: `Send yours by ${formatDate(prefDeadline)}.`,
          } as const);
      return demo.users
        .filter((user) => user.storeId === storeId)
        .map((user) => ({ ...content, userId: user.id, subjectId: id }));
    });
}

export async function seedNotifications(context: Context, demo: DemoCompany): Promise<void> {
  const items = [
    ...(await buildEvaluationNotifications(context, demo)),
    ...(await buildShiftNotifications(context, demo)),
  ];
  await context.db.insert(notifications).values(
    items.map(({ ageHours, ...item }) => ({
      ...item,
      companyId: demo.company.id,
      createdAt: new Date(context.now.getTime() - ageHours * HOUR_MS),
      readAt: ageHours > READ_AFTER_HOURS ? context.now : null,
    })),
  );
}
