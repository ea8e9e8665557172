import { useSession } from '@/contexts/SessionContext';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';

export function useCriteriaTemplate() {
  return useApiQuery('GET /criteria/template', {});
}

/** Like an import, it acts on a preview of the company's current sets, so it is never queued. */
export function useApplyTemplate() {
  const { api } = useSession();
  const { run, isRunning } = useOnlineAction();
  return {
    isApplying: isRunning,
    applyTemplate: () => run(() => api.request('POST /criteria/template/apply', {})),
  };
}
