import type { Schemas } from '@/services/api/types';
import { formatDate, formatRange } from './format';

export function formatPeriodDates({ start, end }: { start: string; end: string }): string {
  const isOneYear = start.slice(0, 4) === end.slice(0, 4);
  return formatRange(formatDate(start, isOneYear ? 'short' : 'medium'), formatDate(end, 'medium'));
}

export function isOutlier(tendency: Schemas['ScoringTendency']): boolean {
  return tendency === 'high' || tendency === 'low';
}
