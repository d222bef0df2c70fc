import { queryOptions, useMutation } from '@tanstack/react-query';

import { createPagedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type Pour = Schemas['PourResponse'];
export type VenuePour = Schemas['VenuePourResponse'];
export type ServicePourTotals = Schemas['ServicePourTotals'];

interface VenuePourFilter {
  kind: Schemas['PourKind'];
  serviceUserId?: string;
  dayCount?: number;
}

const MAX_PAGE_SIZE = 100;

export const createSessionPoursQuery = (sessionId: string) =>
  createPagedQuery(['sessionPours', sessionId], (cursor, signal) =>
    request('get', '/sessions/{session_id}/pours', {
      path: { session_id: sessionId },
      query: { cursor },
      signal,
    }),
  );

export const createVenuePoursQuery = (venueId: string, filter: VenuePourFilter) =>
  createPagedQuery(['venuePours', venueId, filter], (cursor, signal) =>
    request('get', '/venues/{venue_id}/pours', {
      path: { venue_id: venueId },
      query: { ...filter, cursor },
      signal,
    }),
  );

export const createServicePourTotalsQuery = (venueId: string, dayCount: number) =>
  queryOptions({
    queryKey: ['servicePourTotals', venueId, dayCount],
    queryFn: ({ signal }) =>
      request('get', '/venues/{venue_id}/service-pour-totals', {
        path: { venue_id: venueId },
        query: { dayCount, limit: MAX_PAGE_SIZE },
        signal,
      }),
  });

export const useVoidPour = () =>
  useMutation({
    mutationFn: ({ pourId, reason }: { pourId: string; reason: string }) =>
      request('post', '/pours/{pour_id}/void', { path: { pour_id: pourId }, body: { reason } }),
  });
