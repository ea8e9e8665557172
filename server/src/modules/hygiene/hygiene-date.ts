import { TZDate } from '@date-fns/tz';
import { addDays } from '../../dates.js';

export const DEFAULT_CUTOFF_TIME = '05:00';

/** Before the store-local `cutoffTime`, an instant still belongs to the previous date. */
export function getHygieneDate(instant: Date, timeZone: string, cutoffTime: string): string {
  const localIsoString = new TZDate(instant, timeZone).toISOString();
  const localDate = localIsoString.slice(0, 10);
  return localIsoString.slice(11, 16) < cutoffTime ? addDays(localDate, -1) : localDate;
}
