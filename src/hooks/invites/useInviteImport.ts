import { useState } from 'react';
import { usePlatform } from '@/contexts/PlatformContext';
import { useSession } from '@/contexts/SessionContext';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import type { Schemas } from '@/services/api/types';
import type { PickedFile } from '@/services/platform/PlatformServices';
import { getErrorMessage } from '@/utils/errorMessages';

export interface ImportDefaults {
  defaultRole: Schemas['Role'];
  defaultStoreId?: string;
}

/** The server's rows, with the file and defaults that gave them. Confirming sends exactly these. */
export interface ImportReport extends ImportDefaults {
  file: PickedFile;
  result: Schemas['InviteImportResult'];
}

export function useInviteImport() {
  const { api } = useSession();
  const { files } = usePlatform();
  const { run } = useOnlineAction();
  const [report, setReport] = useState<ImportReport>();
  const [upload, setUpload] = useState<{ fileName: string; isDryRun: boolean }>();
  const [failure, setFailure] = useState<{ fileName: string; message: string }>();

  async function sendFile(file: PickedFile, defaults: ImportDefaults, isDryRun: boolean) {
    const { defaultRole, defaultStoreId } = defaults;
    const query = { defaultRole, defaultStoreId, dryRun: isDryRun ? 'true' : 'false' } as const;
    setFailure(undefined);
    setUpload({ fileName: file.name, isDryRun });
    const result = await run(
      () => api.request('POST /invites/import', { query }, { file: file.content }),
      {
        isReadOnly: isDryRun,
        onError: (error) => setFailure({ fileName: file.name, message: getErrorMessage(error) }),
      },
    );
    setUpload(undefined);
    if (result) setReport({ file, result, defaultRole, defaultStoreId });
  }

  async function chooseFile() {
    const file = await run(() => files.pickSpreadsheet(), { isReadOnly: true });
    if (!file) return;
    setReport(undefined);
    await sendFile(file, report ?? { defaultRole: 'staff' }, true);
  }

  return {
    report,
    upload,
    failure,
    chooseFile,
    changeDefaults: (changes: Partial<ImportDefaults>) =>
      report && !upload && sendFile(report.file, { ...report, ...changes }, true),
    confirmImport: () => report && sendFile(report.file, report, false),
  };
}

export type InviteImport = ReturnType<typeof useInviteImport>;
