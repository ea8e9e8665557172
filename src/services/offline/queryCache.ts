import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { ApiError } from '@/services/api/ApiError';
import { getStorageKeys } from './storageKeys';

/** At up to three bytes a character, this stays under Android's limit of about 2 MB for one entry. */
export const MAX_CACHE_LENGTH = 600_000;

/** Keeps the most recently fetched queries that fit, without their errors. */
export function serializeBoundedCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isRetryable;
}

export async function openQueryCache(userId: string) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5000,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
    },
  });

  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: getStorageKeys(userId).cache,
    serialize: serializeBoundedCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // The persister throttles its saves, and a late one must not bring a cleared cache back.
      setItem: async (key, value) => isOpen && AsyncStorage.setItem(key, value),
    },
  });
  // Another app version may expect other response shapes, so it starts with an empty cache.
  const persistOptions = { queryClient, persister, buster: Constants.expoConfig?.version };

  // An unreadable cache is discarded by the library, and the app starts without it.
  await persistQueryClientRestore({ ...persistOptions, maxAge: Infinity }).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const stopPersisting = persistQueryClientSubscribe({
    ...persistOptions,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isRefusal(state.error),
    },
  });

  function close() {
    isOpen = false;
    stopPersisting();
    queryClient.clear();
  }

  return { queryClient, close, erase: async () => persister.removeClient() };
}
