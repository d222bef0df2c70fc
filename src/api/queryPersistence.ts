import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { persistedQuery, queryClient } from './queryClient';

const STORAGE_KEY_PREFIX = 'halba.queries.';
/** Change it when a persisted response changes incompatibly, to discard the stored ones. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read an AsyncStorage value above 2 MB. */
const MAX_PERSISTED_PAGES = 3;

let stopPersisting: (() => void) | undefined;

function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return meta?.persist === true && Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

/** Loads the stored queries of `userId` into the query client. An unreadable cache is dropped. */
export async function restoreQueries(userId: string): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY_PREFIX + userId,
    }),
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: persistedQuery.gcTime } } },
  }).catch(() => undefined);
}

/** Stores the opted-in queries under `userId`, now and on every change. */
export function startPersistingQueries(userId: string): void {
  stopPersisting?.();
  let isActive = true;
  const options = {
    queryClient,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery, serializeData: limitPages },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY_PREFIX + userId,
      storage: {
        ...AsyncStorage,
        // Writes are throttled, so one can still be waiting when the user signs out.
        setItem: (key, value) => (isActive ? AsyncStorage.setItem(key, value) : undefined),
      },
    }),
  };
  const unsubscribe = persistQueryClientSubscribe(options);
  stopPersisting = () => {
    isActive = false;
    unsubscribe();
  };
  void persistQueryClientSave(options);
}

/** Empties the query client, and leaves the stored queries as they are. */
export function clearQueries(): void {
  stopPersisting?.();
  queryClient.clear();
}

export async function removeStoredQueries(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const queryKeys = keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  await Promise.all(queryKeys.map((key) => AsyncStorage.removeItem(key)));
}
