import type { PlatformServices } from '@/services/platform/PlatformServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserPhotos } from './browserPhotos';
import { browserVideos } from './browserVideos';
import { API_URL_KEY, SESSION_KEY } from './storageKeys';

export function createBrowserServices(serverPort: number): PlatformServices {
  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:${serverPort}`,
    fetch: (url, init) => fetch(url, init),
    deviceName: 'Browser preview',
    tokenStorage: {
      read: async () => localStorage.getItem(SESSION_KEY),
      write: async (value) => localStorage.setItem(SESSION_KEY, value),
      async erase() {
        localStorage.removeItem(SESSION_KEY);
        // The browser's URL would otherwise open the next session on this session's last screen.
        history.replaceState(null, '', '/');
      },
    },
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    DateTimePicker: BrowserDateTimePicker,
    files: browserFiles,
    photos: browserPhotos,
    videos: browserVideos,
  };
}
