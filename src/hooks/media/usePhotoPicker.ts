import { useState } from 'react';
import { usePlatform } from '@/contexts/PlatformContext';
import { savePhoto } from '@/services/media/savePhoto';
import type { PhotoOrigin } from '@/services/platform/MediaServices';

interface PhotoPickerCallbacks {
  onAdd(paths: string[]): void;
  onSavingChange?(isSaving: boolean): void;
}

/** Gets photos from the camera or the library, asking for the permission only at that moment. */
export function usePhotoPicker({ onAdd, onSavingChange }: PhotoPickerCallbacks) {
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
      onSavingChange?.(true);
      // One at a time, because each decoded photo takes tens of megabytes.
      for (const uri of uris) paths.push(await savePhoto(photos.files, uri));
    } catch {
      setHasFailed(true);
    }
    if (paths.length > 0) onAdd(paths);
    setIsSaving(false);
    onSavingChange?.(false);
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
