import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/contexts/PlatformContext';
import { useCurrentUser, useSession } from '@/contexts/SessionContext';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import { useShareDownload } from '@/hooks/api/useShareDownload';
import type { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import type { PickedFile } from '@/services/platform/PlatformServices';

interface ImportState {
  file: PickedFile;
  preview?: Schemas['CriteriaImport'];
  error?: ApiError;
}

export function useCriteriaExport() {
  const { t } = useTranslation();
  const { companyName } = useCurrentUser();
  const { shareDownload, isDownloading } = useShareDownload();
  const baseName = t('criteria.export.fileName', { companyName });
  return {
    isExporting: isDownloading,
    exportCriteria: () =>
      shareDownload('GET /criteria/export', {}, { baseName, extension: 'xlsx' }),
  };
}

export function useCriteriaImport() {
  const { api } = useSession();
  const { files } = usePlatform();
  const { run, isRunning } = useOnlineAction();
  const [state, setState] = useState<ImportState>();

  async function previewFile(file: PickedFile) {
    const preview = await run(
      () =>
        api.request('POST /criteria/import', { query: { dryRun: 'true' } }, { file: file.content }),
      { isReadOnly: true, onError: (error) => setState({ file, error }) },
    );
    if (preview) setState({ file, preview });
  }

  async function chooseFile() {
    const file = await run(() => files.pickSpreadsheet(), { isReadOnly: true });
    if (file) await previewFile(file);
  }

  /** Resolves with true once the file is published. After a refusal the preview is read again. */
  async function publishFile(): Promise<boolean> {
    if (!state?.preview) return false;
    const query = { expectedFingerprint: state.preview.fingerprint };
    const result = await run(() =>
      api.request('POST /criteria/import', { query }, { file: state.file.content }),
    );
    if (!result) await previewFile(state.file);
    return result !== undefined;
  }

  return { ...state, isRunning, chooseFile, publishFile };
}
