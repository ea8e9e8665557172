import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useShareDownload } from '@/hooks/api/useShareDownload';
import type { Schemas } from '@/services/api/types';

/** Without `month`, the month of the store's current hygiene day. */
export function useHistory(storeId: string, month: string | undefined) {
  return useApiQuery('GET /stores/{id}/hygiene-history', {
    path: { id: storeId },
    query: { month },
  });
}

export function useMonthExport(storeId: string) {
  const { t } = useTranslation();
  const { shareDownload, isDownloading } = useShareDownload();
  const exportMonth = ({ storeName, month }: Schemas['HygieneHistory']) =>
    shareDownload(
      'GET /stores/{id}/hygiene-export',
      { path: { id: storeId }, query: { month } },
      { baseName: t('hygiene.history.fileName', { storeName, month }), extension: 'xlsx' },
    );
  return { exportMonth, isExporting: isDownloading };
}
