import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { useApiPages } from '@/hooks/api/useApiQuery';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';

export type CandidateGroup = 'included' | 'excluded';

export function useCandidates(id: string, group: CandidateGroup) {
  return useApiPages('GET /periods/{id}/candidates', { path: { id }, query: { group } });
}

/** Never queued: the admin confirms a preview, which could be out of date by the time a queue sent it. */
export function useEnrollment(id: string) {
  const { t } = useTranslation();
  const { api } = useSession();
  const showToast = useToast();
  const { run, isRunning } = useOnlineAction();

  async function enrollPeople(): Promise<boolean> {
    const result = await run(() => api.request('POST /periods/{id}/evaluations', { path: { id } }));
    if (result) showToast(t('periods.enrollment.added', { count: result.createdCount }));
    return result !== undefined;
  }

  return { enrollPeople, isEnrolling: isRunning };
}
