import { createPagedQuery, persistedQuery } from '../api/queryClient';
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

/** Only the unfiltered lists are persisted, because the combinations of filters are unbounded. */
export function createHistoryQuery(
  localization: Device['localization'],
  kind: HistoryKind,
  filters: HistoryFilters = {},
) {
  const isFiltered = Object.values(filters).some(Boolean);
  return {
    // The time zone is not in the key, so the cache is still found offline after a flight.
    ...createAppendOnlyQuery(['history', kind, filters], (cursor, signal) => {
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

export const createHistorySessionQuery = (sessionId: string) => ({
  ...createPagedQuery(['historySession', sessionId], (cursor, signal) =>
    request('get', '/me/history/sessions/{session_id}', {
      path: { session_id: sessionId },
      query: { cursor },
      signal,
    }),
  ),
  ...persistedQuery,
});
