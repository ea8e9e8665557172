import type { AuthorizedSource } from '@/services/platform/MediaServices';

/** For the native image loader, player and uploader, which make their own requests. */
export function buildMediaSource(apiUrl: string, token: string, path: string): AuthorizedSource {
  return { uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } };
}
