import { usePlatform } from '@/contexts/PlatformContext';
import { useSession } from '@/contexts/SessionContext';
import type { ReadEndpoint, RequestInput } from '@/services/api/types';
import { useOnlineAction } from './useOnlineAction';

const mimeTypes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ics: 'text/calendar',
};

/** Downloads a file from the API and opens the share sheet with it. */
export function useShareDownload() {
  const { api } = useSession();
  const { files } = usePlatform();
  const { run, isRunning } = useOnlineAction();

  function shareDownload<E extends ReadEndpoint>(
    endpoint: E,
    input: RequestInput<E>,
    file: { baseName: string; extension: keyof typeof mimeTypes },
  ) {
    const name = `${file.baseName.replace(/[\\/:*?"<>|#%]/g, '-')}.${file.extension}`;
    return run(
      async () =>
        files.share({
          name,
          mimeType: mimeTypes[file.extension],
          bytes: await api.download(endpoint, input),
        }),
      { isReadOnly: true },
    );
  }

  return { shareDownload, isDownloading: isRunning };
}
