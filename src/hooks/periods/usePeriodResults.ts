import { useSession } from '@/contexts/SessionContext';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import { useShareDownload } from '@/hooks/api/useShareDownload';
import type { Schemas } from '@/services/api/types';

export function useCalibration(id: string) {
  return useApiQuery('GET /periods/{id}/calibration', { path: { id } });
}

export function useFinalizationPreview(id: string) {
  return useApiQuery('GET /periods/{id}/finalization', { path: { id } });
}

/** Never queued, because its response is the result for each person. */
export function useFinalization(id: string) {
  const { api } = useSession();
  const { run, isRunning } = useOnlineAction();

  function finalizeEvaluations(candidates: Schemas['FinalizationCandidate'][]) {
    const evaluations = candidates.map((item) => ({ id: item.id, expectedVersion: item.version }));
    return run(() =>
      api.request('POST /periods/{id}/finalization', { path: { id }, body: { evaluations } }),
    );
  }

  return { finalizeEvaluations, isFinalizing: isRunning };
}

export function usePeriodExport({ id, name }: Schemas['PeriodDetail']) {
  const { shareDownload, isDownloading } = useShareDownload();
  return {
    isExporting: isDownloading,
    exportResults: () =>
      shareDownload(
        'GET /periods/{id}/export',
        { path: { id } },
        { baseName: name, extension: 'xlsx' },
      ),
  };
}
