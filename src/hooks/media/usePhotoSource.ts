import { use, useMemo } from 'react';
import { usePlatform } from '@/contexts/PlatformContext';
import { SessionContext } from '@/contexts/SessionContext';
import { buildMediaSource } from '@/services/media/buildMediaSource';

export type PhotoSize = 'thumbnail' | 'full';

/** The device's copy of a photo while it has one, and otherwise the server's, which needs a session. */
export function usePhotoSource(path: string, size: PhotoSize) {
  const { apiUrl, photos } = usePlatform();
  const token = use(SessionContext)?.token;
  const localUri = photos.files.getUri(path);
  return useMemo(() => {
    if (localUri) return { uri: localUri };
    return token ? buildMediaSource(apiUrl, token, `/media/${path}?size=${size}`) : undefined;
  }, [apiUrl, localUri, path, size, token]);
}
