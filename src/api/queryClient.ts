import {
  infiniteQueryOptions,
  MutationCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Page } from './types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data across restarts. Set it through `persistedQuery`. */
      persist?: boolean;
      /** A successful mutation does not refetch this query. */
      skipInvalidation?: boolean;
    };
    mutationMeta: {
      /** This mutation changes nothing that a query shows. */
      skipInvalidation?: boolean;
    };
  }
}

export const PROFILE_QUERY_KEY = ['profile'];

/** Query options that keep data for offline use. Only for the customer's own records. */
export const persistedQuery = { meta: { persist: true }, gcTime: Infinity };

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // With `always`, a request fails instead of pausing, so every screen reaches a final state.
    // Reconnecting, returning to the foreground and reopening a screen replace blind retries.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess(_data, _variables, _context, mutation) {
      if (!mutation.meta?.skipInvalidation) invalidateServerData();
    },
  }),
});

/** Refetches what is on screen, and marks the rest stale, after something changed on the server. */
export function invalidateServerData(): void {
  void queryClient.invalidateQueries({ predicate: (query) => !query.meta?.skipInvalidation });
}

/** Options for `useInfiniteQuery` over a route that returns `{items, nextCursor}`. */
export function createPagedQuery<TPage extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<TPage>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}
