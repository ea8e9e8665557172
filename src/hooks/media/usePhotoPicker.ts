import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { usePlatform } from '@/contexts/PlatformContext';
import type { PhotoFiles, PhotoOrigin } from '@/services/platform/MediaServices';

/** Stores an image on the device, and returns the storage path that it will have on the server. */
export async function savePhoto(photoFiles: PhotoFiles, sourceUri: string): Promise<string> {
  const path = `${randomUUID()}.jpg`;
  await photoFiles.save(path, sourceUri);
  return path;
}

/** Gets photos from the camera or the library, asking for the permission only at that moment. */
export function usePhotoPicker(onAdd: (paths: string[]) => void) {
  const { photos } = usePlatform();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [refusedOrigin, setRefusedOrigin] = useState<PhotoOrigin>();
  const [hasFailed, setHasFailed] = useState(false);

  async function requestPermission(origin: PhotoOrigin): Promise<boolean> {
    const isGranted = await photos.requestPermission(origin).catch(() => false);
    setRefusedOrigin(isGranted ? undefined : origin);
    return isGranted;
  }

  async function addPhotos(getUris: () => Promise<string[]>) {
    const paths: string[] = [];
    setHasFailed(false);
    try {
      const uris = await getUris();
      setIsSaving(true);
      // One at a time, because each decoded photo takes tens of megabytes.
      for (const uri of uris) paths.push(await savePhoto(photos.files, uri));
    } catch {
      setHasFailed(true);
    }
    setIsSaving(false);
    if (paths.length > 0) onAdd(paths);
  }

  return {
    isCameraOpen,
    isSaving,
    hasFailed,
    refusedOrigin,
    dismissRefusal: () => setRefusedOrigin(undefined),
    openCamera: async () => setIsCameraOpen(await requestPermission('camera')),
    closeCamera: () => setIsCameraOpen(false),
    addCapturedPhoto(uri: string) {
      setIsCameraOpen(false);
      void addPhotos(async () => [uri]);
    },
    async openLibrary(maxCount: number) {
      if (await requestPermission('library'))
        await addPhotos(() => photos.pickFromLibrary(maxCount));
    },
  };
}
