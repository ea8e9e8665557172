import { Button } from 'react-native';
import type { CameraProps, PhotoServices, VideoServices } from '@/services/platform/MediaServices';

function FakeCamera({ onCapture }: CameraProps) {
  return <Button title="Shutter" onPress={() => onCapture('file:///camera.jpg')} />;
}

/** Grants every permission, and its library yields one photo. */
export function createFakePhotos(overrides: Partial<PhotoServices> = {}): PhotoServices {
  const savedAtByPath = new Map<string, number>();
  return {
    requestPermission: jest.fn(async () => true),
    openPermissionSettings: jest.fn(),
    Camera: FakeCamera,
    pickFromLibrary: async () => ['file:///library.jpg'],
    files: {
      save: async (path) => void savedAtByPath.set(path, Date.now()),
      getUri: (path) => (savedAtByPath.has(path) ? `file:///photos/${path}` : undefined),
      read: async (path) => (savedAtByPath.has(path) ? new Blob([path]) : undefined),
      delete: (path) => void savedAtByPath.delete(path),
      list: () => [...savedAtByPath].map(([path, savedAt]) => ({ path, savedAt })),
    },
    clearCache: jest.fn(async () => {}),
    ...overrides,
  };
}

export function createFakeVideos(overrides: Partial<VideoServices> = {}): VideoServices {
  return {
    pickFromLibrary: async () => ({ uri: 'file:///clip.mp4', name: 'clip.mp4', byteCount: 5e6 }),
    captureFrame: async () => 'file:///frame.jpg',
    upload: async () => ({
      status: 201,
      body: JSON.stringify({ storagePath: 'clip.mp4', durationSec: 60 }),
    }),
    openStream: async (source) => source,
    ...overrides,
  };
}
