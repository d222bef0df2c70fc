/** None of these queries is persisted: their keys and data hold the user's position. */

import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import { createPagedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';
import type { Coordinates, Geolocation, PositionResult } from '../device/types';

export type VenueListItem = Schemas['VenueListItem'];
export type VenueDetail = Schemas['VenueDetail'];
export type MenuItem = Schemas['MenuItem'];

interface VenueFilters {
  city?: string;
  hasTaps?: true;
  hasDigitalMenu?: true;
}

const POSITION_MAX_AGE_MS = 60_000;
/** About 100 m, which is enough to sort venues. */
const POSITION_DECIMALS = 3;

/** The position that is sent to the server, if `result` has one. */
export function getApproximatePosition(
  result: PositionResult | undefined,
): Coordinates | undefined {
  if (result?.status !== 'located') return undefined;
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(POSITION_DECIMALS));
  return { lat: roundDegrees(result.position.lat), lng: roundDegrees(result.position.lng) };
}

export const createPositionQuery = (location: Geolocation) =>
  queryOptions({
    queryKey: ['position'],
    async queryFn({ client, queryKey }): Promise<PositionResult> {
      // Closing Android's permission dialog counts as a return to the foreground, which refetches.
      const hasPrompted = client.getQueryData(queryKey) !== undefined;
      if (hasPrompted && (await location.getPermission()) !== 'granted')
        return { status: 'denied' };
      return location.getPosition();
    },
    staleTime: ({ state }) => (state.data?.status === 'located' ? POSITION_MAX_AGE_MS : 0),
    meta: { skipInvalidation: true },
  });

export const createVenuesQuery = (filters: VenueFilters, position: Coordinates | undefined) => ({
  ...createPagedQuery(['venues', filters, position], (cursor, signal) =>
    request('get', '/venues', { query: { ...filters, ...position, cursor }, signal }),
  ),
  placeholderData: keepPreviousData,
});

export const createVenueDetailQuery = (venueId: string, position: Coordinates | undefined) =>
  queryOptions({
    queryKey: ['venueDetail', venueId],
    queryFn: ({ signal }) =>
      request('get', '/venues/{venue_id}', {
        path: { venue_id: venueId },
        query: position,
        signal,
      }),
  });

export const createMenuQuery = (venueId: string) =>
  createPagedQuery(['venueMenu', venueId], (cursor, signal) =>
    request('get', '/venues/{venue_id}/menu', {
      path: { venue_id: venueId },
      query: { cursor },
      signal,
    }),
  );
