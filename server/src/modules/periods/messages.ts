import { formatDate } from '../../dates.js';
import type { NewNotification } from '../notifications/send-notifications.js';
import type { DeadlineStage } from './deadlines.js';
import { groupRows, type Group } from './group-rows.js';
import type { Period } from './tables.js';

interface NotifiedEvaluation {
  id: string;
  evaluatorId: string;
  person: { id: string; displayName: string };
  period: Pick<Period, 'id' | 'name'>;
}

function describePeople(group: Group<NotifiedEvaluation>): string {
  return group.length === 1 ? group[0].person.displayName : `${group.length} people`;
}

/** One evaluation opens itself, and several open their period. */
function getSubject([first, ...others]: Group<NotifiedEvaluation>) {
  return others.length === 0
    ? { subjectType: 'evaluation' as const, subjectId: first.id }
    : { subjectType: 'period' as const, subjectId: first.period.id };
}

export function buildStartNotification(
  period: Period,
  evaluation: { id: string; userId: string },
): NewNotification {
  return {
    userId: evaluation.userId,
    title: 'Set your goals',
    body: `Your evaluation for ${period.name} has started. Goals are due ${formatDate(period.goalDeadline)}.`,
    subjectType: 'evaluation',
    subjectId: evaluation.id,
  };
}

export function buildEvaluatorNotifications(assigned: NotifiedEvaluation[]): NewNotification[] {
  return groupRows(assigned, (row) => `${row.period.id} ${row.evaluatorId}`).map((group) => ({
    userId: group[0].evaluatorId,
    title: `You now evaluate ${describePeople(group)}`,
    body: `You are their first-level evaluator for ${group[0].period.name}.`,
    ...getSubject(group),
  }));
}

function buildAdminNotifications(
  admins: { id: string }[],
  rows: NotifiedEvaluation[],
  describe: (people: string, periodName: string) => { title: string; body: string },
): NewNotification[] {
  return groupRows(rows, (row) => row.period.id).flatMap((group) =>
    admins.map((admin) => ({
      userId: admin.id,
      ...describe(describePeople(group), group[0].period.name),
      subjectType: 'period' as const,
      subjectId: group[0].period.id,
    })),
  );
}

export function buildRepairNotifications(
  admins: { id: string }[],
  { reassigned, cancelled }: Record<'reassigned' | 'cancelled', NotifiedEvaluation[]>,
): NewNotification[] {
  return [
    ...buildAdminNotifications(admins, reassigned, (people, periodName) => ({
      title: `New evaluator for ${people}`,
      body: `After a staff change, the default evaluator took over in ${periodName}. You can choose another.`,
    })),
    ...buildAdminNotifications(admins, cancelled, (people, periodName) => ({
      title: `Evaluation cancelled for ${people}`,
      body: `After a staff change, it is no longer part of ${periodName}. Everything entered is kept.`,
    })),
  ];
}

export function buildReturnNotifications(
  admins: { id: string }[],
  cancelled: NotifiedEvaluation[],
): NewNotification[] {
  return buildAdminNotifications(admins, cancelled, (people, periodName) => ({
    title: `${people} is back`,
    body: `Their evaluation for ${periodName} is still cancelled. You can restore it.`,
  }));
}

export function buildCancellationNotification(
  { id, person, period }: NotifiedEvaluation,
  action: 'cancelled' | 'restored',
): NewNotification {
  return {
    userId: person.id,
    title: `Your evaluation was ${action}`,
    body:
      action === 'cancelled'
        ? `There is nothing more for you to do in ${period.name}.`
        : `${period.name} continues for you where it stopped.`,
    subjectType: 'evaluation',
    subjectId: id,
  };
}

export interface DueEvaluation extends NotifiedEvaluation {
  stage: DeadlineStage;
  dueDate: string;
}

function getRecipientId({ stage, evaluatorId, person }: DueEvaluation): string {
  return stage === 'first' ? evaluatorId : person.id;
}

/** An evaluator gets one reminder for all of their people. */
export function buildReminders(due: DueEvaluation[], today: string): NewNotification[] {
  return groupRows(due, (row) => `${row.stage} ${getRecipientId(row)}`).map((group) => {
    const { stage, dueDate, period } = group[0];
    const task = {
      goals: 'set your goals',
      self: 'finish your self-evaluation',
      first: `evaluate ${describePeople(group)}`,
    }[stage];
    const isOverdue = dueDate < today;
    return {
      userId: getRecipientId(group[0]),
      title: `${isOverdue ? 'Overdue' : 'Reminder'}: ${task}`,
      body: `For ${period.name}, this ${isOverdue ? 'was' : 'is'} due ${formatDate(dueDate)}.`,
      ...getSubject(group),
    };
  });
}
