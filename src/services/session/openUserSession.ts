import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { ApiClient } from '@/services/api/ApiClient';
import { NO_RESPONSE } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { reportError } from '@/services/crashReporting';
import { deleteUnreferencedPhotos } from '@/services/offline/deleteUnreferencedPhotos';
import { DraftStore } from '@/services/offline/DraftStore';
import { openQueryCache } from '@/services/offline/queryCache';
import { createWriteSender } from '@/services/offline/createWriteSender';
import { WriteQueue } from '@/services/offline/WriteQueue';
import type { PlatformServices } from '@/services/platform/PlatformServices';

/** How long an answered write waits for fresh data before it leaves the queue anyway. */
const REFRESH_TIMEOUT_MS = 3000;

/** Opens everything that belongs to one signed-in user: API client, query cache, drafts and write queue. */
export async function openUserSession(
  services: PlatformServices,
  { token, user }: Schemas['NewSession'],
  onUnauthorized: () => void,
) {
  let isOpen = true;
  const connection = createStore(() => ({ isServerReachable: true }));
  const api = new ApiClient({
    baseUrl: services.apiUrl,
    fetch: services.fetch,
    token,
    onStatus(status) {
      connection.setState({ isServerReachable: status !== NO_RESPONSE });
      if (status === 401 && isOpen) onUnauthorized();
    },
  });

  const [cache, drafts] = await Promise.all([openQueryCache(user.id), DraftStore.open(user.id)]);
  const queue = await WriteQueue.open({
    userId: user.id,
    drafts,
    isOnline: () => onlineManager.isOnline(),
    sendWrite: createWriteSender(api, services.photos.files),
    refreshQueries: () =>
      new Promise<void>((resolve) => {
        const timeout = setTimeout(resolve, REFRESH_TIMEOUT_MS);
        void cache.queryClient.invalidateQueries().then(() => {
          clearTimeout(timeout);
          resolve();
        });
      }),
  });

  const drainQueue = () => void queue.drain();
  const subscriptions = [onlineManager.subscribe(drainQueue), focusManager.subscribe(drainQueue)];
  drainQueue();
  deleteUnreferencedPhotos(services.photos.files).catch(reportError);

  return {
    token,
    /** As it was at sign-in. `useCurrentUser` has the current values. */
    initialUser: user,
    api,
    connection,
    queryClient: cache.queryClient,
    drafts,
    queue,
    eraseCache: () => Promise.all([cache.erase(), services.photos.clearCache()]),
    close() {
      isOpen = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      queue.stop();
      cache.close();
    },
  };
}

export type UserSession = Awaited<ReturnType<typeof openUserSession>>;
