import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { addDays, getLocalDate, getLocalTime } from './dates';

/**
 * The hygiene day at `elapsedMs` after `today` was fetched. Counting from the server's clock keeps it right
 * offline past the store's cutoff, and on a device whose clock is wrong.
 */
export function getHygieneDate(today: Schemas['HygieneToday'], elapsedMs: number): string {
  const instant = new Date(Date.parse(today.asOf) + Math.max(0, elapsedMs));
  const localDate = getLocalDate(instant, today.timeZone);
  const localTime = getLocalTime(instant, today.timeZone);
  return localTime < today.template.cutoffTime ? addDays(localDate, -1) : localDate;
}

export function formatAuthor({ name, isSharedTablet }: Schemas['HygieneAuthor']): string {
  if (name === null) return i18n.t('hygiene.sharedTablet');
  return isSharedTablet ? i18n.t('hygiene.authorOnSharedTablet', { name }) : name;
}
