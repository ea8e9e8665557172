import type { Context } from '../../src/context.js';
import { addMonths, getLastDateOfMonth, getMonth, HOUR_MS } from '../../src/dates.js';
import { listPublishedCriteria } from '../../src/modules/criteria/published-criteria.js';
import { monthlyEvaluations } from '../../src/modules/monthly-evaluations/tables.js';
import { buildMonthlyEvaluation } from '../factories/monthly-evaluations.js';
import type { DemoCompany } from './organization.js';

const PAST_MONTH_COUNT = 6;

const notes = [
  'Steady through the busy weekends. Asked good questions about the new menu.',
  'Covered two shifts at short notice. Closing checks were sometimes rushed.',
  'Guests mentioned them by name twice this month.',
  'Calmer at peak than last month. Next: call out delays earlier.',
  'Helped the new starter through their first week without being asked.',
  'Reliable and on time all month. Ready to try opening alone.',
  '',
];

/** Each person has their own level and improves slowly, with strengths that stay the same from month to month. */
function computeScore(personIndex: number, criterionIndex: number, monthsAgo: number): number {
  const level = 3.4 + ((personIndex * 7) % 5) * 0.2 - monthsAgo * 0.15;
  const strength = (((personIndex + criterionIndex * 3) % 5) - 2) * 0.3;
  const variation = (((personIndex + criterionIndex + monthsAgo * 2) % 3) - 1) * 0.25;
  return Math.min(5, Math.max(1, Math.round(level + strength + variation)));
}

export async function seedMonthlyEvaluations(context: Context, demo: DemoCompany): Promise<void> {
  const sets = await listPublishedCriteria(context, demo.company.id);
  const hoursAgo = (hourCount: number) => new Date(context.now.getTime() - hourCount * HOUR_MS);

  const rows = demo.users.flatMap((user, personIndex) => {
    const set = sets.find((row) => row.gradeId === user.gradeId && row.courseId === user.courseId);
    const manager = demo.users.find(
      (row) => row.role === 'manager' && row.storeId === user.storeId,
    );
    const evaluator = user.role === 'staff' ? manager : demo.getUser('alex');
    if (!set || !evaluator) return [];

    return Array.from({ length: PAST_MONTH_COUNT + 1 }, (_, monthsAgo) => {
      const month = addMonths(getMonth(demo.today), -monthsAgo);
      // A third of this month is done and still editable, and a few past months were missed.
      const isSkipped =
        monthsAgo === 0 ? personIndex % 3 !== 1 : (personIndex + monthsAgo) % 13 === 0;
      const createdAt =
        monthsAgo === 0 ? hoursAgo(2 + (personIndex % 5)) : new Date(`${month}-25T20:00:00Z`);
      const hadJoined = user.createdAt < new Date(getLastDateOfMonth(addMonths(month, -1)));
      if (isSkipped || !hadJoined) return [];

      return buildMonthlyEvaluation(set, {
        userId: user.id,
        evaluatorId: evaluator.id,
        month,
        gradeName: demo.grades.find(({ id }) => id === user.gradeId)?.name,
        courseName: demo.courses.find(({ id }) => id === user.courseId)?.name,
        scores: Object.fromEntries(
          set.criteria.map(({ id }, index) => [id, computeScore(personIndex, index, monthsAgo)]),
        ),
        note: notes[(personIndex + monthsAgo) % notes.length],
        createdAt,
      });
    }).flat();
  });
  await context.db.insert(monthlyEvaluations).values(rows);
}
