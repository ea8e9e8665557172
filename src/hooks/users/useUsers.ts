import { useTranslation } from 'react-i18next';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { useShareDownload } from '@/hooks/api/useShareDownload';
import type { Schemas } from '@/services/api/types';
import { getSearchOptions } from '@/utils/searchOptions';

const PAGE_SIZE = 30;

export interface UserFilter {
  search?: string;
  storeId?: string;
  gradeId?: string;
  courseId?: string;
  status?: Schemas['UserStatus'];
  expiring?: 'true';
}

export function useUsers(filter: UserFilter) {
  const query = { ...filter, limit: PAGE_SIZE };
  return useApiPages('GET /users', { query }, getSearchOptions(filter.search));
}

export function useUserProfile(id: string) {
  return useApiQuery('GET /users/{id}', { path: { id } });
}

export function useUserExport() {
  const { t } = useTranslation();
  const { shareDownload, isDownloading } = useShareDownload();
  const file = { baseName: t('users.menu.exportFileName'), extension: 'xlsx' } as const;
  return {
    isExporting: isDownloading,
    exportUsers: (filter: UserFilter) =>
      shareDownload('GET /users/export', { query: filter }, file),
  };
}
