import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { RequestInput, WriteEndpoint } from '@/services/api/types';
import type { PhotoFiles } from '@/services/platform/MediaServices';
import type { QueuedWrite } from './writeTypes';

/**
 * Returns the function that sends a queued write, after its photos. A photo's storage path is generated on the
 * device, so uploading it changes nothing in the write's body, and uploading it twice is harmless.
 */
export function createWriteSender(api: ApiClient, photoFiles: PhotoFiles) {
  /** Lets a retry continue with the photo at which the connection failed. */
  const uploadedPaths = new Set<string>();

  async function uploadPhoto(path: string): Promise<void> {
    const file = await photoFiles.read(path);
    if (!file) return;
    await api.request('POST /media', { query: { id: path.replace('.jpg', '') } }, { file });
    uploadedPaths.add(path);
  }

  async function uploadAndSend(write: QueuedWrite): Promise<unknown> {
    for (const path of write.photoPaths ?? []) {
      if (!uploadedPaths.has(path)) await uploadPhoto(path);
    }
    // `useWrite` checked the input against its endpoint before the write was stored.
    return api.request(write.endpoint, write.input as RequestInput<WriteEndpoint>, {
      idempotencyKey: write.id,
    });
  }

  return async function sendWrite(write: QueuedWrite): Promise<unknown> {
    const { photoPaths = [] } = write;
    const response = await uploadAndSend(write).catch((error: unknown) => {
      const isPhotoMissing = error instanceof ApiError && error.code === 'media_missing';
      if (!isPhotoMissing || photoPaths.length === 0) throw error;
      for (const path of photoPaths) uploadedPaths.delete(path);
      return uploadAndSend(write);
    });
    for (const path of photoPaths) photoFiles.delete(path);
    return response;
  };
}
