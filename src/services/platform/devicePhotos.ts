import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { DeviceCamera } from './DeviceCamera';
import type { PhotoFiles, PhotoServices } from './MediaServices';
import { renderJpeg } from './renderJpeg';

const PHOTO_MAX_EDGE = 2048;

/** Not the cache directory, which the system may empty while a write is still queued. */
const getDirectory = () => new Directory(Paths.document, 'photos');

function findFile(path: string): File | undefined {
  const file = new File(getDirectory(), path);
  return file.exists ? file : undefined;
}

const files: PhotoFiles = {
  async save(path, sourceUri) {
    const jpeg = new File(await renderJpeg(sourceUri, PHOTO_MAX_EDGE));
    getDirectory().create({ idempotent: true });
    await jpeg.move(new File(getDirectory(), path));
    // The camera and the picker leave a full-size copy, with its EXIF data, in the app's cache.
    if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  },
  getUri: (path) => findFile(path)?.uri,
  read: async (path) => findFile(path),
  delete: (path) => findFile(path)?.delete(),
  list() {
    const directory = getDirectory();
    return (directory.exists ? directory.list() : []).map((file) => ({
      path: file.name,
      savedAt: file.info().modificationTime ?? 0,
    }));
  },
};

export const devicePhotos: PhotoServices = {
  async requestPermission(origin) {
    const { granted } = await (origin === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    return granted;
  },
  openPermissionSettings: () => void Linking.openSettings(),
  Camera: DeviceCamera,
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Android's picker ignores `selectionLimit` on older versions.
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },
  files,
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
