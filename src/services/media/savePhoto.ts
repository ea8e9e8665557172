import { randomUUID } from 'expo-crypto';
import type { PhotoFiles } from '@/services/platform/MediaServices';

/** Stores an image on the device, and returns the storage path that it will have on the server. */
export async function savePhoto(photoFiles: PhotoFiles, sourceUri: string): Promise<string> {
  const path = `${randomUUID()}.jpg`;
  await photoFiles.save(path, sourceUri);
  return path;
}
