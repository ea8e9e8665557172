import type { Schemas } from '@/services/api/types';
import { useHome } from './useHome';

type Task = Schemas['HomeTask'];

/** The tab that holds each kind of waiting work. `countsEach` is for a task that stands for several records. */
const badgeRules: Partial<Record<Task['kind'], { tabName: string; countsEach?: boolean }>> = {
  goals: { tabName: 'EvaluationsTab' },
  self: { tabName: 'EvaluationsTab' },
  first: { tabName: 'EvaluationsTab', countsEach: true },
  final: { tabName: 'EvaluationsTab', countsEach: true },
  shift_preferences: { tabName: 'ShiftsTab' },
  shift_board: { tabName: 'ShiftsTab' },
  hygiene_check: { tabName: 'HygieneTab' },
  hygiene_flags: { tabName: 'HygieneTab', countsEach: true },
};

export function useTabBadgeCounts(): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const task of useHome().data?.tasks ?? []) {
    const rule = badgeRules[task.kind];
    if (rule)
      counts[rule.tabName] = (counts[rule.tabName] ?? 0) + (rule.countsEach ? task.totalCount : 1);
  }
  return counts;
}
