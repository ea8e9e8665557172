import { i18n } from '@/i18n';
import { addMonths } from './dates';
import { formatMonth } from './format';

interface PersonMonth {
  userId: string;
  month: string;
}

/** Names a person's month in routes. The evaluation's own id would not exist before it is saved. */
export function getSelectionId({ userId, month }: PersonMonth): string {
  return `${userId}_${month}`;
}

/** Returns undefined for any other id. */
export function parseSelectionId(selectionId: string): PersonMonth | undefined {
  const [, userId, month] = /^(.+)_(\d{4}-(?:0[1-9]|1[0-2]))$/.exec(selectionId) ?? [];
  return userId && month ? { userId, month } : undefined;
}

/** The key of both the draft and the queued writes. */
export function getRecordKey(entry: PersonMonth): string {
  return `monthly-evaluation:${getSelectionId(entry)}`;
}

/** Labels `scoreText` with the month before `month`, as in "Feb: 3.20". */
export function formatPreviousScore(month: string, scoreText: string): string {
  return i18n.t('monthlyEvaluations.previousScore', {
    month: formatMonth(addMonths(month, -1), 'monthShort'),
    score: scoreText,
  });
}
