import { queryOptions, useMutation } from '@tanstack/react-query';

import { fetchAllPages } from '../api/fetchAllPages';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type Station = Schemas['StationResponse'];
export type StationWithKey = Schemas['StationWithKeyResponse'];
export type Tap = Schemas['TapResponse'];

/** Drops the result, which holds a station key, from the mutation cache as soon as it is unused. */
const secretResult = { gcTime: 0 };

export const createStationsQuery = (venueId: string) =>
  queryOptions({
    queryKey: ['stations', venueId],
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        request('get', '/venues/{venue_id}/stations', {
          path: { venue_id: venueId },
          query,
          signal,
        }),
      ),
  });

export const createStationQuery = (stationId: string) =>
  queryOptions({
    queryKey: ['station', stationId],
    queryFn: ({ signal }) =>
      request('get', '/stations/{station_id}', { path: { station_id: stationId }, signal }),
  });

export const createNextTapNumberQuery = (venueId: string) =>
  queryOptions({
    queryKey: ['stations', venueId, 'nextTapNumber'],
    // A cached number would be replaced after the form has opened, which resets its fields.
    gcTime: 0,
    queryFn: ({ signal }) =>
      request('get', '/venues/{venue_id}/next-tap-number', { path: { venue_id: venueId }, signal }),
  });

export const useCreateStation = (venueId: string) =>
  useMutation({
    ...secretResult,
    mutationFn: (body: Schemas['StationCreate']) =>
      request('post', '/venues/{venue_id}/stations', { path: { venue_id: venueId }, body }),
  });

export const useRenameStation = (stationId: string) =>
  useMutation({
    mutationFn: (body: Schemas['StationUpdate']) =>
      request('patch', '/stations/{station_id}', { path: { station_id: stationId }, body }),
  });

export const useAddTaps = (stationId: string) =>
  useMutation({
    mutationFn: (body: Schemas['TapsCreate']) =>
      request('post', '/stations/{station_id}/taps', { path: { station_id: stationId }, body }),
  });

export const useRotateStationKey = (stationId: string) =>
  useMutation({
    ...secretResult,
    mutationFn: () =>
      request('post', '/stations/{station_id}/api-key', { path: { station_id: stationId } }),
  });

export const useRetireStation = (stationId: string) =>
  useMutation({
    mutationFn: () =>
      request('post', '/stations/{station_id}/retire', { path: { station_id: stationId } }),
  });

export const useUpdateTap = () =>
  useMutation({
    mutationFn: ({ tapId, ...body }: Schemas['TapUpdate'] & { tapId: string }) =>
      request('patch', '/taps/{tap_id}', { path: { tap_id: tapId }, body }),
  });

export const useReplaceKeg = (tapId: string) =>
  useMutation({
    mutationFn: (body: Schemas['KegReplacement']) =>
      request('post', '/taps/{tap_id}/replace-keg', { path: { tap_id: tapId }, body }),
  });

export const useMarkTapCleaned = (tapId: string) =>
  useMutation({
    mutationFn: () => request('post', '/taps/{tap_id}/mark-cleaned', { path: { tap_id: tapId } }),
  });
