import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useShareDownload } from '@/hooks/api/useShareDownload';

/** Without `fromMonth`, the shifts start with last month's. */
export function useMyShifts(fromMonth?: string) {
  return useApiQuery('GET /my-shifts', { query: { fromMonth } });
}

export function useShareCalendar() {
  const { t } = useTranslation();
  const { shareDownload, isDownloading } = useShareDownload();
  const file = { baseName: t('shifts.mine.calendarFileName'), extension: 'ics' } as const;
  return { isDownloading, shareCalendar: () => shareDownload('GET /my-shifts/calendar', {}, file) };
}
