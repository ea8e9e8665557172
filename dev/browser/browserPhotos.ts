import { devicePhotos } from '@/services/platform/devicePhotos';
import type { PhotoFiles, PhotoServices } from '@/services/platform/MediaServices';
import { renderJpeg } from '@/services/platform/renderJpeg';

const KEY_PREFIX = 'noren-dev/photos/';
/** Smaller than on a phone, because `localStorage` holds only about 5 MB. */
const PHOTO_MAX_EDGE = 1024;

function findPhoto(path: string): { dataUrl: string; savedAt: number } | undefined {
  const json = localStorage.getItem(KEY_PREFIX + path);
  return json ? JSON.parse(json) : undefined;
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const files: PhotoFiles = {
  async save(path, sourceUri) {
    const jpeg = await fetchBlob(await renderJpeg(sourceUri, PHOTO_MAX_EDGE));
    const photo = { dataUrl: await encodeDataUrl(jpeg), savedAt: Date.now() };
    localStorage.setItem(KEY_PREFIX + path, JSON.stringify(photo));
  },
  getUri: (path) => findPhoto(path)?.dataUrl,
  async read(path) {
    const photo = findPhoto(path);
    return photo && fetchBlob(photo.dataUrl);
  },
  delete: (path) => localStorage.removeItem(KEY_PREFIX + path),
  list: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length))
      .map((path) => ({ path, savedAt: findPhoto(path)?.savedAt ?? 0 })),
};

/** Expo's camera and picker work in a browser, through the webcam and a file input. */
export const browserPhotos: PhotoServices = {
  ...devicePhotos,
  files,
  openPermissionSettings: () => alert('Change the permission in the browser’s site settings.'),
  // The server's `Cache-Control: no-store` keeps photos out of the browser's cache.
  clearCache: async () => {},
};
