import type { InfiniteData } from '@tanstack/react-query';

import { createPagedQuery, persistedQuery, queryClient } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';
import type { Device } from '../device/types';
import { toIanaTimeZone } from '../domain/timeZone';
import { createAppendOnlyQuery } from './appendOnlyQuery';

export type HistoryKind = Schemas['HistoryKind'];
export type HistoryRecord = Schemas['HistoryPage']['items'][number];

interface HistoryFilters {
  venueId?: string;
  from?: string;
  to?: string;
}

export function isPour(record: HistoryRecord): record is Schemas['HistoryPour'] {
  return 'product' in record;
}

const createHistoryKey = (kind: HistoryKind, filters: HistoryFilters = {}) => [
  'history',
  kind,
  filters,
];

/** Only the unfiltered lists are persisted, because the combinations of filters are unbounded. */
export function createHistoryQuery(
  localization: Device['localization'],
  kind: HistoryKind,
  filters: HistoryFilters = {},
) {
  const isFiltered = Object.values(filters).some(Boolean);
  return {
    // The time zone is not in the key, so the cache is still found offline after a flight.
    ...createAppendOnlyQuery(createHistoryKey(kind, filters), (cursor, signal) => {
      const timezone = toIanaTimeZone(localization.getTimeZone());
      return request('get', '/me/history', {
        query: { kind, ...filters, timezone, cursor },
        signal,
      });
    }),
    ...(!isFiltered && persistedQuery),
  };
}

export const historyVenuesQuery = {
  ...createPagedQuery(['historyVenues'], (cursor, signal) =>
    request('get', '/me/history/venues', { query: { cursor }, signal }),
  ),
  ...persistedQuery,
};

function getCachedHistory(kind: HistoryKind) {
  const state = queryClient.getQueryState<InfiniteData<Schemas['HistoryPage']>>(
    createHistoryKey(kind),
  );
  return {
    records: state?.data?.pages.flatMap((page) => page.items) ?? [],
    updatedAt: state?.dataUpdatedAt,
  };
}

/** The session and its pours from the cached lists, if these hold all of its pours. */
function findCachedSession(sessionId: string) {
  const session = getCachedHistory('sessions').records.find(({ id }) => id === sessionId);
  if (!session || isPour(session)) return undefined;
  const pours = getCachedHistory('pours').records.filter(isPour);
  const items = pours.filter((pour) => pour.sessionId === sessionId);
  if (items.filter(({ voidedAt }) => !voidedAt).length !== session.pourCount) return undefined;
  const page: Schemas['HistorySessionPage'] = { session, items, nextCursor: null };
  return { pages: [page], pageParams: [null] };
}

/** Starts from the cached lists, so that it opens at once and offline. */
export const createHistorySessionQuery = (sessionId: string) => ({
  ...createPagedQuery(['historySession', sessionId], (cursor, signal) =>
    request('get', '/me/history/sessions/{session_id}', {
      path: { session_id: sessionId },
      query: { cursor },
      signal,
    }),
  ),
  initialData: () => findCachedSession(sessionId),
  initialDataUpdatedAt: () => getCachedHistory('sessions').updatedAt,
  ...persistedQuery,
});
