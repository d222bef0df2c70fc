import { queryOptions, useMutation } from '@tanstack/react-query';

import { createPagedQuery, persistedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type Session = Schemas['SessionResponse'];
export type SessionStatus = Schemas['SessionStatus'];
export type OpenSession = Schemas['OpenSessionResponse'];

export const myOpenSessionsQuery = queryOptions({
  ...persistedQuery,
  queryKey: ['myOpenSessions'],
  queryFn: ({ signal }) => request('get', '/me/open-sessions', { signal }),
});

export const createSessionsQuery = (venueId: string, status: SessionStatus) =>
  createPagedQuery(['sessions', venueId, status], (cursor, signal) =>
    request('get', '/venues/{venue_id}/sessions', {
      path: { venue_id: venueId },
      query: { status, cursor },
      signal,
    }),
  );

export const createSessionQuery = (sessionId: string) =>
  queryOptions({
    queryKey: ['session', sessionId],
    queryFn: ({ signal }) =>
      request('get', '/sessions/{session_id}', { path: { session_id: sessionId }, signal }),
  });

export const useOpenSession = (venueId: string) =>
  useMutation({
    mutationFn: (cardId: string) =>
      request('post', '/venues/{venue_id}/sessions', {
        path: { venue_id: venueId },
        body: { cardId },
      }),
  });

export const useCloseSession = () =>
  useMutation({
    mutationFn: (sessionId: string) =>
      request('post', '/sessions/{session_id}/close', { path: { session_id: sessionId } }),
  });
