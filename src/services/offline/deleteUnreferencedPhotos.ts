import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PhotoFiles } from '@/services/platform/MediaServices';
import { HOUR_MS } from '@/utils/dates';

/** A newer photo may belong to a form that has not stored its draft yet. */
const MIN_AGE_MS = HOUR_MS;

/** Deletes the device's photos that no user's draft or queued write names, such as those of a discarded draft. */
export async function deleteUnreferencedPhotos(photoFiles: PhotoFiles): Promise<void> {
  const oldPhotos = photoFiles.list().filter(({ savedAt }) => Date.now() - savedAt > MIN_AGE_MS);
  if (oldPhotos.length === 0) return;

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const { path } of oldPhotos) {
    if (!entries.some(([, json]) => json?.includes(path))) photoFiles.delete(path);
  }
}
