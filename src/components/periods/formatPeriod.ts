import { formatDate, formatRange } from '@/utils/format';

export function formatPeriodDates({ start, end }: { start: string; end: string }): string {
  const isOneYear = start.slice(0, 4) === end.slice(0, 4);
  return formatRange(formatDate(start, isOneYear ? 'short' : 'medium'), formatDate(end, 'medium'));
}
