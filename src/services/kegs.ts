import { queryOptions, useMutation } from '@tanstack/react-query';

import { fetchAllPages } from '../api/fetchAllPages';
import { createPagedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type Keg = Schemas['KegResponse'];
export type KegDetail = Schemas['KegDetailResponse'];
export type KegCorrection = Schemas['KegCorrectionResponse'];
export type KegGroup = Schemas['KegGroup'];

export const createKegsQuery = (venueId: string, group: KegGroup) =>
  createPagedQuery(['kegs', venueId, { group }], (cursor, signal) =>
    request('get', '/venues/{venue_id}/kegs', {
      path: { venue_id: venueId },
      query: { group, cursor },
      signal,
    }),
  );

export const createKegStockQuery = (venueId: string) =>
  queryOptions({
    queryKey: ['kegs', venueId, 'stock'],
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        request('get', '/venues/{venue_id}/kegs', {
          path: { venue_id: venueId },
          query: { ...query, group: 'in_stock' },
          signal,
        }),
      ),
  });

export const createKegQuery = (kegId: string) =>
  queryOptions({
    queryKey: ['keg', kegId],
    queryFn: ({ signal }) => request('get', '/kegs/{keg_id}', { path: { keg_id: kegId }, signal }),
  });

export const createKegCorrectionsQuery = (kegId: string) =>
  createPagedQuery(['keg', kegId, 'corrections'], (cursor, signal) =>
    request('get', '/kegs/{keg_id}/corrections', {
      path: { keg_id: kegId },
      query: { cursor },
      signal,
    }),
  );

export const useCreateKeg = (venueId: string) =>
  useMutation({
    mutationFn: (body: Schemas['KegCreate']) =>
      request('post', '/venues/{venue_id}/kegs', { path: { venue_id: venueId }, body }),
  });

export const useMarkKegEmpty = (kegId: string) =>
  useMutation({
    mutationFn: () => request('post', '/kegs/{keg_id}/empty', { path: { keg_id: kegId } }),
  });

export const useCorrectKegLevel = (kegId: string) =>
  useMutation({
    mutationFn: (body: Schemas['KegCorrectionCreate']) =>
      request('post', '/kegs/{keg_id}/corrections', { path: { keg_id: kegId }, body }),
  });
