import type { Context } from '../../src/context.js';
import { addDays, addMonths, getLastDateOfMonth, getMonth, HOUR_MS } from '../../src/dates.js';
import { listPublishedCriteria } from '../../src/modules/criteria/published-criteria.js';
import type { CriteriaVersion } from '../../src/modules/criteria/tables.js';
import {
  evaluationDrafts,
  evaluationEvents,
  evaluations,
  type Stage,
} from '../../src/modules/evaluations/tables.js';
import { periods, type Period } from '../../src/modules/periods/tables.js';
import type { User } from '../../src/modules/users/tables.js';
import { buildDraftContent } from '../factories/evaluations.js';
import { buildEvaluationRecords, pickItem, type EvaluationPlan } from './evaluation-records.js';
import type { DemoCompany } from './organization.js';

/** Each person's stage in the open period, by the local part of their address. Everyone else is done. */
const localPartsByStage: Partial<Record<Stage, string[]>> = {
  goals: ['kei', 'tariq', 'nina'],
  self: ['mina', 'ana', 'sam', 'chloe', 'jack', 'eli'],
  first: ['dario', 'jun', 'max', 'zoe', 'grace', 'finn', 'maya', 'sara', 'pablo'],
  final: [
    'rosa',
    'hanako',
    'lena',
    'daniel',
    'luca',
    'noor',
    'ben',
    'emma',
    'aiko',
    'marcus',
    'ines',
  ],
};
const SENT_BACK_LOCAL_PART = 'ana';
/** Scores more generously than the other evaluators, which calibration should reveal. */
const LENIENT_LOCAL_PART = 'grace';
const MEAN_SCORES = [3.2, 3.9, 2.9, 3.6, 4.2, 3.4, 3.0, 3.7, 2.4, 3.5];
const MIN_TENURE_DAYS = 45;

function formatShortMonth(month: string): string {
  const options = { month: 'short', year: 'numeric', timeZone: 'UTC' } as const;
  return new Date(`${month}-01`).toLocaleDateString('en-US', options);
}

/** The open period's self deadline is in 3 days and its first-level deadline in 10. */
function buildPeriod({ company, today }: DemoCompany, halfYearsAgo: number) {
  const endMonth = addMonths(getMonth(addDays(today, 10)), -6 * halfYearsAgo);
  const startMonth = addMonths(endMonth, -5);
  const start = `${startMonth}-01`;
  const end = getLastDateOfMonth(endMonth);
  const firstDeadline = halfYearsAgo === 0 ? addDays(today, 10) : addDays(end, -5);
  return {
    companyId: company.id,
    name: `${formatShortMonth(startMonth)} – ${formatShortMonth(endMonth)}`,
    start,
    end,
    goalDeadline: addDays(start, 20),
    selfDeadline: addDays(firstDeadline, -7),
    firstDeadline,
    status: halfYearsAgo === 0 ? ('open' as const) : ('closed' as const),
    createdAt: new Date(start),
  };
}

function getOpenStage(demo: DemoCompany, user: User): Stage {
  const entry = Object.entries(localPartsByStage).find(([, localParts]) =>
    localParts.some((localPart) => demo.getUser(localPart) === user),
  );
  return (entry?.[0] ?? 'done') as Stage;
}

function planEvaluations(
  demo: DemoCompany,
  criteriaVersions: CriteriaVersion[],
  period: Period,
  halfYearsAgo: number,
): EvaluationPlan[] {
  const isOpen = period.status === 'open';
  const admin = demo.getUser('alex');
  return demo.users.flatMap((user, userIndex) => {
    const grade = demo.grades.find(({ id }) => id === user.gradeId);
    const course = demo.courses.find(({ id }) => id === user.courseId);
    const criteriaVersion = criteriaVersions.find(
      ({ gradeId, courseId }) => gradeId === user.gradeId && courseId === user.courseId,
    );
    const hasTenure = user.createdAt < new Date(addDays(period.end, -MIN_TENURE_DAYS));
    if (!grade || !course || !criteriaVersion || !hasTenure) return [];

    const evaluator =
      demo.users.find(
        (other) => other.role === 'manager' && other.storeId === user.storeId && other !== user,
      ) ?? admin;
    return {
      period,
      user,
      evaluator,
      finalizer: admin,
      criteriaVersion,
      gradeName: grade.name,
      courseName: course.name,
      stage: isOpen ? getOpenStage(demo, user) : 'done',
      isSentBack: isOpen && user === demo.getUser(SENT_BACK_LOCAL_PART),
      meanScore: pickItem(MEAN_SCORES, userIndex) + 0.2 - 0.3 * halfYearsAgo,
      evaluatorBias: evaluator === demo.getUser(LENIENT_LOCAL_PART) ? 0.7 : 0,
      seed: userIndex + halfYearsAgo,
      selfDate: addDays(period.selfDeadline, -7 - (userIndex % 4)),
    };
  });
}

export async function seedEvaluations(context: Context, demo: DemoCompany): Promise<void> {
  const { db, now } = context;
  const criteriaVersions = await listPublishedCriteria(context, demo.company.id);
  const periodRows = await db
    .insert(periods)
    .values([0, 1, 2].map((halfYearsAgo) => buildPeriod(demo, halfYearsAgo)))
    .returning();
  const records = periodRows
    .flatMap((period, halfYearsAgo) =>
      planEvaluations(demo, criteriaVersions, period, halfYearsAgo),
    )
    .map((plan) => ({ plan, ...buildEvaluationRecords(plan) }));
  await db.insert(evaluations).values(records.map(({ evaluation }) => evaluation));
  await db.insert(evaluationEvents).values(records.flatMap(({ events }) => events));

  const mina = demo.getUser('mina');
  const drafted = records.filter(({ plan }) => plan.user === mina && plan.stage === 'self');
  await db.insert(evaluationDrafts).values(
    drafted.map(({ plan, evaluation }) => {
      const scoredCriteria = plan.criteriaVersion.criteria.slice(0, 2);
      const scores = Object.fromEntries(scoredCriteria.map(({ id }, index) => [id, 4 - index]));
      return {
        companyId: mina.companyId,
        evaluationId: evaluation.id,
        authorId: mina.id,
        stage: plan.stage,
        content: buildDraftContent({ scores }),
        versionVector: { 'other-device': 2 },
        updatedAt: new Date(now.getTime() - 20 * HOUR_MS),
      };
    }),
  );
}
